import type { Page, PageQuery } from '@farm/domain/api';
import type { QueuedReport, ReportStatus } from '@farm/domain/community/reports';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { profiles } from '../account/tables';
import type { Db } from '../database/database';
import { newestFirst } from '../database/paging';
import { places } from '../places/tables';
import { comments, posts } from '../posts/tables';
import { reports } from './tables';

/** Reports, each with as much of its target as a moderator needs to judge it. */
export async function readQueue(
  db: Db,
  query: PageQuery & { status: ReportStatus },
): Promise<Page<QueuedReport>> {
  const keyset = newestFirst(reports.createdAt, reports.id, query);
  const rows = await db
    .select({
      ...getTableColumns(reports),
      authorName: profiles.displayName,
      text: sql<string>`coalesce(${posts.text}, ${comments.text},
        concat_ws(chr(10), ${places.name}, ${places.openingNotes}))`,
      photoKeys: posts.photoKeys,
      hidden: sql<boolean>`coalesce(${posts.hidden}, ${comments.hidden}, ${places.hidden})`,
      commentedId: comments.postId,
      position: { lat: places.lat, lon: places.lon },
    })
    .from(reports)
    .leftJoin(posts, eq(posts.id, reports.postId))
    .leftJoin(comments, eq(comments.id, reports.commentId))
    .leftJoin(places, eq(places.id, reports.placeId))
    .leftJoin(
      profiles,
      eq(profiles.id, sql`coalesce(${posts.authorId}, ${comments.authorId}, ${places.addedBy})`),
    )
    .where(and(eq(reports.status, query.status), keyset.where))
    .orderBy(keyset.orderBy)
    .limit(keyset.limit);
  const queued = rows.map(({ authorName, text, photoKeys, hidden, commentedId, position, ...report }) => ({
    ...report,
    reason: report.reporterId ? report.reason : '',
    target: {
      authorName,
      text,
      photoKeys: photoKeys ?? [],
      hidden,
      postId: report.postId ?? commentedId,
      position,
    },
  }));
  return keyset.page(queued, (report) => [report.createdAt, report.id]);
}
