import type {ProfileChange} from '@workout-partner/domain';
import type {Context} from '../context';
import {flag} from '../db/tables';
import type {UserRow} from '../db/tables';
import {transact} from '../db/transact';
import {emit} from '../duos/change';
import {lockMember} from '../duos/lock';
import {scheduleDuo} from '../weeks/schedule';
import {togglesOf, updateUser} from './users';

const goalFields = (
  user: UserRow,
  chosen: number,
  hasOpenWeek: boolean,
): Partial<UserRow> =>
  hasOpenWeek
    ? {pendingGoal: chosen === user.weeklyGoal ? null : chosen}
    : {weeklyGoal: chosen, pendingGoal: null};

export const changeProfile = (
  context: Context,
  userId: string,
  {weeklyGoal, notifications, ...fields}: ProfileChange & {avatarKey?: string},
): Promise<UserRow> =>
  transact(context, async write => {
    const {user, change} = await lockMember(write, userId);
    const toggles = {...togglesOf(user), ...notifications};
    const changed = await updateUser(write.db, userId, {
      ...fields,
      ...(weeklyGoal && goalFields(user, weeklyGoal, !!change?.duo.openWeek)),
      notifySession: flag(toggles.session),
      notifyNudge: flag(toggles.nudge),
      notifySunday: flag(toggles.sunday),
      notifyPlace: flag(toggles.place),
    });
    if (fields.avatarKey) {
      write.discardedPhotos.push(user.avatarKey);
    }
    if (change && JSON.stringify(changed) !== JSON.stringify(user)) {
      // The Sunday reminder follows the member's zone.
      await scheduleDuo(change);
      emit(change, {type: 'duo.changed'});
    }
    return changed;
  });
