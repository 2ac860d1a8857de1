import { countOf, measureName, metricSize, type Measured } from '@farm/domain/logbook/measures';
import type { Intervention } from '@farm/domain/logbook/records';
import type { TFunction } from 'i18next';
import type { Formats } from './formats';
import { jobPlace } from './jobWords';

/** As it was typed: "12 kg", "750 g", "40 bunches · 12 kg". Empty when there is no amount. */
export function amountWords(amount: Measured, t: TFunction, formats: Formats): string {
  const { quantity, unit, measure } = amount;
  const count = countOf(amount);
  const stored = quantity !== null && unit ? formats.quantity(quantity, unit) : '';
  if (!count || !measure) return stored;
  const counted = t('units.quantity', {
    value: formats.number(count, 3),
    unit: measureName(measure, count, t),
  });
  // Two amounts may need two lines, and the unit must not stand alone on the second.
  return stored && !metricSize(measure, unit) ? `${counted} · ${stored.replace(' ', '\u00a0')}` : counted;
}

export function entryTitle(
  entry: Measured & Pick<Intervention, 'type'>,
  t: TFunction,
  formats: Formats,
): string {
  return [t(`types.${entry.type}`), amountWords(entry, t, formats)].filter(Boolean).join(' · ');
}

export function entryPlace(entry: Intervention, view: Parameters<typeof jobPlace>[1], t: TFunction): string {
  return jobPlace([entry], view, t);
}
