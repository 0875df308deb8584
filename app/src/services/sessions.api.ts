import type {Session} from '@workout-partner/domain';
import {api} from './api';

const sessionsApi = api.injectEndpoints({
  endpoints: build => ({
    validateSession: build.mutation<Session, string>({
      query: id => ({
        method: 'POST',
        path: `/sessions/${id}/validate`,
        changesHome: true,
      }),
    }),
    rejectSession: build.mutation<Session, string>({
      query: id => ({
        method: 'POST',
        path: `/sessions/${id}/reject`,
        changesHome: true,
      }),
    }),
  }),
});

export const {useValidateSessionMutation, useRejectSessionMutation} =
  sessionsApi;
