import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';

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
