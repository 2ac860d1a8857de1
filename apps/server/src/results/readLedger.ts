import { UNREAD_FIELDS, type Work } from '@farm/domain/costs/items';
import { ledgerOf, type CostRecords, type Ledger } from '@farm/domain/costs/ledger';
import { sumOf } from '@farm/domain/costs/sums';
import type { Baseline, Crop, Plot } from '@farm/domain/logbook/records';
import { and, eq, gt } from 'drizzle-orm';
import type { Db } from '../database/database';
import { rest, step } from '../jobs/pace';
import { isLive } from '../logbook/liveRecords';
import { ownedColumns, type Table } from '../logbook/rows';
import { baselines, crops, interventions, plots } from '../logbook/tables';

// Sizes are in items, since one entry can be shared by 200 crops.
const PAGE = { firstRows: 200, maxRows: 1000, items: 20_000 };
const ITEMS_PER_STEP = 50_000;
/** Each is a few hundred megabytes. */
export const MAX_READ = { rows: 300_000, items: 2_000_000 };

type Row = { id: string; revision: number; at?: string; createdAt?: string; cropIds?: string[] };

const itemsIn = (row: Pick<Row, 'cropIds'>): number => row.cropIds?.length || 1;

function newestFirst(a: Row, b: Row): number {
  const [first, second] = [a.at ?? a.createdAt ?? '', b.at ?? b.createdAt ?? ''];
  return (first === second ? a.id < b.id : first < second) ? 1 : -1;
}

/**
 * In pages and with no transaction, which on the embedded database would hold everybody up. The pages follow
 * revisions, so a row that is edited meanwhile is neither missed nor counted twice. `null` is too many.
 */
async function readLive<R>(
  db: Db,
  ownerId: string,
  table: Table,
  unread: readonly string[] = [],
): Promise<R[] | null> {
  const columns = Object.entries(ownedColumns(table)).filter(
    ([name]) => name !== 'ownerId' && !unread.includes(name),
  );
  const selection = { ...Object.fromEntries(columns), revision: table.revision };
  const found = new Map<string, Row>();
  let [after, limit, items] = [0, PAGE.firstRows, 0];
  while (found.size <= MAX_READ.rows && items <= MAX_READ.items) {
    const began = performance.now();
    const rows = (await db
      .select(selection)
      .from(table)
      .where(and(eq(table.ownerId, ownerId), gt(table.revision, after), isLive(table)))
      .orderBy(table.revision)
      .limit(limit)) as Row[];
    for (const row of rows) found.set(row.id, row);
    const last = rows[limit - 1];
    if (!last) return [...found.values()].sort(newestFirst) as R[];
    const itemsRead = sumOf(rows, itemsIn);
    items += itemsRead;
    after = last.revision;
    limit = Math.min(PAGE.maxRows, Math.ceil((limit * PAGE.items) / itemsRead));
    await rest(began);
  }
  return null;
}

async function readRecords(db: Db, ownerId: string): Promise<CostRecords | null> {
  // Entries come first, so that every crop that they name is found.
  const entries = await readLive<Work>(db, ownerId, interventions, UNREAD_FIELDS);
  const [ofPlots, ofCrops, ofBaselines] = await Promise.all([
    readLive<Plot>(db, ownerId, plots),
    readLive<Crop>(db, ownerId, crops),
    readLive<Baseline>(db, ownerId, baselines),
  ]);
  if (!entries || !ofPlots || !ofCrops || !ofBaselines) return null;
  return { plots: ofPlots, crops: ofCrops, baselines: ofBaselines, interventions: entries };
}

/** A grower's whole ledger, made in short steps from the oldest entry on. Past `MAX_READ` it is an empty one. */
export async function readLedger(db: Db, ownerId: string): Promise<Ledger> {
  const records = (await readRecords(db, ownerId)) ?? {
    plots: [],
    crops: [],
    baselines: [],
    interventions: [],
  };
  let ledger: Ledger | undefined;
  let items = 0;
  for (let from = records.interventions.length - 1; from > 0; from--) {
    items += itemsIn(records.interventions[from] as Work);
    if (items < ITEMS_PER_STEP) continue;
    ledger = await step(() =>
      ledgerOf({ ...records, interventions: records.interventions.slice(from) }, ledger),
    );
    items = 0;
  }
  return step(() => ledgerOf(records, ledger));
}
