import { Socket } from 'node:net';
import { SECOND_MS } from '@farm/domain/durations';
import pg from 'pg';

const PATIENCE_MS = 5 * SECOND_MS;

export interface Watchdog {
  /** For a pool's `stream` option. */
  watchedSocket(): Socket;
  stop(): void;
}

/**
 * A frozen or cut-off PostgreSQL closes no connection, so queries would wait for good. A time limit on each would
 * also end the long ones that are well, such as a migration. So a connection of its own asks each second, and when
 * no answer comes, every connection is cut.
 */
export function startWatchdog(connectionString: string): Watchdog {
  const sockets = new Set<Socket>();

  function watchedSocket(): Socket {
    const socket = new Socket();
    sockets.add(socket.once('close', () => sockets.delete(socket)));
    return socket;
  }

  function cutAll(): void {
    const silence = Object.assign(new Error('PostgreSQL does not answer.'), { code: 'ETIMEDOUT' });
    for (const socket of sockets) socket.destroy(silence);
  }

  const probe = new pg.Pool({ connectionString, max: 1, stream: watchedSocket }).on('error', () => {});
  let silentSeconds = 0;
  // Counting ticks, not time, keeps a pause of this process from being taken for PostgreSQL's.
  const ticker = setInterval(() => {
    // A refusal is an answer too.
    const heard = (): void => void (silentSeconds = 0);
    if (silentSeconds++ === 0) probe.query('select 1').then(heard, heard);
    else if (silentSeconds * SECOND_MS > PATIENCE_MS) cutAll();
  }, SECOND_MS).unref();

  return {
    watchedSocket,
    stop() {
      clearInterval(ticker);
      void probe.end();
    },
  };
}
