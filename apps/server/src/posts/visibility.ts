import { and, eq, sql, type SQL } from 'drizzle-orm';
import { profiles, type Grower } from '../account/tables';
import type { Db } from '../database/database';
import { groupIdsOf } from '../groups/membership';
import { notFound } from '../http/errors';
import { reports } from '../moderation/tables';
import { comments, posts } from './tables';

// These conditions are for queries that join `posts` to their author's `profiles` row with `byAuthor`.
export const byAuthor = eq(profiles.id, posts.authorId);

/** Turning location sharing off hides the coordinates of earlier posts too. */
export const isLocated = sql`(${profiles.shareLocation} and ${posts.lat} is not null)`;

/**
 * The one test of who sees a post: in the feed, on the map or alone, with its comments and photos.
 * Beyond its group, it must have been written in public and its author must still be public.
 * For a `review` of one post, its author also sees it when hidden, and moderators when it is hidden or reported.
 */
export function isVisibleTo(viewer: Grower, purpose: 'list' | 'review'): SQL {
  const isOwn = eq(posts.authorId, viewer.id);
  const shown = sql`(not ${posts.hidden} and (
    ${isOwn}
    or ${posts.groupId} in ${groupIdsOf(viewer.id)}
    or (not ${posts.groupsOnly} and ${profiles.visibility} = 'public'
      and (${posts.groupId} is not null or ${isLocated} or ${posts.region} = ${viewer.region}))))`;
  if (purpose === 'list') return shown;
  if (!viewer.isModerator) return sql`(${shown} or ${isOwn})`;
  return sql`(${shown} or ${isOwn} or ${posts.hidden}
    or exists (select from ${reports} where ${reports.postId} = ${posts.id} and ${reports.status} = 'open')
    or exists (select from ${comments} join ${reports} on ${reports.commentId} = ${comments.id}
      where ${comments.postId} = ${posts.id} and ${reports.status} <> 'dismissed'))`;
}

export async function seesPost(db: Db, viewer: Grower, which: SQL | undefined): Promise<boolean> {
  const found = await db
    .select({ id: posts.id })
    .from(posts)
    .innerJoin(profiles, byAuthor)
    .where(and(which, isVisibleTo(viewer, 'review')))
    .limit(1);
  return found.length > 0;
}

export async function requireVisible(db: Db, viewer: Grower, postId: string): Promise<void> {
  if (!(await seesPost(db, viewer, eq(posts.id, postId)))) throw notFound();
}
