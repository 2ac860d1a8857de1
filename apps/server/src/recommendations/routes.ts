import { dismissalSchema, planSchema } from '@farm/domain/advice/marks';
import { KIND_OF_RULE, recommendationSchema, scopeOf } from '@farm/domain/advice/recommendation';
import { idParamsSchema, pageOf, pageQuerySchema } from '@farm/domain/api';
import { and, eq, isNull } from 'drizzle-orm';
import { z } from 'zod';
import { costReader } from '../comparison/costs';
import { following, newestFirst } from '../database/paging';
import { prepared, type Slots } from '../database/prepared';
import type { Subject } from '../services';
import { forecastReader } from '../weather/forecasts';
import { dailyAdvice } from './dailyJob';
import { dismiss, markedAs, plan, readMarks, undoDismissal } from './marks';
import { review } from './review';
import { recommendations } from './tables';

/** `dismissed=true` lists the dismissed advice too. */
const listSchema = pageQuerySchema.extend({ dismissed: z.stringbool().default(false) });

const readStanding = prepared((db, slots: Slots<'ownerId' | 'instant' | 'id'>) => {
  const { where, orderBy } = following(recommendations.createdAt, recommendations.id, slots);
  return db
    .select()
    .from(recommendations)
    .where(and(eq(recommendations.ownerId, slots.ownerId), isNull(recommendations.withdrawnAt), where))
    .orderBy(orderBy);
});

export const recommendationRoutes: Subject = (app, services) => {
  const { db, now } = services;
  const readForecast = forecastReader(services, app.log);
  const readCosts = costReader(db, now);
  services.jobs.add(dailyAdvice(services, { readForecast, readCosts }));

  app.get(
    '/recommendations',
    { schema: { querystring: listSchema, response: { 200: pageOf(recommendationSchema) } } },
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
      const [rows, marks] = await Promise.all([
        readStanding(db, { ownerId: grower.id, ...keyset.position }),
        readMarks(db, { ownerId: grower.id }),
      ]);
      const items = rows
        .map(({ advice, ...row }) => {
          const scope = scopeOf(advice);
          return { ...advice, ...row, kind: KIND_OF_RULE[advice.rule], scope, ...markedAs(scope, marks) };
        })
        .filter(({ dismissed }) => query.dismissed || !dismissed);
      return keyset.page(items, ({ createdAt, id }) => [createdAt, id]);
    },
  );

  app.put(
    '/recommendations/:id/dismissal',
    { schema: { params: idParamsSchema, body: dismissalSchema.nullish() } },
    async ({ grower, params, body }, reply) => {
      await dismiss(db, { id: params.id, ownerId: grower.id }, body?.scope);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/recommendations/:id/dismissal',
    { schema: { params: idParamsSchema } },
    async ({ grower, params }, reply) => {
      await undoDismissal(db, { id: params.id, ownerId: grower.id });
      return reply.code(204).send();
    },
  );

  app.put(
    '/recommendations/:id/plan',
    { schema: { params: idParamsSchema, body: planSchema } },
    async ({ grower, params, body }, reply) => {
      await plan(db, { id: params.id, ownerId: grower.id }, body.taskId, body.scope);
      return reply.code(204).send();
    },
  );
};
