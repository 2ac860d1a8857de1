import type { CropTotals } from '../costs/ledger';
import type { Savings } from '../costs/savings';
import type { FiguresBySpecies } from './comparison';

export const IMPACT_WEIGHTS = { water: 40, fertiliser: 40, treatments: 20 } as const;
export const STARTING_POINTS = 150;
/** The most that use can take off the starting points. */
export const MAX_LOAD = 100;
export type Input = keyof typeof IMPACT_WEIGHTS;
export const INPUTS = Object.keys(IMPACT_WEIGHTS) as Input[];

export interface InputRatio {
  used: number;
  reference: number;
  /** Infinite for any use against a reference of 0. */
  ratio: number;
  hasReference: boolean;
  /** Some of the use had no weight or nothing to be measured against, and was counted as par. */
  estimated: boolean;
}

export interface Impact extends Record<Input, InputRatio> {
  /** `null` when no input has a reference. */
  score: number | null;
}

interface Use {
  used: number | null;
  expected: number | null;
}

function ratioOf(uses: readonly Use[]): InputRatio {
  const sums = { used: 0, reference: 0, hasReference: false, estimated: false };
  for (const { used, expected } of uses) {
    sums.used += used ?? expected ?? 0;
    sums.reference += expected ?? used ?? 0;
    sums.hasReference ||= expected !== null;
    sums.estimated ||= used === null || (used > 0 && expected === null);
  }
  return { ...sums, ratio: sums.used > 0 ? sums.used / sums.reference : 0 };
}

/** `crops` are the seasons worked in the period, and `water` is the period's water savings. */
export function impactOf(crops: readonly CropTotals[], water: Savings, medians: FiguresBySpecies): Impact {
  const ratios = {
    water: ratioOf([
      ...water.lines(),
      ...water.withoutBaseline.map((item) => ({ used: item.quantity, expected: null })),
    ]),
    fertiliser: ratioOf(
      crops.map(({ planting, areaM2, fertiliserKg }) => {
        const perM2 = medians.get(planting.species)?.fertiliserKgPerM2 ?? null;
        return { used: fertiliserKg, expected: perM2 === null ? null : perM2 * areaM2 };
      }),
    ),
    treatments: ratioOf(
      crops.map(({ planting, treatments }) => ({
        used: treatments,
        expected: medians.get(planting.species)?.treatmentsPerCrop ?? null,
      })),
    ),
  };
  if (!INPUTS.some((input) => ratios[input].hasReference)) return { ...ratios, score: null };
  const load = INPUTS.reduce((sum, input) => sum + IMPACT_WEIGHTS[input] * ratios[input].ratio, 0);
  return { ...ratios, score: Math.round(Math.min(100, STARTING_POINTS - Math.min(MAX_LOAD, load))) };
}
