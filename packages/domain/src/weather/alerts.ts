import type { Plot } from '../logbook/records';
import { WARNING_KINDS, type Warning, type Weather } from './forecast';
import { enclosing } from './hours';
import type { Zoned } from './localTime';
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

export { headline, period, severity } from './wording';
