import { EACH_MINUTE } from '../jobs/jobs';
import type { Subject } from '../services';
import { refreshEveryone } from './refresh';
import { results } from './tables';

/** A run ends before the next is due, so that those who have just written never queue behind everyone else. */
const RUN_MS = 50_000;

export const keepResults: Subject = (app, services) => {
  // A new release may have other formulas, or know as a species what was free text.
  app.addHook('onReady', async () => {
    await services.db.update(results).set({ edition: -1 });
  });

  services.jobs.add({
    name: 'results',
    schedule: EACH_MINUTE,
    run: (stopping) => refreshEveryone(services, RUN_MS, stopping),
  });
};
