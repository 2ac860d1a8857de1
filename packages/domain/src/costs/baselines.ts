import type { InterventionType } from '../logbook/interventionTypes';
import type { Baseline } from '../logbook/records';
import { speciesKey } from '../species';
import type { Item } from './items';
import type { Ledger } from './ledger';
import { toEuros } from './money';
import { daysFrom, itemsIn, type Clock, type Period } from './periods';

export const BASELINE_DAYS = 30;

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

const isMeasured = (type: InterventionType, measure: Measure): boolean =>
  measure === 'cost' || type === 'watering';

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

function measured(sample: readonly Item[], measure: Measure): Omit<AutomaticRate, 'days' | 'applies'> {
  const { usedBy } = MEASURES[measure];
  const items: Item[] = [];
  let [used, areaM2] = [0, 0];
  for (const item of sample) {
    const amount = usedBy(item);
    if (amount === null) continue;
    items.push(item);
    used += amount;
    areaM2 += item.areaM2;
  }
  return { perM2: used / areaM2, used, areaM2, items };
}

function automaticRates({ items, bySpecies }: Ledger, measure: Measure, clock: Clock): ByPair<Rate> {
  const rates: ByPair<Rate> = new Map();
  const earliest = items[items.length - 1];
  if (!earliest) return rates;
  const { usedBy } = MEASURES[measure];
  const tells = (item: Item): boolean => usedBy(item) !== null;
  const now = new Date(clock.now).toISOString();
  const firstDays = daysFrom(earliest.entry.at, BASELINE_DAYS, clock.timeZone);
  for (const [species, byType] of bySpecies)
    for (const [type, ofPair] of byType) {
      const at = isMeasured(type, measure) && ofPair.findLast(tells)?.entry.at;
      if (!at) continue;
      const days = at < firstDays.to ? firstDays : daysFrom(at, BASELINE_DAYS, clock.timeZone);
      const automatic = { ...measured(itemsIn(ofPair, days), measure), days, applies: days.to <= now };
      const perM2 = automatic.applies ? automatic.perM2 : null;
      ofSpecies(rates, species)[type] = { species, type, automatic, manualPerM2: null, perM2 };
    }
  return rates;
}

export function baselineRates(ledger: Ledger, measure: Measure, clock: Clock): ByPair<Rate> {
  const { field } = MEASURES[measure];
  const rates = automaticRates(ledger, measure, clock);
  for (const baseline of [...ledger.records.baselines].sort(byLastEdit)) {
    const { type, [field]: perM2 } = baseline;
    if (perM2 === null || !isMeasured(type, measure)) continue;
    const species = speciesKey(baseline.cropSpecies);
    const types = ofSpecies(rates, species);
    const { automatic = null, manualPerM2 = null } = types[type] ?? {};
    if (manualPerM2 === null) types[type] = { species, type, automatic, manualPerM2: perM2, perM2 };
  }
  return rates;
}
