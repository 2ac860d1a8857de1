import { DAY_MS } from '@farm/domain/durations';
import { gt, lt } from 'drizzle-orm';
import { profiles } from '../account/tables';
import { isoAt } from '../database/columns';
import type { Job } from '../jobs/jobs';
import { unhurried } from '../jobs/pace';
import type { Services } from '../services';
import { review, type Round } from './review';
import { recommendations } from './tables';

const GROWERS_AT_ONCE = 10;
/** Leaves most of the calls to the source for growers who are waiting. */
const PLACES_AT_ONCE = 8;
/** Longer than a forecast reaches. */
const KEEP_WITHDRAWN_MS = 10 * DAY_MS;

export function dailyAdvice({ db, now }: Services, readers: Pick<Round, 'readForecast' | 'readCosts'>): Job {
  return {
    name: 'recommendations',
    schedule: '0 4 * * *',
    async run(stopping) {
      const round: Round = {
        db,
        now: now(),
        outlooks: new Map(),
        ...readers,
        placesAtOnce: PLACES_AT_ONCE,
      };
      let after: string | undefined;
      do {
        const growers = await db
          .select({ id: profiles.id, language: profiles.language })
          .from(profiles)
          .where(after ? gt(profiles.id, after) : undefined)
          .orderBy(profiles.id)
          .limit(GROWERS_AT_ONCE);
        await unhurried(() => review(round, growers));
        after = growers[GROWERS_AT_ONCE - 1]?.id;
      } while (after && !stopping.aborted);
      await db
        .delete(recommendations)
        .where(lt(recommendations.withdrawnAt, isoAt(round.now - KEEP_WITHDRAWN_MS)));
    },
  };
}
