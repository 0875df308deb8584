import {TurboModuleRegistry} from 'react-native';
import type {TurboModule} from 'react-native';

type SignedTransaction = {id: string; proof: string};

export interface Spec extends TurboModule {
  loadProducts(productIds: string[]): Promise<
    {
      id: string;
      title: string;
      price: string;
      /** Present only when this Apple account may still take the free trial. */
      trial?: {count: number; unit: string};
    }[]
  >;
  /** With no transaction, the purchase either waits for approval or was cancelled. */
  purchase(
    productId: string,
    buyerId: string,
  ): Promise<{transaction?: SignedTransaction; pending?: boolean}>;
  /** Null when the member dismissed Apple's sign-in. */
  restore(): Promise<SignedTransaction[] | null>;
  nextTransaction(): Promise<SignedTransaction>;
  finish(transactionId: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
