import {hasMetGoal} from './results';

export const TROPHY_KINDS = [
  'first_session',
  'perfect_week',
  'streak_4',
  'streak_12',
  'sessions_50',
  'all_honour_validated',
] as const;
export type TrophyKind = (typeof TROPHY_KINDS)[number];

export const TROPHIES: Record<TrophyKind, {title: string; criteria: string}> = {
  first_session: {
    title: 'First session',
    criteria: 'Log a session that counts',
  },
  perfect_week: {title: 'Perfect week', criteria: 'Meet your weekly goal'},
  streak_4: {
    title: '4-week streak',
    criteria: 'Both meet your goals 4 weeks in a row',
  },
  streak_12: {
    title: '12-week streak',
    criteria: 'Both meet your goals 12 weeks in a row',
  },
  sessions_50: {title: 'Fifty days', criteria: 'Train on 50 days'},
  all_honour_validated: {
    title: 'True to your word',
    criteria: 'Have every word of honour in a week validated by your partner',
  },
};

const earned = (tests: Partial<Record<TrophyKind, boolean>>): TrophyKind[] =>
  TROPHY_KINDS.filter(kind => tests[kind]);

export const DAYS_FOR_LAST_TROPHY = 50;

export const trophiesForDays = (daysTrained: number): TrophyKind[] =>
  earned({
    first_session: daysTrained >= 1,
    sessions_50: daysTrained >= DAYS_FOR_LAST_TROPHY,
  });

interface ClosedWeek {
  goal: number;
  done: number;
  streakWeeks: number;
  honourSessions: readonly {status: string; validatedBy: string | null}[];
}

export const trophiesForWeek = (week: ClosedWeek): TrophyKind[] =>
  earned({
    perfect_week: hasMetGoal(week),
    streak_4: week.streakWeeks >= 4,
    streak_12: week.streakWeeks >= 12,
    all_honour_validated:
      week.honourSessions.length > 0 &&
      week.honourSessions.every(
        session => session.status === 'counted' && session.validatedBy !== null,
      ),
  });
