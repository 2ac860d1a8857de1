import { KEEP_DELETED_MS } from '@farm/domain/api';
import { RESOURCES } from '@farm/domain/logbook/resources';
import { and, eq, inArray, lte, or, sql, type SQL } from 'drizzle-orm';
import { isoAt } from '../database/columns';
import type { Db } from '../database/database';
import { ApiError } from '../http/errors';
import type { Services } from '../services';
import { asPurged, type Table } from './rows';
import { storeWrites, takeRevisions } from './store';
import { TABLES, tombstones } from './tables';

const isLongDeleted = (table: Table, now: number): SQL => lte(table.deletedAt, isoAt(now - KEEP_DELETED_MS));

/** Turns into tombstones the grower's records whose deletion arrived 30 days ago, and whatever lies on a purged plot. */
export async function purgeGrower(tx: Db, ownerId: string, now: number): Promise<void> {
  // Taking none still takes the lock, so an undo comes wholly before or after.
  await takeRevisions(tx, ownerId, 0);
  const purgedPlots = tx
    .select({ id: tombstones.id })
    .from(tombstones)
    .where(and(eq(tombstones.ownerId, ownerId), eq(tombstones.resource, 'plots')));
  for (const resource of RESOURCES) {
    const table = TABLES[resource];
    const isDue = or(
      isLongDeleted(table, now),
      'plotId' in table ? inArray(table.plotId, purgedPlots) : undefined,
    );
    const rows = await tx
      .select({ id: table.id, updatedAt: table.updatedAt })
      .from(table)
      .where(and(eq(table.ownerId, ownerId), isDue));
    if (rows.length === 0) continue;
    const before = await takeRevisions(tx, ownerId, rows.length);
    const writes = rows.map((row, at) => ({ resource, record: asPurged(row), revision: before + at + 1 }));
    await storeWrites(tx, ownerId, writes, isoAt(now));
  }
}

export async function purgeLogbooks({ db, now }: Services, stopping: AbortSignal): Promise<void> {
  const due = Object.values(TABLES).map(
    (table) => sql`select owner_id from ${table} where ${isLongDeleted(table, now())}`,
  );
  const { rows } = await db.execute<{ owner_id: string }>(sql.join(due, sql` union `));
  for (const { owner_id: ownerId } of rows) {
    if (stopping.aborted) return;
    await db
      .transaction((tx) => purgeGrower(tx, ownerId, now()))
      .catch((error: unknown) => {
        if (!(error instanceof ApiError && error.code === 'account_deleted')) throw error;
      });
  }
}
