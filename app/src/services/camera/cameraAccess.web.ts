import {permissions} from '../device/permissions';
import type {PermissionStatus} from '../device/permissions.types';
import type {CameraAccess} from './cameraAccess.types';

// Without a webcam the viewfinder offers a picture file, which needs no permission.
const orPictureFile = (status: PermissionStatus) =>
  status === 'unavailable' ? 'granted' : status;

export const cameraAccess: CameraAccess = {
  check: () => permissions.check('camera').then(orPictureFile),
  request: () => permissions.request('camera').then(orPictureFile),
};
