import { getTableColumns, sql, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Db } from './database';

export function columnNames(table: PgTable): string[] {
  return Object.values(getTableColumns(table)).map(
    ({ name, keyAsName }) => `"${keyAsName ? toSnakeCase(name) : name}"`,
  );
}

/**
 * An insert whose rows travel as one JSON parameter, which is far quicker to build than a parameter per value.
 * A field left out is `null`, not the column's default. An `on conflict` clause may follow.
 */
export function insertMany(table: PgTable, rows: readonly object[]): SQL {
  const shape = Object.entries(getTableColumns(table)).map(
    ([field, column]) => `"${field}" ${column.getSQLType()}`,
  );
  return sql`insert into ${table} (${sql.raw(columnNames(table).join())})
    select * from json_to_recordset(${JSON.stringify(rows)}::text::json) as given(${sql.raw(shape.join())})`;
}

/** A column as Drizzle would read it. Only an instant is spelt another way in PostgreSQL's JSON. */
function asJsonField([field, column]: [string, PgColumn]): [string, SQL.Aliased] {
  const isInstant = column.getSQLType().startsWith('timestamp');
  return [
    field,
    (isInstant ? sql`to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')` : sql`${column}`).as(field),
  ];
}

export interface Selection {
  where: SQL | undefined;
  orderBy?: SQLWrapper;
  limit?: Placeholder;
}

/** The same the other way: a subquery whose rows travel as one JSON value, which is far quicker to read. */
export function selectMany(
  db: Db,
  table: PgTable,
  columns: Record<string, PgColumn>,
  { where, orderBy, limit }: Selection,
): SQL<never[]> {
  const fields = Object.fromEntries(Object.entries(columns).map(asJsonField));
  const found = db.select(fields).from(table).where(where).$dynamic();
  if (orderBy) found.orderBy(orderBy.getSQL());
  if (limit) found.limit(limit);
  return sql<never[]>`(select coalesce(json_agg(found), '[]') from ${found} as found)`;
}

/** Drizzle's `select` needs a `from`, even for subqueries alone. */
export const ONE_ROW = sql`(select) as one_row`;
