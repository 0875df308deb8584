import BackgroundFetch from 'react-native-background-fetch';
import type {BackgroundWake} from './backgroundWake.types';

const handlers = new Set<() => Promise<void>>();

const finish = (taskId: string) => BackgroundFetch.finish(taskId);

const wake = async (taskId: string) => {
  await Promise.allSettled([...handlers].map(handler => handler()));
  finish(taskId);
};

export const backgroundWake: BackgroundWake = {
  onWake(handler) {
    handlers.add(handler);
    if (handlers.size === 1) {
      // Rejects when Background App Refresh is off, which is the member's choice.
      BackgroundFetch.configure({minimumFetchInterval: 15}, wake, finish).catch(
        () => {},
      );
    }
    return () => {
      handlers.delete(handler);
    };
  },
};
