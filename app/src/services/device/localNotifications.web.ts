import type {
  LocalNotification,
  LocalNotifications,
} from './localNotifications.types';
import {permissions} from './permissions.web';
import {previewRecord} from './previewRecord.web';

// A page cannot read back what the browser showed, so the preview lists it.
const shown = previewRecord<LocalNotification[]>('notifications');

export const localNotifications: LocalNotifications = {
  async show({id, title, body}) {
    shown.write([...(shown.read() ?? []), {id, title, body}]);
    if ((await permissions.check('notifications')) === 'granted') {
      void new Notification(title, {body, tag: id});
    }
  },
  clear: async () => shown.clear(),
};
