import { HOUR_MS } from '../durations';
import type { Weather } from './forecast';

/** Models run every three to six hours, so an older forecast has been overtaken. */
const OLD_AFTER_MS = 6 * HOUR_MS;

/** From best to worst. Only a `sure` forecast may give an all-clear. */
const CERTAINTIES = ['sure', 'gaps', 'old', 'missing'] as const;
export type Certainty = (typeof CERTAINTIES)[number];

export type Dated = Pick<Weather, 'fetchedAt'>;

export function isOld({ fetchedAt }: Dated, now: number): boolean {
  return now - Date.parse(fetchedAt) > OLD_AFTER_MS;
}

/** Of a forecast that `stillAhead` has brought up to `now`. */
export function certainty(weather: Weather | undefined, now: number): Certainty {
  if (!weather) return 'missing';
  if (isOld(weather, now)) return 'old';
  return weather.frost === null || weather.heavyRain === null ? 'gaps' : 'sure';
}

export function leastCertain(places: readonly { weather?: Weather }[], now: number): Certainty {
  const ranks = places.map(({ weather }) => CERTAINTIES.indexOf(certainty(weather, now)));
  return CERTAINTIES[Math.max(0, ...ranks)] ?? 'missing';
}

export function oldestOf(forecasts: readonly Dated[]): string {
  return forecasts.map(({ fetchedAt }) => fetchedAt).reduce((oldest, at) => (at < oldest ? at : oldest));
}
