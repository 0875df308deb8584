import {randomUUID} from 'node:crypto';
import {serversPerTest} from '../testing/testServer';

const start = serversPerTest();

const form = fields => {
  const data = new FormData();
  Object.entries(fields).forEach(([name, value]) => data.set(name, value));
  return data;
};
const upload = `/sessions/${randomUUID()}/photo`;

test('a malformed request gets a 4xx that names the cause, and stores nothing', async () => {
  const server = await start();
  const {ana} = await server.pair();
  const cases = [
    [ana.patch('/me', '{"displayName":'), 400, 'not valid JSON'],
    [ana.patch('/me', '{"__proto__":{"weeklyGoal":1}}'), 400, 'not valid JSON'],
    [ana.patch('/me'), 400, 'body'],
    [ana.patch('/me', {displayName: ' \u200b '}), 400, 'Name is required'],
    [ana.patch('/me', {displayName: 'a\0b'}), 400, 'NUL'],
    [ana.patch('/me', {displayName: '🏋️‍♀️'.repeat(31)}), 400, 'at most 30'],
    [ana.patch('/me', {weeklyGoal: 8}), 400, 'weeklyGoal'],
    [ana.patch('/me', {weeklyGoal: '3'}), 400, 'weeklyGoal'],
    [ana.patch('/me', {timezone: 'constructor'}), 400, 'IANA'],
    [ana.say('x'.repeat(501)), 400, 'at most 500'],
    [ana.say('x'.repeat(70_000)), 413, '64 KB'],
    [ana.logHonour({id: '7'}), 400, 'id: must be a UUID'],
    [ana.logHonour({loggedAt: '06/01/2027'}), 400, 'loggedAt'],
    [
      ana.logHonour({loggedAt: '0001-01-01T00:00:00+14:00'}),
      409,
      'before you paired',
    ],
    [ana.logPhoto({when: 'tomorrow'}), 400, 'when'],
    [ana.logPhoto({cameraMode: 'none'}), 400, 'cameraMode'],
    [ana.post(upload, {}), 400, 'multipart'],
    [ana.post(upload, form({session: '{}'})), 400, 'photo'],
    [ana.post(upload, form({photo: new Blob(['x'])})), 400, 'session'],
    [
      ana.post(upload, form({session: '{', photo: new Blob(['x'])})),
      400,
      'session: must be JSON',
    ],
    [ana.get('/weeks/2027-W53'), 400, 'isoWeek'],
    [ana.get('/photos/%00'), 404, 'Not found'],
    [ana.get('/photos/%zz'), 400, 'url'],
    [ana.get('/nowhere'), 404, 'No such route'],
    [
      server.request('PATCH', '/me', {
        token: ana.token,
        body: 'x',
        headers: {'content-type': 'text/plain'},
      }),
      400,
      'application/json',
    ],
    [
      server.request('POST', upload, {
        token: ana.token,
        body: 'x',
        headers: {'content-type': 'multipart/form-data'},
      }),
      400,
      'Boundary',
    ],
  ];
  for (const [answer, status, wording] of cases) {
    expect(await answer).toMatchObject({
      status,
      body: {
        code: expect.any(String),
        message: expect.stringContaining(wording),
      },
    });
  }
  expect((await ana.feed()).items).toEqual([]);
  expect((await ana.home()).me).toMatchObject({
    displayName: 'Ana',
    weeklyGoal: 3,
    timezone: 'UTC',
  });
});

test('a POST labelled as JSON needs no body when the route takes none', async () => {
  const ana = await (await start()).signIn();
  expect((await ana.post('/duos', '')).status).toBe(200);
});

test.each([
  'application/json',
  'application/x-www-form-urlencoded',
  'text/plain',
])('a POST without a body may be labelled %s', async type => {
  const server = await start();
  const {token} = await server.signIn();
  const {body} = await server.request('POST', '/duos', {
    token,
    headers: {'content-type': type},
  });
  expect(body.status).toBe('waiting');
});

test('half an emoji is stored as it is answered, and a whole one is kept', async () => {
  const server = await start();
  const {ana} = await server.pair();
  const {body} = await ana.say('💪\ud83d!');
  expect(body.text).toBe('💪\ufffd!');
  expect((await ana.feed()).items).toEqual([body]);
});
