import { constants } from 'node:zlib';
import { idParamsSchema, MAX_SYNC_BYTES, pageOf, pageQuerySchema } from '@farm/domain/api';
import { id } from '@farm/domain/input/fields';
import { purgedSchema } from '@farm/domain/logbook/records';
import { RECORD_SCHEMAS, RESOURCES, type Resource } from '@farm/domain/logbook/resources';
import { syncReplySchema, syncRequestSchema } from '@farm/domain/logbook/syncMessages';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { newestFirst } from '../database/paging';
import { ApiError, notFound, parseInput } from '../http/errors';
import type { App, Services, Subject } from '../services';
import { isLive } from './liveRecords';
import { createPush, type Outcome, type Push } from './push';
import { listedBy, readOwned } from './rows';
import { sync } from './sync';
import { interventions, TABLES } from './tables';

// `push` checks the record itself, as it does for a batch.
const putBodySchema = z.looseObject({ id: id.optional() });

function resourceRoutes(app: App, { db }: Services, push: Push, resource: Resource): void {
  const table = TABLES[resource];
  const recordSchema: z.ZodType = RECORD_SCHEMAS[resource];
  const liveOf = (ownerId: string, narrowed: SQL | undefined): SQL | undefined =>
    and(eq(table.ownerId, ownerId), isLive(table), narrowed);

  app.put(
    `/${resource}/:id`,
    {
      config: { documentedBody: recordSchema },
      schema: {
        params: idParamsSchema,
        body: putBodySchema,
        response: { 200: z.union([recordSchema, purgedSchema]) },
      },
    },
    async ({ grower, params, body }) => {
      if (body.id && body.id !== params.id) parseInput(z.object({ id: z.literal(params.id) }), body);
      const { outcomes } = await push(grower, [{ resource, record: { ...body, id: params.id } }]);
      const [outcome] = outcomes as [Outcome];
      if (outcome instanceof ApiError) throw outcome;
      return 'purged' in outcome.stored ? outcome.stored : { ...outcome.stored, ownerId: grower.id };
    },
  );

  app.get(
    `/${resource}/:id`,
    { schema: { params: idParamsSchema, response: { 200: recordSchema } } },
    async ({ grower, params }) => {
      const [record] = await readOwned(db, resource, { where: liveOf(grower.id, eq(table.id, params.id)) });
      if (!record) throw notFound();
      return record;
    },
  );

  app.get(
    `/${resource}`,
    { schema: { querystring: pageQuerySchema, response: { 200: pageOf(recordSchema) } } },
    async ({ grower, query }) => {
      const keyset = newestFirst(listedBy(table), table.id, query);
      const rows = await readOwned(db, resource, { ...keyset, where: liveOf(grower.id, keyset.where) });
      return keyset.page(rows, (row) => ['at' in row ? row.at : String(row.createdAt), row.id]);
    },
  );
}

export const logbookRoutes: Subject = (app, services) => {
  // Records were checked on their way in, and checking thousands again would double the time of a pull.
  app.setSerializerCompiler(() => JSON.stringify);
  services.photoHolders.push({
    heldKeys: sql`select unnest(${interventions.photoKeys}) from ${interventions}`,
  });
  const push = createPush(services);
  for (const resource of RESOURCES) resourceRoutes(app, services, push, resource);

  app.post(
    '/sync',
    {
      bodyLimit: MAX_SYNC_BYTES,
      // Short blocks give each column its own codes, and short matches among random digits cost more than they save.
      compress: { zlibOptions: { memLevel: 5, strategy: constants.Z_FILTERED } },
      schema: { body: syncRequestSchema, response: { 200: syncReplySchema } },
    },
    ({ grower, body }) => sync(services, push, grower, body),
  );
};
