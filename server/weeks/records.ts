import {Refusal} from '@workout-partner/domain';
import type {IsoWeek} from '@workout-partner/domain';
import type {Db} from '../db/database';

export const readClosedWeek = (db: Db, duoId: string, isoWeek: IsoWeek) =>
  db
    .selectFrom('weeks')
    .leftJoin('forfeits', 'forfeits.id', 'weeks.forfeitId')
    .select(['streakBefore', 'bestBefore', 'forfeitId', 'text as forfeitText'])
    .where('weeks.duoId', '=', duoId)
    .where('isoWeek', '=', isoWeek)
    .executeTakeFirstOrThrow(
      () => new Refusal('not_found', 'That week has no summary'),
    );

export const resultsOf = (db: Db, duoId: string, isoWeek: IsoWeek) =>
  db
    .selectFrom('weekResults')
    .innerJoin('users', 'users.id', 'weekResults.userId')
    .select([
      'userId',
      'displayName',
      'deletedAt',
      'goal',
      'done',
      'forfeitDone',
    ])
    .where('weekResults.duoId', '=', duoId)
    .where('isoWeek', '=', isoWeek)
    .execute();
