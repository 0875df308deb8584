import type {PermissionStatus} from '../device/permissions.types';

/** `granted` means that the viewfinder has something to show, and `unavailable` that there is no camera. */
export interface CameraAccess {
  check(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
}
