import {pushDeviceSchema} from '@workout-partner/domain/wire';
import type {Context} from '../context';
import type {Api} from '../http/api';

export const pushRoutes = (api: Api, {database}: Context): void => {
  api.put(
    '/me/push-device',
    {
      schema: {
        summary:
          "Send this user's pushes to a phone until this token signs out",
        body: pushDeviceSchema,
      },
    },
    async ({caller: {tokenHash}, body}, reply) => {
      await database.write(async db => {
        await db
          .deleteFrom('pushDevices')
          .where('tokenHash', '=', tokenHash)
          .execute();
        await db
          .insertInto('pushDevices')
          .values({...body, tokenHash})
          .onConflict(conflict =>
            conflict.column('token').doUpdateSet({...body, tokenHash}),
          )
          .execute();
      });
      return reply.code(204).send();
    },
  );
};
