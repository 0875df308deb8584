import type {Connectivity} from './connectivity.types';
import {onWindowEvent} from './windowEvent.web';

export const connectivity: Connectivity = {
  onChange(listener) {
    const stops = ['online', 'offline'].map(name =>
      onWindowEvent(name, () => listener(navigator.onLine)),
    );
    listener(navigator.onLine);
    return () => stops.forEach(stop => stop());
  },
};
