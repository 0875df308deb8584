import {formatInstant} from '@workout-partner/domain';
import type {PastDuo} from '@workout-partner/domain';

/** "4 Jan 2027 – 12 Mar 2027" */
export const spanWording = ({
  activatedAt,
  dissolvedAt,
  timezone,
}: PastDuo): string => {
  const dates = [activatedAt, dissolvedAt].map(iso =>
    formatInstant(Date.parse(iso), timezone, 'D MMM YYYY'),
  );
  return [...new Set(dates)].join(' – ');
};
