import {REACTIONS} from '@workout-partner/domain';
import fc from 'fast-check';
import {page, session} from '../../core/testing/answers';
import {
  cut,
  hang,
  refuse,
  signedInPhone,
} from '../../core/testing/scriptedPhone';

const RUNS = {seed: 4, numRuns: 100};

const steps = fc.array(
  fc.oneof(
    fc.constantFrom(
      ...[
        'photo',
        'honour',
        'message',
        'discard',
        'relaunch',
        'offline',
        'online',
      ].map(name => ({name})),
    ),
    fc.record({
      name: fc.constant('react'),
      emoji: fc.constantFrom(...REACTIONS, null),
    }),
    fc.record({
      name: fc.constant('wait'),
      ms: fc.constantFrom(500, 5000, 30_000),
    }),
  ),
  {maxLength: 25, size: 'max'},
);
const faults = fc.array(
  fc.constantFrom('none', 'cut', 'stall', 'busy', 'lostAnswer'),
  {maxLength: 30, size: 'max'},
);

/** Plays the steps against a server that meets each write with the next fault, then lets the queue drain. */
const play = async (script, faultsToCome, afterEachStep = _app => {}) => {
  const app = await signedInPhone({page: () => page([session(1)])});
  const {phone, time} = app;
  const coming = [...faultsToCome];
  const asked = {posts: [], deleted: [], emoji: null, steppedAside: new Set()};
  const stored = {posts: [], deleted: [], emoji: null, overlaps: 0};

  const store = {
    log: ({json, path}) => stored.posts.push(json?.id ?? path.split('/')[2]),
    message: ({json}) => stored.posts.push(json.id),
    react: ({json}) => (stored.emoji = json.emoji),
    delete: ({path}) => stored.deleted.push(path.split('/')[2]),
  };
  let stalled;
  for (const [route, keep] of Object.entries(store)) {
    app.routes[route] = request => {
      stored.overlaps += Number(
        stalled?.engine === phone.engine && !stalled.signal.aborted,
      );
      const fault = coming.shift() ?? 'none';
      if (fault === 'none' || fault === 'lostAnswer') {
        keep(request);
      } else if (fault === 'stall') {
        stalled = {engine: phone.engine, signal: request.signal};
      }
      return {
        none: app.usual[route],
        cut,
        stall: hang,
        busy: refuse('try_again'),
        lostAnswer: cut,
      }[fault]?.(request);
    };
  }

  const watch = ({store: redux}) =>
    redux.subscribe(() =>
      redux.getState().outbox.stuck.forEach(id => asked.steppedAside.add(id)),
    );
  const post = async saving => {
    await app.finish(saving);
    asked.posts.push(
      app
        .rows()
        .find(({id, userId}) => userId === 'ana' && !asked.posts.includes(id))
        .id,
    );
  };
  const actions = {
    photo: () => post(app.log()),
    honour: () => post(app.log('honour', null)),
    message: () => post(phone.outbox().sendMessage('Hello')),
    react: ({emoji}) =>
      phone.outbox().react('session-1', (asked.emoji = emoji)),
    async discard() {
      const row = app.rows().find(({pending}) => pending);
      await (row &&
        asked.deleted.push(row.id) &&
        phone.outbox().remove(row.type, row.id));
    },
    relaunch: () => app.relaunch().then(() => watch(phone.engine)),
    offline: () => app.setOnline(false),
    online: () => app.setOnline(true),
    wait: ({ms}) => time.advance(ms),
  };

  watch(phone.engine);
  for (const step of script) {
    await app.finish(actions[step.name](step));
    afterEachStep(app);
  }
  await app.setOnline(true);
  coming.length = 0;
  await time.advance(120_000);
  return {app, asked, stored};
};

test('whatever was queued reaches the server, one request at a time, and leaves the phone', () =>
  fc.assert(
    fc.asyncProperty(steps, faults, async (script, faultsToCome) => {
      const {app, asked, stored} = await play(script, faultsToCome);
      const standing = ({posts, deleted}) =>
        new Set(posts.filter(id => !deleted.includes(id)));
      expect(standing(stored)).toEqual(standing(asked));
      expect(new Set(stored.deleted)).toEqual(new Set(asked.deleted));
      expect([stored.emoji, stored.overlaps]).toEqual([asked.emoji, 0]);
      expect([
        app.records(),
        app.phone.state().outbox.items,
        app.phone.holds,
      ]).toEqual([[], [], 0]);
    }),
    RUNS,
  ));

test('only an item that spent its retries arrives out of order', () =>
  fc.assert(
    fc.asyncProperty(steps, faults, async (script, faultsToCome) => {
      const {asked, stored} = await play(script, faultsToCome);
      const ordered = ids =>
        [...new Set(ids)].filter(
          id => !asked.steppedAside.has(id) && !asked.deleted.includes(id),
        );
      expect(ordered(stored.posts)).toEqual(ordered(asked.posts));
    }),
    RUNS,
  ));

test('at every step the queue is on disk, with its photos and no path, and no card shows twice', () =>
  fc.assert(
    fc.asyncProperty(steps, faults, async (script, faultsToCome) => {
      await play(script, faultsToCome, ({phone, records, rows}) => {
        const {items} = phone.state().outbox;
        const onDisk = records().map(
          key => JSON.parse(phone.storage.get(key)).item,
        );
        expect(onDisk.sort((a, b) => a.order - b.order)).toEqual(items);
        expect(JSON.stringify(onDisk)).not.toContain('file:');
        expect(
          items.filter(
            item => item.photo && !phone.files.has(`ana.${item.id}.jpg`),
          ),
        ).toEqual([]);
        expect(new Set(rows().map(row => row.id)).size).toBe(rows().length);
      });
    }),
    RUNS,
  ));
