import type {Forfeits} from '@workout-partner/domain';
import {api} from './api';

const forfeitsApi = api.injectEndpoints({
  endpoints: build => ({
    proposeForfeit: build.mutation<Forfeits, string>({
      query: text => ({
        method: 'POST',
        path: '/forfeits',
        json: {text},
        changesHome: true,
      }),
    }),
    acceptForfeit: build.mutation<Forfeits, string>({
      query: id => ({
        method: 'POST',
        path: `/forfeits/${id}/accept`,
        changesHome: true,
      }),
    }),
  }),
});

export const {useProposeForfeitMutation, useAcceptForfeitMutation} =
  forfeitsApi;
