import { fold, foldName } from '../../input/fold';
import { translations } from '../../texts/translations';

const BLANK = /^(?:#?n\/?a|n\.a\.|n\/?d|nan|null|none|nil|\\n|[-–—?.]*)$/i;

const TOTAL = /^(?:(?:grand|sub|sous)[ -]?)?(?:totals?|totaux|sum|somme|average|moyenne)\b|\stotal$/i;

export const isTotal = (cell: string): boolean => TOTAL.test(cell);

/** Empty, or one of the ways in which people and programs write "nothing". */
export const isBlank = (cell: string): boolean => BLANK.test(cell);

/** Without case, accents, punctuation or a plural's s. */
export const plainWords = (text: string): string[] =>
  (fold(text).match(/[a-z0-9€$£]+/g) ?? []).map((word) => word.replace(/(..)s$/, '$1'));

/** What two spellings of a name have in common. */
export const nameKey = (name: string): string => foldName(name).replace(/[.,;:]$/, '');

export const phraseOf = (text: string): string => plainWords(text).join(' ');

type Texts = (typeof translations)['en']['translation'];

/** Finds the key of one of the app's own words, in any language. */
export function keyFinder<Key extends string>(
  wordsIn: (texts: Texts) => Record<Key, string>,
): (text: string) => Key | undefined {
  const keys = new Map(
    Object.values(translations).flatMap(({ translation }) =>
      Object.entries<string>(wordsIn(translation)).map(([key, word]) => [nameKey(word), key as Key] as const),
    ),
  );
  return (text) => keys.get(nameKey(text));
}
