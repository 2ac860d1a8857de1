import { itemsOf, type Planting } from '../costs/items';
import { groupBy, median, sumOf } from '../costs/sums';
import { findSpecies } from '../species';
import { isOutdoors } from '../weather/events';
import { total } from '../weather/hours';
import type { Cause } from './outlook';
import type { PlotState } from './plotState';

const THIRSTY_FROM_MM = 10;

/** A crop's water balance over the past three days. 1 mm is 1 l/m². */
export interface Thirst {
  planting: Planting;
  usedMm: number;
  rainMm: number;
  wateredMm: number;
  shortMm: number;
  litres: number;
}

/** The crops that are 10 mm or more short: ET0 × crop coefficient − rain − logged watering. */
export function thirstyCrops(state: PlotState, cause: Cause): Thirst[] {
  const { plot, growing, entries, plantings } = state;
  const claimedM2 = sumOf(growing, ({ areaM2 }) => areaM2);
  // Crops with no area each claim the whole plot, but together they cannot cover more than it.
  const fit = Math.min(1, plot.areaM2 / claimedM2);
  const items = entries
    .filter(({ at }) => at >= cause.startsAt)
    .flatMap((entry) => itemsOf(entry, plantings));
  const byCrop = groupBy(items, ({ planting }) => planting?.id);
  const litresOn = (id: string | undefined): number => sumOf(byCrop.get(id) ?? [], (item) => item.quantity);
  const wholePlotMm = litresOn(undefined) / (claimedM2 * fit);

  return growing.flatMap((planting) => {
    const coefficient = findSpecies(planting.species)?.cropCoefficient;
    if (!coefficient) return [];
    const areaM2 = planting.areaM2 * fit;
    const usedMm = cause.amount * coefficient;
    const rainMm = isOutdoors(plot) ? (cause.pastRainMm ?? 0) : 0;
    const wateredMm = litresOn(planting.id) / areaM2 + wholePlotMm;
    const shortMm = total([usedMm, -rainMm, -wateredMm]);
    if (shortMm < THIRSTY_FROM_MM) return [];
    return { planting, usedMm, rainMm, wateredMm, shortMm, litres: shortMm * areaM2 };
  });
}

/** The median of the plot's waterings; `null` where none has that figure. */
export function usualWatering({ entries }: PlotState): { litres: number | null; costEur: number | null } {
  return {
    litres: median(entries.flatMap(({ quantity }) => quantity ?? [])),
    costEur: median(entries.flatMap(({ costEur }) => costEur ?? [])),
  };
}
