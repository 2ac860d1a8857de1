import { cropAreaM2, placeAt, plotAreaAt } from '../costs/ground';
import { sumOf } from '../costs/sums';
import { tidy } from '../input/typedNumber';
import { dayOf } from '../logbook/cropLife';
import type { Crop, Intervention } from '../logbook/records';
import type { Records } from '../logbook/resources';
import { runningWait, type Wait } from '../logbook/waitingTime';
import { isSame } from './rebase';

/** What can be true, but is more often a slip. The form asks before it saves one. */
export type Doubt =
  | { kind: 'heavy'; kg: number; areaM2: number }
  | { kind: 'beforeSowing'; crop: Crop; sownOn: string }
  | ({ kind: 'waiting' } & Wait);

const MOST_KG_PER_M2 = 30;
/** A plant in a pot spreads beyond it. */
const LEAST_AREA_M2 = 1;

function doubtsOf(entries: readonly Intervention[], records: Records, timeZone: string): Doubt[] {
  const [first] = entries;
  if (first?.type !== 'harvest') return [];
  const cropsOf = ({ cropIds }: Intervention): Crop[] =>
    records.crops.filter(({ id }) => cropIds.includes(id));
  const areaOf = (entry: Intervention): number => {
    const plot = records.plots.find(({ id }) => id === entry.plotId);
    const areaM2 = plot ? plotAreaAt(plot, entry.at) : 0;
    const cropsM2 = sumOf(cropsOf(entry), (crop) => cropAreaM2(placeAt(crop, entry.at), { areaM2 }));
    return Math.min(cropsM2 || areaM2, areaM2);
  };
  const doubts: Doubt[] = [];

  const [wait] = entries
    .flatMap((entry) => runningWait(records.interventions, entry, entry.at, timeZone) ?? [])
    .sort((a, b) => b.clearOn.localeCompare(a.clearOn));
  if (wait) doubts.push({ kind: 'waiting', ...wait });

  const day = dayOf(first.at, timeZone);
  const crop = entries.flatMap(cropsOf).find(({ sownOn }) => sownOn && sownOn > day);
  if (crop?.sownOn) doubts.push({ kind: 'beforeSowing', crop, sownOn: crop.sownOn });

  const kg = sumOf(entries, (entry) => entry.quantity ?? 0);
  const areaM2 = sumOf(entries, areaOf);
  if (kg > MOST_KG_PER_M2 * Math.max(areaM2, LEAST_AREA_M2))
    doubts.push({ kind: 'heavy', kg: tidy(kg), areaM2: tidy(areaM2) });
  return doubts;
}

/** An edit does not ask again what was answered when the entries were stored. */
export function doubtsAbout(
  entries: readonly Intervention[],
  stored: readonly Intervention[],
  records: Records,
  timeZone: string,
): Doubt[] {
  const answered = doubtsOf(stored, records, timeZone);
  return doubtsOf(entries, records, timeZone).filter((doubt) => !answered.some((old) => isSame(old, doubt)));
}
