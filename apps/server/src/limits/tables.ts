import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';

export const rateWindows = pgTable('rate_windows', {
  key: text().primaryKey(),
  used: integer().notNull(),
  endsAt: instant().notNull(),
});
