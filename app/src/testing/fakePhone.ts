import {randomUUID} from 'node:crypto';
import {createEngine} from '../core/createEngine';
import type {Ports} from '../services/ports.types';

const never = () => new Promise<never>(() => {});

/**
 * A phone in memory that runs the real data layer. Its disk outlives `kill`, and nothing else does.
 * `network(life)` gives `transport`, `socket` and `download(path, token)` for one launch.
 */
export const createFakePhone = ({
  time,
  network,
  identity = 'Ana',
  random = () => 0.5,
}) => {
  const listeners = {};
  const listen = name => listener => {
    (listeners[name] ??= new Set()).add(listener);
    return () => listeners[name]?.delete(listener);
  };
  const emit = (name, value?) =>
    Promise.all([...(listeners[name] ?? [])].map(listener => listener(value)));

  let launches = 0;
  let life = {alive: false};

  const phone = {
    identity,
    zone: 'UTC',
    clockErrorMs: 0,
    active: true,
    online: true,
    storage: new Map<string, string>(),
    files: new Map<string, Buffer>(),
    /** What the camera has written, by address. */
    shots: new Map<string, Buffer>(),
    credentials: null,
    /** Wraps every disk operation, so that a test can delay it, fail it, or kill the app around it. */
    onDisk: (
      _operation: string,
      _key: string,
      perform: () => unknown,
    ): unknown => perform(),
    holds: 0,
    toasts: [],
    opened: [],
    widget: null,
    cleared: [],
    crashes: [],
    engine: null as ReturnType<typeof createEngine>,

    state: () => phone.engine.store.getState(),
    outbox: () => phone.engine.user().outbox.actions,
    isRunning: () => life.alive,

    shoot(bytes: Buffer) {
      const uri = `file:///tmp/${randomUUID()}.jpg`;
      phone.shots.set(uri, bytes);
      return {
        uri,
        width: 96,
        height: 64,
        thumbHash: null,
        cameraMode: 'back' as const,
      };
    },
    read: (uri: string) =>
      uri.startsWith(folder())
        ? phone.files.get(uri.slice(folder().length))
        : phone.shots.get(uri),

    setActive(active: boolean) {
      phone.active = active;
      emit('foreground', active);
    },
    setOnline(online: boolean) {
      phone.online = online;
      emit('connectivity', online);
    },
    /** 'wake', 'push', 'pushToken' or 'revoked'. */
    emit,

    kill() {
      life.alive = false;
      phone.holds = 0;
      Object.keys(listeners).forEach(name => delete listeners[name]);
    },
    launch() {
      phone.kill();
      launches++;
      life = {alive: true};
      phone.engine = createEngine(portsFor(life));
      return phone.engine.start();
    },
  };

  // As after an iOS update, the folder is somewhere else at each launch.
  const folder = () => `file:///container-${launches}/`;

  const portsFor = (own): Ports => {
    const disk =
      (operation, perform) =>
      async (key = '', ...rest) => {
        try {
          return await (own.alive
            ? phone.onDisk(
                operation,
                key,
                () => own.alive && perform(key, ...rest),
              )
            : never());
        } finally {
          await (own.alive || never());
        }
      };
    const {transport, socket, download} = network(own, phone);
    const writeFile = disk('writeFile', (name, bytes) =>
      phone.files.set(name, bytes),
    );

    return {
      transport,
      socket,
      storage: {
        getItem: disk('getItem', key => phone.storage.get(key) ?? null),
        setItem: disk('setItem', (key, value) => phone.storage.set(key, value)),
        removeItem: disk('removeItem', key => phone.storage.delete(key)),
        getAllKeys: disk('getAllKeys', () => [...phone.storage.keys()].sort()),
      },
      photoFiles: {
        list: disk('listFiles', () => [...phone.files.keys()]),
        locate: disk('locate', name =>
          phone.files.has(name) ? folder() + name : null,
        ),
        copyIn: (name, uri) => writeFile(name, phone.shots.get(uri)),
        remove: disk('removeFile', name => phone.files.delete(name)),
        release: disk('release', uri => phone.shots.delete(uri)),
        async download(name, path, token) {
          const {status, bytes} = await download(path, token);
          await (status === 200 && writeFile(name, bytes));
          return status;
        },
      },
      keychain: {
        read: disk('readKeychain', () => phone.credentials),
        save: disk(
          'saveKeychain',
          credentials => (phone.credentials = credentials),
        ),
        clear: disk('clearKeychain', () => (phone.credentials = null)),
      },
      appleSignIn: {
        request: async () =>
          phone.identity && {
            identityToken: phone.identity,
            nonce: null,
            authorizationCode: null,
            name: phone.identity,
          },
        onRevoked: listen('revoked'),
      },
      backgroundTime: {
        hold(work) {
          phone.holds++;
          return work().finally(() => own.alive && phone.holds--);
        },
      },
      backgroundWake: {onWake: listen('wake')},
      connectivity: {
        onChange(listener) {
          listener(phone.online);
          return listen('connectivity')(listener);
        },
      },
      foreground: {
        isActive: () => phone.active,
        onChange: listen('foreground'),
      },
      pushService: {
        register: async () => {},
        onToken: listen('pushToken'),
        onReceive: listen('push'),
      },
      crashReports: {record: error => phone.crashes.push(error)},
      geofences: {replace: async () => phone.cleared.push('geofences')},
      localNotifications: {
        clear: async () => phone.cleared.push('notifications'),
      },
      widget: {show: snapshot => (phone.widget = snapshot)},
      navigate: (...destination) => phone.opened.push(destination),
      showToast: text => phone.toasts.push(text),
      phoneZone: () => phone.zone,
      phoneTime: () => time.now() + phone.clockErrorMs,
      after: (delayMs, work) =>
        time.after(delayMs, () => {
          if (own.alive) {
            work();
          }
        }),
      random,
      newId: randomUUID,
    };
  };

  return phone;
};
