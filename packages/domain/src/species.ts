import type { TFunction } from 'i18next';
import species from './data/species.json' with { type: 'json' };
import { fold, foldName } from './input/fold';
import type en from './texts/en.json';
import { translations } from './texts/translations';

export type SpeciesKey = keyof typeof en.species;

export interface Species {
  key: SpeciesKey;
  hardiness: 'tender' | 'half-hardy' | 'hardy' | 'blossom' | null;
  /** The temperature at which damage begins. */
  criticalC: number | null;
  /** FAO-56 mid-season coefficient. */
  cropCoefficient: number | null;
}

export const SPECIES = species as readonly Species[];

const byKey = new Map<string, Species>(SPECIES.map((known) => [known.key, known]));

/** Each word loses its plural ending, as in "choux de Bruxelles". */
const stem = (name: string): string => name.replace(/[sx]\b/g, '');

const byStem = new Map<string, Species>(
  SPECIES.flatMap((known) =>
    [known.key, ...Object.values(translations).map(({ translation }) => translation.species[known.key])].map(
      (name) => [stem(foldName(name)), known] as const,
    ),
  ),
);

/** The bundled species that a key or a name in any of our languages means, plural or not. */
export function findSpecies(text: string): Species | undefined {
  // Nearly every crop holds a key, and lists ask for each of their rows.
  if (byKey.has(text)) return byKey.get(text);
  const name = foldName(text);
  const singulars = [name, name.replace(/es$/, ''), name.replace(/ies$/, 'y')];
  return singulars.map((singular) => byStem.get(stem(singular))).find(Boolean);
}

/** What two crops of one species have in common, however each was typed. */
export function speciesKey(text: string): string {
  return findSpecies(text)?.key ?? fold(text);
}

export function speciesName(text: string, t: TFunction): string {
  const known = findSpecies(text);
  return known ? t(`species.${known.key}`) : text;
}
