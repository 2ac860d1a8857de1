import { sql } from 'drizzle-orm';
import { profiles } from '../account/tables';

/** For queries that join the author's profile, which has no name until Onboarding is done. */
export const authorName = sql<string>`coalesce(${profiles.displayName}, '')`;
