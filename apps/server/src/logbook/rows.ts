import type { Purged } from '@farm/domain/logbook/records';
import { RESOURCES, type RecordOf, type Resource } from '@farm/domain/logbook/resources';
import { getTableColumns, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Db } from '../database/database';
import { TABLES } from './tables';

export type Table = (typeof TABLES)[Resource];

export function perResource<Value>(
  make: (table: Table, resource: Resource) => Value,
): Record<Resource, Value> {
  return Object.fromEntries(
    RESOURCES.map((resource) => [resource, make(TABLES[resource], resource)]),
  ) as Record<Resource, Value>;
}

/** Those of the domain's record, and its owner. */
export function ownedColumns(table: PgTable): Record<string, PgColumn> {
  const { revision, deletedAt, speciesKey, ...columns } = getTableColumns(table);
  return columns;
}

export type Owned<R extends Resource = Resource> = RecordOf[R] & { ownerId: string };

interface Selection {
  where: SQL | undefined;
  orderBy?: SQLWrapper;
  limit?: number;
}

/** Rows as the domain's records, each with its owner. */
export async function readOwned<R extends Resource>(
  db: Db,
  resource: R,
  { where, orderBy, limit }: Selection,
): Promise<Owned<R>[]> {
  const table: Table = TABLES[resource];
  const query = db.select(ownedColumns(table)).from(table).where(where).$dynamic();
  if (orderBy) query.orderBy(orderBy.getSQL());
  if (limit) query.limit(limit);
  return (await query) as unknown as Owned<R>[];
}

/** The instant by which a resource's lists are ordered. */
export function listedBy(table: Table): PgColumn {
  return 'at' in table ? table.at : table.createdAt;
}

export function asPurged({ id, updatedAt }: { id: string; updatedAt: string }): Purged {
  return { id, updatedAt, deleted: true, purged: true };
}
