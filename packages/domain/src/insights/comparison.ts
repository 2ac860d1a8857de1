import { z } from 'zod';
import { finishedCrops, type CropTotals, type Entries } from '../costs/ledger';
import { groupBy, sumOf } from '../costs/sums';
import { costPerKg, pooled } from '../costs/totals';

export const MIN_GROWERS = 5;

const figure = z.number().nullable();

/** One grower's results for a species, or the medians of many growers' results. */
export const figuresSchema = z.object({
  costPerKg: figure,
  yieldKgPerM2: figure,
  waterLPerM2: figure,
  fertiliserKgPerM2: figure,
  treatmentsPerCrop: figure,
});
export type Figures = z.infer<typeof figuresSchema>;
export type FigureName = keyof Figures;
export const FIGURE_NAMES = figuresSchema.keyof().options;

/** By species key. */
export type FiguresBySpecies = ReadonlyMap<string, Figures>;

export const speciesFiguresSchema = figuresSchema.extend({ species: z.string() });
export type SpeciesFigures = z.infer<typeof speciesFiguresSchema>;

function perM2(crops: readonly CropTotals[], amountOf: (crop: CropTotals) => number): number | null {
  return crops.length > 0 ? sumOf(crops, amountOf) / sumOf(crops, (crop) => crop.planting.areaM2) : null;
}

/** One or more crops taken together. */
export function figuresOf(crops: readonly CropTotals[]): Figures {
  const harvested = crops.filter((crop) => crop.harvestKg > 0);
  return {
    costPerKg: costPerKg(pooled(crops.filter((crop) => crop.hasCost))),
    yieldKgPerM2: perM2(harvested, (crop) => crop.harvestKg),
    waterLPerM2: perM2(crops, (crop) => crop.waterL),
    fertiliserKgPerM2: perM2(crops, (crop) => crop.fertiliserKg),
    treatmentsPerCrop: sumOf(crops, (crop) => crop.treatments) / crops.length,
  };
}

/** What a grower contributes to the medians and is compared on, from their finished crops. */
export function ownFigures(records: Entries): FiguresBySpecies {
  const bySpecies = groupBy(finishedCrops(records), (crop) => crop.planting.species);
  return new Map([...bySpecies].map(([species, crops]) => [species, figuresOf(crops)]));
}

/** Hidden under five growers, and cut to two significant digits so that it is nobody's exact figure. */
export function publicMedian(median: number | null, growers: number): number | null {
  return median === null || growers < MIN_GROWERS ? null : Number(median.toPrecision(2));
}

export function figuresFrom(valueOf: (name: FigureName) => number | null): Figures {
  return Object.fromEntries(FIGURE_NAMES.map((name) => [name, valueOf(name)])) as Figures;
}
