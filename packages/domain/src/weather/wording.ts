import { DAY_MS, HOUR_MS } from '../durations';
import { isOld, type Dated } from './certainty';
import type { PlotEvent } from './events';
import type { Warning } from './forecast';
import type { WeatherFormats } from './formats';
import type { Span } from './hours';
import { addDays, localDay, localNight, toInstant, type Zoned } from './localTime';
import { worstOf } from './warnings';

const EVENING = '18:00';
/** Until then, "tonight" could be the night that is ending. */
const MORNING = '09:00';

/** "Frost Thursday night into Friday", "Heavy rain on Saturday": true whenever it is read, as a mail must be. */
export function datedHeadline(warning: Warning & Zoned, { t, weekday }: WeatherFormats): string {
  const { kind, startsAt } = warning;
  if (kind === 'heavy_rain')
    return t('weather.headline.heavy_rain.on', { weekday: weekday(localDay(warning, startsAt)) });
  const night = localNight(warning, startsAt);
  return t(`weather.headline.${kind}.night`, {
    evening: weekday(night),
    morning: weekday(addDays(night, 1)),
  });
}

/** "Frost tonight", "Heavy rain tomorrow", or the days' names where such words could mean another night. */
export function headline(warning: Warning & Zoned, now: number, formats: WeatherFormats): string {
  const { t, clock, date } = formats;
  const { kind, startsAt } = warning;
  const instant = toInstant(now);
  if (startsAt <= instant) return t(`weather.headline.${kind}.now`);
  const [today, day] = [localDay(warning, instant), localDay(warning, startsAt)];

  if (kind === 'heavy_rain') {
    if (day === today) return t('weather.headline.heavy_rain.today');
    if (day === addDays(today, 1)) return t('weather.headline.heavy_rain.tomorrow');
    return datedHeadline(warning, formats);
  }
  const [nightUnderWay, night] = [localNight(warning, instant), localNight(warning, startsAt)];
  if (night < today) return t(`weather.headline.${kind}.thisMorning`);
  const isByDay = clock(warning, startsAt) < EVENING;
  if (isByDay && day === today) return t(`weather.headline.${kind}.today`);
  if (clock(warning, instant) >= MORNING) {
    if (night === today) return t(`weather.headline.${kind}.tonight`);
    if (isByDay && night === day && day === addDays(today, 1)) return t(`weather.headline.${kind}.tomorrow`);
  }
  // A week on, the days' names come round again.
  if (night >= addDays(nightUnderWay, 7)) return t(`weather.headline.${kind}.nightOf`, { date: date(night) });
  return datedHeadline(warning, formats);
}

/** "−2 °C", "12 mm/h". */
export function peakOf({ kind, peak }: Pick<Warning, 'kind' | 'peak'>, formats: WeatherFormats): string {
  const { t, celsius, number } = formats;
  return kind === 'heavy_rain' ? t('weather.units.rate', { value: number(peak) }) : celsius(peak);
}

/** "Hill −7 °C and Coast −0.4 °C", cut short when there are many. */
export function plotLows(
  { plots }: { plots: readonly Pick<PlotEvent, 'plot' | 'kind' | 'peak'>[] },
  formats: WeatherFormats,
): string {
  return formats.list(plots, (event) =>
    formats.t('weather.plotPeak', { plot: event.plot.name, peak: peakOf(event, formats) }),
  );
}

/** "2 more nights, down to −8 °C", of events of one kind. */
export function laterLine(later: readonly Warning[], { t, celsius, number }: WeatherFormats): string | null {
  const kind = later[0]?.kind;
  if (!kind) return null;
  const peaks = later.map(({ peak }) => peak);
  const [count, worst] = [later.length, worstOf(kind, peaks)];
  return kind === 'heavy_rain'
    ? t('weather.later.days', { count, rate: number(worst) })
    : t('weather.later.nights', { count, temperature: celsius(worst) });
}

/** "From a forecast 3 days old.", which goes wherever an old one warns. */
export function oldNote(forecast: Dated, now: number, { t }: WeatherFormats): string | null {
  if (!isOld(forecast, now)) return null;
  const age = now - Date.parse(forecast.fetchedAt);
  return age < 2 * DAY_MS
    ? t('weather.oldForecast.hours', { count: Math.floor(age / HOUR_MS) })
    : t('weather.oldForecast.days', { count: Math.floor(age / DAY_MS) });
}

/** "Down to −2 °C", "Up to 12 mm/h". */
export function severity({ kind, peak }: Warning, { t, celsius, number }: WeatherFormats): string {
  return kind === 'heavy_rain'
    ? t('weather.upTo', { rate: number(peak) })
    : t('weather.downTo', { temperature: celsius(peak) });
}

/** "Thu 02:00 to 08:00", with the second day when it differs, and no start when that has passed. */
export function period(warning: Span & Zoned, now: number, formats: WeatherFormats): string {
  const { t, clock, shortWeekday } = formats;
  const [fromDay, toDay] = [localDay(warning, warning.startsAt), localDay(warning, warning.endsAt)];
  const values = {
    fromDay: shortWeekday(fromDay),
    from: clock(warning, warning.startsAt),
    toDay: shortWeekday(toDay),
    to: clock(warning, warning.endsAt),
  };
  if (warning.startsAt <= toInstant(now)) return t('weather.period.until', values);
  return t(fromDay === toDay ? 'weather.period.sameDay' : 'weather.period.twoDays', values);
}
