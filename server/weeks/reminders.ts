import {
  hasMetGoal,
  sundayReminderAt,
  weekClosesAt,
} from '@workout-partner/domain';
import type {Instant} from '@workout-partner/domain';
import {updateUser} from '../account/users';
import type {DuoRow, UserRow} from '../db/tables';
import type {DuoChange} from '../duos/change';
import {isActive} from '../duos/duos';
import {sundayPush} from '../push/payloads';
import {membersOf} from './progress';

/** Infinity when this member has no reminder left in the open week. */
export const reminderDueAt = (duo: DuoRow, user: UserRow): Instant => {
  if (!isActive(duo) || user.remindedWeek === duo.openWeek) {
    return Infinity;
  }
  const dueAt = sundayReminderAt(duo.openWeek, duo.timezone, user.timezone);
  return dueAt < Date.parse(duo.activatedAt) ? Infinity : dueAt;
};

export const remindIfDue = async (
  {db, duo, now, pushes}: DuoChange,
  user: UserRow,
): Promise<void> => {
  if (!isActive(duo) || reminderDueAt(duo, user) > now) {
    return;
  }
  await updateUser(db, user.id, {remindedWeek: duo.openWeek});
  const [member] = await membersOf(db, duo, [user]);
  if (member && !hasMetGoal(member)) {
    pushes.push({
      to: user,
      payload: sundayPush(member, weekClosesAt(duo.openWeek, duo.timezone)),
    });
  }
};
