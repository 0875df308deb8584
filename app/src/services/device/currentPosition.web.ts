import {locate} from './locate';
import type {CurrentPosition} from './locationAccess.types';

export const currentPosition: CurrentPosition = () =>
  locate(navigator.geolocation);
