import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { OperatorError } from '../operatorError';
import { MIGRATIONS_FOLDER } from '../paths';
import type { Database } from './database';
import { ensureEpoch } from './epoch';
import { startWatchdog } from './watchdog';

/** Drizzle's own never returns a connection on which `begin` fails, so each outage would shrink the pool for good. */
function transactionsOn(pool: pg.Pool): NodePgDatabase['transaction'] {
  const wrapped = new WeakMap<pg.PoolClient, NodePgDatabase>();
  return async (work, config) => {
    const client = await pool.connect();
    const db = wrapped.get(client) ?? drizzle(client, { casing: 'snake_case' });
    wrapped.set(client, db);
    // The connection's own `db` stands for the transaction, so that its prepared queries outlive it.
    return db.transaction(() => work(db as never), config).finally(() => client.release());
  };
}

export async function openPostgres(url: string): Promise<Database> {
  const watchdog = startWatchdog(url);
  const pool = new pg.Pool({
    connectionString: url,
    options: '-c timezone=UTC -c datestyle=ISO -c jit=off',
    stream: watchdog.watchedSocket,
    max: 15,
    idleTimeoutMillis: 300_000,
    connectionTimeoutMillis: 8000,
  });
  // Unheard, a dropped connection would end the process. Its query fails and is reported, and the pool reconnects.
  pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}));
  const db = drizzle(pool, { casing: 'snake_case' });
  db.transaction = transactionsOn(pool);

  const close = (): Promise<void> => pool.end().finally(watchdog.stop);

  async function withLock(name: string, wait: boolean, work: () => Promise<void>): Promise<void> {
    const client = await pool.connect();
    try {
      const take = wait ? 'pg_advisory_lock' : 'pg_try_advisory_lock';
      const { rows } = await client.query(`select ${take}(hashtext($1)) as taken`, [name]);
      if (rows[0].taken !== false) await work();
    } finally {
      const failed = await client.query('select pg_advisory_unlock_all()').then(() => false, Boolean);
      client.release(failed);
    }
  }

  try {
    await pool.query('select 1');
  } catch (cause) {
    await close();
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new OperatorError(`Cannot connect to DATABASE_URL: ${message || code}`, { cause });
  }
  await withLock('migrations', true, async () => {
    await migrate(db, { migrationsFolder: MIGRATIONS_FOLDER });
    await ensureEpoch(db);
  });
  return { db, pool, unlessBusy: (name, work) => withLock(name, false, work), close };
}
