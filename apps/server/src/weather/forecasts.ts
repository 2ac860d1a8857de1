import type { Coordinates } from '@farm/domain/coordinates';
import { HOUR_MS, SECOND_MS } from '@farm/domain/durations';
import { FRESH_MS, placeKey, USELESS_AFTER_MS, type Forecast } from '@farm/domain/weather/forecast';
import { forecastQuery, parseForecast } from '@farm/domain/weather/openMeteo';
import { sampleForecast } from '@farm/domain/weather/sample';
import { eq, lt } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import pLimit from 'p-limit';
import { isoAt } from '../database/columns';
import { spend, type RateLimit } from '../limits/rateLimits';
import type { Services } from '../services';
import { weatherCache } from './tables';

/** Well inside the 8 s that the phone waits, so that it still gets the last forecast when the source hangs. */
const SOURCE_TIMEOUT_MS = 5 * SECOND_MS;
const CALLS_AT_ONCE = 32;
/** Each place asked for is stored, so a grower may not sweep the map. */
export const UNCACHED_FORECASTS: RateLimit = { name: 'forecasts', max: 3000, windowMs: HOUR_MS };

/**
 * A place's forecast: the last one, with its true age, when the source fails, and none when there is no last one.
 * What the cache cannot answer counts against the rate of the grower who asks.
 */
export type ReadForecast = (place: Coordinates, growerId?: string) => Promise<Forecast | undefined>;

function sourceReader(services: Services, url: string, log: FastifyBaseLogger): ReadForecast {
  const { db, now, settings } = services;
  const inTurn = pLimit(CALLS_AT_ONCE);
  const underWay = new Map<string, Promise<Forecast | undefined>>();
  const isFresh = (forecast?: Forecast): boolean =>
    !!forecast && now() - Date.parse(forecast.fetchedAt) < FRESH_MS;

  async function readCache(key: string): Promise<Forecast | undefined> {
    const [row] = await db.select().from(weatherCache).where(eq(weatherCache.key, key));
    return row && parseForecast(row.payload, row.fetchedAt);
  }

  async function ask(place: Coordinates): Promise<{ payload: unknown; forecast: Forecast }> {
    const query = new URLSearchParams(forecastQuery(place, settings.weatherModel));
    // The time spent waiting for a turn counts too.
    const signal = AbortSignal.timeout(SOURCE_TIMEOUT_MS);
    return inTurn(async () => {
      const reply = await fetch(`${url.replace(/\/+$/, '')}/v1/forecast?${query}`, { signal });
      if (!reply.ok) throw new Error(`It answered ${reply.status}: ${(await reply.text()).slice(0, 200)}`);
      const payload: unknown = await reply.json();
      return { payload, forecast: parseForecast(payload, isoAt(now())) };
    });
  }

  async function read(key: string, place: Coordinates, growerId?: string): Promise<Forecast | undefined> {
    const last = await readCache(key);
    if (isFresh(last)) return last;
    if (growerId) await spend(services, UNCACHED_FORECASTS, growerId);
    const answer = await ask(place).catch((err: unknown) => log.warn({ err }, 'the forecast server failed'));
    if (!answer) return last;
    const row = { fetchedAt: answer.forecast.fetchedAt, payload: answer.payload };
    await db
      .insert(weatherCache)
      .values({ key, ...row })
      .onConflictDoUpdate({ target: weatherCache.key, set: row });
    return answer.forecast;
  }

  return function share(place, growerId): ReturnType<ReadForecast> {
    const key = placeKey(place);
    const shared = underWay.get(key);
    // Another grower's refusal is not this one's.
    if (shared) return shared.catch(() => share(place, growerId));
    const own = read(key, place, growerId).finally(() => underWay.delete(key));
    underWay.set(key, own);
    return own;
  };
}

const readers = new WeakMap<Services, ReadForecast>();

/** One for each server, so that the weather and the advice share their calls. */
export function forecastReader(services: Services, log: FastifyBaseLogger): ReadForecast {
  const url = services.settings.weatherUrl;
  if (!url) return async (place) => sampleForecast(place, services.now());
  const reader = readers.get(services) ?? sourceReader(services, url, log);
  readers.set(services, reader);
  return reader;
}

export async function forgetOldForecasts({ db, now }: Services): Promise<void> {
  await db.delete(weatherCache).where(lt(weatherCache.fetchedAt, isoAt(now() - USELESS_AFTER_MS)));
}
