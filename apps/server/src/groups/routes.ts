import { idParamsSchema, pageOf } from '@farm/domain/api';
import { GROUP_KINDS, groupSchema, matchesSearch, type Group } from '@farm/domain/community/groups';
import { count, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Grower } from '../account/tables';
import { isoAt } from '../database/columns';
import type { Subject } from '../services';
import { groupsIn, requireGroup } from './catalogue';
import { membershipOf } from './membership';
import { memberships } from './tables';

declare module '../services' {
  interface ServerEvents {
    groupLeft: [{ profileId: string; groupId: string }];
  }
}

type Members = Pick<Group, 'memberCount' | 'joined'>;
const NO_MEMBERS: Members = { memberCount: 0, joined: false };

const MAX_GROUPS = 1000;

const groupsQuerySchema = z.object({
  kind: z.enum(GROUP_KINDS).optional(),
  search: z.string().max(100).optional(),
  joined: z.stringbool().optional(),
  // One page holds them all, so that a phone can search them offline.
  limit: z.coerce.number().int().min(1).max(MAX_GROUPS).default(MAX_GROUPS),
  cursor: z.coerce.number().int().min(0).default(0),
});

/** The grower's own region and level, then crops, before the hundreds of other regions. Joining moves nothing. */
function rankFor({ region, level }: Grower, { kind, key }: Pick<Group, 'kind' | 'key'>): number {
  if (kind !== 'crop' && (key === region || key === level)) return 0;
  return kind === 'region' ? 2 : 1;
}

export const groupRoutes: Subject = (app, { db, now, events }) => {
  async function membersByGroup(viewer: Grower, onlyId?: string): Promise<Map<string, Members>> {
    const rows = await db
      .select({
        id: memberships.groupId,
        memberCount: count(),
        joined: sql<boolean>`bool_or(${memberships.profileId} = ${viewer.id})`,
      })
      .from(memberships)
      .where(onlyId ? eq(memberships.groupId, onlyId) : undefined)
      .groupBy(memberships.groupId);
    return new Map(rows.map((row) => [row.id, row]));
  }

  async function readGroup(viewer: Grower, id: string): Promise<Group> {
    const group = requireGroup(id, viewer.language);
    return { ...group, ...((await membersByGroup(viewer, id)).get(id) ?? NO_MEMBERS) };
  }

  app.get(
    '/groups',
    { schema: { querystring: groupsQuerySchema, response: { 200: pageOf(groupSchema) } } },
    async ({ grower, query: { kind, search, joined, limit, cursor } }) => {
      const members = await membersByGroup(grower);
      const found = [...groupsIn(grower.language).values()]
        .filter((group) => (!kind || group.kind === kind) && (!search || matchesSearch(group.name, search)))
        .map((group) => ({ ...group, ...(members.get(group.id) ?? NO_MEMBERS) }))
        .filter((group) => joined === undefined || group.joined === joined)
        .sort((a, b) => rankFor(grower, a) - rankFor(grower, b));
      const end = cursor + limit;
      return { items: found.slice(cursor, end), next: end < found.length ? String(end) : null };
    },
  );

  const oneGroup = { schema: { params: idParamsSchema, response: { 200: groupSchema } } };

  app.get('/groups/:id', oneGroup, ({ grower, params }) => readGroup(grower, params.id));

  app.put('/groups/:id/membership', oneGroup, async ({ grower, params }) => {
    await db
      .insert(memberships)
      .values({ groupId: requireGroup(params.id).id, profileId: grower.id, joinedAt: isoAt(now()) })
      .onConflictDoNothing();
    return readGroup(grower, params.id);
  });

  app.delete('/groups/:id/membership', oneGroup, async ({ grower, params }) => {
    await db.delete(memberships).where(membershipOf(grower.id, params.id));
    events.emit('groupLeft', { profileId: grower.id, groupId: params.id });
    return readGroup(grower, params.id);
  });
};
