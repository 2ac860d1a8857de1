import { WATER_BALANCE_HOURS } from '@farm/domain/advice/outlook';
import { USUAL_WATERINGS } from '@farm/domain/advice/watering';
import { DAY_MS, HOUR_MS } from '@farm/domain/durations';
import type { Records } from '@farm/domain/logbook/resources';
import { and, eq, gte, ne, or, sql } from 'drizzle-orm';
import { isAmong, isoAt } from '../database/columns';
import type { Db } from '../database/database';
import { readRecords, readRecordsOfMany } from '../logbook/liveRecords';
import { crops, interventions, tasks } from '../logbook/tables';

const USUAL_WITHIN_MS = 366 * DAY_MS;

/** Only what the weather rules read, so that ten seasons of entries cost no more than one. */
export function readCurrentRecords(
  db: Db,
  ownerIds: readonly string[],
  now: number,
): Promise<Map<string, Records>> {
  const balanceFrom = isoAt(now - (WATER_BALANCE_HOURS + 1) * HOUR_MS);
  const wateringsSince = (from: string) => sql`${interventions}
    where ${isAmong(sql`owner_id`, ownerIds)} and type = 'watering' and not deleted and at >= ${from}`;
  return readRecordsOfMany(db, ownerIds, {
    baselines: false,
    tasks: and(eq(tasks.status, 'open'), gte(tasks.dueOn, isoAt(now - DAY_MS).slice(0, 10))),
    crops: or(
      ne(crops.status, 'finished'),
      sql`${crops.id} in (select unnest(crop_ids) from ${wateringsSince(balanceFrom)})`,
    ),
    interventions: sql`${interventions.id} = any(array(
      select id from (
        select id, at, row_number() over (partition by plot_id order by at desc, id desc) as nth
        from ${wateringsSince(isoAt(now - USUAL_WITHIN_MS))}) as waterings
      where nth <= ${USUAL_WATERINGS} or at >= ${balanceFrom}))`,
  });
}

/** The entries of a grower's finished crops of some species, with every crop that may share them. */
export function readFinishedCrops(db: Db, ownerId: string, species: readonly string[]): Promise<Records> {
  return readRecords(db, ownerId, {
    baselines: false,
    tasks: false,
    interventions: sql`${interventions.cropIds} && array(
      select id from ${crops}
      where owner_id = ${ownerId} and status = 'finished' and species_key = any(${sql.param(species)}::text[]))`,
  });
}
