import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {rootCertificates} from 'node:tls';
import {CREDENTIALS} from '../testing/appleAccount';
import {processesPerTest} from '../testing/cliProcess';

const {run, newStorage, startLocal} = processesPerTest();

const settingsFor = ({dataDir, databaseUrl}) => {
  writeFileSync(join(dataDir, 'key.p8'), CREDENTIALS.privateKey);
  writeFileSync(join(dataDir, 'root.pem'), rootCertificates[0]);
  return {
    APPLE_BUNDLE_ID: CREDENTIALS.bundleId,
    APPLE_APP_ID: '1234567890',
    APPLE_TEAM_ID: CREDENTIALS.teamId,
    APPLE_KEY_ID: CREDENTIALS.keyId,
    APPLE_KEY_FILE: join(dataDir, 'key.p8'),
    APPLE_ROOT_CERT_FILE: join(dataDir, 'root.pem'),
    DATABASE_URL: databaseUrl,
  };
};

const serve = (storage, changes = {}) =>
  run(['serve', '--port', '0', '--data', storage.dataDir], {
    ...settingsFor(storage),
    ...changes,
  });

test('it names every setting that is missing or wrong', async () => {
  const storage = await newStorage();
  const {code, output} = await serve(storage, {
    APPLE_BUNDLE_ID: '',
    APPLE_APP_ID: 'abc',
    APPLE_KEY_ID: undefined,
    APPLE_KEY_FILE: __filename,
  }).ended;
  expect(code).toBe(1);
  expect(
    output
      .trim()
      .split('\n')
      .map(line => line.split(' ')[0]),
  ).toEqual([
    'APPLE_BUNDLE_ID',
    'APPLE_APP_ID',
    'APPLE_KEY_ID',
    'APPLE_KEY_FILE',
  ]);
});

test('it has no stand-ins, logs no secrets, stops cleanly and keeps local mode off its data', async () => {
  const storage = await newStorage();
  const local = await startLocal(storage);
  const pair = await local.pair();
  await local.stop('SIGTERM');
  const server = await serve(storage).serving();
  const ana = server.memberFor(pair.ana);

  expect((await server.request('GET', '/health')).body).toEqual({status: 'ok'});
  expect(
    (await server.request('GET', '/openapi.json')).body.paths,
  ).toHaveProperty(['/sessions/{id}/photo', 'post']);
  for (const path of ['/', '/local/pushes', '/local/clock']) {
    expect((await server.request('GET', path)).status).toBe(404);
  }
  expect(
    (
      await server.request('POST', '/auth/apple', {
        body: {identityToken: 'anyone'},
      })
    ).status,
  ).toBe(401);
  expect(
    (await ana.post('/subscription', {transaction: 'local:monthly'})).status,
  ).toBe(400);
  expect((await ana.say('a private word')).status).toBe(200);

  const {code, output} = await server.stop('SIGTERM');
  const lines = output.split('\n').filter(line => line.startsWith('{'));
  expect(code).toBe(0);
  expect(lines.map(line => JSON.parse(line))).toContainEqual(
    expect.objectContaining({route: '/messages', status: 200}),
  );
  expect(output).not.toContain('a private word');
  expect(output).not.toContain(ana.token);
  await expect(startLocal(storage)).rejects.toThrow('in use by `serve`');
});
