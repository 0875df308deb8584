import {
  formatInstant,
  PRODUCT_IDS,
  subscriptionStateAt,
} from '@workout-partner/domain';
import type {Instant, Subscription} from '@workout-partner/domain';

export const subscriptionWording = (
  subscription: Subscription,
  now: Instant,
  zone: string,
) => {
  const date = formatInstant(
    Date.parse(subscription.expiresAt),
    zone,
    'D MMMM YYYY',
  );
  const plan =
    subscription.productId === PRODUCT_IDS.annual
      ? 'Annual plan'
      : 'Monthly plan';
  const state = {
    trial: `Free trial until ${date}`,
    active: `Active, paid until ${date}`,
    grace: `Apple could not take the payment. Pro stays on until ${date}.`,
    // A refund ends a subscription before its date.
    expired:
      Date.parse(subscription.expiresAt) > now
        ? 'Expired'
        : `Expired on ${date}`,
  }[subscriptionStateAt(subscription, now)];
  return {plan, state};
};
