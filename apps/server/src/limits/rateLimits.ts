import { createHash } from 'node:crypto';
import { SECOND_MS } from '@farm/domain/durations';
import { sql } from 'drizzle-orm';
import { isoAt } from '../database/columns';
import { tooOften } from '../http/errors';
import type { Services } from '../services';
import { rateWindows } from './tables';

export interface RateLimit {
  name: string;
  max: number;
  windowMs: number;
}

/** Counts one use by `who`, and throws the 429 past the limit. The count is in the database, so servers share it. */
export async function spend(
  { db, now }: Pick<Services, 'db' | 'now'>,
  limit: RateLimit,
  who: string,
): Promise<void> {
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
  if (window && window.used > limit.max)
    throw tooOften(Math.ceil((Date.parse(window.endsAt) - now()) / SECOND_MS));
}
