import { z } from 'zod';
import { id } from '../input/fields';
import type { Task } from '../logbook/records';
import type { Recommendation } from './recommendation';
import { covers, scopeSchema, type Scope } from './scope';
import { taskIdOf } from './taskFrom';

/** The body of `PUT /recommendations/:id/dismissal`. With no scope, it covers the advice as the server has it. */
export const dismissalSchema = z.object({ scope: scopeSchema.nullish() });

/** The body of `PUT /recommendations/:id/plan`. */
export const planSchema = dismissalSchema.extend({ taskId: id });
export type Plan = z.infer<typeof planSchema>;

type Seen = { scope?: Scope | null };

/** Advice from before scopes, which a phone may still hold, can only be told by its id. */
function isCovered(item: Recommendation, { scope }: Seen, isItsOwn: boolean): boolean {
  return scope && item.scope ? covers(scope, item.scope) : isItsOwn;
}

/** `waiting` are the dismissals that the server had not heard of when it gave the item. */
export function isDismissed(item: Recommendation, waiting: readonly (Seen & { id: string })[]): boolean {
  return item.dismissed || waiting.some((dismissal) => isCovered(item, dismissal, dismissal.id === item.id));
}

/** The task that was made from this advice, unless the advice has outgrown it. */
export function plannedTask(
  item: Recommendation,
  waiting: readonly Plan[],
  tasks: readonly Task[],
): Task | undefined {
  const plans = waiting.filter((plan) => isCovered(item, plan, plan.taskId === taskIdOf(item)));
  return tasks.find((task) => task.id === item.taskId || plans.some(({ taskId }) => taskId === task.id));
}
