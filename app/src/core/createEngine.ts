import {serverNow} from '../services/clock';
import type {Ports} from '../services/ports.types';
import {createAccount} from './account';
import {createStore} from './createStore';
import {resumeEndingTokens} from './endToken';
import {createOccupancy} from './occupancy';
import type {UserServices} from './userServices';

/** The whole data layer of one phone. It imports nothing native, so Node runs it as it is. */
export const createEngine = (ports: Ports) => {
  const user = (): UserServices | null => occupancy.services();
  const {store, persistor, rehydrated} = createStore(ports, {user});
  const occupancy = createOccupancy(ports, store, persistor);
  const account = createAccount(ports, occupancy);

  return {
    store,
    persistor,
    account,
    /** The signed-in user's services. */
    user,
    now: () => serverNow(ports, store.getState()),

    /** Resolves once the caches and the sign-in have been read. It waits on no network call. */
    start(): Promise<void> {
      const restored = occupancy.restore(rehydrated);
      resumeEndingTokens(ports).catch(ports.crashReports.record);
      ports.appleSignIn.onRevoked(() => restored.then(account.signOut));
      ports.backgroundWake.onWake(async () => {
        await restored;
        await user()?.wake();
        await persistor.flush();
      });
      return restored;
    },
  };
};
