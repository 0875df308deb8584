import type {Db} from '../db/database';
import type {Notice} from './hub';

/** The way to sockets on other nodes. */
export interface Relay {
  /** Other nodes get the notices when, and only if, the transaction on `db` commits. */
  share(db: Db, notices: Notice[]): Promise<void>;
  /** Whether another node holds a socket of this user. */
  reaches(userId: string): Promise<boolean>;
  /** False while this node would miss what the others share. */
  isListening(): boolean;
  close(): Promise<void>;
}

export const singleNode: Relay = {
  share: async () => {},
  reaches: async () => false,
  isListening: () => true,
  close: async () => {},
};
