import type { NewPost } from '@farm/domain/community/posts';
import { HOUR_MS } from '@farm/domain/durations';
import { and, eq } from 'drizzle-orm';
import type { Grower } from '../account/tables';
import { isoAt } from '../database/columns';
import { requireMember } from '../groups/membership';
import { conflict, invalid, notFound } from '../http/errors';
import { spend, type RateLimit } from '../limits/rateLimits';
import { isLive } from '../logbook/liveRecords';
import { interventions } from '../logbook/tables';
import { reservePhotoKeys } from '../media/reservations';
import type { Services } from '../services';
import { posts } from './tables';

export const POSTS: RateLimit = { name: 'posts', max: 60, windowMs: HOUR_MS };

/** Stores a post once, however often it is sent with its id, and answers with that id. */
export async function publish(services: Services, author: Grower, post: NewPost): Promise<string> {
  const { db, now } = services;
  const { id, groupId, interventionId } = post;
  if (id && (await db.$count(posts, and(eq(posts.id, id), eq(posts.authorId, author.id))))) return id;
  await spend(services, POSTS, author.id);

  if (groupId) await requireMember(db, author.id, groupId);
  else if (author.visibility === 'groups') throw invalid((t) => ({ groupId: t('feed.needsGroup') }));
  if (interventionId) {
    const own = and(eq(interventions.id, interventionId), eq(interventions.ownerId, author.id));
    if ((await db.$count(interventions, and(own, isLive(interventions)))) === 0) throw notFound();
  }
  const createdAt = isoAt(now());
  if ((await reservePhotoKeys(db, author.id, post.photoKeys, createdAt)).foreign.size > 0) throw notFound();

  const unlocated = author.shareLocation ? {} : { lat: null, lon: null };
  const [made] = await db
    .insert(posts)
    .values({ ...post, ...unlocated, authorId: author.id, createdAt })
    .onConflictDoNothing()
    .returning({ id: posts.id });
  if (!made) throw conflict();
  return made.id;
}
