import type { Purged } from '@farm/domain/logbook/records';
import { RESOURCES, type LogbookRecord, type Resource } from '@farm/domain/logbook/resources';
import type { ParentResource } from '@farm/domain/logbook/seenWork';

/** What the synced copy holds for an id. */
export type Row = LogbookRecord | Purged;

export interface RowChange {
  resource: Resource;
  record: Row;
}

/** The kinds that can lie on a plot or crop. */
export const WORK_RESOURCES = ['crops', 'interventions', 'tasks'] as const;

export const isParent = (resource: Resource): resource is ParentResource =>
  resource === 'plots' || resource === 'crops';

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

/** Whether `b` has each value that `a` has. A field that `a` lacks is one that its writer did not know. */
export function sameFields(a: Row, b: Row, ignored: readonly string[] = []): boolean {
  const other: Record<string, unknown> = b;
  return Object.entries(a).every(
    ([field, value]) =>
      value === other[field] ||
      ignored.includes(field) ||
      (typeof value === 'object' && JSON.stringify(value) === JSON.stringify(other[field])),
  );
}

/** Whether a grower would see the same thing, whatever the stamps. */
export function sameContent(a: Row, b: Row): boolean {
  if (a.deleted || b.deleted) return a.deleted === b.deleted;
  return sameFields(a, b, ['updatedAt', 'createdAt', 'lineage', 'seenWork']);
}

/** Whether the server's row should take the place of the one held. On a tie the server is right. */
export function supersedes(incoming: Row, held: Row | undefined): boolean {
  if (!held) return true;
  if (isPurged(incoming)) return !isPurged(held) || incoming.updatedAt > held.updatedAt;
  if (incoming.updatedAt > held.updatedAt) return true;
  return incoming.updatedAt === held.updatedAt && !sameFields(incoming, held);
}
