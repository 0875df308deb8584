import {PRODUCT_IDS} from '@workout-partner/domain';
import fc from 'fast-check';
import {STATUS, createAppStoreMock} from '../testing/appStoreMock';
import {supersedes} from './appStore';

const day = (count: number) => Date.UTC(2027, 0, 1 + count);
const iso = (count: number) => new Date(day(count)).toISOString();
const invalid = {code: 'invalid'};

const apple = createAppStoreMock(day(0));
const forger = createAppStoreMock(day(0));
const appStore = apple.connect();
const transaction = async changes =>
  appStore.readTransaction(await apple.transaction(changes));
const notification = async (type, details) =>
  appStore.readNotification(await apple.notification(type, details));

describe('a transaction', () => {
  test.each(['Production', 'Sandbox'])('is read in %s', async environment => {
    const appAccountToken = '7E3FB20B-4CDB-47CC-936D-99D65F608138';
    expect(await transaction({environment, appAccountToken})).toEqual({
      originalTransactionId: '1000',
      transactionId: '1000',
      productId: PRODUCT_IDS.monthly,
      state: 'active',
      purchasedAt: iso(0),
      signedAt: iso(0),
      expiresAt: iso(30),
      buyerId: appAccountToken.toLowerCase(),
      fromNotification: false,
    });
  });

  test('may be a trial, or refunded', async () => {
    expect(await transaction({offerDiscountType: 'FREE_TRIAL'})).toMatchObject({
      state: 'trial',
      buyerId: null,
    });
    expect(await transaction({revocationDate: day(3)})).toMatchObject({
      state: 'expired',
      expiresAt: iso(3),
    });
  });

  const altered = async () => {
    const [header, , signature] = (await apple.transaction()).split('.');
    const [, longer] = (await apple.transaction({expiresDate: day(999)})).split(
      '.',
    );
    return [header, longer, signature].join('.');
  };

  test.each([
    ["local mode's stand-in", () => 'local:monthly'],
    ['signed under another root', () => forger.transaction()],
    ['altered after signing', altered],
    ['from Xcode', () => forger.transaction({environment: 'Xcode'})],
    [
      'from local testing',
      () => forger.transaction({environment: 'LocalTesting'}),
    ],
    ['for another app', () => apple.transaction({bundleId: 'other.app'})],
    ['for another product', () => apple.transaction({productId: 'coins'})],
    ['without an expiry', () => apple.transaction({expiresDate: undefined})],
  ])('is refused when it is %s', async (_, make) => {
    await expect(appStore.readTransaction(await make())).rejects.toMatchObject(
      invalid,
    );
  });
});

describe('a notification', () => {
  test.each([
    ['SUBSCRIBED', {bought: {offerDiscountType: 'FREE_TRIAL'}}, 'trial', 30],
    ['DID_RENEW', {environment: 'Sandbox'}, 'active', 30],
    ['DID_CHANGE_RENEWAL_STATUS', {}, 'active', 30],
    [
      'DID_FAIL_TO_RENEW',
      {status: STATUS.grace, renewal: {gracePeriodExpiresDate: day(46)}},
      'grace',
      46,
    ],
    ['DID_FAIL_TO_RENEW', {status: STATUS.billingRetry}, 'expired', 30],
    ['EXPIRED', {status: STATUS.expired}, 'expired', 30],
    [
      'REFUND',
      {status: STATUS.revoked, bought: {revocationDate: day(3)}},
      'expired',
      3,
    ],
  ])('%s with %j is %s', async (type, details, state, lastDay) => {
    expect(
      await notification(type, {...details, signedDate: day(5)}),
    ).toMatchObject({
      state,
      expiresAt: iso(lastDay),
      signedAt: iso(5),
      fromNotification: true,
    });
  });

  test('about none of our subscriptions is nothing', async () => {
    expect(await notification('TEST', {bought: null})).toBeNull();
    expect(
      await notification('ONE_TIME_CHARGE', {bought: {productId: 'coins'}}),
    ).toBeNull();
  });

  test.each([
    ['is forged', () => forger.notification('DID_RENEW')],
    [
      'is for another app',
      () => apple.notification('DID_RENEW', {data: {appAppleId: 1}}),
    ],
    [
      'holds a forged transaction',
      async () =>
        apple.notification('DID_RENEW', {
          data: {signedTransactionInfo: await forger.transaction()},
        }),
    ],
  ])('is refused when it %s', async (_, make) => {
    await expect(appStore.readNotification(await make())).rejects.toMatchObject(
      invalid,
    );
  });
});

test('the same report stands whatever the order and repeats', async () => {
  const renewed = {
    transactionId: '1001',
    purchaseDate: day(30),
    expiresDate: day(60),
  };
  const inGrace = await notification('DID_FAIL_TO_RENEW', {
    signedDate: day(60),
    status: STATUS.grace,
    bought: renewed,
    renewal: {gracePeriodExpiresDate: day(76)},
  });
  const reports = [
    inGrace,
    await transaction(),
    await notification('DID_RENEW', {signedDate: day(30), bought: renewed}),
    // Both are signed later, and neither ends the grace: a restore, and a refund of the first month.
    await transaction({...renewed, signedDate: day(61)}),
    await notification('REFUND', {
      signedDate: day(62),
      bought: {revocationDate: day(62)},
    }),
  ];
  const twice = [...reports, ...reports];
  fc.assert(
    fc.property(
      fc.shuffledSubarray(twice, {minLength: twice.length}),
      arrivals => {
        expect(
          arrivals.reduce((stored, incoming) =>
            supersedes(incoming, stored) ? incoming : stored,
          ),
        ).toBe(inGrace);
      },
    ),
    {seed: 2027},
  );
  expect(supersedes(inGrace, inGrace)).toBe(false);
});
