import {
  isPro,
  oldestFreeWeek,
  toIso,
  unlockingSubscription,
  weekStartsAt,
} from '@workout-partner/domain';
import type {Instant, IsoWeek} from '@workout-partner/domain';
import type {Db} from '../db/database';
import type {DuoRow} from '../db/tables';
import {currentDuoOf} from '../duos/duos';
import {subscriptionsOf} from './status';

/**
 * Null when all of a duo's history is open to the viewer. A former duo keeps the free weeks that it ended with,
 * and opens fully to a member who has Pro today.
 */
export const oldestVisibleWeek = async (
  db: Db,
  duo: DuoRow,
  viewerId: string,
  now: Instant,
): Promise<IsoWeek | null> => {
  if (!duo.dissolvedAt) {
    return isPro(duo, now) ? null : oldestFreeWeek(now, duo.timezone);
  }
  const pro =
    isPro(await currentDuoOf(db, viewerId), now) ||
    unlockingSubscription(await subscriptionsOf(db, [viewerId]), now);
  return pro ? null : oldestFreeWeek(Date.parse(duo.dissolvedAt), duo.timezone);
};

/** The same limit as a time to compare `createdAt` with; '' comes before every time. */
export const historyStartsAt = async (
  db: Db,
  duo: DuoRow,
  viewerId: string,
  now: Instant,
): Promise<string> => {
  const week = await oldestVisibleWeek(db, duo, viewerId, now);
  return week ? toIso(weekStartsAt(week, duo.timezone)) : '';
};
