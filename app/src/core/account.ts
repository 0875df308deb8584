import type {AccountDeleted, SignedIn, SignIn} from '@workout-partner/domain';
import {callServer} from '../services/client';
import type {Credentials} from '../services/device/keychain.types';
import {isRefusedByRule, UNREACHABLE} from '../services/errors';
import {openRecords} from '../services/outbox/records';
import {sweepPhotos} from '../services/photos/sweepPhotos';
import type {Ports} from '../services/ports.types';
import {endToken} from './endToken';
import type {Occupancy} from './occupancy';

type SignInOutcome = 'done' | 'cancelled' | 'unreachable' | 'refused';

export const createAccount = (ports: Ports, occupancy: Occupancy) => {
  const exchange = async (
    json: SignIn,
  ): Promise<Credentials | SignInOutcome> => {
    const {data, error} = await callServer<SignedIn>(ports, {
      method: 'POST',
      path: '/auth/apple',
      json,
    });
    if (error) {
      return error.code === 'unauthorized' || isRefusedByRule(error)
        ? 'refused'
        : 'unreachable';
    }
    const {token, user} = data;
    const timezone = ports.phoneZone();
    // Before any screen can create a duo, whose zone is its creator's for good.
    if (timezone !== user.timezone) {
      const change = await callServer(ports, {
        method: 'PATCH',
        path: '/me',
        token,
        json: {timezone},
      });
      if (change.error) {
        return 'unreachable';
      }
    }
    return {token, userId: user.id};
  };

  const signIn = async (): Promise<SignInOutcome> => {
    try {
      const identity = await ports.appleSignIn.request();
      if (!identity) {
        return 'cancelled';
      }
      const {name, ...proof} = identity;
      const result = await exchange(proof);
      if (typeof result === 'string') {
        return result;
      }
      await occupancy.admit(result, name);
      return 'done';
    } catch (error) {
      ports.crashReports.record(error);
      return 'unreachable';
    }
  };

  const signOut = async () => {
    const credentials = occupancy.credentials();
    await Promise.all([
      credentials && endToken(ports, credentials.token),
      occupancy.vacate(),
    ]);
  };

  /** Rejects, with nothing changed, unless the server has deleted the account. */
  const deleteAccount = async (): Promise<AccountDeleted> => {
    const credentials = occupancy.credentials();
    if (!credentials) {
      throw UNREACHABLE;
    }
    // Not through the user's scope, which may end before the answer comes: the server ends the token first.
    const {data, error} = await callServer<AccountDeleted>(ports, {
      method: 'DELETE',
      path: '/me',
      token: credentials.token,
    });
    if (error) {
      throw error;
    }
    await occupancy.vacate();
    await openRecords(ports.storage, credentials.userId)
      .removeAll()
      .then(() => sweepPhotos(ports, occupancy.filesInUse))
      .catch(ports.crashReports.record);
    return data;
  };

  return {signIn, signOut, deleteAccount};
};
