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
  /** What to say when the quantity is missing, for the types that need one. */
  needsQuantity?: Problem;
}

export const TYPE_RULES: Record<InterventionType, TypeRules> = {
  sowing: { units: ['seeds', 'plants'] },
  harvest: { units: ['kg'], needsQuantity: 'harvestNeedsKg' },
  watering: { units: ['l'], needsQuantity: 'wateringNeedsLitres' },
  fertilising: { units: ['kg'] },
  treatment: { units: ['l'] },
  upkeep: { units: ['min'] },
};
