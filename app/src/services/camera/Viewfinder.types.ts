import type {Ref} from 'react';
import type {Picture} from './imaging.types';

export type CameraSide = 'back' | 'front';

export interface CameraState {
  side: CameraSide;
  /** `waiting` is for the member to act in the viewfinder itself, which may take any time. */
  status: 'starting' | 'waiting' | 'ready' | 'interrupted' | 'failed';
}

export interface Shutter {
  /** All that the camera sees, upright, and mirrored when the viewfinder is. */
  takePicture(options: {flash: boolean}): Promise<Picture>;
}

/** The picture covers the parent view, centred. Mount it anew to recover from `failed`. */
export interface ViewfinderProps {
  side: CameraSide;
  active: boolean;
  onState: (state: CameraState) => void;
  ref: Ref<Shutter>;
}
