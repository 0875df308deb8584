import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {photoFilesIn} from '../testing/disk';
import {everyRow, fillDuo} from '../testing/fullDuo';
import {serversPerTest} from '../testing/testServer';

const start = serversPerTest();
const ANAS_WORDS = /Ana (says|wants|gym|ball|did|was)/;

test("deleting an account leaves none of its photos or text, and the partner's own", async () => {
  const server = await start();
  const {ana, ben} = await fillDuo(server);
  const live = await ana.listen();
  const stored = async () =>
    JSON.stringify(await everyRow(server.context.database.db));
  expect(await stored()).toMatch(ANAS_WORDS);

  expect((await ana.delete('/me')).status).toBe(200);

  expect(await stored()).not.toMatch(/Ana[ "]|🔥/);
  const files = readdirSync(server.dataDir, {withFileTypes: true}).filter(
    entry => entry.isFile(),
  );
  expect(
    files
      .map(({name}) => readFileSync(join(server.dataDir, name), 'latin1'))
      .join(),
  ).not.toMatch(ANAS_WORDS);
  expect(photoFilesIn(server.photoDir)).toHaveLength(2);
  expect(await live.closed).toBe(4401);
  expect((await ana.get('/home')).status).toBe(401);

  expect((await ben.home()).duo).toBeNull();
  const {items} = await ben.feed(`?duoId=${ben.duoId}`);
  expect(items.map(item => item.caption ?? item.text).filter(Boolean)).toEqual([
    'Ben was here',
    'Ben did it 💪',
  ]);
  expect(
    (await ben.get(`/weeks/2027-W01?duoId=${ben.duoId}`)).body.results,
  ).toMatchObject([{displayName: '', done: 1}, {done: 2}]);
});

test.each([
  ['present', false],
  ['former', true],
])(
  'a %s partner who catches up learns what a deletion erased',
  async (_, leavesFirst) => {
    const server = await start();
    const {ana, ben, duo} = await server.pair();
    const {body: anas} = await ana.logPhoto({caption: 'At the gym'});
    const {body: bens} = await ben.logPhoto();
    const {body: message} = await ana.say('Hello');
    await ben.say('Hello yourself');
    await ana.put(`/sessions/${bens.id}/reaction`, {emoji: '🔥'});
    if (leavesFirst) {
      await ana.post('/duos/leave');
    }
    const {cursor} = await ben.feed(`?duoId=${duo.id}`);

    await ana.delete('/me');

    expect(await ben.feed(`?duoId=${duo.id}&since=${cursor}`)).toMatchObject({
      items: [
        {id: bens.id, photoKey: bens.photoKey, reactions: []},
        {id: anas.id, photoKey: null, caption: null},
      ],
      removed: [message.id],
    });
  },
);

test('the same Apple ID starts afresh after a deletion', async () => {
  const server = await start();
  const first = await server.signIn('ana', {displayName: 'Ana'});
  await first.delete('/me');
  const {me} = await (await server.signIn('ana')).home();
  expect(me.id).not.toBe(first.id);
  expect(me.displayName).toBe('');
});

test('a token ends after a year unused, and use keeps it', async () => {
  const server = await start();
  const [idle, busy] = [await server.signIn(), await server.signIn()];
  await server.moveClock('2027-07-01T00:00:00Z');
  await busy.home();
  await server.moveClock('2028-01-08T00:00:00Z');
  expect([
    (await idle.get('/home')).status,
    (await busy.get('/home')).status,
  ]).toEqual([401, 200]);
});
