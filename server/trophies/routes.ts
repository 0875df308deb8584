import {trophiesSchema} from '@workout-partner/domain/wire';
import type {Context} from '../context';
import {proOrRefuse} from '../duos/duos';
import {readDuo} from '../duos/lock';
import type {Api} from '../http/api';

export const trophyRoutes = (api: Api, context: Context): void => {
  api.get(
    '/trophies',
    {
      schema: {
        summary: 'Trophies earned (Pro)',
        response: {200: trophiesSchema},
      },
    },
    async ({caller: {userId}}) => {
      proOrRefuse(await readDuo(context, userId), context.clock.now());
      return {
        trophies: await context.database.db
          .selectFrom('trophies')
          .selectAll()
          .where('userId', '=', userId)
          .orderBy('earnedAt')
          .orderBy('kind')
          .execute(),
      };
    },
  );
};
