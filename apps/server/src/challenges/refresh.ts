import { setImmediate, setTimeout } from 'node:timers/promises';
import { contestOf, scoreOf, type Contest, type Score } from '@farm/domain/challenges/score';
import { groupBy } from '@farm/domain/costs/sums';
import { DAY_MS } from '@farm/domain/durations';
import type { Records } from '@farm/domain/logbook/resources';
import { and, eq, gt, lt, lte, or, sql, type SQL } from 'drizzle-orm';
import pLimit from 'p-limit';
import { profiles } from '../account/tables';
import { insertMany } from '../database/bulk';
import { isAmong, isoAt } from '../database/columns';
import type { Db } from '../database/database';
import type { Services } from '../services';
import { addMonthlyChallenges, edition, monthsAround, readScoredChallenges, timeZoneOf } from './calendar';
import { readScoredRecords } from './scoredRecords';
import { completions, scores } from './tables';

interface Pace {
  growersAtOnce: number;
  /** The rest after each batch, as a share of the time that it took. */
  rest: number;
}

const FOR_A_READER: Pace = { growersAtOnce: 50, rest: 0 };
/** Every request waits a little for the batch under way. */
const IN_THE_BACKGROUND: Pace = { growersAtOnce: 10, rest: 0.5 };

type Scored = typeof scores.$inferSelect & Score;

/** The grower has written, moved or changed level since, or one of their baselines has come of age. */
function hasChanged(now: number): SQL | undefined {
  return or(
    gt(profiles.revision, sql`coalesce(${scores.revision}, 0)`),
    sql`${scores.profileId} is not null
      and (${profiles.level}, ${profiles.region}) is distinct from (${scores.level}, ${scores.region})`,
    lte(scores.expiresAt, isoAt(now)),
  );
}

function selectGrowers(db: Db, where: SQL | undefined) {
  const { id, revision, level, region } = profiles;
  return db
    .select({ profileId: id, revision, level, region, edition })
    .from(profiles)
    .leftJoin(scores, eq(scores.profileId, id))
    .where(where);
}

async function scoreBatch(tx: Db, where: SQL | undefined, now: number): Promise<Scored[]> {
  const growers = await selectGrowers(tx, where);
  if (growers.length === 0) return [];
  const ids = growers.map(({ profileId }) => profileId);
  const challenges = await readScoredChallenges(tx, now);
  const months = monthsAround(now);
  const firstDay = [`${months[0]}-01`, ...challenges.map(({ startsOn }) => startsOn)].sort()[0] as string;
  // A day earlier holds that day's start in any zone.
  const logbooks = await readScoredRecords(tx, ids, isoAt(Date.parse(firstDay) - DAY_MS));
  const done = await tx.select().from(completions).where(isAmong(completions.profileId, ids));
  const doneBy = groupBy(done, ({ profileId }) => profileId);
  const contests: Record<string, Contest> = {};
  const scored: Scored[] = [];
  for (const grower of growers) {
    const timeZone = timeZoneOf(grower);
    const contest = (contests[timeZone] ??= contestOf(challenges, months, { now, timeZone }));
    const records = logbooks.get(grower.profileId) as Records;
    const completed = doneBy.get(grower.profileId) ?? [];
    scored.push({ ...grower, ...scoreOf({ level: grower.level, records, completed }, contest) });
    // Other requests are waiting.
    await setImmediate();
  }
  return scored;
}

async function storeBatch(tx: Db, batch: Scored[]): Promise<void> {
  const byId = new Map(batch.map((score) => [score.profileId, score]));
  // The lock holds off an account's deletion but not its writes; the order keeps two servers from deadlocking.
  const present = await tx
    .select({ id: profiles.id })
    .from(profiles)
    .where(isAmong(profiles.id, byId.keys()))
    .orderBy(profiles.id)
    .for('key share');
  const rows = present.flatMap(({ id }) => byId.get(id) ?? []);
  await tx.execute(sql`${insertMany(scores, rows)}
    on conflict (profile_id) do update set revision = excluded.revision, level = excluded.level,
      region = excluded.region, edition = excluded.edition, expires_at = excluded.expires_at,
      progress = excluded.progress, points = excluded.points
    where ${scores.revision} <= excluded.revision and ${scores.edition} <= excluded.edition`);
  const earned = rows.flatMap(({ profileId, newlyCompleted }) =>
    newlyCompleted.map((completion) => ({ profileId, ...completion })),
  );
  if (earned.length > 0) await tx.execute(sql`${insertMany(completions, earned)} on conflict do nothing`);
}

export interface Scorer {
  /** Scores those of the growers whose own records have changed. */
  afterWrites(among?: SQL): Promise<void>;
  /** The same, and also those last scored before a moderator's edit, which can be everyone. */
  fully(among: SQL): Promise<void>;
  /** `fully` for everyone, giving way to requests. */
  everyone(stopping: AbortSignal): Promise<void>;
}

/** Logbook writes do nothing for scores: readers catch up on whoever has written since. */
export function createScorer({ db, now }: Pick<Services, 'db' | 'now'>): Scorer {
  // Requests that arrive together then find the work done, instead of each doing it.
  const oneAtATime = pLimit(1);

  async function refresh(isStale: SQL | undefined, pace: Pace, stopping?: AbortSignal): Promise<void> {
    // The list is drawn up once, so that a reader is not kept waiting by writes that came after it.
    const ids = (await selectGrowers(db, isStale)).map(({ profileId }) => profileId);
    if (ids.length > 0) await addMonthlyChallenges(db, now());
    for (let from = 0; from < ids.length && !stopping?.aborted; from += pace.growersAtOnce) {
      const where = and(isAmong(profiles.id, ids.slice(from, from + pace.growersAtOnce)), isStale);
      const began = performance.now();
      await oneAtATime(async () => {
        const batch = await db.transaction((tx) => scoreBatch(tx, where, now()), {
          isolationLevel: 'repeatable read',
        });
        if (batch.length > 0) await db.transaction((tx) => storeBatch(tx, batch));
      });
      if (pace.rest > 0) await setTimeout(pace.rest * (performance.now() - began));
    }
  }

  const isOutdated = (): SQL | undefined => or(hasChanged(now()), lt(scores.edition, edition));
  return {
    afterWrites: (among) => refresh(and(among, hasChanged(now())), FOR_A_READER),
    fully: (among) => refresh(and(among, isOutdated()), FOR_A_READER),
    everyone: (stopping) => refresh(isOutdated(), IN_THE_BACKGROUND, stopping),
  };
}
