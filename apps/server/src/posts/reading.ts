import type { Page, PageQuery } from '@farm/domain/api';
import { linkedDay } from '@farm/domain/community/linkedDay';
import { NEARBY_KM, type Post } from '@farm/domain/community/posts';
import { approximate, type Coordinates } from '@farm/domain/coordinates';
import { speciesKey } from '@farm/domain/species';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { profiles, type Grower } from '../account/tables';
import type { Db } from '../database/database';
import { newestFirst } from '../database/paging';
import { groupsIn } from '../groups/catalogue';
import { groupIdsOf } from '../groups/membership';
import { isLive } from '../logbook/liveRecords';
import { crops, interventions } from '../logbook/tables';
import { isWithin } from '../places/distance';
import { authorName } from './authorName';
import { comments, likes, posts } from './tables';
import { byAuthor, isLocated, isVisibleTo } from './visibility';

/** One name for each species, however its crops were typed. */
function oneOfEach(names: string[]): string[] {
  const byKey = new Map(names.map((name) => [speciesKey(name), name]));
  return [...byKey].sort(([a], [b]) => a.localeCompare(b)).map(([, name]) => name);
}

async function readPosts(db: Db, viewer: Grower, which: SQL | undefined): Promise<Post[]> {
  const { type, at, quantity, unit } = interventions;
  const rows = await db
    .select({
      ...getTableColumns(posts),
      authorName,
      region: profiles.region,
      located: sql<boolean>`${isLocated}`,
      likeCount: sql<number>`(select count(*)::int from ${likes} where ${likes.postId} = ${posts.id})`,
      liked: sql<boolean>`exists (
        select from ${likes} where ${likes.postId} = ${posts.id} and ${likes.profileId} = ${viewer.id})`,
      commentCount: sql<number>`(
        select count(*)::int from ${comments} where ${comments.postId} = ${posts.id} and not ${comments.hidden})`,
      entry: { type, at, quantity, unit },
      species: sql<string[]>`array(
        select ${crops.species} from ${crops}
        where ${crops.id} = any(${interventions.cropIds}) and ${crops.ownerId} = ${posts.authorId}
          and not ${crops.deleted} order by 1 desc)`,
    })
    .from(posts)
    .innerJoin(profiles, byAuthor)
    .leftJoin(interventions, and(eq(interventions.id, posts.interventionId), isLive(interventions)))
    .where(which)
    .orderBy(sql`${posts.createdAt} desc, ${posts.id} desc`);
  const groups = groupsIn(viewer.language);
  return rows.map(({ entry, species, region, located, ...post }) => ({
    ...post,
    ...(located ? {} : { lat: null, lon: null }),
    groupName: groups.get(post.groupId ?? '')?.name ?? null,
    interventionId: entry && post.interventionId,
    intervention: entry && {
      type: entry.type,
      day: linkedDay(entry.at, region),
      species: oneOfEach(species),
      quantity: entry.quantity,
      unit: entry.unit,
    },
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

export function around(centre: Coordinates, radiusKm: number): Source {
  return meeting(sql`(${isLocated} and ${isWithin(posts, approximate(centre), radiusKm)})`);
}

/** Group by group: asked for all at once, PostgreSQL reads every post to find that quiet groups have none. */
function inGroupsOf(viewer: Grower): Source {
  return (newest) => sql`(select latest.* from ${groupIdsOf(viewer.id)} as joined(id),
    lateral ${newest(sql`${posts.groupId} = joined.id`)} as latest)`;
}

/** One's own posts, one's groups' and the neighbours'. Where either side has no position, the region decides. */
export function feedSources(viewer: Grower, position: Coordinates | undefined): Source[] {
  const sameRegion = sql`${profiles.region} = ${viewer.region}`;
  const neighbours = position
    ? [around(position, NEARBY_KM), meeting(sql`(${sameRegion} and not ${isLocated})`)]
    : [meeting(sameRegion)];
  return [meeting(eq(posts.authorId, viewer.id)), inGroupsOf(viewer), ...neighbours];
}
