import {randomUUID} from 'node:crypto';
import {serversPerTest} from '../testing/testServer';

const start = serversPerTest();
const buy = (member, plan = 'monthly') =>
  member.post('/subscription', {transaction: `local:${plan}`});
const savePlace = (member, id = randomUUID()) =>
  member.put(`/places/${id}`, {label: 'Gym', lat: 51.5, lng: -0.12});
const kindsOf = async member =>
  (await member.get('/trophies')).body.trophies
    .map(trophy => trophy.kind)
    .sort();
const proStatuses = async member =>
  [
    await member.get('/trophies'),
    await member.put('/duos/reward', {text: 'Pizza'}),
    await savePlace(member),
  ].map(answer => answer.status);

test('one purchase unlocks both, expiry locks both, and the data stays', async () => {
  const server = await start();
  const {ana, ben} = await server.pair();
  const live = await ben.listen();
  expect(await proStatuses(ben)).toEqual([402, 402, 402]);

  await buy(ana);
  expect(await live.next('pro.changed')).toMatchObject({
    pro: true,
    proUntil: expect.stringMatching(/^2027-02-06/),
  });
  expect(await proStatuses(ben)).toEqual([200, 200, 200]);

  await server.moveClock('2027-02-07T00:00:00Z');
  expect((await live.next('pro.changed')).pro).toBe(false);
  expect(await proStatuses(ben)).toEqual([402, 402, 402]);
  expect(await ben.home()).toMatchObject({
    duo: {pro: false, rewardText: null},
    subscriptions: [{payerUserId: ana.id, state: 'expired'}],
  });

  await buy(ana);
  expect((await ben.home()).duo).toMatchObject({
    pro: true,
    proPayerId: ana.id,
    rewardText: 'Pizza',
  });
  expect((await ben.get('/places')).body.places).toMatchObject([
    {label: 'Gym', radiusM: 150},
  ]);
});

test('Pro follows the payer into a new duo', async () => {
  const server = await start();
  const {ana, ben} = await server.pair();
  await buy(ana);
  await ana.post('/duos/leave');
  const [cy, di] = [await server.signIn(), await server.signIn()];
  await server.join(cy, ana);
  await server.join(ben, di);
  expect([(await cy.home()).duo.pro, (await di.home()).duo.pro]).toEqual([
    true,
    false,
  ]);
});

test('free history is this week and the four before', async () => {
  const server = await start();
  const {ana, ben} = await server.pair();
  const {cursor} = await ben.feed();
  await ana.logPhoto();
  const seen = async () => ({
    page: (await ben.feed()).items.length,
    changes: (await ben.feed(`?since=${cursor}`)).items.length,
    week: (await ben.get('/weeks/2027-W01')).status,
    onHome: !!(await ben.home()).partnerPhoto,
  });
  const open = {page: 1, changes: 1, week: 200, onHome: true};

  await server.moveClock('2027-02-07T23:59:00Z');
  expect(await seen()).toEqual(open);
  await server.moveClock('2027-02-08T00:00:00Z');
  expect(await seen()).toEqual({page: 0, changes: 0, week: 402, onHome: false});
  expect(await ben.feed()).toMatchObject({older: null, olderNeedsPro: true});
  await buy(ana);
  expect(await seen()).toEqual(open);
});

test('trophies are earned while free, once, and never taken back', async () => {
  const server = await start({now: '2027-01-04T09:00:00Z'});
  const {ana, ben} = await server.pair({weeklyGoal: 4}, {weeklyGoal: 1});
  const {body: honour} = await ben.logHonour();
  await ana.post(`/sessions/${honour.id}/validate`);
  for (let day = 0; day < 7 * 12; day++) {
    await server.moveClock(
      new Date(Date.UTC(2027, 0, 4 + day, 10)).toISOString(),
    );
    if (day % 7 < 5) {
      await (day % 7 === 1
        ? Promise.all([ana.logHonour(), ben.logPhoto()])
        : ana.logPhoto());
    }
  }
  await server.moveClock('2027-04-20T09:00:00Z');
  await ben.delete(`/sessions/${honour.id}`);
  await buy(ben);

  expect(await kindsOf(ana)).toEqual([
    'first_session',
    'perfect_week',
    'sessions_50',
    'streak_12',
    'streak_4',
  ]);
  expect(await kindsOf(ben)).toEqual([
    'all_honour_validated',
    'first_session',
    'perfect_week',
    'streak_12',
    'streak_4',
  ]);
  expect((await ana.get('/weeks/2027-W04')).body.trophies).toMatchObject([
    {kind: 'streak_4'},
    {kind: 'streak_4'},
  ]);
});

test("three places at most, and never the partner's", async () => {
  const {ana, ben} = await (await start()).pair();
  await buy(ana);
  const answers = await Promise.all([1, 2, 3, 4, 5].map(() => savePlace(ana)));
  expect(answers.map(answer => answer.status).sort()).toEqual([
    200, 200, 200, 409, 409,
  ]);
  const [{id}] = (await ana.get('/places')).body.places;
  expect((await savePlace(ana, id)).status).toBe(200);

  await ben.delete(`/places/${id}`);
  expect((await ben.get('/places')).body.places).toEqual([]);
  expect((await ana.get('/places')).body.places).toHaveLength(3);
  await ana.delete(`/places/${id}`);
  expect((await ana.get('/places')).body.places).toHaveLength(2);
});
