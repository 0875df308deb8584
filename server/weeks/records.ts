import {Refusal} from '@workout-partner/domain';
import type {IsoWeek} from '@workout-partner/domain';
import type {Db} from '../db/database';
import {prepared} from '../db/prepared';

interface WeekKey {
  duoId: string;
  isoWeek: IsoWeek;
}

const weekByKey = prepared((db, {duoId, isoWeek}: WeekKey) =>
  db
    .selectFrom('weeks')
    .leftJoin('forfeits', 'forfeits.id', 'weeks.forfeitId')
    .select(['streakBefore', 'bestBefore', 'forfeitId', 'text as forfeitText'])
    .where('weeks.duoId', '=', duoId)
    .where('isoWeek', '=', isoWeek),
);

export const readClosedWeek = async (
  db: Db,
  duoId: string,
  isoWeek: IsoWeek,
) => {
  const week = await weekByKey.first(db, {duoId, isoWeek});
  if (!week) {
    throw new Refusal('not_found', 'That week has no summary');
  }
  return week;
};

const resultsByKey = prepared((db, {duoId, isoWeek}: WeekKey) =>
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
    .where('isoWeek', '=', isoWeek),
);

export const resultsOf = (db: Db, duoId: string, isoWeek: IsoWeek) =>
  resultsByKey.all(db, {duoId, isoWeek});
