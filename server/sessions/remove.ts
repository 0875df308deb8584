import {Refusal, weekOf} from '@workout-partner/domain';
import {readUser} from '../account/users';
import type {Write} from '../db/transact';
import {emit} from '../duos/change';
import {lockDuoAs} from '../duos/lock';
import {recountWeek} from '../weeks/close';
import {ringsOf} from '../weeks/progress';
import {countedThatDay, findSession, updateSession} from './sessions';

export const removeSession = async (
  write: Write,
  userId: string,
  id: string,
): Promise<void> => {
  const {db} = write;
  // An id that is not here yet may be on its way, and the duo's lock keeps the two from crossing.
  const {duoId} = (await findSession(db, id)) ?? (await readUser(db, userId));
  const change = duoId ? await lockDuoAs(write, userId, duoId) : undefined;
  const row = await findSession(db, id);
  if (row && row.userId !== userId) {
    throw new Refusal('not_author');
  }
  await db
    .insertInto('deletedSessions')
    .values({id, userId, duoId: row?.duoId, version: change?.duo.version ?? 0})
    .onConflict(conflict => conflict.doNothing())
    .execute();
  if (!row || !change) {
    return;
  }

  await db.deleteFrom('sessions').where('id', '=', id).execute();
  write.discardedPhotos.push(row.photoKey);
  emit(change, {
    type: 'session.deleted',
    sessionId: id,
    ...(await ringsOf(change)),
  });

  const heir = await countedThatDay(db, row)
    .selectAll()
    .orderBy('extra')
    .orderBy('position')
    .limit(1)
    .executeTakeFirst();
  if (heir?.extra) {
    emit(change, {
      type: 'session.updated',
      session: await updateSession(change, heir, {extra: 0}),
    });
  }
  await recountWeek(change, weekOf(row.day));
};
