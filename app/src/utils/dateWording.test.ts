import {dayWording, timeWording, weekWording} from './dateWording';

test.each([
  ['2027-01-06', 'Today'],
  ['2027-01-05', 'Yesterday'],
  ['2026-12-31', 'Thursday'],
  ['2026-12-30', '30 Dec 2026'],
  ['2027-01-07', '7 Jan'],
])('on 6 January 2027, %s is "%s"', (day, wording) => {
  expect(dayWording(day, '2027-01-06')).toBe(wording);
});

test("a time is worded in the zone's own day", () => {
  const now = Date.parse('2027-01-06T12:00:00Z');
  expect(timeWording('2027-01-06T10:30:00Z', now, 'Pacific/Auckland')).toBe(
    'Yesterday, 23:30',
  );
});

test('a week names both months only when it has two', () => {
  expect(weekWording('2027-W01')).toBe('4 – 10 Jan');
  expect(weekWording('2026-W53')).toBe('28 Dec – 3 Jan');
});
