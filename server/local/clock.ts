import type {Instant} from '@workout-partner/domain';
import type {Clock} from '../context';
import type {Database} from '../db/database';
import {readSetting, saveSetting} from '../db/settings';

export interface LocalClock extends Clock {
  /** A time that has passed changes nothing. */
  moveTo(instant: Instant): Promise<void>;
}

/** A running clock that can jump forward. It never goes back, not even over a restart, since weeks have closed by it. */
export const openLocalClock = async (
  database: Database,
  start: Instant,
): Promise<LocalClock> => {
  let offset = Number(
    (await readSetting(database.db, 'localClockOffset')) ?? -Infinity,
  );
  const clock: LocalClock = {
    now: () => Date.now() + offset,
    moveTo: async instant => {
      offset = Math.max(offset, instant - Date.now());
      await database.write(db =>
        saveSetting(db, 'localClockOffset', String(offset)),
      );
    },
  };
  await clock.moveTo(start);
  return clock;
};
