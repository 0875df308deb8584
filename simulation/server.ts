import {settle} from '../app/src/testing/virtualTime';
import {openMemoryStorage} from '../server/commands/storage';
import {createServer} from '../server/createServer';
import {
  createLocalAppStore,
  createPushLog,
  localSignIn,
} from '../server/local/standIns';
import {runDueWork} from '../server/weeks/dueWork';

const bodyOf = ({json, form}) => {
  if (!form) {
    return json;
  }
  const multipart = new FormData();
  Object.entries(form.fields).forEach(([name, value]) =>
    multipart.set(name, value),
  );
  multipart.set('photo', new Blob([form.bytes]), 'photo.jpg');
  return multipart;
};

/** The real server, on the simulation's clock and with no port: requests and sockets are injected. */
export const startServer = async clock => {
  const {database, photos} = await openMemoryStorage();
  const push = createPushLog();
  const boot = async () => {
    const booted = await createServer(
      {
        // The data outlives a restart.
        database: {...database, close: async () => {}},
        photos,
        clock,
        push,
        signIn: localSignIn,
        appStore: createLocalAppStore(clock),
      },
      {rateLimits: false, logLevel: 'silent'},
    );
    await booted.api.ready();
    return booted;
  };
  let running = await boot();

  /** Frames cross the injected sockets' streams within a few turns of the event loop. */
  const flush = async () => {
    await settle();
    await settle();
  };

  const handle = async ({
    method,
    path,
    token,
    json = undefined,
    form = undefined,
  }) => {
    const answer = await running.api.inject({
      method,
      url: path,
      headers: token ? {authorization: `Bearer ${token}`} : {},
      payload: bodyOf({json, form}),
    });
    await flush();
    return {
      status: answer.statusCode,
      body: answer.body,
      bytes: answer.rawPayload,
    };
  };

  return {
    push,
    photos,
    handle,
    flush,
    isUp: () => running !== null,

    async call(token, method, path, json?) {
      const {status, body} = await handle({method, path, token, json});
      if (status >= 300) {
        throw new Error(`${method} ${path}: ${status} ${body}`);
      }
      return body && JSON.parse(body);
    },

    async connect(token, onInit) {
      await running.api.injectWS(
        '/live',
        {headers: {authorization: `Bearer ${token}`}},
        {onInit},
      );
      await flush();
    },

    async runDueWork() {
      await (running && runDueWork(running.context));
      await flush();
    },

    async stop() {
      const stopping = running;
      running = null;
      await stopping?.api.close();
      await flush();
    },
    async start() {
      running ??= await boot();
      await runDueWork(running.context);
    },
    close: () => database.close(),
  };
};
