import { costAdvice } from '@farm/domain/advice/costAdvice';
import { outlookOf, type Outlook } from '@farm/domain/advice/outlook';
import { recommendationId } from '@farm/domain/advice/recommendation';
import {
  PLOT_RULES,
  rulesInPlay,
  WEATHER_RULES,
  weatherAdvice,
  type AdviceRecords,
} from '@farm/domain/advice/weatherAdvice';
import type { Coordinates } from '@farm/domain/coordinates';
import { groupBy } from '@farm/domain/costs/sums';
import { centreOf, placeKey } from '@farm/domain/weather/forecast';
import { weatherFormats } from '@farm/domain/weather/formats';
import { and, isNull, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import { profiles, type Grower } from '../account/tables';
import type { ReadCosts } from '../comparison/costs';
import { insertMany } from '../database/bulk';
import { isAmong, isoAt } from '../database/columns';
import type { Db } from '../database/database';
import { prepared, type Slots } from '../database/prepared';
import { rest } from '../jobs/pace';
import type { ReadForecast } from '../weather/forecasts';
import { readForRule, readPlots } from './inputs';
import { recommendations } from './tables';

export type Reviewed = Pick<Grower, 'id' | 'language'>;
type Row = typeof recommendations.$inferSelect;

/** One pass over any number of growers, at one instant, which reads each place's forecast once. */
export interface Round {
  db: Db;
  now: number;
  outlooks: Map<string, Outlook | undefined>;
  readForecast: ReadForecast;
  readCosts: ReadCosts;
  placesAtOnce: number;
}

async function readOutlooks(
  { now, outlooks, readForecast, placesAtOnce }: Round,
  places: Coordinates[],
): Promise<void> {
  const inTurn = pLimit(placesAtOnce);
  const unread = [...new Map(places.map((place) => [placeKey(place), place]))].filter(
    ([key]) => !outlooks.has(key),
  );
  await Promise.all(
    unread.map(async ([key, place]) => {
      const forecast = await inTurn(() => readForecast(place));
      outlooks.set(key, forecast && outlookOf(forecast, now));
    }),
  );
}

const readStored = prepared((db, { ids }: Slots<'ids'>) =>
  db
    .select()
    .from(recommendations)
    .where(and(isAmong(recommendations.ownerId, ids), isNull(recommendations.withdrawnAt))),
);

/** Writes only what changed, and leaves dismissals alone. */
async function store(
  db: Db,
  earlier: Row[],
  current: Pick<Row, 'id' | 'ownerId' | 'advice'>[],
  at: string,
): Promise<void> {
  const before = new Map(earlier.map(({ id, advice }) => [id, JSON.stringify(advice)]));
  const changed = current
    .filter(({ id, advice }) => before.get(id) !== JSON.stringify(advice))
    .map((row) => ({ ...row, createdAt: at }));
  // An account can be deleted in mid-review. One order of rows keeps two reviews from deadlocking.
  if (changed.length > 0)
    await db.execute(sql`${insertMany(recommendations, changed)}
      where exists (select from ${profiles} where ${profiles.id} = given."ownerId") order by id
      on conflict (id) do update set advice = excluded.advice, withdrawn_at = null`);

  for (const { id } of current) before.delete(id);
  if (before.size > 0)
    await db
      .update(recommendations)
      .set({ withdrawnAt: at })
      .where(isAmong(recommendations.id, before.keys()));
}

/** Runs every rule for these growers, and brings their stored advice in line. */
export async function review(round: Round, growers: readonly Reviewed[]): Promise<void> {
  const { db, now, outlooks } = round;
  const ids = growers.map(({ id }) => id);
  const [plotsByOwner, costs, rows] = await Promise.all([
    readPlots(db, ids).then(async (byOwner) => {
      await readOutlooks(round, [...byOwner.values()].flat().map(centreOf));
      return byOwner;
    }),
    round.readCosts(ids),
    readStored(db, { ids }),
  ]);
  const costsByOwner = groupBy(costs, ({ ownerId }) => ownerId);
  const rowsByOwner = groupBy(rows, ({ ownerId }) => ownerId);

  const farms = growers.map(({ id, language }) => {
    const earlier = rowsByOwner.get(id)?.map(({ advice }) => advice) ?? [];
    const context = { outlooks, earlier, now, formats: weatherFormats(language) };
    const records: AdviceRecords = { plots: plotsByOwner.get(id) ?? [], byRule: {} };
    return { id, context, records, rules: rulesInPlay(records.plots, context) };
  });
  for (const rule of WEATHER_RULES) {
    const concerned = farms.filter(({ rules }) => rules.has(rule));
    if (concerned.length === 0) continue;
    const read = await readForRule(
      db,
      concerned.map(({ id }) => id),
      PLOT_RULES[rule].reads,
      now,
    );
    for (const { id, records } of concerned) records.byRule[rule] = read.get(id);
  }

  const current = [];
  for (const { id, records, context } of farms) {
    const started = performance.now();
    const all = [
      ...weatherAdvice(records, context),
      ...costAdvice(costsByOwner.get(id) ?? [], context.formats),
    ];
    current.push(...all.map((advice) => ({ id: recommendationId(id, advice), ownerId: id, advice })));
    // Requests are waiting while the daily job runs.
    if (farms.length > 1) await rest(started);
  }
  await store(db, rows, current, isoAt(now));
}
