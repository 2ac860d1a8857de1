import { sql } from 'drizzle-orm';
import { profiles } from '../account/tables';
import { isLive } from '../logbook/liveRecords';
import { crops, interventions, plots } from '../logbook/tables';

/** By species key: a number that changes whenever that species' figures may. */
export type Fingerprints = Record<string, string>;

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
      join ${crops} on ${crops.id} = crop_id and ${crops.ownerId} = ${profiles.id}
      join ${plots} on ${plots.id} = ${crops.plotId} and ${plots.ownerId} = ${profiles.id}) as shares
    where counts group by species_key) as by_species)`;
