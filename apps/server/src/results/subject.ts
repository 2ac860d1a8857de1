import { EACH_MINUTE } from '../jobs/jobs';
import type { Subject } from '../services';
import { forgetCopy } from './readRecords';
import { refreshEveryone } from './refresh';
import { results } from './tables';

/** A run ends before the next is due, so that those who have just written never queue behind everyone else. */
const RUN_MS = 50_000;

export const keepResults: Subject = (app, services) => {
  const outdateEveryone = async (): Promise<void> =>
    void (await services.db.update(results).set({ edition: -1 }));
  // A new release may have other formulas, or know as a species what was free text.
  app.addHook('onReady', outdateEveryone);
  // Perennials' last year joins the medians. By noon UTC it has ended in every region.
  services.jobs.add({ name: 'new year', schedule: '0 12 1 1 *', run: outdateEveryone });

  services.events.on('sessionEnded', ({ profileId }) => forgetCopy(profileId));
  services.jobs.add({
    name: 'results',
    schedule: EACH_MINUTE,
    run: (stopping) => refreshEveryone(services, RUN_MS, stopping),
  });
};
