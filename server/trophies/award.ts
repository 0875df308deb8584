import {
  DAYS_FOR_LAST_TROPHY,
  toIso,
  trophiesForDays,
  weekOf,
} from '@workout-partner/domain';
import type {IsoWeek, TrophyKind} from '@workout-partner/domain';
import {prepared} from '../db/prepared';
import type {SessionRow, Tables} from '../db/tables';
import type {DuoChange} from '../duos/change';

const insertTrophy = prepared((db, row: Tables['trophies']) =>
  db
    .insertInto('trophies')
    .values(row)
    .onConflict(conflict => conflict.doNothing()),
);

const daysTrained = prepared((db, {userId}: {userId: string}) =>
  db
    .selectFrom('sessions')
    .select('day')
    .distinct()
    .where('userId', '=', userId)
    .where('status', '=', 'counted')
    .limit(DAYS_FOR_LAST_TROPHY),
);

/** A trophy is earned once, and never taken back. */
export const award = async (
  {db, duo, now}: DuoChange,
  userId: string,
  kinds: TrophyKind[],
  isoWeek: IsoWeek,
): Promise<void> => {
  for (const kind of kinds) {
    await insertTrophy.run(db, {
      userId,
      kind,
      duoId: duo.id,
      isoWeek,
      earnedAt: toIso(now),
    });
  }
};

/** Call when a session has made its day count. */
export const awardForDay = async (
  change: DuoChange,
  {userId, day}: SessionRow,
): Promise<void> => {
  const days = await daysTrained.all(change.db, {userId});
  await award(change, userId, trophiesForDays(days.length), weekOf(day));
};
