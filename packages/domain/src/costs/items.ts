import type { InterventionType } from '../logbook/interventionTypes';
import type { Crop, Intervention, Plot } from '../logbook/records';
import type { Records } from '../logbook/resources';
import { speciesKey } from '../species';
import { toCents } from './money';
import { splitWhole } from './split';
import { sumOf } from './sums';

/** What no figure reads of an entry. The server leaves it in the database. */
export const UNREAD_FIELDS = ['createdAt', 'updatedAt', 'deleted', 'lineage', 'photoKeys', 'notes'] as const;
export type Work = Omit<Intervention, (typeof UNREAD_FIELDS)[number]>;

/** A crop with what every formula needs to know about it. */
export interface Planting {
  id: string;
  crop: Crop;
  plot: Plot;
  /** The crop's `speciesKey`. */
  species: string;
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
  areaM2: number;
  /** `null` when the cost was left blank. */
  costCents: number | null;
  quantity: number;
  labourMin: number;
}

export type Plantings = ReadonlyMap<string, Planting>;

export function cropAreaM2(crop: Pick<Crop, 'areaM2'>, plot: Pick<Plot, 'areaM2'>): number {
  return Math.min(crop.areaM2 ?? plot.areaM2, plot.areaM2);
}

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
    plantings.set(crop.id, { id: crop.id, crop, plot, species, areaM2: cropAreaM2(crop, plot) });
  }
  return plantings;
}

/** Splits an entry between its live crops by their areas. */
export function itemsOf(entry: Work, plantings: Plantings): Item[] {
  const { type, cropIds, labourMin } = entry;
  const costCents = entry.costEur === null ? null : toCents(entry.costEur);
  const quantity = entry.quantity ?? 0;
  const sharers: Planting[] = [];
  for (const id of cropIds) {
    const planting = plantings.get(id);
    if (planting) sharers.push(planting);
  }
  const first = sharers[0] ?? null;
  if (!first || sharers.length === 1)
    return [
      { entry, type, planting: first, share: 1, areaM2: first?.areaM2 ?? 0, costCents, quantity, labourMin },
    ];

  const claimedM2 = sumOf(sharers, (planting) => planting.areaM2);
  const coveredM2 = Math.min(claimedM2, first.plot.areaM2);
  const cents = costCents === null ? [] : splitWhole(costCents, sharers);
  return sharers.map((planting, index) => {
    const share = planting.areaM2 / claimedM2;
    return {
      entry,
      type,
      planting,
      share,
      areaM2: coveredM2 * share,
      costCents: cents[index] ?? null,
      quantity: quantity * share,
      labourMin: labourMin * share,
    };
  });
}
