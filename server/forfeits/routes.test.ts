import {serversPerTest} from '../testing/testServer';

const start = serversPerTest();
const propose = async (member, text) =>
  (await member.post('/forfeits', {text})).body.proposal;
const accept = async (member, {id}) =>
  (await member.post(`/forfeits/${id}/accept`)).body;

test('only the other member accepts, and only the newest proposal', async () => {
  const {ana, ben} = await (await start()).pair();
  const [older, newer] = [
    await propose(ana, 'Wash up'),
    await propose(ana, 'Cook'),
  ];
  expect((await accept(ana, newer)).code).toBe('own_proposal');
  expect((await accept(ben, older)).code).toBe('proposal_replaced');
  expect(await accept(ben, newer)).toMatchObject({
    current: {text: 'Cook', effectiveWeek: '2027-W01'},
    proposal: null,
  });
  expect((await accept(ben, newer)).current.text).toBe('Cook');
});

test('a replacement starts next week, and the last one agreed stands', async () => {
  const server = await start();
  const {ana, ben} = await server.pair();
  for (const text of ['First', 'Second', 'Third']) {
    await accept(ben, await propose(ana, text));
  }
  expect((await ana.home()).forfeits).toMatchObject({
    current: {text: 'First'},
    next: {text: 'Third'},
  });
  await server.moveClock('2027-01-20T09:00:00Z');
  expect((await ana.get('/weeks/2027-W01')).body.forfeit.text).toBe('First');
  expect((await ana.home()).forfeits).toMatchObject({
    current: {text: 'Third'},
    next: null,
  });
});

test('a first forfeit waits for next week when a goal is out of reach', async () => {
  const {ana, ben} = await (await start({now: '2027-01-09T09:00:00Z'})).pair();
  const proposal = await propose(ana, 'Wash up');
  expect(proposal.effectiveWeek).toBe('2027-W02');
  expect(await accept(ben, proposal)).toMatchObject({
    current: null,
    next: {text: 'Wash up'},
  });
});
