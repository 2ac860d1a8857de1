import type { Coordinates } from '@farm/domain/coordinates';
import { HOUR_MS } from '@farm/domain/durations';
import { FRESH_MS, placeKey, USELESS_AFTER_MS, type Forecast } from '@farm/domain/weather/forecast';
import { readCheckedReply } from '@farm/domain/weather/openMeteo';
import type { KeptForecast } from '@farm/domain/weather/replyAge';
import { sampleForecast } from '@farm/domain/weather/sample';
import { eq, lt } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import { isoAt } from '../database/columns';
import type { Db } from '../database/database';
import { prepared, type Slots } from '../database/prepared';
import { ApiError } from '../http/errors';
import { spend, type RateLimit } from '../limits/rateLimits';
import type { Services } from '../services';
import { openSource, type Source } from './source';
import { weatherCache } from './tables';

/** Each place asked for is stored, so a grower may not sweep the map. */
export const UNCACHED_FORECASTS: RateLimit = { name: 'forecasts', max: 3000, windowMs: HOUR_MS };

/**
 * A place's forecast: the kept one, with its true age, when the source has no better, and none when none is kept.
 * Each one that the source gives counts against the rate of the grower who asks.
 */
export type ReadForecast = (place: Coordinates, growerId?: string) => Promise<Forecast | undefined>;

const findKept = prepared((db, { key }: Slots<'key'>) =>
  db.select().from(weatherCache).where(eq(weatherCache.key, key)),
);

export async function readKept(
  db: Db,
  key: string,
): Promise<(KeptForecast & { checkedAt: string }) | undefined> {
  const [row] = await findKept(db, { key });
  if (!row) return undefined;
  const { payload, fetchedAt, firstSeenAt, checkedAt } = row;
  return {
    forecast: readCheckedReply(payload, fetchedAt),
    firstSeenAt: firstSeenAt ?? fetchedAt,
    checkedAt: checkedAt ?? fetchedAt,
  };
}

function cachedReader(services: Services, source: Source): ReadForecast {
  const { db, now } = services;
  const underWay = new Map<string, Promise<Forecast | undefined>>();

  async function read(key: string, place: Coordinates, growerId?: string): Promise<Forecast | undefined> {
    const kept = await readKept(db, key);
    if (kept && now() - Date.parse(kept.checkedAt) < FRESH_MS) return kept.forecast;

    let giveBack;
    try {
      if (growerId) giveBack = await spend(services, UNCACHED_FORECASTS, growerId);
    } catch (error) {
      if (kept && error instanceof ApiError) return kept.forecast;
      throw error;
    }
    const answer = await source.ask(place, kept);
    if (!answer) {
      await giveBack?.();
      return kept?.forecast;
    }
    const { forecast, firstSeenAt, payload } = answer;
    const row = { fetchedAt: forecast.fetchedAt, firstSeenAt, checkedAt: isoAt(now()), payload };
    await db
      .insert(weatherCache)
      .values({ key, ...row })
      .onConflictDoUpdate({ target: weatherCache.key, set: row });
    return forecast;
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

function createReader(services: Services, log: FastifyBaseLogger): ReadForecast {
  const url = services.settings.weatherUrl;
  const source = url ? openSource(services, url, log) : undefined;
  services.health.weather = () => source?.health ?? { source: 'sample' };
  return source ? cachedReader(services, source) : async (place) => sampleForecast(place, services.now());
}

const readers = new WeakMap<Services, ReadForecast>();

/** One for each server, so that the weather, the advice and the mails share their calls. */
export function forecastReader(services: Services, log: FastifyBaseLogger): ReadForecast {
  const reader = readers.get(services) ?? createReader(services, log);
  readers.set(services, reader);
  return reader;
}

export async function forgetOldForecasts({ db, now }: Services): Promise<void> {
  await db.delete(weatherCache).where(lt(weatherCache.fetchedAt, isoAt(now() - USELESS_AFTER_MS)));
}
