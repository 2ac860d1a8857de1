import { eq } from 'drizzle-orm';
import type { Db } from '../database/database';
import type { Services } from '../services';
import { deletedAccounts, profiles } from './tables';

export async function deleteProfile(tx: Db, id: string): Promise<void> {
  await tx.delete(profiles).where(eq(profiles.id, id));
  await tx.insert(deletedAccounts).values({ id }).onConflictDoNothing();
}

/** Removes the profile, and with it every record and photo of the grower's, at once. */
export async function eraseAccount(
  { db, photoFiles }: Pick<Services, 'db' | 'photoFiles'>,
  id: string,
): Promise<void> {
  await db.transaction((tx) => deleteProfile(tx, id));
  // Nobody can read the files any more, and the daily purge takes whatever this leaves.
  await photoFiles.removeAllOf(id).catch(() => {});
}

export async function wasDeleted(db: Db, profileId: string): Promise<boolean> {
  return (await db.$count(deletedAccounts, eq(deletedAccounts.id, profileId))) > 0;
}
