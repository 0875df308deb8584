import {Refusal} from '@workout-partner/domain';
import {
  idField,
  isoWeekField,
  weekSummarySchema,
} from '@workout-partner/domain/wire';
import {z} from 'zod';
import type {Context} from '../context';
import {transact} from '../db/transact';
import {emit} from '../duos/change';
import {lockActiveDuo, readDuo} from '../duos/lock';
import type {Api} from '../http/api';
import {summariseWeek} from './summary';

export const weekRoutes = (api: Api, context: Context): void => {
  const week = {
    params: z.object({isoWeek: isoWeekField}),
    response: {200: weekSummarySchema},
  };

  api.get(
    '/weeks/:isoWeek',
    {
      schema: {
        ...week,
        summary: "A closed week's summary",
        querystring: z.object({duoId: idField.optional()}),
      },
    },
    async ({caller: {userId}, params, query}) => {
      const duo = await readDuo(context, userId, query.duoId);
      if (!duo) {
        throw new Refusal('not_found');
      }
      return summariseWeek(
        context.database.db,
        duo,
        userId,
        params.isoWeek,
        context.clock.now(),
      );
    },
  );

  api.post(
    '/weeks/:isoWeek/forfeit-done',
    {
      schema: {
        ...week,
        summary: 'Mark the forfeit that the partner owed as done',
      },
    },
    ({caller: {userId}, params: {isoWeek}}) =>
      transact(context, async write => {
        const change = await lockActiveDuo(write, userId);
        const summary = await summariseWeek(
          write.db,
          change.duo,
          userId,
          isoWeek,
          write.now,
        );
        const debtor = summary.results.find(
          result => result.userId !== userId && result.forfeitId,
        );
        if (!debtor) {
          throw new Refusal('nothing_owed');
        }
        await write.db
          .updateTable('weekResults')
          .set({forfeitDone: 1})
          .where(row =>
            row.and({duoId: change.duo.id, isoWeek, userId: debtor.userId}),
          )
          .execute();
        debtor.forfeitDone = true;
        emit(change, {type: 'week.changed', isoWeek});
        return summary;
      }),
  );
};
