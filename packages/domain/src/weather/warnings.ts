import { groupBy } from '../costs/sums';
import type { Forecast, Hour, SourceHour, Warning, WarningKind, Weather } from './forecast';
import { isOld } from './certainty';
import { hoursFrom, isKnown, known, spanOf, spells } from './hours';
import { localDay, localNight, toInstant, type Zoned } from './localTime';

export const FROST_BELOW_C = 0;
export const HEAVY_RAIN_MM_H = 10;
/** On a clear, calm night the ground is 3 to 6 °C colder than the air at 2 m, which is what is forecast. */
const FROST_RISK = { atMostC: 3, cloudCover: 80, windKmH: 15 };
/** How far ahead everything must be known before we say "no frost" or "no heavy rain". */
export const ALL_CLEAR_HOURS = 48;

/** The two kinds that the flags and the notifications are about. */
export type Hazard = Exclude<WarningKind, 'frost_risk'>;

/** A kind of weather on one local night (cold) or day (rain). It stays the same event when it moves by an hour. */
export interface WeatherEvent extends Warning {
  date: string;
}

export const MEASURE = { frost: 'tempC', frost_risk: 'tempC', heavy_rain: 'rainMm' } as const;

export const QUALIFIES: Record<Hazard, (hour: Hour) => boolean> = {
  frost: ({ tempC }) => tempC !== null && tempC < FROST_BELOW_C,
  heavy_rain: ({ rainMm }) => rainMm !== null && rainMm >= HEAVY_RAIN_MM_H,
};

export function worstOf(kind: WarningKind, peaks: readonly number[]): number {
  return kind === 'heavy_rain' ? Math.max(...peaks) : Math.min(...peaks);
}

export function byWorst(a: Warning, b: Warning): number {
  return a.kind === 'heavy_rain' ? b.peak - a.peak : a.peak - b.peak;
}

function warningOver(kind: WarningKind, hours: readonly Hour[]): Warning {
  return { kind, ...spanOf(hours), peak: worstOf(kind, known(hours, MEASURE[kind])) };
}

const isChilly = ({ tempC }: Hour): boolean => tempC !== null && tempC <= FROST_RISK.atMostC;
const isClearAndCalm = ({ cloudCover, windKmH }: SourceHour): boolean =>
  (cloudCover ?? 0) <= FROST_RISK.cloudCover && (windKmH ?? 0) <= FROST_RISK.windKmH;

/** Nights with no frost in the air that may still bring it to the ground: the chilly spell around each low. */
export function frostRisks(forecast: Forecast, now: number): WeatherEvent[] {
  const nights = groupBy(forecast.hours.filter(isChilly), ({ at }) => localNight(forecast, at));
  return [...nights].flatMap(([date, chilly]) => {
    const low = Math.min(...known(chilly, 'tempC'));
    const coldest = chilly.find((hour) => hour.tempC === low && isClearAndCalm(hour));
    if (low < FROST_BELOW_C || !coldest) return [];
    const around = spells(forecast.hours, (hour) => chilly.includes(hour)).find((spell) =>
      spell.includes(coldest),
    );
    const risk = warningOver('frost_risk', around ?? [coldest]);
    return risk.endsAt > toInstant(now) ? [{ ...risk, date }] : [];
  });
}

/** One warning for each unbroken spell that is not over, soonest first. */
export function warningsAt(forecast: Forecast, now: number): Warning[] {
  const spellsOf = (kind: Hazard): Warning[] =>
    spells(forecast.hours, QUALIFIES[kind]).map((spell) => warningOver(kind, spell));
  const risks = frostRisks(forecast, now).map(({ date, ...risk }) => risk);
  return [...spellsOf('frost'), ...spellsOf('heavy_rain'), ...risks]
    .filter(({ endsAt }) => endsAt > toInstant(now))
    .sort(bySoonest);
}

export function bySoonest(a: Pick<Warning, 'startsAt'>, b: Pick<Warning, 'startsAt'>): number {
  return Number(a.startsAt > b.startsAt) - Number(a.startsAt < b.startsAt);
}

/** `null` when nothing is forecast, but the forecast is old or the hours ahead are not all known. */
export function flagAt(
  weather: Pick<Weather, 'hours' | 'fetchedAt'>,
  kind: Hazard,
  now: number,
): boolean | null {
  if (hoursFrom(weather.hours, now).some(QUALIFIES[kind])) return true;
  return !isOld(weather, now) && isKnown(weather.hours, MEASURE[kind], now, ALL_CLEAR_HOURS) ? false : null;
}

/** The nights that had frost before the hour under way. */
export function frostNightsBefore(
  weather: Zoned & Pick<Weather, 'hours'> & Partial<Pick<Weather, 'pastFrostNights'>>,
  now: number,
): string[] {
  const { hours, pastFrostNights = [] } = weather;
  const past = hours.slice(0, hours.length - hoursFrom(hours, now).length).filter(QUALIFIES.frost);
  return [...new Set([...pastFrostNights, ...past.map(({ at }) => localNight(weather, at))])];
}

/** What is still to come of each frosty night, or of each day with heavy rain. */
export function eventsAhead(
  weather: Zoned & { hours: readonly Hour[] },
  kind: Hazard,
  now: number,
): WeatherEvent[] {
  const dateOf = kind === 'frost' ? localNight : localDay;
  const ahead = hoursFrom(weather.hours, now).filter(QUALIFIES[kind]);
  return [...groupBy(ahead, ({ at }) => dateOf(weather, at))].map(([date, hours]) => ({
    ...warningOver(kind, hours),
    date,
  }));
}
