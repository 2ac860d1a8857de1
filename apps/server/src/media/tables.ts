import { boolean, index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { profiles } from '../account/tables';
import { instant } from '../database/columns';

export const photos = pgTable(
  'photos',
  {
    key: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    /** False while the key is only reserved. */
    uploaded: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.ownerId)],
);
