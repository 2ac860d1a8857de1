import { sql } from 'drizzle-orm';
import type { Db } from './database';
import { prepared } from './prepared';
import { epochs } from './tables';

const selectEpoch = prepared((db) => db.select().from(epochs));

export async function readEpoch(db: Db): Promise<string> {
  const [row] = await selectEpoch(db, {});
  if (!row) throw new Error('The database has no epoch.');
  return row.epoch;
}

export async function ensureEpoch(db: Db): Promise<void> {
  await db.execute(
    sql`insert into ${epochs} select gen_random_uuid() where not exists (select from ${epochs})`,
  );
}

export async function renewEpoch(db: Db): Promise<void> {
  await db.execute(sql`with old as (delete from ${epochs}) insert into ${epochs} default values`);
}
