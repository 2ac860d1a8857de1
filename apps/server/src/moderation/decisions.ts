import { eq, getTableColumns, ne, or, sql } from 'drizzle-orm';
import { profiles } from '../account/tables';
import type { Db } from '../database/database';
import { places } from '../places/tables';
import { comments, posts } from '../posts/tables';
import { setHidden, type Report } from './reports';
import { reports } from './tables';

/** A report that a moderator has settled or that keeps its target hidden, and whether that target is hidden now. */
export type Decision = Report & { hidden: boolean };

export function readDecisions(db: Db): Promise<Decision[]> {
  const hidden = sql<boolean>`coalesce(${posts.hidden}, ${comments.hidden}, ${places.hidden})`;
  return db
    .select({ ...getTableColumns(reports), hidden })
    .from(reports)
    .leftJoin(posts, eq(posts.id, reports.postId))
    .leftJoin(comments, eq(comments.id, reports.commentId))
    .leftJoin(places, eq(places.id, reports.placeId))
    .where(or(ne(reports.status, 'open'), hidden));
}

/** After a restore. The reports come along, since only through them can a moderator find what is hidden. */
export async function repeatDecisions(tx: Db, decisions: Decision[]): Promise<void> {
  for (const { hidden, ...report } of decisions) {
    if (!(await setHidden(tx, report, hidden))) continue;
    const reporterId = sql`(select id from ${profiles} where id = ${report.reporterId})`;
    await tx
      .insert(reports)
      .values({ ...report, reporterId })
      .onConflictDoNothing();
    await tx.update(reports).set({ status: report.status }).where(eq(reports.id, report.id));
  }
}
