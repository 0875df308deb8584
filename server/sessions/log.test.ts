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
