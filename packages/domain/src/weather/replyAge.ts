import { DAY_MS, HOUR_MS } from '../durations';
import { FORECAST_DAYS, type Forecast } from './forecast';
import { hoursFrom, known } from './hours';
import { addDays, atLocalHour, localDay, toInstant } from './localTime';
import { ALL_CLEAR_HOURS } from './warnings';

// Open-Meteo's replies do not name their model run. A server whose downloads have stopped goes on answering 200 from
// today's midnight, with the last run's figures and nulls after its end. So a run's age is told from those figures.

/** How far the longest runs reach, for the models where we have read it. ICON makes two a day. */
const REACH_MS: Record<string, number | undefined> = {
  icon_seamless: 180 * HOUR_MS,
  icon_global: 180 * HOUR_MS,
};
/** Twelve hours between long runs, and as much again for a late download. */
const LATEST_RUN_WITHIN_MS = DAY_MS;
/** Two runs of a global model. */
const CHANGES_WITHIN_MS = 12 * HOUR_MS;

export interface KeptForecast {
  forecast: Forecast;
  /** When the source first gave these figures. */
  firstSeenAt: string;
}

export interface Verdict {
  /** `empty`: it has no temperature for the hours ahead. `stopped`: its figures come from an old run. */
  source: 'ok' | 'empty' | 'stopped';
  /** The reply with its true age, unless the forecast that is kept is better. */
  better?: KeptForecast;
}

function knowsTemperatures({ hours }: Forecast, now: number): boolean {
  return known(hoursFrom(hours, now, ALL_CLEAR_HOURS), 'tempC').length > 0;
}

function lastKnownAt({ hours }: Forecast): number {
  return Date.parse(hours.filter(({ tempC }) => tempC !== null).at(-1)?.at ?? toInstant(0));
}

/** The latest time at which the run can have been made. */
function madeBy(reply: Forecast, reachMs: number | undefined, now: number): number {
  const lastDay = addDays(localDay(reply, toInstant(now)), FORECAST_DAYS - 1);
  // A clock change can take the last hour off the week.
  const endsEarly = lastKnownAt(reply) < Date.parse(atLocalHour(reply, lastDay, 22));
  return Math.min(Date.parse(reply.current.at), reachMs && endsEarly ? lastKnownAt(reply) - reachMs : now);
}

function isSameRun(reply: Forecast, kept: KeptForecast, reachMs: number | undefined, now: number): boolean {
  if (reachMs && lastKnownAt(reply) > Date.parse(kept.firstSeenAt) + reachMs) return false;
  const before = hoursFrom(kept.forecast.hours, now);
  const pairs = hoursFrom(reply.hours, now).flatMap((hour, index) =>
    (['tempC', 'rainMm'] as const).map((field) => [hour[field], before[index]?.[field] ?? null]),
  );
  const shared = pairs.filter((pair) => !pair.includes(null));
  return shared.length > 0 && shared.every(([figure, earlier]) => figure === earlier);
}

/** What a reply that has just come says about its source, and whether it should replace the forecast that is kept. */
export function judgeReply(reply: Forecast, kept: KeptForecast | undefined, model: string): Verdict {
  const now = Date.parse(reply.fetchedAt);
  const dated = (fetchedAt: string, firstSeenAt = fetchedAt): KeptForecast => ({
    forecast: { ...reply, fetchedAt },
    firstSeenAt,
  });
  if (!knowsTemperatures(reply, now))
    return {
      source: 'empty',
      better: kept && knowsTemperatures(kept.forecast, now) ? undefined : dated(reply.fetchedAt),
    };

  const reachMs = REACH_MS[model];
  const run = madeBy(reply, reachMs, now);
  const isOldRun = now - run > LATEST_RUN_WITHIN_MS;
  const firstSeenAt = kept && isSameRun(reply, kept, reachMs, now) ? kept.firstSeenAt : undefined;
  const isStuck = firstSeenAt !== undefined && now - Date.parse(firstSeenAt) > CHANGES_WITHIN_MS;
  if (!isOldRun && !isStuck) return { source: 'ok', better: dated(reply.fetchedAt, firstSeenAt) };

  const isWorse = kept && lastKnownAt(reply) < lastKnownAt(kept.forecast);
  return { source: 'stopped', better: isWorse ? undefined : dated(firstSeenAt ?? toInstant(run)) };
}
