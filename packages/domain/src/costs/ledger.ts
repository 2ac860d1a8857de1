import type { InterventionType } from '../logbook/interventionTypes';
import type { Records } from '../logbook/resources';
import { cropAreaAt } from './ground';
import { itemsOf, plantingsOf, type Item, type Planting, type Plantings, type Work } from './items';
import { groupBy } from './sums';
import { totalsOf, type Totals } from './totals';

/** All that figures are worked out from. Entries are newest first. */
export interface CostRecords extends Pick<Records, 'plots' | 'crops' | 'baselines'> {
  interventions: readonly Work[];
}

/** A crop's whole life, or one `year` of it. */
export interface CropTotals extends Totals {
  planting: Planting;
  /** What its figures per m² are divided by. */
  areaM2: number;
  year?: number;
}

/** Every entry split into items. Each list of items is newest first. */
export interface Ledger {
  records: CostRecords;
  plantings: Plantings;
  items: readonly Item[];
  /** Every live crop, by id. */
  crops: ReadonlyMap<string, CropTotals>;
  /** By species key, then by type. */
  bySpecies: ReadonlyMap<string, ReadonlyMap<InterventionType, readonly Item[]>>;
}

/** What leaves the head of a newest-first list, and what takes its place. */
interface Change<T> {
  gone: readonly T[];
  added: readonly T[];
}

function changeBetween<T>(before: readonly T[], after: readonly T[]): Change<T> {
  let [endBefore, endAfter] = [before.length, after.length];
  while (endBefore > 0 && endAfter > 0 && before[endBefore - 1] === after[endAfter - 1]) {
    endBefore--;
    endAfter--;
  }
  return { gone: before.slice(0, endBefore), added: after.slice(0, endAfter) };
}

function changed(items: readonly Item[] | undefined, { gone, added }: Change<Item>): readonly Item[] {
  if (!items) return added;
  return added.concat(gone.length > 0 ? items.slice(gone.length) : items);
}

/** Redoes the groups that a change touches, each with its own part of the change. */
function regrouped<Key, Group>(
  groups: ReadonlyMap<Key, Group> | undefined,
  { gone, added }: Change<Item>,
  keyOf: (item: Item) => Key | undefined,
  redo: (group: Group | undefined, change: Change<Item>) => Group,
): ReadonlyMap<Key, Group> {
  const [goneBy, addedBy] = [groupBy(gone, keyOf), groupBy(added, keyOf)];
  const redone = new Map(groups);
  for (const key of new Set([...goneBy.keys(), ...addedBy.keys()]))
    if (key !== undefined)
      redone.set(key, redo(groups?.get(key), { gone: goneBy.get(key) ?? [], added: addedBy.get(key) ?? [] }));
  return redone;
}

/** The most ground that it was picked from, so not its seed bed. Before any harvest, that of its latest entry. */
function grownOnM2(planting: Planting, items: readonly Item[]): number {
  const [latest] = items;
  if (!latest || !(planting.crop.earlierPlaces || planting.plot.earlierAreas)) return planting.areaM2;
  const pickedM2 = items.reduce(
    (most, { type, entry }) => (type === 'harvest' ? Math.max(most, cropAreaAt(planting, entry.at)) : most),
    0,
  );
  return pickedM2 || cropAreaAt(planting, latest.entry.at);
}

export function cropTotalsOf(planting: Planting, items: readonly Item[], older?: Totals): CropTotals {
  return { planting, areaM2: grownOnM2(planting, items), ...totalsOf(items, older) };
}

function emptyLedger(records: CostRecords): Ledger {
  const plantings = plantingsOf(records);
  const crops = new Map([...plantings].map(([id, planting]) => [id, cropTotalsOf(planting, [])]));
  return { records: { ...records, interventions: [] }, plantings, items: [], crops, bySpecies: new Map() };
}

/**
 * An `earlier` ledger changes no result, and is left as it is. It saves time when it has the very same lists of
 * plots and crops: only the entries from the oldest change on are then split.
 */
export function ledgerOf(records: CostRecords, earlier?: Ledger): Ledger {
  const isSameGround = earlier?.records.plots === records.plots && earlier.records.crops === records.crops;
  const { plantings, ...start } = isSameGround ? earlier : emptyLedger(records);
  const entries = changeBetween(start.records.interventions, records.interventions);
  const firstKept = start.records.interventions[entries.gone.length];
  const goneCount = firstKept ? start.items.findIndex(({ entry }) => entry === firstKept) : undefined;
  const added: Item[] = [];
  for (const entry of entries.added) for (const item of itemsOf(entry, plantings)) added.push(item);
  const change = { gone: start.items.slice(0, goneCount), added };
  return {
    records,
    plantings,
    items: changed(start.items, change),
    crops: regrouped(
      start.crops,
      change,
      (item) => item.planting?.id,
      (crop, own) =>
        cropTotalsOf(
          (crop as CropTotals).planting,
          changed(crop?.items, own),
          own.gone.length > 0 ? undefined : crop,
        ),
    ),
    bySpecies: regrouped(
      start.bySpecies,
      change,
      (item) => item.planting?.species,
      (byType, own) => regrouped(byType, own, (item) => item.type, changed),
    ),
  };
}

/** One crop's totals, without splitting the rest of the logbook. */
export function cropTotals(records: CostRecords, cropId: string): CropTotals | undefined {
  const interventions = records.interventions.filter((entry) => entry.cropIds.includes(cropId));
  const sharers = new Set([cropId, ...interventions.flatMap((entry) => entry.cropIds)]);
  const crops = records.crops.filter((crop) => sharers.has(crop.id));
  return ledgerOf({ ...records, crops, interventions }).crops.get(cropId);
}
