import { scopeOf } from '@farm/domain/advice/recommendation';
import { covers, isSameEvent, widest, type Scope } from '@farm/domain/advice/scope';
import { and, eq, isNotNull, or } from 'drizzle-orm';
import { isAmong } from '../database/columns';
import type { Db } from '../database/database';
import { prepared, type Slots } from '../database/prepared';
import { notFound } from '../http/errors';
import { recommendations } from './tables';

type Row = typeof recommendations.$inferSelect;
type Marks = Pick<Row, 'id' | 'dismissal' | 'plan'>;
type Key = Pick<Row, 'id' | 'ownerId'>;

/** Those of withdrawn advice too: rain that moves past midnight gets another id, and is the same rain. */
export const readMarks = prepared((db, { ownerId }: Slots<'ownerId'>) => {
  const { id, dismissal, plan } = recommendations;
  return db
    .select({ id, dismissal, plan })
    .from(recommendations)
    .where(and(eq(recommendations.ownerId, ownerId), or(isNotNull(dismissal), isNotNull(plan))));
});

/** What the grower has already done about advice of this scope. */
export function markedAs(
  scope: Scope,
  marks: readonly Marks[],
): { dismissed: boolean; taskId: string | null } {
  return {
    dismissed: marks.some(({ dismissal }) => dismissal && covers(dismissal, scope)),
    taskId: marks.find(({ plan }) => plan && covers(plan.scope, scope))?.plan?.taskId ?? null,
  };
}

async function lock(tx: Db, { id, ownerId }: Key): Promise<Row> {
  const [row] = await tx
    .select()
    .from(recommendations)
    .where(and(eq(recommendations.id, id), eq(recommendations.ownerId, ownerId)))
    .for('update');
  if (!row) throw notFound();
  return row;
}

/** A mark says how much of its own advice was seen, and can speak for no other. */
function seenOf({ advice }: Row, given: Scope | null | undefined): Scope {
  return { ...(given ?? scopeOf(advice)), rule: advice.rule, event: advice.event };
}

/** Adds to earlier dismissals, so that one which arrives late from another phone takes nothing back. */
export function dismiss(db: Db, key: Key, scope?: Scope | null): Promise<void> {
  return db.transaction(async (tx) => {
    const row = await lock(tx, key);
    const dismissal = widest(row.dismissal, seenOf(row, scope));
    await tx.update(recommendations).set({ dismissal }).where(eq(recommendations.id, row.id));
  });
}

export function undoDismissal(db: Db, key: Key): Promise<void> {
  return db.transaction(async (tx) => {
    const scope = scopeOf((await lock(tx, key)).advice);
    const marks = await readMarks(tx, key);
    const ids = marks
      .filter(({ dismissal }) => dismissal && isSameEvent(dismissal, scope))
      .map(({ id }) => id);
    await tx.update(recommendations).set({ dismissal: null }).where(isAmong(recommendations.id, ids));
  });
}

export function plan(db: Db, key: Key, taskId: string, scope?: Scope | null): Promise<void> {
  return db.transaction(async (tx) => {
    const row = await lock(tx, key);
    await tx
      .update(recommendations)
      .set({ plan: { taskId, scope: seenOf(row, scope) } })
      .where(eq(recommendations.id, row.id));
  });
}
