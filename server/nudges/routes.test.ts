import {serversPerTest} from '../testing/testServer';

const start = serversPerTest();

test('a nudge needs a partner behind pace, and goes once a day however it is tapped', async () => {
  const server = await start();
  const {ana, ben} = await server.pair();
  const live = await ben.listen();
  expect((await ana.post('/nudges')).body.code).toBe('on_pace');

  await server.moveClock('2027-01-07T09:00:00Z');
  const answers = await Promise.all(
    [1, 2, 3, 4].map(() => ana.post('/nudges')),
  );
  expect(answers.map(answer => answer.body.message).sort()).toEqual([
    ...Array(3).fill('Already nudged today'),
    undefined,
  ]);
  expect(await server.pushes('nudge')).toMatchObject([{userId: ben.id}]);
  expect(await live.all('nudge')).toMatchObject([
    {fromUserId: ana.id, toUserId: ben.id},
  ]);
  expect((await ben.post('/nudges')).status).toBe(204);

  await server.moveClock('2027-01-08T00:00:01Z');
  expect((await ana.post('/nudges')).status).toBe(204);
});

test("a nudge that reached no one does not use up the day's", async () => {
  const server = await start();
  const {ana, ben} = await server.pair({}, {notifications: {nudge: false}});
  await server.moveClock('2027-01-07T09:00:00Z');
  expect((await ana.post('/nudges')).body.code).toBe('nudge_undelivered');
  await ben.listen();
  expect((await ana.post('/nudges')).status).toBe(204);
  expect(await server.pushes('nudge')).toEqual([]);
});
