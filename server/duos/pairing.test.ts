import {serversPerTest} from '../testing/testServer';

const start = serversPerTest();

test('a pasted code joins, and the three errors have their wording', async () => {
  const server = await start();
  const [ana, ben, cy] = await Promise.all(
    ['ana', 'ben', 'cy'].map(name => server.signIn(name)),
  );
  const {code} = (await ana.post('/duos')).body;
  const join = (member, typed) => member.post('/duos/join', {code: typed});
  expect(code).toMatch(/^[A-HJ-NP-Z2-9]{6}$/);
  expect(await ana.home()).toMatchObject({
    duo: {status: 'waiting'},
    week: null,
  });

  expect(await join(ana, code)).toMatchObject({
    status: 409,
    body: {message: 'You are already in a duo'},
  });
  expect(await join(ben, 'N0\0PE')).toMatchObject({
    status: 404,
    body: {message: 'Code not found'},
  });
  expect(
    (await join(ben, ` ${code.slice(0, 3)}-${code.slice(3)}\n`.toLowerCase()))
      .body.status,
  ).toBe('active');
  expect(await join(cy, code)).toMatchObject({
    status: 409,
    body: {message: 'This duo is full'},
  });
  expect(await ben.home()).toMatchObject({
    week: {isoWeek: '2027-W01'},
    members: [{id: ana.id}, {id: ben.id}],
  });

  await ben.post('/duos/leave');
  expect((await ana.home()).duo).toBeNull();
  expect((await join(cy, code)).body.message).toBe('Code not found');
});

test('of many joining one code at once, exactly one gets in', async () => {
  const server = await start();
  const [creator, ...joiners] = await Promise.all(
    Array.from({length: 9}, () => server.signIn()),
  );
  const {code} = (await creator.post('/duos')).body;
  const answers = await Promise.all(
    joiners.map(joiner => joiner.post('/duos/join', {code})),
  );
  expect(answers.map(answer => answer.status).sort()).toEqual([
    200,
    ...Array(7).fill(409),
  ]);
});

test('one member creating and joining at once ends up in one duo', async () => {
  const server = await start();
  const [member, ...creators] = await Promise.all(
    Array.from({length: 4}, () => server.signIn()),
  );
  const duos = await Promise.all(
    creators.map(creator => creator.post('/duos')),
  );
  const answers = await Promise.all([
    ...duos.map(({body: {code}}) => member.post('/duos/join', {code})),
    member.post('/duos'),
    member.post('/duos'),
  ]);
  expect(answers.map(answer => answer.status).sort()).toEqual([
    200, 409, 409, 409, 409,
  ]);
});

test('ten wrong codes earn a 429, by account and by the address that a proxy reports', async () => {
  const server = await start({rateLimits: true, trustProxy: 'loopback'});
  const [guesser, neighbour] = [await server.signIn(), await server.signIn()];
  const guess = async ({token}, address) =>
    (
      await server.request('POST', '/duos/join', {
        token,
        body: {code: 'ZZZZZZ'},
        headers: {'x-forwarded-for': address},
      })
    ).status;

  const statuses = await Promise.all(
    Array.from({length: 12}, () => guess(guesser, '192.0.2.1')),
  );

  expect(statuses.sort()).toEqual([...Array(10).fill(404), 429, 429]);
  expect(await guess(guesser, '192.0.2.2')).toBe(429);
  expect(await guess(neighbour, '192.0.2.1')).toBe(429);
  expect(await guess(neighbour, '192.0.2.3')).toBe(404);
});

test('right codes are never throttled, nor is a burst of 300 writes', async () => {
  const server = await start({rateLimits: true});
  const joiners = await Promise.all(
    Array.from({length: 30}, async () => ({
      joiner: await server.signIn(),
      duo: (await (await server.signIn()).post('/duos')).body,
    })),
  );
  const joins = await Promise.all(
    joiners.map(({joiner, duo}) => joiner.post('/duos/join', {code: duo.code})),
  );
  expect(joins.map(join => join.status)).toEqual(Array(30).fill(200));

  const {ana} = await server.pair();
  const answers = await Promise.all(
    Array.from({length: 300}, () => ana.say('hi')),
  );
  expect(new Set(answers.map(answer => answer.status))).toEqual(new Set([200]));
});

test('leaving voids the open week, lets the closed one settle, and keeps read-only history', async () => {
  const server = await start();
  const {ana, ben, duo} = await server.pair();
  const {body: photo} = await ana.logPhoto();
  await ben.logHonour();
  await server.moveClock('2027-01-11T08:00:00Z');
  await ana.patch('/me', {weeklyGoal: 5});
  await ben.post('/duos/leave');
  await server.moveClock('2027-06-01T08:00:00Z');

  expect((await ana.home()).me).toMatchObject({
    weeklyGoal: 5,
    pendingGoal: null,
  });
  expect((await ana.get('/duos/past')).body.duos).toMatchObject([
    {id: duo.id, lastClosedWeek: '2027-W01'},
  ]);
  expect((await ben.get(`/weeks/2027-W01?duoId=${duo.id}`)).body).toMatchObject(
    {settled: true, results: [{done: 1}, {done: 1}]},
  );
  expect((await ben.get(`/weeks/2027-W02?duoId=${duo.id}`)).status).toBe(404);
  expect((await ben.feed(`?duoId=${duo.id}`)).items).toHaveLength(2);
  expect((await ben.get(`/photos/${photo.photoKey}`)).status).toBe(200);

  await ana.delete(`/sessions/${photo.id}`);
  expect((await ben.get(`/photos/${photo.photoKey}`)).status).toBe(404);
});
