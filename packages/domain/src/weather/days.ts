import { HOUR_MS } from '../durations';
import { FORECAST_DAYS, type Day, type Forecast, type Hour } from './forecast';
import { known, total } from './hours';
import { addDays, atLocalHour, localDay, toInstant } from './localTime';
import { SKIES, type Sky } from './sky';

/** ICON has hourly steps this far ahead, and three-hourly ones after. */
const HOURLY_RAIN_HOURS = 78;
const SHORTEST_DAY_HOURS = 23;
const WET_DAY_MM = 1;

/** A wet day is named after its worst hour, a dry one after its typical daytime sky. */
function skyOfDay(hours: readonly Hour[], fallenMm: number): Sky | null {
  const ranks = (some: readonly Hour[]): number[] =>
    some.flatMap(({ sky }) => (sky ? [SKIES.indexOf(sky)] : [])).sort((a, b) => a - b);
  if (fallenMm >= WET_DAY_MM) return SKIES[Math.max(...ranks(hours))] ?? null;
  const daytime = ranks(hours.slice(8, 19));
  return SKIES[daytime[Math.floor(daytime.length / 2)] ?? -1] ?? null;
}

/** Seven local dates from today, cut from the UTC hours so that a clock change gives a day of 23 or 25. */
export function daysFrom(forecast: Forecast, now: number): Day[] {
  const today = localDay(forecast, toInstant(now));
  const hourlyRainUntil = toInstant(Date.parse(forecast.fetchedAt) + HOURLY_RAIN_HOURS * HOUR_MS);
  const lastHour = forecast.hours[forecast.hours.length - 1];

  return Array.from({ length: FORECAST_DAYS }, (_, index) => {
    const date = addDays(today, index);
    const [from, to] = [atLocalHour(forecast, date, 0), atLocalHour(forecast, date, 24)];
    const hours = forecast.hours.filter(({ at }) => at >= from && at < to);
    const temperatures = known(hours, 'tempC');
    const [rain, snow] = [known(hours, 'rainMm'), known(hours, 'snowMm')];
    // The rain of a forecast's very last hour is filed under the next one, so it is never known.
    const hasGap = (hour: Hour): boolean =>
      hour.tempC === null || (hour.rainMm === null && hour !== lastHour);
    return {
      date,
      hourCount: hours.length,
      minC: temperatures.length ? Math.min(...temperatures) : null,
      maxC: temperatures.length ? Math.max(...temperatures) : null,
      rainMm: rain.length ? total(rain) : null,
      maxRainMmH: rain.length ? Math.max(...rain) : null,
      snowMm: snow.length ? total(snow) : null,
      sky: skyOfDay(hours, total([...rain, ...snow])),
      partial: hours.length < SHORTEST_DAY_HOURS || hours.some(hasGap),
      smoothedRain: forecast.source === 'forecast' && to > hourlyRainUntil,
    };
  });
}
