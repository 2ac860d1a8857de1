import { EventEmitter } from 'node:events';
import { z } from 'zod';
import { requireSignIn } from './account/guard';
import type { Database } from './database/database';
import { readEpoch } from './database/epoch';
import { describeApi } from './http/openApi';
import { createFastify } from './http/plumbing';
import { serveWebApp } from './http/web';
import { scheduleHousekeeping } from './jobs/housekeeping';
import { createJobs } from './jobs/jobs';
import { noteRequest } from './jobs/pace';
import { PhotoFiles } from './media/photoFiles';
import type { App, Services } from './services';
import type { Settings } from './settings';
import { SUBJECTS } from './subjects';

export interface Server {
  app: App;
  services: Services;
}

/** The whole server, not yet listening and with its jobs not yet started. Closing it leaves the database open. */
export async function buildServer(settings: Settings, database: Database, now = Date.now): Promise<Server> {
  const app = await createFastify(settings);
  const { db, pool } = database;
  const jobs = createJobs(database, now, app.log);
  const photoFiles = new PhotoFiles(settings.dataDir);
  const services: Services = {
    db,
    pool,
    settings,
    now,
    jobs,
    events: new EventEmitter(),
    photoFiles,
    photoHolders: [],
    health: {},
  };
  app.server.on('request', noteRequest);
  scheduleHousekeeping(services);
  app.addHook('onClose', () => jobs.stop().finally(() => photoFiles.close()));

  await describeApi(app);
  app.get(
    '/health',
    {
      logLevel: 'error',
      config: { guest: true, rateLimit: false },
      schema: { response: { 200: z.looseObject({ status: z.literal('ok') }) } },
    },
    async () => {
      await readEpoch(db);
      const reports = Object.entries(services.health).map(([name, report]) => [name, report()]);
      return { status: 'ok' as const, ...Object.fromEntries(reports) };
    },
  );
  app.register(async (api: App) => {
    requireSignIn(api, services);
    for (const subject of Object.values(SUBJECTS))
      api.register(async (scope: App) => subject(scope, services));
  });
  app.register(serveWebApp);
  return { app, services };
}
