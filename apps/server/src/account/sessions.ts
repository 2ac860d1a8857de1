import { createHash, randomBytes } from 'node:crypto';
import { DAY_MS } from '@farm/domain/durations';
import { eq } from 'drizzle-orm';
import { isoAt } from '../database/columns';
import { prepared, type Slots } from '../database/prepared';
import { accountDeleted, ApiError } from '../http/errors';
import type { Services } from '../services';
import { profiles, sessions, type Grower } from './tables';

/** Long enough to outlast a winter in which the app stays closed. Use renews it. */
const SESSION_MS = 180 * DAY_MS;

export interface Session {
  sessionId: string;
  grower: Grower;
}

type Store = Pick<Services, 'db' | 'now' | 'settings'>;

// Marks the tokens that 000000 bought, which stop working once the server mails real codes.
const STAND_IN_MARK = 'trial.';

const hashOf = (token: string): string => createHash('sha256').update(token).digest('base64url');
const notSignedIn = (): ApiError => new ApiError(401, 'not_signed_in', 'refusals.notSignedIn');

/** Signs in the holder of an address that has been proved, making their profile the first time. */
export async function startSession(
  { db, now, settings }: Store,
  newcomer: Pick<Grower, 'email' | 'language'>,
): Promise<{ token: string; profile: Grower }> {
  const [profile] = await db
    .insert(profiles)
    .values({ ...newcomer, createdAt: isoAt(now()) })
    .onConflictDoUpdate({ target: profiles.email, set: { email: newcomer.email } })
    .returning();
  if (!profile) throw notSignedIn();
  const token = (settings.mail ? '' : STAND_IN_MARK) + randomBytes(32).toString('base64url');
  await db
    .insert(sessions)
    .values({ id: hashOf(token), profileId: profile.id, expiresAt: isoAt(now() + SESSION_MS) });
  return { token, profile };
}

const findSession = prepared((db, { sessionId }: Slots<'sessionId'>) =>
  db
    .select({ expiresAt: sessions.expiresAt, grower: profiles })
    .from(sessions)
    .leftJoin(profiles, eq(profiles.id, sessions.profileId))
    .where(eq(sessions.id, sessionId)),
);

/** Throws the 401 for anything but a live token. */
export async function authenticate({ db, now, settings }: Store, token: unknown): Promise<Session> {
  if (typeof token !== 'string' || (settings.mail && token.startsWith(STAND_IN_MARK))) throw notSignedIn();
  const sessionId = hashOf(token);
  const [found] = await findSession(db, { sessionId });
  if (!found) throw notSignedIn();
  const { expiresAt, grower } = found;
  if (!grower) throw accountDeleted();
  if (expiresAt <= isoAt(now())) throw notSignedIn();
  if (expiresAt < isoAt(now() + SESSION_MS - DAY_MS))
    await db
      .update(sessions)
      .set({ expiresAt: isoAt(now() + SESSION_MS) })
      .where(eq(sessions.id, sessionId));
  return { sessionId, grower };
}

export async function endSession({ db, events }: Services, { sessionId, grower }: Session): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
  events.emit('sessionEnded', { profileId: grower.id, sessionId });
}
