import type { TFunction } from 'i18next';
import { fold } from '../input/fold';
import { tidy } from '../input/typedNumber';
import { speciesKey } from '../species';
import { translations } from '../texts/translations';
import type { InterventionType, Unit } from './interventionTypes';
import { jobOf, wholeOf } from './jobs';
import type { Crop, Intervention } from './records';
import type { Records } from './resources';

const METRIC = {
  g: { unit: 'kg', size: 0.001 },
  kg: { unit: 'kg', size: 1 },
  t: { unit: 'kg', size: 1000 },
  ml: { unit: 'l', size: 0.001 },
  l: { unit: 'l', size: 1 },
  m3: { unit: 'l', size: 1000 },
} as const;
type Metric = keyof typeof METRIC;

/** Those whose size only the grower knows. `drip` counts minutes. */
export const MEASURES = [
  'bunch',
  'head',
  'piece',
  'crate',
  'punnet',
  'can',
  'drip',
  'packet',
  'bag',
  'barrow',
] as const;
export type MeasureKey = (typeof MEASURES)[number];

const OTHER_WORDS: Partial<Record<Metric | MeasureKey, string[]>> = {
  g: ['gr', 'gram', 'gramme'],
  kg: ['kilo', 'kilogram', 'kilogramme'],
  t: ['tonne'],
  ml: ['millilitre', 'milliliter'],
  l: ['litre', 'liter'],
  piece: ['pc', 'each', 'ea', 'unit', 'unité'],
  crate: ['cagette', 'cageot'],
  can: ['watering can'],
  barrow: ['wheelbarrow'],
};

export const isMetric = (measure: string): measure is Metric => Object.keys(METRIC).includes(measure);
const isKey = (measure: string): measure is MeasureKey => (MEASURES as readonly string[]).includes(measure);

/** The same for a word however it is cased, and for its plural: "Boxes" and "box", "seaux" and "seau". */
export const measureStem = (word: string): string => fold(word).replace(/(..)[esx]+$/, '$1');

const spellings = (measure: Metric | MeasureKey): string[] => [
  measure,
  ...(OTHER_WORDS[measure] ?? []),
  ...Object.values(translations).flatMap(({ translation: { measures, units } }) =>
    isMetric(measure) ? units[measure] : [measures[`${measure}_one`], measures[`${measure}_other`]],
  ),
];

const byStem = new Map(
  [...(Object.keys(METRIC) as Metric[]), ...MEASURES].flatMap((measure) =>
    spellings(measure).map((word) => [measureStem(word), measure] as const),
  ),
);

/** The key that a word names in any language: "Bottes" is `bunch` and "kilos" is `kg`. */
export function findMeasure(word: string): Metric | MeasureKey | undefined {
  return byStem.get(measureStem(word));
}

/** A grower's own word stays as it was typed. */
export function measureName(measure: string, count: number, t: TFunction): string {
  if (isMetric(measure) || measure === 'seeds' || measure === 'plants') return t(`units.${measure}`);
  return isKey(measure) ? t(`measures.${measure}`, { count }) : measure;
}

/** How much of `unit` a metric measure is. Litres are no number of kg, and grams none of seeds. */
export function metricSize(measure: string, unit: Unit | null): number | undefined {
  return isMetric(measure) && METRIC[measure].unit === unit ? METRIC[measure].size : undefined;
}

export type Measured = Pick<Intervention, 'quantity' | 'unit'> &
  Partial<Pick<Intervention, 'count' | 'measure'>>;

/** Grams are worked out from the kg, which an edit that knows no measures may have changed alone. */
export function countOf({ quantity, unit, count, measure }: Measured): number | null {
  if (!count || !measure) return null;
  const size = metricSize(measure, unit);
  return size && quantity !== null ? tidy(quantity / size) : count;
}

/** Tells the entries that name only crops of these species, however each was typed. */
export function ofSpecies(
  crops: readonly Crop[],
  species: readonly string[],
): (entry: Pick<Intervention, 'cropIds'>) => boolean {
  const keys = new Set(species.map(speciesKey));
  const spelled = [...new Set(crops.map((crop) => crop.species))].filter((text) =>
    keys.has(speciesKey(text)),
  );
  const ids = new Set(crops.filter((crop) => spelled.includes(crop.species)).map((crop) => crop.id));
  return ({ cropIds }) => (cropIds.length === 0 ? keys.size === 0 : cropIds.every((id) => ids.has(id)));
}

/** Tells the entries of a product, however it was typed. Each spelling is folded once. */
export function withProduct(name: string): (entry: Pick<Intervention, 'product'>) => boolean {
  const matches = new Map<string | null, boolean>();
  return ({ product }) => {
    if (!matches.has(product)) matches.set(product, fold(product ?? '') === fold(name));
    return matches.get(product)!;
  };
}

/** What habits are remembered by. */
export interface Subject {
  type: InterventionType;
  species?: readonly string[];
  plotIds?: readonly string[];
  product?: string;
}

export type History = Pick<Records, 'crops' | 'interventions'>;

/** Tells earlier work of the same kind: on the same species, on the same plots for water, or with the same product. */
export function likeWork(
  crops: readonly Crop[],
  { type, species = [], plotIds = [], product = '' }: Subject,
): (entry: Intervention) => boolean {
  if (type === 'watering') return (entry) => entry.type === type && plotIds.includes(entry.plotId);
  if (type === 'harvest' || type === 'sowing') {
    const isOfSpecies = ofSpecies(crops, species);
    return (entry) => entry.type === type && isOfSpecies(entry);
  }
  const hasProduct = withProduct(product);
  return (entry) => entry.type === type && hasProduct(entry);
}

/** How much one of a measure was the last time, in the type's unit: 0.3 for a bunch of 300 g. */
export function lastMeasureSize(
  { crops, interventions }: History,
  subject: Subject,
  measure: string,
): number | undefined {
  const isSized = (entry: Intervention): boolean =>
    entry.measure === measure && entry.type === subject.type && Boolean(entry.count && entry.quantity);
  const isLike = likeWork(crops, subject);
  const last =
    interventions.find((entry) => isSized(entry) && isLike(entry)) ??
    // A can holds the same on any plot.
    (measure === 'can' ? interventions.find(isSized) : undefined);
  if (!last) return undefined;
  const job = jobOf(last, interventions);
  // The flow of a whole block's lines is not that of one bed's.
  const isSameGround = (plotIds: readonly string[] = []): boolean =>
    job.length === plotIds.length && job.every(({ plotId }) => plotIds.includes(plotId));
  if (measure === 'drip' && !isSameGround(subject.plotIds)) return undefined;
  const { quantity, count } = wholeOf(job);
  return quantity! / count!;
}
