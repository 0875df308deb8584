import {randomUUID} from 'node:crypto';
import {serversPerTest} from '../testing/testServer';

const start = serversPerTest();

const catchUp = async (member, phone) => {
  for (let more = true; more;) {
    const changes = await member.feed(`?since=${phone.cursor}`);
    changes.items.forEach(item => phone.items.set(item.id, item));
    changes.removed.forEach(id => phone.items.delete(id));
    phone.cursor = changes.cursor;
    more = changes.more;
  }
  return [...phone.items.values()].sort((a, b) => b.position - a.position);
};

const allPages = async member => {
  const items = [];
  for (let query = ''; query !== null;) {
    const page = await member.feed(query);
    items.push(...page.items);
    query = page.older && `?before=${page.older}`;
  }
  return items;
};

test('pages hold every item once, newest first, and the last has no older', async () => {
  const {ana, ben} = await (await start()).pair();
  const sent = [];
  for (let index = 0; index < 60; index++) {
    sent.unshift(
      (await (index % 3 ? ana.say(`${index}`) : ben.logHonour())).body,
    );
  }
  expect(await allPages(ben)).toEqual(sent);
  expect(
    (await ben.feed(`?before=${(await ben.feed()).older}`)).older,
  ).toBeNull();
});

test('catching up during and after many writes ends equal to the pages', async () => {
  const {ana, ben} = await (await start()).pair();
  const emptyPhone = async () => ({
    cursor: (await ben.feed()).cursor,
    items: new Map(),
  });
  const [eager, asleep] = [await emptyPhone(), await emptyPhone()];
  const [{body: reacted}, {body: deleted}] = [
    await ana.logHonour(),
    await ana.logHonour(),
  ];
  await catchUp(ben, eager);

  for (let round = 0; round < 9; round++) {
    await Promise.all([
      ...Array.from({length: 25}, () => ana.say('go')),
      catchUp(ben, eager),
    ]);
  }
  await ben.put(`/sessions/${reacted.id}/reaction`, {emoji: '👏'});
  await ana.delete(`/sessions/${deleted.id}`);

  const truth = await allPages(ben);
  expect(truth).toHaveLength(226);
  expect((await ben.feed(`?since=${asleep.cursor}`)).more).toBe(true);
  expect(await catchUp(ben, eager)).toEqual(truth);
  expect(await catchUp(ben, asleep)).toEqual(truth);
});

test('a cursor of another duo is stale, and nonsense is invalid', async () => {
  const server = await start();
  const [{ana}, other] = [await server.pair(), await server.pair()];
  expect(
    (await ana.feed(`?since=${(await other.ana.feed()).cursor}`)).code,
  ).toBe('cursor_stale');
  expect((await ana.feed('?since=2027-01-01')).code).toBe('invalid');
});

test('a repeated message is posted once', async () => {
  const {ana, ben} = await (await start()).pair();
  const live = await ben.listen();
  const id = randomUUID();
  const [first, second] = await Promise.all([
    ana.say('one', id),
    ana.say('one', id),
  ]);
  expect(second.body).toEqual(first.body);
  expect((await ben.say('two', id)).body.code).toBe('id_taken');
  expect(await live.all('message.created')).toMatchObject([
    {message: first.body},
  ]);
});

test('a deleted message never comes back, whichever arrives first', async () => {
  const {ana, ben} = await (await start()).pair();
  const live = await ben.listen();
  const [after, before] = [randomUUID(), randomUUID()];
  await ana.say('oops', after);
  const {cursor} = await ben.feed();
  for (const id of [after, before]) {
    await ana.delete(`/messages/${id}`);
    expect((await ana.say('oops', id)).body).toEqual({id, deleted: true});
  }
  expect(await ben.feed(`?since=${cursor}`)).toMatchObject({
    items: [],
    removed: [after],
  });
  expect(await live.all('message.deleted')).toMatchObject([{messageId: after}]);
});

test.each([
  "'); drop table users; --",
  '<b>&amp;</b>',
  'مرحبا 你好',
  '👩🏽‍❤️‍💋‍👨🏿'.repeat(500),
])('text stays text (%#)', async text => {
  const {ana, ben} = await (await start()).pair();
  await ana.say(` ${text}\n`);
  expect((await ben.feed()).items).toMatchObject([{text}]);
});
