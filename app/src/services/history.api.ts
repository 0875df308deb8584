import type {FeedPage, PastDuos, Session} from '@workout-partner/domain';
import {api} from './api';
import type {ApiExtra} from './api';
import {feedPath} from './feed/feedPath';

const historyApi = api.injectEndpoints({
  endpoints: build => ({
    pastDuos: build.query<PastDuos, void>({
      query: () => ({method: 'GET', path: '/duos/past'}),
      providesTags: ['PastDuos'],
    }),
    pastFeed: build.infiniteQuery<FeedPage, string, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.older,
      },
      query: ({queryArg: duoId, pageParam: before}) => ({
        method: 'GET',
        path: feedPath({duoId, before}),
      }),
      providesTags: ['PastFeed'],
    }),
    deletePastSession: build.mutation<
      unknown,
      Pick<Session, 'id' | 'photoKey'>
    >({
      query: ({id}) => ({method: 'DELETE', path: `/sessions/${id}`}),
      invalidatesTags: (_, error) => (error ? [] : ['PastFeed', 'Week']),
      async onQueryStarted({photoKey}, {extra, queryFulfilled}) {
        const [deletion] = await Promise.allSettled([queryFulfilled]);
        if (photoKey && deletion.status === 'fulfilled') {
          (extra as ApiExtra).user()?.photos.evict(photoKey);
        }
      },
    }),
  }),
});

export const {
  usePastDuosQuery,
  usePastFeedInfiniteQuery,
  useDeletePastSessionMutation,
} = historyApi;
