import type {Instant, PushPayload} from '@workout-partner/domain';
import type {Context} from '../context';
import type {Notice} from '../live/hub';
import {pushTo} from '../push/sender';
import type {Db} from './database';
import type {UserRow} from './tables';

/** A transaction, and what is to follow from it only if it commits. */
export interface Write {
  db: Db;
  now: Instant;
  notices: Notice[];
  pushes: {to: UserRow; payload: PushPayload}[];
  discardedPhotos: (string | null)[];
}

export const transact = async <Result>(
  context: Context,
  work: (write: Write) => Promise<Result>,
): Promise<Result> => {
  const {write, result} = await context.database.write(async db => {
    const begun: Write = {
      db,
      now: context.clock.now(),
      notices: [],
      pushes: [],
      discardedPhotos: [],
    };
    const outcome = await work(begun);
    await context.relay.share(db, begun.notices);
    return {write: begun, result: outcome};
  });
  write.notices.forEach(context.hub.deliver);
  // Not awaited: a push never delays an answer.
  write.pushes.forEach(({to, payload}) => pushTo(context, to, payload));
  const keys = write.discardedPhotos.filter(key => key !== null);
  if (keys.length > 0) {
    await context.photos.remove(keys);
  }
  return result;
};
