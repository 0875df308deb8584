import {
  dayAt,
  daysBetween,
  formatDay,
  formatInstant,
  mondayOf,
  sundayOf,
} from '@workout-partner/domain';
import type {Day, Instant, IsoWeek} from '@workout-partner/domain';

/** "Today", "Yesterday", a weekday within the last week, else the date. */
export const dayWording = (day: Day, today: Day): string => {
  const age = daysBetween(day, today);
  if (age === 0 || age === 1) {
    return age === 0 ? 'Today' : 'Yesterday';
  }
  if (age > 0 && age < 7) {
    return formatDay(day, 'dddd');
  }
  const sameYear = day.slice(0, 4) === today.slice(0, 4);
  return formatDay(day, sameYear ? 'D MMM' : 'D MMM YYYY');
};

/** "Yesterday, 18:05" */
export const timeWording = (
  iso: string,
  now: Instant,
  zone: string,
): string => {
  const instant = Date.parse(iso);
  const day = dayWording(dayAt(instant, zone), dayAt(now, zone));
  return `${day}, ${formatInstant(instant, zone, 'HH:mm')}`;
};

/** "4 – 10 Jan", or "28 Dec – 3 Jan" across two months. */
export const weekWording = (week: IsoWeek): string => {
  const [monday, sunday] = [mondayOf(week), sundayOf(week)];
  const sameMonth = monday.slice(0, 7) === sunday.slice(0, 7);
  return `${formatDay(monday, sameMonth ? 'D' : 'D MMM')} – ${formatDay(sunday, 'D MMM')}`;
};
