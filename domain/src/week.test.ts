import {daysLeft, describeWeek, isBehindPace, rollOver} from './week';

const duo = {timezone: 'Asia/Tokyo', activatedAt: '2027-01-06T09:00:00+09:00'};
const noonOn = day => Date.parse(`${day}T12:00:00+09:00`);

test.each([
  ['2027-01-06', 7, 0, false],
  ['2027-01-07', 3, 0, true],
  ['2027-01-10', 7, 4, false],
  ['2027-01-11', 7, 0, false],
  ['2027-01-14', 3, 1, true],
  ['2027-01-14', 3, 2, false],
  ['2027-01-17', 7, 5, true],
])(
  'on %s a goal of %i with %i done is behind pace: %s',
  (day, goal, done, behind) => {
    expect(isBehindPace({goal, done}, duo, noonOn(day))).toBe(behind);
  },
);

test('days left include today', () => {
  expect(
    ['2027-01-11', '2027-01-17'].map(day =>
      daysLeft(noonOn(day), duo.timezone),
    ),
  ).toEqual([7, 1]);
});

test('Home rolls over by itself when its week ends', () => {
  const home = {
    duo,
    week: describeWeek('2027-W01', duo.timezone),
    forfeits: {current: {text: 'Old'}, next: {text: 'New'}, proposal: null},
    members: [{goal: 3, pendingGoal: 5, done: 1, days: ['2027-01-06']}],
  };
  const close = Date.parse('2027-01-11T00:00:00+09:00');
  expect(rollOver(home, close - 1)).toBe(home);
  expect(rollOver(home, close)).toMatchObject({
    week: {isoWeek: '2027-W02'},
    forfeits: {current: {text: 'New'}, next: null},
    members: [{goal: 5, pendingGoal: null, done: 0, days: []}],
  });
});
