import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import type {
  FeedItem,
  Message,
  Session,
  SessionStatus,
} from '@workout-partner/domain';
import type {RootState} from '../../core/createStore';
import type {
  OutboxItem,
  QueuedMessage,
  QueuedReaction,
  QueuedSession,
} from '../outbox/outbox.types';

export interface Pending {
  /** `stuck`: its retries are spent, until the next round. `refused`: it waits for the member. */
  state: 'queued' | 'stuck' | 'refused';
  /** Why it was refused. */
  problem: string | null;
}

/** A queued item looks as it will when sent, under the same id, so that one card draws both. */
export type SessionRow = Omit<Session, 'status'> & {
  status: SessionStatus | 'pending_upload';
  pending?: Pending;
};
export type MessageRow = Message & {pending?: Pending};
export type FeedRow = SessionRow | MessageRow;

const pendingRow = weakMapMemoize(
  (
    item: QueuedSession | QueuedMessage,
    userId: string,
    stuck: boolean,
  ): FeedRow => {
    const {id, duoId, queuedAt, refusal} = item;
    const pending: Pending = {
      state: refusal ? 'refused' : stuck ? 'stuck' : 'queued',
      problem: refusal,
    };
    const row = {
      id,
      duoId,
      userId,
      createdAt: queuedAt,
      position: Number.MAX_SAFE_INTEGER,
      version: 0,
      pending,
    };
    if (item.type === 'message') {
      return {...row, type: 'message', text: item.text};
    }
    const {day, sport, caption, loggedAt, photo} = item;
    return {
      ...row,
      type: 'session',
      status: 'pending_upload',
      day,
      sport,
      caption,
      loggedAt,
      cameraMode: photo?.cameraMode ?? 'none',
      // Until the server gives it a key, a photo goes by its session's id.
      photoKey: photo && id,
      photoWidth: photo?.width ?? null,
      photoHeight: photo?.height ?? null,
      thumbHash: photo?.thumbHash ?? null,
      validatedBy: null,
      extra: false,
      late: false,
      reactions: [],
    };
  },
);

const withReaction = weakMapMemoize(
  (
    session: SessionRow,
    {emoji}: QueuedReaction,
    userId: string,
  ): SessionRow => ({
    ...session,
    reactions: [
      ...session.reactions.filter(reaction => reaction.userId !== userId),
      ...(emoji ? [{userId, emoji}] : []),
    ],
  }),
);

const rowsOf = (
  items: FeedItem[],
  floor: number,
  outbox: OutboxItem[],
  stuck: string[],
  userId: string | null,
): FeedRow[] => {
  if (!userId) {
    return [];
  }
  const deleted = new Set(
    outbox.filter(item => item.type === 'deletion').map(item => item.id),
  );
  const reactions = new Map(
    outbox
      .filter(item => item.type === 'reaction')
      .map(item => [item.sessionId, item]),
  );
  const queued = outbox
    .filter(item => item.type === 'session' || item.type === 'message')
    .filter(item => !items.some(sent => sent.id === item.id))
    .map(item => pendingRow(item, userId, stuck.includes(item.id)))
    .reverse();
  const sent = items.filter(
    item => item.position >= floor && !deleted.has(item.id),
  );
  return [...queued, ...sent].map(row => {
    const reaction = reactions.get(row.id);
    return reaction && row.type === 'session'
      ? withReaction(row, reaction, userId)
      : row;
  });
};

/** Queued items, then the server's, newest first. A row keeps its identity until it changes. */
export const selectFeedRows = createSelector(
  [
    (state: RootState) => state.feed.items,
    (state: RootState) => state.feed.floor,
    (state: RootState) => state.outbox.items,
    (state: RootState) => state.outbox.stuck,
    (state: RootState) => state.userId,
  ],
  rowsOf,
);

export const selectUnread = ({feed, userId}: RootState): boolean =>
  (feed.items.find(item => item.userId !== userId)?.position ?? 0) >
  Math.max(feed.readPosition, feed.floor - 1);
