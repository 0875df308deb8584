import {toIso, weekClosesAt, weekSettlesAt} from '@workout-partner/domain';
import type {Instant} from '@workout-partner/domain';
import type {DuoRow} from '../db/tables';
import {updateDuo} from '../duos/change';
import type {DuoChange} from '../duos/change';
import {usersOf} from '../duos/duos';
import {refreshPro} from '../pro/status';
import {closeWeek, settleWeek} from './close';
import {reminderDueAt, remindIfDue} from './reminders';

const closesAt = (duo: DuoRow): Instant =>
  duo.openWeek ? weekClosesAt(duo.openWeek, duo.timezone) : Infinity;
const settlesAt = (duo: DuoRow): Instant =>
  duo.unsettledWeek ? weekSettlesAt(duo.unsettledWeek, duo.timezone) : Infinity;
const proEndsAt = (duo: DuoRow): Instant =>
  duo.proUntil ? Date.parse(duo.proUntil) : Infinity;

export const isDue = (duo: DuoRow, now: Instant): boolean =>
  !!duo.dueAt && Date.parse(duo.dueAt) <= now;

/** Notes when time next gives the duo work. Call after changing anything that this reads. */
export const scheduleDuo = async (change: DuoChange): Promise<void> => {
  const {db, duo} = change;
  const reminders = (await usersOf(db, duo)).map(user =>
    reminderDueAt(duo, user),
  );
  const next = Math.min(
    closesAt(duo),
    settlesAt(duo),
    proEndsAt(duo),
    ...reminders,
  );
  await updateDuo(change, {dueAt: next === Infinity ? null : toIso(next)});
};

/** Does all that has fallen due, in order, however long the server was down. */
export const advanceDuo = async (change: DuoChange): Promise<void> => {
  const {db, duo, now} = change;
  while (Math.min(settlesAt(duo), closesAt(duo)) <= now) {
    if (duo.unsettledWeek) {
      await settleWeek(change, duo.unsettledWeek);
    } else if (duo.openWeek) {
      await closeWeek(change, duo.openWeek);
    }
  }
  for (const user of await usersOf(db, duo)) {
    await remindIfDue(change, user);
  }
  if (proEndsAt(duo) <= now) {
    await refreshPro(change);
  }
  await scheduleDuo(change);
};
