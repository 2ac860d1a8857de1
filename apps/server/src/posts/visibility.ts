import { and, eq, sql, type SQL } from 'drizzle-orm';
import { profiles, type Grower } from '../account/tables';
import type { Db } from '../database/database';
import { groupIdsOf } from '../groups/membership';
import { notFound } from '../http/errors';
import { reports } from '../moderation/tables';
import { posts } from './tables';

// These conditions are for queries that join `posts` to their author's `profiles` row with `byAuthor`.
export const byAuthor = eq(profiles.id, posts.authorId);

/** Turning location sharing off hides the coordinates of earlier posts too. */
export const isLocated = sql`(${profiles.shareLocation} and ${posts.lat} is not null)`;

/**
 * The one test of who sees a post: in the feed, on the map or alone, with its comments and photos.
 * For a `review` of one post, moderators also see it if it is hidden or reported.
 */
export function isVisibleTo(viewer: Grower, purpose: 'list' | 'review'): SQL {
  const shown = sql`(not ${posts.hidden} and (
    ${posts.authorId} = ${viewer.id}
    or ${posts.groupId} in ${groupIdsOf(viewer.id)}
    or (${profiles.visibility} = 'public'
      and (${posts.groupId} is not null or ${isLocated} or ${profiles.region} = ${viewer.region}))))`;
  if (purpose === 'list' || !viewer.isModerator) return shown;
  return sql`(${shown} or ${posts.hidden} or exists (
    select from ${reports} where ${reports.postId} = ${posts.id} and ${reports.status} = 'open'))`;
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
