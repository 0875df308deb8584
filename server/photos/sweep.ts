import {HOUR_MS} from '@workout-partner/domain';
import type {Context} from '../context';
import type {Db} from '../db/database';
import {readEpoch} from '../db/settings';

// A younger file may belong to an upload whose row is about to be written.
const ORPHAN_AGE_MS = HOUR_MS;

/** The keys that sessions and avatars point to: all of them, or those in `among`. */
export const photoKeysIn = async (
  db: Db,
  among?: string[],
): Promise<string[]> => {
  const test = among ? 'in' : 'is not';
  const rows = await db
    .selectFrom('sessions')
    .select('photoKey as key')
    .where('photoKey', test, among ?? null)
    .unionAll(
      db
        .selectFrom('users')
        .select('avatarKey as key')
        .where('avatarKey', test, among ?? null),
    )
    .$narrowType<{key: string}>()
    .execute();
  return rows.map(row => row.key);
};

/** Removes files that no row points to, which a crash between file and row leaves behind. */
export const sweepPhotos = async (
  {database: {db}, photos, log}: Context,
  signal?: AbortSignal,
): Promise<void> => {
  // After a mistyped or forgotten DATABASE_URL, every photo would look like an orphan.
  if (!(await photos.belongTo(await readEpoch(db)))) {
    log.warn(
      'the photo folder was first used with another database, so it is not swept',
    );
    return;
  }
  for await (const keys of photos.keysOlderThan(ORPHAN_AGE_MS)) {
    if (signal?.aborted) {
      return;
    }
    const kept = new Set(await photoKeysIn(db, keys));
    await photos.remove(keys.filter(key => !kept.has(key)));
  }
};
