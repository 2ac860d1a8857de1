import type { EntryStates } from '@farm/domain/logbook/taskEntries';
import type { Logbook } from '@farm/sync';

/** An entry on a deleted plot counts as deleted with it. */
export function entryStates(logbook: Logbook): EntryStates {
  const { plotsById, complete } = logbook.view();
  return (id) => {
    const entry = logbook.find('interventions', id);
    if (entry) return entry.deleted || !plotsById.has(entry.plotId) ? 'deleted' : 'live';
    if (logbook.isPurged('interventions', id)) return 'deleted';
    return complete ? 'absent' : 'unread';
  };
}
