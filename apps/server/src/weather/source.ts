import type { Coordinates } from '@farm/domain/coordinates';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@farm/domain/durations';
import { forecastQuery, parseForecast } from '@farm/domain/weather/openMeteo';
import { judgeReply, type KeptForecast, type Verdict } from '@farm/domain/weather/replyAge';
import type { FastifyBaseLogger } from 'fastify';
import pLimit from 'p-limit';
import { isoAt } from '../database/columns';
import type { Services } from '../services';

/** Well inside the 8 s that the phone waits, so that it still gets the last forecast when the source hangs. */
const TIMEOUT_MS = 5 * SECOND_MS;
const CALLS_AT_ONCE = 32;

const TROUBLES = {
  unreachable: 'the forecast server failed',
  empty:
    'the forecast server has no temperatures for the next two days: check its downloads and WEATHER_MODEL',
  stopped: 'the forecast server answers from an old model run: check its downloads',
};
const NO_HEIGHTS =
  "the forecast server has no elevation model, so temperatures are not corrected for a plot's height: see docs/weather.md";

/** What this server last saw of its source, for `GET /health`. */
export interface SourceHealth {
  source: 'unknown' | 'unreachable' | Verdict['source'];
  heights: 'unknown' | 'ok' | 'missing';
}

export interface Source {
  health: SourceHealth;
  /** The source's forecast for a place, if it gives one that is no worse than `kept`. */
  ask(
    place: Coordinates,
    kept: KeptForecast | undefined,
  ): Promise<(KeptForecast & { payload: unknown }) | undefined>;
}

/** The operator's Open-Meteo server. */
export function openSource({ now, settings }: Services, url: string, log: FastifyBaseLogger): Source {
  const inTurn = pLimit(CALLS_AT_ONCE);
  const health: SourceHealth = { source: 'unknown', heights: 'unknown' };
  const doneAt = new Map<string, number>();

  function isDue(chore: string, everyMs: number): boolean {
    const due = now() - (doneAt.get(chore) ?? -Infinity) >= everyMs;
    if (due) doneAt.set(chore, now());
    return due;
  }

  function report(state: Exclude<SourceHealth['source'], 'unknown'>, err?: unknown): void {
    health.source = state;
    // Thousands of places fail together.
    if (state !== 'ok' && isDue(state, MINUTE_MS)) log.warn(err ? { err } : {}, TROUBLES[state]);
  }

  async function get(path: string, query: Record<string, string>, signal: AbortSignal): Promise<Response> {
    const reply = await fetch(`${url.replace(/\/+$/, '')}/v1/${path}?${new URLSearchParams(query)}`, {
      signal,
    });
    if (!reply.ok) throw new Error(`It answered ${reply.status}: ${(await reply.text()).slice(0, 200)}`);
    return reply;
  }

  /**
   * With no elevation model a forecast still has a height, that of the model's own ground. Only the elevation API
   * shows the lack, as `{"elevation":[nan]}`, which is not JSON.
   */
  async function askForHeights(
    { lat, lon }: Coordinates,
    signal: AbortSignal,
  ): Promise<SourceHealth['heights']> {
    const text = await (
      await get('elevation', { latitude: String(lat), longitude: String(lon) }, signal)
    ).text();
    return /"elevation":\s*\[\s*-?\d/.test(text) ? 'ok' : 'missing';
  }

  async function checkHeights(
    place: Coordinates,
    elevationM: number | null,
    signal: AbortSignal,
  ): Promise<void> {
    health.heights =
      elevationM === null ? 'missing' : await askForHeights(place, signal).catch(() => 'unknown' as const);
    if (health.heights === 'missing') log.warn(NO_HEIGHTS);
  }

  return {
    health,
    async ask(place, kept) {
      // The time spent waiting for a turn counts too.
      const signal = AbortSignal.timeout(TIMEOUT_MS);
      try {
        const query = forecastQuery(place, settings.weatherModel);
        const payload: unknown = await inTurn(async () => (await get('forecast', query, signal)).json());
        const forecast = parseForecast(payload, isoAt(now()));
        const { source, better } = judgeReply(forecast, kept, settings.weatherModel);
        report(source);
        if (source === 'ok' && isDue('heights', HOUR_MS))
          await checkHeights(place, forecast.elevationM, signal);
        return better && { ...better, payload };
      } catch (err) {
        report('unreachable', err);
        return undefined;
      }
    },
  };
}
