import type {BackgroundTime} from './backgroundTime.types';

// A hidden tab keeps running by itself.
export const backgroundTime: BackgroundTime = {hold: work => work()};
