import type {LocalPhoto} from './localPhoto.types';

export const AVATAR_EDGE = 512;

export interface AvatarPicker {
  /** A square JPEG, or null when cancelled. Rejects with a message that can be shown to the member. */
  pick(): Promise<LocalPhoto | null>;
}
