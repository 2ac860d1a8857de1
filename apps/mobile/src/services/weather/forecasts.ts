import { approximate, type Coordinates } from '@farm/domain/coordinates';
import { groupBy } from '@farm/domain/costs/sums';
import { isInUse } from '@farm/domain/logbook/blocks';
import type { Plot } from '@farm/domain/logbook/records';
import type { PlaceWeather } from '@farm/domain/weather/events';
import { centreOf, FRESH_MS, placeKey, type Weather } from '@farm/domain/weather/forecast';
import pLimit from 'p-limit';
import { now } from '@/config/clock';
import { store } from '@/store/store';
import { ASK_NOW, weatherApi } from '@/store/weatherApi';
import { openAccount } from '../openAccount';

/** So that a farm with many fields does not run into its own time-outs on a weak link. */
const fewAtOnce = pLimit(4);

export type PlotsPlace = PlaceWeather & { key: string };

export function placesOf(plots: readonly Plot[], forecasts: Record<string, Weather>): PlotsPlace[] {
  const byPlace = groupBy(plots.filter(isInUse), (plot) => placeKey(centreOf(plot)));
  return [...byPlace].map(([key, here]) => ({ key, plots: here, weather: forecasts[key] }));
}

/** Unless forced, asks only when the server could have a newer forecast than the one that it last sent. */
export async function refreshForecast(at: Coordinates, { force = false } = {}): Promise<void> {
  const account = await openAccount();
  if (!account) return;
  const place = approximate(at);
  const { data, error } = weatherApi.endpoints.weather.select(place)(store.getState());
  const isFresh = data && !error && now() - Date.parse(data.fetchedAt) < FRESH_MS;
  if (force || !isFresh) await store.dispatch(weatherApi.endpoints.weather.initiate(place, ASK_NOW));
}

export async function refreshPlotForecasts(plots: readonly Plot[]): Promise<void> {
  const places = new Map(
    plots
      .filter(isInUse)
      .map(centreOf)
      .map((place) => [placeKey(place), place]),
  );
  await Promise.all([...places.values()].map((place) => fewAtOnce(() => refreshForecast(place))));
}
