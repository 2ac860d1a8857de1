import type { Purged } from '@farm/domain/logbook/records';
import type { RecordOf, Resource } from '@farm/domain/logbook/resources';
import { getTableColumns, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Db } from '../database/database';
import { TABLES } from './tables';

export type Owned<Record> = Record & { ownerId: string };

interface Selection {
  where: SQL | undefined;
  orderBy?: SQL;
  limit?: number;
}

function select(
  db: Db,
  resource: Resource,
  extra: Record<string, PgColumn>,
  { where, orderBy, limit }: Selection,
): Promise<unknown[]> {
  const table: PgTable = TABLES[resource];
  const { ownerId, revision, deletedAt, speciesKey, ...fields } = getTableColumns(table);
  const query = db
    .select({ ...fields, ...extra })
    .from(table)
    .where(where)
    .$dynamic();
  if (orderBy) query.orderBy(orderBy);
  return limit ? query.limit(limit) : query;
}

/** Rows as the domain's records, without the server's own columns. */
export function selectRecords<R extends Resource>(
  db: Db,
  resource: R,
  selection: Selection,
): Promise<RecordOf[R][]> {
  return select(db, resource, {}, selection) as Promise<RecordOf[R][]>;
}

export function selectOwned<R extends Resource>(
  db: Db,
  resource: R,
  selection: Selection,
): Promise<Owned<RecordOf[R]>[]> {
  return select(db, resource, { ownerId: TABLES[resource].ownerId }, selection) as Promise<
    Owned<RecordOf[R]>[]
  >;
}

export function asPurged({ id, updatedAt }: { id: string; updatedAt: string }): Purged {
  return { id, updatedAt, deleted: true, purged: true };
}
