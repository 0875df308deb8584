import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
} from 'react-native-permissions';
import type {PermissionStatus as LibraryStatus} from 'react-native-permissions';
import type {Permissions, PermissionStatus} from './permissions.types';

const STATUSES: Record<LibraryStatus, PermissionStatus> = {
  denied: 'unasked',
  blocked: 'denied',
  granted: 'granted',
  limited: 'granted',
  // How the library reports Screen Time and device management.
  unavailable: 'restricted',
};

export const permissions: Permissions = {
  check: async name =>
    STATUSES[
      name === 'camera'
        ? await check(PERMISSIONS.IOS.CAMERA)
        : (await checkNotifications()).status
    ],
  request: async name =>
    STATUSES[
      name === 'camera'
        ? await request(PERMISSIONS.IOS.CAMERA)
        : (await requestNotifications(['alert', 'sound'])).status
    ],
  openSettings: () => openSettings(),
};
