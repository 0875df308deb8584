import {engine} from './store';

/** Runs outside React: iOS also launches the app in the background, where nothing is drawn. */
export const startApp = async (): Promise<void> => {
  await engine.start();
};
