import { boolean, index, integer, pgTable, uuid } from 'drizzle-orm/pg-core';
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
    /** The stored file's size. `null` for an uploaded photo until it has been measured. */
    bytes: integer(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.ownerId)],
);
