import {countedDays, mondayOf, sundayOf, weekAt} from '@workout-partner/domain';
import type {IsoWeek, Member} from '@workout-partner/domain';
import {personView} from '../account/users';
import type {Db} from '../db/database';
import {prepared} from '../db/prepared';
import type {DuoRow, UserRow} from '../db/tables';
import type {DuoChange} from '../duos/change';
import {memberIdsOf, usersOf} from '../duos/duos';

/** The values that pick a duo's sessions of one week. */
export const spanOf = ({id, creatorId, joinerId}: DuoRow, week: IsoWeek) => ({
  duoId: id,
  creatorId,
  joinerId,
  from: mondayOf(week),
  to: sundayOf(week),
});
export type Span = ReturnType<typeof spanOf>;

export const sessionsIn = (db: Db, span: Span) =>
  db
    .selectFrom('sessions')
    .where('userId', 'in', memberIdsOf(span))
    .where('day', '>=', span.from)
    .where('day', '<=', span.to)
    .where('duoId', '=', span.duoId);

const daysIn = prepared((db, span: Span) =>
  sessionsIn(db, span).select(['userId', 'day', 'status']).distinct(),
);

/** Each member's progress in the open week. */
export const membersOf = async (
  db: Db,
  duo: DuoRow,
  users: UserRow[],
): Promise<Member[]> => {
  const sessions = duo.openWeek
    ? await daysIn.all(db, spanOf(duo, duo.openWeek))
    : [];
  return users.map(user => {
    const days = countedDays(
      sessions.filter(session => session.userId === user.id),
    );
    return {
      ...personView(user),
      goal: user.weeklyGoal,
      pendingGoal: user.pendingGoal,
      done: days.length,
      days,
    };
  });
};

/** What an event carries to redraw Home. A former partner learns nothing of the other's present. */
export const ringsOf = async (
  {db, duo, now}: DuoChange,
  users?: UserRow[],
): Promise<{isoWeek: IsoWeek; members: Member[]}> =>
  duo.openWeek
    ? {
        isoWeek: duo.openWeek,
        members: await membersOf(db, duo, users ?? (await usersOf(db, duo))),
      }
    : {isoWeek: weekAt(now, duo.timezone), members: []};
