import { format } from 'date-fns/format';
import type { TFunction } from 'i18next';
import { localDate } from '../costs/periods';
import { measureName } from '../logbook/measures';
import { speciesName } from '../species';
import type { en } from '../texts/en';
import type { Language } from '../texts/translations';
import { dosePerHectare, gapsOf, type Use } from './uses';

export interface RegisterSettings {
  t: TFunction;
  language: Language;
  timeZone?: string;
  /** The period's first and last day. */
  days: readonly [string, string];
  /** The device does not have the whole logbook yet. */
  isPartial?: boolean;
}

export type Column = keyof typeof en.register.columns;

export function gapWords(use: Use, t: TFunction): string {
  return gapsOf(use)
    .map((gap) => t(`register.gaps.${gap}`))
    .join(', ');
}

/** All that the sheet and the page can say of a use. */
export function cellsOf(use: Use, { t, timeZone }: RegisterSettings): Record<Column, string | number | null> {
  const { entry, plot, crop, amount, share } = use;
  const at = localDate(entry.at, timeZone);
  const unit = amount && t(`units.${amount.unit}`);
  const counted = entry.count && entry.count * share;
  return {
    date: format(at, 'yyyy-MM-dd'),
    time: format(at, 'HH:mm'),
    type: t(`types.${entry.type}`),
    product: entry.product,
    authorisationNumber: entry.authorisationNumber,
    amount: amount?.value ?? counted,
    unit: unit ?? (entry.measure && counted ? measureName(entry.measure, counted, t) : null),
    dose: dosePerHectare(use),
    doseUnit: unit && t('register.perHectare', { amount: unit }),
    plot: plot.name,
    plotType: t(`plotTypes.${plot.type}`),
    latitude: plot.centerLat,
    longitude: plot.centerLon,
    hectares: use.hectares,
    crop: crop && speciesName(crop.species, t),
    variety: crop && crop.variety,
    eppoCode: use.eppoCode,
    growthStage: entry.growthStage,
    target: entry.target,
    waitDays: entry.waitDays,
    notes: entry.notes,
    missing: gapWords(use, t),
  };
}
