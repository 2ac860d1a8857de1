import type { Coordinates } from '../coordinates';
import { DAY_MS, HOUR_MS } from '../durations';
import { REGIONS } from '../regions';
import type { Forecast, SourceHour } from './forecast';
import { hoursFrom } from './hours';
import { addDays, atLocalHour, localDay, toInstant, wallClock } from './localTime';
import { conditionsDuring } from './report';
import { skyFrom } from './sky';
import { utcOffsetsOver } from './utcOffsets';

interface SampleDay {
  lowC: number;
  highC: number;
  cloudCover: number;
  windKmH: number;
  /** Millimetres by hour of the day. */
  rain?: Record<number, number>;
}

const PAST_DAYS = 3;
const MILD: SampleDay = { lowC: 6, highC: 13, cloudCover: 60, windKmH: 11 };
const DAYS: SampleDay[] = [
  MILD,
  MILD,
  MILD,
  { lowC: 5, highC: 11, cloudCover: 55, windKmH: 9 },
  { lowC: -2, highC: 10, cloudCover: 5, windKmH: 4 },
  { lowC: 4, highC: 12, cloudCover: 65, windKmH: 12 },
  { lowC: 7, highC: 14, cloudCover: 95, windKmH: 24, rain: { 13: 1.2, 14: 4.5, 15: 12, 16: 3.4, 17: 0.6 } },
  { lowC: 8, highC: 13, cloudCover: 90, windKmH: 18, rain: { 8: 0.4, 9: 0.8, 10: 0.3 } },
  { lowC: 6, highC: 15, cloudCover: 60, windKmH: 10 },
  { lowC: 5, highC: 17, cloudCover: 15, windKmH: 7 },
];
const COLDEST_HOUR = 5;
const WARMEST_HOUR = 15;
const NEAR_DEGREES = 5;

/** The zone of the nearest region or, far from all of them, the one that the longitude gives. */
function timeZoneNear({ lat, lon }: Coordinates): string {
  const distance = (place: Coordinates): number => Math.hypot(place.lat - lat, place.lon - lon);
  const nearest = REGIONS.reduce((best, region) => (distance(region) < distance(best) ? region : best));
  if (distance(nearest) < NEAR_DEGREES) return nearest.timeZone;
  // These zones' signs are the reverse of their offsets.
  return `Etc/GMT${lon > 0 ? '-' : '+'}${Math.abs(Math.round(lon / 15))}`;
}

function temperature(dayIndex: number, hour: number): number {
  const day = (shift: number): SampleDay => DAYS[dayIndex + shift] ?? MILD;
  const ease = (from: number, to: number, share: number): number =>
    from + ((to - from) * (1 - Math.cos(Math.PI * share))) / 2;
  const cooling = 24 - WARMEST_HOUR + COLDEST_HOUR;
  if (hour < COLDEST_HOUR) return ease(day(-1).highC, day(0).lowC, (hour + 24 - WARMEST_HOUR) / cooling);
  if (hour > WARMEST_HOUR) return ease(day(0).highC, day(1).lowC, (hour - WARMEST_HOUR) / cooling);
  return ease(day(0).lowC, day(0).highC, (hour - COLDEST_HOUR) / (WARMEST_HOUR - COLDEST_HOUR));
}

function sampleHour(at: string, dayIndex: number, hour: number): SourceHour {
  const { cloudCover, windKmH, rain } = DAYS[dayIndex] ?? MILD;
  const rainMm = rain?.[hour] ?? 0;
  const tempC = Math.round(temperature(dayIndex, hour) * 10) / 10 + 0;
  return {
    at,
    tempC,
    rainMm,
    snowMm: 0,
    rainChance: rainMm ? 90 : 0,
    windKmH,
    humidity: rainMm ? 96 : Math.round(88 - 2 * tempC),
    sky: skyFrom(null, { rainMm, snowMm: 0 }, cloudCover),
    cloudCover,
    et0Mm: hour >= 9 && hour < 17 ? 0.2 : 0,
  };
}

/** The stand-in for a forecast server: the same week everywhere, with −2 °C tomorrow and a downpour in three days. */
export function sampleForecast(place: Coordinates, now: number): Forecast {
  const timeZone = timeZoneNear(place);
  const earliest = Math.floor((now - (PAST_DAYS + 2) * DAY_MS) / HOUR_MS) * HOUR_MS;
  const instants = Array.from({ length: (DAYS.length + 3) * 24 }, (_, index) =>
    toInstant(earliest + index * HOUR_MS),
  );
  const zone = { utcOffsets: utcOffsetsOver(timeZone, instants) };
  const firstDay = addDays(localDay(zone, toInstant(now)), -PAST_DAYS);
  const [from, to] = [atLocalHour(zone, firstDay, 0), atLocalHour(zone, firstDay, DAYS.length * 24)];

  const hours = instants
    .filter((at) => at >= from && at < to)
    .map((at) => {
      const clock = wallClock(zone, at);
      const dayIndex = (Date.parse(clock.slice(0, 10)) - Date.parse(firstDay)) / DAY_MS;
      return sampleHour(at, dayIndex, Number(clock.slice(11, 13)));
    });
  const current = conditionsDuring(hoursFrom(hours, now, 1)[0], now);
  return { source: 'sample', fetchedAt: toInstant(now), elevationM: null, timeZone, ...zone, current, hours };
}
