import {
  FIGURE_NAMES,
  figuresFrom,
  MIN_GROWERS,
  publicMedian,
  type FigureName,
  type FiguresBySpecies,
} from '@farm/domain/insights/comparison';
import { and, count, eq, gte, sql, type SQL } from 'drizzle-orm';
import { profiles, type Grower } from '../account/tables';
import type { Db } from '../database/database';
import { refreshFigures } from './refresh';
import { growerFigures } from './tables';

/** The growers who are compared with one another. */
export type Peers = Pick<Grower, 'region' | 'level'>;

interface Spread {
  median: number | null;
  growers: number;
}

export function spreadOf(name: FigureName): SQL<Spread> {
  const column = growerFigures[name];
  return sql`json_build_object(
    'median', percentile_cont(0.5) within group (order by ${column}), 'growers', count(${column}))`;
}

export const published = ({ median, growers }: Spread): number | null => publicMedian(median, growers);

/** Up to date with every synced entry. A species with under five growers is left out. */
export async function regionalMedians(db: Db, peers: Peers, species?: string): Promise<FiguresBySpecies> {
  if (peers.region === null) return new Map();
  const among = and(eq(profiles.region, peers.region), eq(profiles.level, peers.level));
  await refreshFigures(db, among);
  const spreads = Object.fromEntries(FIGURE_NAMES.map((name) => [name, spreadOf(name)]));
  const rows = await db
    .select({ species: growerFigures.species, ...(spreads as Record<FigureName, SQL<Spread>>) })
    .from(growerFigures)
    .innerJoin(profiles, eq(profiles.id, growerFigures.ownerId))
    .where(and(among, species === undefined ? undefined : eq(growerFigures.species, species)))
    .groupBy(growerFigures.species)
    .having(gte(count(), MIN_GROWERS));
  return new Map(rows.map((row) => [row.species, figuresFrom((name) => published(row[name]))]));
}
