import { TZDate, tzOffset } from '@date-fns/tz';
import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { DAY_MS, MINUTE_MS } from '../durations';
import type { Item } from './items';

export interface Clock {
  now: number;
  /** Left out on the phone, where plain dates already follow the grower's zone. */
  timeZone?: string;
}

/** Instants: `from` is inside the period and `to` is not. */
export interface Period {
  from: string;
  to: string;
}

export const ALL_TIME: Period = { from: '1900-01-01T00:00:00.000Z', to: '3000-01-01T00:00:00.000Z' };

/** A date whose days, months and years are the zone's. */
export function localDate(instant: string | number, timeZone?: string): Date {
  const date = new Date(instant);
  return timeZone ? new TZDate(date, timeZone) : date;
}

/** A zoned date's own `toISOString` keeps its offset, which would not compare with stored instants. */
export function toInstant(date: Date): string {
  return new Date(date.getTime()).toISOString();
}

/** Minutes ahead of UTC. */
function offsetAt(time: number, timeZone?: string): number {
  return timeZone ? tzOffset(timeZone, new Date(time)) : -new Date(time).getTimezoneOffset();
}

/** Counted from 1 January 1970. Zoned dates would do, but each of their steps asks `Intl` many times. */
function localDayAt(time: number, timeZone?: string): number {
  return Math.floor((time + offsetAt(time, timeZone) * MINUTE_MS) / DAY_MS);
}

function startOfLocalDay(day: number, timeZone?: string): string {
  const midnightBy = (time: number): number => day * DAY_MS - offsetAt(time, timeZone) * MINUTE_MS;
  // The clocks may change between the day before and this midnight.
  const byDayBefore = midnightBy((day - 1) * DAY_MS);
  const byThen = midnightBy(byDayBefore);
  return new Date(localDayAt(byThen, timeZone) === day ? byThen : byDayBefore).toISOString();
}

/** That many local days, of which the first holds `instant`. */
export function daysFrom(instant: string, days: number, timeZone?: string): Period {
  const first = localDayAt(Date.parse(instant), timeZone);
  return { from: startOfLocalDay(first, timeZone), to: startOfLocalDay(first + days, timeZone) };
}

/** The local days from `first` to `last`, both written `2027-03-01` and both included. */
export function daysBetween(first: string, last: string, timeZone?: string): Period {
  return {
    from: startOfLocalDay(Date.parse(first) / DAY_MS, timeZone),
    to: startOfLocalDay(Date.parse(last) / DAY_MS + 1, timeZone),
  };
}

export interface CalendarPeriod extends Period {
  year: number;
}

function spanning(items: readonly Item[], months: 1 | 12, timeZone?: string): CalendarPeriod[] {
  const newest = items[0]?.entry.at;
  const oldest = items[items.length - 1]?.entry.at;
  if (!newest || !oldest) return [];
  const startOf = months === 1 ? startOfMonth : startOfYear;
  const periods = [];
  let start = startOf(localDate(newest, timeZone));
  for (let to = toInstant(startOf(addMonths(start, months))); to > oldest;) {
    const from = toInstant(start);
    periods.push({ year: start.getFullYear(), from, to });
    start = startOf(addMonths(start, -months));
    to = from;
  }
  return periods;
}

/** The local years from the newest item's back to the oldest's. */
export function yearsOf(items: readonly Item[], timeZone?: string): CalendarPeriod[] {
  return spanning(items, 12, timeZone);
}

export function monthsOf(items: readonly Item[], timeZone?: string): CalendarPeriod[] {
  return spanning(items, 1, timeZone);
}

/** The period's part of a newest-first list. */
export function partIn<T>(list: readonly T[], { from, to }: Period, atOf: (element: T) => string): T[] {
  function firstBefore(instant: string): number {
    let [low, high] = [0, list.length];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (atOf(list[middle] as T) < instant) high = middle;
      else low = middle + 1;
    }
    return low;
  }
  return list.slice(firstBefore(to), firstBefore(from));
}

export function itemsIn(items: readonly Item[], period: Period): Item[] {
  return partIn(items, period, (item) => item.entry.at);
}
