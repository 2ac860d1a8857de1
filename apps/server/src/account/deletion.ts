import { eq } from 'drizzle-orm';
import type { Db } from '../database/database';
import type { Services } from '../services';
import { deletedAccounts, profiles, signInCodes, type Grower } from './tables';

/** Every record goes at once. Photos lose their owner, so nobody can read them, until the purge takes the files. */
export async function deleteAccount({ db, events }: Services, { id, email }: Grower): Promise<void> {
  await db.transaction(async (tx) => {
    await tx.delete(profiles).where(eq(profiles.id, id));
    await tx.delete(signInCodes).where(eq(signInCodes.email, email));
    await tx.insert(deletedAccounts).values({ id }).onConflictDoNothing();
  });
  events.emit('sessionEnded', { profileId: id });
}

export async function wasDeleted(db: Db, profileId: string): Promise<boolean> {
  return (await db.$count(deletedAccounts, eq(deletedAccounts.id, profileId))) > 0;
}
