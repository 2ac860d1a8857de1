import type { Crop } from '../logbook/records';
import type { Records } from '../logbook/resources';
import { cropAreaAt, plotAreaAt } from './ground';
import { itemsOf, plantingsOf, type Plantings, type Work } from './items';

type Ground = Pick<Records, 'plots' | 'crops'>;
type Logged = Ground & Pick<Records, 'interventions'>;

function withEdits<T extends { id: string }>(stored: readonly T[], edits: readonly T[]): T[] {
  const edited = new Map(edits.map((record) => [record.id, record]));
  return stored.map((record) => edited.get(record.id) ?? record);
}

/** Tells every area that a figure takes from an entry. */
function areasOn(ground: Ground): (entry: Work) => string {
  const plantings = plantingsOf(ground);
  const plots = new Map(ground.plots.map((plot) => [plot.id, plot]));
  return (entry) => {
    const watered = entry.type === 'watering' && plots.get(entry.plotId);
    return [
      watered && plotAreaAt(watered, entry.at),
      itemsOf(entry, plantings).map(({ planting, areaM2 }) => [
        areaM2,
        planting && cropAreaAt(planting, entry.at),
      ]),
    ].join();
  };
}

/** Whether saving these plots and crops as they are would change a figure of work already logged. */
export function altersPast(records: Logged, { plots = [], crops = [] }: Partial<Ground>): boolean {
  const before = areasOn(records);
  const after = areasOn({ plots: withEdits(records.plots, plots), crops: withEdits(records.crops, crops) });
  const edited = new Set([...plots, ...crops].map(({ id }) => id));
  return records.interventions.some(
    (entry) =>
      (edited.has(entry.plotId) || entry.cropIds.some((id) => edited.has(id))) &&
      before(entry) !== after(entry),
  );
}

export interface MovedCosts {
  /** The crops that shared entries with the deleted one, and what each would cost more. */
  toOthers: { crop: Crop; cents: number }[];
  /** Of the entries that were its alone. They stay in totals, and count for no crop. */
  toNoCropCents: number;
}

/** Where a crop's costs would go if it were deleted. */
export function costsMovedByDeleting(records: Logged, cropId: string): MovedCosts {
  const before = plantingsOf(records);
  const after = plantingsOf({ ...records, crops: records.crops.filter(({ id }) => id !== cropId) });
  const gains = new Map<Crop | undefined, number>();
  const count = (entry: Work, plantings: Plantings, sign: number): void => {
    for (const { planting, costCents } of itemsOf(entry, plantings))
      gains.set(planting?.crop, (gains.get(planting?.crop) ?? 0) + sign * (costCents ?? 0));
  };
  for (const entry of records.interventions.filter(({ cropIds }) => cropIds.includes(cropId))) {
    count(entry, after, 1);
    count(entry, before, -1);
  }
  return {
    toOthers: [...gains].flatMap(([crop, cents]) => (crop && cents > 0 ? [{ crop, cents }] : [])),
    toNoCropCents: gains.get(undefined) ?? 0,
  };
}
