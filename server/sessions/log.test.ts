import {randomUUID} from 'node:crypto';
import {photoFilesIn} from '../testing/disk';
import {serversPerTest} from '../testing/testServer';

const start = serversPerTest();

test('a photo session reaches the partner whole: event, push, feed and photo', async () => {
  const server = await start();
  const {ana, ben} = await server.pair();
  const live = await ben.listen();

  const {status, body: session} = await ana.logPhoto({caption: '  Hills 🏃‍♀️ '});

  expect(status).toBe(200);
  expect(session).toMatchObject({
    day: '2027-01-06',
    status: 'counted',
    caption: 'Hills 🏃‍♀️',
    extra: false,
    late: false,
  });
  expect(await live.next('session.created')).toMatchObject({
    session,
    members: [
      {id: ana.id, done: 1, goal: 3},
      {id: ben.id, done: 0, goal: 2},
    ],
  });
  expect((await ben.feed()).items).toEqual([session]);
  expect((await ben.home()).partnerPhoto).toEqual(session);
  expect(await server.pushes('session')).toMatchObject([
    {userId: ben.id, payload: {sessionId: session.id}},
  ]);
  const photo = await ben.get(`/photos/${session.photoKey}`);
  expect(photo.headers.get('content-type')).toBe('image/jpeg');
  expect(photo.headers.get('cache-control')).toContain('private');
  expect(photo.headers.get('vary')).toBe('Authorization');
});

test('simultaneous repeats give one session, one file, one event and one push', async () => {
  const server = await start();
  const {ana, ben} = await server.pair();
  const live = await ben.listen();
  const id = randomUUID();

  const answers = await Promise.all(
    [id, id.toUpperCase(), id, id, id].map(each => ana.logPhoto({id: each})),
  );

  answers.forEach(answer => expect(answer.body).toEqual(answers[0].body));
  expect((await ben.feed()).items).toHaveLength(1);
  expect(await photoFilesIn(server.photoDir)).toHaveLength(1);
  expect(await live.all('session.created')).toHaveLength(1);
  expect(await server.pushes('session')).toHaveLength(1);
});

test("the day is the duo's, wherever the member is", async () => {
  const server = await start({now: '2027-01-06T11:30:00Z'});
  const {ben} = await server.pair(
    {timezone: 'pacific/auckland'},
    {timezone: 'America/Los_Angeles'},
  );
  expect((await ben.logPhoto()).body.day).toBe('2027-01-07');
});

test('a second session that day is an extra, and counts once the first is deleted', async () => {
  const server = await start();
  const {ana, ben} = await server.pair();
  const {body: first} = await ana.logPhoto();
  const {body: second} = await ana.logPhoto();
  expect(second).toMatchObject({status: 'counted', extra: true});
  expect(await ana.done()).toBe(1);

  await ana.delete(`/sessions/${first.id}`);
  expect((await ben.feed()).items).toMatchObject([
    {id: second.id, extra: false},
  ]);
  expect(await ana.done()).toBe(1);
  expect(await photoFilesIn(server.photoDir)).toHaveLength(1);
  expect((await ben.get(`/photos/${first.photoKey}`)).status).toBe(404);

  await ana.delete(`/sessions/${second.id}`);
  expect(await ana.done()).toBe(0);
});

test('a deleted session never comes back, whichever arrives first', async () => {
  const server = await start();
  const {ana, ben} = await server.pair();
  const [after, before, ...together] = Array.from({length: 12}, () =>
    randomUUID(),
  );
  await ana.logPhoto({id: after});
  await ana.delete(`/sessions/${after}`);
  await ana.delete(`/sessions/${before}`);
  await Promise.all(
    together.flatMap(id => [
      ana.logPhoto({id}),
      server.now().then(() => ana.delete(`/sessions/${id}`)),
    ]),
  );

  expect((await ana.logPhoto({id: after})).body).toEqual({
    id: after,
    deleted: true,
  });
  expect((await ana.logHonour({id: before})).body).toEqual({
    id: before,
    deleted: true,
  });
  expect((await ben.feed()).items).toEqual([]);
  expect(await photoFilesIn(server.photoDir)).toEqual([]);
});

test('the partner can neither take over nor delete a session', async () => {
  const {ana, ben} = await (await start()).pair();
  const {body: session} = await ana.logPhoto();
  expect((await ben.logPhoto({id: session.id})).body.code).toBe('id_taken');
  expect((await ben.delete(`/sessions/${session.id}`)).body.code).toBe(
    'not_author',
  );
  expect((await ana.feed()).items).toEqual([session]);
});

test('a session is judged when it was logged', async () => {
  const server = await start();
  const {ana} = await server.pair();
  expect((await ana.logPhoto({when: 'yesterday'})).body.code).toBe(
    'before_pairing',
  );

  await server.moveClock('2027-01-09T10:00:00Z');
  expect(
    (await ana.logPhoto({loggedAt: '2027-01-06T20:00+01:00'})).body.day,
  ).toBe('2027-01-06');
  expect((await ana.logPhoto({when: 'yesterday'})).body.day).toBe('2027-01-08');
  expect(
    (await ana.logPhoto({loggedAt: '2031-01-01T00:00:00Z'})).body.day,
  ).toBe('2027-01-09');
  expect(await ana.done()).toBe(3);

  await server.moveClock('2027-01-11T10:00:00Z');
  expect((await ana.logPhoto({when: 'yesterday'})).body.code).toBe(
    'week_closed',
  );
  expect(await photoFilesIn(server.photoDir)).toHaveLength(3);
});

test('logging needs a complete duo, and an item never moves to a new one', async () => {
  const server = await start();
  const {ana, duo} = await server.pair();
  await ana.post('/duos/leave');
  const {body: waiting} = await ana.post('/duos');
  expect((await ana.logPhoto({duoId: waiting.id})).body.code).toBe('no_duo');
  expect((await ana.logPhoto({duoId: duo.id})).body.code).toBe('duo_ended');
});
