import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import pLimit from 'p-limit';
import { profiles } from '../account/tables';
import { insertMany } from '../database/bulk';
import { isAmong } from '../database/columns';
import type { Db } from '../database/database';
import { figuresAfter, type FigureRow } from './figures';
import { fingerprints, onlyWorkUnderWay, recordsUpTo } from './fingerprints';
import { figureVersions, growerFigures } from './tables';

/** Few, since a request may have to wait for the batch under way. */
const GROWERS_PER_BATCH = 20;

interface Batch {
  versions: (typeof figureVersions.$inferSelect)[];
  figures: FigureRow[];
}

/** For a query on `profiles`, left joined to `figureVersions`. */
export const isStale = gt(profiles.revision, sql`coalesce(${figureVersions.revision}, 0)`);

/**
 * The growers whose figures need working out again. Most writes are about crops still growing and change
 * none, so this one statement also marks those growers as checked, and usually nothing more is needed.
 */
async function findChanged(db: Db, among: SQL | undefined): Promise<string[]> {
  const { rows } = await db.execute<{ id: string }>(sql`
    with stale as materialized (
      select ${profiles.id} as id, ${profiles.revision} as latest, ${figureVersions.fingerprint} as known,
        case when ${figureVersions.fingerprint} is null then false when ${onlyWorkUnderWay} then true
          else ${figureVersions.fingerprint} = ${fingerprints} end as unchanged,
        ${recordsUpTo(profiles.revision)} as counted
      from ${profiles} left join ${figureVersions} on ${figureVersions.ownerId} = ${profiles.id}
      where ${and(among, isStale)}
    ), checked as (
      select id, latest, counted from stale join ${figureVersions} on ${figureVersions.ownerId} = id
      where unchanged and ${figureVersions.fingerprint} = known and ${figureVersions.revision} < latest
      for update of ${figureVersions} skip locked
    ), marked as (
      update ${figureVersions} set revision = latest, records = counted
      from checked where ${figureVersions.ownerId} = id
    )
    select id from stale where not unchanged`);
  return rows.map(({ id }) => id);
}

async function readBatch(tx: Db, ids: string[]): Promise<Batch> {
  const versions = await tx
    .select({
      ownerId: profiles.id,
      revision: profiles.revision,
      records: recordsUpTo(profiles.revision),
      fingerprint: fingerprints,
      known: figureVersions.fingerprint,
    })
    .from(profiles)
    .leftJoin(figureVersions, eq(figureVersions.ownerId, profiles.id))
    .where(and(isAmong(profiles.id, ids), isStale));
  return { versions, figures: versions.length > 0 ? await figuresAfter(tx, versions) : [] };
}

async function storeBatch(tx: Db, { versions, figures }: Batch): Promise<void> {
  const byId = new Map(versions.map((version) => [version.ownerId, version]));
  // The lock holds off an account's deletion, and the order keeps two servers from deadlocking.
  const present = await tx
    .select({ id: profiles.id })
    .from(profiles)
    .where(isAmong(profiles.id, byId.keys()))
    .orderBy(profiles.id)
    .for('key share');
  const rows = present.flatMap(({ id }) => byId.get(id) ?? []);
  const advanced = await tx.execute<{ id: string }>(sql`${insertMany(figureVersions, rows)}
    on conflict (owner_id) do update
    set revision = excluded.revision, records = excluded.records, fingerprint = excluded.fingerprint
    where ${figureVersions.revision} < excluded.revision
    returning owner_id as id`);
  const ownerIds = advanced.rows.map(({ id }) => id);
  await tx.delete(growerFigures).where(isAmong(growerFigures.ownerId, ownerIds));
  const fresh = figures.filter(({ ownerId }) => ownerIds.includes(ownerId));
  await tx.execute(insertMany(growerFigures, fresh));
}

// Requests that arrive together then find the work done, instead of each doing it.
const oneAtATime = pLimit(1);

async function refreshBatch(db: Db, ids: string[]): Promise<void> {
  const batch = await db.transaction((tx) => readBatch(tx, ids), { isolationLevel: 'repeatable read' });
  if (batch.versions.length > 0) await db.transaction((tx) => storeBatch(tx, batch));
}

/** Brings the figures of the profiles that meet `among` up to their last write. Not for use inside a transaction. */
export async function refreshFigures(db: Db, among: SQL | undefined, stopping?: AbortSignal): Promise<void> {
  const ids = await findChanged(db, among);
  for (let from = 0; from < ids.length && !stopping?.aborted; from += GROWERS_PER_BATCH)
    await oneAtATime(refreshBatch, db, ids.slice(from, from + GROWERS_PER_BATCH));
}
