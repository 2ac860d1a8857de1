import { HOUR_MS } from '../src/durations';
import { parseForecast } from '../src/weather/openMeteo';

const MILD = {
  temperature_2m: ['°C', 12],
  precipitation: ['mm', 0],
  snowfall: ['cm', null],
  precipitation_probability: ['%', 0],
  weather_code: ['wmo code', 2],
  wind_speed_10m: ['km/h', 8],
  relative_humidity_2m: ['%', 70],
  cloud_cover: ['%', 40],
  et0_fao_evapotranspiration: ['mm', 0],
};

/** Wednesday 14 April 2027, 10:20 in Paris. */
export const NOW = Date.parse('2027-04-14T08:20:00Z');
const MIDNIGHT = Date.parse('2027-04-13T22:00:00Z');

/** The instant so many hours after that day's midnight in Paris. */
export const hour = (count) => new Date(MIDNIGHT + count * HOUR_MS).toISOString();

/**
 * A forecast server's reply for a mild, dry week. A variable is a constant, a function of the hour, or its
 * exceptions by hour, counted from `midnight`. As at the source, rain at 15 fell between 14:00 and 15:00.
 */
export function aReply({
  midnight = MIDNIGHT,
  timezone = 'Europe/Paris',
  now = NOW,
  elevation = null,
  ...variables
} = {}) {
  const hours = Array.from({ length: 240 }, (_, index) => index - 72);
  const valueAt = (name, at) => {
    const given = variables[name];
    if (typeof given === 'function') return given(at);
    if (given === null || typeof given === 'number') return given;
    return given && at in given ? given[at] : MILD[name][1];
  };
  const each = (valueOf) => Object.fromEntries(Object.keys(MILD).map((name) => [name, valueOf(name)]));
  return {
    timezone,
    ...(elevation !== null && { elevation }),
    current_units: each((name) => MILD[name][0]),
    current: {
      time: Math.floor(now / 900_000) * 900,
      interval: 900,
      ...each((name) => valueAt(name, Math.floor((now - midnight) / HOUR_MS))),
    },
    hourly_units: each((name) => MILD[name][0]),
    hourly: {
      time: hours.map((at) => (midnight + at * HOUR_MS) / 1000),
      ...each((name) => hours.map((at) => valueAt(name, at))),
    },
  };
}

export const aForecast = (fields = {}) =>
  parseForecast(aReply(fields), new Date(fields.now ?? NOW).toISOString());
