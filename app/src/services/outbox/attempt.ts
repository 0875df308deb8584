import type {LoggedSession, PostedMessage} from '@workout-partner/domain';
import {isRefusedByRule} from '../errors';
import {itemArrived, itemRemoved} from '../feed/feed.slice';
import type {PhotoCache} from '../photos/photoCache';
import type {UserScope} from '../ports.types';
import {uploadMoved} from './outbox.slice';
import type {OutboxItem} from './outbox.types';
import type {Queue} from './queue';
import {requestFor} from './requestFor';

/** `done`: the item needs no retry, having been sent, refused or replaced. */
export type Attempt = (
  item: OutboxItem,
  signal: AbortSignal,
) => Promise<'done' | 'failed' | 'unreachable'>;

const PHOTO_MISSING = 'The photo is no longer on this phone';
// Not the server's "This duo has ended": the item may be shown in a later duo's feed.
const DUO_ENDED = 'The duo that it was for has ended';

export const createAttempt = (
  {ports, dispatch, request, getState}: UserScope,
  queue: Queue,
  photos: Pick<PhotoCache, 'read' | 'locate' | 'evict'>,
  refresh: () => void,
): Attempt => {
  const refuse = (item: OutboxItem, reason: string) => {
    if (item.type === 'session' || item.type === 'message') {
      queue.setRefusal(item, reason);
    } else {
      // It has no card to show the reason on, and nothing of the member's is lost with it.
      queue.finish(item);
      ports.showToast(`Your ${item.type} was not sent. ${reason}`, 'error');
    }
  };

  const accept = (
    item: OutboxItem,
    answer: LoggedSession | PostedMessage | null,
  ) => {
    const gone = !answer || 'deleted' in answer;
    dispatch(gone ? itemRemoved(item.id) : itemArrived(answer));
    queue.finish(item);
    if (gone) {
      // A launch keeps the photo of every record, a deletion's too.
      photos.evict(item.id);
    }
    // The answer holds no rings, and the event that does may never come.
    const {rings, answer: home} = getState().home;
    if (
      gone ||
      (item.type === 'session' &&
        answer.version > ((rings ?? home)?.version ?? 0))
    ) {
      refresh();
    }
  };

  const tried = new WeakSet<OutboxItem>();

  // Asking the disk would put the upload behind the drawing of its own card, so only a retry asks.
  const findPhoto = async (item: OutboxItem) => {
    const known = tried.has(item) ? null : photos.read(item.id).uri;
    tried.add(item);
    return known ?? photos.locate(item.id);
  };

  return async (item, signal) => {
    const outgoing = await requestFor(item, () => findPhoto(item));
    if (!queue.holds(item)) {
      return 'done';
    }
    if (!outgoing) {
      refuse(item, PHOTO_MISSING);
      return 'done';
    }
    const {data, error} = await request<LoggedSession | PostedMessage | null>({
      ...outgoing,
      signal,
      onProgress: fraction => dispatch(uploadMoved({id: item.id, fraction})),
    });
    if (!error) {
      accept(item, data);
    } else if (!isRefusedByRule(error)) {
      return error.code === 'unreachable' ? 'unreachable' : 'failed';
    } else if (
      error.code === 'not_found' &&
      (item.type === 'reaction' || item.type === 'deletion')
    ) {
      queue.finish(item);
    } else if (queue.holds(item)) {
      refuse(item, error.code === 'duo_ended' ? DUO_ENDED : error.message);
    }
    return 'done';
  };
};
