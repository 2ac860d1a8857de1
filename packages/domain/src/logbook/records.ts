import { z } from 'zod';
import {
  day,
  distinctIds,
  euros,
  id,
  instant,
  latitude,
  longitude,
  MAX_COST_EUR,
  optional,
  optionalText,
  text,
} from '../input/fields';
import { report } from '../input/problems';
import { INTERVENTION_TYPES, TYPE_RULES, UNITS } from './interventionTypes';
import { MAX_AREA_M2, outlineAreaM2, outlineSchema } from './outline';
import { seenWorkSchema } from './seenWork';

export const PLOT_TYPES = ['field', 'greenhouse', 'garden_bed', 'orchard'] as const;
export const CROP_STATUSES = ['planned', 'growing', 'harvesting', 'finished'] as const;
export const TASK_STATUSES = ['open', 'done', 'skipped'] as const;

export const MAX_PHOTOS = 4;
export const MAX_LINEAGE_EDITS = 12;
const LINEAGE = new RegExp(String.raw`^[\w.]{1,16}( [\w.]{1,16}){0,${MAX_LINEAGE_EDITS - 1}}$`);
const MAX_CROPS_PER_ENTRY = 200;
const MAX_QUANTITY = 100_000_000;
const MAX_MINUTES = 100_000;
export const MAX_HISTORY = 100;
const MAX_WAIT_DAYS = 1000;

const synced = {
  id,
  createdAt: instant.optional(),
  updatedAt: instant,
  deleted: z.boolean().default(false),
  /** The edits behind this version, by which a phone tells that its own was overwritten unseen. */
  lineage: optional(z.string().regex(LINEAGE)),
};
const areaM2 = z.number().positive().max(MAX_AREA_M2);
const quantity = z.number().min(0).max(MAX_QUANTITY);
const minutes = z.number().int().min(0).max(MAX_MINUTES).default(0);
const speciesText = text(1, 80);

/** Of a deletion: the work that it had seen, by which phones tell the work that it had not. */
const seenWork = optional(seenWorkSchema);

/** The import that made the record, by which it can be undone. */
const importId = optional(id);

/**
 * The fields added since the first release, each with a default. Rows stored before gain it on reading, and a write
 * that leaves one out keeps the stored value.
 */
export const ADDED_FIELDS = {
  plots: {
    seenWork,
    /** The name that a group of plots shares. */
    block: optionalText(80),
    archivedOn: optional(day),
    /** The areas that it had before its present one, oldest first. */
    earlierAreas: optional(z.array(z.object({ until: instant, areaM2 })).max(MAX_HISTORY)),
    importId,
  },
  crops: {
    seenWork,
    finishedOn: optional(day),
    /** Where it grew, and on how much ground, before its present plot and area. Oldest first. */
    earlierPlaces: optional(
      z.array(z.object({ until: instant, plotId: id, areaM2: optional(areaM2) })).max(MAX_HISTORY),
    ),
    /** Typed by the grower, where the species has none. */
    eppoCode: optionalText(6),
    importId,
  },
  interventions: {
    /** How many of `measure`: the 40 of "40 bunches". */
    count: optional(quantity),
    /** A key such as `bunch`, or the grower's own word. */
    measure: optionalText(40),
    /** What a harvest sold for, or would have cost to buy. */
    valueEur: optional(euros),
    /** Shared by the entries of one piece of work on several plots. */
    jobId: optional(id),
    authorisationNumber: optionalText(40),
    /** The pest, disease or weed that a treatment is against. */
    target: optionalText(120),
    /** From a treatment until the crop may be harvested. */
    waitDays: optional(z.number().int().min(0).max(MAX_WAIT_DAYS)),
    growthStage: optionalText(40),
    importId,
  },
  tasks: {
    /** The entry that completed it. */
    entryId: optional(id),
  },
  baselines: {},
} satisfies Record<string, Record<string, z.ZodDefault>>;

export const plotSchema = z
  .object({
    ...synced,
    name: text(1, 80),
    type: z.enum(PLOT_TYPES),
    outline: optional(outlineSchema),
    centerLat: latitude,
    centerLon: longitude,
    areaM2,
    soilNotes: optionalText(2000),
    ...ADDED_FIELDS.plots,
  })
  .overwrite((plot) => (plot.outline ? { ...plot, areaM2: outlineAreaM2(plot.outline) } : plot));

export const cropSchema = z.object({
  ...synced,
  plotId: id,
  /** A bundled species' key, or free text. Compare with `speciesKey`. */
  species: speciesText,
  variety: optionalText(80),
  sownOn: optional(day),
  status: z.enum(CROP_STATUSES),
  expectedYieldKg: optional(quantity),
  /** `null` stands for the whole plot. */
  areaM2: optional(areaM2),
  ...ADDED_FIELDS.crops,
});

export const interventionSchema = z
  .object({
    ...synced,
    plotId: id,
    cropIds: distinctIds(MAX_CROPS_PER_ENTRY),
    type: z.enum(INTERVENTION_TYPES),
    at: instant,
    quantity: optional(quantity),
    unit: optional(z.enum(UNITS)),
    labourMin: minutes,
    /** `null` is a blank cost, which is not a cost of 0. */
    costEur: optional(euros),
    product: optionalText(120),
    photoKeys: distinctIds(MAX_PHOTOS),
    notes: optionalText(4000),
    ...ADDED_FIELDS.interventions,
  })
  .superRefine((entry, context) => {
    const { units, needsQuantity } = TYPE_RULES[entry.type];
    if (needsQuantity && !entry.quantity) report(context, ['quantity'], needsQuantity);
    if (entry.quantity !== null && entry.unit && !units.includes(entry.unit))
      report(context, ['unit'], 'wrongUnit');
  })
  .overwrite((entry) => (entry.unit ? entry : { ...entry, unit: TYPE_RULES[entry.type].units[0] }));

export const taskSchema = z.object({
  ...synced,
  plotId: optional(id),
  cropId: optional(id),
  title: text(1, 200),
  type: z.enum(INTERVENTION_TYPES),
  dueOn: day,
  plannedMin: minutes,
  status: z.enum(TASK_STATUSES).default('open'),
  fromRecommendation: z.boolean().default(false),
  ...ADDED_FIELDS.tasks,
});

/** Only manual baselines are stored; automatic ones are derived from the entries. */
export const baselineSchema = z
  .object({
    ...synced,
    cropSpecies: speciesText,
    type: z.enum(INTERVENTION_TYPES),
    costPerM2: optional(z.number().min(0).max(MAX_COST_EUR)),
    waterLPerM2: optional(quantity),
    source: z.literal('manual').default('manual'),
    setAt: optional(instant),
    ...ADDED_FIELDS.baselines,
  })
  .superRefine((baseline, context) => {
    if (baseline.costPerM2 === null && baseline.waterLPerM2 === null)
      report(context, ['costPerM2'], 'baselineEmpty');
  });

/** What is left of a record 30 days after its deletion. It is final, whatever the stamps. */
export const purgedSchema = z.object({
  id,
  updatedAt: instant,
  deleted: z.literal(true),
  purged: z.literal(true),
});

export type Plot = z.infer<typeof plotSchema>;
export type Crop = z.infer<typeof cropSchema>;
export type Intervention = z.infer<typeof interventionSchema>;
export type Task = z.infer<typeof taskSchema>;
export type Baseline = z.infer<typeof baselineSchema>;
export type Purged = z.infer<typeof purgedSchema>;
