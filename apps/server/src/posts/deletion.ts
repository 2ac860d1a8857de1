import { and, eq } from 'drizzle-orm';
import type { Db } from '../database/database';
import { notFound } from '../http/errors';
import { withdrawals, type comments, type posts } from './tables';

/** Deletes a grower's own post or comment, or throws the 404. */
export async function withdraw(
  db: Db,
  table: typeof posts | typeof comments,
  id: string,
  authorId: string,
): Promise<void> {
  await db.transaction(async (tx) => {
    const own = and(eq(table.id, id), eq(table.authorId, authorId));
    if ((await tx.delete(table).where(own).returning()).length === 0) throw notFound();
    await tx.insert(withdrawals).values({ id }).onConflictDoNothing();
  });
}
