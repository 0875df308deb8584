import {
  feedChangesSchema,
  feedPageSchema,
  feedQuerySchema,
  newMessageSchema,
  postedMessageSchema,
} from '@workout-partner/domain/wire';
import {z} from 'zod';
import type {Context} from '../context';
import {transact} from '../db/transact';
import {readDuo} from '../duos/lock';
import {idParams} from '../http/api';
import type {Api} from '../http/api';
import {historyStartsAt} from '../pro/history';
import {cursorsFor} from './cursor';
import {readChanges, readPage} from './feed';
import {postMessage, removeMessage} from './messages';

// Without a duo the feed is empty, and its cursor goes stale on pairing.
const NO_DUO = {id: 'none', version: 0};

export const feedRoutes = (api: Api, context: Context): void => {
  const {db} = context.database;

  api.get(
    '/feed',
    {
      schema: {
        summary: 'A page of the feed, or all that changed since a cursor',
        querystring: feedQuerySchema,
        response: {200: z.union([feedPageSchema, feedChangesSchema])},
      },
    },
    async ({caller: {userId}, query}) => {
      const duo = await readDuo(context, userId, query.duoId);
      const {id, version} = duo ?? NO_DUO;
      const scope = {
        db,
        duoId: id,
        version,
        visibleFrom: duo
          ? await historyStartsAt(db, duo, userId, context.clock.now())
          : '',
        cursors: await cursorsFor(db, {id, version}),
      };
      return query.since === undefined
        ? readPage(scope, query.before)
        : readChanges(scope, query.since);
    },
  );

  api.post(
    '/messages',
    {
      schema: {
        summary: 'Post a message',
        body: newMessageSchema,
        response: {200: postedMessageSchema},
      },
    },
    ({caller, body}) =>
      transact(context, write => postMessage(write, caller.userId, body)),
  );

  api.delete(
    '/messages/:id',
    {
      schema: {
        summary: 'Delete an own message, even one that has not arrived yet',
        params: idParams,
      },
    },
    async ({caller, params}, reply) => {
      await transact(context, write =>
        removeMessage(write, caller.userId, params.id),
      );
      return reply.code(204).send();
    },
  );
};
