import type { Purged } from '@farm/domain/logbook/records';
import { RESOURCES, type LogbookRecord, type Resource } from '@farm/domain/logbook/resources';

/** What the synced copy holds for an id. */
export type Row = LogbookRecord | Purged;

export interface RowChange {
  resource: Resource;
  record: Row;
}

export const isPurged = (row: Row): row is Purged => 'purged' in row;

export function perResource<T>(make: (resource: Resource) => T): Record<Resource, T> {
  return Object.fromEntries(RESOURCES.map((resource) => [resource, make(resource)])) as Record<Resource, T>;
}

export const photoKeysOf = (row: Row | undefined): readonly string[] =>
  row && 'photoKeys' in row ? row.photoKeys : [];

export const plotIdOf = (row: Row): string | null => ('plotId' in row ? row.plotId : null);

export function cropIdsOf(row: Row): readonly string[] {
  if ('cropIds' in row) return row.cropIds;
  return 'cropId' in row && row.cropId ? [row.cropId] : [];
}

/** Whether a grower would see the same thing, whatever the stamps. */
export function sameContent(a: Row, b: Row): boolean {
  if (a.deleted || b.deleted) return a.deleted === b.deleted;
  const other: Record<string, unknown> = b;
  return Object.entries(a).every(
    ([field, value]) =>
      value === other[field] ||
      field === 'updatedAt' ||
      field === 'createdAt' ||
      field === 'lineage' ||
      (typeof value === 'object' && JSON.stringify(value) === JSON.stringify(other[field])),
  );
}

/** Whether the server's row should take the place of the one held. On a tie the server is right. */
export function supersedes(incoming: Row, held: Row | undefined): boolean {
  if (!held) return true;
  if (isPurged(incoming)) return !isPurged(held) || incoming.updatedAt > held.updatedAt;
  if (incoming.updatedAt > held.updatedAt) return true;
  return incoming.updatedAt === held.updatedAt && !sameContent(incoming, held);
}
