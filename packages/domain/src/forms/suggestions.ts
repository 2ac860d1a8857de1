import { fold } from '../input/fold';
import { TYPE_RULES, type InterventionType } from '../logbook/interventionTypes';
import { jobOf, wholeOf } from '../logbook/jobs';
import { withProduct } from '../logbook/measures';
import type { Intervention } from '../logbook/records';

const MAX_PRODUCTS = 4;

export function recentProducts(entries: readonly Intervention[], type: InterventionType): string[] {
  const spellings = new Set<string>();
  for (const entry of entries) if (entry.product && entry.type === type) spellings.add(entry.product);
  const products = new Map<string, string>();
  for (const product of spellings) {
    if (!products.has(fold(product))) products.set(fold(product), product);
    if (products.size === MAX_PRODUCTS) break;
  }
  return [...products.values()];
}

/** The type's units, then the measures that the grower has used, latest first, then the other usual ones. */
export function measuresFor(entries: readonly Intervention[], type: InterventionType): string[] {
  const { units, measures } = TYPE_RULES[type];
  const used = entries.flatMap((entry) => (entry.type === type && entry.measure) || []);
  return [...new Set([...units, ...used, ...measures])];
}

/** What one of a unit or measure cost the last time that this product, or none, was used for this type of work. */
export function lastUnitPrice(
  entries: readonly Intervention[],
  type: InterventionType,
  product: string,
  per: string,
): number | undefined {
  const amountOf = ({ unit, quantity, measure, count }: Intervention): number =>
    (unit === per && quantity) || (measure === per && count) || 0;
  const hasProduct = withProduct(product);
  const last = entries.find(
    (entry) => entry.type === type && entry.costEur && amountOf(entry) && hasProduct(entry),
  );
  const whole = last && wholeOf(jobOf(last, entries));
  return whole && (whole.costEur ?? 0) / amountOf(whole);
}
