import {created, page, session, START} from '../../core/testing/answers';
import {
  cut,
  hang,
  heldRoute,
  JPEG,
  refuse,
  signedInPhone,
} from '../../core/testing/scriptedPhone';

const captions = requests =>
  requests.map(
    ({json, upload}) => (json ?? JSON.parse(upload.fields.session)).caption,
  );
const failing = (app, caption, fault) => request =>
  captions([request])[0] === caption ? fault() : app.usual.log(request);

describe('Submit', () => {
  test('sends nothing until the photo and the record are on disk, then sends at once', async () => {
    const app = await signedInPhone({log: hang});
    app.phone.onDisk = (operation, key, perform) =>
      key.startsWith('outbox/') ? app.time.wait(50).then(perform) : perform();
    let saved = false;
    void app.log().then(() => (saved = true));

    await app.time.advance(49);
    expect([saved, app.sent('log'), app.rows()]).toEqual([false, [], []]);
    await app.time.advance(1);
    expect(app.sent('log')).toMatchObject([{at: START + 50}]);
    expect(app.rows()).toMatchObject([
      {status: 'pending_upload', day: '2027-01-06', pending: {state: 'queued'}},
    ]);
    expect([...app.phone.files.values()]).toEqual([JPEG]);
    expect(app.phone.shots.size).toBe(0);
  });

  test.each(['writeFile', 'setItem'])(
    'rejects and keeps the shot when %s fails, so that it can be tried again',
    async failed => {
      const app = await signedInPhone();
      const shot = app.phone.shoot(JPEG);
      app.phone.onDisk = (operation, key, perform) =>
        operation === failed && !key.startsWith('persist:')
          ? Promise.reject(new Error('Disk full'))
          : perform();
      await expect(app.log('first', shot)).rejects.toThrow(
        'could not be saved',
      );
      await app.time.advance();
      expect([app.rows(), app.sent('log'), app.phone.files.size]).toEqual([
        [],
        [],
        0,
      ]);

      app.phone.onDisk = (_, __, perform) => perform();
      await app.log('first', shot);
      expect(app.rows()).toMatchObject([{status: 'counted'}]);
      expect([...app.phone.files.values()]).toEqual([JPEG]);
    },
  );

  test('refuses what the server would', async () => {
    const {phone, records} = await signedInPhone();
    const monday = {
      sport: 'Gym',
      caption: null,
      when: 'yesterday',
      loggedAt: Date.parse('2027-01-11T09:00:00Z'),
      photo: null,
    };
    await expect(phone.outbox().logSession(monday)).rejects.toMatchObject({
      code: 'week_closed',
    });
    await expect(phone.outbox().sendMessage('  ')).rejects.toThrow(
      'Message is required',
    );
    expect(records()).toEqual([]);
  });

  test.each(['answer', 'event'])(
    'gives one card and one photo address throughout when the %s comes first',
    async first => {
      const log = heldRoute();
      const app = await signedInPhone({log});
      await app.log();
      const look = () =>
        app.rows().map(row => [row.id, app.photos().read(row.photoKey).uri]);
      const before = look();
      const seen = [];
      app.phone.engine.store.subscribe(() => seen.push(look()));

      const sent = app.usual.log(app.sent('log')[0]);
      const steps = [
        () => app.finish(log.release(sent)),
        () => app.hear(created(sent)),
      ];
      for (const step of first === 'answer' ? steps : steps.reverse()) {
        await step();
        expect(app.rows()).toEqual([sent]);
      }
      expect(before[0][1]).toMatch(/^file:/);
      expect(seen).toEqual(seen.map(() => before));
      await app.relaunch();
      expect([look()[0][1], app.sent('photo'), app.records()]).toEqual([
        expect.stringMatching(/^file:/),
        [],
        [],
      ]);
    },
  );

  test('holds background time while sending, and a wake-up drains the queue with no socket', async () => {
    const app = await signedInPhone({log: hang});
    await app.log();
    expect(app.phone.holds).toBeGreaterThan(0);

    app.phone.active = false;
    app.server.reachable = app.phone.online = false;
    await app.relaunch();
    app.server.reachable = true;
    app.routes.log = app.usual.log;
    await app.phone.emit('wake');
    expect([
      app.phone.state().outbox.items,
      app.phone.holds,
      app.sockets.length,
    ]).toEqual([[], 0, 1]);
  });
});

describe('retries', () => {
  test.each([
    ['a cut', cut],
    ['a 503', refuse('try_again')],
    ['a 429', refuse('too_fast')],
    ["a Wi-Fi portal's page", () => ({status: 200, body: '<h1>Welcome</h1>'})],
    ["a proxy's 403", () => ({status: 403, body: '{}'})],
  ])(
    'follow %s after 1, 4 and 15 s; then the item steps aside for a minute',
    async (_, fault) => {
      const app = await signedInPhone();
      app.routes.log = failing(app, 'first', fault);
      await app.log('first');
      await app.log('second');
      await app.time.advance(79_999);
      expect(app.sent('log').map(({at}) => at - START)).toEqual([
        0, 1000, 5000, 20_000, 20_000,
      ]);
      expect(app.rows()).toMatchObject([
        {caption: 'first', pending: {state: 'stuck'}},
        {caption: 'second', status: 'counted'},
      ]);

      app.routes.log = app.usual.log;
      await app.time.advance(1);
      expect(app.rows()).toMatchObject([
        {caption: 'first', status: 'counted'},
        {caption: 'second'},
      ]);
    },
  );

  test('an attempt fails after 20 s without progress, however long it has run', async () => {
    const app = await signedInPhone({log: hang});
    await app.log();
    const [{onProgress, signal}] = app.sent('log');
    for (const fraction of [0.2, 0.4, 0.6]) {
      await app.time.advance(19_999);
      onProgress(fraction);
    }
    expect(app.phone.state().outbox.upload.fraction).toBe(0.6);
    await app.time.advance(19_999);
    expect(signal.aborted).toBe(false);
    await app.time.advance(1);
    expect(signal.aborted).toBe(true);
  });

  test('none is spent offline, and the order holds', async () => {
    const app = await signedInPhone();
    await app.setOnline(false);
    await app.log('first');
    await app.log('second');
    await app.time.advance(3_600_000);
    expect(app.phone.state().outbox.stuck).toEqual([]);
    expect(new Set(captions(app.sent('log')))).toEqual(new Set(['first']));
    await app.setOnline(true);
    expect(app.rows()).toMatchObject([
      {caption: 'second', status: 'counted'},
      {caption: 'first', status: 'counted'},
    ]);
  });

  test('a phone that wrongly believes that it is offline still sends', async () => {
    const app = await signedInPhone();
    app.phone.setOnline(false);
    await app.log();
    expect(app.rows()).toMatchObject([{status: 'counted'}]);
  });

  test.each([
    ['a tap', app => app.phone.outbox().retry(app.rows()[0].id)],
    ['foreground', app => app.phone.setActive(true)],
    ['a wake-up', app => app.phone.emit('wake')],
    ['a reconnect', app => app.sockets.at(-1).drop()],
  ])('%s starts a new round', async (_, trigger) => {
    const app = await signedInPhone({log: cut});
    await app.log();
    await app.time.advance(20_000);
    app.routes.log = app.usual.log;
    trigger(app);
    await app.time.advance(1000);
    expect(app.rows()).toMatchObject([{status: 'counted'}]);
  });

  test('stalling items cannot keep a good one waiting for ever', async () => {
    const app = await signedInPhone({log: hang});
    await app.log('first');
    await app.log('second');
    await app.log('third');
    await app.phone.outbox().sendMessage('Hello');
    await app.time.advance(300_000);
    expect(app.sent('message')).toHaveLength(1);
  });
});

describe('an item that cannot be sent', () => {
  test('shows the refusal, also after a relaunch, keeps its photo, and lets others pass', async () => {
    const app = await signedInPhone();
    app.routes.log = failing(app, 'first', refuse('duo_ended'));
    await app.log('first');
    await app.log('second', null);
    await app.relaunch();
    await app.time.advance(600_000);
    expect(captions(app.sent('log'))).toEqual(['first', 'second']);
    expect(app.rows()[0].pending).toEqual({
      state: 'refused',
      problem: 'The duo that it was for has ended',
    });
    expect(app.phone.files.size).toBe(1);
  });

  test('fails alone when its file is missing', async () => {
    const app = await signedInPhone();
    await app.setOnline(false);
    await app.log('first');
    app.phone.files.clear();
    await app.log('second');
    await app.setOnline(true);
    expect(app.rows()).toMatchObject([
      {pending: {problem: 'The photo is no longer on this phone'}},
      {status: 'counted'},
    ]);
  });

  test('is deleted on the server too, and its upload stopped', async () => {
    const app = await signedInPhone({log: hang});
    await app.log();
    const [{id}] = app.rows();
    await app.finish(app.phone.outbox().remove('session', id));
    expect(app.sent('log')[0].signal.aborted).toBe(true);
    expect(app.sent('delete')).toMatchObject([{path: `/sessions/${id}`}]);
    await app.hear(created(session(2, {id, userId: 'ana'})));
    expect([app.rows(), app.records(), app.phone.files.size]).toEqual([
      [],
      [],
      0,
    ]);
  });
});

test('a new reaction replaces a queued one, and shows at once', async () => {
  const app = await signedInPhone({page: () => page([session(1)])});
  await app.setOnline(false);
  await app.phone.outbox().react('session-1', '🔥');
  await app.finish(app.phone.outbox().react('session-1', '💪'));
  expect(app.rows()[0].reactions).toEqual([{userId: 'ana', emoji: '💪'}]);
  app.requests.length = 0;
  await app.setOnline(true);
  expect(app.sent('react')).toMatchObject([{json: {emoji: '💪'}}]);
  expect(app.records()).toEqual([]);
});

describe('storage', () => {
  test.each([
    ['fails', () => Promise.reject(new Error('Locked'))],
    ['is slow', (time, perform) => time.wait(8000).then(perform)],
  ])(
    'a read that %s loses nothing, blocks no Submit and keeps the order',
    async (_, read) => {
      const app = await signedInPhone({log: hang});
      await app.log('first');
      app.routes.log = app.usual.log;
      app.phone.onDisk = (operation, _key, perform) =>
        operation === 'getAllKeys' ? read(app.time, perform) : perform();
      await app.relaunch();
      await app.time.advance(1000);
      await app.log('second');
      await app.time.advance(6000);
      expect([
        app.records().length,
        app.phone.files.size,
        app.sent('log').length,
      ]).toEqual([2, 2, 1]);

      app.phone.onDisk = (_operation, _key, perform) => perform();
      await app.time.advance(6000);
      expect(app.rows()).toMatchObject([
        {caption: 'second', status: 'counted'},
        {caption: 'first', status: 'counted'},
      ]);
    },
  );

  test.each(['{"format":1,"it', '{"format":2,"item":{}}'])(
    'the record %s is left as it is, with its photo',
    async text => {
      const app = await signedInPhone({log: hang});
      await app.log('first');
      await app.log('second');
      const [damaged] = app.records();
      app.phone.storage.set(damaged, text);
      app.routes.log = app.usual.log;
      await app.relaunch();
      expect(app.rows()).toMatchObject([
        {caption: 'second', status: 'counted'},
      ]);
      expect([
        app.phone.storage.get(damaged),
        app.phone.files.size,
        app.phone.crashes.length,
      ]).toEqual([text, 2, 1]);
    },
  );
});
