import type { Problem } from '../input/problems';

export const INTERVENTION_TYPES = [
  'sowing',
  'harvest',
  'watering',
  'fertilising',
  'treatment',
  'upkeep',
] as const;
export type InterventionType = (typeof INTERVENTION_TYPES)[number];

export const UNITS = ['seeds', 'plants', 'kg', 'l', 'min'] as const;
export type Unit = (typeof UNITS)[number];

interface TypeRules {
  /** The first is the default. */
  units: readonly [Unit, ...Unit[]];
  /** What else its amount is usually typed in. */
  measures: readonly string[];
  /** What to say when the quantity is missing, for the types that need one. */
  needsQuantity?: Problem;
}

export const TYPE_RULES: Record<InterventionType, TypeRules> = {
  sowing: { units: ['seeds', 'plants'], measures: ['g', 'kg', 'packet'] },
  harvest: {
    units: ['kg'],
    measures: ['g', 'bunch', 'head', 'piece', 'crate', 'punnet', 't'],
    needsQuantity: 'harvestNeedsKg',
  },
  watering: { units: ['l'], measures: ['can', 'drip', 'm3', 'ml'], needsQuantity: 'wateringNeedsLitres' },
  fertilising: { units: ['kg'], measures: ['g', 't', 'l', 'ml', 'bag', 'barrow'] },
  treatment: { units: ['l'], measures: ['ml', 'g', 'kg'] },
  upkeep: { units: ['min'], measures: [] },
};
