import type { TFunction } from 'i18next';
import { translatorFor, type Language } from '../texts/translations';
import { wallClock, type Zoned } from './localTime';

const MAX_NAMES = 4;

/** Weather's numbers, dates and lists in one language, the same on screen, in advice and in notifications. */
export interface WeatherFormats {
  t: TFunction;
  /** With at most one decimal. */
  number(value: number): string;
  euros(value: number): string;
  /** `−2.4 °C` */
  celsius(value: number): string;
  /** `−2°`. A slight frost keeps its decimal, so that it never reads as 0°. */
  degrees(value: number): string;
  millimetres(value: number): string;
  /** `05:00` at the forecast's place. */
  clock(zone: Zoned, at: string): string;
  /** `Thu` */
  shortWeekday(day: string): string;
  /** `Thursday` */
  weekday(day: string): string;
  /** `Thursday 7 January` */
  date(day: string): string;
  /** `A, B and C`, cut short when there are more than `max`. */
  list<T>(items: readonly T[], nameOf?: (item: T) => string, max?: number): string;
}

function createFormats(language: Language): WeatherFormats {
  const t = translatorFor(language);
  // Irish English writes dates as the rest of the euro area does: day first.
  const locale = language === 'en' ? 'en-IE' : language;
  const decimal = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const currency = new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' });
  const number = (value: number): string => decimal.format(value + 0).replace('-', '−');
  const dayAs = (options: Intl.DateTimeFormatOptions): ((day: string) => string) => {
    const format = new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
    return (day) => format.format(Date.parse(day));
  };
  const whole = (value: number): number => Math.sign(value) * Math.round(Math.abs(value));

  return {
    t,
    number,
    euros: (value) => currency.format(value),
    celsius: (value) => t('weather.units.celsius', { value: number(value) }),
    degrees: (value) => `${number(value < 0 && value > -1 ? value : whole(value))}°`,
    millimetres: (value) => t('weather.units.millimetres', { value: number(value) }),
    clock: (zone, at) => wallClock(zone, at).slice(11),
    shortWeekday: dayAs({ weekday: 'short' }),
    weekday: dayAs({ weekday: 'long' }),
    date: dayAs({ weekday: 'long', day: 'numeric', month: 'long' }),
    list: (items, nameOf = String, max = MAX_NAMES) => {
      const names = items
        .slice(0, items.length > max ? Math.max(2, max - 1) : max)
        .map((item) => nameOf(item));
      const count = items.length - names.length;
      if (count > 0) return t('weather.list.more', { names: names.join(', '), count });
      if (names.length < 2) return names.join();
      return t('weather.list.and', { names: names.slice(0, -1).join(', '), last: names[names.length - 1] });
    },
  };
}

const byLanguage = new Map<Language, WeatherFormats>();

export function weatherFormats(language: Language): WeatherFormats {
  const formats = byLanguage.get(language) ?? createFormats(language);
  byLanguage.set(language, formats);
  return formats;
}
