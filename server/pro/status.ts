import {
  subscriptionStateAt,
  unlockingSubscription,
} from '@workout-partner/domain';
import type {Instant, Subscription} from '@workout-partner/domain';
import type {Db} from '../db/database';
import type {SubscriptionRow} from '../db/tables';
import {emit, updateDuo} from '../duos/change';
import type {DuoChange} from '../duos/change';
import {memberIdsOf} from '../duos/duos';

export const subscriptionsOf = (
  db: Db,
  userIds: string[],
): Promise<SubscriptionRow[]> =>
  db
    .selectFrom('subscriptions')
    .selectAll()
    .where('payerUserId', 'in', userIds)
    .orderBy('expiresAt', 'desc')
    .$narrowType<{payerUserId: string}>()
    .execute();

export const subscriptionView = (
  row: SubscriptionRow,
  now: Instant,
): Subscription => ({
  payerUserId: row.payerUserId,
  productId: row.productId,
  state: subscriptionStateAt(row, now),
  expiresAt: row.expiresAt,
});

/** Derives `proUntil` from the members' subscriptions, and tells them when it has moved. */
export const refreshPro = async (change: DuoChange): Promise<void> => {
  const {db, duo, now} = change;
  const unlocking = unlockingSubscription(
    await subscriptionsOf(db, memberIdsOf(duo)),
    now,
  );
  const proUntil = unlocking?.expiresAt ?? null;
  const proPayerId = unlocking?.payerUserId ?? null;
  if (proUntil !== duo.proUntil || proPayerId !== duo.proPayerId) {
    await updateDuo(change, {proUntil, proPayerId});
    emit(change, {type: 'pro.changed', pro: !!unlocking, proUntil});
  }
};
