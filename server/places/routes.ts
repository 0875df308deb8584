import {PLACES, Refusal, toIso} from '@workout-partner/domain';
import type {Place} from '@workout-partner/domain';
import {
  placeChangeSchema,
  placeSchema,
  placesSchema,
} from '@workout-partner/domain/wire';
import type {Context} from '../context';
import type {Db} from '../db/database';
import {transact} from '../db/transact';
import {proOrRefuse} from '../duos/duos';
import {lockMember} from '../duos/lock';
import {idParams} from '../http/api';
import type {Api} from '../http/api';

const placeView = (place: Omit<Place, 'radiusM'>): Place => ({
  ...place,
  radiusM: PLACES.radiusM,
});

const placesOf = (db: Db, userId: string) =>
  db
    .selectFrom('places')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();

export const placeRoutes = (api: Api, context: Context): void => {
  const {database} = context;

  // Listing and deleting need no Pro: a member can always see and remove where they train.
  api.get(
    '/places',
    {schema: {summary: 'Own training places', response: {200: placesSchema}}},
    async ({caller}) => ({
      places: (await placesOf(database.db, caller.userId)).map(placeView),
    }),
  );

  api.put(
    '/places/:id',
    {
      schema: {
        summary: 'Save a training place (Pro)',
        params: idParams,
        body: placeChangeSchema,
        response: {200: placeSchema},
      },
    },
    ({caller: {userId}, params: {id}, body}) =>
      transact(context, async write => {
        const {change} = await lockMember(write, userId);
        proOrRefuse(change?.duo, write.now);
        const others = (await placesOf(write.db, userId)).filter(
          place => place.id !== id,
        );
        if (others.length >= PLACES.max) {
          throw new Refusal('too_many_places');
        }
        await write.db
          .insertInto('places')
          .values({...body, id, userId, createdAt: toIso(write.now)})
          .onConflict(conflict =>
            conflict.columns(['userId', 'id']).doUpdateSet(body),
          )
          .execute();
        return placeView({...body, id});
      }),
  );

  api.delete(
    '/places/:id',
    {schema: {summary: 'Delete a training place', params: idParams}},
    async ({caller: {userId}, params: {id}}, reply) => {
      await database.write(db =>
        db
          .deleteFrom('places')
          .where(row => row.and({id, userId}))
          .execute(),
      );
      return reply.code(204).send();
    },
  );
};
