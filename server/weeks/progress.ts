import {countedDays, mondayOf, sundayOf, weekAt} from '@workout-partner/domain';
import type {IsoWeek, Member} from '@workout-partner/domain';
import {personView} from '../account/users';
import type {Db} from '../db/database';
import type {DuoRow, UserRow} from '../db/tables';
import type {DuoChange} from '../duos/change';
import {memberIdsOf, usersOf} from '../duos/duos';

export const sessionsOfWeek = (db: Db, duo: DuoRow, week: IsoWeek) =>
  db
    .selectFrom('sessions')
    .where('userId', 'in', memberIdsOf(duo))
    .where('day', '>=', mondayOf(week))
    .where('day', '<=', sundayOf(week))
    .where('duoId', '=', duo.id);

/** Each member's progress in the open week. */
export const membersOf = async (
  db: Db,
  duo: DuoRow,
  users: UserRow[],
): Promise<Member[]> => {
  const sessions = duo.openWeek
    ? await sessionsOfWeek(db, duo, duo.openWeek)
        .select(['userId', 'day', 'status'])
        .distinct()
        .execute()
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
