import { z } from 'zod';
import { id, text } from '../input/fields';

export const TARGET_TYPES = ['post', 'comment', 'place'] as const;
export type TargetType = (typeof TARGET_TYPES)[number];

export const REPORT_STATUSES = ['open', 'hidden', 'dismissed'] as const;
export type ReportStatus = (typeof REPORT_STATUSES)[number];

/** Open reports that hide a post or a comment until a moderator has looked. */
export const REPORTS_TO_HIDE = 3;

export const newReportSchema = z.object({
  targetType: z.enum(TARGET_TYPES),
  targetId: id,
  reason: text(1, 500),
});
export type NewReport = z.infer<typeof newReportSchema>;

export const reportSchema = z.object({
  id,
  targetType: z.enum(TARGET_TYPES),
  targetId: id,
  /** `null` once the reporter's account is deleted, and the reason is then blank. */
  reporterId: id.nullable(),
  reason: z.string(),
  status: z.enum(REPORT_STATUSES),
  createdAt: z.string(),
});
export type FiledReport = z.infer<typeof reportSchema>;

export const queuedReportSchema = reportSchema.extend({
  target: z.object({
    authorName: z.string().nullable(),
    text: z.string(),
    photoKeys: z.array(id),
    hidden: z.boolean(),
    /** The post itself, or the one that a comment is under. */
    postId: id.nullable(),
    /** A place's. */
    position: z.object({ lat: z.number(), lon: z.number() }).nullable(),
  }),
});
export type QueuedReport = z.infer<typeof queuedReportSchema>;

export type ReportedItem = QueuedReport & { reasons: string[] };

/** One item for each reported thing, at the place of its first report in the list. */
export function byTarget(reports: readonly QueuedReport[]): ReportedItem[] {
  const items = new Map<string, ReportedItem>();
  for (const report of reports) {
    const key = `${report.targetType} ${report.targetId}`;
    const item = items.get(key) ?? { ...report, reasons: [] };
    item.reasons.push(report.reason);
    items.set(key, item);
  }
  return [...items.values()];
}
