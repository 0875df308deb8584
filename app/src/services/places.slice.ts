import {createSlice} from '@reduxjs/toolkit';
import type {Place} from '@workout-partner/domain';
import {placesApi} from './places.api';

/** The server's last answer, persisted, since a place reminder has to work with no network. */
export const placesSlice = createSlice({
  name: 'places',
  initialState: null as Place[] | null,
  reducers: {},
  extraReducers: builder =>
    builder.addMatcher(
      placesApi.endpoints.places.matchFulfilled,
      (_, {payload}) => payload.places,
    ),
});
