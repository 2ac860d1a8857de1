import { and, isNotNull, lte } from 'drizzle-orm';
import { sessions, signInCodes } from '../account/tables';
import { isoAt } from '../database/columns';
import { rateWindows } from '../limits/tables';
import { purgeLogbooks } from '../logbook/purge';
import { purgePhotos } from '../media/purge';
import type { Services } from '../services';
import { vacuum } from './vacuum';

async function forgetExpired({ db, now }: Services): Promise<void> {
  const present = isoAt(now());
  // A deleted account's sessions stay, so that its phones are told however late they call.
  await db.delete(sessions).where(and(lte(sessions.expiresAt, present), isNotNull(sessions.profileId)));
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, present));
  await db.delete(rateWindows).where(lte(rateWindows.endsAt, present));
}

export function scheduleHousekeeping(services: Services): void {
  const { db, pool, jobs } = services;
  jobs.add({
    name: 'purge',
    schedule: '30 2 * * *',
    async run(stopping) {
      await purgeLogbooks(services, stopping);
      await purgePhotos(services);
      await forgetExpired(services);
    },
  });
  if (!pool) jobs.add({ name: 'vacuum', schedule: '45 * * * *', run: (stopping) => vacuum(db, stopping) });
}
