import { cheapestPractices } from '@farm/domain/advice/costAdvice';
import {
  attemptAt,
  isLost,
  isOpenTo,
  scoreOf,
  type Attempt,
  type Completion,
} from '@farm/domain/challenges/score';
import { ownFigures } from '@farm/domain/insights/comparison';
import { and, eq, lte, sql } from 'drizzle-orm';
import { profiles, type Grower } from '../account/tables';
import { monthsAround, readScoredChallenges, timeZoneOf } from '../challenges/calendar';
import { completions } from '../challenges/tables';
import { columnNames, insertMany } from '../database/bulk';
import { isAmong } from '../database/columns';
import type { Db } from '../database/database';
import { step } from '../jobs/pace';
import { readLedger } from './readLedger';
import { results } from './tables';

/** Read before the logbook and the challenges, so that a write meanwhile leaves the results outdated. */
export type Basis = Pick<Grower, 'revision' | 'level' | 'region'> & { profileId: string; edition: number };

const OVERWRITE = sql.raw(
  columnNames(results)
    .map((name) => `${name} = excluded.${name}`)
    .join(),
);

/** Works out one grower's results from their whole logbook, and stores them with the badges that they earn. */
export async function recompute(db: Db, basis: Basis, now: number): Promise<void> {
  const { profileId, level } = basis;
  const [ledger, challenges, earlier] = await Promise.all([
    readLedger(db, profileId, basis.revision),
    readScoredChallenges(db, now),
    db.select().from(completions).where(eq(completions.profileId, profileId)),
  ]);
  const clock = { now, timeZone: timeZoneOf(basis) };
  const size = ledger.items.length;
  const cheapest = await step(size, () => cheapestPractices(ledger));
  const figures = [...(await step(size, () => ownFigures(ledger, clock)))].map(([species, own]) => ({
    species,
    ...own,
    cheapest: cheapest.get(species) ?? null,
  }));
  const attempts: Attempt[] = [];
  for (const challenge of challenges)
    if (isOpenTo(challenge, level))
      attempts.push(await step(size, () => attemptAt(challenge, ledger, clock)));
  const completed: Completion[] = [];
  const lost = new Set<string>();
  for (const completion of earlier) {
    // The badge of a deleted challenge is final.
    const isScored = challenges.some(({ id }) => id === completion.challengeId);
    if (isScored && (await step(size, () => isLost(completion, { ledger, level }, clock))))
      lost.add(completion.challengeId);
    else completed.push(completion);
  }
  const score = scoreOf({ ledger, attempts, completed }, monthsAround(now), clock);

  // The account may have been deleted meanwhile, and another server may have stored later results.
  const isPresent = sql`exists (select from ${profiles} where ${profiles.id} = ${profileId} for key share)`;
  const isLater = and(lte(results.revision, basis.revision), lte(results.edition, basis.edition));
  const earned = score.newlyCompleted.map((completion) => ({ profileId, ...completion }));
  // Lost on its old terms and earned on its new ones. A statement may change a row only once.
  for (const { challengeId } of earned) lost.delete(challengeId);
  await db.execute(sql`
    with stored as (
      ${insertMany(results, [{ ...basis, ...score, figures }])} where ${isPresent}
      on conflict (profile_id) do update set ${OVERWRITE} where ${isLater} returning profile_id
    ), lost as (
      delete from ${completions}
      where profile_id = (select profile_id from stored) and ${isAmong(completions.challengeId, lost)})
    ${insertMany(completions, earned)} where exists (select from stored)
    on conflict (profile_id, challenge_id) do update set completed_at = excluded.completed_at, terms = excluded.terms`);
}
