import { KIND_OF_RULE, recommendationSchema } from '@farm/domain/advice/recommendation';
import { idParamsSchema, pageOf, pageQuerySchema } from '@farm/domain/api';
import { and, eq, sql } from 'drizzle-orm';
import { costReader } from '../comparison/costs';
import { newestFirst } from '../database/paging';
import { notFound } from '../http/errors';
import type { Subject } from '../services';
import { forecastReader } from '../weather/forecasts';
import { dailyAdvice } from './dailyJob';
import { review, selectRecommendations } from './review';
import { recommendations } from './tables';

export const recommendationRoutes: Subject = (app, services) => {
  const { db, now } = services;
  const readForecast = forecastReader(services, app.log);
  const readCosts = costReader(db, now);
  services.jobs.add(dailyAdvice(services, { readForecast, readCosts }));

  app.get(
    '/recommendations',
    { schema: { querystring: pageQuerySchema, response: { 200: pageOf(recommendationSchema) } } },
    async ({ grower, query }) => {
      const keyset = newestFirst(recommendations.createdAt, recommendations.id, query);
      // Reviewing on each read is what keeps the advice in step with the forecast and the logbook.
      await review(
        {
          db,
          now: now(),
          outlooks: new Map(),
          readForecast: (place) => readForecast(place, grower.id),
          readCosts,
          placesAtOnce: Infinity,
        },
        [grower],
      );
      const rows = await selectRecommendations(sql`from ${recommendations}
        where owner_id = ${grower.id} and withdrawn_at is null and not dismissed and ${keyset.where ?? sql`true`}
        order by ${keyset.orderBy} limit ${keyset.limit}`)(db);
      const items = rows.map(({ advice, ...row }) => ({
        ...advice,
        ...row,
        kind: KIND_OF_RULE[advice.rule],
      }));
      return keyset.page(items, ({ createdAt, id }) => [createdAt, id]);
    },
  );

  app.put(
    '/recommendations/:id/dismissal',
    { schema: { params: idParamsSchema } },
    async (request, reply) => {
      const dismissed = await db
        .update(recommendations)
        .set({ dismissed: true })
        .where(and(eq(recommendations.id, request.params.id), eq(recommendations.ownerId, request.grower.id)))
        .returning({ id: recommendations.id });
      if (dismissed.length === 0) throw notFound();
      return reply.code(204).send();
    },
  );
};
