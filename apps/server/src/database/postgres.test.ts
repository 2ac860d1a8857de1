import { sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { aPlot } from '../../../../packages/domain/test/builders';
import { startTestServer } from '../../test/server';

const server = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
afterAll(server.close);

test('a transaction that fails leaves nothing behind', async () => {
  const failing = server.db.transaction(async (tx) => {
    await tx.execute(sql`delete from epochs`);
    throw new Error('Changed my mind');
  });
  await expect(failing).rejects.toThrow('Changed my mind');
  expect((await server.guest.get('/health')).status).toBe(200);
});

// The embedded database has no connections to lose.
if (server.services.pool)
  test('connections that drop as a transaction begins give a 503, and are replaced', async () => {
    const { pool } = server.services;
    const grower = await server.signIn();
    const plot = aPlot();
    for (let outage = 0; outage <= pool.options.max; outage++) {
      // The request's first connection checks the token, and its second is the transaction's.
      pool.once('acquire', () => pool.once('acquire', (client) => client.connection.stream.destroy()));
      expect((await grower.put(`/plots/${plot.id}`, plot)).status).toBe(503);
    }
    expect((await grower.put(`/plots/${plot.id}`, plot)).status).toBe(200);
  });
