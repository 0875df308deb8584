import {Refusal, toIso} from '@workout-partner/domain';
import type {Message, NewMessage} from '@workout-partner/domain';
import type {MessageRow} from '../db/tables';
import type {Write} from '../db/transact';
import {emit} from '../duos/change';
import {activeOrRefuse} from '../duos/duos';
import {lockDuoAs} from '../duos/lock';

export const messageView = (row: MessageRow): Message => ({
  ...row,
  type: 'message',
});

export const postMessage = async (
  write: Write,
  userId: string,
  input: NewMessage,
): Promise<Message> => {
  const {db, now} = write;
  const change = await lockDuoAs(write, userId, input.duoId);
  const earlier = await db
    .selectFrom('messages')
    .selectAll()
    .where('id', '=', input.id)
    .executeTakeFirst();
  if (earlier && earlier.userId !== userId) {
    throw new Refusal('id_taken');
  }
  if (earlier) {
    return messageView(earlier);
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
