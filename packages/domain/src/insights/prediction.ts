import { finishedCrops, type CropTotals, type Ledger } from '../costs/ledger';
import { groupBy, median } from '../costs/sums';
import type { FiguresBySpecies } from './comparison';

export interface Prediction {
  crop: CropTotals;
  kg: number;
  kgPerM2: number;
  /** The grower's own crops that it rests on. With none, it rests on the regional median. */
  pastCrops: readonly CropTotals[];
}

export function yieldKgPerM2(crop: CropTotals): number {
  return crop.harvestKg / crop.planting.areaM2;
}

/** For each unfinished crop that has something to go by, largest first. */
export function predictedYields(ledger: Ledger, medians: FiguresBySpecies): Prediction[] {
  const harvested = finishedCrops(ledger).filter((crop) => crop.harvestKg > 0);
  const past = groupBy(harvested, (crop) => crop.planting.species);
  const usual = new Map([...past].map(([species, crops]) => [species, median(crops.map(yieldKgPerM2))]));
  return [...ledger.crops.values()]
    .filter((crop) => crop.planting.crop.status !== 'finished')
    .flatMap((crop) => {
      const { species, areaM2 } = crop.planting;
      const kgPerM2 = usual.get(species) ?? medians.get(species)?.yieldKgPerM2;
      return kgPerM2 ? [{ crop, kg: kgPerM2 * areaM2, kgPerM2, pastCrops: past.get(species) ?? [] }] : [];
    })
    .sort((a, b) => b.kg - a.kg);
}
