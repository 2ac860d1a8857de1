import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { profiles } from '../account/tables';
import { isLive } from '../logbook/liveRecords';
import { crops, interventions, plots } from '../logbook/tables';
import { figureVersions, type Fingerprints } from './tables';

/**
 * For a query on `profiles`. A finished crop's figures follow from its entries, and from the area of each crop
 * that shares one, so sowing a new crop or watering a growing one changes no fingerprint.
 */
export const fingerprints = sql<Fingerprints>`(
  select coalesce(jsonb_object_agg(species_key, fingerprint), '{}') from (
    select species_key, sum(hashtextextended(concat_ws(' ', entries, sharers), 0))::text as fingerprint
    from (
      select ${crops.speciesKey}, entries,
        ${crops.status} = 'finished' and not (${crops.deleted} or ${plots.deleted}) as counts,
        sum(hashtextextended(concat_ws(' ', ${crops.revision}, ${plots.areaM2}, ${plots.deleted}), 0))
          over (partition by crop_ids) as sharers
      from (
        select crop_ids, concat_ws(' ', count(*), sum(${interventions.revision})) as entries from ${interventions}
        where ${interventions.ownerId} = ${profiles.id} and ${isLive(interventions)} group by crop_ids) as worked
      cross join unnest(crop_ids) as crop_id
      join ${crops} on ${crops.id} = crop_id
      join ${plots} on ${plots.id} = ${crops.plotId}) as shares
    where counts group by species_key) as by_species)`;

/** For a query on `profiles`: how many plots, crops and entries were last written at or before a revision. */
export function recordsUpTo(revision: SQLWrapper): SQL<number> {
  const counts = [plots, crops, interventions].map(
    (table) => sql`(select count(*)::int from ${table}
      where ${table.ownerId} = ${profiles.id} and ${table.revision} <= ${revision})`,
  );
  return sql`(${sql.join(counts, sql` + `)})`;
}

/**
 * For a query on `profiles` and `figureVersions`. Since the last check records were only added, and no entry on a
 * finished crop. That is the usual case, and the indexes tell it without reading the logbook.
 */
export const onlyWorkUnderWay = sql<boolean>`(${recordsUpTo(figureVersions.revision)} = ${figureVersions.records}
  and not exists (
    select from ${interventions} join ${crops} on ${crops.id} = any(${interventions.cropIds})
    where ${interventions.ownerId} = ${profiles.id} and ${interventions.revision} > ${figureVersions.revision}
      and ${crops.status} = 'finished'))`;
