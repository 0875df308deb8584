import {startApnsMock} from '../testing/apnsMock';
import {CREDENTIALS} from '../testing/appleAccount';

const phone = {token: 'aa11', environment: 'production'};
const debugPhone = {token: 'bb22', environment: 'sandbox'};
const payload = {
  type: 'session',
  title: 'Ana',
  body: 'Running',
  sessionId: 'id',
};
const dropped = {accepted: false, deadTokens: []};

let apns;
let gateway;
const onFailure = jest.fn();
beforeEach(async () => {
  onFailure.mockClear();
  apns = await startApnsMock();
  gateway = apns.connect({onFailure});
});
afterEach(async () => {
  await gateway.close();
  await apns.close();
});

test('each device gets an alert through its own environment', async () => {
  expect(await gateway.deliver([phone, debugPhone], payload)).toEqual({
    accepted: true,
    deadTokens: [],
  });
  expect(apns.received).toHaveLength(2);
  for (const device of [phone, debugPhone]) {
    expect(apns.received).toContainEqual({
      ...device,
      headers: expect.objectContaining({
        'apns-topic': CREDENTIALS.bundleId,
        'apns-push-type': 'alert',
      }),
      payload: {
        aps: {alert: {title: 'Ana', body: 'Running'}, sound: 'default'},
        type: 'session',
        sessionId: 'id',
      },
    });
  }
});

test('a push can expire', async () => {
  await gateway.deliver([phone], {
    ...payload,
    expiresAt: '2027-01-11T00:00:00.000Z',
  });
  expect(apns.received[0].headers['apns-expiration']).toBe('1799625600');
});

test.each(['👨‍👩‍👧‍👦', '"', '\u0001'])(
  'a long text of %j is shortened between characters',
  async character => {
    const long = character.repeat(5000);
    const {accepted} = await gateway.deliver([phone], {
      ...payload,
      title: long,
      body: long,
    });
    expect(accepted).toBe(true);
    expect(apns.received[0].payload.aps.alert.body).toMatch(
      new RegExp(`^(${character}){100,}…$`),
    );
  },
);

test.each([
  [410, 'Unregistered'],
  [400, 'BadDeviceToken'],
])(
  '%i %s names a dead token, and the other device still gets it',
  async (status, reason) => {
    apns.answers.set(phone.token, {status, reason});
    expect(await gateway.deliver([phone, debugPhone], payload)).toEqual({
      accepted: true,
      deadTokens: [phone.token],
    });
  },
);

test.each([
  [429, 'TooManyRequests'],
  [500, 'InternalServerError'],
  [503, 'ServiceUnavailable'],
  [400, 'DeviceTokenNotForTopic'],
])(
  '%i %s drops the push with no retry, and keeps the token',
  async (status, reason) => {
    apns.answers.set(phone.token, {status, reason});
    expect(await gateway.deliver([phone], payload)).toEqual(dropped);
    expect(apns.received).toHaveLength(1);
  },
);

test('a refused key is reported', async () => {
  gateway = apns.connect({keyId: 'WRONG', onFailure});
  expect(await gateway.deliver([phone], payload)).toEqual(dropped);
  expect(onFailure.mock.calls).toEqual([['InvalidProviderToken']]);
});

test('silence ends in a timeout', async () => {
  gateway = apns.connect({requestTimeout: 100, onFailure});
  apns.answers.set(phone.token, 'silence');
  expect(await gateway.deliver([phone], payload)).toEqual(dropped);
  expect(onFailure.mock.calls).toEqual([[expect.stringContaining('timeout')]]);
});

test('a lost connection costs at most one push', async () => {
  await gateway.deliver([phone], payload);
  apns.dropConnections();
  await gateway.deliver([phone], payload);
  expect((await gateway.deliver([phone], payload)).accepted).toBe(true);
});

test('nothing is accepted with no device, or after closing', async () => {
  expect(await gateway.deliver([], payload)).toEqual(dropped);
  await gateway.close();
  expect(await gateway.deliver([phone], payload)).toEqual(dropped);
});
