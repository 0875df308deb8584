import {FEED_PAGE_SIZE} from '@workout-partner/domain';
import type {FeedChanges, FeedItem, FeedPage} from '@workout-partner/domain';
import type {Db} from '../db/database';
import type {MessageRow, SessionRow} from '../db/tables';
import {sessionViews} from '../sessions/sessions';
import type {Cursors} from './cursor';
import {messageView} from './messages';

/** One duo's feed as one member may see it. `version` was read first, so a later change is never skipped. */
export interface FeedScope {
  db: Db;
  duoId: string;
  version: number;
  /** Items stored before this time need Pro. */
  visibleFrom: string;
  cursors: Cursors;
}

const CHANGES_PER_ANSWER = 200;

const newestFirst = (a: {position: number}, b: {position: number}) =>
  b.position - a.position;

const itemsOf = async (
  db: Db,
  rows: (SessionRow | MessageRow)[],
): Promise<FeedItem[]> => {
  const sessions = await sessionViews(
    db,
    rows.filter(row => 'day' in row),
  );
  return [
    ...sessions,
    ...rows.filter(row => 'text' in row).map(messageView),
  ].sort(newestFirst);
};

export const readPage = async (
  {db, duoId, version, visibleFrom, cursors}: FeedScope,
  before?: string,
): Promise<FeedPage> => {
  const below = before === undefined ? version + 1 : cursors.read(before);
  const newest = (table: 'sessions' | 'messages') =>
    db
      .selectFrom(table)
      .selectAll()
      .where('duoId', '=', duoId)
      .where('position', '<', below)
      .orderBy('position', 'desc')
      .limit(FEED_PAGE_SIZE + 1)
      .execute();
  const rows = [
    ...(await newest('sessions')),
    ...(await newest('messages')),
  ].sort(newestFirst);
  const visible = rows.filter(row => row.createdAt >= visibleFrom);
  const last = visible.length > FEED_PAGE_SIZE && visible[FEED_PAGE_SIZE - 1];
  return {
    items: await itemsOf(db, visible.slice(0, FEED_PAGE_SIZE)),
    cursor: cursors.write(version),
    version,
    older: last ? cursors.write(last.position) : null,
    olderNeedsPro: !last && visible.length < rows.length,
  };
};

export const readChanges = async (
  {db, duoId, version, visibleFrom, cursors}: FeedScope,
  since: string,
): Promise<FeedChanges> => {
  const after = cursors.read(since);
  const changed = (
    table: 'sessions' | 'messages' | 'deletedItems',
    upTo: number,
  ) =>
    db
      .selectFrom(table)
      .where('duoId', '=', duoId)
      .where('version', '>', after)
      .where('version', '<=', upTo);

  // An answer ends between two values of the counter, since one write can stamp several rows.
  const cut = await changed('sessions', version)
    .select('version')
    .unionAll(changed('messages', version).select('version'))
    .unionAll(changed('deletedItems', version).select('version'))
    .orderBy('version')
    .limit(1)
    .offset(CHANGES_PER_ANSWER - 1)
    .executeTakeFirst();
  const upTo = cut?.version ?? version;

  const rows = [
    ...(await changed('sessions', upTo)
      .selectAll()
      .$castTo<SessionRow>()
      .execute()),
    ...(await changed('messages', upTo)
      .selectAll()
      .$castTo<MessageRow>()
      .execute()),
  ];
  const removed = await changed('deletedItems', upTo).select('id').execute();
  return {
    items: await itemsOf(
      db,
      rows.filter(row => row.createdAt >= visibleFrom),
    ),
    removed: removed.map(row => row.id),
    cursor: cursors.write(upTo),
    version: upTo,
    more: upTo < version,
  };
};
