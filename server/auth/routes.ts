import {signedInSchema, signInSchema} from '@workout-partner/domain/wire';
import {z} from 'zod';
import {eraseAccount} from '../account/erase';
import {findOrCreateUser, userView} from '../account/users';
import type {Context} from '../context';
import {transact} from '../db/transact';
import {OPEN} from '../http/api';
import type {Api} from '../http/api';
import {endTokens, issueToken} from './tokens';

export const authRoutes = (api: Api, context: Context): void => {
  const {signIn, database} = context;

  api.post(
    '/auth/apple',
    {
      config: OPEN,
      schema: {
        summary: 'Sign in with Apple',
        body: signInSchema,
        response: {200: signedInSchema},
      },
    },
    async ({body}) => {
      const {sub} = await signIn.verify(
        body.identityToken,
        body.nonce ?? undefined,
      );
      const refreshToken = body.authorizationCode
        ? await signIn.exchangeCode(body.authorizationCode, sub)
        : null;
      return transact(context, async write => {
        const user = await findOrCreateUser(write, sub, refreshToken);
        return {token: await issueToken(write, user.id), user: userView(user)};
      });
    },
  );

  api.post(
    '/auth/sign-out',
    {schema: {summary: 'End this token'}},
    async ({caller}, reply) => {
      await transact(context, write =>
        endTokens(write, caller.userId, caller.tokenHash),
      );
      return reply.code(204).send();
    },
  );

  api.post(
    '/apple/account-events',
    {
      config: OPEN,
      schema: {
        summary: 'For Apple: a user stopped using their Apple ID here',
        body: z.object({payload: z.string()}),
      },
    },
    async ({body}) => {
      const event = await signIn.readAccountEvent(body.payload);
      const user =
        event &&
        (await database.db
          .selectFrom('users')
          .select('id')
          .where('appleSub', '=', event.sub)
          .executeTakeFirst());
      if (user && event.type === 'account-deleted') {
        await eraseAccount(context, user.id);
      } else if (user) {
        await transact(context, write => endTokens(write, user.id, null));
      }
      return {};
    },
  );
};
