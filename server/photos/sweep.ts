import {HOUR_MS} from '@workout-partner/domain';
import type {Services} from '../context';

// A younger file may belong to an upload whose row is about to be written.
const ORPHAN_AGE_MS = HOUR_MS;

/** Removes files that no row points to, which a crash between file and row leaves behind. */
export const sweepPhotos = async (
  {database: {db}, photos}: Pick<Services, 'database' | 'photos'>,
  signal?: AbortSignal,
): Promise<void> => {
  // With no users this is not the database that the photos belong to, as after a mistyped DATABASE_URL.
  const first = await db
    .selectFrom('users')
    .select('id')
    .limit(1)
    .executeTakeFirst();
  if (!first) {
    return;
  }
  for await (const keys of photos.keysOlderThan(ORPHAN_AGE_MS)) {
    if (signal?.aborted) {
      return;
    }
    const used = await db
      .selectFrom('sessions')
      .select('photoKey')
      .where('photoKey', 'in', keys)
      .unionAll(
        db
          .selectFrom('users')
          .select('avatarKey as photoKey')
          .where('avatarKey', 'in', keys),
      )
      .execute();
    const kept = new Set(used.map(row => row.photoKey));
    await photos.remove(keys.filter(key => !kept.has(key)));
  }
};
