import type {Subscription} from '@workout-partner/domain';
import {backoffMs} from '../services/backoff';
import type {Answer} from '../services/client';
import {billingService} from '../services/device/billingService';
import type {StoreTransaction} from '../services/device/billingService.types';
import {crashReports} from '../services/device/crashReports';
import {foreground} from '../services/device/foreground';
import {isRefusedByRule} from '../services/errors';
import type {ApiError} from '../services/errors';
import {selectSubscription} from '../services/home/selectSubscription';
import {subscriptionApi} from '../services/subscription.api';
import {onSignIn} from './onSignIn';
import {engine, store} from './store';
import {watchStore} from './watchStore';

export type PurchaseOutcome =
  | 'unlocked'
  | 'cancelled'
  | 'awaitingApproval'
  | 'noSubscription'
  // Nothing was bought.
  | 'offline'
  | 'storeFailed'
  // The store has sold it, but the server has not stored it.
  | 'unconfirmed'
  | 'refused'
  | 'taken';

// Not persisted: the App Store offers an unfinished transaction again at every launch.
const unstored = new Map<string, StoreTransaction>();
let failures = 0;
let retry: ReturnType<typeof setTimeout> | undefined;

const post = async ({
  id,
  proof,
}: StoreTransaction): Promise<Answer<Subscription>> => {
  try {
    const data = await store
      .dispatch(
        subscriptionApi.endpoints.postPurchase.initiate({transaction: proof}),
      )
      .unwrap();
    unstored.delete(id);
    billingService.finish(id).catch(crashReports.record);
    return {data};
  } catch (error) {
    return {error: error as ApiError};
  }
};

const outcomeOf = (answers: Answer<Subscription>[]): PurchaseOutcome => {
  const errors = answers.flatMap(({error}) => error ?? []);
  if (answers.some(({data}) => data && data.state !== 'expired')) {
    return 'unlocked';
  }
  if (!errors.every(isRefusedByRule)) {
    return 'unconfirmed';
  }
  if (errors.some(({code}) => code === 'purchase_taken')) {
    return 'taken';
  }
  return errors.length > 0 ? 'refused' : 'noSubscription';
};

/** Each transaction stays unfinished until the server has stored it. */
const deliver = async (
  transactions: StoreTransaction[],
): Promise<PurchaseOutcome> => {
  transactions.forEach(transaction =>
    unstored.set(transaction.id, transaction),
  );
  const outcome = outcomeOf(await Promise.all(transactions.map(post)));
  if (unstored.size === 0) {
    failures = 0;
    clearTimeout(retry);
  } else if (outcome === 'unconfirmed' && engine.user()) {
    clearTimeout(retry);
    retry = setTimeout(deliverUnstored, backoffMs(++failures, Math.random));
  }
  return outcome;
};

const deliverUnstored = () => deliver([...unstored.values()]);

const storeFailed = (error: unknown): PurchaseOutcome => {
  crashReports.record(error);
  return 'storeFailed';
};

/** Opens the store only when the server confirms that neither member has paid already. Never rejects. */
export const buyPro = async (productId: string): Promise<PurchaseOutcome> => {
  const earlier = await deliverUnstored();
  if (earlier === 'unlocked' || earlier === 'unconfirmed') {
    return earlier;
  }
  await engine.user()?.refresh();
  const state = store.getState();
  if (selectSubscription(state)) {
    return 'unlocked';
  }
  if (!state.userId || state.connection.refreshError) {
    return 'offline';
  }
  return billingService.purchase(productId, state.userId).then(result => {
    if (result.outcome === 'purchased') {
      return deliver([result.transaction]);
    }
    return result.outcome === 'pending' ? 'awaitingApproval' : 'cancelled';
  }, storeFailed);
};

/** Never rejects. */
export const restorePro = (): Promise<PurchaseOutcome> =>
  billingService
    .restore()
    .then(found => (found ? deliver(found) : 'cancelled'), storeFailed);

export const startPurchases = (): void => {
  billingService.onEntitlementChange(transaction => deliver([transaction]));
  onSignIn(deliverUnstored);
  foreground.onChange(active => active && deliverUnstored());
  watchStore(
    store,
    state => state.connection.offline,
    offline => offline || deliverUnstored(),
  );
};
