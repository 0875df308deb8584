import {purchaseSchema, subscriptionSchema} from '@workout-partner/domain/wire';
import {z} from 'zod';
import type {Context} from '../context';
import type {SubscriptionRow} from '../db/tables';
import {transact} from '../db/transact';
import {OPEN} from '../http/api';
import type {Api} from '../http/api';
import {recordPurchase} from './purchases';
import {subscriptionView} from './status';

const NOTIFICATION_BYTES = 512 * 1024;

export const proRoutes = (api: Api, context: Context): void => {
  const {appStore, clock} = context;

  api.post(
    '/subscription',
    {
      schema: {
        summary: "Store Apple's signed transaction",
        body: purchaseSchema,
        response: {200: subscriptionSchema},
      },
    },
    async ({caller: {userId}, body}) => {
      const purchase = await appStore.readTransaction(body.transaction, userId);
      const row = await transact(context, write =>
        recordPurchase(write, purchase, userId),
      );
      return subscriptionView(row as SubscriptionRow, clock.now());
    },
  );

  api.post(
    '/apple/store-notifications',
    {
      config: OPEN,
      bodyLimit: NOTIFICATION_BYTES,
      schema: {
        summary: 'For Apple: App Store Server Notifications, version 2',
        body: z.object({signedPayload: z.string()}),
      },
    },
    async ({body}) => {
      const purchase = await appStore.readNotification(body.signedPayload);
      if (purchase) {
        await transact(context, write => recordPurchase(write, purchase, null));
      }
      return {};
    },
  );
};
