import { setImmediate } from 'node:timers/promises';
import { ownFigures, type SpeciesFigures } from '@farm/domain/insights/comparison';
import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import pLimit from 'p-limit';
import { profiles } from '../account/tables';
import { insertMany } from '../database/bulk';
import { isAmong } from '../database/columns';
import type { Db } from '../database/database';
import { readRecordsOfMany } from '../logbook/liveRecords';
import { crops, interventions, plots } from '../logbook/tables';
import { figureVersions, growerFigures } from './tables';

const GROWERS_PER_BATCH = 100;

type Version = typeof figureVersions.$inferSelect;

interface Batch {
  versions: Version[];
  /** For the growers whose figures had to be worked out again. */
  figures: Map<string, SpeciesFigures[]>;
}

const onFinishedCrop = sql`exists (
  select from ${crops} where ${crops.id} = any(${interventions.cropIds}) and ${crops.status} = 'finished')`;

// A row that changes or joins raises a highest revision, and one that leaves lowers the count.
const fingerprint = sql<string>`concat_ws(' ',
  (select max(${plots.revision}) from ${plots} where ${plots.ownerId} = ${profiles.id}),
  (select max(${crops.revision}) from ${crops} where ${crops.ownerId} = ${profiles.id}),
  (select concat_ws(' ', count(*), max(${interventions.revision})) from ${interventions}
    where ${interventions.ownerId} = ${profiles.id} and ${onFinishedCrop}))`;

const isStale = gt(profiles.revision, sql`coalesce(${figureVersions.revision}, 0)`);

/**
 * Whether anybody's figures need working out again. Most writes are about crops still growing and change
 * none, so this one statement also marks those growers as checked, and usually nothing more is needed.
 */
async function hasWork(db: Db, among: SQL | undefined): Promise<boolean> {
  const { rows } = await db.execute(sql`
    with stale as materialized (
      select ${profiles.id} as id, ${profiles.revision} as latest, ${figureVersions.fingerprint} as known,
        ${figureVersions.fingerprint} is not null and ${figureVersions.fingerprint} = ${fingerprint} as unchanged
      from ${profiles} left join ${figureVersions} on ${figureVersions.ownerId} = ${profiles.id}
      where ${and(among, isStale)}
    ), checked as (
      select id, latest from stale join ${figureVersions} on ${figureVersions.ownerId} = id
      where unchanged and ${figureVersions.fingerprint} = known and ${figureVersions.revision} < latest
      for update of ${figureVersions} skip locked
    ), marked as (
      update ${figureVersions} set revision = latest from checked where ${figureVersions.ownerId} = id
    )
    select id from stale where not unchanged limit 1`);
  return rows.length > 0;
}

async function readBatch(tx: Db, among: SQL | undefined): Promise<Batch> {
  const stale = await tx
    .select({
      ownerId: profiles.id,
      revision: profiles.revision,
      fingerprint,
      known: figureVersions.fingerprint,
    })
    .from(profiles)
    .leftJoin(figureVersions, eq(figureVersions.ownerId, profiles.id))
    .where(and(among, isStale))
    .limit(GROWERS_PER_BATCH);
  const changed = stale.filter((grower) => grower.fingerprint !== grower.known).map(({ ownerId }) => ownerId);
  const figures: Batch['figures'] = new Map();
  if (changed.length > 0) {
    const narrowing = { interventions: onFinishedCrop, tasks: false, baselines: false } as const;
    for (const [ownerId, records] of await readRecordsOfMany(tx, changed, narrowing))
      figures.set(
        ownerId,
        [...ownFigures(records)].map(([species, own]) => ({ species, ...own })),
      );
  }
  return { versions: stale.map(({ known, ...version }) => version), figures };
}

async function storeBatch(tx: Db, { versions, figures }: Batch): Promise<void> {
  // The lock holds off an account's deletion, and the order keeps two servers from deadlocking.
  const present = await tx
    .select({ id: profiles.id })
    .from(profiles)
    .where(
      isAmong(
        profiles.id,
        versions.map(({ ownerId }) => ownerId),
      ),
    )
    .orderBy(profiles.id)
    .for('key share');
  const rows = present.flatMap(({ id }) => versions.find(({ ownerId }) => ownerId === id) ?? []);
  const advanced = await tx.execute<{ id: string }>(sql`${insertMany(figureVersions, rows)}
    on conflict (owner_id) do update set revision = excluded.revision, fingerprint = excluded.fingerprint
    where ${figureVersions.revision} < excluded.revision
    returning owner_id as id`);
  const ownerIds = advanced.rows.map(({ id }) => id).filter((id) => figures.has(id));
  if (ownerIds.length === 0) return;
  await tx.delete(growerFigures).where(isAmong(growerFigures.ownerId, ownerIds));
  const fresh = ownerIds.flatMap(
    (ownerId) => figures.get(ownerId)?.map((own) => ({ ownerId, ...own })) ?? [],
  );
  await tx.execute(insertMany(growerFigures, fresh));
}

// Requests that arrive together then find the work done, instead of each doing it.
const oneAtATime = pLimit(1);

async function refreshBatch(db: Db, among: SQL | undefined): Promise<number> {
  const batch = await db.transaction((tx) => readBatch(tx, among), { isolationLevel: 'repeatable read' });
  if (batch.versions.length > 0) await db.transaction((tx) => storeBatch(tx, batch));
  return batch.versions.length;
}

/** Brings the figures of the profiles that meet `among` up to their last write. Not for use inside a transaction. */
export async function refreshFigures(db: Db, among: SQL | undefined, stopping?: AbortSignal): Promise<void> {
  if (!(await hasWork(db, among))) return;
  while (!stopping?.aborted && (await oneAtATime(refreshBatch, db, among)) === GROWERS_PER_BATCH)
    // The embedded database never yields by itself, and other requests are waiting.
    await setImmediate();
}
