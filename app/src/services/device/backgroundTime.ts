import NativeBackgroundTime from '../native/NativeBackgroundTime';
import type {BackgroundTime} from './backgroundTime.types';

let holds = 0;

export const backgroundTime: BackgroundTime = {
  async hold(work) {
    const holdId = `work-${++holds}`;
    NativeBackgroundTime.beginHold(holdId);
    try {
      return await work();
    } finally {
      NativeBackgroundTime.endHold(holdId);
    }
  },
};
