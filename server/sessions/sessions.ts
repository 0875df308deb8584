import type {Session} from '@workout-partner/domain';
import type {Db} from '../db/database';
import {prepared} from '../db/prepared';
import type {SessionRow} from '../db/tables';
import type {DuoChange} from '../duos/change';

type MemberDay = Pick<SessionRow, 'userId' | 'day' | 'duoId'>;

const sessionById = prepared((db, {id}: {id: string}) =>
  db.selectFrom('sessions').selectAll().where('id', '=', id),
);

export const findSession = (
  db: Db,
  id: string,
): Promise<SessionRow | undefined> => sessionById.first(db, {id});

/** The sessions that count for the same member and day as `session`. */
export const countedThatDay = (db: Db, {userId, day, duoId}: MemberDay) =>
  db
    .selectFrom('sessions')
    .where(row => row.and({userId, day, duoId, status: 'counted'}));

const oneCounted = prepared((db, day: MemberDay) =>
  countedThatDay(db, day).select('day').limit(1),
);

export const isDayCounted = async (db: Db, day: MemberDay): Promise<boolean> =>
  !!(await oneCounted.first(db, day));

export const sessionView = (
  row: SessionRow,
  reactions: Session['reactions'],
): Session => ({
  ...row,
  type: 'session',
  extra: !!row.extra,
  late: !!row.late,
  reactions,
});

const reactionsTo = (db: Db, rows: SessionRow[]) =>
  db
    .selectFrom('reactions')
    .select(['sessionId', 'userId', 'emoji'])
    .where(
      'sessionId',
      'in',
      rows.map(row => row.id),
    )
    .orderBy('createdAt')
    .orderBy('userId')
    .execute();

export const sessionViews = async (
  db: Db,
  rows: SessionRow[],
): Promise<Session[]> => {
  const reactions = rows.length > 0 ? await reactionsTo(db, rows) : [];
  return rows.map(row =>
    sessionView(
      row,
      reactions
        .filter(({sessionId}) => sessionId === row.id)
        .map(({userId, emoji}) => ({userId, emoji})),
    ),
  );
};

export const withReactions = async (
  db: Db,
  row: SessionRow,
): Promise<Session> => (await sessionViews(db, [row]))[0] as Session;

/** Changes a session and stamps it, so that a phone catching up finds it. */
export const updateSession = async (
  {db, duo}: DuoChange,
  row: SessionRow,
  fields: Partial<SessionRow>,
): Promise<Session> => {
  const changed = {...fields, version: duo.version};
  await db
    .updateTable('sessions')
    .set(changed)
    .where('id', '=', row.id)
    .execute();
  return withReactions(db, {...row, ...changed});
};
