import {randomUUID} from 'node:crypto';
import {Refusal, toIso} from '@workout-partner/domain';
import type {Forfeits} from '@workout-partner/domain';
import {forfeitsSchema, proposalSchema} from '@workout-partner/domain/wire';
import type {Context} from '../context';
import {transact} from '../db/transact';
import {emit} from '../duos/change';
import type {DuoChange} from '../duos/change';
import {lockActiveDuo} from '../duos/lock';
import {idParams} from '../http/api';
import type {Api} from '../http/api';
import {ringsOf} from '../weeks/progress';
import {readForfeits} from './forfeits';

const supersede = ({db, duo}: DuoChange) =>
  db
    .updateTable('forfeits')
    .set({status: 'superseded'})
    .where('duoId', '=', duo.id);

const propose = async (
  change: DuoChange,
  proposedBy: string,
  text: string,
): Promise<void> => {
  await supersede(change).where('status', '=', 'proposed').execute();
  await change.db
    .insertInto('forfeits')
    .values({
      id: randomUUID(),
      duoId: change.duo.id,
      text,
      proposedBy,
      status: 'proposed',
      createdAt: toIso(change.now),
    })
    .execute();
};

const accept = async (
  change: DuoChange,
  {proposal}: Forfeits,
  userId: string,
  id: string,
): Promise<void> => {
  const row = await change.db
    .selectFrom('forfeits')
    .selectAll()
    .where(forfeit => forfeit.and({id, duoId: change.duo.id}))
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  if (row.proposedBy === userId) {
    throw new Refusal('own_proposal');
  }
  if (row.status === 'superseded') {
    throw new Refusal('proposal_replaced');
  }
  if (proposal?.id === id) {
    const {effectiveWeek} = proposal;
    await supersede(change)
      .where('effectiveWeek', '=', effectiveWeek)
      .execute();
    await change.db
      .updateTable('forfeits')
      .set({status: 'agreed', effectiveWeek})
      .where('id', '=', id)
      .execute();
  }
};

export const forfeitRoutes = (api: Api, context: Context): void => {
  const response = {200: forfeitsSchema};

  const changeForfeits = (
    userId: string,
    work: (change: DuoChange, before: Forfeits) => Promise<void>,
  ) =>
    transact(context, async write => {
      const change = await lockActiveDuo(write, userId);
      const {members} = await ringsOf(change);
      const read = () => readForfeits(write.db, change.duo, members, write.now);
      await work(change, await read());
      emit(change, {type: 'duo.changed'});
      return read();
    });

  api.post(
    '/forfeits',
    {schema: {summary: 'Propose a forfeit', body: proposalSchema, response}},
    ({caller: {userId}, body}) =>
      changeForfeits(userId, change => propose(change, userId, body.text)),
  );

  api.post(
    '/forfeits/:id/accept',
    {
      schema: {
        summary: "Accept the partner's proposal",
        params: idParams,
        response,
      },
    },
    ({caller: {userId}, params}) =>
      changeForfeits(userId, (change, before) =>
        accept(change, before, userId, params.id),
      ),
  );
};
