import { is, noopDecoder, sql, type SQL } from 'drizzle-orm';
import { PgColumn, PgDialect } from 'drizzle-orm/pg-core';
import type { Db } from './database';

const dialect = new PgDialect({ casing: 'snake_case' });

/** Runs with values for its `sql.placeholder`s. */
export type Statement<Row> = (db: Db, values?: Record<string, unknown>) => Promise<Row[]>;

/** Makes the statement `select <the columns> <rest>`. PostgreSQL keeps the plan of one that has a `name`. */
export type Selector<Row> = (rest: SQL, name?: string) => Statement<Row>;

/**
 * For the hot paths. Drizzle's builder works out the column list for every query, and each column's decoder for
 * every row, which costs more than the database does. Here both are worked out once.
 */
export function selector<Row>(columns: Record<string, PgColumn | SQL>): Selector<Row> {
  const fields = Object.entries(columns).map(([field, column]) => ({
    field,
    decoder: is(column, PgColumn) ? column : noopDecoder,
  }));
  const list = sql.raw(dialect.sqlToQuery(sql.join(Object.values(columns), sql`,`)).sql);

  function toRow(values: unknown[]): Row {
    const row: Record<string, unknown> = {};
    fields.forEach(({ field, decoder }, at) => {
      row[field] = values[at] === null ? null : decoder.mapFromDriverValue(values[at]);
    });
    return row as Row;
  }

  return (rest, name) => {
    const query = dialect.sqlToQuery(sql`select ${list} ${rest}`);
    return (db, values) =>
      db._.session
        .prepareQuery<{ execute: Row[]; all: unknown; values: unknown }>(
          query,
          undefined,
          name,
          true,
          (rows) => rows.map(toRow),
        )
        .execute(values);
  };
}
