import type {CameraMode, Instant} from '@workout-partner/domain';
import type {Picture} from './imaging.types';
import type {CameraSide} from './Viewfinder.types';

export interface Shot {
  mode: CameraMode;
  takenAt: Instant;
  main: Picture;
  inset?: Picture;
}

export type Mishap = 'interrupted' | 'failed';

/** One picture: aiming, shooting, review. Both: turning, countdown and selfie come before the review. */
export type Capture =
  | {step: 'aiming'; missed?: boolean}
  | {step: 'shooting'; mode: CameraMode; takenAt: Instant}
  | {step: 'turning' | 'selfie' | 'review'; shot: Shot}
  | {step: 'countdown'; shot: Shot; count: number}
  | {step: 'stalled'; shot: Shot; mishap: Mishap};

export type CaptureEvent =
  | {type: 'shutter'; mode: CameraMode; takenAt: Instant}
  | {type: 'taken'; picture: Picture}
  | {
      type:
        | Mishap
        | 'frontReady'
        | 'tick'
        | 'retry'
        | 'keepFirst'
        | 'swap'
        | 'retake';
    };

const COUNT_FROM = 3;

/** An event that does not belong to the current step, such as a second tap, changes nothing. */
export const advance = (capture: Capture, event: CaptureEvent): Capture => {
  if (event.type === 'retake') {
    return {step: 'aiming'};
  }
  if (capture.step === 'aiming') {
    return event.type === 'shutter'
      ? {step: 'shooting', mode: event.mode, takenAt: event.takenAt}
      : capture;
  }
  if (capture.step === 'shooting') {
    const {mode, takenAt} = capture;
    if (event.type !== 'taken') {
      return event.type === 'failed' ? {step: 'aiming', missed: true} : capture;
    }
    return mode === 'both'
      ? {step: 'turning', shot: {mode: 'back', takenAt, main: event.picture}}
      : {step: 'review', shot: {mode, takenAt, main: event.picture}};
  }

  const {step, shot} = capture;
  switch (event.type) {
    case 'frontReady':
      return step === 'turning'
        ? {step: 'countdown', shot, count: COUNT_FROM}
        : capture;
    case 'tick':
      if (step !== 'countdown') {
        return capture;
      }
      return capture.count > 1
        ? {...capture, count: capture.count - 1}
        : {step: 'selfie', shot};
    case 'taken':
      return step === 'selfie'
        ? {step: 'review', shot: {...shot, mode: 'both', inset: event.picture}}
        : capture;
    case 'interrupted':
    case 'failed':
      return isBetweenShots(capture)
        ? {step: 'stalled', shot, mishap: event.type}
        : capture;
    case 'retry':
      return step === 'stalled' ? {step: 'turning', shot} : capture;
    case 'keepFirst':
      return step === 'stalled' ? {step: 'review', shot} : capture;
    case 'swap':
      return shot.inset
        ? {step: 'review', shot: {...shot, main: shot.inset, inset: shot.main}}
        : capture;
    case 'shutter':
      return capture;
  }
};

export const isBetweenShots = ({step}: Capture): boolean =>
  step === 'turning' || step === 'countdown' || step === 'selfie';

/** After the selfie it turns back at once, so that a retake finds the first camera waiting. */
export const sideFor = (capture: Capture, mode: CameraMode): CameraSide =>
  mode === 'front' || isBetweenShots(capture) || capture.step === 'stalled'
    ? 'front'
    : 'back';
