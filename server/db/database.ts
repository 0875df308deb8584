import type {Kysely} from 'kysely';
import type {Tables} from './tables';

export type Db = Kysely<Tables>;

export interface Database {
  /** For reading. Using it inside `write` hangs on SQLite, which has one connection. */
  db: Db;
  /** Runs `work` atomically, and resolves once its writes are on disk. */
  write<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  /** Drops deleted rows that linger in the engine's own files, where it allows that. */
  scrub(): Promise<void>;
  /** Set for PostgreSQL, which several nodes can share. */
  sharedUrl: string | null;
  close(): Promise<void>;
}
