import { costAdvice, isAboveMedian, type CostPerKg } from '@farm/domain/advice/costAdvice';
import { outlookOf, type Outlook } from '@farm/domain/advice/outlook';
import { recommendationId } from '@farm/domain/advice/recommendation';
import { weatherAdvice } from '@farm/domain/advice/weatherAdvice';
import type { Coordinates } from '@farm/domain/coordinates';
import { groupBy } from '@farm/domain/costs/sums';
import { centreOf, placeKey } from '@farm/domain/weather/forecast';
import { weatherFormats } from '@farm/domain/weather/formats';
import { and, eq, isNull, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import { profiles, type Grower } from '../account/tables';
import { costsAgainstRegion } from '../comparison/medians';
import { figureVersions } from '../comparison/tables';
import { insertMany } from '../database/bulk';
import { isAmong, isoAt } from '../database/columns';
import type { Db } from '../database/database';
import type { ReadForecast } from '../weather/forecasts';
import { readCurrentRecords, readFinishedCrops } from './inputs';
import { recommendations, type StoredAdvice } from './tables';

export type Reviewed = Pick<Grower, 'id' | 'language' | 'revision'>;
type Row = typeof recommendations.$inferSelect;

/** One pass over any number of growers, at one instant, which reads each place's forecast once. */
export interface Round {
  db: Db;
  now: number;
  outlooks: Map<string, Outlook | undefined>;
  readForecast: ReadForecast;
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

async function currentCostAdvice(
  db: Db,
  grower: Reviewed,
  dear: CostPerKg[],
  earlier: StoredAdvice[],
): Promise<StoredAdvice[]> {
  if (dear.length === 0) return [];
  const medians = dear.map(({ species, medianCostPerKg }) => `${species} ${medianCostPerKg}`).sort();
  // The fingerprint moves with the finished crops, and not with each entry on a growing one.
  const [version] = await db.select().from(figureVersions).where(eq(figureVersions.ownerId, grower.id));
  const basis = [version?.fingerprint ?? grower.revision, grower.language, ...medians].join();
  const standing = earlier.filter((advice) => advice.basis === basis);
  if (standing.length === dear.length) return standing;
  const records = await readFinishedCrops(
    db,
    grower.id,
    dear.map(({ species }) => species),
  );
  return costAdvice(dear, records, weatherFormats(grower.language)).map((advice) => ({ ...advice, basis }));
}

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
    .map((row) => ({ ...row, createdAt: at, dismissed: false }));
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
  const recordsByOwner = await readCurrentRecords(db, ids, now);
  await readOutlooks(
    round,
    [...recordsByOwner.values()].flatMap(({ plots }) => plots.map(centreOf)),
  );
  const dear = groupBy((await costsAgainstRegion(db, ids)).filter(isAboveMedian), ({ ownerId }) => ownerId);
  const rows = await db
    .select()
    .from(recommendations)
    .where(and(isAmong(recommendations.ownerId, ids), isNull(recommendations.withdrawnAt)));
  const rowsByOwner = groupBy(rows, ({ ownerId }) => ownerId);

  const current = [];
  for (const grower of growers) {
    const records = recordsByOwner.get(grower.id);
    const earlier = rowsByOwner.get(grower.id)?.map(({ advice }) => advice) ?? [];
    const formats = weatherFormats(grower.language);
    const all = [
      ...(records ? weatherAdvice(records, { outlooks, earlier, now, formats }) : []),
      ...(await currentCostAdvice(db, grower, dear.get(grower.id) ?? [], earlier)),
    ];
    current.push(
      ...all.map((advice) => ({ id: recommendationId(grower.id, advice), ownerId: grower.id, advice })),
    );
  }
  await store(db, rows, current, isoAt(now));
}
