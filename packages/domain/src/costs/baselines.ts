import type { InterventionType } from '../logbook/interventionTypes';
import type { Baseline } from '../logbook/records';
import type { Records } from '../logbook/resources';
import { speciesKey } from '../species';
import { changedHeads } from './changedHeads';
import type { Item, Plantings } from './items';
import { ledgerOf, type Entries, type Ledger } from './ledger';
import { toEuros } from './money';
import { daysFrom, type Clock, type Period } from './periods';
import { sumOf } from './sums';

export const BASELINE_DAYS = 30;

export type CostRecords = Entries & Pick<Records, 'baselines'>;

/** Euros or litres: baselines and savings work alike for both. */
export type Measure = 'cost' | 'water';

interface MeasureRules {
  /** `null` for an item that says nothing about this measure. */
  usedBy(item: Item): number | null;
  field: 'costPerM2' | 'waterLPerM2';
}

export const MEASURES: Record<Measure, MeasureRules> = {
  cost: { usedBy: ({ costCents }) => (costCents === null ? null : toEuros(costCents)), field: 'costPerM2' },
  water: { usedBy: (item) => (item.type === 'watering' ? item.quantity : null), field: 'waterLPerM2' },
};

export interface AutomaticRate {
  perM2: number;
  used: number;
  areaM2: number;
  /** The 30 days that it is measured over. It applies from their end. */
  days: Period;
  applies: boolean;
  items: readonly Item[];
}

/** One measure's baseline for one species and type. */
export interface Rate {
  species: string;
  type: InterventionType;
  automatic: AutomaticRate | null;
  manualPerM2: number | null;
  /** What savings are counted against, or `null` while there is nothing yet. */
  perM2: number | null;
}

export type ByPair<T> = Map<string, Partial<Record<InterventionType, T>>>;

function ofSpecies<T>(pairs: ByPair<T>, species: string): Partial<Record<InterventionType, T>> {
  let types = pairs.get(species);
  if (!types) pairs.set(species, (types = {}));
  return types;
}

export function listPairs<T>(pairs: ByPair<T>): T[] {
  return [...pairs.values()].flatMap((types) => Object.values(types));
}

type Sample = Pick<Rate, 'species' | 'type'> & { days: Period; items: Item[] };

function firstSamples(items: readonly Item[], measure: Measure, timeZone?: string): ByPair<Sample> {
  const earliest = items[items.length - 1];
  if (!earliest) return new Map();
  const { usedBy } = MEASURES[measure];
  const firstDays = daysFrom(earliest.entry.at, BASELINE_DAYS, timeZone);
  const samples: ByPair<Sample> = new Map();
  for (let index = items.length - 1; index >= 0; index--) {
    const item = items[index] as Item;
    if (!item.planting || usedBy(item) === null) continue;
    const { species } = item.planting;
    const { type } = item;
    const { at } = item.entry;
    const sample = (ofSpecies(samples, species)[type] ??= {
      species,
      type,
      days: at < firstDays.to ? firstDays : daysFrom(at, BASELINE_DAYS, timeZone),
      items: [],
    });
    if (at < sample.days.to) sample.items.push(item);
  }
  for (const sample of listPairs(samples)) sample.items.reverse();
  return samples;
}

type Found = { items: readonly Item[]; samples: ByPair<Sample> };

/** Whether all that has changed lies after its pair's 30 days, as most saves do. */
function stillHolds({ items: before, samples }: Found, items: readonly Item[], measure: Measure): boolean {
  if (before === items) return true;
  const [gone, added] = changedHeads(before, items);
  const isLater = (item: Item): boolean => {
    if (!item.planting || MEASURES[measure].usedBy(item) === null) return true;
    const sample = samples.get(item.planting.species)?.[item.type];
    return sample !== undefined && item.entry.at >= sample.days.to;
  };
  return gone.length < before.length && gone.every(isLater) && added.every(isLater);
}

// Finding them reads the whole logbook, and they are the same for every period.
const lastFound = new WeakMap<Plantings, Record<string, Found>>();

function samplesOf({ plantings, items }: Ledger, measure: Measure, timeZone?: string): Sample[] {
  const known = lastFound.get(plantings) ?? {};
  const key = `${measure} ${timeZone}`;
  const last = known[key];
  const samples =
    last && stillHolds(last, items, measure) ? last.samples : firstSamples(items, measure, timeZone);
  lastFound.set(plantings, { ...known, [key]: { items, samples } });
  return listPairs(samples);
}

/** The stored baselines of a pair. Two offline phones can each have made one. */
export function manualBaselines(
  baselines: readonly Baseline[],
  pair: Pick<Rate, 'species' | 'type'>,
): Baseline[] {
  return baselines
    .filter(({ cropSpecies, type }) => type === pair.type && speciesKey(cropSpecies) === pair.species)
    .sort(byLastEdit);
}

function byLastEdit(a: Baseline, b: Baseline): number {
  return b.updatedAt + b.id > a.updatedAt + a.id ? 1 : -1;
}

export function baselineRates(records: CostRecords, measure: Measure, clock: Clock): ByPair<Rate> {
  const { usedBy, field } = MEASURES[measure];
  const now = new Date(clock.now).toISOString();
  const rates: ByPair<Rate> = new Map();
  for (const { species, type, days, items } of samplesOf(ledgerOf(records), measure, clock.timeZone)) {
    const used = sumOf(items, (item) => usedBy(item) ?? 0);
    const areaM2 = sumOf(items, (item) => item.areaM2);
    const applies = days.to <= now;
    const automatic = { perM2: used / areaM2, used, areaM2, days, applies, items };
    const perM2 = applies ? automatic.perM2 : null;
    ofSpecies(rates, species)[type] = { species, type, automatic, manualPerM2: null, perM2 };
  }
  for (const baseline of [...records.baselines].sort(byLastEdit)) {
    const { type, [field]: perM2 } = baseline;
    if (perM2 === null || (measure === 'water' && type !== 'watering')) continue;
    const species = speciesKey(baseline.cropSpecies);
    const types = ofSpecies(rates, species);
    const { automatic = null, manualPerM2 = null } = types[type] ?? {};
    if (manualPerM2 === null) types[type] = { species, type, automatic, manualPerM2: perM2, perM2 };
  }
  return rates;
}
