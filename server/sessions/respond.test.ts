import {serversPerTest} from '../testing/testServer';

const start = serversPerTest();

test('word of honour counts once the partner validates it, and only the partner can', async () => {
  const {ana, ben} = await (await start()).pair();
  const live = await ana.listen();
  const {body: session} = await ana.logHonour();
  expect(session).toMatchObject({
    status: 'awaiting_validation',
    cameraMode: 'none',
    photoKey: null,
  });
  expect((await ana.post(`/sessions/${session.id}/validate`)).body.code).toBe(
    'own_session',
  );
  expect(await ana.done()).toBe(0);

  const answers = await Promise.all(
    [1, 2].map(() => ben.post(`/sessions/${session.id}/validate`)),
  );

  expect(answers).toMatchObject(
    [1, 2].map(() => ({body: {status: 'counted', validatedBy: ben.id}})),
  );
  expect(await live.all('session.validated')).toMatchObject([
    {members: [{done: 1}, {done: 0}]},
  ]);
});

test('a rejection is final, and a photo still rescues the day', async () => {
  const {ana, ben} = await (await start()).pair();
  const {body: session} = await ana.logHonour();
  expect((await ben.post(`/sessions/${session.id}/reject`)).body.status).toBe(
    'rejected',
  );
  expect((await ben.post(`/sessions/${session.id}/validate`)).body.code).toBe(
    'already_decided',
  );
  expect(await ana.done()).toBe(0);

  const {body: photo} = await ana.logPhoto();
  expect(photo.extra).toBe(false);
  expect((await ben.post(`/sessions/${photo.id}/reject`)).body.code).toBe(
    'already_decided',
  );
  expect(await ana.done()).toBe(1);
});

test('word of honour validated on a day that already counts is an extra', async () => {
  const {ana, ben} = await (await start()).pair();
  const {body: session} = await ana.logHonour();
  await ana.logPhoto();
  expect((await ben.post(`/sessions/${session.id}/validate`)).body.extra).toBe(
    true,
  );
  expect(await ana.done()).toBe(1);
});

test('a member has one reaction a session, to replace or take back', async () => {
  const {ana, ben} = await (await start()).pair();
  const live = await ana.listen();
  const {body: session} = await ana.logPhoto();
  const react = async emoji =>
    (await ben.put(`/sessions/${session.id}/reaction`, {emoji})).body;

  expect((await react('🔥')).reactions).toEqual([
    {userId: ben.id, emoji: '🔥'},
  ]);
  expect((await react('\u2764')).reactions).toEqual([
    {userId: ben.id, emoji: '❤️'},
  ]);
  await react('❤️');
  expect((await react('👎')).code).toBe('invalid');
  expect((await react(null)).reactions).toEqual([]);
  expect(await live.all('reaction.added')).toHaveLength(3);
});
