import { sharePostId, type NewPost } from '@farm/domain/community/posts';
import { HOUR_MS } from '@farm/domain/durations';
import { workIdOf } from '@farm/domain/logbook/workId';
import { and, eq } from 'drizzle-orm';
import type { Grower } from '../account/tables';
import { isoAt } from '../database/columns';
import type { Db } from '../database/database';
import { requireMember } from '../groups/membership';
import { conflict, invalid, notFound } from '../http/errors';
import { spend, type RateLimit } from '../limits/rateLimits';
import { isLive } from '../logbook/liveRecords';
import { interventions } from '../logbook/tables';
import { reservePhotoKeys } from '../media/reservations';
import type { Services } from '../services';
import { posts } from './tables';

export const POSTS: RateLimit = { name: 'posts', max: 60, windowMs: HOUR_MS };

type Link = Pick<typeof posts.$inferInsert, 'workId' | 'workPhotoKeys'>;

async function linkOf(db: Db, authorId: string, { id, interventionId, photoKeys }: NewPost): Promise<Link> {
  if (!interventionId) return {};
  const [entry] = await db
    .select()
    .from(interventions)
    .where(
      and(eq(interventions.id, interventionId), eq(interventions.ownerId, authorId), isLive(interventions)),
    );
  if (!entry) throw notFound();
  const workId = workIdOf(entry);
  // A share has no photos of its own, not even one that another phone has just taken off the entry.
  const isShare = id === sharePostId(workId);
  return { workId, workPhotoKeys: photoKeys.filter((key) => isShare || entry.photoKeys.includes(key)) };
}

/** Stores a post once, however often it is sent with its id, and answers with that id. */
export async function publish(services: Services, author: Grower, post: NewPost): Promise<string> {
  const { db, now } = services;
  const { id, groupId } = post;
  if (id && (await db.$count(posts, and(eq(posts.id, id), eq(posts.authorId, author.id))))) return id;
  await spend(services, POSTS, author.id);

  const groupsOnly = post.groupsOnly || author.visibility === 'groups';
  if (groupId) await requireMember(db, author.id, groupId);
  else if (groupsOnly) throw invalid((t) => ({ groupId: t('feed.needsGroup') }));
  const link = await linkOf(db, author.id, post);
  const createdAt = isoAt(now());
  if ((await reservePhotoKeys(db, author.id, post.photoKeys, createdAt)).foreign.size > 0) throw notFound();

  const unlocated = author.shareLocation ? {} : { lat: null, lon: null };
  const [made] = await db
    .insert(posts)
    .values({
      ...post,
      ...link,
      ...unlocated,
      groupsOnly,
      region: author.region,
      authorId: author.id,
      createdAt,
    })
    .onConflictDoNothing()
    .returning({ id: posts.id });
  if (!made) throw conflict();
  return made.id;
}
