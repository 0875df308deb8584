import {dayNote} from './dayNote';

const WEDNESDAY_NOON = Date.parse('2027-01-06T12:00:00Z');
const note = (changes: Partial<Parameters<typeof dayNote>[0]>) =>
  dayNote({
    duo: {timezone: 'Europe/London', activatedAt: '2026-12-01T00:00:00Z'},
    openedAt: WEDNESDAY_NOON,
    loggedAt: WEDNESDAY_NOON,
    now: changes.loggedAt ?? WEDNESDAY_NOON,
    when: 'today',
    phoneZone: 'Europe/Paris',
    countedDays: ['2027-01-05'],
    ...changes,
  });

test('an ordinary session needs no note', () => {
  expect(note({})).toBeNull();
});

test('a day that already counts makes an extra', () => {
  expect(note({when: 'yesterday'})).toEqual({
    text: 'Tuesday already counts, so this one is an extra.',
    refused: false,
  });
});

test("a phone on another date is told the duo's day", () => {
  expect(note({phoneZone: 'Pacific/Auckland'})?.text).toBe(
    "This counts for Wednesday, in your duo's time zone.",
  );
});

test('a photo from before midnight keeps its day', () => {
  expect(note({now: Date.parse('2027-01-07T00:01:00Z')})?.text).toMatch(
    /before midnight.*Wednesday/,
  );
});

test('a session begun before midnight and logged after it is told its new day', () => {
  expect(note({loggedAt: Date.parse('2027-01-07T00:01:00Z')})?.text).toBe(
    'Midnight has passed, so this counts for Thursday.',
  );
});

test('yesterday is refused on a Monday', () => {
  expect(
    note({when: 'yesterday', loggedAt: Date.parse('2027-01-04T12:00:00Z')}),
  ).toEqual({
    text: 'Yesterday belongs to a week that has closed',
    refused: true,
  });
});
