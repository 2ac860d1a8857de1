import { v5 } from 'uuid';
import { z } from 'zod';
import { INTERVENTION_TYPES } from '../logbook/interventionTypes';
import { scopeSchema, type Scope } from './scope';

/** Most urgent first, as they are listed. */
export const RULES = ['cover_crops', 'hold_inputs', 'frost_risk', 'skip_watering', 'water', 'cost'] as const;
export type Rule = (typeof RULES)[number];

const KINDS = ['watering', 'fertilising', 'timing', 'cost'] as const;

export const KIND_OF_RULE: Record<Rule, (typeof KINDS)[number]> = {
  cover_crops: 'timing',
  hold_inputs: 'fertilising',
  frost_risk: 'timing',
  skip_watering: 'watering',
  water: 'watering',
  cost: 'cost',
};

export const recommendationSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  /** Set when the advice is about exactly one crop. */
  cropId: z.string().nullable(),
  plotIds: z.array(z.string()),
  kind: z.enum(KINDS),
  rule: z.enum(RULES),
  text: z.string(),
  reason: z.string(),
  /** When its cause is over, so that a phone with no network can drop it too. */
  expiresAt: z.string().nullable(),
  /** What "make it a task" saves. With no `dueOn`, it is due on the day that it is made. */
  task: z.object({ title: z.string(), type: z.enum(INTERVENTION_TYPES), dueOn: z.string().nullable() }),
  createdAt: z.string(),
  dismissed: z.boolean(),
  /** What it tells the grower, to be sent back with a dismissal or a plan. */
  scope: scopeSchema.nullable().default(null) as z.ZodType<Scope | null, Scope | null>,
  /** The task that was made from it, until it outgrows that task. */
  taskId: z.string().nullable().default(null) as z.ZodType<string | null, string | null>,
});
export type Recommendation = z.infer<typeof recommendationSchema>;

/** What a rule says about one event, before it is stored. */
export interface Advice extends Omit<
  Recommendation,
  'id' | 'ownerId' | 'kind' | 'createdAt' | 'dismissed' | 'scope' | 'taskId'
> {
  /** The local night or day of the weather; for `cost`, the species. */
  event: string;
  /** Only weather advice can grow, and so needs one of its own. */
  scope?: Scope;
}

export function scopeOf({ rule, event, scope }: Advice): Scope {
  return scope ?? { rule, event, hours: null, lowC: null, plots: [] };
}

export function byUrgency(a: Recommendation, b: Recommendation): number {
  return (
    RULES.indexOf(a.rule) - RULES.indexOf(b.rule) || (a.expiresAt ?? '').localeCompare(b.expiresAt ?? '')
  );
}

/** The same for as long as the event is, which is how a dismissal outlasts changes to the forecast. */
export function recommendationId(ownerId: string, { rule, event }: Pick<Advice, 'rule' | 'event'>): string {
  return v5(`${rule} ${event}`, ownerId);
}
