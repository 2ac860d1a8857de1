import type { Item, Work } from './items';

export const MONEY_FIELDS = ['valueEur', 'costEur'] as const;
export type MoneyField = (typeof MONEY_FIELDS)[number];

/** Picking, weeding and a note use nothing that is bought. Water is often free. */
function usesSupplies({ type, product }: Work, isWaterPaid: boolean): boolean {
  if (type === 'watering') return isWaterPaid;
  return type === 'upkeep' ? product !== null : type !== 'harvest';
}

/** The entries that ought to have a cost, or a value, and have none. One entry stands for a whole job. */
export function blanksIn(items: readonly Item[], field: MoneyField): Work[] {
  const isWaterPaid = field === 'costEur' && items.some((item) => item.type === 'watering' && item.costCents);
  const blanks = new Map<string, Work>();
  for (const { entry } of items) {
    if (entry[field] !== null) continue;
    if (field === 'valueEur' ? entry.type === 'harvest' : usesSupplies(entry, isWaterPaid))
      blanks.set(entry.jobId ?? entry.id, entry);
  }
  return [...blanks.values()];
}
