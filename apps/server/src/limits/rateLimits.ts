import { createHash } from 'node:crypto';
import { SECOND_MS } from '@farm/domain/durations';
import { and, eq, sql } from 'drizzle-orm';
import { isoAt } from '../database/columns';
import { tooOften } from '../http/errors';
import type { Services } from '../services';
import { rateWindows } from './tables';

export interface RateLimit {
  name: string;
  max: number;
  windowMs: number;
}

/**
 * Counts one use by `who`, and throws the 429 past the limit. The count is in the database, so servers share it.
 * The function returned gives the use back, for work that failed through no fault of the caller's.
 */
export async function spend(
  { db, now }: Pick<Services, 'db' | 'now'>,
  limit: RateLimit,
  who: string,
): Promise<() => Promise<void>> {
  const key = createHash('sha256').update(`${limit.name} ${who}`).digest('base64url');
  const isOver = sql`${rateWindows.endsAt} <= ${isoAt(now())}`;
  const [window] = await db
    .insert(rateWindows)
    .values({ key, used: 1, endsAt: isoAt(now() + limit.windowMs) })
    .onConflictDoUpdate({
      target: rateWindows.key,
      set: {
        used: sql`case when ${isOver} then 1 else ${rateWindows.used} + 1 end`,
        endsAt: sql`case when ${isOver} then excluded.ends_at else ${rateWindows.endsAt} end`,
      },
    })
    .returning();
  if (!window) throw new Error('The use was not counted.');
  if (window.used > limit.max) throw tooOften(Math.ceil((Date.parse(window.endsAt) - now()) / SECOND_MS));
  return async () => {
    await db
      .update(rateWindows)
      // Refused tries have counted on past the limit.
      .set({ used: sql`least(${rateWindows.used}, ${limit.max}) - 1` })
      .where(and(eq(rateWindows.key, key), eq(rateWindows.endsAt, window.endsAt)));
  };
}
