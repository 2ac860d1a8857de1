import { codeRequestSchema } from '@farm/domain/account/signIn';
import { eq } from 'drizzle-orm';
import { profiles } from '../account/tables';
import { isoAt } from '../database/columns';
import { OperatorError } from '../operatorError';
import type { Settings } from '../settings';
import { withDatabase } from './opening';

/** The only way to become a moderator. An address with no account gets one, to sign in to later. */
export async function setModerator(settings: Settings, typed: string, isModerator: boolean): Promise<string> {
  const email = codeRequestSchema.safeParse({ email: typed }).data?.email;
  if (!email) throw new OperatorError(`${typed} is not an e-mail address.`);
  return withDatabase(settings, async (db) => {
    const changed = await db
      .update(profiles)
      .set({ isModerator, editedAt: isoAt(Date.now()) })
      .where(eq(profiles.email, email))
      .returning();
    if (changed.length > 0) return `${email} is ${isModerator ? 'now' : 'no longer'} a moderator.`;
    if (!isModerator) throw new OperatorError(`No account has the address ${email}.`);
    await db.insert(profiles).values({ email, isModerator, createdAt: isoAt(Date.now()) });
    return `${email} had no account yet. Whoever signs in with that address will be a moderator.`;
  });
}
