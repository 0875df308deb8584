import type {Home} from '@workout-partner/domain';
import {plural} from '../../utils/plural';

/** From the member where there is one, since that copy rolls over with the week while offline. */
export const goalOf = ({me, members}: Home) =>
  members.find(member => member.id === me.id) ?? {
    goal: me.weeklyGoal,
    pendingGoal: me.pendingGoal,
  };

export const goalWording = (home: Home): string => {
  const {goal, pendingGoal} = goalOf(home);
  const current = `${plural(goal, 'day')} a week`;
  return pendingGoal === null || pendingGoal === goal
    ? current
    : `${current}, ${pendingGoal} from next week`;
};
