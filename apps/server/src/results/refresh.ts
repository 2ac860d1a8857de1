import { setImmediate } from 'node:timers/promises';
import { and, desc, eq, gt, lt, lte, or, sql, type SQL } from 'drizzle-orm';
import pLimit from 'p-limit';
import { profiles } from '../account/tables';
import { addMonthlyChallenges, edition } from '../challenges/calendar';
import { isoAt } from '../database/columns';
import { prepared, type Slots, type Values } from '../database/prepared';
import { unhurried } from '../jobs/pace';
import type { Services } from '../services';
import { recompute, type Basis } from './recompute';
import { results } from './tables';

type Context = Pick<Services, 'db' | 'now'>;

/** The writes after which a logbook takes too long to read for others to wait on it. */
export const SMALL_LOGBOOK = 2000;

/** The grower has written, moved or changed level since, or one of their baselines has come of age. */
export const hasChanged = sql`(${gt(profiles.revision, sql`coalesce(${results.revision}, 0)`)}
  or ${results.profileId} is not null
    and (${profiles.level}, ${profiles.region}) is distinct from (${results.level}, ${results.region})
  or ${results.expiresAt} is not null and ${lte(results.expiresAt, sql.placeholder('now'))})`;

/** Also after a moderator's edit or a server's start, which outdate everyone. */
export const isOutdated = or(hasChanged, lt(results.edition, edition));

/** Whom a reader of medians or rankings waits for. The job does the others. */
export const isQuickToCatchUp = and(hasChanged, lte(profiles.revision, SMALL_LOGBOOK));

export type FindGrowers<Name extends string> = (context: Context, values: Values<Name>) => Promise<Basis[]>;

/** Finds growers by a condition on `profiles` and `results`. Those who have changed come first. */
export function growersWhere<Name extends string = never>(
  where: (slots: Slots<Name>) => SQL | undefined,
): FindGrowers<Name> {
  const { id, revision, level, region } = profiles;
  const find = prepared((db, slots: Slots<Name>) =>
    db
      .select({ profileId: id, revision, level, region, edition })
      .from(profiles)
      .leftJoin(results, eq(results.profileId, id))
      .where(where(slots))
      .orderBy(desc(hasChanged)),
  );
  return ({ db, now }, values) => find(db, { ...values, now: isoAt(now()) });
}

export const allOutdated = growersWhere(() => isOutdated);
export const oneIfOutdated = growersWhere(({ id }: Slots<'id'>) => and(eq(profiles.id, id), isOutdated));

/** One turn at a time for each grower, so that requests which arrive together share it, and nobody waits for another's. */
const turns = new Map<string, Promise<void>>();

async function refreshGrower(context: Context, id: string): Promise<void> {
  async function takeTurn(): Promise<void> {
    const [basis] = await oneIfOutdated(context, { id });
    if (basis) await recompute(context.db, basis, context.now());
  }
  // The turn under way may have missed the last write. Its failure is reported to its own caller.
  await turns.get(id)?.catch(() => {});
  const turn = turns.get(id) ?? takeTurn().finally(() => turns.delete(id));
  turns.set(id, turn);
  await turn;
  // The embedded database answers without giving requests a turn.
  await setImmediate();
}

const GROWERS_AT_ONCE = 4;

/**
 * Brings up to date the growers that `find` gives. Logbook writes do nothing for results: readers call this for whom
 * they need. Not for use inside a transaction.
 */
export async function refreshResults<Name extends string>(
  context: Context,
  find: FindGrowers<Name>,
  values: Values<Name>,
): Promise<void> {
  const inTurn = pLimit(GROWERS_AT_ONCE);
  const ids = await lineUp(context, await find(context, values));
  await Promise.all(ids.map((id) => inTurn(refreshGrower, context, id)));
}

/** The same for everyone, one at a time and for no longer than `forMs`. */
export async function refreshEveryone(
  context: Context,
  forMs: number,
  stopping?: AbortSignal,
): Promise<void> {
  const until = performance.now() + forMs;
  for (const id of await lineUp(context, await allOutdated(context, {}))) {
    if (stopping?.aborted || performance.now() > until) return;
    await unhurried(() => refreshGrower(context, id));
  }
}

/** The list is drawn up once, so that a reader is not kept waiting by writes that came after it. */
async function lineUp({ db, now }: Context, growers: readonly Basis[]): Promise<string[]> {
  if (growers.length > 0) await addMonthlyChallenges(db, now());
  return growers.map(({ profileId }) => profileId);
}
