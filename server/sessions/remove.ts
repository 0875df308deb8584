import {weekOf} from '@workout-partner/domain';
import type {Write} from '../db/transact';
import {emit} from '../duos/change';
import {recordDeletion} from '../feed/deletions';
import {recountWeek} from '../weeks/close';
import {ringsOf} from '../weeks/progress';
import {countedThatDay, findSession, updateSession} from './sessions';

export const removeSession = async (
  write: Write,
  userId: string,
  id: string,
): Promise<void> => {
  const {db} = write;
  const found = await recordDeletion(write, findSession, userId, id);
  if (!found) {
    return;
  }
  const {change, row} = found;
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
