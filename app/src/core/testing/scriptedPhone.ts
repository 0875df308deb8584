import {REFUSALS, toIso} from '@workout-partner/domain';
import {selectFeedRows} from '../../services/feed/feedRows';
import {createFakePhone} from '../../testing/fakePhone';
import {createVirtualTime} from '../../testing/virtualTime';
import {changes, home, page, session, START} from './answers';

export const JPEG = Buffer.from('a photo');

/** What a route can do instead of answering. */
export const cut = () => Promise.reject(new Error('No answer'));
export const hang = () => new Promise(() => {});
export const refuse = code => () => ({
  status: REFUSALS[code][0],
  body: JSON.stringify({code, message: REFUSALS[code][1]}),
});

const routeOf = ({method, path, upload, json}) => {
  if (path.startsWith('/feed')) {
    return (
      {since: 'changes', before: 'older'}[/\?(\w+)/.exec(path)?.[1]] ?? 'page'
    );
  }
  const named = {
    'GET /home': 'home',
    'POST /auth/apple': 'signIn',
    'POST /messages': 'message',
    'POST /sessions': 'log',
  }[`${method} ${path}`];
  if (upload || path.startsWith('/photos/')) {
    return upload ? 'log' : 'photo';
  }
  if (/^\/(sessions|messages)\//.test(path)) {
    return json ? 'react' : 'delete';
  }
  return named ?? `${method} ${path}`;
};

/** The real data layer on a fake phone, before a server whose every answer a test can replace through `routes`. */
export const createScriptedPhone = () => {
  const time = createVirtualTime(START);
  const requests = [];
  const sockets = [];
  let version = 1;

  const usual = {
    signIn: ({json: {identityToken: name}}) => ({
      token: `token-${name}`,
      user: {id: name.toLowerCase(), timezone: 'UTC'},
    }),
    home: ({token}) => home(time.now(), token.slice(6).toLowerCase()),
    page: () => page(),
    changes: () => changes({version: phone.state().feed.version}),
    log: ({json, path, upload}) => {
      const id = json?.id ?? path.split('/')[2];
      const {caption} = json ?? JSON.parse(upload.fields.session);
      return session(++version, {
        id,
        caption,
        userId: 'ana',
        photoKey: upload ? `key-${id}` : null,
      });
    },
    message: ({json}) =>
      session(++version, {...json, type: 'message', userId: 'ana'}),
    react: ({json: {emoji}, path}) =>
      session(1, {
        id: path.split('/')[2],
        version: ++version,
        reactions: emoji ? [{userId: 'ana', emoji}] : [],
      }),
    photo: () => ({status: 200, body: '', bytes: JPEG}),
  };
  const routes = {...usual};
  const server = {reachable: true, speaks: true};

  const network = life => {
    const transport = request =>
      new Promise((resolve, reject) => {
        const route = routeOf(request);
        requests.push({...request, route, at: time.now()});
        request.signal?.addEventListener('abort', reject);
        Promise.resolve(
          (server.reachable ? routes[route] : cut)?.(request),
        ).then(
          data =>
            life.alive &&
            resolve(
              data && 'body' in data
                ? data
                : {status: data ? 200 : 204, body: JSON.stringify(data)},
            ),
          error => life.alive && reject(error),
        );
      });

    const socket = (_token, {onText, onClose}) => {
      const opened = {
        at: time.now(),
        closed: false,
        say: frame =>
          life.alive && !opened.closed && onText(JSON.stringify(frame)),
        drop: () => life.alive && !opened.closed && onClose(),
      };
      const answer = type =>
        time.after(0, () =>
          server.reachable
            ? server.speaks && opened.say({type, now: toIso(time.now())})
            : opened.drop(),
        );
      sockets.push(opened);
      answer('hello');
      return {send: () => answer('pong'), close: () => (opened.closed = true)};
    };

    return {
      transport,
      socket,
      download: (path, token) => transport({method: 'GET', path, token}),
    };
  };

  const phone = createFakePhone({time, network});

  const finish = async <Result>(work: Promise<Result>) => {
    const result = await work;
    await time.advance();
    return result;
  };

  return {
    time,
    phone,
    server,
    routes,
    usual,
    sockets,
    requests,
    finish,
    sent: route => requests.filter(request => request.route === route),
    rows: () => selectFeedRows(phone.state()),
    records: () =>
      [...phone.storage.keys()].filter(key => key.startsWith('outbox/')),
    photos: () => phone.engine.user().photos,

    async signIn(identity = 'Ana') {
      phone.identity = identity;
      await (phone.isRunning() || phone.launch());
      return finish(phone.engine.account.signIn());
    },
    async relaunch() {
      await phone.engine.persistor.flush();
      await finish(phone.launch());
    },
    log: (caption = 'first', photo = phone.shoot(JPEG)) =>
      finish(
        phone.outbox().logSession({
          sport: 'Gym',
          caption,
          when: 'today',
          loggedAt: phone.engine.now(),
          photo,
        }),
      ),
    async hear(...frames) {
      frames.forEach(sockets.at(-1).say);
      await time.advance();
    },
    async setOnline(online: boolean) {
      server.reachable = online;
      phone.setOnline(online);
      await time.advance();
    },
  };
};

export const signedInPhone = async (routes = {}) => {
  const app = createScriptedPhone();
  Object.assign(app.routes, routes);
  await app.signIn();
  return app;
};

/** A route that answers only when the test calls `release`. */
export const heldRoute = () => {
  const waiting = [];
  return Object.assign(() => new Promise(resolve => waiting.push(resolve)), {
    release: answer => waiting.shift()(answer),
  });
};
