import type {CameraMode, Instant} from '@workout-partner/domain';
import {useEffect, useEffectEvent, useReducer, useRef, useState} from 'react';
import {advance, isBetweenShots, sideFor} from './captureSequence';
import type {CameraState, Shutter} from './Viewfinder.types';

const TICK_MS = 700;
/** A camera that takes longer to start or to shoot has hung. */
const PATIENCE_MS = 10_000;

interface CaptureOptions {
  mode: CameraMode;
  flash: boolean;
  /** Whether the member can see the viewfinder. */
  showing: boolean;
  clock: () => Instant;
}

const after = (ms: number, act: () => void) => {
  const timer = setTimeout(act, ms);
  return () => clearTimeout(timer);
};

/** Runs the capture sequence against a Viewfinder, which takes `viewfinder` as its props and `mount` as its key. */
export const useCapture = ({mode, flash, showing, clock}: CaptureOptions) => {
  const [capture, send] = useReducer(advance, {step: 'aiming'});
  const [camera, setCamera] = useState<CameraState | null>(null);
  const [mount, setMount] = useState(0);
  const shutter = useRef<Shutter>(null);

  const {step} = capture;
  const side = sideFor(capture, mode);
  const active = showing && step !== 'review';
  const status = camera?.side === side ? camera.status : 'starting';

  const takePicture = useEffectEvent(async () =>
    shutter.current!.takePicture({flash}),
  );
  useEffect(() => {
    if (step !== 'shooting' && step !== 'selfie') {
      return;
    }
    let wanted = true;
    const fail = () => wanted && send({type: 'failed'});
    takePicture().then(
      picture => wanted && send({type: 'taken', picture}),
      fail,
    );
    const stopWaiting = after(PATIENCE_MS, fail);
    return () => {
      wanted = false;
      stopWaiting();
    };
  }, [step]);

  useEffect(() => {
    if (active && status === 'starting') {
      return after(PATIENCE_MS, () => setCamera({side, status: 'failed'}));
    }
  }, [active, side, status, mount]);

  useEffect(() => {
    if (!isBetweenShots(capture)) {
      return;
    }
    if (!showing || status === 'interrupted') {
      send({type: 'interrupted'});
    } else if (status === 'failed') {
      send({type: 'failed'});
    } else if (status === 'ready' && capture.step === 'turning') {
      send({type: 'frontReady'});
    } else if (status === 'ready' && capture.step === 'countdown') {
      // The countdown also gives the front camera time to find its exposure.
      return after(TICK_MS, () => send({type: 'tick'}));
    }
  }, [capture, showing, status]);

  const restart = () => {
    setCamera(null);
    setMount(count => count + 1);
  };

  return {
    capture,
    status,
    mount,
    viewfinder: {side, active, onState: setCamera, ref: shutter},
    canShoot: step === 'aiming' && active && status === 'ready',
    shoot: () => send({type: 'shutter', mode, takenAt: clock()}),
    restart,
    retrySelfie: () => {
      if (status === 'failed' || status === 'interrupted') {
        restart();
      }
      send({type: 'retry'});
    },
    keepFirst: () => send({type: 'keepFirst'}),
    swap: () => send({type: 'swap'}),
    retake: () => send({type: 'retake'}),
  };
};

export type CaptureControls = ReturnType<typeof useCapture>;
