import type { Purged } from '@farm/domain/logbook/records';
import { RESOURCES, type LogbookRecord, type Resource } from '@farm/domain/logbook/resources';
import { getTableColumns } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { selector } from '../database/statements';
import { TABLES, tombstones } from './tables';

export type Table = (typeof TABLES)[Resource];

export function perResource<Value>(
  make: (table: Table, resource: Resource) => Value,
): Record<Resource, Value> {
  return Object.fromEntries(
    RESOURCES.map((resource) => [resource, make(TABLES[resource], resource)]),
  ) as Record<Resource, Value>;
}

function recordColumns(table: PgTable): Record<string, PgColumn> {
  const { ownerId, revision, deletedAt, speciesKey, ...columns } = getTableColumns(table);
  return columns;
}

/** Rows as the domain's records, without the server's own columns. */
export const selectRecords = perResource((table) => selector<LogbookRecord>(recordColumns(table)));

export const selectOwned = perResource((table) =>
  selector<LogbookRecord & { ownerId: string }>({ ...recordColumns(table), ownerId: table.ownerId }),
);

export const selectTombstones = selector<typeof tombstones.$inferSelect>(getTableColumns(tombstones));

/** The instant by which a resource's lists are ordered. */
export function listedBy(table: Table): PgColumn {
  return 'at' in table ? table.at : table.createdAt;
}

export function asPurged({ id, updatedAt }: { id: string; updatedAt: string }): Purged {
  return { id, updatedAt, deleted: true, purged: true };
}
