import {PRODUCT_IDS} from '@workout-partner/domain';
import type {Plan} from '@workout-partner/domain';
import NativeBilling from '../native/NativeBilling';
import {nativeEvents} from '../native/nativeEvents';
import type {BillingService} from './billingService.types';
import {usesLocalServices} from './buildSettings';

const PLANS: Plan[] = ['annual', 'monthly'];

const appStore: BillingService = {
  async getProducts() {
    const found = await NativeBilling.loadProducts(Object.values(PRODUCT_IDS));
    if (found.length === 0) {
      throw new Error('The App Store offers none of the plans');
    }
    return PLANS.flatMap(plan =>
      found
        .filter(({id}) => id === PRODUCT_IDS[plan])
        .map(product => ({...product, plan, trial: product.trial ?? null})),
    );
  },

  async purchase(productId, buyerId) {
    const {transaction, pending} = await NativeBilling.purchase(
      productId,
      buyerId,
    );
    return transaction
      ? {outcome: 'purchased', transaction}
      : {outcome: pending ? 'pending' : 'cancelled'};
  },

  restore: () => NativeBilling.restore(),
  onEntitlementChange: nativeEvents(() => NativeBilling.nextTransaction()),
  finish: transactionId => NativeBilling.finish(transactionId),
};

export const billingService: BillingService =
  __DEV__ && usesLocalServices
    ? // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro drops this branch, and the file, from a release bundle
      require('./localBilling').localBilling
    : appStore;
