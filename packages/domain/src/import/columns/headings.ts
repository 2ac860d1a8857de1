import { groupBy } from '../../costs/sums';
import { findUnit, sizeIn } from '../cells/units';
import { plainWords } from '../cells/words';
import { COMMON_ROLES, ROLES, type CommonRole } from './roles';

/** The headings are looked for this far down. */
export const HEAD_ROWS = 30;

const LONGEST_HEADING = 80;
const SMALL_WORDS = new Set(
  plainWords('of the in on and de du des d la le en et name nom total no n numéro'),
);
const MONEY = new Set(plainWords('€ eur euros $ usd £ gbp chf ht ttc'));
/** A heading with one of these is about something else than the word beside it: "Cost per kg", "Crop id". */
const OTHER_THING = new Set(
  plainWords(
    'id url per par au ha m2 expected planned prévu prévue espérée added modified cumulative cumul running',
  ),
);
/** Those that one word of a longer heading is enough to tell. Cost comes first, for "Seed cost". */
const TOLD_BY_A_WORD: CommonRole[] = ['cost', 'value', 'date', 'weight', 'quantity', 'notes', 'variety'];

export interface Meaning {
  role: CommonRole;
  /** Of two columns that could take a role, the lower rank does. */
  rank: number;
}

const wordsOf = (heading: string): string[] =>
  plainWords(
    heading
      .slice(0, LONGEST_HEADING)
      .replace(/([a-z]{2})([A-Z])/g, '$1 $2')
      .replace('²', '2')
      .replace('³', '3')
      .replace(/\bl['’]/gi, ''),
  ).filter((word) => !SMALL_WORDS.has(word));

const BY_PHRASE = groupBy(
  COMMON_ROLES.flatMap((role) =>
    ROLES[role].headings
      .split(', ')
      .filter(Boolean)
      .map((heading, rank) => ({ role, rank, phrase: wordsOf(heading).join(' ') })),
  ),
  ({ phrase }) => phrase,
);

/** The unit that a heading gives its cells: "Harvest (lb)", "weight_g". */
export function unitOfHeading(heading: string): string | undefined {
  const words = wordsOf(heading);
  if (words.join(' ') === 'si weight') return 'kg';
  return words.map(findUnit).findLast(Boolean);
}

/** "kg" over a column says that it holds weights. */
function rolesOfUnit(unit: string): CommonRole[] {
  if (sizeIn('kg', unit)) return unit === 'oz' ? ['weight', 'ounces'] : ['weight'];
  if (sizeIn('min', unit)) return ['labour'];
  return sizeIn('l', unit) ? ['quantity'] : ['count'];
}

/** What follows the stroke of a rate such as kg/m² or €/kg, which is no amount. */
function rateOf(heading: string): string | undefined {
  const per = /\/\s*(\w+)/.exec(heading)?.[1]?.toLowerCase() ?? '';
  return findUnit(per) || /^(ha|m2?|sq)$/.test(per) ? per : undefined;
}

/** What the whole heading can mean. */
export function meaningsOf(heading: string): Meaning[] {
  const words = wordsOf(heading);
  const bare = wordsOf(heading.replace(/[([].*/, '')).filter(
    (word, at) => !findUnit(word) && !MONEY.has(word) && !(at > 0 && word === 'number'),
  );
  const named = BY_PHRASE.get(words.join(' ')) ?? BY_PHRASE.get(bare.join(' ')) ?? [];
  const isMoney = words.some((word) => MONEY.has(word));
  const per = rateOf(heading);
  if (per) return per === 'kg' && !words.includes('cost') ? [{ role: 'pricePerKg', rank: 0 }] : [];
  const unit = bare.length === 0 && words.map(findUnit).findLast(Boolean);
  return [
    ...named.map(({ role, rank }) => ({ role: isMoney && role === 'quantity' ? 'money' : role, rank })),
    // Ounces go last, so that beside a column of pounds they are added to it.
    ...(unit ? rolesOfUnit(unit).map((role) => ({ role, rank: unit === 'oz' ? 51 : 50 })) : []),
  ];
}

/** What a word in it hints at, if the contents agree. */
export function hintsOf(heading: string): CommonRole[] {
  const words = wordsOf(heading);
  if (isAboutSomethingElse(heading)) return [];
  const named = words.flatMap((word) => BY_PHRASE.get(word) ?? []);
  return TOLD_BY_A_WORD.filter((role) => named.some((meaning) => meaning.role === role));
}

export const isAboutSomethingElse = (heading: string): boolean =>
  Boolean(rateOf(heading)) || wordsOf(heading).some((word) => OTHER_THING.has(word));

export const knownHeadings = (cells: readonly string[]): number =>
  cells.filter((cell) => cell && !/^\d/.test(cell) && meaningsOf(cell).length > 0).length;
