import { alertsToGive, type Alert } from '../advice/alerting';
import { covers, isSameEvent, widest, type Scope } from '../advice/scope';
import { DAY_MS } from '../durations';
import type { Crop } from '../logbook/records';
import type { PlaceWeather } from './events';
import type { WeatherFormats } from './formats';
import { gapsIn, overlaps } from './hours';
import { toInstant } from './localTime';
import { MEASURE, type Hazard } from './warnings';
import { headline, oldNote, period, plotLows, severity } from './wording';

/** A forecast can drop an event and bring it back, so a notice is remembered until its night or day is surely over. */
const REMEMBER_MS = 2 * DAY_MS;

/** A notification about an event. Those that release 91917e5 stored have no `date` or `scope`. */
export interface Notice {
  id: string;
  notifyAt: string;
  title: string;
  body: string;
  kind: Hazard;
  date?: string;
  startsAt: string;
  endsAt: string;
  /** The coldest or wettest first. */
  plotIds: string[];
  scope?: Scope;
}

export interface NotificationPlan {
  /** All that is still to be shown. Each replaces the scheduled one with its id. */
  schedule: Notice[];
  cancel: string[];
  /** These and `schedule` are the next plan's `earlier`. */
  shown: Notice[];
}

function bodyOf(alert: Alert, shownAt: number, formats: WeatherFormats): string {
  const { t, list, celsius } = formats;
  const { kind, rows } = alert;
  const plots =
    kind === 'frost'
      ? list(rows, ({ plot, lowC }) => t('weather.plotPeak', { plot: plot.name, peak: celsius(lowC) }))
      : plotLows(alert, formats);
  const message = t(`warningAlerts.message.${kind === 'frost' && rows.length === 0 ? 'harmless' : kind}`, {
    severity: severity(alert, formats),
    period: period(alert, shownAt, formats),
    plots,
  });
  return [message, oldNote(alert, shownAt, formats)].filter(Boolean).join(' ');
}

function noticeOf(alert: Alert, now: number, formats: WeatherFormats): Notice {
  const { id, kind, date, startsAt, endsAt, scope } = alert;
  // "Tonight" has to be true when the notification is read, not when it is planned.
  const shownAt = Math.max(now, Date.parse(alert.notifyAt));
  return {
    id,
    notifyAt: toInstant(shownAt),
    title: headline(alert, shownAt, formats),
    body: bodyOf(alert, shownAt, formats),
    kind,
    date,
    startsAt,
    endsAt,
    plotIds: alert.plots.map(({ plot }) => plot.id),
    scope,
  };
}

function isNews(alert: Alert, shown: readonly Notice[]): boolean {
  if (shown.some(({ id, scope }) => id === alert.id && !scope)) return false;
  const [first, ...others] = shown.flatMap(({ scope }) =>
    scope && isSameEvent(scope, alert.scope) ? scope : [],
  );
  return !first || !covers(others.reduce(widest, first), alert.scope);
}

/** A notification for each alert, and another only when a plot joins or a low falls. */
export function planNotifications(
  { places, crops }: { places: readonly PlaceWeather[]; crops: readonly Crop[] },
  earlier: readonly Notice[],
  now: number,
  formats: WeatherFormats,
): NotificationPlan {
  const instant = toInstant(now);
  const shown = earlier.filter(
    ({ notifyAt, endsAt }) => notifyAt <= instant && Date.parse(endsAt) + REMEMBER_MS > now,
  );
  const wanted = alertsToGive(places, crops, now)
    .filter((alert) => isNews(alert, shown))
    .map((alert) => noticeOf(alert, now, formats));

  const isInDoubt = (notice: Notice): boolean =>
    places.some(
      ({ plots, weather }) =>
        plots.some(({ id }) => notice.plotIds.includes(id)) &&
        gapsIn(weather?.hours ?? [], MEASURE[notice.kind], now).some((gap) => overlaps(gap, notice)),
    );
  const unwanted = earlier.filter(
    ({ id, notifyAt }) => notifyAt > instant && !wanted.some((notice) => notice.id === id),
  );

  return {
    schedule: [...unwanted.filter(isInDoubt), ...wanted],
    cancel: unwanted.filter((notice) => !isInDoubt(notice)).map(({ id }) => id),
    shown,
  };
}
