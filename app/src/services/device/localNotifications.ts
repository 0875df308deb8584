import notifee from '@notifee/react-native';
import type {LocalNotifications} from './localNotifications.types';

export const localNotifications: LocalNotifications = {
  async show(notification) {
    await notifee.displayNotification({
      ...notification,
      ios: {sound: 'default'},
    });
  },
  clear: () => notifee.cancelAllNotifications(),
};
