import {trophiesForDays, trophiesForWeek} from './trophies';

const MISSED = {goal: 3, done: 2, streakWeeks: 0, honourSessions: []};
const TAPPED = {status: 'counted', validatedBy: 'partner'};

test.each([
  [0, []],
  [1, ['first_session']],
  [49, ['first_session']],
  [50, ['first_session', 'sessions_50']],
])('%i counted days earn %j', (days, kinds) => {
  expect(trophiesForDays(days)).toEqual(kinds);
});

test.each([
  [3, ['perfect_week']],
  [4, ['perfect_week', 'streak_4']],
  [11, ['perfect_week', 'streak_4']],
  [12, ['perfect_week', 'streak_4', 'streak_12']],
])('a goal met in a streak of %i earns %j', (streakWeeks, kinds) => {
  expect(trophiesForWeek({...MISSED, done: 3, streakWeeks})).toEqual(kinds);
});

test.each([
  ['validated', ['all_honour_validated'], TAPPED],
  ['counted by time', [], {status: 'counted', validatedBy: null}],
  ['rejected', [], {status: 'rejected', validatedBy: 'partner'}],
  ['waiting', [], {status: 'awaiting_validation', validatedBy: null}],
])('one honour session validated and another %s earn %j', (_, kinds, other) => {
  expect(trophiesForWeek({...MISSED, honourSessions: [TAPPED, other]})).toEqual(
    kinds,
  );
});
