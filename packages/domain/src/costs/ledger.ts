import type { Records } from '../logbook/resources';
import { itemsOf, plantingsOf, type Item, type Planting } from './items';
import { totalsOf, type Totals } from './totals';

export type Entries = Pick<Records, 'plots' | 'crops' | 'interventions'>;

/** A crop's whole life. */
export interface CropTotals extends Totals {
  planting: Planting;
}

export interface Ledger {
  /** Newest first. */
  items: readonly Item[];
  /** Every live crop, by id. */
  crops: ReadonlyMap<string, CropTotals>;
}

const ledgers = new WeakMap<Entries['interventions'], Omit<Entries, 'interventions'> & { ledger: Ledger }>();

function buildLedger(records: Entries): Ledger {
  const plantings = plantingsOf(records);
  const items: Item[] = [];
  const byPlanting = new Map<Planting | null, Item[]>();
  for (const planting of plantings.values()) byPlanting.set(planting, []);
  for (const entry of records.interventions) {
    for (const item of itemsOf(entry, plantings)) {
      items.push(item);
      byPlanting.get(item.planting)?.push(item);
    }
  }
  const crops = new Map<string, CropTotals>();
  for (const [id, planting] of plantings)
    crops.set(id, { planting, ...totalsOf(byPlanting.get(planting) ?? []) });
  return { items, crops };
}

/** Every entry split into items. It is kept for as long as the three lists keep their identity. */
export function ledgerOf(records: Entries): Ledger {
  const { plots, crops, interventions } = records;
  const known = ledgers.get(interventions);
  if (known?.plots === plots && known.crops === crops) return known.ledger;
  const ledger = buildLedger(records);
  ledgers.set(interventions, { plots, crops, ledger });
  return ledger;
}

/** One crop's totals, without splitting the rest of the logbook. */
export function cropTotals(records: Entries, cropId: string): CropTotals | undefined {
  const interventions = records.interventions.filter((entry) => entry.cropIds.includes(cropId));
  const sharers = new Set([cropId, ...interventions.flatMap((entry) => entry.cropIds)]);
  const crops = records.crops.filter((crop) => sharers.has(crop.id));
  return buildLedger({ plots: records.plots, crops, interventions }).crops.get(cropId);
}

/** The finished crops that have entries: the only ones whose results are final. */
export function finishedCrops(records: Entries): CropTotals[] {
  return [...ledgerOf(records).crops.values()].filter(
    ({ planting, items }) => planting.crop.status === 'finished' && items.length > 0,
  );
}
