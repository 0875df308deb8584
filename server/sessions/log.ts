import {
  judgeSessionDay,
  Refusal,
  statusOnArrival,
  toIso,
  weekOf,
} from '@workout-partner/domain';
import type {
  HonourSession,
  LoggedSession,
  PhotoSession,
} from '@workout-partner/domain';
import type {Db} from '../db/database';
import {prepared} from '../db/prepared';
import {flag} from '../db/tables';
import type {SessionRow} from '../db/tables';
import type {Write} from '../db/transact';
import {emit} from '../duos/change';
import type {DuoChange} from '../duos/change';
import {activeOrRefuse, usersOf} from '../duos/duos';
import {lockDuoAs} from '../duos/lock';
import {earlierWrite} from '../feed/deletions';
import type {StoredPhoto} from '../photos/upload';
import {sessionPush} from '../push/payloads';
import {awardForDay} from '../trophies/award';
import {recountWeek} from '../weeks/close';
import {ringsOf} from '../weeks/progress';
import {
  findSession,
  isDayCounted,
  sessionView,
  withReactions,
} from './sessions';

type NewSession = HonourSession & Partial<PhotoSession & StoredPhoto>;

const insertSession = prepared((db, row: SessionRow) =>
  db.insertInto('sessions').values(row),
);

/** The answer that this id has had before, if it has. */
export const earlierAnswer = async (
  db: Db,
  userId: string,
  id: string,
): Promise<LoggedSession | undefined> => {
  const earlier = await earlierWrite(db, findSession, userId, id);
  return !earlier || 'deleted' in earlier
    ? earlier
    : withReactions(db, earlier);
};

const rowFor = async (
  {db, duo, now}: DuoChange,
  userId: string,
  input: NewSession,
): Promise<SessionRow> => {
  const active = activeOrRefuse(duo);
  const loggedAt = Math.min(Date.parse(input.loggedAt), now);
  const {day, refusal} = judgeSessionDay(active, loggedAt, input.when);
  if (refusal) {
    throw new Refusal(refusal);
  }
  const late = weekOf(day) < (active.unsettledWeek ?? active.openWeek);
  const status = statusOnArrival({hasPhoto: !!input.photoKey, late});
  return {
    id: input.id,
    duoId: duo.id,
    userId,
    position: duo.version,
    version: duo.version,
    day,
    sport: input.sport,
    cameraMode: input.cameraMode ?? 'none',
    photoKey: input.photoKey ?? null,
    photoWidth: input.photoWidth ?? null,
    photoHeight: input.photoHeight ?? null,
    thumbHash: input.thumbHash ?? null,
    caption: input.caption || null,
    status,
    validatedBy: null,
    loggedAt: toIso(loggedAt),
    extra: flag(
      status === 'counted' &&
        (await isDayCounted(db, {userId, day, duoId: duo.id})),
    ),
    late: flag(late),
    createdAt: toIso(now),
  };
};

export const logSession = async (
  write: Write,
  userId: string,
  input: NewSession,
): Promise<LoggedSession> => {
  const {db} = write;
  const change = await lockDuoAs(write, userId, input.duoId);
  const earlier = await earlierAnswer(db, userId, input.id);
  if (earlier) {
    write.discardedPhotos.push(input.photoKey ?? null);
    return earlier;
  }
  const row = await rowFor(change, userId, input);
  await insertSession.run(db, row);
  if (row.status === 'counted' && !row.extra) {
    await awardForDay(change, row);
  }

  const session = sessionView(row, []);
  const users = await usersOf(db, change.duo);
  const rings = await ringsOf(change, users);
  emit(change, {type: 'session.created', session, ...rings});
  await recountWeek(change, weekOf(row.day));

  const author = rings.members.find(member => member.id === userId);
  const partner = users.find(user => user.id !== userId);
  if (author && partner) {
    write.pushes.push({to: partner, payload: sessionPush(author, session)});
  }
  return session;
};
