import type { Leaderboard, Standing } from '@farm/domain/challenges/challenge';
import type { PageQuery } from '@farm/domain/api';
import { translatorFor } from '@farm/domain/texts/translations';
import { and, sql, type SQL } from 'drizzle-orm';
import { profiles, type Grower } from '../account/tables';
import type { Db } from '../database/database';
import { results } from '../results/tables';

type Line = Omit<Standing, 'displayName'> & { position: number; publicName: string | null };

/** Its cursor is a position and ties are ordered by id, so that neither gives an anonymous grower away. */
export async function readLeaderboard(
  db: Db,
  viewer: Grower,
  { month, among, limit, cursor }: PageQuery & { month: string; among: SQL | undefined },
): Promise<Leaderboard> {
  const skipped = Number(cursor ?? 0);
  const last = skipped + limit;
  const points = sql`(${results.points} -> ${month}::text)::int`;
  const { rows } = await db.execute<Line>(sql`
    select position::int, rank::int, points, id = ${viewer.id} as "isMe", "publicName" from (
      select *, rank() over (order by points desc), row_number() over (order by points desc, id) as position
      from (
        select ${profiles.id}, ${points} as points,
          case when ${profiles.visibility} = 'public' then ${profiles.displayName} end as "publicName"
        from ${results} join ${profiles} on ${profiles.id} = ${results.profileId}
        where ${and(among, sql`${points} > 0`)}) as scored) as ranked
    where position between ${skipped + 1} and ${last + 1} or id = ${viewer.id}
    order by position`);
  const anonymous = translatorFor(viewer.language)('challenges.anonymous');
  const lines = rows.map((line) => ({ ...line, displayName: line.publicName ?? anonymous }));
  return {
    month,
    items: lines.filter(({ position }) => skipped < position && position <= last),
    next: lines.some(({ position }) => position === last + 1) ? String(last) : null,
    me: lines.find(({ isMe }) => isMe) ?? null,
  };
}
