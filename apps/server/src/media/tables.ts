import { boolean, index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { profiles } from '../account/tables';
import { instant } from '../database/columns';

export const photos = pgTable(
  'photos',
  {
    key: uuid().primaryKey(),
    /** `null` once the account is deleted: the row stays until the purge has removed the file. */
    ownerId: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    /** False while the key is only reserved. */
    uploaded: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.ownerId)],
);
