import { MINUTE_MS } from '@farm/domain/durations';
import {
  FIGURE_NAMES,
  figuresFrom,
  MIN_GROWERS,
  publicMedian,
  type FigureName,
  type FiguresBySpecies,
} from '@farm/domain/insights/comparison';
import { and, count, eq, gte, isNotNull, or, sql, type SQL } from 'drizzle-orm';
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

/** Medians of cost per kg, by species. */
type CostMedians = Map<string, number | null>;

// Among this many growers somebody has always just written, and one entry hardly moves a median.
const CROWD = 50;
const crowdMedians = new WeakMap<Db, Map<string, { medians: CostMedians; until: number }>>();

const GROUPING = { region: profiles.region, level: profiles.level, species: growerFigures.species };
const keyOf = ({ region, level }: Peers): string => `${region} ${level}`;

/** Up to date, except that a crowded group's may be a minute old. */
async function costMedians(db: Db, groups: Peers[]): Promise<Map<string, CostMedians>> {
  const kept = crowdMedians.get(db) ?? new Map();
  crowdMedians.set(db, kept);
  const byGroup = new Map<string, CostMedians>();
  const unknown: (SQL | undefined)[] = [];
  for (const [key, { region, level }] of new Map(groups.map((group) => [keyOf(group), group]))) {
    const isKept = kept.get(key)?.until > performance.now();
    byGroup.set(key, isKept ? kept.get(key).medians : new Map());
    if (!isKept && region !== null) unknown.push(and(eq(profiles.region, region), eq(profiles.level, level)));
  }
  if (unknown.length === 0) return byGroup;

  await refreshFigures(db, or(...unknown));
  const spreads = await db
    .select({ ...GROUPING, cost: spreadOf('costPerKg') })
    .from(growerFigures)
    .innerJoin(profiles, eq(profiles.id, growerFigures.ownerId))
    .where(or(...unknown))
    .groupBy(...Object.values(GROUPING));
  for (const row of spreads) {
    const medians = byGroup.get(keyOf(row))?.set(row.species, published(row.cost));
    if (row.cost.growers >= CROWD) kept.set(keyOf(row), { medians, until: performance.now() + MINUTE_MS });
  }
  return byGroup;
}

/** Each of these growers' costs per kg beside their peers' median, in a fixed number of queries. */
export async function costsAgainstRegion(db: Db, ownerIds: readonly string[]): Promise<CostAgainstRegion[]> {
  await refreshFigures(db, isAmong(profiles.id, ownerIds));
  const own = await db
    .select({ ...GROUPING, ownerId: profiles.id, costPerKg: sql<number>`${growerFigures.costPerKg}` })
    .from(growerFigures)
    .innerJoin(profiles, eq(profiles.id, growerFigures.ownerId))
    .where(and(isAmong(profiles.id, ownerIds), isNotNull(growerFigures.costPerKg)));
  const medians = await costMedians(db, own);
  return own.map(({ region, level, ...row }) => ({
    ...row,
    medianCostPerKg: medians.get(keyOf({ region, level }))?.get(row.species) ?? null,
  }));
}
