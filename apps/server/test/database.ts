import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { PGlite } from '@electric-sql/pglite';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import pg from 'pg';
import type { Database, Db } from '../src/database/database';
import { openPglite } from '../src/database/embedded';
import { renewEpoch } from '../src/database/epoch';
import { openPostgres } from '../src/database/postgres';
import { MIGRATIONS_FOLDER } from '../src/paths';

/** Making a PGlite takes seconds, so a migrated one is kept for as long as the migrations stay the same. */
async function migratedImage(): Promise<Blob> {
  const migrations = JSON.stringify(readMigrationFiles({ migrationsFolder: MIGRATIONS_FOLDER }));
  const name = createHash('sha256').update(migrations).digest('hex').slice(0, 16);
  const file = fileURLToPath(new URL(`../../../node_modules/.cache/pglite/${name}.tar`, import.meta.url));
  if (!existsSync(file)) {
    const client = new PGlite();
    await openPglite(client);
    const draft = `${file}.${randomUUID()}`;
    await mkdir(dirname(file), { recursive: true });
    await writeFile(draft, Buffer.from(await (await client.dumpDataDir('none')).arrayBuffer()));
    await rename(draft, file);
    await client.close();
  }
  return new Blob([await readFile(file)]);
}

/** An empty database on the PostgreSQL at `serverUrl`. */
export async function createPostgresDatabase(serverUrl: string) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  async function administer(command: string) {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(command).finally(() => client.end());
  }
  await administer(`create database ${name}`);
  const url = Object.assign(new URL(serverUrl), { pathname: `/${name}` }).href;
  return { url, drop: () => administer(`drop database ${name} with (force)`) };
}

/** In memory, or on the PostgreSQL that `TEST_DATABASE_URL` names. */
export async function openTestDatabase(): Promise<Database> {
  if (!process.env.TEST_DATABASE_URL) return openPglite(new PGlite({ loadDataDir: await migratedImage() }));
  const { url, drop } = await createPostgresDatabase(process.env.TEST_DATABASE_URL);
  const database = await openPostgres(url);
  return { ...database, close: () => database.close().then(drop) };
}

/** Remembers every row. The function returned puts them back under a new epoch, as a restore does. */
export async function snapshot(db: Db): Promise<() => Promise<void>> {
  const { rows } = await db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public'`,
  );
  const tables = rows.map(({ name }) => name);
  const contents = tables.map((name) => `(select json_agg(t)::text from "${name}" t) as "${name}"`);
  const [saved] = (await db.execute(sql.raw(`select ${contents.join()}`))).rows;
  return () =>
    db.transaction(async (tx) => {
      // Turns the foreign keys off, so that the tables need no order.
      await tx.execute(sql`set local session_replication_role = replica`);
      await tx.execute(
        sql.raw(`do $$ begin ${tables.map((name) => `delete from "${name}";`).join('')} end $$`),
      );
      for (const name of tables.filter((name) => saved[name])) {
        const table = sql.identifier(name);
        await tx.execute(sql`insert into ${table} overriding system value
          select * from json_populate_recordset(null::${table}, ${saved[name]}::text::json)`);
      }
      await renewEpoch(tx);
    });
}
