import type { Page, PageQuery } from '@farm/domain/api';
import type { Badge, Challenge, ChallengeTerms, Progress } from '@farm/domain/challenges/challenge';
import { translatorFor } from '@farm/domain/texts/translations';
import { and, eq, gte, inArray, lte, not, sql } from 'drizzle-orm';
import type { Grower } from '../account/tables';
import type { Db } from '../database/database';
import { newestFirst } from '../database/paging';
import { results } from '../results/tables';
import { challenges, completions } from './tables';

export function wordedFor({ language }: Grower, terms: ChallengeTerms): Challenge {
  const title =
    terms.title ?? translatorFor(language)(`challenges.titles.${terms.metric}`, { count: terms.target });
  return { ...terms, title, hasOwnTitle: terms.title !== null };
}

export async function listChallenges(db: Db, viewer: Grower, query: PageQuery): Promise<Page<Challenge>> {
  const keyset = newestFirst(challenges.createdAt, challenges.id, query);
  const rows = await db
    .select()
    .from(challenges)
    .where(and(not(challenges.deleted), keyset.where))
    .orderBy(keyset.orderBy)
    .limit(keyset.limit);
  const { items, next } = keyset.page(rows, ({ createdAt, id }) => [createdAt, id]);
  return { items: items.map((challenge) => wordedFor(viewer, challenge)), next };
}

/** The challenges of the grower's level that are running `today`. */
export async function listProgress(
  db: Db,
  grower: Grower,
  today: string,
  query: PageQuery,
): Promise<Page<Progress>> {
  const keyset = newestFirst(challenges.createdAt, challenges.id, query);
  const rows = await db
    .select({
      challenge: challenges,
      value: sql<number>`coalesce((${results.progress} -> ${challenges.id}::text)::float8, 0)`,
      completedAt: completions.completedAt,
    })
    .from(challenges)
    .leftJoin(results, eq(results.profileId, grower.id))
    .leftJoin(
      completions,
      and(eq(completions.profileId, grower.id), eq(completions.challengeId, challenges.id)),
    )
    .where(
      and(
        not(challenges.deleted),
        inArray(challenges.level, ['any', grower.level]),
        lte(challenges.startsOn, today),
        gte(challenges.endsOn, today),
        keyset.where,
      ),
    )
    .orderBy(keyset.orderBy)
    .limit(keyset.limit);
  const { items, next } = keyset.page(rows, ({ challenge }) => [challenge.createdAt, challenge.id]);
  const progress = items.map(({ challenge, value, completedAt }) => ({
    ...wordedFor(grower, challenge),
    value,
    // A badge that was earned on easier terms does not fill today's bar.
    completedAt: value >= challenge.target ? completedAt : null,
  }));
  return { items: progress, next };
}

export async function listBadges(db: Db, grower: Grower, query: PageQuery): Promise<Page<Badge>> {
  const keyset = newestFirst(completions.completedAt, completions.challengeId, query);
  const rows = await db
    .select()
    .from(completions)
    .where(and(eq(completions.profileId, grower.id), keyset.where))
    .orderBy(keyset.orderBy)
    .limit(keyset.limit);
  const badges = rows.map(({ challengeId: id, terms, completedAt }) => {
    const { metric, title } = wordedFor(grower, { ...terms, id });
    return { id, code: metric, title, earnedAt: completedAt };
  });
  return keyset.page(badges, ({ earnedAt, id }) => [earnedAt, id]);
}
