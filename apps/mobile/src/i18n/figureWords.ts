import type { Measure } from '@farm/domain/costs/baselines';
import type { Item, Planting } from '@farm/domain/costs/items';
import { toEuros } from '@farm/domain/costs/money';
import type { Savings } from '@farm/domain/costs/savings';
import type { FigureName } from '@farm/domain/insights/comparison';
import type { Column } from '@farm/domain/insights/margins';
import type { PeriodChoice } from '@farm/domain/insights/periodChoice';
import type { InterventionType } from '@farm/domain/logbook/interventionTypes';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats, type Formats } from './formats';
import { cropName } from './names';

export const NO_FIGURE = '—';

type Write = (value: number | null) => string;

/** Figures and names as the cost screens write them. A `null` figure is a dash. */
export interface Wording extends Record<'cents' | 'kg' | 'litres' | 'area' | 'percent' | 'perKg', Write> {
  t: TFunction;
  formats: Formats;
  amount: Record<Measure, Write>;
  perM2: Record<Measure | 'kg', Write>;
  figure: Record<FigureName, Write>;
  /** Only whole numbers fit a table's cell once they are large. */
  column(column: Column, value: number | null, isWhole?: boolean): string;
  saved(measure: Measure, savings: Savings): string;
  period(choice: PeriodChoice): string;
  /** What an item is, when it is only a part of its entry. */
  share(item: Item): string | undefined;
  crop(planting: Planting): string;
  practice(practice: { type: InterventionType; product: string | null }): string;
}

export function dotted(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

const MAX_DECIMALS = 6;

// At least two significant digits: a field's rates per m² are tiny, and would all round to 0.
function decimalsFor(value: number): number {
  if (value >= 1000) return 0;
  return Math.min(MAX_DECIMALS, Math.max(2, 1 - Math.floor(Math.log10(value))));
}

const orDash =
  (write: (value: number) => string): Write =>
  (value) =>
    value === null ? NO_FIGURE : write(value);

function createWording(t: TFunction, formats: Formats): Wording {
  const number = (value: number): string => formats.number(value, decimalsFor(Math.abs(value)));
  const rateInEuros = (euros: number): string =>
    Number(euros.toFixed(decimalsFor(euros))) === Number(euros.toFixed(2))
      ? formats.money(euros)
      : t('insights.units.euros', { value: number(euros) });
  const perM2 = (write: (value: number) => string): Write =>
    orDash((value) => t('insights.units.perM2', { amount: write(value) }));
  const inKg = (value: number): string => `${number(value)} ${t('units.kg')}`;
  const kg = orDash((value) => (value < 0.1 ? formats.quantity(value, 'kg') : inKg(value)));
  const litres = orDash((value) => `${number(value)} ${t('units.l')}`);
  const perKg = orDash((euros) => t('insights.units.perKg', { amount: formats.money(euros) }));
  const percent = orDash((part) =>
    t('insights.units.percent', { value: formats.number(100 * part, part < 0.01 ? 1 : 0) }),
  );
  const amount = { cost: orDash(formats.money), water: litres };
  return {
    t,
    formats,
    kg,
    litres,
    perKg,
    cents: orDash((cents) => formats.money(toEuros(cents))),
    area: orDash((value) => formats.quantity(value, 'm2')),
    percent,
    amount,
    perM2: { cost: perM2(rateInEuros), water: perM2(litres), kg: perM2(inKg) },
    figure: {
      costPerKg: perKg,
      yieldKgPerM2: perM2(inKg),
      waterLPerM2: perM2(litres),
      fertiliserKgPerM2: perM2(inKg),
      treatmentsPerCrop: orDash((value) => formats.number(value, 1)),
    },
    column: (column, exact, isWhole) => {
      if (exact === null) return NO_FIGURE;
      const hasDecimals = !isWhole || (exact !== 0 && Math.abs(exact) < 1);
      const size = hasDecimals ? Math.abs(exact) : Math.round(Math.abs(exact));
      if (column === 'hours') return t('insights.units.hours', { value: formats.number(size) });
      if (column === 'harvest') return kg(size);
      const euros = hasDecimals
        ? formats.money(size)
        : t('insights.units.euros', { value: formats.number(size) });
      return exact <= -0.005 ? `−${euros}` : euros;
    },
    saved: (measure, { saved, missing }) => {
      if (missing === 'days') return t('insights.needDays');
      if (saved === null) return NO_FIGURE;
      return saved < 0
        ? t('insights.overBaseline', { amount: amount[measure](-saved) })
        : amount[measure](saved);
    },
    period: (choice) => (typeof choice === 'number' ? String(choice) : t(`insights.periods.${choice}`)),
    share: ({ share }) => (share < 1 ? t('insights.share', { percent: percent(share) }) : undefined),
    crop: ({ crop }) => cropName(crop, t),
    practice: ({ type, product }) => dotted(t(`types.${type}`), product),
  };
}

export function useWording(): Wording {
  const { t } = useTranslation();
  const formats = useFormats();
  return useMemo(() => createWording(t, formats), [t, formats]);
}
