import type { Work } from '@farm/domain/costs/items';
import { ledgerOf, type Ledger } from '@farm/domain/costs/ledger';
import type { Db } from '../database/database';
import { ITEMS_PER_STEP, step } from '../jobs/pace';
import { itemsIn, readRecords } from './readRecords';

/** A grower's whole ledger, made in short steps from the oldest entry on. */
export async function readLedger(db: Db, ownerId: string, revision: number): Promise<Ledger> {
  const records = await readRecords(db, ownerId, revision);
  let ledger: Ledger | undefined;
  let items = 0;
  for (let from = records.interventions.length - 1; from > 0; from--) {
    items += itemsIn(records.interventions[from] as Work);
    if (items < ITEMS_PER_STEP) continue;
    ledger = await step(items, () =>
      ledgerOf({ ...records, interventions: records.interventions.slice(from) }, ledger),
    );
    items = 0;
  }
  return step(items + (ledger?.items.length ?? 0), () => ledgerOf(records, ledger));
}
