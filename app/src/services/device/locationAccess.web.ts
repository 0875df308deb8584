import type {LocationAccess, LocationStatus} from './locationAccess.types';

const STATUSES: Record<PermissionState, LocationStatus> = {
  prompt: 'unasked',
  granted: 'always',
  denied: 'denied',
};

export const locationAccess: LocationAccess = {
  check: async () =>
    STATUSES[(await navigator.permissions.query({name: 'geolocation'})).state],

  // A browser asks only when a position is wanted; the timeout starts after the answer.
  request: () =>
    new Promise(resolve =>
      navigator.geolocation.getCurrentPosition(
        () => resolve('always'),
        error =>
          resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'always'),
        {timeout: 1},
      ),
    ),
};
