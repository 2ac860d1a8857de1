import type { LogbookRecord, Resource } from '@farm/domain/logbook/resources';
import { withDefaults } from '@farm/domain/logbook/storedRecords';
import type { StoredChange } from '../logbook';

// Rows are stored and sent as they came. They gain the defaults of newer fields only on their way to a screen.

const completed = new WeakMap<LogbookRecord, LogbookRecord>();

/** Always the same object for the same row, which is how screens tell that nothing has changed. */
export function readRow(resource: Resource, row: LogbookRecord): LogbookRecord {
  const whole = withDefaults(resource, row);
  if (whole === row) return row;
  if (!completed.has(row)) completed.set(row, whole);
  return completed.get(row)!;
}

export function readChange<Change extends StoredChange>(change: Change): Change {
  const record = readRow(change.resource, change.record);
  return record === change.record ? change : { ...change, record };
}
