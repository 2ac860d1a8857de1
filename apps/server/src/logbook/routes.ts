import { constants } from 'node:zlib';
import { idParamsSchema, MAX_SYNC_BYTES, pageOf, pageQuerySchema } from '@farm/domain/api';
import { id } from '@farm/domain/input/fields';
import { purgedSchema } from '@farm/domain/logbook/records';
import { RECORD_SCHEMAS, RESOURCES, type Resource } from '@farm/domain/logbook/resources';
import { syncReplySchema, syncRequestSchema } from '@farm/domain/logbook/syncMessages';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { following, newestFirst } from '../database/paging';
import type { Slots } from '../database/prepared';
import { ApiError, notFound, parseInput } from '../http/errors';
import type { App, Services, Subject } from '../services';
import { isLive } from './liveRecords';
import { createPush, type Outcome, type Push } from './push';
import { listedBy, ownedReader } from './rows';
import { sync } from './sync';
import { interventions, TABLES } from './tables';

// `push` checks the record itself, as it does for a batch.
const putBodySchema = z.looseObject({ id: id.optional() });

const readOne = ownedReader((table, slots: Slots<'ownerId' | 'id'>) => ({
  where: and(eq(table.ownerId, slots.ownerId), isLive(table), eq(table.id, slots.id)),
}));

const readPage = ownedReader((table, slots: Slots<'ownerId' | 'instant' | 'id' | 'limit'>) => {
  const { where, orderBy } = following(listedBy(table), table.id, slots);
  return { where: and(eq(table.ownerId, slots.ownerId), isLive(table), where), orderBy, limit: slots.limit };
});

function resourceRoutes(app: App, { db }: Services, push: Push, resource: Resource): void {
  const table = TABLES[resource];
  const recordSchema: z.ZodType = RECORD_SCHEMAS[resource];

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
      const [record] = await readOne(db, resource, { ownerId: grower.id, id: params.id });
      if (!record) throw notFound();
      return record;
    },
  );

  app.get(
    `/${resource}`,
    { schema: { querystring: pageQuerySchema, response: { 200: pageOf(recordSchema) } } },
    async ({ grower, query }) => {
      const { position, limit, page } = newestFirst(listedBy(table), table.id, query);
      const rows = await readPage(db, resource, { ownerId: grower.id, ...position, limit });
      return page(rows, (row) => ['at' in row ? row.at : String(row.createdAt), row.id]);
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
