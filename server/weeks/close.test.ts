import {serversPerTest} from '../testing/testServer';

const start = serversPerTest();
const MONDAY = '2027-01-11T00:00:01Z';
const SETTLED = '2027-01-12T00:00:01Z';
const summary = async (member, week = '2027-W01') =>
  (await member.get(`/weeks/${week}`)).body;

test('a miss owes the forfeit and resets the streak, and the partner marks it done', async () => {
  const server = await start();
  const {ana, ben} = await server.pair({weeklyGoal: 1}, {weeklyGoal: 1});
  const {proposal} = (await ana.post('/forfeits', {text: 'Cook dinner'})).body;
  await ben.post(`/forfeits/${proposal.id}/accept`);
  await Promise.all([ana.logPhoto(), ben.logPhoto()]);
  expect((await ana.get('/weeks/2027-W01')).status).toBe(404);
  await server.moveClock(MONDAY);
  await ana.logPhoto();
  await server.moveClock('2027-01-18T09:00:00Z');

  expect(await summary(ben, '2027-W02')).toMatchObject({
    forfeit: {text: 'Cook dinner'},
    streakBefore: 1,
    streakWeeks: 0,
    previousWeek: '2027-W01',
    results: [
      {met: true, forfeitId: null},
      {met: false, forfeitId: proposal.id, forfeitDone: false},
    ],
  });
  expect((await ana.home()).duo).toMatchObject({streakWeeks: 0, bestStreak: 1});
  expect((await ben.post('/weeks/2027-W02/forfeit-done')).body.code).toBe(
    'nothing_owed',
  );
  await ana.post('/weeks/2027-W02/forfeit-done');
  expect((await summary(ben, '2027-W02')).results[1].forfeitDone).toBe(true);
});

test('until it settles, a queued session, a validation and a deletion each change the week', async () => {
  const server = await start();
  const {ana, ben} = await server.pair({weeklyGoal: 1}, {weeklyGoal: 1});
  const {body: honour} = await ben.logHonour();
  await server.moveClock(MONDAY);
  expect(await summary(ana)).toMatchObject({
    settled: false,
    forfeit: null,
    results: [{done: 0}, {done: 0}],
  });

  const {body: queued} = await ana.logPhoto({loggedAt: '2027-01-10T23:59:59Z'});
  await ana.post(`/sessions/${honour.id}/validate`);
  expect(queued.late).toBe(false);
  expect(await ana.home()).toMatchObject({
    duo: {streakWeeks: 1, bestStreak: 1},
    members: [{done: 0}, {done: 0}],
  });

  await ana.delete(`/sessions/${queued.id}`);
  expect((await ana.home()).duo).toMatchObject({streakWeeks: 0, bestStreak: 0});
});

test('settling counts untouched honour sessions, and nothing changes the week after', async () => {
  const server = await start();
  const {ana, ben} = await server.pair({weeklyGoal: 1}, {weeklyGoal: 1});
  const {body: photo} = await ana.logPhoto();
  const {body: honour} = await ben.logHonour();
  await server.moveClock('2027-01-11T23:59:00Z');
  expect((await summary(ana)).streakWeeks).toBe(0);
  await server.moveClock(SETTLED);
  const settled = await summary(ana);
  expect(settled).toMatchObject({settled: true, streakWeeks: 1});
  expect((await ana.feed()).items[0]).toMatchObject({
    id: honour.id,
    status: 'counted',
    validatedBy: null,
  });

  expect((await ana.post(`/sessions/${honour.id}/reject`)).status).toBe(409);
  expect(
    (await ben.logPhoto({loggedAt: '2027-01-08T10:00:00Z'})).body.late,
  ).toBe(true);
  await ana.delete(`/sessions/${photo.id}`);
  expect(await summary(ana)).toEqual(settled);
});

test('a goal changes at once without a week, and otherwise at the close', async () => {
  const server = await start();
  const {ana} = await server.pair({weeklyGoal: 4});
  expect((await ana.patch('/me', {weeklyGoal: 6})).body).toMatchObject({
    weeklyGoal: 4,
    pendingGoal: 6,
  });
  await server.moveClock('2027-01-26T00:00:01Z');
  expect((await summary(ana)).results[0].goal).toBe(4);
  expect((await summary(ana, '2027-W02')).results[0].goal).toBe(6);
  expect((await ana.home()).me).toMatchObject({
    weeklyGoal: 6,
    pendingGoal: null,
  });
});

test('a waiting duo closes no weeks', async () => {
  const server = await start();
  const [ana, ben] = [await server.signIn(), await server.signIn()];
  const {code} = (await ana.post('/duos')).body;
  await server.moveClock('2027-02-03T09:00:00Z');
  await ben.post('/duos/join', {code});
  expect(await ana.home()).toMatchObject({
    week: {isoWeek: '2027-W05'},
    lastClosedWeek: null,
  });
});

test('the Sunday reminder goes once, at 18:00 where the member is, to whoever is below goal', async () => {
  const server = await start();
  const near = await server.pair(
    {timezone: 'Europe/Paris', weeklyGoal: 1},
    {timezone: 'Europe/Paris'},
  );
  const far = await server.pair(
    {timezone: 'Europe/Paris'},
    {timezone: 'America/Los_Angeles'},
  );
  await near.ana.logPhoto();
  await near.ben.patch('/me', {timezone: 'Asia/Tokyo'});
  await far.ana.patch('/me', {notifications: {sunday: false}});
  const remindedBy = async time => {
    await server.moveClock(time);
    return (await server.pushes('sunday')).map(push => push.userId);
  };

  expect(await remindedBy('2027-01-10T08:59:00Z')).toEqual([]);
  expect(await remindedBy('2027-01-10T09:00:00Z')).toEqual([near.ben.id]);
  await near.ben.patch('/me', {timezone: 'Europe/London'});
  expect(await remindedBy('2027-01-10T17:00:00Z')).toEqual([
    near.ben.id,
    far.ben.id,
  ]);
  expect(await remindedBy('2027-01-18T12:00:00Z')).toEqual([
    near.ben.id,
    far.ben.id,
  ]);
});
