import {fakeNativeModules} from './testing/nativeModules';

it('shows a notification that Notifee accepts, and clears them all', async () => {
  const native = {
    displayNotification: jest.fn(async () => {}),
    cancelAllNotifications: jest.fn(),
  };
  fakeNativeModules({NotifeeApiModule: native});
  const {localNotifications} = require('./localNotifications');
  const reminder = {
    id: 'place',
    title: 'At the gym?',
    body: 'Log your session.',
  };

  await localNotifications.show(reminder);
  expect(native.displayNotification.mock.calls).toMatchObject([
    [{...reminder, ios: {sound: 'default'}}],
  ]);
  await localNotifications.clear();
  expect(native.cancelAllNotifications).toHaveBeenCalled();
});
