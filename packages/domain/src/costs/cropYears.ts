import { itemsIn, yearsOf } from './periods';
import { totalsOf, type Totals } from './totals';

export interface YearTotals extends Totals {
  year: number;
}

/** A crop's totals for each year with entries, newest first. Empty unless its harvests span years. */
export function totalsByYear({ items }: Totals, timeZone?: string): YearTotals[] {
  const years = yearsOf(items, timeZone)
    .map((period) => ({ year: period.year, ...totalsOf(itemsIn(items, period)) }))
    .filter((year) => year.items.length > 0);
  return years.filter((year) => year.harvestKg > 0).length > 1 ? years : [];
}
