import { IN_GROUND } from '@farm/domain/advice/plotState';
import type { Reads, RuleRecords } from '@farm/domain/advice/reads';
import { groupBy, sumOf } from '@farm/domain/costs/sums';
import { DAY_MS } from '@farm/domain/durations';
import { isInUse } from '@farm/domain/logbook/blocks';
import { and, eq, gte, inArray, sql, type SQL } from 'drizzle-orm';
import { isAmong, isoAt } from '../database/columns';
import type { Db } from '../database/database';
import type { Slots } from '../database/prepared';
import { restAfterQuery } from '../jobs/pace';
import { isLive } from '../logbook/liveRecords';
import { ownedColumns, ownedReader, type Owned, type OwnedReader } from '../logbook/rows';
import { crops, interventions, tasks } from '../logbook/tables';

/** How many times one grower's entries may name a crop, for one rule. Past it the rule has no input, and is silent. */
export const MAX_CROP_MENTIONS = 50_000;
const ENTRIES_AT_ONCE = 100;

type Entry = Owned<'interventions'>;
type EntryReads = NonNullable<Reads['entries']>;
type Listed = { id: string; ownerId: string; mentions: number };

const byOwner = <Row extends { ownerId: string }>(rows: Row[]): Map<string, Row[]> =>
  groupBy(rows, ({ ownerId }) => ownerId);

function liveReader<Name extends string = never>(
  where: (slots: Slots<Name>) => SQL | undefined,
): OwnedReader<Name | 'ownerIds'> {
  return ownedReader((table, slots: Slots<Name | 'ownerIds'>) => ({
    where: and(isAmong(table.ownerId, slots.ownerIds), isLive(table), where(slots)),
    orderBy: table.id,
  }));
}

const readAll = liveReader(() => undefined);
const readCrops = liveReader(
  ({ inGround, named }: Slots<'inGround' | 'named'>) =>
    sql`(${inGround} and ${inArray(crops.status, IN_GROUND)} or ${isAmong(crops.id, named)})`,
);
const readOpenTasks = liveReader(({ from, types }: Slots<'from' | 'types'>) =>
  and(eq(tasks.status, 'open'), gte(tasks.dueOn, from), sql`${tasks.type} = any(${types}::text[])`),
);

/** Archived plots get no forecast, advice or mail. */
export async function readPlots(db: Db, ownerIds: readonly string[]): Promise<Map<string, Owned<'plots'>[]>> {
  return byOwner((await readAll(db, 'plots', { ownerIds })).filter(isInUse));
}

/** Newest first, and small whatever the entries hold. */
async function listEntries(
  db: Db,
  ownerIds: readonly string[],
  reads: EntryReads,
  now: number,
): Promise<Listed[]> {
  const { type, withinMs, latestPerPlot, withCrops } = reads;
  // Grower by grower and in order, or PostgreSQL may read every season to find the last.
  const { rows } = await db.execute<Listed>(sql`
    select id, owner_id as "ownerId", mentions from unnest(${sql.param(ownerIds)}::uuid[]) as grower(grower_id), lateral (
      select id, owner_id, at, ${withCrops ? sql`cardinality(crop_ids)` : sql`0`} as mentions,
        row_number() over (partition by plot_id order by at desc, id desc) as nth
      from ${interventions}
      where owner_id = grower_id and at >= ${isoAt(now - withinMs)} and type = ${type} and not deleted) as entries
    where ${latestPerPlot ? sql`nth <= ${latestPerPlot}` : sql`true`}
    order by at desc, id desc`);
  return rows;
}

/** A few at a time, since each can name 200 crops and other growers' requests are waiting. */
async function readEntries(db: Db, listed: readonly Listed[], { withCrops }: EntryReads): Promise<Entry[]> {
  const { cropIds, ...columns } = ownedColumns(interventions);
  const entries: Entry[] = [];
  for (let from = 0; from < listed.length; from += ENTRIES_AT_ONCE) {
    const started = performance.now();
    const ids = listed.slice(from, from + ENTRIES_AT_ONCE).map(({ id }) => id);
    const rows = await db
      .select({ ...columns, cropIds: withCrops ? interventions.cropIds : sql`'{}'::text[]` })
      .from(interventions)
      .where(isAmong(interventions.id, ids))
      .orderBy(sql`at desc, id desc`);
    entries.push(...(rows as unknown as Entry[]));
    if (from > 0) await restAfterQuery(started);
  }
  return entries;
}

/** What a rule says that it reads, for each grower, so that ten seasons of entries cost no more than one. */
export async function readForRule(
  db: Db,
  ownerIds: readonly string[],
  reads: Reads,
  now: number,
): Promise<Map<string, RuleRecords>> {
  const listed = byOwner(reads.entries ? await listEntries(db, ownerIds, reads.entries, now) : []);
  const owners = ownerIds.filter(
    (id) => sumOf(listed.get(id) ?? [], (entry) => entry.mentions) <= MAX_CROP_MENTIONS,
  );
  const wanted = owners.flatMap((id) => listed.get(id) ?? []);
  const entries = reads.entries ? await readEntries(db, wanted, reads.entries) : [];

  const named = [...new Set(entries.flatMap(({ cropIds }) => cropIds))];
  const inGround = Boolean(reads.crops);
  const values = {
    ownerIds: owners,
    inGround,
    named,
    from: isoAt(now - DAY_MS).slice(0, 10),
    types: reads.tasks,
  };
  const found = {
    interventions: byOwner(entries),
    crops: byOwner(inGround || named.length > 0 ? await readCrops(db, 'crops', values) : []),
    tasks: byOwner(reads.tasks ? await readOpenTasks(db, 'tasks', values) : []),
  };
  return new Map(
    owners.map((id) => [
      id,
      {
        interventions: found.interventions.get(id) ?? [],
        crops: found.crops.get(id) ?? [],
        tasks: found.tasks.get(id) ?? [],
      },
    ]),
  );
}
