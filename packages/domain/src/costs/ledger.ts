import type { Records } from '../logbook/resources';
import { changedHeads } from './changedHeads';
import { itemsOf, plantingsOf, type Item, type Planting, type Plantings } from './items';
import { groupBy } from './sums';
import { totalsOf, type Totals } from './totals';

export type Entries = Pick<Records, 'plots' | 'crops' | 'interventions'>;

/** A crop's whole life. */
export interface CropTotals extends Totals {
  planting: Planting;
}

export interface Ledger {
  records: Entries;
  /** Shared with the ledger that this one was brought up to date from. */
  plantings: Plantings;
  /** Newest first. */
  items: readonly Item[];
  /** Every live crop, by id. */
  crops: ReadonlyMap<string, CropTotals>;
}

function emptyLedger({ plots, crops }: Entries): Ledger {
  const plantings = plantingsOf({ plots, crops });
  const totals = [...plantings].map(([id, planting]) => [id, { planting, ...totalsOf([]) }] as const);
  return { records: { plots, crops, interventions: [] }, plantings, items: [], crops: new Map(totals) };
}

/** Splits only the entries from the oldest change on, and sums only their crops. */
function withEntries(ledger: Ledger, interventions: Entries['interventions']): Ledger {
  const { records, plantings } = ledger;
  const [gone, added] = changedHeads(records.interventions, interventions);
  const firstKept = records.interventions[gone.length];
  const goneCount = firstKept
    ? ledger.items.findIndex(({ entry }) => entry === firstKept)
    : ledger.items.length;
  const items: Item[] = [];
  for (const entry of added) for (const item of itemsOf(entry, plantings)) items.push(item);

  const plantingOf = (item: Item): Planting | null => item.planting;
  const goneBy = groupBy(ledger.items.slice(0, goneCount), plantingOf);
  const addedBy = groupBy(items, plantingOf);
  const crops = new Map(ledger.crops);
  for (const [id, { planting, items: own }] of ledger.crops) {
    const [lost, gained] = [goneBy.get(planting) ?? [], addedBy.get(planting) ?? []];
    if (lost.length + gained.length > 0)
      crops.set(id, { planting, ...totalsOf(gained.concat(own.slice(lost.length))) });
  }
  return {
    records: { ...records, interventions },
    plantings,
    items: items.concat(ledger.items.slice(goneCount)),
    crops,
  };
}

const lastLedgers = new WeakMap<Entries['crops'], Ledger>();

/** Every entry split into items. While the plots and crops keep their identity, only new entries cost time. */
export function ledgerOf(records: Entries): Ledger {
  const { plots, crops, interventions } = records;
  const last = lastLedgers.get(crops);
  const start = last?.records.plots === plots ? last : emptyLedger(records);
  const ledger = start.records.interventions === interventions ? start : withEntries(start, interventions);
  lastLedgers.set(crops, ledger);
  return ledger;
}

/** One crop's totals, without splitting the rest of the logbook. */
export function cropTotals(records: Entries, cropId: string): CropTotals | undefined {
  const interventions = records.interventions.filter((entry) => entry.cropIds.includes(cropId));
  const sharers = new Set([cropId, ...interventions.flatMap((entry) => entry.cropIds)]);
  const crops = records.crops.filter((crop) => sharers.has(crop.id));
  return ledgerOf({ plots: records.plots, crops, interventions }).crops.get(cropId);
}

/** The finished crops that have entries: the only ones whose results are final. */
export function finishedCrops(records: Entries): CropTotals[] {
  return [...ledgerOf(records).crops.values()].filter(
    ({ planting, items }) => planting.crop.status === 'finished' && items.length > 0,
  );
}
