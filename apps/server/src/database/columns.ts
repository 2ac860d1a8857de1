import { Placeholder, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { customType } from 'drizzle-orm/pg-core';

/** From `2027-03-01 08:00:00.5+00`: every connection is in UTC, so no date needs parsing. */
function toIso(stored: string): string {
  return `${stored.slice(0, 10)}T${stored.slice(11, 19)}.${stored.slice(20, -3).padEnd(3, '0').slice(0, 3)}Z`;
}

/** A `timestamptz` column that is written and read as the domain's canonical ISO string. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: toIso,
});

export function isoAt(milliseconds: number): string {
  return new Date(milliseconds).toISOString();
}

/** Like `inArray` for UUIDs, with one parameter however many there are. */
export function isAmong(column: SQLWrapper, ids: Iterable<string> | Placeholder): SQL {
  return sql`${column} = any(${ids instanceof Placeholder ? ids : sql.param([...ids])}::uuid[])`;
}
