import type { MoneyField } from '@farm/domain/costs/blanks';
import type { Item } from '@farm/domain/costs/items';
import type { CropTotals, Ledger } from '@farm/domain/costs/ledger';
import type { Clock, Period } from '@farm/domain/costs/periods';
import { costPerKg } from '@farm/domain/costs/totals';
import type { FiguresBySpecies } from '@farm/domain/insights/comparison';
import type { PeriodFigures } from '@farm/domain/insights/periodFigures';
import type { AmountProps } from '@/components/figures/parts';
import type { Wording } from '@/i18n/figureWords';

export interface Term {
  sign?: '+' | '−' | '×' | '÷';
  label: string;
  value: string;
}

export interface LineAmount extends AmountProps {
  /** The arithmetic that gives it. */
  working?: string;
}

/** A line's amount is worded only when it scrolls into view. */
export type Line = { heading: string } | (({ item: Item } | { crop: CropTotals }) & { amount(): LineAmount });

/** A figure with the sum and the entries behind it. */
export interface Breakdown {
  title: string;
  /** What it covers: a period, a crop, a species. */
  scope: string;
  value: string;
  terms: Term[];
  note?: string;
  /** The items whose blank costs or values would change it. */
  blanks?: Partial<Record<MoneyField, readonly Item[]>>;
  lines: Line[];
}

export interface Context {
  ledger: Ledger;
  clock: Clock;
  period: Period;
  periodName: string;
  figures(): PeriodFigures;
  medians: FiguresBySpecies;
  hourlyRateEur: number | null;
  words: Wording;
  nameOf(species: string): string;
}

export function section(heading: string, lines: Line[]): Line[] {
  return lines.length > 0 ? [{ heading }, ...lines] : [];
}

export function itemLines(items: readonly Item[], write: (item: Item) => string, words: Wording): Line[] {
  return items.map((item) => ({ item, amount: () => ({ value: write(item), note: words.share(item) }) }));
}

export function cropLines<Crop extends CropTotals>(
  crops: readonly Crop[],
  amountOf: (crop: Crop) => LineAmount,
): Line[] {
  return crops.map((crop) => ({ crop, amount: () => amountOf(crop) }));
}

export function costLines(items: readonly Item[], words: Wording): Line[] {
  const costed = items.filter((item) => item.costCents !== null);
  return section(
    words.t('breakdown.costs'),
    itemLines(costed, (item) => words.cents(item.costCents), words),
  );
}

export function harvestLines(items: readonly Item[], words: Wording): Line[] {
  const harvests = items.filter((item) => item.type === 'harvest');
  return section(
    words.t('breakdown.harvests'),
    itemLines(harvests, (item) => words.kg(item.quantity), words),
  );
}

export function perKgAmount(crop: CropTotals, words: Wording): LineAmount {
  return {
    value: words.perKg(costPerKg(crop)),
    working: `${words.cents(crop.costCents)} ÷ ${words.kg(crop.harvestKg)}`,
  };
}
