import { sql, type SQL } from 'drizzle-orm';
import type { Table } from './rows';
import { plots } from './tables';

/** The condition for rows that count: not deleted, and not on a deleted plot. */
export function isLive(table: Table): SQL {
  if (!('plotId' in table)) return sql`not ${table.deleted}`;
  return sql`(not ${table.deleted} and not exists (
    select from ${plots} as gone
    where gone.owner_id = ${table.ownerId} and gone.id = ${table.plotId} and gone.deleted_at is not null))`;
}
