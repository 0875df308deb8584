import {
  dayAt,
  formatDay,
  judgeSessionDay,
  REFUSALS,
} from '@workout-partner/domain';
import type {
  Day,
  DuoCalendar,
  Instant,
  SessionWhen,
} from '@workout-partner/domain';

interface Logging {
  duo: DuoCalendar;
  /** When the screen opened. */
  openedAt: Instant;
  loggedAt: Instant;
  now: Instant;
  when: SessionWhen;
  phoneZone: string;
  /** Days that already count, or will once the outbox is sent. */
  countedDays: readonly Day[];
}

/** What the member could not guess about the day that a session will count for. */
export const dayNote = ({
  duo,
  openedAt,
  loggedAt,
  now,
  when,
  phoneZone,
  countedDays,
}: Logging): {text: string; refused: boolean} | null => {
  const {day, refusal} = judgeSessionDay(duo, loggedAt, when);
  if (refusal) {
    return {text: REFUSALS[refusal][1], refused: true};
  }
  const weekday = formatDay(day, 'dddd');
  const today = dayAt(now, duo.timezone);
  const sentences = [
    dayAt(loggedAt, duo.timezone) !== today
      ? `The photo was taken before midnight, so this counts for ${weekday}.`
      : dayAt(now, phoneZone) !== today
        ? `This counts for ${weekday}, in your duo's time zone.`
        : dayAt(openedAt, duo.timezone) !== today &&
          `Midnight has passed, so this counts for ${weekday}.`,
    countedDays.includes(day) &&
      `${weekday} already counts, so this one is an extra.`,
  ].filter(Boolean);
  return sentences.length > 0
    ? {text: sentences.join(' '), refused: false}
    : null;
};
