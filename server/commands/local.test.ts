import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {readdirSync} from 'node:fs';
import {get, request} from 'node:http';
import {processesPerTest} from '../testing/cliProcess';
import {everythingSeenBy, fillDuo} from '../testing/fullDuo';

const {run, newStorage, startLocal} = processesPerTest();

test('a restart loses nothing, and the clock does not go back', async () => {
  const storage = await newStorage();
  const first = await startLocal(storage);
  const {ben} = await fillDuo(first);
  const before = await everythingSeenBy(ben);
  await ben.listen();
  expect((await first.stop('SIGTERM')).code).toBe(0);

  const second = await startLocal(storage);
  expect(await everythingSeenBy(second.memberFor(ben))).toEqual(before);
  expect(await second.now()).toMatch(/^2027-01-13/);
});

test('every session that was acknowledged survives kill -9, with its photo', async () => {
  const storage = await newStorage();
  const first = await startLocal(storage);
  const {ana, ben} = await first.pair();
  const acknowledged = [];
  await Promise.allSettled(
    Array.from({length: 28}, async () => {
      if (acknowledged.push((await ana.logPhoto()).body.id) === 10) {
        await first.stop('SIGKILL');
      }
    }),
  );

  const partner = (await startLocal(storage)).memberFor(ben);
  const {items} = await partner.feed();
  expect(acknowledged.length).toBeGreaterThanOrEqual(10);
  expect(items.map(item => item.id)).toEqual(
    expect.arrayContaining(acknowledged),
  );
  for (const {photoKey} of items) {
    expect((await partner.get(`/photos/${photoKey}`)).status).toBe(200);
  }
});

test('--memory writes nothing to the data folder', async () => {
  const {dataDir} = await newStorage();
  const server = await run([
    'local',
    '--memory',
    '--port',
    '0',
    '--data',
    dataDir,
  ]).serving();
  const {ana} = await server.pair();
  expect((await ana.logPhoto()).status).toBe(200);
  expect(readdirSync(dataDir)).toEqual([]);
});

test('on loopback it answers only to its own name', async () => {
  const {url} = await run(['local', '--memory', '--port', '0']).serving();
  const statusFor = async host =>
    (await once(get(`${url}/local/clock`, {headers: {host}}), 'response'))[0]
      .statusCode;
  expect(await statusFor('localhost:3000')).toBe(200);
  expect(await statusFor('[::1]:3000')).toBe(200);
  expect(await statusFor('elsewhere.example')).toBe(400);
});

test.each([
  [['local', '--port', 'eighty'], '--port must be a number'],
  [['local', '--now', 'tomorrow'], '--now must be an ISO 8601 time'],
  [['local', '--colour'], "Unknown option '--colour'"],
  [['launch'], 'Usage:'],
])('%j is refused by name', async (args, wording) => {
  const {code, output} = await run(args).ended;
  expect(code).not.toBe(0);
  expect(output).toContain(wording);
});

test('oversized, deeply nested and flooding requests are refused under a memory cap', async () => {
  const server = await run(['local', '--memory', '--port', '0'], {
    NODE_OPTIONS: '--max-old-space-size=128',
  }).serving();
  const {ana, ben} = await server.pair();
  const announce = async (path, type) => {
    const headers = {
      authorization: `Bearer ${ana.token}`,
      'content-type': type,
      'content-length': 2 ** 31,
    };
    const sending = request(server.url + path, {method: 'POST', headers}).on(
      'error',
      () => {},
    );
    sending.write('{');
    const [response] = await once(sending, 'response');
    sending.destroy();
    return response.statusCode;
  };
  expect(await announce('/messages', 'application/json')).toBe(413);
  expect(
    await announce(
      `/sessions/${randomUUID()}/photo`,
      'multipart/form-data; boundary=x',
    ),
  ).toBe(413);

  const nested = `{"text":${'['.repeat(30_000)}${']'.repeat(30_000)}}`;
  const statuses = new Set();
  for (let round = 0; round < 14; round++) {
    const answers = await Promise.all(
      Array.from({length: 50}, () => ana.post('/messages', nested)),
    );
    answers.forEach(({status}) => statuses.add(status));
  }
  expect(statuses).toEqual(new Set([400, 429]));
  expect((await ben.logPhoto()).status).toBe(200);
});
