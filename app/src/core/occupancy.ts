import type {Persistor} from 'redux-persist';
import {api} from '../services/api';
import {signedIn, signedOut} from '../services/auth.slice';
import type {Credentials} from '../services/device/keychain.types';
import {sweepPhotos} from '../services/photos/sweepPhotos';
import type {Ports} from '../services/ports.types';
import type {AppStore} from './createStore';
import {openUserScope} from './userScope';
import {createUserServices} from './userServices';
import type {UserServices} from './userServices';

const READ_KEYCHAIN_AGAIN_MS = 2000;

export type Occupancy = ReturnType<typeof createOccupancy>;

/** Who is using this phone. A user who leaves takes everything along but their unsent outbox. */
export const createOccupancy = (
  ports: Ports,
  store: AppStore,
  persistor: Persistor,
) => {
  const report = ports.crashReports.record;
  let occupant: {
    credentials: Credentials;
    services: UserServices;
    end(): void;
  } | null = null;
  let vacating: Promise<unknown> = Promise.resolve();

  const filesInUse = () => occupant?.services.photos.filesInUse() ?? [];

  const clearOutsideTheApp = () => {
    ports.widget.show({
      entries: [{from: ports.phoneTime(), state: 'signedOut'}],
    });
    return [ports.localNotifications.clear(), ports.geofences.replace([])];
  };

  const vacate = async () => {
    const leaving = occupant;
    occupant = null;
    leaving?.end();
    store.dispatch(signedOut());
    store.dispatch(api.util.resetApiState());
    const steps = [
      vacating,
      ports.keychain.clear(),
      persistor.flush(),
      ...clearOutsideTheApp(),
      // A Submit may be half way: its photo is safe from the sweep once its record is written.
      Promise.resolve(leaving?.services.outbox.written()).then(() =>
        sweepPhotos(ports, filesInUse),
      ),
    ];
    vacating = Promise.all(steps.map(step => step.catch(report)));
    await vacating;
  };

  const onTokenRefused = () => {
    if (store.getState().outbox.items.some(item => !item.refusal)) {
      ports.showToast(
        'You were signed out. Sign in again to send what is waiting',
      );
    }
    return vacate();
  };

  const moveIn = (credentials: Credentials, suggestedName: string | null) => {
    const {userId} = credentials;
    const cachedFor = store.getState().userId;
    if (cachedFor !== null && cachedFor !== userId) {
      clearOutsideTheApp().forEach(step => step.catch(report));
    }
    store.dispatch(signedIn({userId, suggestedName}));
    const {scope, end} = openUserScope(
      ports,
      store,
      credentials,
      onTokenRefused,
    );
    occupant = {credentials, services: createUserServices(scope), end};
    occupant.services.start();
    sweepPhotos(ports, filesInUse).catch(report);
  };

  // An unavailable Keychain is no sign-out: it is so until the phone's first unlock.
  const readKeychain = (): Promise<Credentials | null> =>
    ports.keychain
      .read()
      .catch(
        () =>
          new Promise(resolve =>
            ports.after(READ_KEYCHAIN_AGAIN_MS, () => resolve(readKeychain())),
          ),
      );

  return {
    services: () => occupant?.services ?? null,
    credentials: () => occupant?.credentials ?? null,
    filesInUse,
    vacate,

    /** At launch. Vacating an empty phone finishes a sign-out that was cut short. */
    async restore(rehydrated: Promise<void>) {
      const [credentials] = await Promise.all([readKeychain(), rehydrated]);
      if (credentials) {
        moveIn(credentials, null);
      } else {
        await vacate();
      }
    },

    async admit(credentials: Credentials, suggestedName: string | null) {
      await (occupant ? vacate() : vacating);
      await ports.keychain.save(credentials);
      moveIn(credentials, suggestedName);
    },
  };
};
