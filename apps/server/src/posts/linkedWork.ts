import { linkedDay } from '@farm/domain/community/linkedDay';
import type { LinkedEntry } from '@farm/domain/community/posts';
import { speciesKey } from '@farm/domain/species';
import { sql } from 'drizzle-orm';
import { isLive } from '../logbook/liveRecords';
import { crops, interventions } from '../logbook/tables';
import { posts } from './tables';

// A post reads its work from the logbook each time, so that it follows edits, deletions and their undoing.
const linkedEntries = sql`(
  select ${interventions}.* from ${interventions}
  where (${interventions.id} = ${posts.workId} or ${interventions.jobId} = ${posts.workId})
    and ${interventions.ownerId} = ${posts.authorId} and ${isLive(interventions)})`;

export const shownPhotoKeys = sql<string[]>`array(
  select key from unnest(${posts.photoKeys}) with ordinality as photo(key, place)
  where key <> all(${posts.workPhotoKeys})
    or exists (select from ${linkedEntries} as entry where key = any(entry.photo_keys))
  order by place)`;

type Work = Omit<LinkedEntry, 'day'> & { at: string };

/** A job's entries added up. One that was changed alone, and can no longer be added, is left out. */
export const linkedWork = sql<Work | null>`(
  with entry as ${linkedEntries}
  select to_json(work) from (
    select type, at, unit, measure, sum(quantity::numeric) as quantity, sum(count::numeric) as count,
      array(
        select distinct ${crops.species} from ${crops}
        where ${crops.id} = any(array(select unnest(crop_ids) from entry))
          and ${crops.ownerId} = ${posts.authorId} and not ${crops.deleted}
        order by 1 desc) as species
    from entry group by type, at, unit, measure order by count(*) desc, at limit 1) as work)`;

/** One name for each species, however its crops were typed. */
function oneOfEach(names: string[]): string[] {
  const byKey = new Map(names.map((name) => [speciesKey(name), name]));
  return [...byKey].sort(([a], [b]) => a.localeCompare(b)).map(([, name]) => name);
}

export function shownWork({ at, species, ...amount }: Work, region: string | null): LinkedEntry {
  return { ...amount, day: linkedDay(at, region), species: oneOfEach(species) };
}
