import { LEVELS, VISIBILITIES } from '@farm/domain/account/profile';
import { LANGUAGES } from '@farm/domain/texts/translations';
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  numeric,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';

/** Deleting an account deletes its row, and whatever else is the grower's follows by cascade. */
export const profiles = pgTable(
  'profiles',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    displayName: text(),
    level: text({ enum: LEVELS }).notNull().default('amateur'),
    region: text(),
    lat: doublePrecision(),
    lon: doublePrecision(),
    shareLocation: boolean().notNull().default(false),
    visibility: text({ enum: VISIBILITIES }).notNull().default('public'),
    hourlyRateEur: numeric({ precision: 9, scale: 2, mode: 'number' }),
    language: text({ enum: LANGUAGES }).notNull().default('en'),
    alertsByMail: boolean().notNull().default(false),
    /** In the link that turns those mails off, which is all that it can do. */
    alertsToken: uuid().notNull().defaultRandom().unique(),
    isModerator: boolean().notNull().default(false),
    /** Grows with every write to the grower's logbook. */
    revision: bigint({ mode: 'number' }).notNull().default(0),
    createdAt: instant().notNull(),
    /** When its settings last changed, by which a restore tells the later of two copies. */
    editedAt: instant(),
  },
  (table) => [index().on(table.region, table.level)],
);

export type Grower = typeof profiles.$inferSelect;

export const sessions = pgTable(
  'sessions',
  {
    /** The token's hash. */
    id: text().primaryKey(),
    /** `null` once the account is deleted, which is how its other phones learn of it. */
    profileId: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.profileId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  hash: text().notNull(),
  tries: integer().notNull(),
  expiresAt: instant().notNull(),
});

/** Only the random id is kept, to recognise a phone that still holds the account's records. */
export const deletedAccounts = pgTable('deleted_accounts', { id: uuid().primaryKey() });
