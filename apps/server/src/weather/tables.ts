import type { Scope } from '@farm/domain/advice/scope';
import { integer, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { profiles } from '../account/tables';
import { instant } from '../database/columns';

/** The forecast server's last good reply for each place, shared by all servers. */
export const weatherCache = pgTable('weather_cache', {
  /** `lat,lon`, rounded to 0.01°. */
  key: text().primaryKey(),
  /** The forecast's age, which a source that has stopped does not renew. */
  fetchedAt: instant().notNull(),
  /** When the source first gave these figures, if that was before `fetchedAt`. */
  firstSeenAt: instant(),
  /** When the source last gave them, if that was after `fetchedAt`. */
  checkedAt: instant(),
  payload: json().notNull(),
});

/** What each grower has been mailed about each night or day, shared by all servers. */
export const alertMails = pgTable(
  'alert_mails',
  {
    ownerId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    /** `frost-2027-04-14` */
    eventId: text().notNull(),
    /** `null` until the mail server has taken a mail. */
    told: json().$type<Scope>(),
    /** Counts the tries. A server claims the next by raising it. */
    tries: integer().notNull(),
    /** No other try starts before this: one is under way, or has just failed. */
    heldUntil: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.eventId] })],
);
