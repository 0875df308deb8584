import {addDays, dayAt, weekOf} from './calendar';
import type {Day, Instant} from './calendar';
import type {RefusalCode} from './refusals';
import type {SessionStatus, SessionWhen} from './vocabulary';
import {pairingDay} from './week';
import type {DuoCalendar} from './week';

export type DayVerdict =
  | {day: Day; refusal?: undefined}
  | {
      day?: undefined;
      refusal: Extract<RefusalCode, 'week_closed' | 'before_pairing'>;
    };

/** The day that a session counts for, judged when it was logged and not when it arrives. */
export const judgeSessionDay = (
  duo: DuoCalendar,
  loggedAt: Instant,
  when: SessionWhen,
): DayVerdict => {
  const loggedOn = dayAt(loggedAt, duo.timezone);
  const day = when === 'yesterday' ? addDays(loggedOn, -1) : loggedOn;
  if (day < pairingDay(duo)) {
    return {refusal: 'before_pairing'};
  }
  return weekOf(day) === weekOf(loggedOn) ? {day} : {refusal: 'week_closed'};
};

/** The distinct days with a counted session, in order. Their number is the member's `done`. */
export const countedDays = (
  sessions: readonly {day: Day; status: SessionStatus}[],
): Day[] =>
  [
    ...new Set(
      sessions
        .filter(session => session.status === 'counted')
        .map(session => session.day),
    ),
  ].sort();

/** Word of honour waits for the partner, unless its week has settled and nothing is left to decide. */
export const statusOnArrival = (session: {
  hasPhoto: boolean;
  late: boolean;
}): SessionStatus =>
  session.hasPhoto || session.late ? 'counted' : 'awaiting_validation';

export const canValidate = (
  session: {userId: string; status: string},
  viewerId: string,
): boolean =>
  session.status === 'awaiting_validation' && session.userId !== viewerId;

/** At most one place reminder a day, and none on a day with a session, sent or queued. */
export const isPlaceReminderDue = (
  today: Day,
  remindedOn: Day | null,
  loggedDays: readonly Day[],
): boolean => remindedOn !== today && !loggedDays.includes(today);
