import {randomUUID} from 'node:crypto';
import {EventEmitter, once} from 'node:events';
import type {FastifyBaseLogger} from 'fastify';
import {sql} from 'kysely';
import pg from 'pg';
import type {Db} from '../db/database';
import {CONNECT_TIMEOUT_MS} from '../db/postgres';
import type {Hub, Notice} from './hub';
import type {Relay} from './relay';

type Word = {notices: Notice[]} | {whoHas: string} | {has: string};

const CHANNEL = 'live';
// NOTIFY takes under 8,000 bytes, and a character is at most four.
const PIECES = /.{1,1900}/gsu;
const ANSWER_WAIT_MS = 500;
const CHECK_EVERY_MS = 1000;

/** Reaches other nodes with LISTEN/NOTIFY, which delivers a transaction's notifications together and in order. */
export const openPostgresRelay = async (
  url: string,
  pool: Db,
  hub: Hub,
  log: FastifyBaseLogger,
): Promise<Relay> => {
  const node = randomUUID();
  const answers = new EventEmitter();
  let client: pg.Client | null = null;
  let checking: Promise<void> | null = null;

  const tell = async (db: Db, word: Word) => {
    const pieces = JSON.stringify(word).match(PIECES) ?? [];
    const payloads = pieces.map(
      (piece, index) => `${node} ${pieces.length - index - 1} ${piece}`,
    );
    await sql`select pg_notify(${CHANNEL}, payload) from unnest(${payloads}::text[]) as payload`.execute(
      db,
    );
  };

  const hear = (word: Word) => {
    if ('notices' in word) {
      word.notices.forEach(hub.deliver);
    } else if ('has' in word) {
      answers.emit(word.has);
    } else if (hub.has(word.whoHas)) {
      tell(pool, {has: word.whoHas}).catch(err =>
        log.warn({err}, 'could not answer another node'),
      );
    }
  };

  const lose = async (lost: pg.Client, err: unknown) => {
    if (client === lost) {
      log.warn({err}, 'lost the connection that hears other nodes');
      client = null;
      // Events may be missed from here on.
      hub.closeAll();
    }
    await lost.end();
  };

  const connect = async () => {
    const fresh = new pg.Client({
      connectionString: url,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      query_timeout: CONNECT_TIMEOUT_MS,
    });
    let text = '';
    fresh.on('error', error => lose(fresh, error));
    fresh.on('notification', ({payload = ''}) => {
      const [, sender = node, left, piece] =
        /^(\S+) (\d+) (.*)$/s.exec(payload) ?? [];
      if (sender !== node) {
        text += piece;
        if (left === '0') {
          hear(JSON.parse(text));
          text = '';
        }
      }
    });
    await fresh.connect();
    await fresh.query(`listen ${CHANNEL}`);
    client = fresh;
  };

  // A connection that only listens never notices a silent cut, so it is asked regularly.
  const check = async () => {
    const current = client;
    await (current
      ? current.query('select 1').catch(error => lose(current, error))
      : connect().catch(err => log.warn({err}, 'cannot hear other nodes yet')));
    checking = null;
  };

  await connect();
  const timer = setInterval(() => (checking ??= check()), CHECK_EVERY_MS);

  return {
    share: async (db, notices) => {
      if (notices.length > 0) {
        await tell(db, {notices});
      }
    },
    reaches: async userId => {
      const answered = once(answers, userId, {
        signal: AbortSignal.timeout(ANSWER_WAIT_MS),
      }).then(
        () => true,
        () => false,
      );
      await tell(pool, {whoHas: userId});
      return answered;
    },
    isListening: () => client !== null,
    close: async () => {
      clearInterval(timer);
      await checking;
      await client?.end();
    },
  };
};
