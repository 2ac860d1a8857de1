import type { Crop } from '../logbook/records';
import {
  acrossPlots,
  placeEvents,
  type FarmEvent,
  type PlaceEvents,
  type PlaceWeather,
} from '../weather/events';
import { addDays, atLocalHour } from '../weather/localTime';
import type { Hazard } from '../weather/warnings';
import { coverRows, type CoverRow } from './checklist';
import type { Scope } from './scope';

const NOTICE_HOUR = 17;

/** An event that the grower is told of, by mail or on the phone. */
export interface Alert extends FarmEvent {
  kind: Hazard;
  /** May have passed, which means at once. */
  notifyAt: string;
  /** Empty for rain, and for a frost that threatens no logged crop. */
  rows: CoverRow[];
  scope: Scope;
}

/** 17:00 the evening before. A night bears its evening's date, which is early enough unless a first frost sets in sooner. */
export function noticeTime(
  event: Pick<FarmEvent, 'kind' | 'date' | 'startsAt' | 'utcOffsets'>,
  followsFrost: boolean,
): string {
  const evening = atLocalHour(event, event.date, NOTICE_HOUR);
  const isEveningInTime = event.kind === 'frost' && (event.startsAt > evening || followsFrost);
  return isEveningInTime ? evening : atLocalHour(event, addDays(event.date, -1), NOTICE_HOUR);
}

function scopeOf({ kind, date, startsAt, endsAt, peak, plots }: FarmEvent, rows: readonly CoverRow[]): Scope {
  const event = { rule: kind, event: date };
  return kind === 'frost'
    ? { ...event, hours: null, lowC: peak, plots: rows.map(({ plot, lowC }) => ({ id: plot.id, lowC })) }
    : {
        ...event,
        hours: { startsAt, endsAt },
        lowC: null,
        plots: plots.map(({ plot }) => ({ id: plot.id, lowC: null })),
      };
}

/** `alertsToGive`, for a caller that keeps each place's events, and may want only the alerts due by an instant. */
export function alertsAmong(
  places: readonly (Pick<PlaceWeather, 'plots'> & PlaceEvents)[],
  crops: readonly Crop[],
  dueBy?: string,
): Alert[] {
  const watched = places.filter(({ plots }) => plots.length > 0);
  const events = acrossPlots(watched).filter(({ isSample }) => !isSample);
  const frostyNights = new Set([
    ...watched.flatMap(({ pastFrostNights }) => pastFrostNights),
    ...events.filter(({ kind }) => kind === 'frost').map(({ date }) => date),
  ]);
  return events.flatMap((event) => {
    const { kind } = event;
    const followsFrost = kind === 'frost' && frostyNights.has(addDays(event.date, -1));
    const notifyAt = noticeTime(event, followsFrost);
    if (kind === 'frost_risk' || notifyAt >= event.endsAt || (dueBy && notifyAt > dueBy)) return [];
    const rows = kind === 'frost' ? coverRows(event, crops) : [];
    return followsFrost && rows.length === 0
      ? []
      : { ...event, kind, notifyAt, rows, scope: scopeOf(event, rows) };
  });
}

/** Each frosty night and each day of heavy rain, but of a run of nights that threaten no crop only the first. */
export function alertsToGive(places: readonly PlaceWeather[], crops: readonly Crop[], now: number): Alert[] {
  return alertsAmong(
    places.map(({ plots, weather }) => ({ plots, ...placeEvents(weather, now) })),
    crops,
  );
}
