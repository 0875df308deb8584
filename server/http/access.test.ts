import {randomUUID} from 'node:crypto';
import {everyRow, fillDuo} from '../testing/fullDuo';
import {plainJpeg} from '../testing/images';
import {serversPerTest} from '../testing/testServer';

const start = serversPerTest();

const OPEN_ROUTES = [
  'GET /openapi.json',
  'POST /auth/apple',
  'POST /apple/account-events',
  'POST /apple/store-notifications',
];

/** Each route aimed at the duo's data, with the status that a stranger and an ex-partner get. */
const ROUTES = {
  'GET /home': [200, 200, who => who.get('/home')],
  'GET /feed': [404, 200, (who, {duoId}) => who.get(`/feed?duoId=${duoId}`)],
  'GET /photos/{photoKey}': [
    404,
    200,
    (who, {photoKey}) => who.get(`/photos/${photoKey}`),
  ],
  'GET /weeks/{isoWeek}': [
    404,
    200,
    (who, {duoId}) => who.get(`/weeks/2027-W01?duoId=${duoId}`),
  ],
  'GET /duos/past': [200, 200, who => who.get('/duos/past')],
  'GET /trophies': [402, 402, who => who.get('/trophies')],
  'GET /places': [200, 200, who => who.get('/places')],
  'POST /sessions/{id}/photo': [
    404,
    409,
    (who, {duoId}) => who.logPhoto({duoId}),
  ],
  'POST /sessions': [404, 409, (who, {duoId}) => who.logHonour({duoId})],
  'POST /sessions/{id}/validate': [
    404,
    409,
    (who, {sessionId}) => who.post(`/sessions/${sessionId}/validate`),
  ],
  'POST /sessions/{id}/reject': [
    404,
    409,
    (who, {sessionId}) => who.post(`/sessions/${sessionId}/reject`),
  ],
  'PUT /sessions/{id}/reaction': [
    404,
    409,
    (who, {sessionId}) =>
      who.put(`/sessions/${sessionId}/reaction`, {emoji: '💪'}),
  ],
  'DELETE /sessions/{id}': [
    404,
    409,
    (who, {sessionId}) => who.delete(`/sessions/${sessionId}`),
  ],
  'POST /messages': [
    404,
    409,
    (who, {duoId}) =>
      who.post('/messages', {id: randomUUID(), duoId, text: 'hi'}),
  ],
  'DELETE /messages/{id}': [
    404,
    409,
    (who, {messageId}) => who.delete(`/messages/${messageId}`),
  ],
  'POST /nudges': [409, 409, who => who.post('/nudges')],
  'POST /forfeits': [409, 409, who => who.post('/forfeits', {text: 'Wash up'})],
  'POST /forfeits/{id}/accept': [
    409,
    409,
    (who, {forfeitId}) => who.post(`/forfeits/${forfeitId}/accept`),
  ],
  'POST /weeks/{isoWeek}/forfeit-done': [
    409,
    409,
    who => who.post('/weeks/2027-W01/forfeit-done'),
  ],
  'PUT /duos/reward': [
    409,
    409,
    who => who.put('/duos/reward', {text: 'Pizza'}),
  ],
  'PUT /places/{id}': [
    402,
    402,
    (who, {placeId}) =>
      who.put(`/places/${placeId}`, {label: 'Here', lat: 0, lng: 0}),
  ],
  'DELETE /places/{id}': [
    204,
    204,
    (who, {placeId}) => who.delete(`/places/${placeId}`),
  ],
  'POST /duos/join': [
    409,
    409,
    (who, {code}) => who.post('/duos/join', {code}),
  ],
  'POST /duos': [200, 200, who => who.post('/duos')],
  'POST /duos/leave': [204, 204, who => who.post('/duos/leave')],
  'PATCH /me': [200, 200, who => who.patch('/me', {weeklyGoal: 7})],
  'POST /me/avatar': [200, 200, async who => who.setAvatar(await plainJpeg())],
  'PUT /me/push-device': [
    204,
    204,
    who =>
      who.put('/me/push-device', {
        token: 'ab'.repeat(32),
        environment: 'sandbox',
      }),
  ],
  'POST /subscription': [
    200,
    200,
    who => who.post('/subscription', {transaction: 'local:monthly'}),
  ],
  'POST /auth/sign-out': [204, 204, who => who.post('/auth/sign-out')],
  // The token has just ended.
  'DELETE /me': [401, 401, who => who.delete('/me')],
};

/** Ana has left Ben and paired with Cy. */
const afterABreakUp = async () => {
  const server = await start();
  const {ana, ben} = await fillDuo(server);
  const targetsOf = async () => {
    const {body: session} = await ana.logHonour();
    const {body: photo} = await ana.logPhoto();
    const {proposal} = (await ana.post('/forfeits', {text: 'Cook'})).body;
    const [place] = (await ana.get('/places')).body.places;
    return {
      duoId: ana.duoId,
      sessionId: session.id,
      messageId: (await ana.say('Hello')).body.id,
      photoKey: photo.photoKey,
      forfeitId: proposal.id,
      placeId: place.id,
    };
  };
  const former = await targetsOf();
  await ana.post('/duos/leave');
  const cy = await server.signIn();
  const {code} = await server.join(ana, cy);
  return {
    server,
    ana,
    ben,
    cy,
    former: {...former, code},
    present: {...(await targetsOf()), code},
  };
};

const tryEveryRoute = async (who, targets) => {
  const statuses = {};
  for (const [route, [, , call]] of Object.entries(ROUTES)) {
    statuses[route] = (await call(who, targets)).status;
  }
  return statuses;
};

const expected = pick =>
  Object.fromEntries(
    Object.entries(ROUTES).map(([route, row]) => [route, pick(row)]),
  );

const anasRows = async (server, ana) =>
  Object.values(await everyRow(server.context.database.db))
    .flat()
    .map(row => JSON.stringify(row))
    .filter(row => row.includes(ana.id))
    .sort();

test('the table holds every route', async () => {
  const {paths} = (await (await start()).request('GET', '/openapi.json')).body;
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(method => `${method.toUpperCase()} ${path}`),
  );
  expect([...Object.keys(ROUTES), ...OPEN_ROUTES].sort()).toEqual(
    routes.sort(),
  );
});

test.each([undefined, 'not-a-token'])(
  'with the token %s every route is a 401',
  async token => {
    const {server, present} = await afterABreakUp();
    expect(
      await tryEveryRoute(server.memberFor({id: '', token}), present),
    ).toEqual(expected(() => 401));
  },
);

test.each([
  ['a stranger', ({server}) => server.signIn(), 'present', 0],
  ['an ex-partner, in the new duo,', ({ben}) => ben, 'present', 0],
  ['an ex-partner, in their former duo,', ({ben}) => ben, 'former', 1],
])('%s changes nothing of a member', async (_, choose, duo, column) => {
  const world = await afterABreakUp();
  const before = await anasRows(world.server, world.ana);
  expect(await tryEveryRoute(await choose(world), world[duo])).toEqual(
    expected(row => row[column]),
  );
  expect(await anasRows(world.server, world.ana)).toEqual(before);
});

test("a new partner sees nothing of the former duo, and only a present partner sees one's avatar", async () => {
  const {ana, ben, cy, former} = await afterABreakUp();
  const {avatarUrl} = (await ana.home()).me;
  const statusOf = async (who, path) => (await who.get(path)).status;
  expect(await statusOf(cy, `/feed?duoId=${former.duoId}`)).toBe(404);
  expect(await statusOf(cy, `/photos/${former.photoKey}`)).toBe(404);
  expect(await statusOf(cy, '/weeks/2027-W01')).toBe(404);
  expect((await cy.post(`/forfeits/${former.forfeitId}/accept`)).status).toBe(
    404,
  );
  expect([
    await statusOf(cy, avatarUrl),
    await statusOf(ben, avatarUrl),
  ]).toEqual([200, 404]);
});
