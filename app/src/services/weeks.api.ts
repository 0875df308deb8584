import type {IsoWeek, WeekSummary} from '@workout-partner/domain';
import {api} from './api';

const weeksApi = api.injectEndpoints({
  endpoints: build => ({
    week: build.query<WeekSummary, {isoWeek: IsoWeek; duoId?: string}>({
      query: ({isoWeek, duoId}) => ({
        method: 'GET',
        path: `/weeks/${isoWeek}${duoId ? `?duoId=${duoId}` : ''}`,
      }),
      providesTags: ['Week'],
    }),
    markForfeitDone: build.mutation<WeekSummary, IsoWeek>({
      query: isoWeek => ({
        method: 'POST',
        path: `/weeks/${isoWeek}/forfeit-done`,
      }),
      invalidatesTags: ['Week'],
    }),
  }),
});

export const {useWeekQuery, useMarkForfeitDoneMutation} = weeksApi;
