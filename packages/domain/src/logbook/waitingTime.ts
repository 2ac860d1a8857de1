import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { DAY_MS } from '../durations';
import type { Intervention } from './records';

export interface Wait {
  treatment: Intervention;
  /** The first day on which the crop may be harvested. */
  clearOn: string;
}

type Ground = Pick<Intervention, 'plotId' | 'cropIds'>;

/** A treatment follows its crops to another plot. Where either side names no crop, the whole plot is meant. */
function reaches(treatment: Ground, { plotId, cropIds }: Ground): boolean {
  if (treatment.cropIds.length === 0 || cropIds.length === 0) return treatment.plotId === plotId;
  return treatment.cropIds.some((id) => cropIds.includes(id));
}

/** The longest waiting time that still runs at an instant, in calendar days: 7 from 1 June are over on the 8th. */
export function runningWait(
  entries: readonly Intervention[],
  ground: Ground,
  at: string,
  timeZone: string,
): Wait | undefined {
  const dayAfter = (instant: string, days: number): string =>
    format(addDays(instant, days, { in: tz(timeZone) }), 'yyyy-MM-dd');
  const time = Date.parse(at);
  let longest: Wait | undefined;
  for (const treatment of entries) {
    const { waitDays } = treatment;
    if (!waitDays || treatment.type !== 'treatment' || treatment.at > at) continue;
    // Time zones are slow to work out, so waits that ended long ago are passed over first.
    if (Date.parse(treatment.at) + (waitDays + 1) * DAY_MS < time || !reaches(treatment, ground)) continue;
    const clearOn = dayAfter(treatment.at, waitDays);
    if (clearOn > (longest?.clearOn ?? dayAfter(at, 0))) longest = { treatment, clearOn };
  }
  return longest;
}
