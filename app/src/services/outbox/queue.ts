import type {UserScope} from '../ports.types';
import {itemDropped, itemQueued, outboxLoaded} from './outbox.slice';
import type {OutboxItem} from './outbox.types';
import {openRecords} from './records';

export type Queue = ReturnType<typeof createQueue>;

/** Keeps the outbox slice and its records in step. An item enters the slice only once it is on disk. */
export const createQueue = ({
  ports,
  userId,
  getState,
  dispatch,
  hasEnded,
}: UserScope) => {
  const records = openRecords(ports.storage, userId);
  const report = ports.crashReports.record;
  let writes: Promise<unknown> = Promise.resolve();

  const inTurn = (write: () => Promise<void>) => {
    const done = writes.then(write);
    writes = done.catch(() => {});
    return done;
  };

  const items = () => getState().outbox.items;
  const find = (id: string) => items().find(item => item.id === id);
  const holds = (item: OutboxItem) => find(item.id)?.order === item.order;

  return {
    items,
    find,
    holds,
    written: () => writes,

    load: async () => dispatch(outboxLoaded(await records.readAll(report))),

    /** `prepare` stores whatever the item needs first. Rejects, with nothing queued, when either write fails. */
    add: (make: (order: number) => OutboxItem, prepare?: () => Promise<void>) =>
      inTurn(async () => {
        await prepare?.();
        // By the clock, so as to follow records that have not been read yet.
        const item = make(
          Math.max(ports.phoneTime(), ...items().map(({order}) => order + 1)),
        );
        await records.write(item);
        dispatch(itemQueued(item));
      }),

    /** Takes effect even if the write fails, which only means that the next launch asks the server again. */
    setRefusal(item: OutboxItem, refusal: string | null) {
      const changed = {...item, refusal};
      dispatch(itemQueued(changed));
      inTurn(async () =>
        holds(item) ? records.write(changed) : undefined,
      ).catch(report);
    },

    /** For an item that the server has. If its record outlives it, the repeat does no harm. */
    finish(item: OutboxItem) {
      if (holds(item)) {
        dispatch(itemDropped(item.id));
        inTurn(async () =>
          hasEnded() || find(item.id) ? undefined : records.remove(item.id),
        ).catch(report);
      }
    },
  };
};
