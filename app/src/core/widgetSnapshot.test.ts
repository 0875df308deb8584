import {HOUR_MS} from '@workout-partner/domain';
import {createIphone, elapse} from './testing/iphone';

const WEEK_END = Date.parse('2027-01-10T11:00:00Z');
const EXPIRY = '2027-02-06T00:00:00Z';

let phone;
let server;

const entries = () => phone.snapshots.at(-1).entries;

const progress = ([myDone, myGoal], [theirDone, theirGoal]) => ({
  state: 'progress',
  me: {name: 'Ana', done: myDone, goal: myGoal},
  partner: {name: 'Ben', done: theirDone, goal: theirGoal},
  streakWeeks: 5,
});

beforeEach(() => {
  phone = createIphone();
  server = Object.assign(phone.server, {proUntil: EXPIRY});
  Object.assign(server.members[0], {done: 2, pendingGoal: 5});
});

it('holds this week, the next with its pending goal, and the lock at expiry', async () => {
  await phone.launch();
  expect(entries()).toEqual([
    {from: 0, ...progress([2, 3], [0, 2])},
    {from: WEEK_END, ...progress([0, 5], [0, 2])},
    {from: Date.parse(EXPIRY), state: 'locked'},
  ]);
});

it('stays locked past the week’s end when Pro expires first', async () => {
  server.proUntil = '2027-01-08T00:00:00Z';
  await phone.launch();
  expect(entries().map(({state}) => state)).toEqual([
    'progress',
    'locked',
    'locked',
  ]);
  expect(entries()[1].from).toBe(Date.parse(server.proUntil));
});

it('dates its entries by the phone’s clock', async () => {
  server.clockAheadMs = HOUR_MS;
  await phone.launch();
  expect(entries()[1].from).toBe(WEEK_END - HOUR_MS);
});

it.each([
  ['locked', {proUntil: null}],
  ['noDuo', {duoStatus: 'waiting'}],
])('shows no figures when %s', async (state, changes) => {
  Object.assign(server, changes);
  await phone.launch();
  expect(entries()[0]).toEqual({from: 0, state});
  expect(JSON.stringify(entries())).not.toContain('Ben');
});

it('is written on a background wake-up only when something has changed', async () => {
  await phone.launch('background');
  await elapse(HOUR_MS);
  await phone.wake();
  expect(phone.snapshots).toHaveLength(1);

  server.members[1].done = 1;
  await phone.wake();
  expect(entries()[0]).toMatchObject(progress([2, 3], [1, 2]));
});

it('rolls over from the caches when the app starts in the next week with no network', async () => {
  await phone.launch();
  server.link = 'down';
  jest.setSystemTime(WEEK_END + HOUR_MS);
  await phone.launch('background');
  expect(entries()[0]).toEqual({from: 0, ...progress([0, 5], [0, 2])});
});

it('is emptied by signing out, and filled by signing in', async () => {
  await phone.launch();
  await phone.engine.account.signOut();
  expect(entries()).toEqual([{from: expect.any(Number), state: 'signedOut'}]);

  await phone.engine.account.signIn();
  await elapse();
  expect(entries()[0].state).toBe('progress');
});
