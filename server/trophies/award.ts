import {
  DAYS_FOR_LAST_TROPHY,
  toIso,
  trophiesForDays,
  weekOf,
} from '@workout-partner/domain';
import type {IsoWeek, TrophyKind} from '@workout-partner/domain';
import type {SessionRow} from '../db/tables';
import type {DuoChange} from '../duos/change';

/** A trophy is earned once, and never taken back. */
export const award = async (
  {db, duo, now}: DuoChange,
  userId: string,
  kinds: TrophyKind[],
  isoWeek: IsoWeek,
): Promise<void> => {
  if (kinds.length > 0) {
    await db
      .insertInto('trophies')
      .values(
        kinds.map(kind => ({
          userId,
          kind,
          duoId: duo.id,
          isoWeek,
          earnedAt: toIso(now),
        })),
      )
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
};

/** Call when a session has made its day count. */
export const awardForDay = async (
  change: DuoChange,
  {userId, day}: SessionRow,
): Promise<void> => {
  const days = await change.db
    .selectFrom('sessions')
    .select('day')
    .distinct()
    .where('userId', '=', userId)
    .where('status', '=', 'counted')
    .limit(DAYS_FOR_LAST_TROPHY)
    .execute();
  await award(change, userId, trophiesForDays(days.length), weekOf(day));
};
