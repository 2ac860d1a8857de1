import { regionCode } from '@farm/domain/account/profile';
import { idParamsSchema, pageOf } from '@farm/domain/api';
import { DAY_MS } from '@farm/domain/durations';
import { latitude, longitude } from '@farm/domain/input/fields';
import {
  MAX_PLACES_PER_DAY,
  newPlaceSchema,
  placeSchema,
  placesQuerySchema,
} from '@farm/domain/places/place';
import { and, eq, not, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Grower } from '../account/tables';
import { isoAt } from '../database/columns';
import { newestFirst } from '../database/paging';
import { notFound, parseInput } from '../http/errors';
import { spend, type RateLimit } from '../limits/rateLimits';
import type { Subject } from '../services';
import { isWithin } from './distance';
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

export const placeRoutes: Subject = (app, services) => {
  const { db, now } = services;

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
      return keyset.page(rows, (place) => [place.createdAt, place.id]);
    },
  );

  app.get(
    '/places/:id',
    { schema: { params: idParamsSchema, response: { 200: placeSchema } } },
    async ({ grower, params }) => {
      const [place] = await db.select().from(places).where(eq(places.id, params.id));
      if (!place || (place.hidden && !grower.isModerator)) throw notFound();
      return place;
    },
  );

  app.post(
    '/places',
    { schema: { body: newPlaceSchema, response: { 200: placeSchema } } },
    async ({ grower, body }) => {
      const region = regionOf(body.region, grower);
      await spend(services, NEW_PLACES, grower.id);
      const [place] = await db
        .insert(places)
        .values({ ...body, region, addedBy: grower.id, createdAt: isoAt(now()) })
        .returning();
      return place;
    },
  );
};
