import { SECOND_MS } from '@farm/domain/durations';
import { buildServer } from '../app';
import { openDatabase } from '../database/open';
import { OperatorError } from '../operatorError';
import type { Settings } from '../settings';

const GRACE_MS = 8 * SECOND_MS;

/** Serves until a signal comes, then lets the requests and jobs under way finish. */
export async function serve(settings: Settings): Promise<void> {
  // The listeners stay, since npm and a terminal may each pass on the same Ctrl-C.
  const signalled = new Promise((resolve) =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve).on('SIGHUP', resolve),
  );
  const { host, port, production, mail } = settings;
  const database = await openDatabase(settings);
  try {
    const { app, services } = await buildServer(settings, database);
    await app.ready();
    try {
      const address = await app.listen({ host, port }).catch((cause: Error) => {
        throw new OperatorError(`Cannot listen there; set another HOST or PORT. ${cause.message}`, { cause });
      });
      // Production's output is the structured log alone, which names the address too.
      if (!production) console.log(`Farming Community is listening on ${address}`);
      if (!mail) console.log('Sign in with any e-mail address and the code 000000.');
      services.jobs.start();
      await signalled;
      app.log.info('stopping');
    } finally {
      // A kept-alive connection whose request ends after this would otherwise be waited for.
      setInterval(() => app.server.closeIdleConnections(), 50).unref();
      setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
      await app.close();
    }
  } finally {
    await database.close();
  }
}
