import type {Purchase, Subscription} from '@workout-partner/domain';
import {api} from './api';

export const subscriptionApi = api.injectEndpoints({
  endpoints: build => ({
    postPurchase: build.mutation<Subscription, Purchase>({
      query: json => ({
        method: 'POST',
        path: '/subscription',
        json,
        changesHome: true,
      }),
      invalidatesTags: ['Trophies', 'Week'],
    }),
  }),
});
