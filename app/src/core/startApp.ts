import {startPlaceReminders} from './placeReminders';
import {startPurchases} from './purchases';
import {engine} from './store';
import {startWidget} from './widgetSnapshot';

/** Runs outside React: iOS also launches the app in the background, where nothing is drawn. */
export const startApp = async (): Promise<void> => {
  await engine.start();
  startPurchases();
  startPlaceReminders();
  startWidget();
};
