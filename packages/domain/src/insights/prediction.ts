import type { CropTotals, Ledger } from '../costs/ledger';
import { itemsIn, localDate, type Clock } from '../costs/periods';
import { isPerennial, pastSeasons } from '../costs/seasons';
import { groupBy, median } from '../costs/sums';
import { totalsOf } from '../costs/totals';
import type { FiguresBySpecies } from './comparison';
import { periodOf } from './periodChoice';

export interface Prediction {
  crop: CropTotals;
  /** A perennial's is for one year. */
  isYearly: boolean;
  kg: number;
  kgPerM2: number;
  /** So far in the season that is predicted. */
  pickedKg: number;
  /** The grower's own seasons that it rests on. With none, it rests on the regional median. */
  pastCrops: readonly CropTotals[];
}

export function yieldKgPerM2(crop: CropTotals): number {
  return crop.harvestKg / crop.areaM2;
}

/** For each unfinished crop that has something to go by, largest first. */
export function predictedYields(ledger: Ledger, medians: FiguresBySpecies, clock: Clock): Prediction[] {
  const harvested = pastSeasons(ledger, clock).filter((crop) => crop.harvestKg > 0);
  const past = groupBy(harvested, (crop) => crop.planting.species);
  const usual = new Map([...past].map(([species, crops]) => [species, median(crops.map(yieldKgPerM2))]));
  const thisYear = periodOf(localDate(clock.now, clock.timeZone).getFullYear(), clock);
  return [...ledger.crops.values()]
    .filter((crop) => crop.planting.crop.status !== 'finished')
    .flatMap((crop) => {
      const { species, areaM2 } = crop.planting;
      const kgPerM2 = usual.get(species) ?? medians.get(species)?.yieldKgPerM2;
      if (!kgPerM2) return [];
      const isYearly = isPerennial(crop);
      const pickedKg = (isYearly ? totalsOf(itemsIn(crop.items, thisYear)) : crop).harvestKg;
      return { crop, isYearly, kg: kgPerM2 * areaM2, kgPerM2, pickedKg, pastCrops: past.get(species) ?? [] };
    })
    .sort((a, b) => b.kg - a.kg);
}
