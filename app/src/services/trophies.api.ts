import type {Trophies} from '@workout-partner/domain';
import {api} from './api';

const trophiesApi = api.injectEndpoints({
  endpoints: build => ({
    trophies: build.query<Trophies, void>({
      query: () => ({method: 'GET', path: '/trophies'}),
      providesTags: ['Trophies'],
    }),
  }),
});

export const {useTrophiesQuery} = trophiesApi;
