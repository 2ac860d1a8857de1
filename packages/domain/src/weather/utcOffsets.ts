import { tzOffset } from '@date-fns/tz';
import type { Weather } from './forecast';

/** A zone's offsets over a run of hours too short to hold two clock changes. Needs the full `Intl` of a server. */
export function utcOffsetsOver(timeZone: string, instants: readonly string[]): Weather['utcOffsets'] {
  const offsetAt = (from: string): { from: string; minutes: number } => ({
    from,
    minutes: tzOffset(timeZone, new Date(from)),
  });
  const first = offsetAt(instants[0] ?? '');
  if (Number.isNaN(first.minutes)) throw new Error(`The time zone "${timeZone}" is unknown.`);
  const differs = (at: string | undefined): boolean =>
    at !== undefined && offsetAt(at).minutes !== first.minutes;
  const change = differs(instants.at(-1)) && instants.find(differs);
  return change ? [first, offsetAt(change)] : [first];
}
