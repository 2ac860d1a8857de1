import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { aForecast, aReply, hour, NOW } from '../../test/forecasts';
import { HOUR_MS } from '../durations';
import { certainty, leastCertain } from './certainty';
import { weatherSchema } from './forecast';
import { parseForecast } from './openMeteo';
import { stillAhead, weatherAt } from './report';
import { sampleForecast } from './sample';
import { isDaylight } from './sky';

const weather = (fields) => weatherAt(aForecast(fields), NOW);
const at = (count) => Date.parse(hour(count));

describe('frost', () => {
  test.each([
    [-0.1, true],
    [0, false],
    [-0, false],
  ])('%d °C gives the flag %s', (low, flag) => {
    expect(weather({ temperature_2m: { 29: low } }).frost).toBe(flag);
  });

  test('each unbroken spell is one warning, from its first hour to the end of its last', () => {
    expect(weather({ temperature_2m: { 27: -1, 28: -2.4, 29: -0.5, 31: -0.2 } }).warnings).toEqual([
      { kind: 'frost', startsAt: hour(27), endsAt: hour(30), peak: -2.4 },
      { kind: 'frost', startsAt: hour(31), endsAt: hour(32), peak: -0.2 },
    ]);
  });

  test('a spell that is over is gone, and one under way stays', () => {
    expect(weather({ temperature_2m: { 9: -3 } })).toMatchObject({ frost: false, warnings: [] });
    expect(weather({ temperature_2m: { 9: -3, 10: -1 } }).warnings).toEqual([
      { kind: 'frost', startsAt: hour(9), endsAt: hour(11), peak: -3 },
    ]);
  });
});

describe('heavy rain', () => {
  test('starts at 10 mm in an hour, which is the hour before the source’s time', () => {
    expect(weather({ precipitation: { 15: 9.9 } })).toMatchObject({ heavyRain: false, warnings: [] });
    expect(weather({ precipitation: { 15: 10, 16: 14 } })).toMatchObject({
      heavyRain: true,
      warnings: [{ kind: 'heavy_rain', startsAt: hour(14), endsAt: hour(16), peak: 14 }],
    });
  });

  test('that ended at the last full hour is over', () => {
    expect(weather({ precipitation: { 10: 20 } }).heavyRain).toBe(false);
    expect(weather({ precipitation: { 11: 20 } }).heavyRain).toBe(true);
  });

  test('now is the last quarter of an hour, as a rate', () => {
    expect(weather({ precipitation: { 10: 0.6 } }).current.rainMmH).toBe(2.4);
  });
});

describe('snow', () => {
  const at14 = (fields) => weather(fields).hours.find(({ at }) => at === hour(14));

  test('field case 25: is called snow, and is no rain', () => {
    const snowy = weather({ temperature_2m: -4, weather_code: 75, precipitation: { 10: 1, 15: 11 } });
    expect(snowy).toMatchObject({ heavyRain: false, current: { rainMmH: 0, snowMmH: 4 } });
    expect(snowy.days[0]).toMatchObject({ rainMm: 0, snowMm: 12, sky: 'snow' });
  });

  test.each([
    ['freezing rain', 67, -1, 11],
    ['a snowstorm with thunder', 95, -4, 0],
    ['a cold hour with no code', null, -4, 0],
    ['a mild hour with no code', null, 4, 11],
  ])('%s', (_, weather_code, temperature_2m, rainMm) => {
    expect(at14({ weather_code, temperature_2m, precipitation: 11 })).toMatchObject({
      rainMm,
      snowMm: 11 - rainMm,
    });
  });

  test('a few flakes do not hide a downpour', () => {
    expect(at14({ weather_code: 71, precipitation: 12, snowfall: 0.14 })).toMatchObject({
      rainMm: 11.8,
      snowMm: 0.2,
    });
  });
});

describe('frost risk', () => {
  const risks = (fields) => weather(fields).warnings.filter(({ kind }) => kind === 'frost_risk');

  test.each([
    [{ temperature_2m: { 29: 3 } }, 1],
    [{ temperature_2m: { 29: 3.1 } }, 0],
    [{ temperature_2m: { 29: 0 } }, 1],
    [{ temperature_2m: { 29: 2 }, cloud_cover: 80, wind_speed_10m: 15 }, 1],
    [{ temperature_2m: { 29: 2 }, cloud_cover: { 29: 81 } }, 0],
    [{ temperature_2m: { 29: 2 }, wind_speed_10m: { 29: 15.1 } }, 0],
    [{ temperature_2m: { 29: 2 }, cloud_cover: null, wind_speed_10m: null }, 1],
    [{ temperature_2m: { 23: -1, 29: 2 } }, 0],
  ])('%j gives %i', (fields, count) => expect(risks(fields)).toHaveLength(count));

  test('is one warning a night, around its low, and raises no flag', () => {
    const fields = { temperature_2m: { 23: 3, 28: 2.5, 29: 1, 30: 3 } };
    expect(risks(fields)).toEqual([{ kind: 'frost_risk', startsAt: hour(28), endsAt: hour(31), peak: 1 }]);
    expect(weather(fields).frost).toBe(false);
  });
});

describe('unknown values', () => {
  test('within 48 hours leave the flag unknown, and later ones do not', () => {
    expect(weather({ temperature_2m: { 57: null } })).toMatchObject({ frost: null, heavyRain: false });
    expect(weather({ temperature_2m: { 58: null } }).frost).toBe(false);
    expect(weather({ precipitation: { 58: null } })).toMatchObject({ frost: false, heavyRain: null });
  });

  test('do not hide a frost that is known', () => {
    expect(weather({ temperature_2m: { 12: null, 29: -1 } }).frost).toBe(true);
  });

  test('stay unknown in the days', () => {
    const { days } = weather({ temperature_2m: null, precipitation: { 30: null } });
    expect(days[0]).toMatchObject({ minC: null, maxC: null, rainMm: 0, partial: true });
    expect(weather({}).days.map(({ partial }) => partial)).not.toContain(true);
  });

  test('are all that an outdated forecast has', () => {
    const old = weatherSchema.parse(weatherAt(aForecast(), at(200)));
    expect(old).toMatchObject({ frost: null, heavyRain: null, hours: [], current: { tempC: null } });
    expect(old.days).toHaveLength(7);
  });
});

describe('days', () => {
  test('field case 18: a Berlin week across 31 October 2027 has seven dates, and 25 hours that Sunday', () => {
    const now = Date.parse('2027-10-28T09:00:00Z');
    const midnight = Date.parse('2027-10-27T22:00:00Z');
    // Hour 96 is Monday's midnight by the reply's one offset, but still Sunday 23:00 in Berlin.
    const forecast = aForecast({ timezone: 'Europe/Berlin', midnight, now, temperature_2m: { 96: 4 } });
    const { days } = weatherAt(forecast, now);
    expect(days.map(({ date }) => date.slice(5))).toEqual([
      '10-28',
      '10-29',
      '10-30',
      '10-31',
      '11-01',
      '11-02',
      '11-03',
    ]);
    expect(days.slice(2, 5)).toMatchObject([
      { hourCount: 24, minC: 12 },
      { hourCount: 25, minC: 4 },
      { hourCount: 24, minC: 12 },
    ]);
  });

  test('the spring change gives a day of 23 hours', () => {
    const now = Date.parse('2027-03-27T09:00:00Z');
    const { days } = weatherAt(aForecast({ midnight: Date.parse('2027-03-26T23:00:00Z'), now }), now);
    expect(days[1]).toMatchObject({ date: '2027-03-28', hourCount: 23, partial: false });
  });

  test('rain filed under midnight belongs to the day before, and later days are marked as smoothed', () => {
    const { days } = weather({ precipitation: { 23: 1.2, 24: 3 } });
    expect(days.slice(0, 2)).toMatchObject([{ rainMm: 4.2, maxRainMmH: 3 }, { rainMm: 0 }]);
    expect(days.map(({ smoothedRain }) => smoothedRain)).toEqual([
      false,
      false,
      false,
      true,
      true,
      true,
      true,
    ]);
  });
});

test('every qualifying hour ahead lies in exactly one warning, and no other hour in any', () => {
  const week = (values) => fc.array(fc.constantFrom(...values), { minLength: 168, maxLength: 168 });
  fc.assert(
    fc.property(week([-3, -0.1, 0, 5, null]), week([0, 9.9, 10, 30, null]), (temperatures, rain) => {
      const { warnings } = weather({ temperature_2m: { ...temperatures }, precipitation: { ...rain } });
      const covering = (kind, count) =>
        warnings.filter((w) => w.kind === kind && w.startsAt <= hour(count) && hour(count) < w.endsAt).length;
      for (let count = 10; count < 168; count++) {
        expect(covering('frost', count)).toBe(Number(temperatures[count] < 0));
        expect(covering('heavy_rain', count)).toBe(Number(rain[count + 1] >= 10));
      }
    }),
    { seed: 4, numRuns: 10 },
  );
});

test('a kept reply loses what is over, and its peak and current weather follow the clock', () => {
  const kept = weather({ temperature_2m: { 28: -4, 29: -1 } });
  expect(stillAhead(kept, at(29.5))).toMatchObject({
    frost: true,
    current: { tempC: -1 },
    warnings: [{ peak: -1 }],
    days: { length: 6 },
  });
  expect(stillAhead(kept, at(30))).toMatchObject({
    frost: null,
    warnings: [],
    pastFrostNights: ['2027-04-14'],
  });
  expect(stillAhead(kept, at(130)).frost).toBeNull();
});

test('an all-clear needs a whole forecast of at most six hours, and survives a slow clock', () => {
  const mild = weatherAt(aForecast({ now: at(10) }), at(10));
  const when = (now) => certainty(stillAhead(mild, now), now);
  expect([9.9, 16, 16.1, 82].map((count) => when(at(count)))).toEqual(['sure', 'sure', 'old', 'old']);
  expect(weatherAt(aForecast(), at(82))).toMatchObject({ frost: null, heavyRain: null });
  const withGaps = weather({ temperature_2m: { 30: null } });
  expect(leastCertain([{ weather: mild }, { weather: withGaps }], NOW)).toBe('gaps');
  expect(leastCertain([{ weather: mild }, {}], NOW)).toBe('missing');
});

describe('a reply', () => {
  const parse = (spoil) => () => {
    const reply = aReply();
    spoil(reply);
    return parseForecast(reply, hour(10));
  };

  test.each([
    ['in other units', (reply) => (reply.hourly_units.temperature_2m = '°F'), /temperature_2m in "°F"/],
    ['with current values in other units', (reply) => (reply.current_units.precipitation = 'inch'), /inch/],
    ['with a short column', (reply) => reply.hourly.precipitation.pop(), /239 values/],
    ['with a missing hour', (reply) => (reply.hourly.time[239] += 3600), /one hour apart/],
    ['with text for numbers', (reply) => (reply.hourly.temperature_2m[0] = '-3'), /temperature_2m/],
    ['with an unknown zone', (reply) => (reply.timezone = 'Mars/Olympus'), /time zone/],
  ])('%s is refused', (_, spoil, message) => expect(parse(spoil)).toThrow(message));

  test('may lack a variable, which then has no unit', () => {
    const forecast = parse((reply) => {
      reply.hourly.temperature_2m.fill(null);
      reply.hourly_units.temperature_2m = 'undefined';
    })();
    expect(weatherAt(forecast, NOW).frost).toBeNull();
  });
});

test('the sample has −2 °C tomorrow and a later downpour, at any hour and anywhere', () => {
  const places = [
    { lat: 48.11, lon: -1.68 },
    { lat: 60.2, lon: 24.9 },
    { lat: -34, lon: 179 },
    { lat: 0, lon: -100 },
  ];
  for (const place of places)
    for (let count = 0; count < 72; count += 5) {
      const now = Date.parse('2027-10-29T12:30:00Z') + count * HOUR_MS;
      const sample = weatherAt(sampleForecast(place, now), now);
      expect(sample.days[1].minC).toBe(-2);
      expect(sample.warnings.map(({ kind }) => kind)).toEqual(['frost', 'heavy_rain']);
    }
});

test('the sun is up at midday, and at midnight only in the polar summer', () => {
  const rennes = { lat: 48.11, lon: -1.68 };
  expect([7, 9, 16, 17].map((h) => isDaylight(rennes, Date.UTC(2027, 0, 6, h)))).toEqual([
    false,
    true,
    true,
    false,
  ]);
  expect(isDaylight({ lat: 69.9, lon: 27 }, Date.UTC(2027, 5, 21, 22))).toBe(true);
});
