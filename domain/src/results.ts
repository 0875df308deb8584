export interface Streak {
  streakWeeks: number;
  bestStreak: number;
}

interface Progress {
  goal: number;
  done: number;
}

export const hasMetGoal = ({goal, done}: Progress): boolean => done >= goal;

/** The streak after a week, derived from the streak before it so that it can be derived again. */
export const streakAfter = (
  before: Streak,
  results: readonly Progress[],
): Streak => {
  const streakWeeks = results.every(hasMetGoal) ? before.streakWeeks + 1 : 0;
  return {streakWeeks, bestStreak: Math.max(before.bestStreak, streakWeeks)};
};
