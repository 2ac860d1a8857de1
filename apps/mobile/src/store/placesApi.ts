import { MAX_PAGE_SIZE, type Page } from '@farm/domain/api';
import type { Post } from '@farm/domain/community/posts';
import type { Coordinates } from '@farm/domain/coordinates';
import type { NewPlace, Place } from '@farm/domain/places/place';
import { api } from './api';

export type Circle = Coordinates & { radiusKm: number };

export const placesApi = api.enhanceEndpoints({ addTagTypes: ['Places'] }).injectEndpoints({
  endpoints: (build) => ({
    places: build.query<Page<Place>, Circle | { region: string }>({
      query: (area) => ({ url: '/places', params: { ...area, limit: MAX_PAGE_SIZE } }),
      providesTags: ['Places'],
    }),
    place: build.query<Place, string>({ query: (id) => ({ url: `/places/${id}` }) }),
    addPlace: build.mutation<Place, NewPlace>({
      query: (data) => ({ method: 'POST', url: '/places', data }),
      invalidatesTags: ['Places'],
    }),
    nearbyActivity: build.query<Page<Post>, Circle>({
      query: (circle) => ({ url: '/posts/nearby', params: circle }),
    }),
  }),
});

export const { usePlacesQuery, usePlaceQuery, useAddPlaceMutation, useNearbyActivityQuery } = placesApi;
