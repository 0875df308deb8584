import type {PushDevice} from '@workout-partner/domain';
import type {UserScope} from '../ports.types';

/** Tells the server this phone's time zone and push token. `sendUnsent` repeats whatever has not arrived. */
export const createPhoneDetails = (scope: UserScope) => {
  const {ports, request, getState} = scope;
  let zoneDue = false;
  let deviceDue: PushDevice | null = null;

  const sendZone = async () => {
    const timezone = ports.phoneZone();
    const known = getState().home.answer?.me.timezone === timezone;
    zoneDue = false;
    if (
      !known &&
      (await request({method: 'PATCH', path: '/me', json: {timezone}})).error
    ) {
      zoneDue = true;
    }
  };

  const sendDevice = async (device: PushDevice) => {
    deviceDue = null;
    if (
      (await request({method: 'PUT', path: '/me/push-device', json: device}))
        .error
    ) {
      deviceDue ??= device;
    }
  };

  scope.onEnd(ports.pushService.onToken(sendDevice));
  ports.pushService.register().catch(ports.crashReports.record);

  return {
    sendZone,
    sendUnsent() {
      if (zoneDue) {
        void sendZone();
      }
      if (deviceDue) {
        void sendDevice(deviceDue);
      }
    },
  };
};
