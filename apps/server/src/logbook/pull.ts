import type { Changes } from '@farm/domain/logbook/changePages';
import { RESOURCES } from '@farm/domain/logbook/resources';
import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Db } from '../database/database';
import { asPurged, selectRecords } from './rows';
import { TABLES, tombstones } from './tables';

export const PAGE_RECORDS = 5000;

interface Span {
  ownerId: string;
  after: number;
  upTo: number;
}

export const noChanges = (): Changes => ({
  plots: [],
  crops: [],
  interventions: [],
  tasks: [],
  baselines: [],
});

function isWithin(table: Record<'ownerId' | 'revision', PgColumn>, { ownerId, after, upTo }: Span): SQL {
  return sql`${table.ownerId} = ${ownerId} and ${table.revision} > ${after} and ${table.revision} <= ${upTo}`;
}

/** The revision at which a page is full. Edits leave gaps among revisions, so rows are counted. */
async function pageEnd(db: Db, span: Span): Promise<number> {
  if (span.upTo - span.after <= PAGE_RECORDS) return span.upTo;
  const revisions = [...Object.values(TABLES), tombstones].map(
    (table) =>
      sql`(select revision from ${table} where ${isWithin(table, span)} order by 1 limit ${PAGE_RECORDS})`,
  );
  const { rows } = await db.execute<{ revision: string | number }>(
    sql`${sql.join(revisions, sql` union all `)} order by 1 offset ${PAGE_RECORDS - 1} limit 1`,
  );
  return Number(rows[0]?.revision ?? span.upTo);
}

/**
 * One page of changes, and the revision that it reaches. It needs no snapshot: a row that is written meanwhile
 * moves past `upTo`, where the next pull finds it.
 */
export async function pull(db: Db, span: Span): Promise<{ changes: Changes; reached: number }> {
  const changes = noChanges();
  if (span.after >= span.upTo) return { changes, reached: span.upTo };
  const page = { ...span, upTo: await pageEnd(db, span) };
  for (const resource of RESOURCES) {
    const table = TABLES[resource];
    const records = await selectRecords(db, resource, {
      where: isWithin(table, page),
      orderBy: sql`${table.revision}`,
    });
    Object.assign(changes, { [resource]: records });
  }
  for (const row of await db.select().from(tombstones).where(isWithin(tombstones, page)))
    changes[row.resource].push(asPurged(row));
  return { changes, reached: page.upTo };
}
