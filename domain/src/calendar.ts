import moment from 'moment-timezone';

/** Milliseconds since the epoch. */
export type Instant = number;
/** A calendar date, YYYY-MM-DD. Days sort as text. */
export type Day = string;
/** An ISO week such as 2026-W53. Weeks sort as text. */
export type IsoWeek = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const ZONE_NAMES = new Map(
  moment.tz.names().map(name => [name.toLowerCase(), name]),
);

/** The IANA spelling of a zone typed in any case, or null when there is no such zone. */
export const zoneName = (typed: string): string | null =>
  ZONE_NAMES.get(typed.trim().toLowerCase()) ?? null;

export const toIso = (instant: Instant): string =>
  new Date(instant).toISOString();

const utcDay = (instant: Instant): Day => toIso(instant).slice(0, 10);

export const dayAt = (instant: Instant, zone: string): Day => {
  const rules = moment.tz.zone(zone);
  if (!rules) {
    throw new RangeError(`Unknown time zone: ${zone}`);
  }
  return utcDay(instant - rules.utcOffset(instant) * MINUTE_MS);
};

export const addDays = (day: Day, count: number): Day =>
  utcDay(Date.parse(day) + count * DAY_MS);

export const daysBetween = (from: Day, to: Day): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** Monday is 0 and Sunday 6. */
export const weekdayIndex = (day: Day): number =>
  (new Date(day).getUTCDay() + 6) % 7;

export const weekOf = (day: Day): IsoWeek => {
  // A week belongs to the year that holds its Thursday.
  const thursday = addDays(day, 3 - weekdayIndex(day));
  const year = thursday.slice(0, 4);
  const number = Math.floor(daysBetween(`${year}-01-01`, thursday) / 7) + 1;
  return `${year}-W${String(number).padStart(2, '0')}`;
};

export const weekAt = (instant: Instant, zone: string): IsoWeek =>
  weekOf(dayAt(instant, zone));

export const mondayOf = (week: IsoWeek): Day => {
  const inFirstWeek = `${week.slice(0, 4)}-01-04`;
  return addDays(
    inFirstWeek,
    (Number(week.slice(6)) - 1) * 7 - weekdayIndex(inFirstWeek),
  );
};

export const sundayOf = (week: IsoWeek): Day => addDays(mondayOf(week), 6);

export const daysOf = (week: IsoWeek): Day[] =>
  Array.from({length: 7}, (_, index) => addDays(mondayOf(week), index));

export const addWeeks = (week: IsoWeek, count: number): IsoWeek =>
  weekOf(addDays(mondayOf(week), count * 7));

export const isIsoWeek = (text: string): boolean =>
  /^[12]\d{3}-W\d{2}$/.test(text) && weekOf(mondayOf(text)) === text;

/** When a zone's clocks show `hour` o'clock on `day`, or the first moment after if they skip it. */
export const instantOf = (day: Day, zone: string, hour = 0): Instant => {
  // As numbers: moment is many times slower to parse text.
  const date = new Date(day);
  return moment
    .tz(
      [date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate(), hour],
      zone,
    )
    .valueOf();
};

/** Formats with moment's tokens and its own zone data, so that Hermes and Node agree. */
export const formatInstant = (
  instant: Instant,
  zone: string,
  pattern: string,
): string => moment.tz(instant, zone).format(pattern);

export const formatDay = (day: Day, pattern: string): string =>
  moment.utc(day).format(pattern);
