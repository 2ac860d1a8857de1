import { HOUR_MS } from '../durations';
import { daysFrom } from './days';
import type { Current, Forecast, Hour, Weather } from './forecast';
import { hoursFrom, known } from './hours';
import { localDay, toInstant } from './localTime';
import { flagAt, frostNightsBefore, MEASURE, warningsAt, worstOf } from './warnings';

export function conditionsDuring(hour: Hour | undefined, now: number): Current {
  const {
    tempC = null,
    rainMm = null,
    snowMm = null,
    windKmH = null,
    humidity = null,
    sky = null,
  } = hour ?? {};
  return { at: hour?.at ?? toInstant(now), tempC, rainMmH: rainMm, snowMmH: snowMm, windKmH, humidity, sky };
}

/** An old forecast's "current" is history: what it foresaw for this hour is closer to the truth. */
function currentAt({ current, hours }: Pick<Weather, 'current' | 'hours'>, now: number): Current {
  const isRecent = now - Date.parse(current.at) < HOUR_MS && current.tempC !== null;
  return isRecent ? current : conditionsDuring(hoursFrom(hours, now, 1)[0], now);
}

/** A forecast as `GET /weather` tells it at `now`. */
export function weatherAt(forecast: Forecast, now: number): Weather {
  return {
    ...forecast,
    current: currentAt(forecast, now),
    hours: hoursFrom(forecast.hours, now).map(({ cloudCover, et0Mm, ...hour }) => hour),
    days: daysFrom(forecast, now),
    frost: flagAt(forecast, 'frost', now),
    heavyRain: flagAt(forecast, 'heavy_rain', now),
    warnings: warningsAt(forecast, now),
    pastFrostNights: frostNightsBefore(forecast, now),
  };
}

/** A reply that the phone has kept, without what is over by `now`. A spell under way keeps the peak still to come. */
export function stillAhead(weather: Weather, clock: number): Weather {
  // A reply begins with the hour under way at the server, which a slow clock has yet to reach.
  const now = Math.max(clock, Date.parse(weather.hours[0]?.at ?? weather.fetchedAt));
  const hours = hoursFrom(weather.hours, now);
  const instant = toInstant(now);
  const today = localDay(weather, instant);
  return {
    ...weather,
    current: currentAt(weather, now),
    hours,
    days: weather.days.filter(({ date }) => date >= today),
    frost: flagAt(weather, 'frost', now),
    heavyRain: flagAt(weather, 'heavy_rain', now),
    pastFrostNights: frostNightsBefore(weather, now),
    warnings: weather.warnings
      .filter(({ endsAt }) => endsAt > instant)
      .map((warning) => {
        const left = hours.filter(({ at }) => at >= warning.startsAt && at < warning.endsAt);
        const values = known(left, MEASURE[warning.kind]);
        return values.length ? { ...warning, peak: worstOf(warning.kind, values) } : warning;
      }),
  };
}
