import { index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { profiles } from '../account/tables';
import { instant } from '../database/columns';

/** The groups themselves are bundled, and have no table. */
export const memberships = pgTable(
  'memberships',
  {
    groupId: uuid().notNull(),
    profileId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    joinedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.profileId, table.groupId] }), index().on(table.groupId)],
);
