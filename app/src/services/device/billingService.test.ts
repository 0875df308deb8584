import {
  fakeBuildSettings,
  fakeEventQueue,
  fakeNativeModules,
} from './testing/nativeModules';

const transaction = {id: '7', proof: 'signed'};
const monthly = {id: 'pro.monthly', title: 'Monthly', price: '4,49 €'};
const annual = {
  id: 'pro.annual',
  title: 'Annual',
  price: '34,99 €',
  trial: {count: 1, unit: 'week'},
};

const load = (NativeBilling: object, localUser = '') => {
  fakeNativeModules({
    NativeBilling,
    NativeBuildSettings: fakeBuildSettings({localUser}),
  });
  return require('./billingService').billingService;
};

afterEach(() => {
  global.__DEV__ = true;
});

it('offers the store’s plans and prices, annual first', async () => {
  const billing = load({
    loadProducts: async ids =>
      [monthly, annual].filter(({id}) => ids.includes(id)),
  });
  expect(await billing.getProducts()).toEqual([
    {...annual, plan: 'annual'},
    {...monthly, plan: 'monthly', trial: null},
  ]);
});

it('fails when the store knows no plan, so that the paywall can offer a retry', async () => {
  await expect(
    load({loadProducts: async () => []}).getProducts(),
  ).rejects.toThrow('none of the plans');
});

it.each([
  [{transaction}, {outcome: 'purchased', transaction}],
  [{pending: true}, {outcome: 'pending'}],
  [{}, {outcome: 'cancelled'}],
])('reads %j from a purchase, and finishes nothing', async (answer, result) => {
  const store = {purchase: jest.fn(async () => answer), finish: jest.fn()};
  expect(await load(store).purchase('pro.annual', 'buyer')).toEqual(result);
  expect(store.purchase).toHaveBeenCalledWith('pro.annual', 'buyer');
  expect(store.finish).not.toHaveBeenCalled();
});

it('passes on an update from before launch, and finishes it when told', async () => {
  const updates = fakeEventQueue();
  const finish = jest.fn();
  const billing = load({nextTransaction: updates.next, finish});
  const added = updates.add(transaction);
  billing.onEntitlementChange(({id}) => billing.finish(id));
  await added;
  expect(finish.mock.calls).toEqual([['7']]);
});

it('uses the local store in a debug build that asks for it', async () => {
  const billing = load({}, 'phone');
  expect(await billing.restore()).toEqual([]);
  const proofs = [];
  for (const {id} of await billing.getProducts()) {
    proofs.push((await billing.purchase(id, 'buyer')).transaction.proof);
  }
  expect(proofs).toEqual(['local:annual', 'local:monthly']);
  expect(await billing.restore()).toMatchObject([{proof: 'local:monthly'}]);
  await expect(billing.purchase('gold', 'buyer')).rejects.toThrow('no product');
});

it('uses StoreKit in a release build, whatever the settings say', async () => {
  global.__DEV__ = false;
  expect(
    await load({restore: async () => [transaction]}, 'phone').restore(),
  ).toEqual([transaction]);
});
