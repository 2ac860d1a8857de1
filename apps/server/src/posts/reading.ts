import type { Page, PageQuery } from '@farm/domain/api';
import { NEARBY_KM, type Post } from '@farm/domain/community/posts';
import { approximate, type Coordinates } from '@farm/domain/coordinates';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { profiles, type Grower } from '../account/tables';
import type { Db } from '../database/database';
import { newestFirst } from '../database/paging';
import { groupsIn } from '../groups/catalogue';
import { groupIdsOf } from '../groups/membership';
import { isWithin } from '../places/distance';
import { authorName } from './authorName';
import { linkedWork, shownPhotoKeys, shownWork } from './linkedWork';
import { comments, likes, posts } from './tables';
import { byAuthor, isLocated, isVisibleTo } from './visibility';

const NEWEST = sql`${posts.createdAt} desc, ${posts.id} desc`;

async function readPosts(db: Db, viewer: Grower, which: SQL | undefined, order = NEWEST): Promise<Post[]> {
  const rows = await db
    .select({
      ...getTableColumns(posts),
      authorName,
      located: sql<boolean>`${isLocated}`,
      likeCount: sql<number>`(select count(*)::int from ${likes} where ${likes.postId} = ${posts.id})`,
      liked: sql<boolean>`exists (
        select from ${likes} where ${likes.postId} = ${posts.id} and ${likes.profileId} = ${viewer.id})`,
      commentCount: sql<number>`(
        select count(*)::int from ${comments} where ${comments.postId} = ${posts.id} and not ${comments.hidden})`,
      photoKeys: shownPhotoKeys,
      work: linkedWork,
    })
    .from(posts)
    .innerJoin(profiles, byAuthor)
    .where(which)
    .orderBy(order);
  const groups = groupsIn(viewer.language);
  return rows.map(({ work, located, ...post }) => ({
    ...post,
    ...(located ? {} : { lat: null, lon: null }),
    groupName: groups.get(post.groupId ?? '')?.name ?? null,
    interventionId: work && post.interventionId,
    intervention: work && shownWork(work, post.region),
  }));
}

export async function readPost(db: Db, viewer: Grower, id: string): Promise<Post | undefined> {
  return (await readPosts(db, viewer, and(eq(posts.id, id), isVisibleTo(viewer, 'review'))))[0];
}

/** Given a query for the newest visible posts that meet a condition, a query for this source's. */
export type Source = (newest: (condition: SQL) => SQL) => SQL;

export const meeting =
  (condition: SQL): Source =>
  (newest) =>
    newest(condition);

/** The visible posts of any of the `sources`. Each is paged apart, because no index serves an `or` of them. */
export async function readPage(
  db: Db,
  viewer: Grower,
  sources: Source[],
  query: PageQuery,
): Promise<Page<Post>> {
  const { where, orderBy, limit, page } = newestFirst(posts.createdAt, posts.id, query);
  const newest = (condition: SQL): SQL => sql`(
    select ${posts.id}, ${posts.createdAt} from ${posts} join ${profiles} on ${byAuthor}
    where ${and(condition, where, isVisibleTo(viewer, 'list'))} order by ${orderBy} limit ${limit})`;
  const found = sql.join(
    sources.map((source) => source(newest)),
    sql` union `,
  );
  const chosen = sql`${posts.id} = any(array(
    select id from (${found}) as found order by created_at desc, id desc limit ${limit}))`;
  return page(await readPosts(db, viewer, chosen), (post) => [post.createdAt, post.id]);
}

export function isAround(centre: Coordinates, radiusKm: number): SQL {
  return sql`(${isLocated} and ${isWithin(posts, approximate(centre), radiusKm)})`;
}

/** The visible posts that have a position and meet a condition, nearest first. The cursor counts those already read. */
export async function readNearest(
  db: Db,
  viewer: Grower,
  condition: SQL,
  { limit, cursor, ...centre }: Coordinates & { limit: number; cursor: number },
): Promise<Page<Post>> {
  const { lat, lon } = approximate(centre);
  const order = sql`sind(${posts.lat}) * sind(${lat})
    + cosd(${posts.lat}) * cosd(${lat}) * cosd(${posts.lon} - ${lon}) desc, ${NEWEST}`;
  const chosen = sql`${posts.id} = any(array(
    select ${posts.id} from ${posts} join ${profiles} on ${byAuthor}
    where ${and(condition, isLocated, isVisibleTo(viewer, 'list'))}
    order by ${order} limit ${limit + 1} offset ${cursor}))`;
  const found = await readPosts(db, viewer, chosen, order);
  return { items: found.slice(0, limit), next: found.length > limit ? String(cursor + limit) : null };
}

/** The viewer's own posts that nobody else can see any more. */
export function readHidden(db: Db, viewer: Grower): Promise<Post[]> {
  return readPosts(db, viewer, and(eq(posts.authorId, viewer.id), posts.hidden));
}

/** Group by group: asked for all at once, PostgreSQL reads every post to find that quiet groups have none. */
function inGroupsOf(viewer: Grower): Source {
  return (newest) => sql`(select latest.* from ${groupIdsOf(viewer.id)} as joined(id),
    lateral ${newest(sql`${posts.groupId} = joined.id`)} as latest)`;
}

/** One's own posts, one's groups' and the neighbours'. Where either side has no position, the region decides. */
export function feedSources(viewer: Grower, position: Coordinates | undefined): Source[] {
  const sameRegion = sql`${posts.region} = ${viewer.region}`;
  const neighbours = position
    ? [meeting(isAround(position, NEARBY_KM)), meeting(sql`(${sameRegion} and not ${isLocated})`)]
    : [meeting(sameRegion)];
  return [meeting(eq(posts.authorId, viewer.id)), inGroupsOf(viewer), ...neighbours];
}
