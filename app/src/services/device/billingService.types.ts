import type {Plan} from '@workout-partner/domain';
import type {Unsubscribe} from './unsubscribe.types';

export interface Product {
  id: string;
  plan: Plan;
  title: string;
  /** For one period, in the store's currency and format. */
  price: string;
  /** Null when there is no free trial, or this Apple account has had it. */
  trial: {count: number; unit: string} | null;
}

export interface StoreTransaction {
  id: string;
  /** What `POST /subscription` takes. */
  proof: string;
}

export type PurchaseResult =
  | {outcome: 'purchased'; transaction: StoreTransaction}
  // Ask to Buy, for one: an approval comes through `onEntitlementChange`.
  | {outcome: 'pending'}
  | {outcome: 'cancelled'};

/** Each call rejects when the store refuses or cannot be reached. */
export interface BillingService {
  /** Annual first. */
  getProducts(): Promise<Product[]>;
  purchase(productId: string, buyerId: string): Promise<PurchaseResult>;
  /** What this Apple account is entitled to, or null when the member cancels. It prompts, so call it from a button. */
  restore(): Promise<StoreTransaction[] | null>;
  /** Renewals, approvals, refunds, and at launch whatever was left unfinished. These wait for a listener. */
  onEntitlementChange(
    listener: (transaction: StoreTransaction) => void,
  ): Unsubscribe;
  /** Call once the server has stored the transaction: until then the store offers it again at every launch. */
  finish(transactionId: string): Promise<void>;
}
