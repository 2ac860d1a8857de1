import { json, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';

/** The forecast server's last good reply for each place, shared by all servers. */
export const weatherCache = pgTable('weather_cache', {
  /** `lat,lon`, rounded to 0.01°. */
  key: text().primaryKey(),
  fetchedAt: instant().notNull(),
  payload: json().notNull(),
});
