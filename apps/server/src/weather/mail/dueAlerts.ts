import { alertsAmong, noticeTime, type Alert } from '@farm/domain/advice/alerting';
import type { Coordinates } from '@farm/domain/coordinates';
import { groupBy } from '@farm/domain/costs/sums';
import { MINUTE_MS } from '@farm/domain/durations';
import { placeEvents, type PlaceEvents } from '@farm/domain/weather/events';
import { centreOf, placeKey } from '@farm/domain/weather/forecast';
import pLimit from 'p-limit';
import { isoAt } from '../../database/columns';
import { rest } from '../../jobs/pace';
import { readForRule, readPlots } from '../../recommendations/inputs';
import type { Services } from '../../services';
import { readKept, type ReadForecast } from '../forecasts';

/** Leaves most of the calls to the source, and of the database's connections, for growers who are waiting. */
const PLACES_AT_ONCE = 4;
/** After this long, a round makes do with kept forecasts, so that a source that hangs holds up no mail. */
const WAIT_FOR_SOURCE_MS = MINUTE_MS;

/** The alerts whose time has come, by grower. */
export type ReadDueAlerts = (ownerIds: readonly string[]) => Promise<Map<string, Alert[]>>;

/** For one round over the growers, in which each place's forecast is read once. */
export function dueAlertReader({ db, now }: Services, readForecast: ReadForecast): ReadDueAlerts {
  const byPlace = new Map<string, PlaceEvents>();
  const inTurn = pLimit(PLACES_AT_ONCE);
  let waitedMs = 0;

  async function readPlace(key: string, place: Coordinates): Promise<void> {
    const began = performance.now();
    const forecast =
      waitedMs < WAIT_FOR_SOURCE_MS ? await readForecast(place) : (await readKept(db, key))?.forecast;
    waitedMs += (performance.now() - began) / PLACES_AT_ONCE;
    byPlace.set(key, placeEvents(forecast, now()));
    // The embedded database answers without giving requests a turn.
    await rest(performance.now());
  }

  return async (ownerIds) => {
    const plotsByOwner = await readPlots(db, ownerIds);
    const centres = new Map(
      [...plotsByOwner.values()]
        .flat()
        .map(centreOf)
        .map((place) => [placeKey(place), place]),
    );
    const unread = [...centres].filter(([key]) => !byPlace.has(key));
    await Promise.all(unread.map(([key, place]) => inTurn(readPlace, key, place)));

    const present = isoAt(now());
    const farms = [...plotsByOwner]
      .map(([ownerId, plots]) => ({
        ownerId,
        places: [...groupBy(plots, (plot) => placeKey(centreOf(plot)))].flatMap(([key, here]) => {
          const known = byPlace.get(key);
          return known ? { ...known, plots: here } : [];
        }),
      }))
      .filter(({ places }) =>
        places.some(({ events }) => events.some((event) => noticeTime(event, false) <= present)),
      );
    if (farms.length === 0) return new Map();

    const records = await readForRule(
      db,
      farms.map(({ ownerId }) => ownerId),
      { crops: true },
      now(),
    );
    const due = new Map<string, Alert[]>();
    for (const { ownerId, places } of farms) {
      const began = performance.now();
      const alerts = alertsAmong(places, records.get(ownerId)?.crops ?? [], present);
      due.set(
        ownerId,
        alerts.filter(({ endsAt }) => endsAt > present),
      );
      await rest(began);
    }
    return due;
  };
}
