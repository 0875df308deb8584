import {Refusal} from '@workout-partner/domain';
import {supersedes} from '../apple/appStore';
import type {VerifiedPurchase} from '../apple/appStore';
import type {Db} from '../db/database';
import {flag} from '../db/tables';
import type {StoredPurchase} from '../db/tables';
import type {Write} from '../db/transact';
import {lockMember} from '../duos/lock';
import {scheduleDuo} from '../weeks/schedule';
import {refreshPro} from './status';

const findStored = (db: Db, {originalTransactionId}: VerifiedPurchase) =>
  db
    .selectFrom('subscriptions')
    .selectAll()
    .where('originalTransactionId', '=', originalTransactionId)
    .executeTakeFirst();

/** A purchase without a payer has no member whose lock would cover it. */
const lockStored = (db: Db, {originalTransactionId}: VerifiedPurchase) =>
  db
    .updateTable('subscriptions')
    .set(row => ({state: row.ref('state')}))
    .where('originalTransactionId', '=', originalTransactionId)
    .returningAll()
    .executeTakeFirst();

const reported = (purchase: VerifiedPurchase) => ({
  originalTransactionId: purchase.originalTransactionId,
  productId: purchase.productId,
  state: purchase.state,
  expiresAt: purchase.expiresAt,
  purchasedAt: purchase.purchasedAt,
  signedAt: purchase.signedAt,
  fromNotification: flag(purchase.fromNotification),
});

const isNews = (
  purchase: VerifiedPurchase,
  stored: StoredPurchase | undefined,
): boolean =>
  !stored ||
  supersedes(purchase, {
    ...stored,
    fromNotification: !!stored.fromNotification,
  });

/** Whoever made the latest purchase pays. If that account is gone, the purchase stays where it is, or is free to claim. */
const payerOf = async (
  db: Db,
  purchase: VerifiedPurchase,
  stored: StoredPurchase | undefined,
): Promise<string | null | undefined> => {
  const buyer =
    purchase.buyerId && isNews(purchase, stored)
      ? await db
          .selectFrom('users')
          .select('id')
          .where('id', '=', purchase.buyerId)
          .where('deletedAt', 'is', null)
          .executeTakeFirst()
      : undefined;
  return buyer?.id ?? stored?.payerUserId;
};

/** Stores a purchase that `senderId` presented, or that Apple reported when it is null. */
export const recordPurchase = async (
  write: Write,
  purchase: VerifiedPurchase,
  senderId: string | null,
): Promise<StoredPurchase | undefined> => {
  const {db} = write;
  const seen = await findStored(db, purchase);
  const payerUserId = (await payerOf(db, purchase, seen)) ?? senderId;
  if (senderId && payerUserId !== senderId) {
    throw new Refusal('purchase_taken');
  }
  if (!payerUserId && !seen) {
    return undefined;
  }

  // The former payer's duo too: one purchase never unlocks two.
  const locked = [];
  const payers = [...new Set([payerUserId, seen?.payerUserId])];
  for (const userId of payers.filter(id => typeof id === 'string').sort()) {
    locked.push(await lockMember(write, userId));
  }
  const stored = await lockStored(db, purchase);
  if (stored?.payerUserId !== seen?.payerUserId) {
    return recordPurchase(write, purchase, senderId);
  }

  const row = {
    ...(stored && !isNews(purchase, stored) ? stored : reported(purchase)),
    payerUserId,
  };
  await (
    stored
      ? db
          .updateTable('subscriptions')
          .set(row)
          .where('originalTransactionId', '=', row.originalTransactionId)
      : db.insertInto('subscriptions').values(row)
  ).execute();
  for (const {change} of locked) {
    if (change) {
      await refreshPro(change);
      await scheduleDuo(change);
    }
  }
  return row;
};
