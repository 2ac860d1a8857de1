import type { Changes } from '@farm/domain/logbook/changePages';
import { RESOURCES, type Resource } from '@farm/domain/logbook/resources';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { isAmong } from '../database/columns';
import type { Db } from '../database/database';
import { prepared, type Slots, type Values } from '../database/prepared';
import { photos } from '../media/tables';
import { photoKeysOf } from './decide';
import { asPurged, ownedReader, perResource, type Table } from './rows';
import { TABLES, tombstones } from './tables';

type Span = { ownerId: string; after: number; upTo: number; limit: number };
type Source = Resource | 'tombstones';

export const noChanges = (): Changes => perResource(() => []);

const inSpan = (table: Table | typeof tombstones, { ownerId, after, upTo }: Values<keyof Span>): SQL =>
  sql`${table.ownerId} = ${ownerId} and ${table.revision} > ${after} and ${table.revision} <= ${upTo}`;

type Survey = { sources: Source[] | null; fullAt: number | null };

const survey = prepared((db, span: Slots<keyof Span>) => {
  const { limit } = span;
  const revisions = Object.entries({ ...TABLES, tombstones }).map(
    ([source, table]) => sql`(select ${source}::text as source, revision from ${table}
      where ${inSpan(table, span)} order by revision limit ${limit})`,
  );
  return db
    .select({
      sources: sql<Survey['sources']>`json_agg(distinct source)`,
      fullAt: sql<Survey['fullAt']>`case when count(*) = ${limit} then max(revision)::float8 end`,
    })
    .from(sql`(${sql.join(revisions, sql` union all `)} order by revision limit ${limit}) as page`);
});

/** The tables that the next page draws on, and where it ends. Edits leave gaps among revisions, so rows are counted. */
async function surveyPage(db: Db, span: Span): Promise<Survey | undefined> {
  return span.after < span.upTo ? (await survey(db, span))[0] : undefined;
}

const readSpan = ownedReader((table, span: Slots<keyof Span>) => ({
  where: inSpan(table, span),
  // Records of one type are alike, and compress better side by side.
  orderBy: 'type' in table ? sql`${table.type}, ${table.revision}` : table.revision,
}));

/** Nothing, unless the page is full. */
export async function endOfPage(db: Db, span: Span): Promise<number | undefined> {
  return (await surveyPage(db, span))?.fullAt ?? undefined;
}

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
  const { sources, fullAt } = (await surveyPage(db, span)) ?? {};
  const page = { ...span, upTo: fullAt ?? span.upTo };
  for (const resource of RESOURCES.filter((name) => sources?.includes(name))) {
    const rows = await readSpan(db, resource, page);
    Object.assign(changes, { [resource]: rows.map(({ ownerId, ...record }) => record) });
  }
  if (sources?.includes('tombstones')) {
    const rows = await db
      .select()
      .from(tombstones)
      .where(inSpan(tombstones, page))
      .orderBy(tombstones.revision);
    for (const row of rows) changes[row.resource].push(asPurged(row));
  }
  return {
    changes,
    reached: page.upTo,
    nextReaches: await endOfPage(db, { ...span, after: page.upTo }),
    missingPhotos: await notUploaded(db, changes.interventions.flatMap(photoKeysOf)),
  };
}

async function notUploaded(db: Db, keys: string[]): Promise<string[]> {
  if (keys.length === 0) return [];
  const where = and(isAmong(photos.key, keys), eq(photos.uploaded, false));
  return (await db.select({ key: photos.key }).from(photos).where(where)).map(({ key }) => key);
}
