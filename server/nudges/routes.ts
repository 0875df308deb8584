import {dayAt, isBehindPace, Refusal, toIso} from '@workout-partner/domain';
import type {Member} from '@workout-partner/domain';
import {readUser} from '../account/users';
import type {Context} from '../context';
import {transact} from '../db/transact';
import type {Write} from '../db/transact';
import {emit} from '../duos/change';
import {lockActiveDuo, lockDuo} from '../duos/lock';
import type {Api} from '../http/api';
import {nudgePush} from '../push/payloads';
import {pushTo} from '../push/sender';
import {ringsOf} from '../weeks/progress';

/** Takes the sender's one nudge of the day before anything is sent, so that simultaneous taps send one. */
const reserveNudge = async (write: Write, fromUserId: string) => {
  const {db, now} = write;
  const change = await lockActiveDuo(write, fromUserId);
  const {members} = await ringsOf(change);
  const [sender, partner] = (
    members[0]?.id === fromUserId ? members : members.reverse()
  ) as [Member, Member];
  const key = {
    duoId: change.duo.id,
    fromUserId,
    day: dayAt(now, change.duo.timezone),
  };
  await db
    .insertInto('nudges')
    .values({...key, toUserId: partner.id, sentAt: toIso(now)})
    .onConflict(conflict => conflict.doNothing())
    .returning('day')
    .executeTakeFirstOrThrow(() => new Refusal('already_nudged'));
  if (!isBehindPace(partner, change.duo, now)) {
    throw new Refusal('on_pace');
  }
  return {
    key,
    to: await readUser(db, partner.id),
    payload: nudgePush(sender, partner),
  };
};

export const nudgeRoutes = (api: Api, context: Context): void => {
  api.post(
    '/nudges',
    {schema: {summary: 'Nudge a partner who is behind pace, once a day'}},
    async ({caller}, reply) => {
      const {key, to, payload} = await transact(context, write =>
        reserveNudge(write, caller.userId),
      );
      const accepted =
        (await pushTo(context, to, payload)) ||
        context.hub.has(to.id) ||
        (await context.relay.reaches(to.id));
      if (!accepted) {
        await context.database.write(db =>
          db
            .deleteFrom('nudges')
            .where(row => row.and(key))
            .execute(),
        );
        throw new Refusal('nudge_undelivered');
      }
      await transact(context, async write =>
        emit(await lockDuo(write, key.duoId), {
          type: 'nudge',
          fromUserId: caller.userId,
          toUserId: to.id,
        }),
      );
      return reply.code(204).send();
    },
  );
};
