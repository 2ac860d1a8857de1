import { DAY_MS, HOUR_MS, MINUTE_MS } from '../durations';
import type { Weather } from './forecast';

/** A forecast's own clock. Weather is told in the time of its place, wherever the phone is. */
export type Zoned = Pick<Weather, 'utcOffsets'>;

export function toInstant(time: number): string {
  return new Date(time).toISOString();
}

export function hourAfter(at: string): string {
  return toInstant(Date.parse(at) + HOUR_MS);
}

function offsetMs({ utcOffsets }: Zoned, at: string): number {
  const offset = utcOffsets.reduce((last, next) => (next.from <= at ? next : last));
  return offset.minutes * MINUTE_MS;
}

/** What the place's clock shows at an instant, as `2027-03-01T05:00`. */
export function wallClock(zone: Zoned, at: string): string {
  return toInstant(Date.parse(at) + offsetMs(zone, at)).slice(0, 16);
}

export function localDay(zone: Zoned, at: string): string {
  return wallClock(zone, at).slice(0, 10);
}

export function addDays(day: string, count: number): string {
  return toInstant(Date.parse(day) + count * DAY_MS).slice(0, 10);
}

/** A night runs from noon to noon, and bears the date of its evening. */
export function localNight(zone: Zoned, at: string): string {
  const clock = wallClock(zone, at);
  return clock.slice(11) < '12:00' ? addDays(clock.slice(0, 10), -1) : clock.slice(0, 10);
}

/** The instant at which the place's clock shows `hour` on `day`. */
export function atLocalHour(zone: Zoned, day: string, hour: number): string {
  const shown = Date.parse(day) + hour * HOUR_MS;
  const guess = toInstant(shown - offsetMs(zone, toInstant(shown)));
  return toInstant(shown - offsetMs(zone, guess));
}
