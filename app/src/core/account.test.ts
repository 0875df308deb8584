import {selectHome} from '../services/home/selectHome';
import {preferencesChanged} from '../services/preferences.slice';
import {home, page, session, START} from './testing/answers';
import {
  createScriptedPhone,
  cut,
  hang,
  heldRoute,
  refuse,
  signedInPhone,
} from './testing/scriptedPhone';

const status = app => app.phone.state().auth.status;

/** Ana has a cached photo of Ben's, a draft, and a photo that she has not sent. */
const usedPhone = async () => {
  const app = await signedInPhone({
    page: () => page([session(1, {photoKey: 'key', caption: 'private'})]),
    log: hang,
  });
  app.phone.engine.store.dispatch(
    preferencesChanged({messageDraft: 'private'}),
  );
  await app.log('unsent');
  await app.phone.engine.persistor.flush();
  Object.assign(app.phone, {cleared: [], widget: null});
  Object.assign(app.routes, app.usual);
  return app;
};

const expectCleared = ({phone}, unsent: number) => {
  expect(
    phone.storage.get('persist:caches') + JSON.stringify(phone.state()),
  ).not.toMatch(/private|unsent/);
  expect([phone.files.size, phone.storage.size - 1]).toEqual([unsent, unsent]);
  expect(phone.cleared).toEqual(
    expect.arrayContaining(['notifications', 'geofences']),
  );
  expect(phone.widget.entries).toMatchObject([{state: 'signedOut'}]);
};

describe('signing in', () => {
  test.each([
    ['cancelled', null, undefined],
    ['unreachable', 'Ana', cut],
    ['unreachable', 'Ana', refuse('try_again')],
    ['refused', 'Ana', refuse('unauthorized')],
  ])('can be %s, which changes nothing', async (outcome, identity, route) => {
    const app = createScriptedPhone();
    app.routes.signIn = route;
    expect(await app.signIn(identity)).toBe(outcome);
    expect([status(app), app.phone.credentials]).toEqual(['signedOut', null]);
  });

  test('keeps the token in the Keychain alone', async () => {
    const {phone} = await usedPhone();
    expect(phone.credentials).toEqual({token: 'token-Ana', userId: 'ana'});
    expect(JSON.stringify([phone.state(), ...phone.storage])).not.toContain(
      'token-Ana',
    );
  });

  test('sends the time zone before anything else, and again on foreground when it has changed', async () => {
    const app = createScriptedPhone();
    app.phone.zone = 'Asia/Tokyo';
    await app.signIn();
    expect(app.requests[1]).toMatchObject({
      route: 'PATCH /me',
      json: {timezone: 'Asia/Tokyo'},
    });
    app.phone.zone = 'Europe/Paris';
    await app.finish(app.phone.setActive(true));
    expect(app.sent('PATCH /me').at(-1).json).toEqual({
      timezone: 'Europe/Paris',
    });
  });
});

describe('a launch', () => {
  test('shows the cached Home and feed without waiting for the network', async () => {
    const app = await usedPhone();
    Object.assign(app.routes, {home: hang, log: hang});
    await app.relaunch();
    expect([status(app), selectHome(app.phone.state()).duo.id]).toEqual([
      'signedIn',
      'duo',
    ]);
    expect(app.rows().map(row => row.caption)).toEqual(['unsent', 'private']);
  });

  test('waits for an unavailable Keychain instead of signing out', async () => {
    const app = await usedPhone();
    app.phone.onDisk = (operation, _, perform) =>
      operation === 'readKeychain' && app.time.now() < START + 5000
        ? Promise.reject(new Error('Locked'))
        : perform();
    void app.phone.launch();
    await app.time.advance(4000);
    expect(status(app)).toBe('starting');
    await app.time.advance(4000);
    expect([status(app), app.rows().length]).toEqual(['signedIn', 2]);
  });

  test.each([null, {token: 'token-Ben', userId: 'ben'}])(
    "clears caches that are not the Keychain's user's (%j)",
    async credentials => {
      const app = await usedPhone();
      app.phone.credentials = credentials;
      await app.relaunch();
      await app.phone.engine.persistor.flush();
      expectCleared(app, 1);
    },
  );
});

describe('leaving', () => {
  test.each([
    ['signing out', app => app.phone.engine.account.signOut()],
    ["Apple's revocation", app => app.phone.emit('revoked')],
    [
      'a 401',
      app => {
        app.routes.home = refuse('unauthorized');
        return app.phone.engine.user().refresh();
      },
    ],
  ])(
    "by %s leaves only the outbox, hidden until that user's return",
    async (_, leave) => {
      const app = await usedPhone();
      await app.finish(leave(app));
      expectCleared(app, 1);
      expect([
        status(app),
        app.phone.credentials,
        app.sockets[0].closed,
      ]).toEqual(['signedOut', null, true]);

      Object.assign(app.routes, app.usual);
      app.requests.length = 0;
      await app.signIn('Ben');
      await app.time.advance(120_000);
      expect([app.rows(), app.sent('log')]).toEqual([[], []]);

      await app.phone.engine.account.signOut();
      await app.signIn('Ana');
      expect(app.sent('log')).toMatchObject([{token: 'token-Ana'}]);
      expect(app.rows()).toMatchObject([
        {caption: 'unsent', status: 'counted'},
      ]);
    },
  );

  test('offline works at once, and ends the token when it can', async () => {
    const app = await usedPhone();
    await app.setOnline(false);
    await app.finish(app.phone.engine.account.signOut());
    expect(status(app)).toBe('signedOut');
    await app.setOnline(true);
    await app.time.advance(300_000);
    expect(app.sent('POST /auth/sign-out')).toMatchObject([
      {token: 'token-Ana'},
      {token: 'token-Ana'},
    ]);
  });

  test('offline ends the token after a relaunch too, and then forgets it', async () => {
    const app = await usedPhone();
    await app.setOnline(false);
    await app.finish(app.phone.engine.account.signOut());
    app.server.reachable = true;
    await app.relaunch();
    expect(app.sent('POST /auth/sign-out')).toHaveLength(2);
    expect(JSON.stringify([...app.phone.storage])).not.toContain('token-Ana');
  });

  test("shields the next user from the last one's late answers", async () => {
    const app = await usedPhone();
    const slow = (app.routes.home = heldRoute());
    void app.phone.engine.user().refresh();
    void app.phone.engine.user().refresh();
    await app.phone.engine.account.signOut();
    app.routes.home = app.usual.home;
    await app.signIn('Ben');
    slow.release(home(START, 'ana'));
    await app.finish(slow.release(refuse('unauthorized')()));
    expect([status(app), selectHome(app.phone.state()).me.id]).toEqual([
      'signedIn',
      'ben',
    ]);
  });

  test('by deleting the account removes the outbox too, but only once the server has agreed', async () => {
    const app = await usedPhone();
    app.routes['DELETE /me'] = cut;
    await expect(
      app.phone.engine.account.deleteAccount(),
    ).rejects.toMatchObject({code: 'unreachable'});
    expect([status(app), app.records().length]).toEqual(['signedIn', 1]);

    app.routes['DELETE /me'] = () => ({appleRevoked: true});
    expect(await app.phone.engine.account.deleteAccount()).toEqual({
      appleRevoked: true,
    });
    expectCleared(app, 0);
  });
});

describe('push', () => {
  test('the token is registered, after a reconnect if need be', async () => {
    const app = await signedInPhone();
    await app.setOnline(false);
    await app.phone.emit('pushToken', {token: 'abc', environment: 'sandbox'});
    await app.setOnline(true);
    await app.setOnline(true);
    expect(app.sent('PUT /me/push-device').map(({json}) => json.token)).toEqual(
      ['abc', 'abc'],
    );
  });

  test('a tap opens its session, or Home', async () => {
    const {phone} = await signedInPhone();
    await phone.emit('push', {
      type: 'session',
      sessionId: 'unseen',
      opened: false,
    });
    await phone.emit('push', {
      type: 'session',
      sessionId: 'tapped',
      opened: true,
    });
    await phone.emit('push', {type: 'nudge', opened: true});
    expect(phone.opened).toEqual([['Feed', {sessionId: 'tapped'}], ['Home']]);
  });
});

test('a refused token says that unsent items wait for the next sign-in', async () => {
  const app = await signedInPhone({log: refuse('unauthorized')});
  await app.log();
  expect(status(app)).toBe('signedOut');
  expect(app.phone.toasts).toEqual([
    'You were signed out. Sign in again to send what is waiting',
  ]);
});
