import {Refusal} from '@workout-partner/domain';
import {lockUser, readUser} from '../account/users';
import type {Context} from '../context';
import {prepared} from '../db/prepared';
import type {DuoRow, UserRow} from '../db/tables';
import {transact} from '../db/transact';
import type {Write} from '../db/transact';
import {advanceDuo, isDue} from '../weeks/schedule';
import type {DuoChange} from './change';
import {activeOrRefuse, currentDuoOf, duosOf, isMember} from './duos';
import type {ActiveDuo} from './duos';

const bumpVersion = prepared((db, {duoId}: {duoId: string}) =>
  db
    .updateTable('duos')
    .set(row => ({version: row('version', '+', 1)}))
    .where('id', '=', duoId)
    .returningAll(),
);

/**
 * Bumps the duo's change counter, which also makes its other writes wait, and does what time has made due,
 * so that no write ever sees a week that should have closed.
 */
export const lockDuo = async (
  write: Write,
  duoId: string,
): Promise<DuoChange> => {
  const duo = await bumpVersion.first(write.db, {duoId});
  if (!duo) {
    throw new Refusal('not_found');
  }
  const change = {...write, duo};
  if (isDue(duo, write.now)) {
    await advanceDuo(change);
  }
  return change;
};

/** Locks a duo that the user is or was in. To anyone else it does not exist. */
export const lockDuoAs = async (
  write: Write,
  userId: string,
  duoId: string,
): Promise<DuoChange> => {
  const change = await lockDuo(write, duoId);
  if (!isMember(change.duo, userId)) {
    throw new Refusal('not_found');
  }
  return change;
};

/** Locks the user's current duo, if any, and then the user: always in that order. */
export const lockMember = async (
  write: Write,
  userId: string,
): Promise<{user: UserRow; change?: DuoChange}> => {
  const {duoId} = await readUser(write.db, userId);
  const change = duoId ? await lockDuo(write, duoId) : undefined;
  const user = await lockUser(write.db, userId);
  // The user may have joined or left while this write waited for a lock.
  return user.duoId === duoId ? {user, change} : lockMember(write, userId);
};

export const lockActiveDuo = async (
  write: Write,
  userId: string,
): Promise<DuoChange & {duo: ActiveDuo}> => {
  const {change} = await lockMember(write, userId);
  return {...write, duo: activeOrRefuse(change?.duo)};
};

/** The user's current duo, or the former one named, with its due work done. */
export const readDuo = async (
  context: Context,
  userId: string,
  duoId?: string,
): Promise<DuoRow | undefined> => {
  const {db} = context.database;
  const duo = await (duoId
    ? duosOf(db, userId)
        .selectAll()
        .where('id', '=', duoId)
        .executeTakeFirstOrThrow(() => new Refusal('not_found'))
    : currentDuoOf(db, userId));
  return duo && isDue(duo, context.clock.now())
    ? (await transact(context, write => lockDuo(write, duo.id))).duo
    : duo;
};
