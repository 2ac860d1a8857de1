import { withHeldFields } from '@farm/domain/logbook/storedRecords';
import { MAX_CLOCK_LEAD_MS } from '@farm/domain/logbook/syncMessages';
import { isoAt } from '../database/columns';
import { ApiError, notFound } from '../http/errors';
import { parentsOf, SOMEBODY_ELSES, type Known, type Stored } from './known';
import type { Op } from './ops';
import { asPurged } from './rows';

export function photoKeysOf(record: Stored | undefined): string[] {
  return record && 'photoKeys' in record ? record.photoKeys : [];
}

/** The rules of a write. Returns what is to be stored: the very object that was there, when the op changes nothing. */
export function decide(
  op: Op,
  known: Known,
  foreignPhotos: ReadonlySet<string>,
  now: number,
): Stored | ApiError {
  const stored = known[op.resource].get(op.id);
  if (stored === SOMEBODY_ELSES) return notFound();
  if (stored && 'purged' in stored) return stored;
  if (op.purged) return asPurged(op);
  if (stored && stored.updatedAt >= op.updatedAt) return stored;
  if (Date.parse(op.updatedAt) > now + MAX_CLOCK_LEAD_MS)
    return new ApiError(409, 'clock_ahead', 'refusals.clockAhead', { serverTime: isoAt(now) });

  if (!op.record) return stored ? { ...stored, updatedAt: op.updatedAt, deleted: true } : notFound();
  const record = stored ? withHeldFields(op.record, op.leftOut ?? [], stored) : op.record;

  const parents = parentsOf(record).map(([resource, id]) => known[resource].get(id));
  if (parents.includes(SOMEBODY_ELSES) || photoKeysOf(record).some((key) => foreignPhotos.has(key)))
    return notFound();
  const plot = 'plotId' in record && record.plotId ? known.plots.get(record.plotId) : undefined;
  if (typeof plot === 'object' && 'purged' in plot) return asPurged(record);
  // A deletion does not wait: its parent may have been refused, and would then never come.
  if (parents.includes(undefined) && !record.deleted)
    return new ApiError(409, 'parent_missing', 'refusals.parentMissing');
  return record.createdAt ? record : { ...record, createdAt: stored?.createdAt ?? record.updatedAt };
}
