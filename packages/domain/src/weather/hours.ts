import { sumOf } from '../costs/sums';
import { HOUR_MS } from '../durations';
import type { Hour } from './forecast';
import { hourAfter, toInstant } from './localTime';

export interface Span {
  startsAt: string;
  endsAt: string;
}

const FOREVER = '9999';

/** The index of the hour under way, which lies outside the list when the forecast does not reach `time`. */
function indexAt(hours: readonly Hour[], time: number): number {
  return hours[0] ? Math.floor((time - Date.parse(hours[0].at)) / HOUR_MS) : 0;
}

/** `count` hours from the one under way at `time`; fewer where the forecast does not cover them. */
export function hoursFrom<H extends Hour>(hours: readonly H[], time: number, count = Infinity): H[] {
  const first = indexAt(hours, time);
  return hours.slice(Math.max(0, first), Math.max(0, first + count));
}

export function isKnown(
  hours: readonly Hour[],
  field: 'tempC' | 'rainMm',
  time: number,
  count: number,
): boolean {
  return known(hoursFrom(hours, time, count), field).length === count;
}

export function known<Field extends string>(
  hours: readonly Record<Field, number | null>[],
  field: Field,
): number[] {
  return hours.map((hour): number | null => hour[field]).filter((value) => value !== null);
}

/** Rounded, so that fifty drops of 0.1 mm reach a 5 mm threshold. */
export function total(values: readonly number[]): number {
  return Math.round(sumOf(values, (value) => value) * 1000) / 1000;
}

/** The unbroken runs of hours that qualify. */
export function spells<H extends Hour>(hours: readonly H[], qualifies: (hour: H) => boolean): H[][] {
  const found: H[][] = [];
  let spell: H[] | undefined;
  for (const hour of hours) {
    if (!qualifies(hour)) spell = undefined;
    else if (spell) spell.push(hour);
    else found.push((spell = [hour]));
  }
  return found;
}

/** From the start of the first hour to the end of the last. */
export function spanOf(hours: readonly Hour[]): Span {
  const [first, last] = [hours[0], hours[hours.length - 1]];
  if (!first || !last) throw new RangeError('A span needs at least one hour.');
  return { startsAt: first.at, endsAt: hourAfter(last.at) };
}

export function overlaps(a: Span, b: Span): boolean {
  return a.startsAt < b.endsAt && b.startsAt < a.endsAt;
}

/** The times from now on about which a forecast is silent, what lies beyond its end included. */
export function gapsIn(hours: readonly Hour[], field: 'tempC' | 'rainMm', now: number): Span[] {
  const ahead = hoursFrom(hours, now);
  const beyond = { startsAt: ahead.length ? spanOf(ahead).endsAt : toInstant(now), endsAt: FOREVER };
  return [...spells(ahead, (hour) => hour[field] === null).map(spanOf), beyond];
}

/** The span that starts first, stretched to where the last one ends. */
export function enclosing<S extends Span>(spans: readonly S[]): S {
  const first = spans.reduce((soonest, span) => (span.startsAt < soonest.startsAt ? span : soonest));
  return {
    ...first,
    endsAt: spans.reduce((last, { endsAt }) => (endsAt > last ? endsAt : last), first.endsAt),
  };
}
