import {addWeeks, daysOf, weekOf} from './calendar';
import type {Day, IsoWeek} from './calendar';
import {hasMetGoal} from './results';

interface MemberWeek {
  goal: number;
  days: readonly Day[];
}

const canStillReachGoal = ({goal, days}: MemberWeek, today: Day): boolean => {
  const open = daysOf(weekOf(today)).filter(day => day >= today);
  return hasMetGoal({goal, done: new Set([...days, ...open]).size});
};

/** The week from which a forfeit accepted today applies. Only a duo's first can apply at once. */
export const forfeitStartWeek = (
  today: Day,
  isFirst: boolean,
  members: readonly MemberWeek[],
): IsoWeek =>
  addWeeks(
    weekOf(today),
    isFirst && members.every(member => canStillReachGoal(member, today))
      ? 0
      : 1,
  );

/** Of a duo's agreed forfeits, the one at stake in `week`. */
export const forfeitAtStake = <Agreed extends {effectiveWeek: IsoWeek | null}>(
  agreed: readonly Agreed[],
  week: IsoWeek,
): Agreed | null =>
  agreed.reduce<Agreed | null>((latest, forfeit) => {
    const from = forfeit.effectiveWeek;
    return from && from <= week && from > (latest?.effectiveWeek ?? '')
      ? forfeit
      : latest;
  }, null);
