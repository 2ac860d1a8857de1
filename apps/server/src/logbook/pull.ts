import type { Changes } from '@farm/domain/logbook/changePages';
import { RESOURCES, type Resource } from '@farm/domain/logbook/resources';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { isAmong } from '../database/columns';
import type { Db } from '../database/database';
import { selector } from '../database/statements';
import { photos } from '../media/tables';
import { photoKeysOf } from './decide';
import { asPurged, perResource, selectRecords, selectTombstones, type Table } from './rows';
import { TABLES, tombstones } from './tables';

// About half a second on a weak link, and a short pause for a phone that stores it.
const PAGE_RECORDS = sql.raw('2000');

type Span = { ownerId: string; after: number; upTo: number };
type Source = Resource | 'tombstones';

export const noChanges = (): Changes => perResource(() => []);

const inSpan = (table: Table | typeof tombstones): SQL => sql`from ${table}
  where owner_id = ${sql.placeholder('ownerId')}
    and revision > ${sql.placeholder('after')} and revision <= ${sql.placeholder('upTo')}
  order by revision`;

const readRecords = perResource((table, resource) => selectRecords[resource](inSpan(table)));
const readTombstones = selectTombstones(inSpan(tombstones));

const revisions = Object.entries({ ...TABLES, tombstones }).map(
  ([source, table]) =>
    sql`(select '${sql.raw(source)}' as source, revision ${inSpan(table)} limit ${PAGE_RECORDS})`,
);

/** The tables that the next page draws on, and where it ends. Edits leave gaps among revisions, so rows are counted. */
const surveyPage = selector<{ sources: Source[] | null; fullAt: number | null }>({
  sources: sql`json_agg(distinct source)`,
  fullAt: sql`case when count(*) = ${PAGE_RECORDS} then max(revision)::float8 end`,
})(
  sql`from (${sql.join(revisions, sql` union all `)} order by revision limit ${PAGE_RECORDS}) as page`,
  'survey page',
);

export interface PulledPage {
  changes: Changes;
  /** The revision that the page reaches. */
  reached: number;
  /** Where the next page will end, if yet another follows it. */
  nextReaches?: number;
  missingPhotos: string[];
}

/** One page of changes. It needs no snapshot: a row written meanwhile moves past `upTo`, where the next pull finds it. */
export async function pull(db: Db, span: Span): Promise<PulledPage> {
  const changes = noChanges();
  const survey = async (after: number) =>
    after < span.upTo ? (await surveyPage(db, { ...span, after }))[0] : undefined;
  const { sources, fullAt } = (await survey(span.after)) ?? {};
  const page = { ...span, upTo: fullAt ?? span.upTo };
  for (const resource of RESOURCES)
    if (sources?.includes(resource))
      Object.assign(changes, { [resource]: await readRecords[resource](db, page) });
  if (sources?.includes('tombstones'))
    for (const row of await readTombstones(db, page)) changes[row.resource].push(asPurged(row));
  return {
    changes,
    reached: page.upTo,
    nextReaches: (await survey(page.upTo))?.fullAt ?? undefined,
    missingPhotos: await notUploaded(db, changes.interventions.flatMap(photoKeysOf)),
  };
}

async function notUploaded(db: Db, keys: string[]): Promise<string[]> {
  if (keys.length === 0) return [];
  const where = and(isAmong(photos.key, keys), eq(photos.uploaded, false));
  return (await db.select({ key: photos.key }).from(photos).where(where)).map(({ key }) => key);
}
