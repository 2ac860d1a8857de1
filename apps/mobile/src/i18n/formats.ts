import type { DecimalMark } from '@farm/domain/input/typedNumber';
import type { Unit } from '@farm/domain/logbook/interventionTypes';
import type { Language } from '@farm/domain/texts/translations';
import {
  differenceInCalendarDays,
  format,
  formatDistanceStrict,
  isSameYear,
  parseISO,
  type Locale,
} from 'date-fns';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { getCalendars, getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { now } from '@/config/clock';
import { currentLanguage, i18n } from './i18n';

/** An ISO instant, a calendar day (`2027-03-01`), epoch milliseconds or a date. */
type When = string | number | Date;

export interface Formats {
  decimalMark: DecimalMark;
  number(value: number, maxDecimals?: number): string;
  money(euros: number): string;
  quantity(value: number, unit: Unit | 'm2'): string;
  /** A date-fns pattern, in the grower's language. */
  date(when: When, pattern?: string): string;
  /** "Today", "Yesterday", "Tomorrow", or the weekday and date. */
  day(when: When): string;
  time(when: When): string;
  ago(when: When): string;
}

const DATE_LOCALES: Record<Language, Locale> = { en: enGB, fr };

const toDate = (when: When): Date => (typeof when === 'string' ? parseISO(when) : new Date(when));

type ShownUnit = Unit | 'm2' | 'g' | 'ml' | 'ha';

/** A pinch of saffron is not "0 kg", nor a field "250,000 m²". */
function inFittingUnit(value: number, unit: Unit | 'm2'): [value: number, unit: ShownUnit, decimals: number] {
  if (unit === 'm2') return value >= 10_000 ? [value / 10_000, 'ha', 4] : [value, unit, value < 10 ? 2 : 1];
  const isTiny = value > 0 && value < 0.1;
  if (isTiny && (unit === 'kg' || unit === 'l')) return [value * 1000, unit === 'kg' ? 'g' : 'ml', 2];
  return [value, unit, 3];
}

function createFormats(language: Language): Formats {
  const t = i18n.getFixedT(language);
  const [device] = getLocales();
  const tag = device.languageCode === language ? device.languageTag : language;
  const locale = DATE_LOCALES[language];
  const money = new Intl.NumberFormat(tag, { style: 'currency', currency: 'EUR' });
  const byDecimals: Intl.NumberFormat[] = [];
  const number = (value: number, maximumFractionDigits = 2): string =>
    (byDecimals[maximumFractionDigits] ??= new Intl.NumberFormat(tag, { maximumFractionDigits })).format(
      value,
    );
  const date = (when: When, pattern = 'd MMM yyyy'): string => format(toDate(when), pattern, { locale });
  const shownMark = number(1.5).includes(',') ? ',' : '.';
  return {
    // English on a German phone writes 1.5 while its owner types 1,5: then neither mark is settled.
    decimalMark: shownMark === device.decimalSeparator ? shownMark : null,
    number,
    money: (euros) => money.format(euros),
    quantity: (stored, storedUnit) => {
      const [value, unit, decimals] = inFittingUnit(stored, storedUnit);
      return t('units.quantity', { value: number(value, decimals), unit: t(`units.${unit}`) });
    },
    date,
    day: (when) => {
      const day = toDate(when);
      const daysAhead = differenceInCalendarDays(day, now());
      if (daysAhead === 0) return t('common.today');
      if (daysAhead === -1) return t('common.yesterday');
      if (daysAhead === 1) return t('common.tomorrow');
      return date(day, isSameYear(day, now()) ? 'EEE d MMM' : 'EEE d MMM yyyy');
    },
    time: (when) => date(when, 'HH:mm'),
    ago: (when) => formatDistanceStrict(toDate(when), now(), { locale, addSuffix: true }),
  };
}

const byLanguage: Partial<Record<Language, Formats>> = {};

export function currentFormats(): Formats {
  return (byLanguage[currentLanguage()] ??= createFormats(currentLanguage()));
}

export function useFormats(): Formats {
  // Subscribes the caller to changes of language.
  useTranslation();
  return currentFormats();
}

export function phoneTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

/** The phone's calendar day of an instant, as records spell days. */
export function localDay(when: When): string {
  return format(toDate(when), 'yyyy-MM-dd');
}
