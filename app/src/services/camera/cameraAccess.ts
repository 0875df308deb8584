import {getDefaultCameraDevice} from 'react-native-vision-camera';
import {permissions} from '../device/permissions';
import type {CameraAccess} from './cameraAccess.types';

export const cameraAccess: CameraAccess = {
  async check() {
    const status = await permissions.check('camera');
    if (status === 'denied' || status === 'restricted') {
      return status;
    }
    const cameras = await Promise.all([
      getDefaultCameraDevice('back'),
      getDefaultCameraDevice('front'),
    ]);
    return cameras.some(Boolean) ? status : 'unavailable';
  },
  request: () => permissions.request('camera'),
};
