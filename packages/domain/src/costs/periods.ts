import { TZDate, tzOffset } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { startOfDay } from 'date-fns/startOfDay';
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

function daysStarting(date: Date, days: number): Period {
  return { from: toInstant(startOfDay(date)), to: toInstant(startOfDay(addDays(date, days))) };
}

// A zoned date asks `Intl` at each step, and the server goes over the same days for every grower.
const zonedDays = new Map<string, Period>();
const MAX_ZONED_DAYS_KEPT = 20_000;

/** That many local days, of which the first holds `instant`. */
export function daysFrom(instant: string, days: number, timeZone?: string): Period {
  const date = new Date(instant);
  if (!timeZone) return daysStarting(date, days);
  const localDay = Math.floor((date.getTime() + tzOffset(timeZone, date) * MINUTE_MS) / DAY_MS);
  const key = `${timeZone} ${localDay} ${days}`;
  const period = zonedDays.get(key) ?? daysStarting(localDate(instant, timeZone), days);
  if (zonedDays.size >= MAX_ZONED_DAYS_KEPT) zonedDays.clear();
  zonedDays.set(key, period);
  return period;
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

function firstBefore(items: readonly Item[], instant: string): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((items[middle] as Item).entry.at < instant) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** The period's part of a newest-first list. */
export function itemsIn(items: readonly Item[], { from, to }: Period): Item[] {
  return items.slice(firstBefore(items, to), firstBefore(items, from));
}
