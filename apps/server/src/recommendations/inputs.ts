import { WATER_BALANCE_HOURS } from '@farm/domain/advice/outlook';
import type { AdviceRecords } from '@farm/domain/advice/plotState';
import { USUAL_WATERINGS } from '@farm/domain/advice/watering';
import { groupBy } from '@farm/domain/costs/sums';
import { DAY_MS, HOUR_MS } from '@farm/domain/durations';
import { sql, type SQL } from 'drizzle-orm';
import { isoAt } from '../database/columns';
import type { Db } from '../database/database';
import { isLive } from '../logbook/liveRecords';
import { listedBy, selectOwned } from '../logbook/rows';
import { interventions, TABLES } from '../logbook/tables';

const USUAL_WITHIN_MS = 366 * DAY_MS;

const ownerIds = sql`${sql.placeholder('ownerIds')}::uuid[]`;
const isTheirs = sql`owner_id = any(${ownerIds})`;
const balanceFrom = sql.placeholder('balanceFrom');
// Grower by grower and in order, or PostgreSQL may read every season to find the last.
const wateringsSince = (from: unknown): SQL => sql`unnest(${ownerIds}) as grower(grower_id), lateral (
  select id, at, plot_id, crop_ids from ${interventions}
  where owner_id = grower_id and at >= ${from} and type = 'watering' and not deleted order by at desc, id desc) as watered`;

const NEEDED: Record<keyof AdviceRecords, SQL> = {
  plots: isTheirs,
  crops: sql`${isTheirs}
    and (status <> 'finished' or id in (select unnest(crop_ids) from ${wateringsSince(balanceFrom)}))`,
  interventions: sql`id = any(array(
    select id from (
      select id, at, row_number() over (partition by plot_id order by at desc, id desc) as nth
      from ${wateringsSince(sql.placeholder('usualFrom'))}) as waterings
    where nth <= ${USUAL_WATERINGS} or at >= ${balanceFrom}))`,
  tasks: sql`${isTheirs} and status = 'open' and due_on >= ${sql.placeholder('yesterday')}`,
};

const READERS = (Object.keys(NEEDED) as (keyof AdviceRecords)[]).map((resource) => {
  const table = TABLES[resource];
  const from = sql`from ${table} where ${NEEDED[resource]} and ${isLive(table)}
    order by ${listedBy(table)} desc, id desc`;
  return { resource, read: selectOwned[resource](from, `${resource} for advice`) };
});

/** Only what the weather rules read, so that ten seasons of entries cost no more than one. */
export async function readCurrentRecords(
  db: Db,
  ownerIds: readonly string[],
  now: number,
): Promise<Map<string, AdviceRecords>> {
  const values = {
    ownerIds,
    balanceFrom: isoAt(now - (WATER_BALANCE_HOURS + 1) * HOUR_MS),
    usualFrom: isoAt(now - USUAL_WITHIN_MS),
    yesterday: isoAt(now - DAY_MS).slice(0, 10),
  };
  const byOwner = new Map(ownerIds.map((id) => [id, { plots: [], crops: [], interventions: [], tasks: [] }]));
  await Promise.all(
    READERS.map(async ({ resource, read }) => {
      for (const [ownerId, rows] of groupBy(await read(db, values), (row) => row.ownerId))
        Object.assign(byOwner.get(ownerId) ?? {}, { [resource]: rows });
    }),
  );
  return byOwner;
}
