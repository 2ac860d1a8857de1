import { itemsIn, monthsOf, yearsOf } from '../costs/periods';
import { sumOf } from '../costs/sums';
import type { PeriodFigures } from './periodFigures';

// Twelve months that start in mid-month touch thirteen.
const MAX_MONTHS = 13;

export interface CostOverTime {
  step: 'month' | 'year';
  /** Oldest first. `cents` has one amount for each of `costByType`. */
  steps: { from: string; cents: number[] }[];
}

export function costOverTime({ totals, costByType }: PeriodFigures, timeZone?: string): CostOverTime {
  const months = monthsOf(totals.items, timeZone);
  const step = months.length > MAX_MONTHS ? 'year' : 'month';
  const periods = step === 'year' ? yearsOf(totals.items, timeZone) : months;
  const steps = periods.reverse().map((period) => ({
    from: period.from,
    cents: costByType.map(({ items }) => sumOf(itemsIn(items, period), (item) => item.costCents ?? 0)),
  }));
  return { step, steps };
}
