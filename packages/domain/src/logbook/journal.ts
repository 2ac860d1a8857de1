import type { TFunction } from 'i18next';
import { itemsOf, plantingsOf } from '../costs/items';
import { toCents, toEuros } from '../costs/money';
import { sumOf } from '../costs/sums';
import { fold } from '../input/fold';
import { findSpecies, speciesName } from '../species';
import { INTERVENTION_TYPES, type InterventionType } from './interventionTypes';
import type { Intervention } from './records';
import type { Records } from './resources';

export interface JournalFilter {
  search: string;
  type?: InterventionType;
  plotId?: string;
  cropId?: string;
}

export interface FilteredJournal {
  entries: Intervention[];
  /** With a crop chosen, only that crop's share, as on its own screen. */
  costEur: number;
}

// Records are immutable, so each is folded once, however many letters are typed.
const foldedTexts = new WeakMap<Intervention, string>();

function ownText(entry: Intervention): string {
  if (!entry.product && !entry.notes) return '';
  let text = foldedTexts.get(entry);
  if (text === undefined)
    foldedTexts.set(entry, (text = fold(`${entry.product ?? ''} ${entry.notes ?? ''}`)));
  return text;
}

type Test = (entry: Intervention) => boolean;

/** Every word must be in the entry's product or notes, or in the name of its type, plot or a crop. */
function wordTests(search: string, { plots, crops }: Records, t: TFunction): Test[] {
  const words = fold(search).split(' ').filter(Boolean);
  if (words.length === 0) return [];
  // Ten seasons have hundreds of crops, but few species. What was typed is searched too, unless it is a key.
  const species = new Map(
    [...new Set(crops.map((crop) => crop.species))].map((text) => [
      text,
      `${speciesName(text, t)} ${findSpecies(text)?.key === text ? '' : text}`,
    ]),
  );
  const names = [
    ...INTERVENTION_TYPES.map((type) => [type, t(`types.${type}`)] as const),
    ...plots.map((plot) => [plot.id, plot.name] as const),
    ...crops.map((crop) => [crop.id, `${species.get(crop.species)} ${crop.variety ?? ''}`] as const),
  ].map(([key, name]) => [key, fold(name)] as const);
  return words.map((word) => {
    const named = new Set(names.filter(([, name]) => name.includes(word)).map(([key]) => key));
    return (entry) =>
      named.has(entry.type) ||
      named.has(entry.plotId) ||
      entry.cropIds.some((id) => named.has(id)) ||
      ownText(entry).includes(word);
  });
}

export function isFiltering({ search, type, plotId, cropId }: JournalFilter): boolean {
  return Boolean(search.trim() || type || plotId || cropId);
}

export function filterJournal(
  records: Records,
  { search, type, plotId, cropId }: JournalFilter,
  t: TFunction,
): FilteredJournal {
  const tests = wordTests(search, records, t);
  const entries = records.interventions.filter(
    (entry) =>
      (!type || entry.type === type) &&
      (!plotId || entry.plotId === plotId) &&
      (!cropId || entry.cropIds.includes(cropId)) &&
      tests.every((test) => test(entry)),
  );
  const plantings = cropId ? plantingsOf(records) : undefined;
  const centsOf = (entry: Intervention): number =>
    plantings
      ? (itemsOf(entry, plantings).find((item) => item.planting?.id === cropId)?.costCents ?? 0)
      : toCents(entry.costEur ?? 0);
  return { entries, costEur: toEuros(sumOf(entries, centsOf)) };
}
