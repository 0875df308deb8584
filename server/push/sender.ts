import type {PushPayload} from '@workout-partner/domain';
import {togglesOf} from '../account/users';
import type {PushGateway} from '../apple/push';
import type {Context} from '../context';
import type {Database} from '../db/database';
import type {UserRow} from '../db/tables';

export interface PushSender {
  /** Resolves with whether the push service took it. There is no retry. */
  send(userId: string, payload: PushPayload): Promise<boolean>;
  close(): Promise<void>;
}

export const createDevicePush = (
  database: Database,
  gateway: PushGateway,
): PushSender => ({
  send: async (userId, payload) => {
    const devices = await database.db
      .selectFrom('pushDevices')
      .innerJoin('tokens', 'tokens.hash', 'pushDevices.tokenHash')
      .select(['token', 'environment'])
      .where('userId', '=', userId)
      .execute();
    if (devices.length === 0) {
      return false;
    }
    const {accepted, deadTokens} = await gateway.deliver(devices, payload);
    if (deadTokens.length > 0) {
      await database.write(db =>
        db.deleteFrom('pushDevices').where('token', 'in', deadTokens).execute(),
      );
    }
    return accepted;
  },
  close: () => gateway.close(),
});

/** Sends a push unless the member has turned its kind off. Never rejects. */
export const pushTo = async (
  {push, log}: Context,
  user: UserRow,
  payload: PushPayload,
): Promise<boolean> =>
  togglesOf(user)[payload.type] &&
  push.send(user.id, payload).catch(err => {
    log.warn({err}, 'a push was dropped');
    return false;
  });
