import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from './permissions.types';

const STATUSES: Record<PermissionState, PermissionStatus> = {
  prompt: 'unasked',
  granted: 'granted',
  denied: 'denied',
};

const hasCamera = async () =>
  isSecureContext &&
  (await navigator.mediaDevices.enumerateDevices()).some(
    device => device.kind === 'videoinput',
  );

const check = async (name: PermissionName): Promise<PermissionStatus> => {
  const available =
    name === 'camera' ? await hasCamera() : 'Notification' in window;
  return available
    ? STATUSES[(await navigator.permissions.query({name})).state]
    : 'unavailable';
};

const askForCamera = (): Promise<PermissionStatus> =>
  navigator.mediaDevices.getUserMedia({video: true}).then(
    stream => {
      stream.getTracks().forEach(track => track.stop());
      return 'granted';
    },
    (error: DOMException) =>
      ['NotFoundError', 'NotReadableError'].includes(error.name)
        ? 'unavailable'
        : 'denied',
  );

export const permissions: Permissions = {
  check,

  async request(name) {
    const status = await check(name);
    if (status !== 'unasked') {
      return status;
    }
    if (name === 'camera') {
      return askForCamera();
    }
    return (await Notification.requestPermission()) === 'granted'
      ? 'granted'
      : 'denied';
  },

  async openSettings() {
    // eslint-disable-next-line no-alert -- a page cannot open the browser's settings
    alert(
      'On an iPhone this opens Settings. Here, change the permission from the icon beside the address bar.',
    );
  },
};
