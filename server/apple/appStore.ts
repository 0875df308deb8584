import {X509Certificate} from 'node:crypto';
import type {
  JWSTransactionDecodedPayload,
  SignedDataVerifier,
} from '@apple/app-store-server-library';
import {PRODUCT_IDS, Refusal} from '@workout-partner/domain';
import type {SubscriptionState} from '@workout-partner/domain';
import {z} from 'zod';

export interface VerifiedPurchase {
  originalTransactionId: string;
  transactionId: string;
  productId: string;
  state: SubscriptionState;
  expiresAt: string;
  purchasedAt: string;
  signedAt: string;
  /** The appAccountToken that the app bought with, in lower case. */
  buyerId: string | null;
  fromNotification: boolean;
}

export interface AppStore {
  readTransaction(jws: string, senderId?: string): Promise<VerifiedPurchase>;
  /** Null for a genuine notification about none of our subscriptions, such as a test. */
  readNotification(signedPayload: string): Promise<VerifiedPurchase | null>;
}

interface AppStoreOptions {
  bundleId: string;
  appAppleId: number;
  rootCertificates: Buffer[];
  /** Ask Apple whether its certificates have been revoked. */
  onlineChecks: boolean;
}

type Ranked = Pick<
  VerifiedPurchase,
  'purchasedAt' | 'fromNotification' | 'signedAt'
>;

/**
 * One order over all reports of a subscription, so that the same one stands however they arrive.
 * The latest billing period wins; within it, a notification (only those know of grace), then the latest word.
 */
export const supersedes = (incoming: Ranked, stored: Ranked): boolean =>
  (Date.parse(incoming.purchasedAt) - Date.parse(stored.purchasedAt) ||
    Number(incoming.fromNotification) - Number(stored.fromNotification) ||
    Date.parse(incoming.signedAt) - Date.parse(stored.signedAt)) > 0;

const STATUS = {active: 1, grace: 4};

const instant = z.number().transform(time => new Date(time).toISOString());

const ourTransactionSchema = z.object({
  originalTransactionId: z.string(),
  transactionId: z.string(),
  productId: z.enum(PRODUCT_IDS),
  purchaseDate: instant,
  expiresDate: instant,
  signedDate: instant,
  revocationDate: instant.optional(),
  offerDiscountType: z.string().optional(),
  appAccountToken: z.string().toLowerCase().optional(),
});

const toPurchase = (
  decoded: JWSTransactionDecodedPayload,
): VerifiedPurchase | null => {
  const {data} = ourTransactionSchema.safeParse(decoded);
  if (!data) {
    return null;
  }
  const running = data.offerDiscountType === 'FREE_TRIAL' ? 'trial' : 'active';
  return {
    originalTransactionId: data.originalTransactionId,
    transactionId: data.transactionId,
    productId: data.productId,
    state: data.revocationDate ? 'expired' : running,
    expiresAt: data.revocationDate ?? data.expiresDate,
    purchasedAt: data.purchaseDate,
    signedAt: data.signedDate,
    buyerId: data.appAccountToken || null,
    fromNotification: false,
  };
};

const readSignedNotification = async (
  verifier: SignedDataVerifier,
  signedPayload: string,
): Promise<VerifiedPurchase | null> => {
  const {data, signedDate} =
    await verifier.verifyAndDecodeNotification(signedPayload);
  if (!data?.signedTransactionInfo) {
    return null;
  }
  const bought = toPurchase(
    await verifier.verifyAndDecodeTransaction(data.signedTransactionInfo),
  );
  if (!bought) {
    return null;
  }
  const purchase = {
    ...bought,
    signedAt: instant.parse(signedDate),
    fromNotification: true,
  };
  const {status = STATUS.active, signedRenewalInfo = ''} = data;
  if (status === STATUS.active || purchase.state === 'expired') {
    return purchase;
  }
  if (status !== STATUS.grace) {
    return {...purchase, state: 'expired'};
  }
  const renewal = await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo);
  const expiresAt = instant.parse(renewal.gracePeriodExpiresDate);
  return {...purchase, state: 'grace', expiresAt};
};

export const createAppStore = ({
  bundleId,
  appAppleId,
  rootCertificates,
  onlineChecks,
}: AppStoreOptions): AppStore => {
  const roots = rootCertificates.map(root => new X509Certificate(root).raw);
  // Loaded here, so that local mode starts without it.
  const loading = import('@apple/app-store-server-library').then(apple => ({
    apple,
    // App Review buys in the sandbox. The library's other two environments skip signatures.
    verifiers: [apple.Environment.PRODUCTION, apple.Environment.SANDBOX].map(
      environment =>
        new apple.SignedDataVerifier(
          roots,
          onlineChecks,
          environment,
          bundleId,
          appAppleId,
        ),
    ),
  }));

  const inEitherEnvironment = async <Result>(
    read: (verifier: SignedDataVerifier) => Promise<Result>,
  ): Promise<Result> => {
    const {apple, verifiers} = await loading;
    let cause: unknown;
    for (const verifier of verifiers) {
      try {
        return await read(verifier);
      } catch (error) {
        if (
          error instanceof apple.VerificationException &&
          error.status ===
            apple.VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
        ) {
          throw new Refusal('try_again', undefined, {cause: error});
        }
        cause = error;
      }
    }
    throw new Refusal(
      'invalid',
      'The App Store did not sign this for our app',
      {
        cause,
      },
    );
  };

  return {
    async readTransaction(jws) {
      const purchase = toPurchase(
        await inEitherEnvironment(verifier =>
          verifier.verifyAndDecodeTransaction(jws),
        ),
      );
      if (!purchase) {
        throw new Refusal('invalid', 'That purchase is not a Pro plan');
      }
      return purchase;
    },
    readNotification: signedPayload =>
      inEitherEnvironment(verifier =>
        readSignedNotification(verifier, signedPayload),
      ),
  };
};
