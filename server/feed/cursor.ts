import {Refusal} from '@workout-partner/domain';
import type {Db} from '../db/database';
import {readEpoch} from '../db/settings';

export interface Cursors {
  write(counter: number): string;
  read(cursor: string): number;
}

/** A cursor is a value of one duo's change counter, in an epoch that a restore from backup ends. */
export const cursorsFor = async (
  db: Db,
  duo: {id: string; version: number},
): Promise<Cursors> => {
  const prefix = `${await readEpoch(db)}.${duo.id}.`;
  return {
    write: counter => prefix + counter,
    read: cursor => {
      const digits = /^[\w-]+\.[\w-]+\.(\d+)$/.exec(cursor)?.[1];
      if (!digits) {
        throw new Refusal(
          'invalid',
          'The cursor is not one that the feed gave',
        );
      }
      if (!cursor.startsWith(prefix) || Number(digits) > duo.version) {
        throw new Refusal('cursor_stale');
      }
      return Number(digits);
    },
  };
};
