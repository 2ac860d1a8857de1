import { groupBy } from '../costs/sums';
import { byName } from '../input/naturalOrder';
import type { Plot } from '../logbook/records';
import { oldestOf, type Dated } from './certainty';
import { WARNING_KINDS, type Forecast, type WarningKind, type Weather } from './forecast';
import { enclosing } from './hours';
import { localNight, toInstant, type Zoned } from './localTime';
import { bySoonest, byWorst, eventsAhead, frostNightsBefore, worstOf, type WeatherEvent } from './warnings';

/** One forecast, if there is one, and the grower's plots that it covers. */
export interface PlaceWeather {
  plots: readonly Plot[];
  weather?: Weather;
}

export interface PlaceEvent extends WeatherEvent, Zoned, Dated {
  isSample: boolean;
}

/** All that alerts need of a forecast: small enough for a server to hold one for every place. */
export interface PlaceEvents {
  events: PlaceEvent[];
  pastFrostNights: string[];
}

export interface PlotEvent extends PlaceEvent {
  plot: Plot;
}

/** One night or day of one kind of weather, over every plot that it reaches. `fetchedAt` is the oldest forecast's. */
export interface FarmEvent extends PlaceEvent {
  /** `frost-2027-04-14` */
  id: string;
  /** The coldest or wettest first. */
  plots: PlotEvent[];
}

export function isOutdoors({ type }: Pick<Plot, 'type'>): boolean {
  return type !== 'greenhouse';
}

/** Glass keeps off rain and a clear night's ground frost, but not freezing air. */
function reaches(kind: WarningKind, plot: Plot): boolean {
  return kind === 'frost' || isOutdoors(plot);
}

function eventId({ kind, date }: Pick<WeatherEvent, 'kind' | 'date'>): string {
  return `${kind}-${date}`;
}

/** A source's own forecast serves too, where ground frost is of no interest. */
export function placeEvents(weather: Weather | Forecast | undefined, now: number): PlaceEvents {
  if (!weather) return { events: [], pastFrostNights: [] };
  const { utcOffsets, fetchedAt, source } = weather;
  // A reply's hours have no cloud cover, so these cannot be worked out from them.
  const risks = ('warnings' in weather ? weather.warnings : [])
    .filter(({ kind, endsAt }) => kind === 'frost_risk' && endsAt > toInstant(now))
    .map((risk) => ({ ...risk, date: localNight(weather, risk.startsAt) }));
  const events = [
    ...eventsAhead(weather, 'frost', now),
    ...eventsAhead(weather, 'heavy_rain', now),
    ...risks,
  ];
  return {
    events: events.map((event) => ({ ...event, utcOffsets, fetchedAt, isSample: source === 'sample' })),
    pastFrostNights: frostNightsBefore(weather, now),
  };
}

/** What several forecasts say of the same night or day, as one. */
function mergeEvents(events: readonly PlaceEvent[]): PlaceEvent {
  const { kind, date, startsAt, endsAt, utcOffsets, isSample } = enclosing(events);
  const peaks = events.map(({ peak }) => peak);
  const [peak, fetchedAt] = [worstOf(kind, peaks), oldestOf(events)];
  return { kind, date, startsAt, endsAt, utcOffsets, isSample, peak, fetchedAt };
}

/** Soonest first. A place with no plots, such as where the phone is, gets every kind. */
export function acrossPlots(places: readonly (Pick<PlaceWeather, 'plots'> & PlaceEvents)[]): FarmEvent[] {
  const local = places.flatMap(({ plots, events }) =>
    events
      .map((event) => ({ event, reached: plots.filter((plot) => reaches(event.kind, plot)) }))
      .filter(({ reached }) => reached.length > 0 || plots.length === 0),
  );
  return [...groupBy(local, ({ event }) => eventId(event))]
    .map(([id, same]) => ({
      ...mergeEvents(same.map(({ event }) => event)),
      id,
      plots: same
        .flatMap(({ event, reached }) => reached.map((plot) => ({ ...event, plot })))
        .sort((a, b) => byWorst(a, b) || byName(a.plot, b.plot)),
    }))
    .sort(bySoonest);
}

export function farmEvents(places: readonly PlaceWeather[], now: number): FarmEvent[] {
  return acrossPlots(places.map(({ plots, weather }) => ({ plots, ...placeEvents(weather, now) })));
}

export interface NextEvent extends FarmEvent {
  /** The nights or days of the same kind after it. */
  later: FarmEvent[];
}

/** So that a week of frost is one message and not seven. */
export function nextOfEachKind(events: readonly FarmEvent[]): NextEvent[] {
  return WARNING_KINDS.flatMap((kind) => {
    const [next, ...later] = events.filter((event) => event.kind === kind);
    return next ? { ...next, later } : [];
  });
}
