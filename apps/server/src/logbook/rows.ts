import type { Purged } from '@farm/domain/logbook/records';
import { RESOURCES, type RecordOf, type Resource } from '@farm/domain/logbook/resources';
import { getTableColumns } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { ONE_ROW, selectMany, type Selection } from '../database/bulk';
import type { Db } from '../database/database';
import { prepared, type Slots, type Values } from '../database/prepared';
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

export type OwnedReader<Name extends string> = <R extends Resource>(
  db: Db,
  resource: R,
  values: Values<Name>,
) => Promise<Owned<R>[]>;

/** Reads any resource's rows as the domain's records, each with its owner. */
export function ownedReader<Name extends string>(
  select: (table: Table, slots: Slots<Name>) => Selection,
  columnsOf: (table: Table) => Record<string, PgColumn> = ownedColumns,
): OwnedReader<Name> {
  const queries = perResource((table) =>
    prepared((db, slots: Slots<Name>) =>
      db.select({ rows: selectMany(db, table, columnsOf(table), select(table, slots)) }).from(ONE_ROW),
    ),
  );
  return async (db, resource, values) => {
    const [found] = await queries[resource](db, values);
    return found?.rows ?? [];
  };
}

/** The instant by which a resource's lists are ordered. */
export function listedBy(table: Table): PgColumn {
  return 'at' in table ? table.at : table.createdAt;
}

export function asPurged({ id, updatedAt }: { id: string; updatedAt: string }): Purged {
  return { id, updatedAt, deleted: true, purged: true };
}
