import { MAX_PAGE_SIZE, type Page } from '@farm/domain/api';
import type { Post } from '@farm/domain/community/posts';
import type { Coordinates } from '@farm/domain/coordinates';
import type { GroundTile, TileAddress } from '@farm/domain/places/ground';
import type { NewPlace, Place } from '@farm/domain/places/place';
import { api } from './api';

/** A circle, or a whole region with the point that distances are from. */
export type Area = Coordinates &
  ({ radiusKm: number; region?: undefined } | { radiusKm?: undefined; region: string });

export const placesApi = api
  .enhanceEndpoints({ addTagTypes: ['Places', 'posts', 'activity'] })
  .injectEndpoints({
    endpoints: (build) => ({
      places: build.query<Page<Place>, Area>({
        query: (area) => ({
          url: '/places',
          params: { ...(area.region ? { region: area.region } : area), limit: MAX_PAGE_SIZE },
        }),
        providesTags: ['Places'],
      }),
      place: build.query<Place, string>({
        query: (id) => ({ url: `/places/${id}` }),
        providesTags: ['Places'],
      }),
      addPlace: build.mutation<Place, NewPlace>({
        query: (data) => ({ method: 'POST', url: '/places', data }),
        invalidatesTags: ['Places'],
      }),
      editPlace: build.mutation<Place, NewPlace>({
        query: ({ id, ...data }) => ({ method: 'PUT', url: `/places/${id}`, data }),
        invalidatesTags: ['Places'],
      }),
      deletePlace: build.mutation<void, string>({
        query: (id) => ({ method: 'DELETE', url: `/places/${id}` }),
        invalidatesTags: ['Places'],
      }),
      nearbyActivity: build.query<Page<Post>, Area>({
        query: (params) => ({ url: '/posts/nearby', params }),
        providesTags: ['posts', 'activity'],
      }),
      ground: build.query<GroundTile, TileAddress>({
        query: (params) => ({ url: '/ground', params }),
        keepUnusedDataFor: Infinity,
      }),
    }),
  });

export const {
  usePlacesQuery,
  usePlaceQuery,
  useAddPlaceMutation,
  useEditPlaceMutation,
  useDeletePlaceMutation,
  useNearbyActivityQuery,
} = placesApi;
