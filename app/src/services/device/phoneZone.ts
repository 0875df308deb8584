import {zoneName} from '@workout-partner/domain';

/** The phone's IANA zone; UTC for one that the server would refuse, such as a bare offset. */
export const phoneZone = (): string =>
  zoneName(Intl.DateTimeFormat().resolvedOptions().timeZone) ?? 'UTC';
