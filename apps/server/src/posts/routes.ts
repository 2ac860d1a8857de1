import { idParamsSchema, pageOf } from '@farm/domain/api';
import { NEARBY_KM, newPostSchema, postSchema, type Post } from '@farm/domain/community/posts';
import type { Coordinates } from '@farm/domain/coordinates';
import { id } from '@farm/domain/input/fields';
import { placesQuerySchema } from '@farm/domain/places/place';
import { and, arrayContains, eq, sql } from 'drizzle-orm';
import type { Grower } from '../account/tables';
import { requireGroup } from '../groups/catalogue';
import { notFound } from '../http/errors';
import type { Subject } from '../services';
import { commentRoutes } from './commentRoutes';
import { withdraw } from './deletion';
import { publish } from './publishing';
import { around, feedSources, meeting, readPage, readPost } from './reading';
import { likes, posts } from './tables';
import { requireVisible, seesPost } from './visibility';

const aroundSchema = placesQuerySchema.omit({ region: true });
const nearbyQuerySchema = aroundSchema.required({ lat: true, lon: true });
const feedQuerySchema = aroundSchema.omit({ radiusKm: true }).extend({ groupId: id.optional() });

function positionOf({ lat, lon }: { lat?: number | null; lon?: number | null }): Coordinates | undefined {
  return typeof lat === 'number' && typeof lon === 'number' ? { lat, lon } : undefined;
}

export const postRoutes: Subject = (app, services) => {
  const { db } = services;
  commentRoutes(app, services);
  services.photoHolders.push({
    heldKeys: sql`select unnest(${posts.photoKeys}) from ${posts}`,
    shows: (viewer, { key, ownerId }) =>
      seesPost(db, viewer, and(eq(posts.authorId, ownerId), arrayContains(posts.photoKeys, [key]))),
  });

  async function visiblePost(viewer: Grower, postId: string): Promise<Post> {
    const post = await readPost(db, viewer, postId);
    if (!post) throw notFound();
    return post;
  }

  app.get(
    '/posts',
    {
      schema: {
        description:
          "The feed, around `lat` and `lon` or the profile's position. With `groupId`, that group's page.",
        querystring: feedQuerySchema,
        response: { 200: pageOf(postSchema) },
      },
    },
    async ({ grower, query }) => {
      const sources = query.groupId
        ? [meeting(eq(posts.groupId, requireGroup(query.groupId).id))]
        : feedSources(grower, positionOf(query) ?? positionOf(grower));
      return readPage(db, grower, sources, query);
    },
  );

  app.get(
    '/posts/nearby',
    { schema: { querystring: nearbyQuerySchema, response: { 200: pageOf(postSchema) } } },
    ({ grower, query }) => readPage(db, grower, [around(query, query.radiusKm ?? NEARBY_KM)], query),
  );

  app.post(
    '/posts',
    { schema: { body: newPostSchema, response: { 200: postSchema } } },
    async ({ grower, body }) => visiblePost(grower, await publish(services, grower, body)),
  );

  const onePost = { schema: { params: idParamsSchema, response: { 200: postSchema } } };

  app.get('/posts/:id', onePost, ({ grower, params }) => visiblePost(grower, params.id));

  app.delete('/posts/:id', { schema: { params: idParamsSchema } }, async ({ grower, params }, reply) => {
    await withdraw(db, posts, params.id, grower.id);
    return reply.code(204).send();
  });

  app.put('/posts/:id/like', onePost, async ({ grower, params }) => {
    await requireVisible(db, grower, params.id);
    await db.insert(likes).values({ postId: params.id, profileId: grower.id }).onConflictDoNothing();
    return visiblePost(grower, params.id);
  });

  app.delete('/posts/:id/like', onePost, async ({ grower, params }) => {
    await db.delete(likes).where(and(eq(likes.postId, params.id), eq(likes.profileId, grower.id)));
    return visiblePost(grower, params.id);
  });
};
