import type {LocationStatus} from '../../services/device/locationAccess.types';
import type {PermissionStatus} from '../../services/device/permissions.types';

export type Remedy =
  'paywall' | 'askLocation' | 'askNotifications' | 'openSettings' | 'turnOn';

/** Why place reminders are off, and the one step that would help. */
export interface Obstacle {
  title: string;
  message: string;
  step?: {label: string; remedy: Remedy};
}

interface Conditions {
  paired: boolean;
  pro: boolean;
  location: LocationStatus;
  notifications: PermissionStatus;
  switchedOn: boolean;
}

const OPEN_SETTINGS = {label: 'Open Settings', remedy: 'openSettings'} as const;

const NEEDS_ALWAYS = {
  title: 'Reminders need location set to “Always”',
  message:
    'Only then can your phone notice an arrival while the app is closed.',
};

const LOCATION_OBSTACLES: Record<
  Exclude<LocationStatus, 'always'>,
  Obstacle
> = {
  unasked: {...NEEDS_ALWAYS, step: {label: 'Continue', remedy: 'askLocation'}},
  whileUsing: {...NEEDS_ALWAYS, step: OPEN_SETTINGS},
  denied: {...NEEDS_ALWAYS, step: OPEN_SETTINGS},
  imprecise: {
    title: 'Reminders need Precise Location',
    message: 'An approximate location cannot tell when you reach a place.',
    step: OPEN_SETTINGS,
  },
};

export const firstObstacle = ({
  paired,
  pro,
  location,
  notifications,
  switchedOn,
}: Conditions): Obstacle | null => {
  if (!paired) {
    return {
      title: 'Reminders need a duo',
      message: 'There is no session to log until you have a partner.',
    };
  }
  if (!pro) {
    return {
      title: 'Place reminders are part of Pro',
      message:
        'Get a reminder to log your session when you arrive where you train.',
      step: {label: 'Unlock with Pro', remedy: 'paywall'},
    };
  }
  if (location !== 'always') {
    return LOCATION_OBSTACLES[location];
  }
  if (!switchedOn) {
    return {
      title: 'Place reminders are switched off',
      message: 'Your places are kept until you want them again.',
      step: {label: 'Switch on', remedy: 'turnOn'},
    };
  }
  if (notifications !== 'granted') {
    return {
      title: 'Reminders need notifications',
      message: 'A reminder is a notification, and this app may not show any.',
      step:
        notifications === 'unasked'
          ? {label: 'Continue', remedy: 'askNotifications'}
          : OPEN_SETTINGS,
    };
  }
  return null;
};
