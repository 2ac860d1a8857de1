import type { Recommendation } from '@farm/domain/advice/recommendation';
import { MAX_PAGE_SIZE, type Page } from '@farm/domain/api';
import type { Coordinates } from '@farm/domain/coordinates';
import { SECOND_MS } from '@farm/domain/durations';
import { placeKey, type Weather } from '@farm/domain/weather/forecast';
import type { AxiosRequestConfig } from 'axios';
import { i18n } from '@/i18n/i18n';
import { api } from './api';
import type { ApiFailure } from './http';
import { answers, type WithCache } from './keptReads';
import type { WaitingMark } from './outbox';
import { adviceReply, weatherReply } from './weatherReplies';

const SLOW_AFTER_MS = 8 * SECOND_MS;

export const ASK_NOW = { subscribe: false, forceRefetch: true };

/** A reply of another shape is not from our server, and must not replace a good copy. */
const catchSchemaFailure = (): ApiFailure => ({
  status: 0,
  code: 'unreachable',
  message: i18n.t('common.unreachable'),
});

function markRequest(mark: WaitingMark): AxiosRequestConfig {
  const { id, kind, scope } = mark;
  const url = `/recommendations/${id}/${kind}`;
  if (mark.kind === 'plan') return { method: 'PUT', url, data: { scope, taskId: mark.taskId } };
  return mark.dismissed ? { method: 'PUT', url, data: { scope } } : { method: 'DELETE', url };
}

/** Alerts need these with no screen open, so `services/weather` asks for them, and screens only select. */
export const weatherApi = api.injectEndpoints({
  endpoints: (build) => ({
    weather: build.query<Weather, Coordinates>({
      query: (params) => ({ url: '/weather', params, timeout: SLOW_AFTER_MS }),
      rawResponseSchema: weatherReply,
      catchSchemaFailure,
      keepUnusedDataFor: Infinity,
    }),
    recommendations: build.query<Page<Recommendation>, void>({
      query: () => ({ url: '/recommendations', params: { limit: MAX_PAGE_SIZE, dismissed: true } }),
      rawResponseSchema: adviceReply,
      catchSchemaFailure,
      keepUnusedDataFor: Infinity,
    }),
    markAdvice: build.mutation<void, WaitingMark>({ query: markRequest }),
  }),
});

/** Every forecast that the phone holds, by place key. */
export function selectForecasts(state: WithCache): Record<string, Weather> {
  return Object.fromEntries(
    answers(state)
      .filter(({ endpointName }) => endpointName === 'weather')
      .map(({ originalArgs, data }) => [placeKey(originalArgs as Coordinates), data as Weather]),
  );
}
