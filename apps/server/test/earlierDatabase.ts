import { PGlite } from '@electric-sql/pglite';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { openPglite } from '../src/database/embedded';
import { MIGRATIONS_FOLDER } from '../src/paths';

/** Opens, and so upgrades, the rows that a server with only the first few migrations wrote. */
export async function openEarlierDatabase(migrationCount: number, rowsByTable: Record<string, object[]>) {
  const client = new PGlite();
  await client.exec(`create schema drizzle;
    create table drizzle.__drizzle_migrations (id serial primary key, hash text not null, created_at bigint)`);
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_FOLDER }).slice(0, migrationCount);
  for (const { sql, hash, folderMillis } of migrations)
    await client.exec(`${sql.join(';')};
      insert into drizzle.__drizzle_migrations (hash, created_at) values ('${hash}', ${folderMillis})`);
  await client.exec('set session_replication_role = replica');
  for (const [table, rows] of Object.entries(rowsByTable)) {
    const insert = `insert into "${table}" overriding system value
      select * from json_populate_recordset(null::"${table}", $1::text::json)`;
    await client.query(insert, [JSON.stringify(rows)]);
  }
  await client.exec('reset session_replication_role');
  return openPglite(client);
}
