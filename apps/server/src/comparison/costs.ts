import type { CostPerKg } from '@farm/domain/advice/costAdvice';
import { MINUTE_MS } from '@farm/domain/durations';
import { and, eq, sql } from 'drizzle-orm';
import { profiles } from '../account/tables';
import { isAmong } from '../database/columns';
import type { Db } from '../database/database';
import { selector } from '../database/statements';
import { published, spreadOf, type Peers } from './medians';
import { isStale, refreshFigures } from './refresh';
import { figureVersions, growerFigures } from './tables';

export type CostAgainstRegion = CostPerKg & { ownerId: string };
export type ReadCosts = (ownerIds: readonly string[]) => Promise<CostAgainstRegion[]>;

/** Medians of cost per kg, by species. */
type Medians = Map<string, number | null>;

// Among this many growers somebody has always just written, and one entry hardly moves a median.
export const CROWD = 50;

/** A grower with no cost per kg still has one row, with no species. */
type OwnCost = Omit<CostAgainstRegion, 'medianCostPerKg'> & Peers & { isStale: boolean };

const readOwn = selector<OwnCost>({
  ownerId: profiles.id,
  region: profiles.region,
  level: profiles.level,
  isStale,
  species: growerFigures.species,
  costPerKg: growerFigures.costPerKg,
  cheapest: growerFigures.cheapest,
})(
  sql`from ${profiles} left join ${figureVersions} on ${figureVersions.ownerId} = ${profiles.id}
    left join ${growerFigures} on ${growerFigures.ownerId} = ${profiles.id} and ${growerFigures.costPerKg} is not null
    where ${profiles.id} = any(${sql.placeholder('ownerIds')}::uuid[])`,
  'own costs',
);

/** Reads growers' costs per kg beside their peers' medians. A crowd's median may be two minutes old. */
export function costReader(db: Db, now: () => number): ReadCosts {
  const crowds = new Map<string, { medians: Medians; until: number }>();

  async function mediansOf(key: string, { region, level }: Peers): Promise<Medians> {
    if (region === null) return new Map();
    const crowd = crowds.get(key);
    if (crowd && crowd.until > now()) return crowd.medians;
    const among = and(eq(profiles.region, region), eq(profiles.level, level));
    // A crowd's figures are left to the job, which runs each minute.
    if (!crowd) await refreshFigures(db, among);
    const spreads = await db
      .select({ species: growerFigures.species, cost: spreadOf('costPerKg') })
      .from(growerFigures)
      .innerJoin(profiles, eq(profiles.id, growerFigures.ownerId))
      .where(among)
      .groupBy(growerFigures.species);
    const medians = new Map(spreads.map(({ species, cost }) => [species, published(cost)]));
    if (spreads.some(({ cost }) => cost.growers >= CROWD))
      crowds.set(key, { medians, until: now() + MINUTE_MS });
    else crowds.delete(key);
    return medians;
  }

  return async (ownerIds) => {
    let own = await readOwn(db, { ownerIds });
    if (own.some((row) => row.isStale)) {
      await refreshFigures(db, isAmong(profiles.id, ownerIds));
      own = await readOwn(db, { ownerIds });
    }
    const byPeers = new Map<string, Medians>();
    const costs: CostAgainstRegion[] = [];
    for (const { region, level, isStale, ...cost } of own.filter(({ species }) => species !== null)) {
      const key = `${region} ${level}`;
      const medians = byPeers.get(key) ?? (await mediansOf(key, { region, level }));
      byPeers.set(key, medians);
      costs.push({ ...cost, medianCostPerKg: medians.get(cost.species) ?? null });
    }
    return costs;
  };
}
