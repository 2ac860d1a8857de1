import { and, desc, eq, gt, lt, lte, or, sql, type SQL } from 'drizzle-orm';
import pLimit from 'p-limit';
import { profiles } from '../account/tables';
import { addMonthlyChallenges, edition } from '../challenges/calendar';
import { isoAt } from '../database/columns';
import type { Db } from '../database/database';
import { unhurried } from '../jobs/pace';
import type { Services } from '../services';
import { recompute, type Basis } from './recompute';
import { results } from './tables';

type Context = Pick<Services, 'db' | 'now'>;

/** The writes after which a logbook takes too long to read for others to wait on it. */
export const SMALL_LOGBOOK = 2000;

/** The grower has written, moved or changed level since, or one of their baselines has come of age. */
export function hasChanged(now: number): SQL {
  return sql`(${gt(profiles.revision, sql`coalesce(${results.revision}, 0)`)}
    or ${results.profileId} is not null
      and (${profiles.level}, ${profiles.region}) is distinct from (${results.level}, ${results.region})
    or ${results.expiresAt} is not null and ${lte(results.expiresAt, isoAt(now))})`;
}

/** Also after a moderator's edit or a server's start, which outdate everyone. */
export const isOutdated = (now: number): SQL | undefined => or(hasChanged(now), lt(results.edition, edition));

/** Whom a reader of medians or rankings waits for. The job does the others. */
export const isQuickToCatchUp = (now: number): SQL | undefined =>
  and(hasChanged(now), lte(profiles.revision, SMALL_LOGBOOK));

/** Those who have changed come first. */
function findGrowers(db: Db, where: SQL | undefined, now: number): Promise<Basis[]> {
  const { id, revision, level, region } = profiles;
  return db
    .select({ profileId: id, revision, level, region, edition })
    .from(profiles)
    .leftJoin(results, eq(results.profileId, id))
    .where(where)
    .orderBy(desc(hasChanged(now)));
}

/** One turn at a time for each grower, so that requests which arrive together share it, and nobody waits for another's. */
const turns = new Map<string, Promise<void>>();

async function refreshGrower({ db, now }: Context, id: string): Promise<void> {
  async function takeTurn(): Promise<void> {
    const [basis] = await findGrowers(db, and(eq(profiles.id, id), isOutdated(now())), now());
    if (basis) await recompute(db, basis, now());
  }
  // The turn under way may have missed the last write. Its failure is reported to its own caller.
  await turns.get(id)?.catch(() => {});
  const turn = turns.get(id) ?? takeTurn().finally(() => turns.delete(id));
  turns.set(id, turn);
  await turn;
}

const GROWERS_AT_ONCE = 4;

/**
 * Brings up to date the growers who meet a condition on `profiles` and `results`. Logbook writes do nothing for
 * results: readers call this for whom they need. Not for use inside a transaction.
 */
export async function refreshResults(context: Context, where: SQL | undefined): Promise<void> {
  const inTurn = pLimit(GROWERS_AT_ONCE);
  const ids = await listGrowers(context, where);
  await Promise.all(ids.map((id) => inTurn(refreshGrower, context, id)));
}

/** The same for everyone, one at a time and for no longer than `forMs`. */
export async function refreshEveryone(
  context: Context,
  forMs: number,
  stopping?: AbortSignal,
): Promise<void> {
  const until = performance.now() + forMs;
  for (const id of await listGrowers(context, isOutdated(context.now()))) {
    if (stopping?.aborted || performance.now() > until) return;
    await unhurried(() => refreshGrower(context, id));
  }
}

/** Drawn up once, so that a reader is not kept waiting by writes that came after it. */
async function listGrowers({ db, now }: Context, where: SQL | undefined): Promise<string[]> {
  const growers = await findGrowers(db, where, now());
  if (growers.length > 0) await addMonthlyChallenges(db, now());
  return growers.map(({ profileId }) => profileId);
}
