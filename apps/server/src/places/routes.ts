import { regionCode } from '@farm/domain/account/profile';
import { idParamsSchema, pageOf } from '@farm/domain/api';
import { DAY_MS } from '@farm/domain/durations';
import { latitude, longitude } from '@farm/domain/input/fields';
import {
  MAX_PLACES_PER_DAY,
  newPlaceSchema,
  placeFieldsSchema,
  placeSchema,
  placesQuerySchema,
  type NewPlace,
  type Place,
} from '@farm/domain/places/place';
import { and, eq, not, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Grower } from '../account/tables';
import { isoAt } from '../database/columns';
import { newestFirst } from '../database/paging';
import { conflict, notFound, parseInput } from '../http/errors';
import { spend, type RateLimit } from '../limits/rateLimits';
import { withdrawals } from '../posts/tables';
import type { Subject } from '../services';
import { isWithin } from './distance';
import { groundRoutes } from './ground';
import { places } from './tables';

const NEW_PLACES: RateLimit = { name: 'places', max: MAX_PLACES_PER_DAY, windowMs: DAY_MS };
const centreSchema = z.object({ lat: latitude, lon: longitude });
const regionSchema = z.object({ region: regionCode });

function regionOf(named: string | undefined, grower: Grower): string {
  return parseInput(regionSchema, { region: named ?? grower.region }).region;
}

function isAskedFor(query: z.infer<typeof placesQuerySchema>, grower: Grower): SQL {
  if (query.lat === undefined && query.lon === undefined)
    return eq(places.region, regionOf(query.region, grower));
  return isWithin(places, parseInput(centreSchema, query), query.radiusKm ?? 20);
}

function shownTo(grower: Grower, place: typeof places.$inferSelect): Place {
  return { ...place, isMine: place.addedBy === grower.id };
}

const isOwn = (id: string, grower: Grower): SQL | undefined =>
  and(eq(places.id, id), eq(places.addedBy, grower.id));

export const placeRoutes: Subject = (app, services) => {
  const { db, now } = services;
  groundRoutes(app);

  async function rewrite(id: string, fields: NewPlace, grower: Grower): Promise<Place | undefined> {
    const [place] = await db
      .update(places)
      .set(fields)
      .where(and(isOwn(id, grower), not(places.hidden)))
      .returning();
    return place && shownTo(grower, place);
  }

  app.get(
    '/places',
    { schema: { querystring: placesQuerySchema, response: { 200: pageOf(placeSchema) } } },
    async ({ grower, query }) => {
      const keyset = newestFirst(places.createdAt, places.id, query);
      const rows = await db
        .select()
        .from(places)
        .where(and(not(places.hidden), isAskedFor(query, grower), keyset.where))
        .orderBy(keyset.orderBy)
        .limit(keyset.limit);
      return keyset.page(
        rows.map((place) => shownTo(grower, place)),
        (place) => [place.createdAt, place.id],
      );
    },
  );

  app.get(
    '/places/:id',
    { schema: { params: idParamsSchema, response: { 200: placeSchema } } },
    async ({ grower, params }) => {
      const [place] = await db.select().from(places).where(eq(places.id, params.id));
      if (!place || (place.hidden && !grower.isModerator)) throw notFound();
      return shownTo(grower, place);
    },
  );

  app.post(
    '/places',
    { schema: { body: newPlaceSchema, response: { 200: placeSchema } } },
    async ({ grower, body }) => {
      // The first reply was lost, and the grower may have mended something before saving again.
      const repeated = body.id && (await rewrite(body.id, body, grower));
      if (repeated) return repeated;
      const region = regionOf(body.region, grower);
      await spend(services, NEW_PLACES, grower.id);
      const [place] = await db
        .insert(places)
        .values({ ...body, region, addedBy: grower.id, createdAt: isoAt(now()) })
        .onConflictDoNothing()
        .returning();
      const stored = place ? shownTo(grower, place) : body.id && (await rewrite(body.id, body, grower));
      if (!stored) throw conflict();
      return stored;
    },
  );

  app.put(
    '/places/:id',
    { schema: { params: idParamsSchema, body: placeFieldsSchema, response: { 200: placeSchema } } },
    async ({ grower, params, body }) => {
      const place = await rewrite(params.id, body, grower);
      if (!place) throw notFound();
      return place;
    },
  );

  app.delete('/places/:id', { schema: { params: idParamsSchema } }, async ({ grower, params }, reply) => {
    await db.transaction(async (tx) => {
      if ((await tx.delete(places).where(isOwn(params.id, grower)).returning()).length === 0)
        throw notFound();
      await tx.insert(withdrawals).values({ id: params.id }).onConflictDoNothing();
    });
    return reply.code(204).send();
  });
};
