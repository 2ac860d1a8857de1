import type { TFunction } from 'i18next';
import species from './data/species.json' with { type: 'json' };
import { fold } from './input/fold';
import type { en } from './texts/en';
import { translations } from './texts/translations';

export type SpeciesKey = keyof typeof en.species;

export interface Species {
  key: SpeciesKey;
  kind: 'vegetable' | 'herb' | 'fruit' | 'flower' | 'field crop' | 'green manure';
  /** The botanical family. A mixture has none. */
  family: string | null;
  /** As it is grown in Europe: left in the ground from year to year. */
  perennial: boolean;
  hardiness: 'tender' | 'half-hardy' | 'hardy' | 'blossom';
  /** The temperature at which damage begins. */
  criticalC: number | null;
  /** FAO-56 mid-season coefficient. */
  cropCoefficient: number | null;
  /** What growers call it, or its tree or its types, besides its name in each language. */
  otherNames: readonly string[];
}

export const SPECIES = species as readonly Species[];

const LONGEST_NAME_WORDS = 5;
/** After another word these are colours, not plants. */
const COLOURS = ['rose', 'orange'];
/** What sets a variety or a remark apart from the name: "Radish, Watermelon", "Pomme (Reinette)". */
const ASIDE = /[,;:()[\]"“”«»‘]|\s[-–—']/;

/** The same for a word's singular and plural, in English and French. */
const stem = (word: string): string =>
  word
    .replace(/ies$/, 'y')
    .replace(/(o|ch|sh|ss)es$/, '$1')
    .replace(/([^s])[sx]$/, '$1');

const wordsOf = (text: string): string[] =>
  (
    fold(text)
      .replace(/'s\b/g, '')
      .match(/[a-z0-9]+/g) ?? []
  ).map(stem);

const ownNames = ({ key }: Species): string[] => [
  key,
  ...Object.values(translations).map(({ translation }) => translation.species[key]),
];

export const namesOf = (known: Species): string[] => [...ownNames(known), ...known.otherNames];

function indexBy(names: (known: Species) => readonly string[]): Map<string, Species> {
  return new Map(
    SPECIES.flatMap((known) => names(known).map((name) => [wordsOf(name).join(' '), known] as const)),
  );
}

const byKey = new Map<string, Species>(SPECIES.map((known) => [known.key, known]));
const byOwnName = indexBy(ownNames);
const byOtherName = indexBy(({ otherNames }) => otherNames);

function byName(words: string[]): Species | undefined {
  const name = words.join(' ');
  return byOwnName.get(name) ?? byOtherName.get(name);
}

/** Longer names go first, so that "pomme de terre" holds no apple. */
function namedAmong(words: string[]): Species[] {
  const found = new Set<Species>();
  const left = [...words];
  for (let length = Math.min(words.length, LONGEST_NAME_WORDS); length > 0; length--)
    for (let at = 0; at + length <= words.length; at++) {
      const name = left.slice(at, at + length);
      const known = byName(name);
      if (!known || (at > 0 && COLOURS.includes(name.join(' ')))) continue;
      found.add(known);
      left.fill('', at, at + length);
    }
  return [...found];
}

function speciesAmong(words: string[]): Species[] {
  const named = namedAmong(words);
  // Varieties are named after fruit and flowers: lemon basil, a Black Cherry tomato.
  const others = named.filter(({ kind }) => kind !== 'fruit' && kind !== 'flower');
  return others.length > 0 ? others : named;
}

/** The species that a grower's words name, whatever stands around the name. Two species at once are no answer. */
export function findSpecies(text: string): Species | undefined {
  // Nearly every crop holds a key, and lists ask for each of their rows.
  if (byKey.has(text)) return byKey.get(text);
  const parts = text.split(ASIDE).map(wordsOf);
  const words = parts.flat();
  // Lists turn names round: "Beans, broad", "POTATO-SWEET".
  const whole = byName(words) ?? byName([...words.slice(1), ...words.slice(0, 1)]);
  if (whole) return whole;
  const named = parts.map(speciesAmong).find((found) => found.length > 0);
  return named?.length === 1 ? named[0] : undefined;
}

/** What two crops of one species have in common, however each was typed. */
export function speciesKey(text: string): string {
  return findSpecies(text)?.key ?? fold(text);
}

/** The species whose own name the text is. Other words say more, such as "Butternut", and are kept as typed. */
export function plainSpecies(text: string): Species | undefined {
  return byKey.get(text) ?? byOwnName.get(wordsOf(text).join(' '));
}

export function speciesName(text: string, t: TFunction): string {
  const known = plainSpecies(text);
  return known ? t(`species.${known.key}`) : text;
}

/** The species of which the whole text is a name: "Swiss chard", but not "Roma tomato". */
export function namedSpecies(text: string): Species | undefined {
  return byName(wordsOf(text));
}
