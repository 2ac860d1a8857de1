import type { z } from 'zod';
import { DAY_MS } from '../durations';
import { report } from '../input/problems';
import {
  baselineSchema,
  cropSchema,
  interventionSchema,
  plotSchema,
  taskSchema,
  type ADDED_FIELDS,
  type Baseline,
  type Crop,
  type Intervention,
  type Plot,
  type Task,
} from './records';

/** The routes' names, parents before their children. */
export const RESOURCES = ['plots', 'crops', 'interventions', 'tasks', 'baselines'] as const;
export type Resource = (typeof RESOURCES)[number];

export interface RecordOf {
  plots: Plot;
  crops: Crop;
  interventions: Intervention;
  tasks: Task;
  baselines: Baseline;
}
export type LogbookRecord = RecordOf[Resource];

type AddedField<R extends Resource> = keyof (typeof ADDED_FIELDS)[R] & keyof RecordOf[R];

/** A record as a form makes it. The store stamps it, and an added field that is left out keeps its value. */
export type Unstamped<R extends Resource> = Omit<
  RecordOf[R],
  'updatedAt' | 'deleted' | 'lineage' | AddedField<R>
> &
  Partial<Pick<RecordOf[R], 'deleted' | AddedField<R>>>;

export type RecordSchemas = { [R in Resource]: z.ZodType<RecordOf[R]> };

/** One grower's live records: nothing deleted, nothing on a deleted plot. Entries are newest first. */
export type Records = { readonly [R in Resource]: readonly RecordOf[R][] };

/** The shape of stored records, for reading them. */
export const RECORD_SCHEMAS: RecordSchemas = {
  plots: plotSchema,
  crops: cropSchema,
  interventions: interventionSchema,
  tasks: taskSchema,
  baselines: baselineSchema,
};

/** The rules for writing, on phone and server: the shapes, and no date over a day ahead outside the planner. */
export function writeSchemas(now: () => number): RecordSchemas {
  const latest = (): string => new Date(now() + DAY_MS).toISOString();
  // A day has no zone, so it is allowed once it is tomorrow anywhere (UTC+14).
  const latestDay = (): string => new Date(now() + DAY_MS + (14 / 24) * DAY_MS).toISOString().slice(0, 10);
  return {
    ...RECORD_SCHEMAS,
    interventions: interventionSchema.superRefine((entry, context) => {
      if (!entry.deleted && entry.at > latest()) report(context, ['at'], 'future');
    }),
    crops: cropSchema.superRefine(({ sownOn, status, deleted }, context) => {
      if (!deleted && status !== 'planned' && sownOn && sownOn > latestDay())
        report(context, ['sownOn'], 'future');
    }),
  };
}
