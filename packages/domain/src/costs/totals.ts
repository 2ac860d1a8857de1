import type { Item } from './items';
import { eurosPerKg, toCents } from './money';
import { sumOf } from './sums';

/** What some items add up to, with the items themselves, newest first. */
export interface Totals {
  items: readonly Item[];
  costCents: number;
  /** False when every cost was left blank: the cost is then unknown, not nil. */
  hasCost: boolean;
  labourMin: number;
  harvestKg: number;
  waterL: number;
  fertiliserKg: number;
  treatments: number;
}

export function totalsOf(items: readonly Item[]): Totals {
  let costCents = 0;
  let hasCost = false;
  let labourMin = 0;
  let harvestKg = 0;
  let waterL = 0;
  let fertiliserKg = 0;
  let treatments = 0;
  for (const item of items) {
    if (item.costCents !== null) {
      costCents += item.costCents;
      hasCost = true;
    }
    labourMin += item.labourMin;
    const { type } = item;
    if (type === 'watering') waterL += item.quantity;
    else if (type === 'harvest') harvestKg += item.quantity;
    else if (type === 'fertilising') fertiliserKg += item.quantity;
    else if (type === 'treatment') treatments += 1;
  }
  return { items, costCents, hasCost, labourMin, harvestKg, waterL, fertiliserKg, treatments };
}

export type Output = Pick<Totals, 'costCents' | 'labourMin' | 'harvestKg'>;

/** Several crops taken as one. */
export function pooled(outputs: readonly Output[]): Output {
  return {
    costCents: sumOf(outputs, (output) => output.costCents),
    labourMin: sumOf(outputs, (output) => output.labourMin),
    harvestKg: sumOf(outputs, (output) => output.harvestKg),
  };
}

export function costPerKg({ costCents, harvestKg }: Output): number | null {
  return eurosPerKg(costCents, harvestKg);
}

export function labourCents({ labourMin }: Output, hourlyRateEur: number): number {
  return Math.round((toCents(hourlyRateEur) * labourMin) / 60);
}

export function costPerKgWithLabour(output: Output, hourlyRateEur: number): number | null {
  return eurosPerKg(output.costCents + labourCents(output, hourlyRateEur), output.harvestKg);
}
