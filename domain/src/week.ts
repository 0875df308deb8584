import {
  addWeeks,
  dayAt,
  DAY_MS,
  daysBetween,
  instantOf,
  mondayOf,
  sundayOf,
  toIso,
  weekAt,
  weekdayIndex,
} from './calendar';
import type {Day, Instant, IsoWeek} from './calendar';
import type {Home, Week} from './wire';

/** What the rules need to know of an active duo. */
export interface DuoCalendar {
  timezone: string;
  /** When the second member joined, ISO 8601. */
  activatedAt: string;
}

const SUNDAY_REMINDER_HOUR = 18;

export const weekStartsAt = (week: IsoWeek, zone: string): Instant =>
  instantOf(mondayOf(week), zone);

export const weekClosesAt = (week: IsoWeek, zone: string): Instant =>
  weekStartsAt(addWeeks(week, 1), zone);

/** Until then, validations and queued sessions still change a closed week. */
export const weekSettlesAt = (week: IsoWeek, zone: string): Instant =>
  weekClosesAt(week, zone) + DAY_MS;

export const describeWeek = (isoWeek: IsoWeek, zone: string): Week => ({
  isoWeek,
  startsAt: toIso(weekStartsAt(isoWeek, zone)),
  endsAt: toIso(weekClosesAt(isoWeek, zone)),
});

export const pairingDay = (duo: DuoCalendar): Day =>
  dayAt(Date.parse(duo.activatedAt), duo.timezone);

/** Days still open for training, today included. */
export const daysLeft = (now: Instant, zone: string): number =>
  7 - weekdayIndex(dayAt(now, zone));

/** Whole days gone this week; in the duo's first week, since pairing. */
const elapsedDays = (duo: DuoCalendar, now: Instant): number => {
  const today = dayAt(now, duo.timezone);
  return Math.min(weekdayIndex(today), daysBetween(pairingDay(duo), today));
};

export const isBehindPace = (
  member: {goal: number; done: number},
  duo: DuoCalendar,
  now: Instant,
): boolean =>
  member.done < Math.ceil((member.goal * elapsedDays(duo, now)) / 7);

export const sundayReminderAt = (
  week: IsoWeek,
  duoZone: string,
  memberZone: string,
): Instant => {
  const own = instantOf(sundayOf(week), memberZone, SUNDAY_REMINDER_HOUR);
  return own < weekClosesAt(week, duoZone)
    ? own
    : instantOf(sundayOf(week), duoZone, SUNDAY_REMINDER_HOUR);
};

/** A goal chosen during a week starts with the next. */
export const nextWeeksGoal = (member: {
  goal: number;
  pendingGoal: number | null;
}): number => member.pendingGoal ?? member.goal;

/**
 * Home as it stands at `now`, for a phone that has not heard from the server since its week closed.
 * The streak is left as it was: only the server knows how the week ended.
 */
export const rollOver = (home: Home, now: Instant): Home => {
  if (!home.duo || !home.week || now < Date.parse(home.week.endsAt)) {
    return home;
  }
  const zone = home.duo.timezone;
  const {current, next} = home.forfeits;
  return {
    ...home,
    week: describeWeek(weekAt(now, zone), zone),
    forfeits: {...home.forfeits, current: next ?? current, next: null},
    members: home.members.map(member => ({
      ...member,
      goal: nextWeeksGoal(member),
      pendingGoal: null,
      done: 0,
      days: [],
    })),
  };
};
