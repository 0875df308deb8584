import {addWeeks, weekAt} from './calendar';
import type {Instant, IsoWeek} from './calendar';
import type {SubscriptionState} from './vocabulary';

export const FREE_HISTORY_WEEKS = 4;

interface Expiring {
  state: SubscriptionState;
  expiresAt: string;
}

/** A subscription lapses at its expiry whether or not Apple has said so yet. */
export const subscriptionStateAt = (
  {state, expiresAt}: Expiring,
  now: Instant,
): SubscriptionState => (Date.parse(expiresAt) > now ? state : 'expired');

/** Of the members' subscriptions, the one that keeps the duo Pro the longest. */
export const unlockingSubscription = <Subscription extends Expiring>(
  subscriptions: readonly Subscription[],
  now: Instant,
): Subscription | null =>
  subscriptions
    .filter(
      subscription => subscriptionStateAt(subscription, now) !== 'expired',
    )
    .sort((a, b) => Date.parse(b.expiresAt) - Date.parse(a.expiresAt))[0] ??
  null;

export const isPro = (
  duo: {proUntil: string | null} | null | undefined,
  now: Instant,
): boolean => !!duo?.proUntil && Date.parse(duo.proUntil) > now;

export const oldestFreeWeek = (now: Instant, zone: string): IsoWeek =>
  addWeeks(weekAt(now, zone), -FREE_HISTORY_WEEKS);
