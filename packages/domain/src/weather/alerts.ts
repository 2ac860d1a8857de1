import type { Plot } from '../logbook/records';
import { WARNING_KINDS, type Warning, type Weather } from './forecast';
import type { WeatherFormats } from './formats';
import { enclosing, type Span } from './hours';
import { addDays, localDay, localNight, toInstant, wallClock, type Zoned } from './localTime';
import { bySoonest, worstOf } from './warnings';

/** One forecast and the grower's plots that it covers. */
export interface PlaceWeather {
  plots: readonly Pick<Plot, 'id' | 'name'>[];
  weather: Weather;
}

/** The next spell of one kind, over every place that it reaches, and the spells of that kind after it. */
export interface Alert extends Warning, Zoned {
  plots: PlaceWeather['plots'];
  isSample: boolean;
  later: (Warning & Zoned)[];
}

/** At most one alert of each kind, so that a week of frost is one message and not seven. */
export function alertsFor(places: readonly PlaceWeather[]): Alert[] {
  const all = places
    .flatMap((place) =>
      place.weather.warnings.map((warning) => ({ ...warning, utcOffsets: place.weather.utcOffsets, place })),
    )
    .sort(bySoonest);

  return WARNING_KINDS.flatMap((kind) => {
    const spells = all.filter((warning) => warning.kind === kind);
    const [next] = spells;
    if (!next) return [];
    const together = spells.filter(({ startsAt }) => startsAt < next.endsAt);
    return {
      kind,
      startsAt: next.startsAt,
      endsAt: enclosing(together).endsAt,
      peak: worstOf(
        kind,
        together.map(({ peak }) => peak),
      ),
      utcOffsets: next.utcOffsets,
      plots: [...new Set(together.flatMap(({ place }) => place.plots))],
      isSample: next.place.weather.source === 'sample',
      later: spells.slice(together.length).map(({ place, ...warning }) => warning),
    };
  });
}

const EVENING = '18:00';
const MORNING = '09:00';

/** "Frost tonight", "Heavy rain on Saturday". */
export function headline(warning: Warning & Zoned, now: number, { t, weekday }: WeatherFormats): string {
  const { kind, startsAt } = warning;
  const instant = toInstant(now);
  if (startsAt <= instant) return t(`weather.headline.${kind}.now`);
  const today = localDay(warning, instant);
  const day = localDay(warning, startsAt);
  const time = wallClock(warning, startsAt).slice(11);
  const isAtNight = time >= EVENING || time < MORNING;

  if (kind !== 'heavy_rain' && isAtNight && localNight(warning, startsAt) === today)
    return t(`weather.headline.${kind}.tonight`);
  if (day === today) return t(`weather.headline.${kind}.today`);
  if (day === addDays(today, 1)) return t(`weather.headline.${kind}.tomorrow`);
  return t(`weather.headline.${kind}.on`, { weekday: weekday(day) });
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
