import { UNREAD_FIELDS } from '@farm/domain/costs/items';
import type { CostRecords } from '@farm/domain/costs/ledger';
import { sumOf } from '@farm/domain/costs/sums';
import { HOUR_MS } from '@farm/domain/durations';
import { and, eq, gt } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { LRUCache } from 'lru-cache';
import type { Db } from '../database/database';
import { readEpoch } from '../database/epoch';
import type { Slots } from '../database/prepared';
import { restAfterQuery } from '../jobs/pace';
import { ownedColumns, ownedReader, type Table } from '../logbook/rows';
import { tombstones } from '../logbook/tables';

// Sizes are in items, since one entry can be shared by 200 crops.
const PAGE = { firstRows: 200, maxRows: 1000, items: 20_000 };
/** Each is a few hundred megabytes. */
export const MAX_READ = { rows: 300_000, items: 2_000_000 };
/** A smaller logbook is read in one page. All the copies together take up to about 100 MB. */
export const COPIED = { fromItems: PAGE.firstRows, maxItems: 200_000 };

// Entries come first, so that every crop that they name is found.
const READ = ['interventions', 'crops', 'plots', 'baselines'] as const;

interface Row {
  id: string;
  revision: number;
  deleted: boolean;
  at?: string;
  createdAt?: string;
  plotId?: string;
  cropIds?: string[];
}

/** The rows that are not deleted. It holds every write up to `revision`, and may hold some later ones. */
interface Copy {
  epoch: string;
  revision: number;
  rows: Record<keyof CostRecords, Map<string, Row>>;
}

const copies = new LRUCache<string, Copy>({ maxSize: COPIED.maxItems, ttl: HOUR_MS, ttlAutopurge: true });

export const forgetCopy = (ownerId: string): void => void copies.delete(ownerId);

export const itemsIn = (row: Pick<Row, 'cropIds'>): number => row.cropIds?.length || 1;

function readColumns(table: Table): Record<string, PgColumn> {
  const unread: string[] = ['ownerId', ...('cropIds' in table ? UNREAD_FIELDS : [])];
  const columns = Object.entries(ownedColumns(table)).filter(([name]) => !unread.includes(name));
  return { ...Object.fromEntries(columns), revision: table.revision, deleted: table.deleted };
}

const readPage = ownedReader(
  (table, { ownerId, after, limit }: Slots<'ownerId' | 'after' | 'limit'>) => ({
    where: and(eq(table.ownerId, ownerId), gt(table.revision, after)),
    orderBy: table.revision,
    limit,
  }),
  readColumns,
);

/**
 * In pages and with no transaction, which on the embedded database would hold everybody up. The pages follow
 * revisions, so a row that is edited meanwhile is neither missed nor counted twice. Gives up past `MAX_READ`.
 */
async function catchUp(db: Db, ownerId: string, { revision, rows }: Copy): Promise<boolean> {
  for (const resource of READ) {
    const held = rows[resource];
    let [after, limit, items] = [revision, PAGE.firstRows, 0];
    while (true) {
      const began = performance.now();
      const page = (await readPage(db, resource, { ownerId, after, limit })) as unknown as Row[];
      for (const row of page)
        if (row.deleted) held.delete(row.id);
        else held.set(row.id, row);
      const last = page[limit - 1];
      if (!last) break;
      const itemsRead = sumOf(page, itemsIn);
      items += itemsRead;
      if (held.size > MAX_READ.rows || items > MAX_READ.items) return false;
      after = last.revision;
      limit = Math.min(PAGE.maxRows, Math.ceil((limit * PAGE.items) / itemsRead));
      await restAfterQuery(began);
    }
  }
  if (revision === 0) return true;
  const purged = await db
    .select()
    .from(tombstones)
    .where(and(eq(tombstones.ownerId, ownerId), gt(tombstones.revision, revision)));
  for (const { resource, id } of purged) if (resource !== 'tasks') rows[resource].delete(id);
  return true;
}

function newestFirst(a: Row, b: Row): number {
  const [first, second] = [a.at ?? a.createdAt ?? '', b.at ?? b.createdAt ?? ''];
  return (first === second ? a.id < b.id : first < second) ? 1 : -1;
}

/**
 * A grower's live records, with every write up to `revision`; past `MAX_READ`, none. A large logbook's rows are kept,
 * so that the next call reads only what was written since, as a phone would. One call at a time for each grower.
 */
export async function readRecords(db: Db, ownerId: string, revision: number): Promise<CostRecords> {
  const epoch = await readEpoch(db);
  const kept = copies.get(ownerId);
  const rows = { interventions: new Map(), crops: new Map(), plots: new Map(), baselines: new Map() };
  // As for a phone, another epoch or a revision that went back means that writes were lost.
  const copy: Copy = kept?.epoch === epoch && kept.revision <= revision ? kept : { epoch, revision: 0, rows };
  if (!(await catchUp(db, ownerId, copy))) {
    forgetCopy(ownerId);
    return { interventions: [], crops: [], plots: [], baselines: [] };
  }

  const lists = READ.map((resource) => [resource, [...copy.rows[resource].values()]] as const);
  const size = sumOf(lists, ([, list]) => sumOf(list, itemsIn));
  if (size >= COPIED.fromItems) copies.set(ownerId, { ...copy, revision }, { size });
  const isLive = ({ plotId }: Row): boolean => !plotId || copy.rows.plots.has(plotId);
  return Object.fromEntries(
    lists.map(([resource, list]) => [resource, list.filter(isLive).sort(newestFirst)]),
  ) as unknown as CostRecords;
}
