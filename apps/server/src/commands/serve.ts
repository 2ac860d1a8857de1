import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@farm/domain/durations';
import { buildServer } from '../app';
import { CHECK_PHOTOS } from '../media/stocktaking';
import { OperatorError } from '../operatorError';
import type { Settings } from '../settings';
import { openSite } from './opening';

const GRACE_MS = 7 * SECOND_MS;
const LAST_MOMENT_MS = 7.5 * SECOND_MS;

async function serveUntil(signalled: Promise<unknown>, settings: Settings): Promise<void> {
  const { host, port, production, mail } = settings;
  const database = await openSite(settings);
  try {
    const { app, services } = await buildServer(settings, database);
    await app.ready();
    try {
      await services.jobs.run(CHECK_PHOTOS).catch((err: unknown) => app.log.error({ err }, 'job failed'));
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

/** Serves until a signal comes, then lets the requests and jobs under way finish. */
export async function serve(settings: Settings): Promise<void> {
  // The listeners stay, since npm and a terminal may each pass on the same Ctrl-C.
  const signalled = new Promise((resolve) =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve).on('SIGHUP', resolve),
  );
  // Whatever was acknowledged is on the disk, so nothing is lost by leaving a job or a database that hangs.
  await Promise.race([serveUntil(signalled, settings), signalled.then(() => sleep(LAST_MOMENT_MS))]);
}
