import { KEEP_DELETED_MS } from '@farm/domain/api';
import { and, lte, sql } from 'drizzle-orm';
import { deletedAccounts } from '../account/tables';
import { isoAt } from '../database/columns';
import type { Services } from '../services';
import { photos } from './tables';

/** Removes the photos that nothing holds, once their record has had time to arrive, and deleted accounts' leftovers. */
export async function purgePhotos({ db, now, photoFiles, photoHolders }: Services): Promise<void> {
  const unheld = photoHolders.map(
    ({ heldKeys }) =>
      sql`not exists (select from (${heldKeys.getSQL()}) as held(key) where held.key = ${photos.key})`,
  );
  // Rows that go only with their files: if a file cannot be removed, the next run tries again.
  await db.transaction(async (tx) => {
    const isOld = lte(photos.createdAt, isoAt(now() - KEEP_DELETED_MS));
    for (const photo of await tx
      .delete(photos)
      .where(and(isOld, ...unheld))
      .returning())
      await photoFiles.remove(photo);
  });

  const owners = sql.param(await photoFiles.owners());
  const leftovers = await db
    .select()
    .from(deletedAccounts)
    .where(sql`${deletedAccounts.id}::text = any(${owners}::text[])`);
  for (const { id } of leftovers) await photoFiles.removeAllOf(id);
}
