import {toIso} from '@workout-partner/domain';
import type {Message, NewMessage, PostedMessage} from '@workout-partner/domain';
import type {Db} from '../db/database';
import type {MessageRow} from '../db/tables';
import type {Write} from '../db/transact';
import {emit} from '../duos/change';
import {activeOrRefuse} from '../duos/duos';
import {lockDuoAs} from '../duos/lock';
import {earlierWrite, recordDeletion} from './deletions';

export const messageView = (row: MessageRow): Message => ({
  ...row,
  type: 'message',
});

const findMessage = (db: Db, id: string) =>
  db.selectFrom('messages').selectAll().where('id', '=', id).executeTakeFirst();

export const postMessage = async (
  write: Write,
  userId: string,
  input: NewMessage,
): Promise<PostedMessage> => {
  const {db, now} = write;
  const change = await lockDuoAs(write, userId, input.duoId);
  const earlier = await earlierWrite(db, findMessage, userId, input.id);
  if (earlier) {
    return 'deleted' in earlier ? earlier : messageView(earlier);
  }
  const {version} = activeOrRefuse(change.duo);
  const row = {
    ...input,
    userId,
    position: version,
    version,
    createdAt: toIso(now),
  };
  await db.insertInto('messages').values(row).execute();
  const message = messageView(row);
  emit(change, {type: 'message.created', message});
  return message;
};

export const removeMessage = async (
  write: Write,
  userId: string,
  id: string,
): Promise<void> => {
  const found = await recordDeletion(write, findMessage, userId, id);
  if (found) {
    await write.db.deleteFrom('messages').where('id', '=', id).execute();
    emit(found.change, {type: 'message.deleted', messageId: id});
  }
};
