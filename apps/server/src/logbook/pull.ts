import type { Changes } from '@farm/domain/logbook/changePages';
import { RESOURCES, type Resource } from '@farm/domain/logbook/resources';
import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '../database/database';
import { selector } from '../database/statements';
import { asPurged, perResource, selectRecords, selectTombstones, type Table } from './rows';
import { TABLES, tombstones } from './tables';

const PAGE_RECORDS = sql.raw('5000');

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

/**
 * One page of changes, and the revision that it reaches. It needs no snapshot: a row that is written meanwhile
 * moves past `upTo`, where the next pull finds it.
 */
export async function pull(db: Db, span: Span): Promise<{ changes: Changes; reached: number }> {
  const changes = noChanges();
  const [survey] = span.after < span.upTo ? await surveyPage(db, span) : [];
  const page = { ...span, upTo: survey?.fullAt ?? span.upTo };
  for (const resource of RESOURCES)
    if (survey?.sources?.includes(resource))
      Object.assign(changes, { [resource]: await readRecords[resource](db, page) });
  if (survey?.sources?.includes('tombstones'))
    for (const row of await readTombstones(db, page)) changes[row.resource].push(asPurged(row));
  return { changes, reached: page.upTo };
}
