import { RESOURCES, type Resource } from '@farm/domain/logbook/resources';
import { speciesKey } from '@farm/domain/species';
import { and, eq, sql } from 'drizzle-orm';
import { profiles } from '../account/tables';
import { columnNames, insertMany } from '../database/bulk';
import { isAmong } from '../database/columns';
import type { Db } from '../database/database';
import { prepared, type Slots } from '../database/prepared';
import { accountDeleted, conflict } from '../http/errors';
import type { Stored } from './known';
import { TABLES, tombstones } from './tables';

export interface Write {
  resource: Resource;
  record: Stored;
  revision: number;
}

const addRevisions = prepared((db, { ownerId, count }: Slots<'ownerId' | 'count'>) =>
  db
    .update(profiles)
    .set({ revision: sql`${profiles.revision} + ${count}` })
    .where(eq(profiles.id, ownerId))
    .returning({ revision: profiles.revision }),
);

/**
 * Takes the next `count` revisions and returns the one before them. It comes first in a write's transaction: the
 * row lock makes one grower's writes commit in the order of their revisions, so a pull never skips a late commit.
 */
export async function takeRevisions(tx: Db, ownerId: string, count: number): Promise<number> {
  const [profile] = await addRevisions(tx, { ownerId, count });
  if (!profile) throw accountDeleted();
  return profile.revision - count;
}

async function upsert(tx: Db, resource: Resource, rows: object[]): Promise<void> {
  const table = TABLES[resource];
  const assignments = columnNames(table)
    .filter((name) => name !== '"id"')
    .map((name) => `${name} = excluded.${name}`);
  const written = await tx.execute<{ count: number }>(sql`
    with written as (
      ${insertMany(table, rows)}
      on conflict (id) do update set ${sql.raw(assignments.join())} where ${table.ownerId} = excluded.owner_id
      returning 1)
    select count(*)::int from written`);
  // Another grower took one of the ids since it was looked up.
  if (written.rows[0]?.count !== rows.length) throw conflict();
}

/** Stores writes to distinct records. A `Purged` one replaces its row with a tombstone. */
export async function storeWrites(
  tx: Db,
  ownerId: string,
  writes: readonly Write[],
  receivedAt: string,
): Promise<void> {
  for (const resource of RESOURCES) {
    const rows: object[] = [];
    const purged: { id: string }[] = [];
    for (const { record, revision } of writes.filter((write) => write.resource === resource)) {
      const row = {
        ...record,
        ownerId,
        revision,
        deletedAt: record.deleted ? receivedAt : null,
        speciesKey: 'species' in record ? speciesKey(record.species) : undefined,
      };
      ('purged' in record ? purged : rows).push(row);
    }
    if (rows.length > 0) await upsert(tx, resource, rows);
    if (purged.length > 0) {
      const table = TABLES[resource];
      await tx.delete(table).where(
        and(
          eq(table.ownerId, ownerId),
          isAmong(
            table.id,
            purged.map(({ id }) => id),
          ),
        ),
      );
      await tx.execute(
        insertMany(
          tombstones,
          purged.map((row) => ({ ...row, resource })),
        ),
      );
    }
  }
}
