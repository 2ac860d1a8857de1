import { idParamsSchema, pageOf, pageQuerySchema } from '@farm/domain/api';
import { commentSchema, newCommentSchema } from '@farm/domain/community/posts';
import { HOUR_MS } from '@farm/domain/durations';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { profiles } from '../account/tables';
import { isoAt } from '../database/columns';
import { newestFirst } from '../database/paging';
import { conflict } from '../http/errors';
import { spend, type RateLimit } from '../limits/rateLimits';
import type { App, Services } from '../services';
import { authorName } from './authorName';
import { withdraw } from './deletion';
import { comments } from './tables';
import { requireVisible } from './visibility';

export const COMMENTS: RateLimit = { name: 'comments', max: 120, windowMs: HOUR_MS };

export function commentRoutes(app: App, services: Services): void {
  const { db, now } = services;

  app.get(
    '/posts/:id/comments',
    {
      schema: {
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: pageOf(commentSchema) },
      },
    },
    async ({ grower, params, query }) => {
      await requireVisible(db, grower, params.id);
      const keyset = newestFirst(comments.createdAt, comments.id, query);
      const rows = await db
        .select({ ...getTableColumns(comments), authorName })
        .from(comments)
        .innerJoin(profiles, eq(profiles.id, comments.authorId))
        .where(and(eq(comments.postId, params.id), eq(comments.hidden, false), keyset.where))
        .orderBy(keyset.orderBy)
        .limit(keyset.limit);
      return keyset.page(rows, (comment) => [comment.createdAt, comment.id]);
    },
  );

  app.post(
    '/posts/:id/comments',
    { schema: { params: idParamsSchema, body: newCommentSchema, response: { 200: commentSchema } } },
    async ({ grower, params, body }) => {
      await spend(services, COMMENTS, grower.id);
      await requireVisible(db, grower, params.id);
      const [stored] = await db
        .insert(comments)
        .values({ ...body, postId: params.id, authorId: grower.id, createdAt: isoAt(now()) })
        // Changes nothing, but returns the comment to an author who sends it again.
        .onConflictDoUpdate({
          target: comments.id,
          set: { postId: params.id },
          setWhere: and(eq(comments.authorId, grower.id), eq(comments.postId, params.id)),
        })
        .returning();
      if (!stored) throw conflict();
      return { ...stored, authorName: grower.displayName ?? '' };
    },
  );

  app.delete('/comments/:id', { schema: { params: idParamsSchema } }, async ({ grower, params }, reply) => {
    await withdraw(db, comments, params.id, grower.id);
    return reply.code(204).send();
  });
}
