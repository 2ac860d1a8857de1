import { z } from 'zod';
import type { CropTotals, Ledger } from '../costs/ledger';
import type { Clock } from '../costs/periods';
import { pastSeasons } from '../costs/seasons';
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

/** Of the crops whose amount is known. */
function perM2(crops: readonly CropTotals[], amountOf: (crop: CropTotals) => number | null): number | null {
  const known = crops.filter((crop) => amountOf(crop) !== null);
  return known.length > 0
    ? sumOf(known, (crop) => amountOf(crop) ?? 0) / sumOf(known, (crop) => crop.areaM2)
    : null;
}

/** One or more crops taken together. */
export function figuresOf(crops: readonly CropTotals[]): Figures {
  return {
    costPerKg: costPerKg(pooled(crops)),
    yieldKgPerM2: perM2(crops, (crop) => crop.harvestKg || null),
    waterLPerM2: perM2(crops, (crop) => crop.waterL),
    fertiliserKgPerM2: perM2(crops, (crop) => crop.fertiliserKg),
    treatmentsPerCrop: sumOf(crops, (crop) => crop.treatments) / crops.length,
  };
}

/** What a grower contributes to the medians and is compared on, from their past seasons. */
export function ownFigures(ledger: Ledger, clock: Clock): FiguresBySpecies {
  const bySpecies = groupBy(pastSeasons(ledger, clock), (crop) => crop.planting.species);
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
