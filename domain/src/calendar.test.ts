import fc from 'fast-check';
import moment from 'moment-timezone';
import {
  addWeeks,
  dayAt,
  HOUR_MS,
  isIsoWeek,
  weekAt,
  weekOf,
  zoneName,
} from './calendar';
import {judgeSessionDay} from './sessions';
import {sundayReminderAt, weekClosesAt, weekStartsAt} from './week';

const zone = fc.constantFrom(...moment.tz.names());
const instant = fc.integer({min: Date.UTC(2026, 0), max: Date.UTC(2040, 0)});
const check = property => fc.assert(property, {seed: 2027, numRuns: 2000});

test("days and weeks agree with moment's calendar in every zone", () =>
  check(
    fc.property(zone, instant, (name, time) => {
      expect(`${dayAt(time, name)} ${weekAt(time, name)}`).toBe(
        moment.tz(time, name).format('YYYY-MM-DD GGGG-[W]WW'),
      );
    }),
  ));

test('a week closes at the very moment that the next begins', () =>
  check(
    fc.property(zone, instant, (name, time) => {
      const week = weekAt(time, name);
      expect(weekAt(weekClosesAt(week, name) - 1, name)).toBe(week);
      expect(weekAt(weekClosesAt(week, name), name)).toBe(addWeeks(week, 1));
    }),
  ));

test('the Sunday reminder is at 18:00 on a Sunday for the member or the duo, before the close', () =>
  check(
    fc.property(zone, zone, instant, (duoZone, memberZone, time) => {
      const week = weekAt(time, duoZone);
      const reminder = sundayReminderAt(week, duoZone, memberZone);
      expect(weekAt(reminder, duoZone)).toBe(week);
      expect(
        [memberZone, duoZone].map(name =>
          moment.tz(reminder, name).format('ddd HH:mm'),
        ),
      ).toContain('Sun 18:00');
    }),
  ));

test('yesterday is refused on Mondays and on no other day', () =>
  check(
    fc.property(zone, instant, (timezone, time) => {
      const local = moment.tz(time, timezone);
      expect(
        judgeSessionDay(
          {timezone, activatedAt: '2020-01-01T00:00:00Z'},
          time,
          'yesterday',
        ),
      ).toEqual(
        local.isoWeekday() === 1
          ? {refusal: 'week_closed'}
          : {day: local.hour(12).subtract(1, 'day').format('YYYY-MM-DD')},
      );
    }),
  ));

test.each([
  ['2027-W12', 167],
  ['2027-W43', 169],
  ['2026-W53', 168],
])('%s has %i hours in Paris', (week, hours) => {
  expect(
    weekClosesAt(week, 'Europe/Paris') - weekStartsAt(week, 'Europe/Paris'),
  ).toBe(hours * HOUR_MS);
});

test('only some years have a week 53', () => {
  expect(weekOf('2027-01-03')).toBe('2026-W53');
  expect(
    ['2026-W53', '2027-W53', '2027-W00', '2027-w01'].filter(isIsoWeek),
  ).toEqual(['2026-W53']);
});

test('a zone is known in any case', () => {
  expect(
    [' europe/PARIS ', 'Asia/Calcutta', 'Mars/Olympus', '__proto__'].map(
      zoneName,
    ),
  ).toEqual(['Europe/Paris', 'Asia/Calcutta', null, null]);
});
