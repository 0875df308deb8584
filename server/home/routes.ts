import {describeWeek, toIso} from '@workout-partner/domain';
import type {Home, Instant, Session} from '@workout-partner/domain';
import {homeSchema} from '@workout-partner/domain/wire';
import {readUser, userView} from '../account/users';
import type {Context} from '../context';
import type {Db} from '../db/database';
import type {DuoRow} from '../db/tables';
import {duoView, isActive, usersOf} from '../duos/duos';
import {readDuo} from '../duos/lock';
import {readForfeits} from '../forfeits/forfeits';
import type {Api} from '../http/api';
import {historyStartsAt} from '../pro/history';
import {subscriptionsOf, subscriptionView} from '../pro/status';
import {withReactions} from '../sessions/sessions';
import {membersOf} from '../weeks/progress';

const partnerPhotoFor = async (
  db: Db,
  duo: DuoRow,
  userId: string,
  now: Instant,
): Promise<Session | null> => {
  const row = await db
    .selectFrom('sessions')
    .selectAll()
    .where('duoId', '=', duo.id)
    .where('userId', '!=', userId)
    .where('photoKey', 'is not', null)
    .orderBy('position', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row && row.createdAt >= (await historyStartsAt(db, duo, userId, now))
    ? withReactions(db, row)
    : null;
};

const readHome = async (context: Context, userId: string): Promise<Home> => {
  const {db} = context.database;
  const duo = await readDuo(context, userId);
  const now = context.clock.now();
  const users = duo ? await usersOf(db, duo) : [];
  const members = duo ? await membersOf(db, duo, users) : [];
  const active = duo && isActive(duo) ? duo : null;
  const subscriptions = await subscriptionsOf(
    db,
    duo ? users.map(user => user.id) : [userId],
  );
  return {
    now: toIso(now),
    me: userView(
      users.find(user => user.id === userId) ?? (await readUser(db, userId)),
    ),
    duo: duo ? duoView(duo, now) : null,
    version: duo?.version ?? 0,
    week: active && describeWeek(active.openWeek, active.timezone),
    members,
    forfeits: active
      ? await readForfeits(db, active, members, now)
      : {current: null, next: null, proposal: null},
    lastClosedWeek: duo?.lastClosedWeek ?? null,
    partnerPhoto: active && (await partnerPhotoFor(db, active, userId, now)),
    subscriptions: subscriptions.map(row => subscriptionView(row, now)),
  };
};

export const homeRoutes = (api: Api, context: Context): void => {
  api.get(
    '/home',
    {
      schema: {
        summary: 'The user, their duo and its week',
        response: {200: homeSchema},
      },
    },
    ({caller}) => readHome(context, caller.userId),
  );
};
