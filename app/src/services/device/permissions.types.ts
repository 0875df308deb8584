export type PermissionName = 'camera' | 'notifications';

export type PermissionStatus =
  'unasked' | 'granted' | 'denied' | 'restricted' | 'unavailable';

export interface Permissions {
  check(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
