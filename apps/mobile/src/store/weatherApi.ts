import { recommendationSchema, type Recommendation } from '@farm/domain/advice/recommendation';
import { MAX_PAGE_SIZE, pageOf, type Page } from '@farm/domain/api';
import type { Coordinates } from '@farm/domain/coordinates';
import { SECOND_MS } from '@farm/domain/durations';
import { weatherSchema, type Weather } from '@farm/domain/weather/forecast';
import { i18n } from '@/i18n/i18n';
import type { ApiFailure } from './http';
import { api } from './api';

const SLOW_AFTER_MS = 8 * SECOND_MS;

/** A reply of another shape is not from our server, and must not replace a good copy. */
const catchSchemaFailure = (): ApiFailure => ({
  status: 0,
  code: 'unreachable',
  message: i18n.t('common.unreachable'),
});

/** Screens read the `weather` slice, which keeps these answers for when there is no network. */
export const weatherApi = api.injectEndpoints({
  endpoints: (build) => ({
    weather: build.query<Weather, Coordinates>({
      query: (params) => ({ url: '/weather', params, timeout: SLOW_AFTER_MS }),
      responseSchema: weatherSchema,
      catchSchemaFailure,
    }),
    recommendations: build.query<Page<Recommendation>, void>({
      query: () => ({ url: '/recommendations', params: { limit: MAX_PAGE_SIZE } }),
      responseSchema: pageOf(recommendationSchema),
      catchSchemaFailure,
    }),
    dismissRecommendation: build.mutation<void, string>({
      query: (id) => ({ method: 'PUT', url: `/recommendations/${id}/dismissal` }),
    }),
  }),
});
