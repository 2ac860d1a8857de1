import type { InterventionType } from '../logbook/interventionTypes';
import type { Intervention } from '../logbook/records';
import type { Records } from '../logbook/resources';
import { speciesKey } from '../species';
import { cropAreaAt, plotAreaAt, plotAt, type Placed } from './ground';
import { toCents } from './money';
import { ALL_TIME } from './periods';
import { splitWhole } from './split';
import { sumOf } from './sums';

/** What no figure reads of an entry. The server leaves it in the database. */
export const UNREAD_FIELDS = [
  'createdAt',
  'updatedAt',
  'deleted',
  'lineage',
  'photoKeys',
  'notes',
  'authorisationNumber',
  'target',
  'waitDays',
  'growthStage',
  'importId',
] as const;
export type Work = Omit<Intervention, (typeof UNREAD_FIELDS)[number]>;

/** A crop with what every formula needs to know about it. */
export interface Planting extends Placed {
  id: string;
  /** The crop's `speciesKey`. */
  species: string;
  /** What it covers today, or covered when it was finished. */
  areaM2: number;
}

/** One entry's share for one crop. An entry with no crop is one item with no planting. */
export interface Item {
  entry: Work;
  /** The entry's own. Items all have one shape, which makes it quicker to read here. */
  type: InterventionType;
  planting: Planting | null;
  /** The part of the entry that this is, from 0 to 1. */
  share: number;
  /** The crop's area at the time, less where the entry's crops claim more than their plot. */
  areaM2: number;
  /** `null` when the cost was left blank. */
  costCents: number | null;
  /** Of a harvest. `null` when it has no value. */
  valueCents: number | null;
  /** In the entry's unit. An amount that is only counted, such as 5 l of feed or a packet of seed, is 0 here. */
  quantity: number;
  labourMin: number;
}

export type Plantings = ReadonlyMap<string, Planting>;

export function plantingsOf({ plots, crops }: Pick<Records, 'plots' | 'crops'>): Plantings {
  const plotsById = new Map(plots.map((plot) => [plot.id, plot]));
  const keys = new Map(
    [...new Set(crops.map((crop) => crop.species))].map((text) => [text, speciesKey(text)]),
  );
  const plantings = new Map<string, Planting>();
  for (const crop of crops) {
    const plot = plotsById.get(crop.plotId);
    if (!plot) continue;
    const species = keys.get(crop.species) ?? crop.species;
    const areaM2 = cropAreaAt({ crop, plot, plots: plotsById }, ALL_TIME.to);
    plantings.set(crop.id, { id: crop.id, crop, plot, plots: plotsById, species, areaM2 });
  }
  return plantings;
}

/** Splits an entry between its live crops, by the areas that they had at its time. */
export function itemsOf(entry: Work, plantings: Plantings): Item[] {
  const { type, at, cropIds, labourMin } = entry;
  const costCents = entry.costEur === null ? null : toCents(entry.costEur);
  const valueCents = type === 'harvest' && entry.valueEur !== null ? toCents(entry.valueEur) : null;
  const quantity = entry.quantity ?? 0;
  const sharers = [];
  for (const id of cropIds) {
    const planting = plantings.get(id);
    if (planting) sharers.push({ id, planting, areaM2: cropAreaAt(planting, at) });
  }
  const first = sharers[0];
  if (!first || sharers.length === 1) {
    const { planting = null, areaM2 = 0 } = first ?? {};
    return [{ entry, type, planting, share: 1, areaM2, costCents, valueCents, quantity, labourMin }];
  }

  const claimedM2 = sumOf(sharers, ({ areaM2 }) => areaM2);
  const coveredM2 = Math.min(claimedM2, plotAreaAt(plotAt(first.planting, at), at));
  const cents = costCents === null ? [] : splitWhole(costCents, sharers);
  const values = valueCents === null ? [] : splitWhole(valueCents, sharers);
  return sharers.map(({ planting, areaM2 }, index) => {
    const share = areaM2 / claimedM2;
    return {
      entry,
      type,
      planting,
      share,
      areaM2: coveredM2 * share,
      costCents: cents[index] ?? null,
      valueCents: values[index] ?? null,
      quantity: quantity * share,
      labourMin: labourMin * share,
    };
  });
}
