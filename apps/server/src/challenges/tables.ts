import { CHALLENGE_LEVELS, METRICS, type ChallengeEdit } from '@farm/domain/challenges/challenge';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { profiles } from '../account/tables';
import { instant } from '../database/columns';

export const challenges = pgTable(
  'challenges',
  {
    id: uuid().primaryKey(),
    title: text(),
    metric: text({ enum: METRICS }).notNull(),
    target: doublePrecision().notNull(),
    level: text({ enum: CHALLENGE_LEVELS }).notNull(),
    startsOn: date().notNull(),
    endsOn: date().notNull(),
    /** The row stays for its badges, and so that a monthly challenge is not made again. */
    deleted: boolean().notNull().default(false),
    /** How often moderators have saved it. */
    edits: integer().notNull().default(0),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.endsOn), index().on(table.createdAt, table.id)],
);

/** Each is a badge. */
export const completions = pgTable(
  'completions',
  {
    profileId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    challengeId: uuid()
      .notNull()
      .references(() => challenges.id),
    completedAt: instant().notNull(),
    /** The challenge as it then was. */
    terms: jsonb().$type<ChallengeEdit>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.profileId, table.challengeId] })],
);
