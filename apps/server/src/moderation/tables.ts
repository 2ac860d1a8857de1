import { REPORT_STATUSES, TARGET_TYPES } from '@farm/domain/community/reports';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { profiles } from '../account/tables';
import { instant } from '../database/columns';
import { places } from '../places/tables';
import { comments, posts } from '../posts/tables';

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    targetType: text({ enum: TARGET_TYPES }).notNull(),
    targetId: uuid().notNull(),
    // The one of these that is set repeats `targetId`, so that a report goes when its target does.
    postId: uuid().references(() => posts.id, { onDelete: 'cascade' }),
    commentId: uuid().references(() => comments.id, { onDelete: 'cascade' }),
    placeId: uuid().references(() => places.id, { onDelete: 'cascade' }),
    /** The report outlives its reporter, or what it hid would never come up for review. */
    reporterId: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    reason: text().notNull(),
    status: text({ enum: REPORT_STATUSES }).notNull().default('open'),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.targetId, table.targetType, table.reporterId),
    index().on(table.status, table.createdAt, table.id),
    index().on(table.postId),
    index().on(table.commentId),
    index().on(table.placeId),
    index().on(table.reporterId),
  ],
);
