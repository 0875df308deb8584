import type {CaptureControls} from '../../services/camera/useCapture';

/** What the member should know about the camera just now, if anything. */
export const captureCue = ({
  capture,
  status,
}: Pick<CaptureControls, 'capture' | 'status'>): string | null => {
  switch (capture.step) {
    case 'turning':
    case 'countdown':
      return 'Get ready for your selfie';
    case 'selfie':
      return 'Hold still';
    case 'aiming':
      if (status === 'interrupted') {
        return 'Camera paused by a call or another app';
      }
      if (status === 'failed') {
        return "The camera didn't start";
      }
      return capture.missed ? "That didn't take. Try again" : null;
    default:
      return null;
  }
};
