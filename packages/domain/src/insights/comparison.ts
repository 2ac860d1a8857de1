import { z } from 'zod';
import { finishedCrops, type CropTotals, type Ledger } from '../costs/ledger';
import { groupBy, median, sumOf } from '../costs/sums';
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
export function ownFigures(ledger: Ledger): FiguresBySpecies {
  const bySpecies = groupBy(finishedCrops(ledger), (crop) => crop.planting.species);
  return new Map([...bySpecies].map(([species, crops]) => [species, figuresOf(crops)]));
}

/** Hidden under five growers, and cut to two significant digits so that it is nobody's exact figure. */
function publicMedian(values: readonly number[]): number | null {
  return values.length < MIN_GROWERS ? null : Number(median(values)?.toPrecision(2));
}

/** From growers' own figures, one set for each grower and species. A species with under five growers is left out. */
export function mediansOf(figures: readonly SpeciesFigures[]): FiguresBySpecies {
  const medians = new Map<string, Figures>();
  for (const [species, growers] of groupBy(figures, (own) => own.species))
    if (growers.length >= MIN_GROWERS)
      medians.set(
        species,
        figuresFrom((name) =>
          publicMedian(growers.map((own) => own[name]).filter((value) => value !== null)),
        ),
      );
  return medians;
}

export function figuresFrom(valueOf: (name: FigureName) => number | null): Figures {
  return Object.fromEntries(FIGURE_NAMES.map((name) => [name, valueOf(name)])) as Figures;
}
