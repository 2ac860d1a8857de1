import { DAY_MS } from '../durations';
import { addDays } from '../weather/localTime';
import { dayOf } from './cropLife';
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
  const time = Date.parse(at);
  let longest: Wait | undefined;
  for (const treatment of entries) {
    const { waitDays } = treatment;
    if (!waitDays || treatment.type !== 'treatment' || treatment.at > at) continue;
    // Time zones are slow to work out, so waits that ended long ago are passed over first.
    if (Date.parse(treatment.at) + (waitDays + 1) * DAY_MS < time || !reaches(treatment, ground)) continue;
    const clearOn = addDays(dayOf(treatment.at, timeZone), waitDays);
    if (clearOn > (longest?.clearOn ?? dayOf(at, timeZone))) longest = { treatment, clearOn };
  }
  return longest;
}
