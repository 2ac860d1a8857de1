import { noteSeenWork, type Work } from '@farm/domain/logbook/seenWork';
import { and, arrayOverlaps, eq, not, or, sql, type SQL } from 'drizzle-orm';
import { isAmong } from '../database/columns';
import type { Db } from '../database/database';
import type { Write } from './store';
import { crops, interventions, tasks } from './tables';

/** The live work on some plots or crops, by their id. */
async function workOn(tx: Db, ownerId: string, ids: string[]): Promise<Map<string, Work[]>> {
  const read = (table: typeof crops | typeof interventions | typeof tasks, cropIds: SQL) => {
    const { id, createdAt, updatedAt, lineage } = table;
    return tx
      .select({
        id,
        createdAt,
        updatedAt,
        lineage,
        on: sql<string[]>`to_json(${cropIds} || ${table.plotId})`,
      })
      .from(table)
      .where(
        and(
          eq(table.ownerId, ownerId),
          not(table.deleted),
          or(isAmong(table.plotId, ids), arrayOverlaps(cropIds, sql`${`{${ids.join()}}`}::text::uuid[]`)),
        ),
      );
  };
  const rows = [
    ...(await read(crops, sql`array[]::uuid[]`)),
    ...(await read(interventions, sql`${interventions.cropIds}`)),
    ...(await read(tasks, sql`array[${tasks.cropId}]`)),
  ];
  const byParent = new Map(ids.map((id): [string, typeof rows] => [id, []]));
  for (const row of rows) for (const id of row.on) byParent.get(id)?.push(row);
  return byParent;
}

/**
 * Only a deleted plot or crop has `seenWork`. A client that sends none is taken to have seen what the server holds,
 * so that a phone whose work arrives afterwards is still told.
 */
export async function settleSeenWork(tx: Db, ownerId: string, writes: readonly Write[]): Promise<void> {
  const parents = writes.flatMap(({ resource, record }) =>
    (resource === 'plots' || resource === 'crops') && 'seenWork' in record ? [{ resource, record }] : [],
  );
  for (const { record } of parents) if (!record.deleted) record.seenWork = null;
  const unnoted = parents.filter(({ record }) => record.deleted && record.seenWork === null);
  if (unnoted.length === 0) return;
  const ids = unnoted.map(({ record }) => record.id);
  const work = await workOn(tx, ownerId, ids);
  for (const { resource, record } of unnoted) record.seenWork = noteSeenWork(resource, work.get(record.id)!);
}
