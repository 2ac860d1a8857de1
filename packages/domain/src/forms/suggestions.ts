import { fold } from '../input/fold';
import type { InterventionType, Unit } from '../logbook/interventionTypes';
import type { Intervention } from '../logbook/records';

// Habits show in the latest entries, and the form opens as fast after ten seasons as after one.
const RECENT_ENTRIES = 1000;
const MAX_PRODUCTS = 4;

const recent = (entries: readonly Intervention[], type: InterventionType): Intervention[] =>
  entries.slice(0, RECENT_ENTRIES).filter((entry) => entry.type === type);

export function recentProducts(entries: readonly Intervention[], type: InterventionType): string[] {
  const products = new Map<string, string>();
  for (const { product } of recent(entries, type)) {
    if (product && !products.has(fold(product))) products.set(fold(product), product);
    if (products.size === MAX_PRODUCTS) break;
  }
  return [...products.values()];
}

/** What one unit cost the last time that this product, or none, was used for this type of work. */
export function lastUnitPrice(
  entries: readonly Intervention[],
  type: InterventionType,
  product: string,
  unit: Unit,
): number | undefined {
  const wanted = fold(product);
  const last = recent(entries, type).find(
    (entry) => entry.costEur && entry.quantity && entry.unit === unit && fold(entry.product ?? '') === wanted,
  );
  return last?.costEur && last.quantity ? last.costEur / last.quantity : undefined;
}
