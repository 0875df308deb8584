import {Refusal} from '@workout-partner/domain';
import {z} from 'zod';
import type {Context} from '../context';
import type {Db} from '../db/database';
import {prepared} from '../db/prepared';
import {isMember} from '../duos/duos';
import type {Api} from '../http/api';

const duoByPhoto = prepared((db, {key}: {key: string}) =>
  db
    .selectFrom('sessions')
    .innerJoin('duos', 'duos.id', 'sessions.duoId')
    .select(['creatorId', 'joinerId'])
    .where('photoKey', '=', key),
);

const maySee = async (
  db: Db,
  userId: string,
  key: string,
): Promise<boolean> => {
  const duo = await duoByPhoto.first(db, {key});
  if (duo) {
    return isMember(duo, userId);
  }
  const owner = await db
    .selectFrom('users')
    .leftJoin('duos', 'duos.id', 'users.duoId')
    .select(['users.id', 'creatorId', 'joinerId'])
    .where('avatarKey', '=', key)
    .executeTakeFirst();
  return !!owner && (owner.id === userId || isMember(owner, userId));
};

export const photoRoutes = (api: Api, {database, photos}: Context): void => {
  api.get(
    '/photos/:photoKey',
    {
      schema: {
        summary: "A session's photo or an avatar, as JPEG",
        params: z.object({photoKey: z.string()}),
      },
    },
    async ({caller, params: {photoKey}}, reply) => {
      const allowed =
        /^\w+$/.test(photoKey) &&
        (await maySee(database.db, caller.userId, photoKey));
      const jpeg = allowed && (await photos.read(photoKey));
      if (!jpeg) {
        throw new Refusal('not_found');
      }
      // The app has a cache of its own that it can evict from; a second copy would outlive a deletion.
      return reply
        .type('image/jpeg')
        .header('cache-control', 'private, no-store')
        .header('vary', 'Authorization')
        .send(jpeg);
    },
  );
};
