import type {Duo} from '@workout-partner/domain';
import {api} from './api';

const duosApi = api.injectEndpoints({
  endpoints: build => ({
    createDuo: build.mutation<Duo, void>({
      query: () => ({method: 'POST', path: '/duos', changesHome: true}),
    }),
    joinDuo: build.mutation<Duo, string>({
      query: code => ({
        method: 'POST',
        path: '/duos/join',
        json: {code},
        changesHome: true,
      }),
    }),
    leaveDuo: build.mutation<unknown, void>({
      query: () => ({method: 'POST', path: '/duos/leave', changesHome: true}),
      invalidatesTags: ['PastDuos'],
    }),
    changeReward: build.mutation<Duo, string>({
      query: text => ({
        method: 'PUT',
        path: '/duos/reward',
        json: {text},
        changesHome: true,
      }),
    }),
    nudge: build.mutation<unknown, void>({
      query: () => ({method: 'POST', path: '/nudges'}),
    }),
  }),
});

export const {
  useCreateDuoMutation,
  useJoinDuoMutation,
  useLeaveDuoMutation,
  useChangeRewardMutation,
  useNudgeMutation,
} = duosApi;
