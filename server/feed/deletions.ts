import {Refusal} from '@workout-partner/domain';
import {readUser} from '../account/users';
import type {Db} from '../db/database';
import {prepared} from '../db/prepared';
import type {Write} from '../db/transact';
import type {DuoChange} from '../duos/change';
import {lockDuoAs} from '../duos/lock';

type Find<Row> = (db: Db, id: string) => Promise<Row | undefined>;

interface Authored {
  userId: string;
  duoId: string;
}

const deletionById = prepared((db, {id}: {id: string}) =>
  db.selectFrom('deletedItems').select('userId').where('id', '=', id),
);

/** What an earlier write with this id has left: its row, word of its deletion, or nothing. */
export const earlierWrite = async <Row extends Authored>(
  db: Db,
  find: Find<Row>,
  userId: string,
  id: string,
): Promise<Row | {id: string; deleted: true} | undefined> => {
  const row = await find(db, id);
  const earlier = row ?? (await deletionById.first(db, {id}));
  if (earlier && earlier.userId !== userId) {
    throw new Refusal('id_taken');
  }
  return row ?? (earlier && {id, deleted: true});
};

/** Marks the id as deleted for good, and gives the row for the caller to remove if it has arrived. */
export const recordDeletion = async <Row extends Authored>(
  write: Write,
  find: Find<Row>,
  userId: string,
  id: string,
): Promise<{change: DuoChange; row: Row} | undefined> => {
  const {db} = write;
  // An id that is not here yet may be on its way, and the duo's lock keeps the two from crossing.
  const {duoId} = (await find(db, id)) ?? (await readUser(db, userId));
  const change = duoId ? await lockDuoAs(write, userId, duoId) : undefined;
  const row = await find(db, id);
  if (row && row.userId !== userId) {
    throw new Refusal('not_author');
  }
  const stamp = {duoId: row?.duoId ?? null, version: change?.duo.version ?? 0};
  await db
    .insertInto('deletedItems')
    .values({id, userId, ...stamp})
    .onConflict(conflict =>
      row
        ? conflict.column('id').doUpdateSet({userId, ...stamp})
        : conflict.doNothing(),
    )
    .execute();
  return row && change && {change, row};
};
