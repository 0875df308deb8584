import {
  judgeSessionDay,
  Refusal,
  textProblem,
  toIso,
} from '@workout-partner/domain';
import type {ReactionEmoji, TextKind} from '@workout-partner/domain';
import type {ServerClock} from '../clock';
import type {PhotoCache} from '../photos/photoCache';
import type {UserScope} from '../ports.types';
import {sportUsed} from '../preferences.slice';
import {createAttempt} from './attempt';
import type {NewSession, QueuedDeletion} from './outbox.types';
import {createQueue} from './queue';
import {createSender} from './sender';

const checked = (kind: TextKind, text: string) => {
  const problem = textProblem(kind, text);
  if (problem) {
    throw new Refusal('invalid', problem);
  }
  return text.trim();
};

const reactionId = (sessionId: string) => `reaction-${sessionId}`;

/** What a member can queue. Each call resolves once the item is on disk, and rejects with a message for them. */
export const createOutbox = (
  scope: UserScope,
  clock: ServerClock,
  photos: PhotoCache,
  refresh: () => void,
) => {
  const {ports, getState} = scope;
  const queue = createQueue(scope);
  const sender = createSender(
    scope,
    queue,
    createAttempt(scope, queue, photos, refresh),
  );

  const activeDuo = () => {
    const duo = getState().home.answer?.duo;
    if (duo?.status !== 'active' || !duo.activatedAt) {
      throw new Refusal('no_duo');
    }
    return {...duo, activatedAt: duo.activatedAt};
  };

  const stamp = (id: string, order: number) => ({
    id,
    order,
    queuedAt: toIso(clock.now()),
    refusal: null,
  });

  const stored = async (write: Promise<void>) => {
    try {
      await write;
    } catch (cause) {
      ports.crashReports.record(cause);
      throw new Error(
        'This could not be saved on your phone. Free some space and try again',
        {cause},
      );
    }
    void sender.send();
  };

  const logSession = async ({
    photo: shot,
    when,
    loggedAt,
    ...typed
  }: NewSession) => {
    const duo = activeDuo();
    const sport = checked('sport', typed.sport);
    const caption = checked('caption', typed.caption ?? '') || null;
    const {day, refusal} = judgeSessionDay(duo, loggedAt, when);
    if (refusal) {
      throw new Refusal(refusal);
    }
    const id = ports.newId();
    const photo = shot && {
      width: shot.width,
      height: shot.height,
      thumbHash: shot.thumbHash,
      cameraMode: shot.cameraMode,
    };
    const session = {
      duoId: duo.id,
      sport,
      caption,
      when,
      loggedAt: toIso(loggedAt),
      day,
      photo,
    };
    try {
      await stored(
        queue.add(
          order => ({...stamp(id, order), type: 'session', ...session}),
          shot ? () => photos.seed(id, shot.uri) : undefined,
        ),
      );
    } catch (error) {
      photos.evict(id);
      throw error;
    }
    scope.dispatch(sportUsed(sport));
    // Copied and then released, not moved, so that a failed Submit leaves the photo to try again with.
    if (shot) {
      ports.photoFiles.release(shot.uri).catch(ports.crashReports.record);
    }
  };

  const sendMessage = async (typed: string) => {
    const message = {duoId: activeDuo().id, text: checked('message', typed)};
    await stored(
      queue.add(order => ({
        ...stamp(ports.newId(), order),
        type: 'message',
        ...message,
      })),
    );
  };

  const react = (sessionId: string, emoji: ReactionEmoji | null) =>
    stored(
      queue.add(order => ({
        ...stamp(reactionId(sessionId), order),
        type: 'reaction',
        sessionId,
        emoji,
      })),
    );

  // The server is told even of an item that looks unsent: its answer may have been lost.
  const remove = (of: QueuedDeletion['of'], id: string) =>
    stored(queue.add(order => ({...stamp(id, order), type: 'deletion', of})));

  const retry = (id: string) => {
    const item = queue.find(id);
    if (item?.refusal) {
      queue.setRefusal(item, null);
    }
    void sender.startRound();
  };

  // An event or a catch-up is as good as the answer, which may be late or lost.
  const finishDelivered = () => {
    const {items} = getState().feed;
    queue
      .items()
      .filter(
        item =>
          item.type !== 'deletion' && items.some(sent => sent.id === item.id),
      )
      .forEach(queue.finish);
  };
  scope.watch(state => state.feed.items, finishDelivered);
  scope.watch(state => state.outbox.loaded, finishDelivered);

  return {
    actions: {logSession, sendMessage, react, remove, retry},
    startRound: sender.startRound,
    setPhoneOffline: sender.setPhoneOffline,
    written: queue.written,
  };
};
