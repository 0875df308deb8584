import {fakeNativeModules} from './testing/nativeModules';

const load = (RNPermissions: object) => {
  fakeNativeModules({RNPermissions});
  return require('./permissions').permissions;
};

it.each([
  ['denied', 'unasked'],
  ['blocked', 'denied'],
  ['granted', 'granted'],
  ['unavailable', 'restricted'],
])('reads the library’s %s as %s', async (status, expected) => {
  const camera = async name => name === 'ios.permission.CAMERA' && status;
  const notifications = async () => ({status});
  const answers = await Promise.all([
    load({check: camera}).check('camera'),
    load({request: camera}).request('camera'),
    load({checkNotifications: notifications}).check('notifications'),
    load({requestNotifications: notifications}).request('notifications'),
  ]);
  expect(answers).toEqual(Array(4).fill(expected));
});
