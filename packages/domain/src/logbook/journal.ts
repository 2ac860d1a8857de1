import type { TFunction } from 'i18next';
import { itemsOf, plantingsOf } from '../costs/items';
import { toEuros } from '../costs/money';
import { sumOf } from '../costs/sums';
import { fold } from '../input/fold';
import { findSpecies } from '../species';
import { translations } from '../texts/translations';
import { INTERVENTION_TYPES, type InterventionType } from './interventionTypes';
import { workIdOf } from './workId';
import { countWhole, type Counted } from './journalRows';
import { measureName } from './measures';
import type { Intervention } from './records';
import type { Records } from './resources';

export interface JournalFilter {
  search: string;
  type?: InterventionType;
  plotIds?: readonly string[];
  cropId?: string;
}

export interface FilteredJournal {
  entries: Intervention[];
  /** A job counts as one. */
  count: number;
  /** With a crop chosen, only that crop's share, as on its own screen. */
  counted: Counted;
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

/** A name picked from the list is stored as a key, whichever language it was typed in. */
function speciesNames(text: string): string {
  const key = findSpecies(text)?.key;
  const names = key ? Object.values(translations).map(({ translation }) => translation.species[key]) : [];
  return [text, ...names].join(' ');
}

function measureTest(word: string, t: TFunction): (measure: string) => boolean {
  const answers = new Map<string, boolean>();
  const isNamed = (measure: string): boolean =>
    [1, 2].some((count) => fold(measureName(measure, count, t)).includes(word));
  return (measure) => {
    if (!answers.has(measure)) answers.set(measure, isNamed(measure));
    return answers.get(measure) === true;
  };
}

/** Every word must be in the entry's product, notes or measure, or in the name of its type, plot, block or a crop. */
function wordTests(search: string, { plots, crops }: Records, t: TFunction): Test[] {
  const words = fold(search).split(' ').filter(Boolean);
  if (words.length === 0) return [];
  // Ten seasons have hundreds of crops, but few species.
  const species = new Map(
    [...new Set(crops.map((crop) => crop.species))].map((text) => [text, speciesNames(text)]),
  );
  const names = [
    ...INTERVENTION_TYPES.map((type) => [type, t(`types.${type}`)] as const),
    ...plots.map((plot) => [plot.id, `${plot.name} ${plot.block ?? ''}`] as const),
    ...crops.map((crop) => [crop.id, `${species.get(crop.species)} ${crop.variety ?? ''}`] as const),
  ].map(([key, name]) => [key, fold(name)] as const);
  return words.map((word) => {
    const named = new Set(names.filter(([, name]) => name.includes(word)).map(([key]) => key));
    const namesMeasure = measureTest(word, t);
    return (entry) =>
      named.has(entry.type) ||
      named.has(entry.plotId) ||
      entry.cropIds.some((id) => named.has(id)) ||
      (entry.measure ? namesMeasure(entry.measure) : false) ||
      ownText(entry).includes(word);
  });
}

export function isFiltering({ search, type, plotIds, cropId }: JournalFilter): boolean {
  return Boolean(search.trim() || type || plotIds || cropId);
}

type Ids = Pick<ReadonlySet<string>, 'has'>;

/** The filter without the plots and the crop that have been deleted: the same object, if none has. */
export function withoutDeleted(filter: JournalFilter, plots: Ids, crops: Ids): JournalFilter {
  const plotIds = filter.plotIds?.filter((id) => plots.has(id));
  const cropId = filter.cropId && crops.has(filter.cropId) ? filter.cropId : undefined;
  if (plotIds?.length === filter.plotIds?.length && cropId === filter.cropId) return filter;
  return { ...filter, plotIds: plotIds?.length ? plotIds : undefined, cropId };
}

function countShare(records: Records, cropId: string): Counted {
  const plantings = plantingsOf(records);
  return (entry) =>
    itemsOf(entry, plantings).find((item) => item.planting?.id === cropId) ?? {
      quantity: 0,
      costCents: null,
    };
}

export function filterJournal(
  records: Records,
  { search, type, plotIds, cropId }: JournalFilter,
  t: TFunction,
): FilteredJournal {
  const tests = wordTests(search, records, t);
  const plots = plotIds && new Set(plotIds);
  const entries = records.interventions.filter(
    (entry) =>
      (!type || entry.type === type) &&
      (!plots || plots.has(entry.plotId)) &&
      (!cropId || entry.cropIds.includes(cropId)) &&
      tests.every((test) => test(entry)),
  );
  const counted = cropId ? countShare(records, cropId) : countWhole;
  return {
    entries,
    count: new Set(entries.map(workIdOf)).size,
    counted,
    costEur: toEuros(sumOf(entries, (entry) => counted(entry).costCents ?? 0)),
  };
}
