import { approximate, type Coordinates } from '@farm/domain/coordinates';
import { groupBy } from '@farm/domain/costs/sums';
import type { Plot } from '@farm/domain/logbook/records';
import { centreOf, FRESH_MS, placeKey } from '@farm/domain/weather/forecast';
import { byName } from '@/i18n/names';
import { store } from '@/store/store';
import { forecastFailed, forecastReceived } from '@/store/weather';
import { weatherApi } from '@/store/weatherApi';
import { cacheShelf } from '@/storage/accountStorage';
import type { ApiFailure } from '@/store/http';
import { openWeather, SHELF_NAMES, weatherState } from './keptWeather';

export const ASK_NOW = { subscribe: false, forceRefetch: true };

export function plotsByPlace(plots: readonly Plot[]): Map<string, Plot[]> {
  return groupBy(byName(plots), (plot) => placeKey(centreOf(plot)));
}

/** Unless forced, asks only when the server could have a newer forecast than the one that it last sent. */
export async function refreshForecast(place: Coordinates, { force = false } = {}): Promise<void> {
  const scope = await openWeather();
  if (!scope) return;
  const key = placeKey(place);
  const { forecasts, failures } = weatherState();
  const age = Date.now() - Date.parse(forecasts[key]?.fetchedAt ?? '');
  if (!force && scope.fetched.has(key) && !failures[key] && age < FRESH_MS) return;

  const { data: weather, error } = await store.dispatch(
    weatherApi.endpoints.weather.initiate(approximate(place), ASK_NOW),
  );
  if (!scope.isOpen()) return;
  if (error) store.dispatch(forecastFailed({ key, failure: error as ApiFailure }));
  if (error || !weather) return;
  scope.fetched.add(key);
  store.dispatch(forecastReceived({ key, weather }));
  await cacheShelf(scope.email).write(SHELF_NAMES.places, Object.keys(weatherState().forecasts));
  await cacheShelf(scope.email).write(SHELF_NAMES.forecast(key), weather);
}

const PLACES_AT_ONCE = 4;

/** A few at a time, so that a farm with many fields does not run into its own time-outs on a weak link. */
export async function refreshPlotForecasts(plots: readonly Plot[]): Promise<void> {
  const waiting = [...new Map(plots.map(centreOf).map((place) => [placeKey(place), place])).values()];
  const work = async (): Promise<void> => {
    for (let place = waiting.shift(); place; place = waiting.shift()) await refreshForecast(place);
  };
  await Promise.all(Array.from({ length: PLACES_AT_ONCE }, work));
}
