import {createIphone, elapse} from './testing/iphone';
import {ME} from './testing/scriptedServer';

const GYM = {id: 'gym', label: 'Gym', lat: 51.5, lng: -0.1, radiusM: 150};
const POOL = {...GYM, id: 'pool', label: 'Pool'};
const TODAY = '2027-01-06';

let phone;
let server;

const watched = () => phone.regions.map(({id}) => id);
const shown = () => phone.notifications.map(({title}) => title);

const arrive = (regionId = 'gym') =>
  phone.arrivals.add({regionId, holdId: `hold-${regionId}`});

/** iOS starts the closed app in the background, with the arrival already waiting. */
const relaunchAt = async (...regionIds: string[]) => {
  phone.quit();
  await Promise.all(regionIds.map(arrive));
  await phone.launch('background');
  await elapse(5000);
};

const session = changes => ({
  type: 'session',
  id: 'session',
  duoId: 'duo',
  userId: ME,
  day: TODAY,
  photoKey: null,
  position: 1,
  version: 1,
  ...changes,
});

beforeEach(async () => {
  phone = createIphone();
  server = Object.assign(phone.server, {
    proUntil: '2027-01-08T00:00:00Z',
    places: [GYM, POOL],
  });
  await phone.launch();
});

afterEach(() => expect(phone.errors).toEqual([]));

describe('the geofences', () => {
  it.each([
    ['the toggle is off', () => (server.placeToggle = false)],
    ['Pro is refunded', () => (server.proUntil = null)],
    ['the duo is not active', () => (server.duoStatus = 'waiting')],
    ['“Always” is withdrawn', () => (phone.always = 'blocked')],
    ['the member signs out', () => phone.engine.account.signOut()],
  ])('go when %s', async (_, change) => {
    expect(watched()).toEqual(['gym', 'pool']);
    await change();
    await phone.becomeActive();
    expect(watched()).toEqual([]);
  });

  it('come back when the member signs in again', async () => {
    await phone.engine.account.signOut();
    await phone.engine.account.signIn();
    await elapse();
    expect(watched()).toEqual(['gym', 'pool']);
  });

  it('lose a deleted place even if the list cannot be fetched again', async () => {
    const {deletePlace} = require('../services/places.api').placesApi.endpoints;
    server.faults['/places'] = 'try_again';
    await phone.engine.store.dispatch(deletePlace.initiate('gym'));
    await elapse();
    expect(watched()).toEqual(['pool']);
  });
});

describe('the reminder', () => {
  it.each(['up', 'down', 'silent'])(
    'shows when iOS relaunches the app with the link %s',
    async link => {
      server.link = link;
      await relaunchAt('gym');
      expect(shown()).toEqual(["You're at Gym"]);
      expect(phone.endedHolds).toContain('hold-gym');
      expect(watched()).toEqual(['gym', 'pool']);
    },
  );

  it('shows once a day of the duo’s, across places and launches', async () => {
    await relaunchAt('gym', 'pool');
    jest.setSystemTime(Date.parse('2027-01-06T10:59:00Z'));
    await relaunchAt('pool');
    expect(shown()).toHaveLength(1);

    jest.setSystemTime(Date.parse('2027-01-06T11:00:00Z'));
    await arrive('pool');
    await elapse();
    expect(shown()).toHaveLength(2);
  });

  it('takes a queued session as logged', async () => {
    server.link = 'down';
    await phone.engine.user().outbox.actions.logSession({
      sport: 'Run',
      when: 'today',
      loggedAt: Date.now(),
      photo: null,
    });
    await relaunchAt('gym');
    expect(shown()).toEqual([]);
    expect(phone.endedHolds).toContain('hold-gym');
  });

  it.each([
    [0, {status: 'counted'}],
    [0, {status: 'awaiting_validation'}],
    [1, {status: 'rejected'}],
    [1, {status: 'counted', userId: 'ben'}],
    [1, {status: 'counted', day: '2027-01-05'}],
  ])(
    'shows %i times when the server has the session %j',
    async (times, changes) => {
      server.items = [session(changes)];
      await relaunchAt('gym');
      expect(shown()).toHaveLength(times);
    },
  );

  it('takes a counted day as logged when its session has left the cached feed', async () => {
    server.members[0].days = [TODAY];
    await relaunchAt('gym');
    expect(shown()).toEqual([]);
  });

  it('stops when Pro has expired, even with no network', async () => {
    server.link = 'down';
    jest.setSystemTime(Date.parse('2027-01-08T00:00:01Z'));
    await relaunchAt('gym');
    expect(shown()).toEqual([]);
    expect(watched()).toEqual([]);
  });

  it('goes on when Pro was renewed while the app was closed', async () => {
    server.proUntil = '2027-02-08T00:00:00Z';
    jest.setSystemTime(Date.parse('2027-01-08T00:00:01Z'));
    await relaunchAt('gym');
    expect(shown()).toHaveLength(1);
    expect(watched()).toEqual(['gym', 'pool']);
  });
});
