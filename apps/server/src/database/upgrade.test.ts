import { PGlite } from '@electric-sql/pglite';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { afterAll, expect, test } from 'vitest';
import stored from '../../test/firstSchema.json' with { type: 'json' };
import { startTestServer } from '../../test/server';
import { MIGRATIONS_FOLDER } from '../paths';
import { results } from '../results/tables';
import { openPglite } from './embedded';

/** The rows that a server of the first schema wrote, as Drizzle left that database. */
async function firstDatabase() {
  const client = new PGlite();
  const [first] = readMigrationFiles({ migrationsFolder: MIGRATIONS_FOLDER });
  await client.exec(`${first.sql.join(';')};
    create schema drizzle;
    create table drizzle.__drizzle_migrations (id serial primary key, hash text not null, created_at bigint);
    insert into drizzle.__drizzle_migrations (hash, created_at) values ('${first.hash}', ${first.folderMillis});
    set session_replication_role = replica`);
  for (const [table, rows] of Object.entries(stored.rows)) {
    const insert = `insert into "${table}" overriding system value
      select * from json_populate_recordset(null::"${table}", $1::text::json)`;
    await client.query(insert, [JSON.stringify(rows)]);
  }
  await client.exec('reset session_replication_role');
  return client;
}

const database = await openPglite(await firstDatabase());
const server = await startTestServer({ database });
afterAll(() => server.close().finally(database.close));
const { get } = await server.signIn({ email: stored.rows.profiles[0].email });

test.each(Object.entries(stored.replies))(
  '%s answers after the upgrade as it did before',
  async (url, before) => {
    expect((await get(url)).body).toMatchObject(before);
  },
);

test('figures are worked out again, under the species that a French name now means', async () => {
  expect(stored.rows.grower_figures).toMatchObject([{ species: 'tomates' }]);
  await get('/comparison/species');
  expect(await server.db.select().from(results)).toMatchObject([
    { figures: [{ species: 'tomato', costPerKg: 5 }] },
  ]);
});
