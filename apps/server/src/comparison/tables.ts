import type { Cheapest } from '@farm/domain/advice/costAdvice';
import {
  bigint,
  doublePrecision,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { profiles } from '../account/tables';

/** By species key: a number that changes whenever that species' figures may. */
export type Fingerprints = Record<string, string>;

/** How fresh each grower's rows in `growerFigures` are. Both tables can be emptied: they fill up again. */
export const figureVersions = pgTable('figure_versions', {
  ownerId: uuid()
    .primaryKey()
    .references(() => profiles.id, { onDelete: 'cascade' }),
  /** The grower's revision when the figures were last checked. */
  revision: bigint({ mode: 'number' }).notNull(),
  /** How many plots, crops and entries the grower had then. */
  records: integer(),
  fingerprint: jsonb().$type<Fingerprints>().notNull(),
});

/** What each grower contributes to a species' medians. */
export const growerFigures = pgTable(
  'grower_figures',
  {
    ownerId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    species: text().notNull(),
    costPerKg: doublePrecision(),
    yieldKgPerM2: doublePrecision(),
    waterLPerM2: doublePrecision(),
    fertiliserKgPerM2: doublePrecision(),
    treatmentsPerCrop: doublePrecision(),
    /** For the cost advice, which then reads no entries. */
    cheapest: jsonb().$type<Cheapest>(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.species] })],
);
