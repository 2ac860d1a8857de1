import type { CostPerKg } from '@farm/domain/advice/costAdvice';
import { MINUTE_MS } from '@farm/domain/durations';
import type { FiguresBySpecies } from '@farm/domain/insights/comparison';
import { and, eq } from 'drizzle-orm';
import { profiles } from '../account/tables';
import { isAmong } from '../database/columns';
import type { Db } from '../database/database';
import { prepared, type Slots } from '../database/prepared';
import { growersWhere, isQuickToCatchUp, refreshResults } from '../results/refresh';
import { results } from '../results/tables';
import { catchUpOn, readMedians, type Peers } from './medians';

export type CostAgainstRegion = CostPerKg & { ownerId: string };
export type ReadCosts = (ownerIds: readonly string[]) => Promise<CostAgainstRegion[]>;

// Among this many growers somebody has always just written, and one entry hardly moves a median.
export const CROWD = 50;

const changedAmong = growersWhere(({ ownerIds }: Slots<'ownerIds'>) =>
  and(isAmong(profiles.id, ownerIds), isQuickToCatchUp),
);

const readFigures = prepared((db, { ownerIds }: Slots<'ownerIds'>) =>
  db
    .select({
      ownerId: profiles.id,
      region: profiles.region,
      level: profiles.level,
      figures: results.figures,
    })
    .from(profiles)
    .innerJoin(results, eq(results.profileId, profiles.id))
    .where(isAmong(profiles.id, ownerIds)),
);

/** Reads growers' costs per kg beside their peers' medians. A crowd's median is left to the job. */
export function costReader(db: Db, now: () => number): ReadCosts {
  const crowds = new Map<string, { medians: FiguresBySpecies; until: number }>();

  async function mediansAmong(key: string, peers: Peers): Promise<FiguresBySpecies> {
    const crowd = crowds.get(key);
    if (crowd && crowd.until > now()) return crowd.medians;
    if (!crowd) await catchUpOn({ db, now }, peers);
    const { medians, growers } = await readMedians(db, peers);
    if (growers >= CROWD) crowds.set(key, { medians, until: now() + MINUTE_MS });
    else crowds.delete(key);
    return medians;
  }

  return async (ownerIds) => {
    await refreshResults({ db, now }, changedAmong, { ownerIds });
    const growers = await readFigures(db, { ownerIds });
    const byPeers = new Map<string, FiguresBySpecies>();
    const costs: CostAgainstRegion[] = [];
    for (const { ownerId, figures, ...peers } of growers)
      for (const { species, costPerKg, cheapest } of figures) {
        if (costPerKg === null) continue;
        const key = `${peers.region} ${peers.level}`;
        const medians = byPeers.get(key) ?? (await mediansAmong(key, peers));
        byPeers.set(key, medians);
        const medianCostPerKg = medians.get(species)?.costPerKg ?? null;
        costs.push({ ownerId, species, costPerKg, cheapest, medianCostPerKg });
      }
    return costs;
  };
}
