import type {Place, PlaceChange, Places} from '@workout-partner/domain';
import {api} from './api';

export const placesApi = api.injectEndpoints({
  endpoints: build => ({
    places: build.query<Places, void>({
      query: () => ({method: 'GET', path: '/places'}),
      providesTags: ['Places'],
    }),
    savePlace: build.mutation<Place, PlaceChange & {id: string}>({
      query: ({id, ...json}) => ({method: 'PUT', path: `/places/${id}`, json}),
      invalidatesTags: ['Places'],
    }),
    deletePlace: build.mutation<unknown, string>({
      query: id => ({method: 'DELETE', path: `/places/${id}`}),
      invalidatesTags: ['Places'],
    }),
  }),
});

export const {usePlacesQuery, useSavePlaceMutation, useDeletePlaceMutation} =
  placesApi;
