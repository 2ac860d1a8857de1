import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../database/database';
import { ApiError } from '../http/errors';
import { requireGroup } from './catalogue';
import { memberships } from './tables';

export function membershipOf(profileId: string, groupId: string): SQL | undefined {
  return and(eq(memberships.profileId, profileId), eq(memberships.groupId, groupId));
}

/** A subquery, for `in`. */
export function groupIdsOf(profileId: string): SQL {
  return sql`(select ${memberships.groupId} from ${memberships} where ${memberships.profileId} = ${profileId})`;
}

export async function requireMember(db: Db, profileId: string, groupId: string): Promise<void> {
  requireGroup(groupId);
  if ((await db.$count(memberships, membershipOf(profileId, groupId))) === 0)
    throw new ApiError(403, 'not_a_member', 'groups.membersOnly');
}
