import type { Item } from './items';
import { eurosPerKg, toCents } from './money';
import { knownSumOf, sumOf } from './sums';

/** What some items add up to, with the items themselves, newest first. What is `null` is unknown, not nil. */
export interface Totals {
  items: readonly Item[];
  /** `null` when every cost was left blank. */
  costCents: number | null;
  /** `null` when no harvest has a value. */
  valueCents: number | null;
  labourMin: number;
  harvestKg: number;
  waterL: number;
  /** `null` when there were feeds, and none had a weight. */
  fertiliserKg: number | null;
  treatments: number;
}

const NOTHING: Totals = {
  items: [],
  costCents: null,
  valueCents: null,
  labourMin: 0,
  harvestKg: 0,
  waterL: 0,
  fertiliserKg: 0,
  treatments: 0,
};

/** Adds from the oldest item on, so that starting from the totals of the `older` ones changes no digit. */
export function totalsOf(items: readonly Item[], older = NOTHING): Totals {
  let { costCents, valueCents, labourMin, harvestKg, waterL, fertiliserKg, treatments } = older;
  for (let at = items.length - older.items.length - 1; at >= 0; at--) {
    const item = items[at] as Item;
    if (item.costCents !== null) costCents = (costCents ?? 0) + item.costCents;
    if (item.valueCents !== null) valueCents = (valueCents ?? 0) + item.valueCents;
    labourMin += item.labourMin;
    const { type } = item;
    if (type === 'watering') waterL += item.quantity;
    else if (type === 'harvest') harvestKg += item.quantity;
    else if (type === 'fertilising') fertiliserKg = (fertiliserKg ?? 0) + item.quantity || null;
    else if (type === 'treatment') treatments += 1;
  }
  return { items, costCents, valueCents, labourMin, harvestKg, waterL, fertiliserKg, treatments };
}

export type Output = Pick<Totals, 'costCents' | 'labourMin' | 'harvestKg'>;

export const hasCost = ({ costCents }: Pick<Output, 'costCents'>): boolean => costCents !== null;

/** Several crops taken as one. Those with no cost are left out, since their kilos would look free. */
export function pooled(outputs: readonly Output[]): Output {
  const costed = outputs.filter(hasCost);
  return {
    costCents: knownSumOf(costed, (output) => output.costCents),
    labourMin: sumOf(costed, (output) => output.labourMin),
    harvestKg: sumOf(costed, (output) => output.harvestKg),
  };
}

export function costPerKg({ costCents, harvestKg }: Output): number | null {
  return costCents === null ? null : eurosPerKg(costCents, harvestKg);
}

export function labourCents({ labourMin }: Pick<Output, 'labourMin'>, hourlyRateEur: number): number {
  return Math.round((toCents(hourlyRateEur) * labourMin) / 60);
}

export function costPerKgWithLabour(output: Output, hourlyRateEur: number): number | null {
  if (output.costCents === null) return null;
  return eurosPerKg(output.costCents + labourCents(output, hourlyRateEur), output.harvestKg);
}
