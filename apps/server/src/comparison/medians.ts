import {
  FIGURE_NAMES,
  figuresFrom,
  MIN_GROWERS,
  publicMedian,
  type FigureName,
  type FiguresBySpecies,
} from '@farm/domain/insights/comparison';
import { and, count, eq, gte, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { profiles, type Grower } from '../account/tables';
import { isAmong } from '../database/columns';
import type { Db } from '../database/database';
import { refreshFigures } from './refresh';
import { growerFigures } from './tables';

/** The growers who are compared with one another. */
type Peers = Pick<Grower, 'region' | 'level'>;

interface Spread {
  median: number | null;
  growers: number;
}

function spreadOf(name: FigureName): SQL<Spread> {
  const column = growerFigures[name];
  return sql`json_build_object(
    'median', percentile_cont(0.5) within group (order by ${column}), 'growers', count(${column}))`;
}

const published = ({ median, growers }: Spread): number | null => publicMedian(median, growers);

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

export interface CostAgainstRegion {
  ownerId: string;
  species: string;
  costPerKg: number;
  medianCostPerKg: number | null;
}

/** Each of these growers' costs per kg beside their peers' median, in a fixed number of queries. */
export async function costsAgainstRegion(db: Db, ownerIds: readonly string[]): Promise<CostAgainstRegion[]> {
  await refreshFigures(db, isAmong(profiles.id, ownerIds));
  const group = { region: profiles.region, level: profiles.level, species: growerFigures.species };
  const keyOf = (row: Peers & { species: string }): string => `${row.region} ${row.level} ${row.species}`;
  const own = await db
    .select({ ...group, ownerId: profiles.id, costPerKg: sql<number>`${growerFigures.costPerKg}` })
    .from(growerFigures)
    .innerJoin(profiles, eq(profiles.id, growerFigures.ownerId))
    .where(and(isAmong(profiles.id, ownerIds), isNotNull(growerFigures.costPerKg)));
  if (own.length === 0) return [];

  const asked = alias(profiles, 'asked');
  const theirGroups = db
    .select({ region: asked.region, level: asked.level })
    .from(asked)
    .where(isAmong(asked.id, ownerIds));
  const among = sql`(${profiles.region}, ${profiles.level}) in ${theirGroups}`;
  await refreshFigures(db, among);
  const spreads = await db
    .select({ ...group, cost: spreadOf('costPerKg') })
    .from(growerFigures)
    .innerJoin(profiles, eq(profiles.id, growerFigures.ownerId))
    .where(and(among, inArray(growerFigures.species, [...new Set(own.map(({ species }) => species))])))
    .groupBy(...Object.values(group));
  const medians = new Map(spreads.map((row) => [keyOf(row), published(row.cost)]));
  return own.map(({ region, level, ...row }) => ({
    ...row,
    medianCostPerKg: medians.get(keyOf({ region, level, species: row.species })) ?? null,
  }));
}
