import { REPORTS_TO_HIDE, type NewReport } from '@farm/domain/community/reports';
import { and, eq, isNotNull, ne, sql, type SQL } from 'drizzle-orm';
import type { Grower } from '../account/tables';
import type { Db } from '../database/database';
import { conflict, notFound } from '../http/errors';
import { places } from '../places/tables';
import { comments, posts } from '../posts/tables';
import { seesPost } from '../posts/visibility';
import { reports } from './tables';

type Target = Pick<NewReport, 'targetType' | 'targetId'>;
export type Report = typeof reports.$inferSelect;

const TABLES = { post: posts, comment: comments, place: places };

const about = ({ targetType, targetId }: Target): SQL | undefined =>
  and(eq(reports.targetId, targetId), eq(reports.targetType, targetType));

async function sees(db: Db, viewer: Grower, { targetType, targetId }: Target): Promise<boolean> {
  if (targetType === 'place')
    return (await db.$count(places, and(eq(places.id, targetId), eq(places.hidden, false)))) > 0;
  const holdsComment = sql`${posts.id} = (
    select ${comments.postId} from ${comments} where ${comments.id} = ${targetId} and not ${comments.hidden})`;
  return seesPost(db, viewer, targetType === 'post' ? eq(posts.id, targetId) : holdsComment);
}

/** False if the target is not there. */
export async function setHidden(tx: Db, { targetType, targetId }: Target, hidden: boolean): Promise<boolean> {
  const table = TABLES[targetType];
  return (await tx.update(table).set({ hidden }).where(eq(table.id, targetId)).returning()).length > 0;
}

/** Makes reports and decisions on one target take turns, so that the third report sees the other two. */
async function lock(tx: Db, { targetType, targetId }: Target): Promise<void> {
  const table = TABLES[targetType];
  await tx.select({ id: table.id }).from(table).where(eq(table.id, targetId)).for('no key update');
}

/**
 * A reporter's second report on a target is answered with the first, whose status tells if it was reviewed. Only a place
 * is queued again, since it may have been edited, and no number of reports hides it.
 */
export async function fileReport(db: Db, reporter: Grower, report: NewReport, at: string): Promise<Report> {
  const [earlier] = await db
    .select()
    .from(reports)
    .where(and(about(report), eq(reports.reporterId, reporter.id)));
  if (earlier && !(earlier.placeId && earlier.status === 'dismissed')) return earlier;
  if (!(await sees(db, reporter, report))) throw notFound();
  return db.transaction(async (tx) => {
    await lock(tx, report);
    if (earlier) await tx.delete(reports).where(eq(reports.id, earlier.id));
    const [filed] = await tx
      .insert(reports)
      .values({
        ...report,
        [`${report.targetType}Id`]: report.targetId,
        reporterId: reporter.id,
        createdAt: at,
      })
      .onConflictDoNothing()
      .returning();
    if (!filed) throw conflict();
    const counting = and(about(report), eq(reports.status, 'open'), isNotNull(reports.reporterId));
    if (report.targetType !== 'place' && (await tx.$count(reports, counting)) >= REPORTS_TO_HIDE)
      await setHidden(tx, report, true);
    return filed;
  });
}

/** Hides or restores a report's target, and so settles every report on it. */
export async function decide(db: Db, reportId: string, hidden: boolean): Promise<void> {
  const [report] = await db.select().from(reports).where(eq(reports.id, reportId));
  if (!report) throw notFound();
  await db.transaction(async (tx) => {
    await setHidden(tx, report, hidden);
    await tx
      .update(reports)
      .set({ status: hidden ? 'hidden' : 'dismissed' })
      // The named report always follows, so that whatever is hidden can be found again.
      .where(and(about(report), sql`(${ne(reports.status, 'dismissed')} or ${eq(reports.id, reportId)})`));
  });
}
