import type {BackgroundWake} from './backgroundWake.types';
import {onWindowEvent} from './windowEvent.web';

export const backgroundWake: BackgroundWake = {
  onWake: handler => onWindowEvent('preview:wake', handler),
};
