import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { drizzle } from 'drizzle-orm/pglite';
import { migrate } from 'drizzle-orm/pglite/migrator';
import { expect, onTestFinished, test } from 'vitest';
import { photos } from '../media/tables';
import { MIGRATIONS_FOLDER } from '../paths';
import { openPglite } from './embedded';

async function asFirstReleased(): Promise<PGlite> {
  const folder = await mkdtemp(join(tmpdir(), 'farm-migrations-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await cp(MIGRATIONS_FOLDER, folder, { recursive: true });
  const file = join(folder, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(file, 'utf8'));
  await writeFile(file, JSON.stringify({ ...journal, entries: journal.entries.slice(0, 1) }));
  const client = new PGlite();
  await migrate(drizzle(client), { migrationsFolder: folder });
  return client;
}

test('a database of the first release comes through every migration', async () => {
  const client = await asFirstReleased();
  await client.exec(`
    insert into profiles (email, created_at) values ('ana@example.org', now());
    insert into photos (key, owner_id, uploaded, created_at) select id, id, true, now() from profiles;
    insert into figure_versions select id, 3, '1 2 1 3' from profiles`);
  const { db, close } = await openPglite(client);
  expect(await db.select().from(photos).finally(close)).toMatchObject([{ uploaded: true, bytes: null }]);
}, 60_000);
