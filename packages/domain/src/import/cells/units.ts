import type { Unit } from '../../logbook/interventionTypes';
import { findMeasure, metricSize } from '../../logbook/measures';
import { phraseOf } from './words';

/** Those that sheets use besides the logbook's own measures. */
const SIZES: Record<string, { unit: Unit; size: number; words: string }> = {
  lb: { unit: 'kg', size: 0.45359237, words: 'pound' },
  oz: { unit: 'kg', size: 0.028349523125, words: 'ounce, once' },
  cl: { unit: 'l', size: 0.01, words: 'centilitre' },
  hl: { unit: 'l', size: 100, words: 'hectolitre' },
  seeds: { unit: 'seeds', size: 1, words: 'graine, semence' },
  plants: { unit: 'plants', size: 1, words: 'seedling, transplant, plug, pied, motte, godet' },
  min: { unit: 'min', size: 1, words: 'mn, minute' },
  h: { unit: 'min', size: 60, words: 'hr, hour, heure' },
};

const BY_WORD = new Map([
  ...Object.entries(SIZES).flatMap(([key, { words }]) =>
    [key, ...words.split(', ')].map((word) => [phraseOf(word), key] as const),
  ),
  ['individual', 'piece'],
]);

/** The key of a unit or measure that the app knows: "lbs" is `lb`, and "Bottes" is `bunch`. */
export function findUnit(word: string): string | undefined {
  return BY_WORD.get(phraseOf(word)) ?? findMeasure(word.replace(/\.$|\(s\)$/, ''));
}

/** How much of a stored unit one of these is, where that is the same for everybody. */
export function sizeIn(unit: Unit, key: string): number | undefined {
  return SIZES[key]?.unit === unit ? SIZES[key].size : metricSize(key, unit);
}

/** Parts "3,5 kg" into its number and the words after it. */
export function splitAmount(cell: string): { digits: string; word: string } {
  const [, digits = cell, word = ''] = /^(.*?\d)\s*([^\d\s.,'’]\D*|m3)$/i.exec(cell) ?? [];
  return { digits, word };
}
