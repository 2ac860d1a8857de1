import type { ChallengeTerms } from '@farm/domain/challenges/challenge';
import { monthlyChallenges } from '@farm/domain/challenges/monthly';
import { localDate } from '@farm/domain/costs/periods';
import { DAY_MS } from '@farm/domain/durations';
import { findRegion } from '@farm/domain/regions';
import { and, gte, not, sql } from 'drizzle-orm';
import type { Grower } from '../account/tables';
import { insertMany } from '../database/bulk';
import { isoAt } from '../database/columns';
import type { Db } from '../database/database';
import { challenges } from './tables';

/** How long after its end a phone that was offline can still complete a challenge. */
const LATE_SYNC_MS = 31 * DAY_MS;

export const edition = sql<number>`(select coalesce(sum(edits), 0)::int from ${challenges})`;

export function timeZoneOf({ region }: Pick<Grower, 'region'>): string {
  return findRegion(region)?.timeZone ?? 'UTC';
}

export function todayOf(grower: Pick<Grower, 'region'>, now: number): string {
  return localDate(now, timeZoneOf(grower)).toISOString().slice(0, 10);
}

/**
 * Every month that it is somewhere now, or that an entry may already be dated in. As each entry is scored for its
 * month when it arrives, nobody has to be scored again on the 1st.
 */
export function monthsAround(now: number): string[] {
  return [...new Set([now - DAY_MS, now + 2 * DAY_MS].map((time) => isoAt(time).slice(0, 7)))];
}

export async function addMonthlyChallenges(db: Db, now: number): Promise<void> {
  const wanted = monthsAround(now).flatMap(monthlyChallenges);
  const rows = wanted.map((challenge) => ({ ...challenge, deleted: false, edits: 0, createdAt: isoAt(now) }));
  await db.execute(sql`${insertMany(challenges, rows)} on conflict do nothing`);
}

export function readScoredChallenges(db: Db, now: number): Promise<ChallengeTerms[]> {
  const { id, title, metric, target, level, startsOn, endsOn } = challenges;
  return db
    .select({ id, title, metric, target, level, startsOn, endsOn })
    .from(challenges)
    .where(and(not(challenges.deleted), gte(challenges.endsOn, isoAt(now - LATE_SYNC_MS).slice(0, 10))));
}
