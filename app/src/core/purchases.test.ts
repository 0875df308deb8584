import {createIphone, elapse} from './testing/iphone';
import {ME} from './testing/scriptedServer';

const BOUGHT = {id: '2001', proof: '2027-02-06T01:00:00Z'};
const LAPSED = {id: '1001', proof: '2026-12-01T00:00:00Z'};

let phone;
let server;
let storeKit;

const buy = () => require('./purchases').buyPro('pro.monthly');
const restore = () => require('./purchases').restorePro();
const isPro = () =>
  require('../services/home/selectHome').selectPro(
    phone.engine.store.getState(),
  );

beforeEach(async () => {
  phone = createIphone();
  ({server, storeKit} = phone);
  storeKit.purchase.mockResolvedValue({transaction: BOUGHT});
  await phone.launch();
});

it('buys for the member, and finishes once the server has stored the purchase', async () => {
  expect(await buy()).toBe('unlocked');
  expect(storeKit.purchase).toHaveBeenCalledWith('pro.monthly', ME);
  expect(server.purchases).toEqual([BOUGHT.proof]);
  expect(storeKit.finish.mock.calls).toEqual([[BOUGHT.id]]);
  expect(isPro()).toBe(true);
  expect(phone.errors).toEqual([]);
});

it('changes nothing when the member cancels or the store fails', async () => {
  storeKit.purchase
    .mockResolvedValueOnce({})
    .mockRejectedValueOnce(new Error('Payment declined'));
  expect([await buy(), await buy()]).toEqual(['cancelled', 'storeFailed']);
  expect(server.purchases).toEqual([]);
});

it('unlocks a pending purchase when its approval comes', async () => {
  storeKit.purchase.mockResolvedValue({pending: true});
  expect(await buy()).toBe('awaitingApproval');
  expect(isPro()).toBe(false);

  await phone.transactions.add(BOUGHT);
  await elapse();
  expect(isPro()).toBe(true);
  expect(storeKit.finish).toHaveBeenCalledWith(BOUGHT.id);
});

it('does not open the store when the partner has just paid, or when that cannot be checked', async () => {
  server.proUntil = BOUGHT.proof;
  server.link = 'down';
  expect(await buy()).toBe('offline');
  server.link = 'up';
  expect(await buy()).toBe('unlocked');
  expect(storeKit.purchase).not.toHaveBeenCalled();
});

it.each(['silence', 'try_again'])(
  'leaves a purchase that meets %s unfinished, and posts it again by itself',
  async fault => {
    server.faults['/subscription'] = fault;
    const outcome = buy();
    await elapse(20_100);
    expect(await outcome).toBe('unconfirmed');
    expect(isPro()).toBe(false);
    expect(storeKit.finish).not.toHaveBeenCalled();

    server.faults['/subscription'] = null;
    await elapse(60_000);
    expect(isPro()).toBe(true);
    expect(storeKit.finish).toHaveBeenCalledWith(BOUGHT.id);
  },
);

it('never buys again while a purchase is unconfirmed', async () => {
  server.faults['/subscription'] = 'try_again';
  expect([await buy(), await buy()]).toEqual(['unconfirmed', 'unconfirmed']);
  server.faults['/subscription'] = null;
  expect(await buy()).toBe('unlocked');
  expect(storeKit.purchase).toHaveBeenCalledTimes(1);
});

it.each([
  ['invalid', 'refused'],
  ['purchase_taken', 'taken'],
])(
  'keeps a purchase refused as %s for the next time that the app is opened',
  async (code, outcome) => {
    server.faults['/subscription'] = code;
    expect(await buy()).toBe(outcome);
    expect(storeKit.finish).not.toHaveBeenCalled();

    server.faults['/subscription'] = null;
    await phone.becomeActive();
    expect(isPro()).toBe(true);
  },
);

it('keeps what the store offers at a signed-out launch until someone signs in', async () => {
  phone.quit();
  phone.credentials = null;
  await phone.transactions.add(BOUGHT);
  await phone.launch();
  expect(storeKit.finish).not.toHaveBeenCalled();

  await phone.engine.account.signIn();
  await elapse();
  expect(server.purchases).toEqual([BOUGHT.proof]);
  expect(storeKit.finish).toHaveBeenCalledWith(BOUGHT.id);
});

it.each([
  [[BOUGHT], 'unlocked'],
  [[LAPSED], 'noSubscription'],
  [[], 'noSubscription'],
  [null, 'cancelled'],
])('restores %j as %s', async (found, outcome) => {
  storeKit.restore.mockResolvedValue(found);
  expect(await restore()).toBe(outcome);
  expect(isPro()).toBe(outcome === 'unlocked');
});
