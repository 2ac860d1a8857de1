import { BASELINE_DAYS } from '@farm/domain/costs/baselines';
import type { Records } from '@farm/domain/logbook/resources';
import { sql } from 'drizzle-orm';
import { isAmong } from '../database/columns';
import type { Db } from '../database/database';
import { isLive, readRecordsOfMany } from '../logbook/liveRecords';
import { crops, interventions } from '../logbook/tables';

/**
 * Logbooks with the entries from `since` on and, of the older ones, only those that a baseline may be measured
 * from: the first days of each species and type. Ten seasons then take little more to score than one.
 */
export function readScoredRecords(db: Db, ownerIds: string[], since: string): Promise<Map<string, Records>> {
  const { id, ownerId, at, type, costEur, cropIds } = interventions;
  const needed = sql`${id} = any(array(
    select id from (
      select ${id}, ${at},
        min(${at}) over (partition by ${ownerId}, ${crops.speciesKey}, ${type}, ${costEur} is null) as first
      from ${interventions}
      left join unnest(${cropIds}) as crop_id on true
      left join ${crops} on ${crops.id} = crop_id and ${isAmong(crops.ownerId, ownerIds)} and ${isLive(crops)}
      where ${isAmong(ownerId, ownerIds)} and ${isLive(interventions)}) as dated
    where at >= ${since}::timestamptz or at < first + make_interval(days => ${BASELINE_DAYS + 1})))`;
  return readRecordsOfMany(db, ownerIds, { interventions: needed, tasks: false });
}
