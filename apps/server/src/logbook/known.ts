import type { Purged } from '@farm/domain/logbook/records';
import { RESOURCES, type LogbookRecord, type Resource } from '@farm/domain/logbook/resources';
import type { SQL } from 'drizzle-orm';
import { ONE_ROW, selectMany } from '../database/bulk';
import { isAmong } from '../database/columns';
import type { Db } from '../database/database';
import { prepared, type Slots } from '../database/prepared';
import { asPurged, ownedColumns, perResource, type Owned, type Table } from './rows';
import { tombstones } from './tables';

export type Stored = LogbookRecord | Purged;
export type Reference = readonly [Resource, string];
export const SOMEBODY_ELSES = Symbol();

/** What the database holds under some ids, as one grower may know it. */
export type Known = Record<Resource, Map<string, Stored | typeof SOMEBODY_ELSES>>;

export function parentsOf(record: LogbookRecord): Reference[] {
  const plotIds = 'plotId' in record && record.plotId ? [record.plotId] : [];
  const cropIds =
    'cropIds' in record ? record.cropIds : 'cropId' in record && record.cropId ? [record.cropId] : [];
  return [...plotIds.map((id): Reference => ['plots', id]), ...cropIds.map((id): Reference => ['crops', id])];
}

type Found = { [R in Resource]: Owned<R>[] } & { tombstones: (typeof tombstones.$inferSelect)[] };

const lookUp = prepared((db, ids: Slots<keyof Found>) => {
  const rowsOf = (table: Table | typeof tombstones, name: keyof Found): SQL<never[]> =>
    selectMany(db, table, ownedColumns(table), { where: isAmong(table.id, ids[name]) });
  return db.select({ ...perResource(rowsOf), tombstones: rowsOf(tombstones, 'tombstones') }).from(ONE_ROW);
});

export async function loadKnown(db: Db, growerId: string, references: readonly Reference[]): Promise<Known> {
  const ids = perResource((_table, resource) => [
    ...new Set(references.filter(([name]) => name === resource).map(([, id]) => id)),
  ]);
  const found: Found = (await lookUp(db, { ...ids, tombstones: Object.values(ids).flat() }))[0]!;
  const known: Known = perResource(() => new Map());
  for (const row of found.tombstones)
    known[row.resource].set(row.id, row.ownerId === growerId ? asPurged(row) : SOMEBODY_ELSES);
  for (const resource of RESOURCES)
    for (const { ownerId, ...record } of found[resource])
      known[resource].set(record.id, ownerId === growerId ? record : SOMEBODY_ELSES);
  return known;
}
