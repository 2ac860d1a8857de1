import { createAdapter } from '@socket.io/postgres-adapter';
import type { FastifyBaseLogger } from 'fastify';
import type { Pool, PoolClient } from 'pg';
import type { Server } from 'socket.io';

/** Passes broadcasts, leaves and sign-outs between the servers that share a PostgreSQL. */
export function relayThrough(pool: Pool, io: Server, log: FastifyBaseLogger): void {
  let wasCutOff = false;

  async function connectListener(): Promise<PoolClient> {
    const client = await pool.connect();
    // The adapter never returns a connection that has dropped, which would shrink the pool and hang a shutdown.
    client.once('end', () => {
      wasCutOff = true;
      client.release(true);
    });
    // What was relayed meanwhile is lost. Phones reconnect by themselves, are checked again and fetch what they missed.
    if (wasCutOff) for (const socket of io.sockets.sockets.values()) socket.conn.close();
    return client;
  }

  const lent = { query: pool.query.bind(pool), connect: connectListener } as Pool;
  io.adapter(createAdapter(lent, { errorHandler: (error) => log.error(error) }));
}
