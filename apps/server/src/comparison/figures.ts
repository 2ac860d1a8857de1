import { setImmediate } from 'node:timers/promises';
import { cheapestPractices } from '@farm/domain/advice/costAdvice';
import { groupBy } from '@farm/domain/costs/sums';
import { ownFigures } from '@farm/domain/insights/comparison';
import type { Records } from '@farm/domain/logbook/resources';
import { speciesKey } from '@farm/domain/species';
import { sql } from 'drizzle-orm';
import { isAmong } from '../database/columns';
import type { Db } from '../database/database';
import { readRecordsOfMany } from '../logbook/liveRecords';
import { interventions } from '../logbook/tables';
import { growerFigures, type Fingerprints } from './tables';

export type FigureRow = typeof growerFigures.$inferSelect;

export interface Change {
  ownerId: string;
  fingerprint: Fingerprints;
  /** Those of the stored figures. */
  known: Fingerprints | null;
}

const differs = ({ fingerprint, known }: Change, species: string): boolean =>
  !known || fingerprint[species] !== known[species];

/** All the figures of these growers. Entries are read only for the species whose fingerprint has changed. */
export async function figuresAfter(db: Db, changes: readonly Change[]): Promise<FigureRow[]> {
  const ownerIds = changes.map(({ ownerId }) => ownerId);
  const unread = { tasks: false, baselines: false } as const;
  const grounds = await readRecordsOfMany(db, ownerIds, { ...unread, interventions: false });
  const groundOf = ({ ownerId }: Change): Records => grounds.get(ownerId) as Records;
  const cropIds = changes.flatMap((change) =>
    groundOf(change)
      .crops.filter(({ status, species }) => status === 'finished' && differs(change, speciesKey(species)))
      .map(({ id }) => id),
  );
  // PostgreSQL hashes the list for `any`, while `&&` would compare each entry with every id.
  const isOnOne = sql`(${isAmong(sql`${interventions.cropIds}[1]`, cropIds)} or (cardinality(${interventions.cropIds}) > 1
    and exists (select from unnest(${interventions.cropIds}) as crop_id where ${isAmong(sql`crop_id`, cropIds)})))`;
  const logged = await readRecordsOfMany(db, ownerIds, {
    ...unread,
    plots: false,
    crops: false,
    interventions: isOnOne,
  });
  const stored = groupBy(
    await db.select().from(growerFigures).where(isAmong(growerFigures.ownerId, ownerIds)),
    ({ ownerId }) => ownerId,
  );

  const rows: FigureRow[] = [];
  for (const change of changes) {
    const { ownerId } = change;
    const records = { ...groundOf(change), interventions: logged.get(ownerId)?.interventions ?? [] };
    const cheapest = cheapestPractices(records);
    for (const [species, figures] of ownFigures(records))
      if (differs(change, species))
        rows.push({ ownerId, species, ...figures, cheapest: cheapest.get(species) ?? null });
    rows.push(...(stored.get(ownerId) ?? []).filter(({ species }) => !differs(change, species)));
    await setImmediate();
  }
  return rows;
}
