import { mediansOf, type FiguresBySpecies } from '@farm/domain/insights/comparison';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { profiles, type Grower } from '../account/tables';
import type { Db } from '../database/database';
import type { Slots, Values } from '../database/prepared';
import { growersWhere, isQuickToCatchUp, refreshResults } from '../results/refresh';
import { results } from '../results/tables';
import type { Services } from '../services';

/** The growers who are compared with one another. */
export type Peers = Pick<Grower, 'region' | 'level'>;

const isAmongPeers = ({ region, level }: Values<keyof Peers>): SQL =>
  sql`${profiles.region} = ${region} and ${profiles.level} = ${level}`;

const changedPeers = growersWhere((peers: Slots<keyof Peers>) => and(isAmongPeers(peers), isQuickToCatchUp));

export function catchUpOn(context: Pick<Services, 'db' | 'now'>, peers: Peers): Promise<void> {
  return refreshResults(context, changedPeers, peers);
}

/** From the results as they stand. `growers` counts those who have figures. */
export async function readMedians(
  db: Db,
  peers: Peers,
): Promise<{ medians: FiguresBySpecies; growers: number }> {
  const rows = await db
    .select({ figures: results.figures })
    .from(results)
    .innerJoin(profiles, eq(profiles.id, results.profileId))
    .where(isAmongPeers(peers));
  return {
    medians: mediansOf(rows.flatMap(({ figures }) => figures)),
    growers: rows.filter(({ figures }) => figures.length > 0).length,
  };
}
