import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { aPlot } from '../../../../packages/domain/test/builders';
import { openTestDatabase } from '../../test/database';
import { startPostgres } from '../../test/postgres';
import { callAt, standInToken } from '../../test/process';
import { createSite } from '../../test/site';

const onPostgres = test.runIf(process.env.TEST_DATABASE_URL);

onPostgres('a frozen PostgreSQL gives 503s, is used again once it thaws, and holds up no stop', async () => {
  const postgres = await startPostgres({ fsync: 'off' });
  onTestFinished(async () => void (await postgres.stop()));
  const server = await (await createSite({ embedded: true })).serve({ DATABASE_URL: postgres.url });
  const token = await standInToken(server.url, 'ana@example.org');
  const save = async (plot = aPlot()) =>
    (await callAt(server.url, token, 'PUT', `/plots/${plot.id}`, plot)).status;

  const thaw = await postgres.freeze();
  // More than the pool has connections: some are open, some opening and some wait.
  expect(await Promise.all(Array.from({ length: 20 }, () => save()))).toEqual(Array(20).fill(503));
  thaw();
  await vi.waitUntil(async () => (await save()) === 200, { timeout: 60_000 });

  await postgres.freeze();
  expect((await server.stop()).code).toBe(0);
});

onPostgres('a long query is left to finish', async () => {
  const { db, close } = await openTestDatabase();
  expect((await db.execute(sql`select pg_sleep(8)`).finally(close)).rows).toHaveLength(1);
});
