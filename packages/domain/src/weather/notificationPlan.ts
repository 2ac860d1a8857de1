import { groupBy } from '../costs/sums';
import { DAY_MS } from '../durations';
import { headline, period, severity, type PlaceWeather } from './alerts';
import type { WeatherFormats } from './formats';
import { enclosing, gapsIn, overlaps } from './hours';
import { addDays, atLocalHour, toInstant, type Zoned } from './localTime';
import { eventsAhead, MEASURE, worstOf, type Hazard, type WeatherEvent } from './warnings';

const NOTICE_HOUR = 17;
/** A forecast can drop an event and bring it back, so a notice is remembered until its night or day is surely over. */
const REMEMBER_MS = 2 * DAY_MS;

/** The one notification about an event. */
export interface Notice {
  id: string;
  notifyAt: string;
  title: string;
  body: string;
  kind: Hazard;
  startsAt: string;
  endsAt: string;
  plotIds: string[];
}

export interface NotificationPlan {
  /** All that is still to be shown. Each replaces the scheduled one with its id. */
  schedule: Notice[];
  cancel: string[];
  /** These and `schedule` are the next plan's `earlier`. */
  shown: Notice[];
}

/** `weather` is missing for a place whose forecast the phone does not have. */
export type WatchedPlace = Pick<PlaceWeather, 'plots'> & Partial<PlaceWeather>;

type PlaceEvent = WeatherEvent & Zoned & Pick<Notice, 'kind' | 'notifyAt'> & Pick<PlaceWeather, 'plots'>;

function eventsAt({ plots, weather }: WatchedPlace, now: number): PlaceEvent[] {
  if (weather?.source !== 'forecast') return [];
  return (['frost', 'heavy_rain'] as const).flatMap((kind) =>
    eventsAhead(weather, kind, now).map((event, index, events) => {
      const dayBefore = addDays(event.date, -1);
      const evening = atLocalHour(weather, event.date, NOTICE_HOUR);
      // A night bears its evening's date, which is early enough unless a first frost sets in before then.
      const isEveningInTime =
        kind === 'frost' && (event.startsAt > evening || events[index - 1]?.date === dayBefore);
      const notifyAt = isEveningInTime ? evening : atLocalHour(weather, dayBefore, NOTICE_HOUR);
      return { ...event, kind, notifyAt, plots, utcOffsets: weather.utcOffsets };
    }),
  );
}

function noticeOf(id: string, events: PlaceEvent[], now: number, formats: WeatherFormats): Notice {
  const first = enclosing(events);
  const { kind, startsAt, endsAt } = first;
  const merged = {
    ...first,
    peak: worstOf(
      kind,
      events.map(({ peak }) => peak),
    ),
  };
  const plots = events.flatMap((event) => event.plots);
  // "Tonight" has to be true when the notification is read, not when it is planned.
  const shownAt = Math.max(now, Date.parse(first.notifyAt));
  return {
    id,
    notifyAt: toInstant(shownAt),
    title: headline(merged, shownAt, formats),
    body: formats.t(`warningAlerts.body.${kind}`, {
      severity: severity(merged, formats),
      period: period(merged, shownAt, formats),
      plots: formats.list(plots.map(({ name }) => name)),
    }),
    kind,
    startsAt,
    endsAt,
    plotIds: plots.map((plot) => plot.id),
  };
}

/** One notification for each frosty night and each day of heavy rain, at 17:00 the day before or else at once. */
export function planNotifications(
  places: readonly WatchedPlace[],
  earlier: readonly Notice[],
  now: number,
  formats: WeatherFormats,
): NotificationPlan {
  const instant = toInstant(now);
  const shown = earlier.filter(
    ({ notifyAt, endsAt }) => notifyAt <= instant && Date.parse(endsAt) + REMEMBER_MS > now,
  );
  const waiting = earlier.filter(({ notifyAt }) => notifyAt > instant);

  const events = places
    .flatMap((place) => eventsAt(place, now))
    .filter(({ notifyAt, endsAt }) => notifyAt < endsAt);
  const wanted = [...groupBy(events, ({ kind, date }) => `${kind}-${date}`)]
    .filter(([id]) => !shown.some((notice) => notice.id === id))
    .map(([id, sameEvent]) => noticeOf(id, sameEvent, now, formats));

  const isInDoubt = (notice: Notice): boolean =>
    places.some(
      ({ plots, weather }) =>
        plots.some(({ id }) => notice.plotIds.includes(id)) &&
        gapsIn(weather?.hours ?? [], MEASURE[notice.kind], now).some((gap) => overlaps(gap, notice)),
    );
  const unwanted = waiting.filter(({ id }) => !wanted.some((notice) => notice.id === id));

  return {
    schedule: [...unwanted.filter(isInDoubt), ...wanted],
    cancel: unwanted.filter((notice) => !isInDoubt(notice)).map(({ id }) => id),
    shown,
  };
}
