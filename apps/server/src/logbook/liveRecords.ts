import { RESOURCES, type LogbookRecord, type Records, type Resource } from '@farm/domain/logbook/resources';
import { and, sql, type SQL } from 'drizzle-orm';
import { isAmong } from '../database/columns';
import type { Db } from '../database/database';
import { listedBy, perResource, selectOwned, type Table } from './rows';
import { plots, TABLES } from './tables';

/** The condition for rows that count: not deleted, and not on a deleted plot. */
export function isLive(table: Table): SQL {
  if (!('plotId' in table)) return sql`not ${table.deleted}`;
  return sql`(not ${table.deleted} and not exists (
    select from ${plots} as gone
    where gone.owner_id = ${table.ownerId} and gone.id = ${table.plotId} and gone.deleted_at is not null))`;
}

/** Per resource, a further condition, or `false` to leave its list empty. */
export type Narrowing = Partial<Record<Resource, SQL | false>>;

/** Each grower's live records, in one query per resource. */
export async function readRecordsOfMany(
  db: Db,
  ownerIds: readonly string[],
  narrowing: Narrowing = {},
): Promise<Map<string, Records>> {
  const byOwner = new Map(ownerIds.map((ownerId) => [ownerId, perResource((): LogbookRecord[] => [])]));
  for (const resource of RESOURCES) {
    const narrowed = narrowing[resource];
    if (narrowed === false) continue;
    const table = TABLES[resource];
    const rows = await selectOwned[resource](sql`from ${table}
      where ${and(isAmong(table.ownerId, ownerIds), isLive(table), narrowed)}
      order by ${listedBy(table)} desc, ${table.id} desc`)(db);
    for (const row of rows) byOwner.get(row.ownerId)?.[resource].push(row);
  }
  return byOwner as Map<string, Records>;
}

export async function readRecords(db: Db, ownerId: string, narrowing?: Narrowing): Promise<Records> {
  return (await readRecordsOfMany(db, [ownerId], narrowing)).get(ownerId) as Records;
}
