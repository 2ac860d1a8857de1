import { idParamsSchema, pageOf, pageQuerySchema } from '@farm/domain/api';
import {
  newReportSchema,
  queuedReportSchema,
  REPORT_STATUSES,
  reportSchema,
} from '@farm/domain/community/reports';
import { HOUR_MS } from '@farm/domain/durations';
import { and, isNull, ne } from 'drizzle-orm';
import { z } from 'zod';
import { isoAt } from '../database/columns';
import { spend, type RateLimit } from '../limits/rateLimits';
import type { Subject } from '../services';
import { readQueue } from './queue';
import { decide, fileReport } from './reports';
import { reports } from './tables';

export const REPORTS: RateLimit = { name: 'reports', max: 30, windowMs: HOUR_MS };

export const moderationRoutes: Subject = (app, services) => {
  const { db, now, jobs } = services;

  jobs.add({
    name: "deleted accounts' reasons",
    schedule: '40 3 * * *',
    run: async () => {
      await db
        .update(reports)
        .set({ reason: '' })
        .where(and(isNull(reports.reporterId), ne(reports.reason, '')));
    },
  });

  app.post(
    '/reports',
    { schema: { body: newReportSchema, response: { 200: reportSchema } } },
    async ({ grower, body }) => {
      // A moderator hides a thing by reporting it first, and may have a flood to clear.
      if (!grower.isModerator) await spend(services, REPORTS, grower.id);
      return fileReport(db, grower, body, isoAt(now()));
    },
  );

  app.get(
    '/reports',
    {
      config: { moderator: true },
      schema: {
        querystring: pageQuerySchema.extend({ status: z.enum(REPORT_STATUSES).default('open') }),
        response: { 200: pageOf(queuedReportSchema) },
      },
    },
    ({ query }) => readQueue(db, query),
  );

  app.put(
    '/reports/:id/decision',
    {
      config: { moderator: true },
      schema: {
        description: "Hides or restores the report's target, and settles every report on it.",
        params: idParamsSchema,
        body: z.object({ hidden: z.boolean() }),
      },
    },
    async ({ params, body }, reply) => {
      await decide(db, params.id, body.hidden);
      return reply.code(204).send();
    },
  );
};
