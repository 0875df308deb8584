import {isPro, Refusal} from '@workout-partner/domain';
import type {Duo, Instant} from '@workout-partner/domain';
import type {Db} from '../db/database';
import {prepared} from '../db/prepared';
import type {DuoRow, UserRow} from '../db/tables';

type Members = Record<'creatorId' | 'joinerId', string | null>;

export type ActiveDuo = DuoRow & {
  joinerId: string;
  openWeek: string;
  activatedAt: string;
};

export const isActive = (duo: DuoRow): duo is ActiveDuo =>
  duo.status === 'active';

export const activeOrRefuse = (duo: DuoRow | undefined): ActiveDuo => {
  if (!duo || !isActive(duo)) {
    throw new Refusal(duo?.status === 'dissolved' ? 'duo_ended' : 'no_duo');
  }
  return duo;
};

export const proOrRefuse = (duo: DuoRow | undefined, now: Instant): void => {
  if (!isPro(duo, now)) {
    throw new Refusal('needs_pro');
  }
};

export const memberIdsOf = (duo: Members): string[] =>
  [duo.creatorId, duo.joinerId].filter(id => id !== null);

export const isMember = (duo: Members, userId: string): boolean =>
  memberIdsOf(duo).includes(userId);

/** Every duo that the user is or was in. */
export const duosOf = (db: Db, userId: string) =>
  db
    .selectFrom('duos')
    .where(row =>
      row.or([row('creatorId', '=', userId), row('joinerId', '=', userId)]),
    );

const duoByMember = prepared((db, {userId}: {userId: string}) =>
  db
    .selectFrom('users')
    .innerJoin('duos', 'duos.id', 'users.duoId')
    .selectAll('duos')
    .where('users.id', '=', userId),
);

export const currentDuoOf = (
  db: Db,
  userId: string,
): Promise<DuoRow | undefined> => duoByMember.first(db, {userId});

const usersByDuo = prepared((db, duo: Members) =>
  db.selectFrom('users').selectAll().where('id', 'in', memberIdsOf(duo)),
);

/** The creator first. */
export const usersOf = async (
  db: Db,
  {creatorId, joinerId}: DuoRow,
): Promise<UserRow[]> => {
  const users = await usersByDuo.all(db, {creatorId, joinerId});
  return users[0]?.id === creatorId ? users : users.reverse();
};

export const duoView = (duo: DuoRow, now: Instant): Duo => {
  const pro = isPro(duo, now);
  return {
    id: duo.id,
    code: duo.code,
    status: duo.status,
    memberIds: memberIdsOf(duo),
    timezone: duo.timezone,
    streakWeeks: duo.streakWeeks,
    bestStreak: duo.bestStreak,
    pro,
    proUntil: duo.proUntil,
    proPayerId: duo.proPayerId,
    rewardText: pro ? duo.rewardText : null,
    activatedAt: duo.activatedAt,
    createdAt: duo.createdAt,
  };
};
