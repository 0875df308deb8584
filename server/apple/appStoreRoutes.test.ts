import {DAY_MS, toIso} from '@workout-partner/domain';
import {STATUS, createAppStoreMock} from '../testing/appStoreMock';
import {START, serversPerTest} from '../testing/testServer';

const start = serversPerTest();
const day = (count: number) => Date.parse(START) + count * DAY_MS;
const apple = createAppStoreMock(day(0));
const SECOND_MONTH = {
  transactionId: '1001',
  purchaseDate: day(30),
  expiresDate: day(60),
};

let server;
let ana;
let ben;
beforeEach(async () => {
  server = await start({services: {appStore: apple.connect()}});
  ({ana, ben} = await server.pair());
});

const present = async (member, changes = {}) =>
  member.post('/subscription', {
    transaction: await apple.transaction({appAccountToken: ana.id, ...changes}),
  });

const postNotification = signedPayload =>
  server.request('POST', '/apple/store-notifications', {body: {signedPayload}});

const notify = async (type, {bought = {}, ...details} = {}) => {
  const {status} = await postNotification(
    await apple.notification(type, {
      ...details,
      bought: {appAccountToken: ana.id, ...bought},
    }),
  );
  expect(status).toBe(200);
};

const refund = () =>
  notify('REFUND', {status: STATUS.revoked, bought: {revocationDate: day(0)}});

const proUntil = async member => {
  const {duo} = await member.home();
  return duo.pro ? (Date.parse(duo.proUntil) - day(0)) / DAY_MS : null;
};

const otherDuosMember = async () => (await server.pair()).ana;

test('one purchase unlocks both members, with one event however often it is reported', async () => {
  const live = await ben.listen();
  const trial = {offerDiscountType: 'FREE_TRIAL'};

  const answers = await Promise.all([present(ana, trial), present(ana, trial)]);
  await notify('SUBSCRIBED', {bought: trial});

  answers.forEach(({body}) =>
    expect(body).toMatchObject({payerUserId: ana.id, state: 'trial'}),
  );
  expect(await live.all('pro.changed')).toMatchObject([
    {pro: true, proUntil: toIso(day(30))},
  ]);
  expect((await ben.get('/trophies')).status).toBe(200);
});

test('a notification unlocks the duo when the app never got to report the purchase', async () => {
  await notify('SUBSCRIBED', {environment: 'Sandbox'});
  expect(await proUntil(ben)).toBe(30);
});

test('what Apple did not sign is a 400, and the duo stays free', async () => {
  const forger = createAppStoreMock(day(0));
  const bought = {appAccountToken: ana.id};
  const answers = [
    await ana.post('/subscription', {
      transaction: await forger.transaction(bought),
    }),
    await ana.post('/subscription', {transaction: 'local:annual'}),
    await postNotification(await forger.notification('SUBSCRIBED', {bought})),
  ];
  expect(answers.map(({status}) => status)).toEqual([400, 400, 400]);
  expect(await proUntil(ana)).toBeNull();
});

test('a test notification, or one about no known user, is acknowledged', async () => {
  expect(
    (await postNotification(await apple.notification('TEST', {bought: null})))
      .status,
  ).toBe(200);
  await notify('SUBSCRIBED', {bought: {appAccountToken: undefined}});
  expect(await proUntil(ana)).toBeNull();
});

test('a renewal stands when older news arrives after it', async () => {
  await notify('DID_RENEW', {signedDate: day(31), bought: SECOND_MONTH});
  await notify('DID_FAIL_TO_RENEW', {
    signedDate: day(30),
    status: STATUS.billingRetry,
  });
  await present(ana);
  expect(await proUntil(ben)).toBe(60);
});

test('grace keeps the duo Pro through a restore, and ends by itself', async () => {
  await present(ana);
  await server.moveClock(toIso(day(30)));
  await notify('DID_FAIL_TO_RENEW', {
    signedDate: day(30),
    status: STATUS.grace,
    renewal: {gracePeriodExpiresDate: day(46)},
  });
  expect((await present(ana, {signedDate: day(31)})).body.state).toBe('grace');
  expect(await proUntil(ben)).toBe(46);

  await server.moveClock(toIso(day(47)));
  expect((await ben.get('/trophies')).status).toBe(402);
});

test('a refund locks the duo, and the old transaction does not unlock it again', async () => {
  await present(ana);
  await refund();
  expect((await present(ana)).body.state).toBe('expired');
  expect(await proUntil(ben)).toBeNull();
});

describe('one purchase never unlocks two duos', () => {
  test("someone else's transaction is refused, before and after its buyer presents it", async () => {
    const cleo = await otherDuosMember();
    expect((await present(cleo)).body.code).toBe('purchase_taken');
    await present(ana);
    expect((await present(cleo)).body.code).toBe('purchase_taken');
    expect([await proUntil(ana), await proUntil(cleo)]).toEqual([30, null]);
  });

  test('of two who claim one without a buyer at once, one gets it', async () => {
    const claimants = [ana, await otherDuosMember()];
    await Promise.all(
      claimants.map(member => present(member, {appAccountToken: undefined})),
    );
    expect((await Promise.all(claimants.map(proUntil))).sort()).toEqual([
      30,
      null,
    ]);
  });

  test('it moves when another account buys it anew', async () => {
    const cleo = await otherDuosMember();
    await present(ana);
    await present(cleo, {...SECOND_MONTH, appAccountToken: cleo.id});
    expect((await present(ana)).body.code).toBe('purchase_taken');
    expect([await proUntil(ben), await proUntil(cleo)]).toEqual([null, 60]);
  });

  test('it follows its payer into a new duo', async () => {
    await present(ana);
    await ana.post('/duos/leave');
    await server.join(ana, await server.signIn());
    await server.join(ben, await server.signIn());
    expect([await proUntil(ana), await proUntil(ben)]).toEqual([30, null]);
  });
});

describe("after the payer's account is deleted", () => {
  let reborn;
  beforeEach(async () => {
    await present(ana);
    await ana.delete('/me');
    reborn = await otherDuosMember();
  });

  test('one new account can restore the purchase, and its renewals follow', async () => {
    expect((await present(reborn)).body.payerUserId).toBe(reborn.id);
    expect(await proUntil(reborn)).toBe(30);
    expect((await present(await otherDuosMember())).body.code).toBe(
      'purchase_taken',
    );
    await notify('DID_RENEW', {signedDate: day(30), bought: SECOND_MONTH});
    expect(await proUntil(reborn)).toBe(60);
  });

  test('a refunded purchase stays refunded', async () => {
    await refund();
    expect((await present(reborn)).body.state).toBe('expired');
    expect(await proUntil(reborn)).toBeNull();
  });
});
