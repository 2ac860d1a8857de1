import { INTERVENTION_TYPES, UNITS } from '@farm/domain/logbook/interventionTypes';
import type { Outline } from '@farm/domain/logbook/outline';
import { CROP_STATUSES, PLOT_TYPES, TASK_STATUSES, type Crop, type Plot } from '@farm/domain/logbook/records';
import { RESOURCES } from '@farm/domain/logbook/resources';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  primaryKey,
  text,
  uuid,
  type AnyPgColumn,
  type IndexBuilder,
} from 'drizzle-orm/pg-core';
import { profiles } from '../account/tables';
import { instant } from '../database/columns';

const pulled = () => ({
  ownerId: uuid()
    .notNull()
    .references(() => profiles.id, { onDelete: 'cascade' }),
  /** The owner's revision at the last write. No two of a grower's rows share one. */
  revision: bigint({ mode: 'number' }).notNull(),
  updatedAt: instant().notNull(),
});

const synced = () => ({
  id: uuid().primaryKey(),
  ...pulled(),
  createdAt: instant().notNull(),
  deleted: boolean().notNull().default(false),
  lineage: text(),
  /** When the server received the delete, by its own clock. */
  deletedAt: instant(),
});

function syncIndexes(table: Record<'ownerId' | 'revision' | 'deletedAt', AnyPgColumn>): IndexBuilder[] {
  return [
    index().on(table.ownerId, table.revision),
    index()
      .on(table.deletedAt)
      .where(sql`deleted_at is not null`),
  ];
}

export const plots = pgTable(
  'plots',
  {
    ...synced(),
    name: text().notNull(),
    type: text({ enum: PLOT_TYPES }).notNull(),
    outline: jsonb().$type<Outline>(),
    centerLat: doublePrecision().notNull(),
    centerLon: doublePrecision().notNull(),
    areaM2: doublePrecision().notNull(),
    soilNotes: text(),
    seenWork: text(),
    block: text(),
    archivedOn: date(),
    earlierAreas: jsonb().$type<Plot['earlierAreas']>(),
    importId: uuid(),
  },
  syncIndexes,
);

export const crops = pgTable(
  'crops',
  {
    ...synced(),
    plotId: uuid().notNull(),
    species: text().notNull(),
    /** `speciesKey(species)`, for comparing growers. */
    speciesKey: text().notNull(),
    variety: text(),
    sownOn: date(),
    status: text({ enum: CROP_STATUSES }).notNull(),
    expectedYieldKg: doublePrecision(),
    areaM2: doublePrecision(),
    seenWork: text(),
    finishedOn: date(),
    earlierPlaces: jsonb().$type<Crop['earlierPlaces']>(),
    eppoCode: text(),
    importId: uuid(),
  },
  syncIndexes,
);

export const interventions = pgTable(
  'interventions',
  {
    ...synced(),
    plotId: uuid().notNull(),
    cropIds: uuid().array().notNull(),
    type: text({ enum: INTERVENTION_TYPES }).notNull(),
    at: instant().notNull(),
    quantity: doublePrecision(),
    unit: text({ enum: UNITS }),
    labourMin: integer().notNull(),
    costEur: numeric({ precision: 9, scale: 2, mode: 'number' }),
    product: text(),
    photoKeys: uuid().array().notNull(),
    notes: text(),
    count: doublePrecision(),
    measure: text(),
    valueEur: numeric({ precision: 9, scale: 2, mode: 'number' }),
    jobId: uuid(),
    authorisationNumber: text(),
    target: text(),
    waitDays: integer(),
    growthStage: text(),
    importId: uuid(),
  },
  (table) => [
    ...syncIndexes(table),
    index().on(table.ownerId, table.at, table.id),
    index()
      .on(table.jobId)
      .where(sql`job_id is not null`),
  ],
);

export const tasks = pgTable(
  'tasks',
  {
    ...synced(),
    plotId: uuid(),
    cropId: uuid(),
    title: text().notNull(),
    type: text({ enum: INTERVENTION_TYPES }).notNull(),
    dueOn: date().notNull(),
    plannedMin: integer().notNull(),
    status: text({ enum: TASK_STATUSES }).notNull(),
    fromRecommendation: boolean().notNull(),
    entryId: uuid(),
  },
  syncIndexes,
);

export const baselines = pgTable(
  'baselines',
  {
    ...synced(),
    cropSpecies: text().notNull(),
    type: text({ enum: INTERVENTION_TYPES }).notNull(),
    costPerM2: doublePrecision(),
    waterLPerM2: doublePrecision(),
    source: text({ enum: ['manual'] }).notNull(),
    setAt: instant(),
  },
  syncIndexes,
);

/** What is left of purged records. */
export const tombstones = pgTable(
  'tombstones',
  { id: uuid().notNull(), ...pulled(), resource: text({ enum: RESOURCES }).notNull() },
  (table) => [primaryKey({ columns: [table.id, table.resource] }), index().on(table.ownerId, table.revision)],
);

export const TABLES = { plots, crops, interventions, tasks, baselines };
