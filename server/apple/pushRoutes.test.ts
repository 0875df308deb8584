import {createDevicePush} from '../push/sender';
import {startApnsMock} from '../testing/apnsMock';
import {serversPerTest} from '../testing/testServer';

const start = serversPerTest();
const PHONE = {token: 'ab'.repeat(32), environment: 'production'};
const FRIDAY = '2027-01-08T09:00:00Z';

let apns;
let server;
let ana;
let ben;
const onFailure = jest.fn();
beforeEach(async () => {
  onFailure.mockClear();
  apns = await startApnsMock();
  server = await start({
    services: ({database}) => ({
      push: createDevicePush(database, apns.connect({onFailure})),
    }),
  });
  ({ana, ben} = await server.pair());
  await ben.put('/me/push-device', PHONE);
  // By then both are behind pace. A nudge waits for its push, which makes the outcome visible.
  await server.moveClock(FRIDAY);
});
afterEach(() => apns.close());

const nudgeFrom = async member =>
  (await member.post('/nudges')).body.code ?? 'accepted';

test("a session's push goes to the partner's phone and names the session", async () => {
  const {body: session} = await ana.logPhoto({caption: 'Hills'});
  await apns.untilReceived(1);
  expect(apns.received).toMatchObject([
    {
      ...PHONE,
      payload: {
        aps: {alert: {title: 'Ana logged Running', body: 'Hills'}},
        type: 'session',
        sessionId: session.id,
      },
    },
  ]);
});

test('a push that APNs never answers holds up neither uploads nor live events', async () => {
  apns.answers.set(PHONE.token, 'silence');
  const live = await ben.listen();

  const answers = [await ana.logPhoto(), await ana.logPhoto()];
  await apns.untilReceived(2);

  expect(answers.map(({status}) => status)).toEqual([200, 200]);
  expect(await live.all('session.created')).toHaveLength(2);
  expect(onFailure).not.toHaveBeenCalled();
});

test('a dead token is forgotten until the phone registers it again', async () => {
  apns.answers.set(PHONE.token, {status: 410, reason: 'Unregistered'});
  expect(await nudgeFrom(ana)).toBe('nudge_undelivered');
  apns.answers.clear();
  expect(await nudgeFrom(ana)).toBe('nudge_undelivered');
  expect(apns.received).toHaveLength(1);

  await ben.put('/me/push-device', PHONE);
  expect(await nudgeFrom(ana)).toBe('accepted');
});

test("a failure at APNs spends neither the token nor the day's nudge", async () => {
  apns.answers.set(PHONE.token, {status: 503, reason: 'ServiceUnavailable'});
  expect(await nudgeFrom(ana)).toBe('nudge_undelivered');
  apns.answers.clear();
  expect(await nudgeFrom(ana)).toBe('accepted');
  expect(apns.received).toHaveLength(2);
});

test('a phone gets no pushes after signing out', async () => {
  await ben.post('/auth/sign-out');
  expect(await nudgeFrom(ana)).toBe('nudge_undelivered');
  expect(apns.received).toEqual([]);
});

test("a phone that changes hands gets only its new user's pushes", async () => {
  await ana.put('/me/push-device', PHONE);
  expect(await nudgeFrom(ana)).toBe('nudge_undelivered');
  expect(await nudgeFrom(ben)).toBe('accepted');
});

test('the Sunday reminder expires when the week closes', async () => {
  await server.moveClock('2027-01-10T18:30:00Z');
  await apns.untilReceived(1);
  const [{payload, headers}] = apns.received;
  expect(payload.type).toBe('sunday');
  expect(headers['apns-expiration'] * 1000).toBe(
    Date.parse('2027-01-11T00:00:00Z'),
  );
});
