import { KIND_OF_RULE, recommendationSchema } from '@farm/domain/advice/recommendation';
import { idParamsSchema, pageOf, pageQuerySchema } from '@farm/domain/api';
import { and, eq, isNull, not } from 'drizzle-orm';
import { newestFirst } from '../database/paging';
import { notFound } from '../http/errors';
import type { Subject } from '../services';
import { forecastReader } from '../weather/forecasts';
import { dailyAdvice } from './dailyJob';
import { review } from './review';
import { recommendations } from './tables';

export const recommendationRoutes: Subject = (app, services) => {
  const { db, now } = services;
  const readForecast = forecastReader(services, app.log);
  services.jobs.add(dailyAdvice(services, readForecast));

  app.get(
    '/recommendations',
    { schema: { querystring: pageQuerySchema, response: { 200: pageOf(recommendationSchema) } } },
    async ({ grower, query }) => {
      const keyset = newestFirst(recommendations.createdAt, recommendations.id, query);
      // Reviewing on each read is what keeps the advice in step with the forecast and the logbook.
      await review({ db, now: now(), outlooks: new Map(), readForecast, placesAtOnce: Infinity }, [grower]);
      const isShown = and(isNull(recommendations.withdrawnAt), not(recommendations.dismissed));
      const rows = await db
        .select()
        .from(recommendations)
        .where(and(eq(recommendations.ownerId, grower.id), isShown, keyset.where))
        .orderBy(keyset.orderBy)
        .limit(keyset.limit);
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
