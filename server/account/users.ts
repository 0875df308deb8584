import {randomUUID} from 'node:crypto';
import {GOAL, Refusal, toIso} from '@workout-partner/domain';
import type {NotificationToggles, Person, User} from '@workout-partner/domain';
import type {Db} from '../db/database';
import type {UserRow} from '../db/tables';
import type {Write} from '../db/transact';

export const BLANK_PROFILE = {
  displayName: '',
  avatarKey: null,
  weeklyGoal: GOAL.initial,
  pendingGoal: null,
  timezone: 'UTC',
  notifySession: 1,
  notifyNudge: 1,
  notifySunday: 1,
  notifyPlace: 1,
} as const;

export const togglesOf = (user: UserRow): NotificationToggles => ({
  session: !!user.notifySession,
  nudge: !!user.notifyNudge,
  sunday: !!user.notifySunday,
  place: !!user.notifyPlace,
});

export const personView = ({id, displayName, avatarKey}: UserRow): Person => ({
  id,
  displayName,
  avatarKey,
  avatarUrl: avatarKey && `/photos/${avatarKey}`,
});

export const userView = (user: UserRow): User => ({
  ...personView(user),
  weeklyGoal: user.weeklyGoal,
  pendingGoal: user.pendingGoal,
  timezone: user.timezone,
  notifications: togglesOf(user),
  createdAt: user.createdAt,
});

export const findOrCreateUser = (
  {db, now}: Write,
  appleSub: string,
  appleRefreshToken: string | null,
): Promise<UserRow> =>
  db
    .insertInto('users')
    .values({
      ...BLANK_PROFILE,
      id: randomUUID(),
      appleSub,
      appleRefreshToken,
      createdAt: toIso(now),
    })
    .onConflict(conflict =>
      conflict
        .column('appleSub')
        .doUpdateSet(appleRefreshToken ? {appleRefreshToken} : {appleSub}),
    )
    .returningAll()
    .executeTakeFirstOrThrow();

export const readUser = (db: Db, id: string): Promise<UserRow> =>
  db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();

/** Also locks the row. A request that outlived its account is refused here. */
export const updateUser = (
  db: Db,
  id: string,
  fields: Partial<UserRow>,
): Promise<UserRow> =>
  db
    .updateTable('users')
    .set(fields)
    .where('id', '=', id)
    .where('deletedAt', 'is', null)
    .returningAll()
    .executeTakeFirstOrThrow(() => new Refusal('unauthorized'));

export const lockUser = (db: Db, id: string): Promise<UserRow> =>
  updateUser(db, id, {deletedAt: null});
