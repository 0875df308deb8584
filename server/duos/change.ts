import type {DuoEventBody} from '@workout-partner/domain';
import {prepared} from '../db/prepared';
import type {DuoRow} from '../db/tables';
import type {Write} from '../db/transact';
import {memberIdsOf} from './duos';

/** A write that holds a duo's lock. `duo.version` is the stamp for every row that it changes. */
export interface DuoChange extends Write {
  duo: DuoRow;
}

const update = prepared((db, {id, ...fields}: Partial<DuoRow> & {id: string}) =>
  db.updateTable('duos').set(fields).where('id', '=', id),
);

export const updateDuo = async (
  {db, duo}: DuoChange,
  fields: Partial<DuoRow>,
): Promise<void> => {
  await update.run(db, {...fields, id: duo.id});
  Object.assign(duo, fields);
};

/** Tells both members, once the write has committed. */
export const emit = ({duo, notices}: DuoChange, event: DuoEventBody): void => {
  notices.push({
    userIds: memberIdsOf(duo),
    frame: {...event, duoId: duo.id, version: duo.version},
  });
};
