import type { Purged } from '@farm/domain/logbook/records';
import { RESOURCES, type LogbookRecord, type Resource } from '@farm/domain/logbook/resources';
import { isAmong } from '../database/columns';
import type { Db } from '../database/database';
import { prepared, type Slots } from '../database/prepared';
import { asPurged, ownedReader, perResource } from './rows';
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

const readRecords = ownedReader((table, { ids }: Slots<'ids'>) => ({ where: isAmong(table.id, ids) }));
const readTombstones = prepared((db, { ids }: Slots<'ids'>) =>
  db.select().from(tombstones).where(isAmong(tombstones.id, ids)),
);

export async function loadKnown(db: Db, growerId: string, references: readonly Reference[]): Promise<Known> {
  const known: Known = perResource(() => new Map());
  const absent: string[] = [];
  for (const resource of RESOURCES) {
    const ids = [...new Set(references.filter(([name]) => name === resource).map(([, id]) => id))];
    if (ids.length === 0) continue;
    for (const { ownerId, ...record } of await readRecords(db, resource, { ids }))
      known[resource].set(record.id, ownerId === growerId ? record : SOMEBODY_ELSES);
    for (const id of ids) if (!known[resource].has(id)) absent.push(id);
  }
  if (absent.length > 0)
    for (const row of await readTombstones(db, { ids: absent }))
      known[row.resource].set(row.id, row.ownerId === growerId ? asPurged(row) : SOMEBODY_ELSES);
  return known;
}
