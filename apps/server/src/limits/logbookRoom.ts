import { RESOURCES, type Resource } from '@farm/domain/logbook/resources';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../database/database';
import { ApiError } from '../http/errors';
import { TABLES, tombstones } from '../logbook/tables';

/** Over an account's life. Deleted records count, since their tombstones stay. */
export const MAX_RECORDS: Record<Resource, number> = {
  plots: 10_000,
  crops: 200_000,
  interventions: 1_000_000,
  tasks: 500_000,
  baselines: 20_000,
};

/** Takes the room for one new record, or returns the 413. */
export type TakeRoom = (resource: Resource) => ApiError | undefined;

/** `adding` are the kinds of a write's new records, and `revision` the grower's once it is stored. */
export async function logbookRoom(
  db: Db,
  ownerId: string,
  { adding, revision }: { adding: readonly Resource[]; revision: number },
): Promise<TakeRoom> {
  const held: Partial<Record<Resource, number>> = {};
  for (const resource of RESOURCES) {
    // Each record has taken a revision, so most growers never need counting.
    if (revision <= MAX_RECORDS[resource] || !adding.includes(resource)) continue;
    const table = TABLES[resource];
    held[resource] =
      (await db.$count(table, eq(table.ownerId, ownerId))) +
      (await db.$count(tombstones, and(eq(tombstones.ownerId, ownerId), eq(tombstones.resource, resource))));
  }
  return (resource) => {
    const maximum = MAX_RECORDS[resource];
    held[resource] = (held[resource] ?? 0) + 1;
    if (held[resource] <= maximum) return undefined;
    return new ApiError(413, 'logbook_full', 'refusals.logbookFull', { values: { maximum } });
  };
}
