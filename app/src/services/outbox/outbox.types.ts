import type {
  CameraMode,
  Day,
  Instant,
  ReactionEmoji,
  SessionWhen,
} from '@workout-partner/domain';
import type {LocalPhoto} from '../device/localPhoto.types';

interface Queued {
  /** An item replaces a queued one with the same id. */
  id: string;
  /** Lower goes first. Also tells an item from the one that replaced it. */
  order: number;
  queuedAt: string;
  /** Why it cannot be sent. It then waits for the member's Retry or Delete. */
  refusal: string | null;
}

interface PhotoDetails {
  width: number;
  height: number;
  thumbHash: string | null;
  cameraMode: CameraMode;
}

export interface QueuedSession extends Queued {
  type: 'session';
  duoId: string;
  sport: string;
  caption: string | null;
  when: SessionWhen;
  loggedAt: string;
  /** The day that it will count for. */
  day: Day;
  /** The file is named after the session: no path is stored. */
  photo: PhotoDetails | null;
}

export interface QueuedMessage extends Queued {
  type: 'message';
  duoId: string;
  text: string;
}

/** One id a session, so that a new reaction replaces a queued one. */
export interface QueuedReaction extends Queued {
  type: 'reaction';
  sessionId: string;
  emoji: ReactionEmoji | null;
}

/** Has its item's id, so that it replaces that item in the queue. */
export interface QueuedDeletion extends Queued {
  type: 'deletion';
  of: 'session' | 'message';
}

export type OutboxItem =
  QueuedSession | QueuedMessage | QueuedReaction | QueuedDeletion;

export interface NewSession {
  sport: string;
  caption: string | null;
  when: SessionWhen;
  /** Server time at the shutter, or at Submit for word of honour. */
  loggedAt: Instant;
  photo: (LocalPhoto & PhotoDetails) | null;
}
