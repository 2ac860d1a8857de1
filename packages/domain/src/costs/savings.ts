import { BASELINE_DAYS, baselineRates, listPairs, MEASURES, type Measure } from './baselines';
import type { Item } from './items';
import type { Ledger } from './ledger';
import { daysFrom, itemsIn, type Clock, type Period } from './periods';

export interface SavingLine {
  item: Item;
  baselinePerM2: number;
  expected: number;
  used: number;
}

/** Thirty days, entries with a cost or litres, such entries that name a crop, or both of the last two. */
export type Missing = 'days' | 'amounts' | 'crops' | 'both';

/** In euros or in litres. */
export interface Savings {
  /** To two decimals. Negative is over the baseline; `null` means that the grower has no baseline yet. */
  saved: number | null;
  /** What a first baseline still needs. `null` once there is one. */
  missing: Missing | null;
  expected: number;
  used: number;
  /** One for each item that has a baseline. Only what explains the sum needs them. */
  lines(): SavingLine[];
  withoutBaseline: readonly Item[];
  /** When the next automatic baseline starts to apply. */
  nextBaselineAt: string | null;
}

/** For a logbook in which no baseline is being measured. */
function whatIsMissing({ items }: Ledger, measure: Measure, clock: Clock): Missing {
  const began = items[items.length - 1]?.entry.at;
  if (!began || Date.parse(daysFrom(began, BASELINE_DAYS, clock.timeZone).to) > clock.now) return 'days';
  if (items.some((item) => MEASURES[measure].usedBy(item) !== null)) return 'crops';
  return items.some((item) => item.planting) ? 'amounts' : 'both';
}

export function savingsOver(ledger: Ledger, measure: Measure, period: Period, clock: Clock): Savings {
  const { usedBy } = MEASURES[measure];
  const rates = baselineRates(ledger, measure, clock);
  const rateOf = ({ planting, type }: Item): number | null =>
    (planting && rates.get(planting.species)?.[type]?.perM2) ?? null;
  const items = itemsIn(ledger.items, period);
  const withoutBaseline: Item[] = [];
  let expected = 0;
  let used = 0;
  for (const item of items) {
    const amount = usedBy(item);
    if (amount === null) continue;
    const baselinePerM2 = rateOf(item);
    if (baselinePerM2 === null) {
      withoutBaseline.push(item);
      continue;
    }
    expected += baselinePerM2 * item.areaM2;
    used += amount;
  }
  const pairs = listPairs(rates);
  const awaited = pairs.flatMap(({ perM2, automatic }) =>
    perM2 === null && automatic ? [automatic.days.to] : [],
  );
  // Adding 0 turns the -0 of a rounded-away loss into 0.
  const saved = pairs.length > awaited.length ? Math.round((expected - used) * 100) / 100 + 0 : null;
  const lines = (): SavingLine[] =>
    items.flatMap((item) => {
      const [baselinePerM2, used] = [rateOf(item), usedBy(item)];
      if (baselinePerM2 === null || used === null) return [];
      return { item, baselinePerM2, expected: baselinePerM2 * item.areaM2, used };
    });
  const nextBaselineAt = awaited.sort()[0] ?? null;
  const missing = saved !== null ? null : nextBaselineAt ? 'days' : whatIsMissing(ledger, measure, clock);
  return { saved, missing, expected, used, lines, withoutBaseline, nextBaselineAt };
}
