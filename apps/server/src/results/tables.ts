import { LEVELS } from '@farm/domain/account/profile';
import type { Cheapest } from '@farm/domain/advice/costAdvice';
import type { Score } from '@farm/domain/challenges/score';
import type { SpeciesFigures } from '@farm/domain/insights/comparison';
import { bigint, integer, json, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { profiles } from '../account/tables';
import { instant } from '../database/columns';

/** All that the server works out from a grower's logbook. The table can be emptied: it fills up again. */
export const results = pgTable('results', {
  profileId: uuid()
    .primaryKey()
    .references(() => profiles.id, { onDelete: 'cascade' }),
  /** With the level and region: the profile as it then was. */
  revision: bigint({ mode: 'number' }).notNull(),
  level: text({ enum: LEVELS }).notNull(),
  region: text(),
  /** The sum of all challenges' `edits`, or -1 once a server has started since. */
  edition: integer().notNull(),
  expiresAt: instant(),
  progress: jsonb().$type<Score['progress']>().notNull(),
  points: jsonb().$type<Score['points']>().notNull(),
  /** What the grower contributes to each species' medians, and what the cost advice reads. */
  figures: json().$type<(SpeciesFigures & { cheapest: Cheapest | null })[]>().notNull(),
});
