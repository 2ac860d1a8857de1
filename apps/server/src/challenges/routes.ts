import { idParamsSchema, pageOf, pageQuerySchema } from '@farm/domain/api';
import {
  badgeSchema,
  challengeEditSchema,
  challengeSchema,
  leaderboardQuerySchema,
  leaderboardSchema,
  progressSchema,
} from '@farm/domain/challenges/challenge';
import { and, eq, sql } from 'drizzle-orm';
import { profiles } from '../account/tables';
import { isoAt } from '../database/columns';
import { notFound } from '../http/errors';
import {
  growersWhere,
  hasChanged,
  isQuickToCatchUp,
  oneIfOutdated,
  refreshEveryone,
  refreshResults,
} from '../results/refresh';
import type { Subject } from '../services';
import { addMonthlyChallenges, todayOf } from './calendar';
import { readLeaderboard } from './leaderboard';
import { listBadges, listChallenges, listProgress, wordedFor } from './lists';
import { challenges } from './tables';

/** A moderator's save waits this long for everyone to be scored again. The job does whoever is left. */
const RESCORING_MS = 100;

const allChanged = growersWhere(() => hasChanged);

export const challengeRoutes: Subject = (app, services) => {
  const { db, now } = services;
  const refreshOwn = (id: string): Promise<void> => refreshResults(services, oneIfOutdated, { id });

  app.get(
    '/challenges',
    { schema: { querystring: pageQuerySchema, response: { 200: pageOf(challengeSchema) } } },
    async ({ grower, query }) => {
      await addMonthlyChallenges(db, now());
      return listChallenges(db, grower, query);
    },
  );

  app.put(
    '/challenges/:id',
    {
      config: { moderator: true },
      schema: { params: idParamsSchema, body: challengeEditSchema, response: { 200: challengeSchema } },
    },
    async ({ grower, params: { id }, body }) => {
      await db
        .insert(challenges)
        .values({ ...body, id, edits: 1, createdAt: isoAt(now()) })
        .onConflictDoUpdate({
          target: challenges.id,
          set: { ...body, deleted: false, edits: sql`${challenges.edits} + 1` },
        });
      await refreshEveryone(services, RESCORING_MS);
      return wordedFor(grower, { ...body, id });
    },
  );

  app.delete(
    '/challenges/:id',
    { config: { moderator: true }, schema: { params: idParamsSchema } },
    async ({ params }, reply) => {
      // Whoever has just completed it gets their badge first.
      await refreshResults(services, allChanged, {});
      const found = await db
        .update(challenges)
        .set({ deleted: true })
        .where(eq(challenges.id, params.id))
        .returning();
      if (found.length === 0) throw notFound();
      return reply.code(204).send();
    },
  );

  app.get(
    '/progress',
    { schema: { querystring: pageQuerySchema, response: { 200: pageOf(progressSchema) } } },
    async ({ grower, query }) => {
      await addMonthlyChallenges(db, now());
      await refreshOwn(grower.id);
      return listProgress(db, grower, todayOf(grower, now()), query);
    },
  );

  app.get(
    '/badges',
    { schema: { querystring: pageQuerySchema, response: { 200: pageOf(badgeSchema) } } },
    async ({ grower, query }) => {
      await refreshOwn(grower.id);
      return listBadges(db, grower, query);
    },
  );

  app.get(
    '/leaderboard',
    { schema: { querystring: leaderboardQuerySchema, response: { 200: leaderboardSchema } } },
    async ({ grower, query }) => {
      const among = query.scope === 'region' ? eq(profiles.region, grower.region ?? '') : undefined;
      await refreshOwn(grower.id);
      await refreshResults(
        services,
        growersWhere(() => and(among, isQuickToCatchUp)),
        {},
      );
      return readLeaderboard(db, grower, { ...query, among, month: todayOf(grower, now()).slice(0, 7) });
    },
  );
};
