import type {Session} from '@workout-partner/domain';

/** Width over height. */
export const photoShape = ({
  photoWidth,
  photoHeight,
}: Pick<Session, 'photoWidth' | 'photoHeight'>): number =>
  (photoWidth ?? 1) / (photoHeight ?? 1);
