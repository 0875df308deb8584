import {AppState} from 'react-native';
import type {Foreground} from './foreground.types';

// 'inactive' is an alert or Control Centre over the app, which keeps running.
export const foreground: Foreground = {
  isActive: () => AppState.currentState !== 'background',

  onChange(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active' || state === 'background') {
        listener(state === 'active');
      }
    });
    return () => subscription.remove();
  },
};
