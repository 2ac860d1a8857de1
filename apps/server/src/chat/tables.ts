import {
  bigserial,
  customType,
  index,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { profiles } from '../account/tables';
import { instant } from '../database/columns';

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    groupId: uuid().notNull(),
    authorId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    text: text().notNull(),
    sentAt: instant().notNull(),
  },
  (table) => [uniqueIndex().on(table.groupId, table.sentAt), index().on(table.authorId)],
);

/** Socket.IO's PostgreSQL adapter expects this table, and keeps it clean. */
export const socketAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: timestamp({ withTimezone: true }).defaultNow(),
  payload: customType({ dataType: () => 'bytea' })(),
});
