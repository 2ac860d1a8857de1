import type { Recommendation } from '@farm/domain/advice/recommendation';
import { USELESS_AFTER_MS, type Weather } from '@farm/domain/weather/forecast';
import { store } from '@/store/store';
import { weatherChanged, weatherCleared, type WeatherState } from '@/store/weather';
import { cacheShelf, keptShelf } from '@/storage/accountStorage';

export const SHELF_NAMES = {
  places: 'weather-places',
  forecast: (key: string): string => `weather|${key}`,
  advice: 'recommendations',
  dismissals: 'recommendation-dismissals',
  alertsOn: 'warning-alerts',
  notices: 'warning-notices',
};

async function readForecasts(email: string): Promise<Record<string, Weather>> {
  const cache = cacheShelf(email);
  const forecasts: Record<string, Weather> = {};
  const keys = (await cache.read<string[]>(SHELF_NAMES.places)) ?? [];
  await Promise.allSettled(
    keys.map(async (key) => {
      const weather = await cache.read<Weather>(SHELF_NAMES.forecast(key));
      if (weather && Date.now() - Date.parse(weather.fetchedAt) < USELESS_AFTER_MS) forecasts[key] = weather;
      else await cache.remove(SHELF_NAMES.forecast(key));
    }),
  );
  return forecasts;
}

async function readKept(email: string): Promise<Partial<WeatherState>> {
  const [forecasts, advice = null, dismissals = [], alertsOn = null] = await Promise.all([
    readForecasts(email),
    cacheShelf(email).read<Recommendation[]>(SHELF_NAMES.advice),
    keptShelf(email).read<string[]>(SHELF_NAMES.dismissals),
    keptShelf(email).read<boolean>(SHELF_NAMES.alertsOn),
  ]);
  return { forecasts, advice, dismissals, alertsOn };
}

/** The signed-in account, for work that must stop when it signs out. */
export interface WeatherScope {
  email: string;
  isOpen(): boolean;
  /** The places whose forecast the server has sent since the app started. */
  fetched: Set<string>;
}

let open: { scope: WeatherScope; ready: Promise<void> } | undefined;

/** Puts what this device kept for the account into the store, once. Answers nothing when signed out. */
export async function openWeather(): Promise<WeatherScope | undefined> {
  const email = store.getState().session.account?.email;
  if (!email) return undefined;
  if (!open || open.scope.email !== email) {
    closeWeather();
    const scope: WeatherScope = { email, isOpen: () => open?.scope === scope, fetched: new Set() };
    const ready = readKept(email).then(
      (kept) => void (scope.isOpen() && store.dispatch(weatherChanged(kept))),
    );
    open = { scope, ready };
  }
  const { scope, ready } = open;
  await ready;
  return scope.isOpen() ? scope : undefined;
}

export function closeWeather(): void {
  open = undefined;
  store.dispatch(weatherCleared());
}

export function weatherState(): WeatherState {
  return store.getState().weather;
}

/** Runs jobs one after another, so that each sees what the last one left. */
export function createQueue(): (job: () => Promise<void>) => Promise<void> {
  let last = Promise.resolve();
  return (job) => (last = last.then(job, job));
}
