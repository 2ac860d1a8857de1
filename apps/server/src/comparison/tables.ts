import { bigint, doublePrecision, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { profiles } from '../account/tables';

/** How fresh each grower's rows in `growerFigures` are. Both tables can be emptied: they fill up again. */
export const figureVersions = pgTable('figure_versions', {
  ownerId: uuid()
    .primaryKey()
    .references(() => profiles.id, { onDelete: 'cascade' }),
  /** The grower's revision when the figures were last checked. */
  revision: bigint({ mode: 'number' }).notNull(),
  /** Changes only with the records that the figures come from. */
  fingerprint: text().notNull(),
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
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.species] })],
);
