import {createSlice} from '@reduxjs/toolkit';
import type {Place} from '@workout-partner/domain';
import {placesApi} from './places.api';

const {places, savePlace, deletePlace} = placesApi.endpoints;

/** The server's last answer, persisted, since a place reminder has to work with no network. */
export const placesSlice = createSlice({
  name: 'places',
  initialState: null as Place[] | null,
  reducers: {},
  // A change applies at once, since the list that follows it may not come.
  extraReducers: builder =>
    builder
      .addMatcher(places.matchFulfilled, (_, {payload}) => payload.places)
      .addMatcher(savePlace.matchFulfilled, (known, {payload: saved}) =>
        known?.some(({id}) => id === saved.id)
          ? known.map(place => (place.id === saved.id ? saved : place))
          : [...(known ?? []), saved],
      )
      .addMatcher(
        deletePlace.matchFulfilled,
        (known, {meta}) =>
          known && known.filter(({id}) => id !== meta.arg.originalArgs),
      ),
});
