import { idParamsSchema, pageOf } from '@farm/domain/api';
import {
  NEARBY_KM,
  newPostSchema,
  postedShareSchema,
  postSchema,
  sharePostId,
  type Post,
} from '@farm/domain/community/posts';
import type { Coordinates } from '@farm/domain/coordinates';
import { id } from '@farm/domain/input/fields';
import { placesQuerySchema } from '@farm/domain/places/place';
import { and, arrayContains, eq, isNotNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Grower } from '../account/tables';
import { requireGroup } from '../groups/catalogue';
import { notFound } from '../http/errors';
import type { Subject } from '../services';
import { commentRoutes } from './commentRoutes';
import { withdraw } from './deletion';
import { shownPhotoKeys } from './linkedWork';
import { publish } from './publishing';
import { feedSources, isAround, meeting, readHidden, readNearest, readPage, readPost } from './reading';
import { likes, posts } from './tables';
import { requireVisible, seesPost } from './visibility';

const nearbyQuerySchema = placesQuerySchema
  .required({ lat: true, lon: true })
  .extend({ cursor: z.coerce.number().int().min(0).default(0) });
const feedQuerySchema = placesQuerySchema
  .omit({ radiusKm: true, region: true })
  .extend({ groupId: id.optional() });

function positionOf({ lat, lon }: { lat?: number | null; lon?: number | null }): Coordinates | undefined {
  return typeof lat === 'number' && typeof lon === 'number' ? { lat, lon } : undefined;
}

export const postRoutes: Subject = (app, services) => {
  const { db } = services;
  commentRoutes(app, services);
  services.photoHolders.push({
    heldKeys: sql`select unnest(${shownPhotoKeys}) from ${posts}`,
    shows: (viewer, { key, ownerId }) =>
      seesPost(
        db,
        viewer,
        and(
          eq(posts.authorId, ownerId),
          arrayContains(posts.photoKeys, [key]),
          sql`${key} = any(${shownPhotoKeys})`,
        ),
      ),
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
    {
      schema: {
        description: 'Posts within `radiusKm` or, with `region`, all of that region. The nearest come first.',
        querystring: nearbyQuerySchema,
        response: { 200: pageOf(postSchema) },
      },
    },
    ({ grower, query: { region, radiusKm = NEARBY_KM, ...query } }) =>
      readNearest(db, grower, region ? eq(posts.region, region) : isAround(query, radiusKm), query),
  );

  app.get('/posts/hidden', { schema: { response: { 200: pageOf(postSchema) } } }, async ({ grower }) => ({
    items: await readHidden(db, grower),
    next: null,
  }));

  app.get('/shares', { schema: { response: { 200: pageOf(postedShareSchema) } } }, async ({ grower }) => {
    const { id, workId, groupId, groupsOnly } = posts;
    const linking = await db
      .select({ id, workId: sql<string>`${workId}`, groupId, groupsOnly })
      .from(posts)
      .where(and(eq(posts.authorId, grower.id), isNotNull(workId)));
    return { items: linking.filter((post) => post.id === sharePostId(post.workId)), next: null };
  });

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
