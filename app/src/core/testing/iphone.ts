import {
  fakeBuildSettings,
  fakeEventQueue,
  fakeNativeModules,
} from '../../services/device/testing/nativeModules';
import {createScriptedServer, ME, START} from './scriptedServer';

export const elapse = (durationMs = 100) =>
  jest.advanceTimersByTimeAsync(durationMs);

const stopTimers = () => {
  // Clearing them also winds the clock back.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
};

const nothing = async () => {};
const neverHeard = () => () => {};

/** The device services that Pro only passes through. */
const fakeOtherServices = (phone, transport) => {
  const {disk} = phone;
  const services = {
    transport,
    socket: () => ({send() {}, close() {}}),
    storage: {
      getItem: async key => disk.get(key) ?? null,
      setItem: async (key, value) => disk.set(key, value),
      removeItem: async key => disk.delete(key),
      getAllKeys: async () => [...disk.keys()],
    },
    keychain: {
      read: async () => phone.credentials,
      save: async credentials => (phone.credentials = credentials),
      clear: async () => (phone.credentials = null),
    },
    photoFiles: {list: async () => [], remove: nothing},
    appleSignIn: {
      request: async () => ({identityToken: ME}),
      onRevoked: neverHeard,
    },
    connectivity: {onChange: neverHeard},
    pushService: {
      register: nothing,
      onToken: neverHeard,
      onReceive: neverHeard,
    },
    crashReports: {record: error => phone.errors.push(error)},
  };
  for (const [name, service] of Object.entries(services)) {
    jest.doMock(`../../services/device/${name}`, () => ({[name]: service}));
  }
};

/**
 * The whole app but its screens, from `startApp` down to the native modules of billing, places and the widget.
 * What iOS and the disk hold outlives a launch, and nothing else does.
 */
export const createIphone = () => {
  jest.useFakeTimers({
    now: START,
    doNotFake: ['setImmediate', 'queueMicrotask'],
  });
  const server = createScriptedServer();
  let backgroundFetch;

  const phone = {
    server,
    credentials: {token: 'token', userId: ME},
    disk: new Map(),
    errors: [],
    always: 'granted',
    regions: [],
    arrivals: fakeEventQueue(),
    endedHolds: [],
    notifications: [],
    snapshots: [],
    transactions: fakeEventQueue(),
    storeKit: {
      loadProducts: jest.fn(),
      purchase: jest.fn(),
      restore: jest.fn(),
      finish: jest.fn(nothing),
    },
    engine: null,

    async launch(appState = 'active') {
      stopTimers();
      fakeNativeModules({
        NativeBuildSettings: fakeBuildSettings(),
        NativeBilling: {
          ...phone.storeKit,
          nextTransaction: phone.transactions.next,
        },
        NativeRegions: {
          replace: async regions => (phone.regions = regions),
          nextArrival: phone.arrivals.next,
        },
        NativeBackgroundTime: {
          beginHold() {},
          endHold: id => phone.endedHolds.push(id),
        },
        NativeWidget: {show: text => phone.snapshots.push(JSON.parse(text))},
        RNPermissions: {
          check: async name =>
            name.endsWith('ALWAYS') ? phone.always : 'granted',
          checkLocationAccuracy: async () => 'full',
        },
      });
      jest.doMock('@notifee/react-native', () => ({
        displayNotification: async shown => phone.notifications.push(shown),
        cancelAllNotifications: nothing,
      }));
      jest.doMock('react-native-background-fetch', () => ({
        configure: async (_, wake) => (backgroundFetch = wake),
        finish() {},
      }));
      fakeOtherServices(phone, server.transport);
      require('react-native').AppState.currentState = appState;
      phone.engine = require('../store').engine;
      void require('../startApp').startApp();
      await elapse();
    },

    /** Ends the app's process, so that nothing of it hears what iOS delivers next. */
    quit() {
      stopTimers();
      phone.arrivals = fakeEventQueue();
      phone.transactions = fakeEventQueue();
    },

    async becomeActive() {
      const {addEventListener} = require('react-native').AppState;
      addEventListener.mock.calls.forEach(([, listener]) => listener('active'));
      await elapse();
    },

    async wake() {
      void backgroundFetch('task');
      await elapse();
    },
  };
  return phone;
};
