import type { LogbookRecord, RecordSchemas } from '@farm/domain/logbook/resources';
import { noteSeenWork } from '@farm/domain/logbook/seenWork';
import { asEditOf, fieldsLeftOut, withHeldFields } from '@farm/domain/logbook/storedRecords';
import type { Edit, StoredChange } from '../logbook';
import { lineageAfter } from './lineage';
import { readChange } from './readRows';
import { cropIdsOf, isParent, isPurged, photoKeysOf, plotIdOf, sameContent, WORK_RESOURCES } from './rows';
import type { Store } from './store';

export const deletesParent = ({ resource, record }: Edit): boolean => isParent(resource) && !!record.deleted;

function seenWorkOf(store: Store, { resource, record: { id, deleted } }: Edit): string | null {
  if (!deleted || !isParent(resource)) return null;
  const work = WORK_RESOURCES.flatMap((kind) => store.records(kind)).filter(
    (record) => !record.deleted && (plotIdOf(record) === id || cropIdsOf(record).includes(id)),
  );
  return noteSeenWork(resource, work);
}

function stamped(store: Store, schemas: RecordSchemas, edit: Edit): StoredChange {
  const { resource, record, basedOn } = edit;
  const { copy, serverClock } = store;
  const held = store.current(resource, record.id);
  const updatedAt = serverClock.stampAfter(
    held?.updatedAt,
    copy.get(resource, record.id)?.updatedAt,
    // The record may be in a page that is still to be read.
    held || copy.isLoaded ? null : copy.progress.latestStamp,
  );
  const before = held && !isPurged(held) ? held : undefined;
  const createdAt = before?.createdAt ?? record.createdAt ?? updatedAt;
  const lineage = lineageAfter(basedOn ?? held, store.device);
  const fields = withHeldFields<object>(record, fieldsLeftOut(resource, record), before ?? {});
  const seenWork = seenWorkOf(store, edit);
  const valid: LogbookRecord = schemas[resource].parse({
    ...fields,
    createdAt,
    updatedAt,
    lineage,
    seenWork,
  });
  return { resource, record: before ? asEditOf(resource, before, valid) : valid } as StoredChange;
}

async function enqueue(store: Store, change: StoredChange): Promise<void> {
  const { resource, record } = change;
  const held = store.current(resource, record.id);
  const queued = store.queue.get(record.id);
  if (held && sameContent(record, held) && queued?.state !== 'failed') return;
  const isNew = (key: string): boolean =>
    !photoKeysOf(held).includes(key) || !!queued?.newPhotos.includes(key);
  await store.queue.put(change, photoKeysOf(record).filter(isNew));
}

/** Queues the edits that change something. Writes nothing unless all of them are valid. */
export async function saveEdits(store: Store, schemas: RecordSchemas, edits: readonly Edit[]): Promise<void> {
  const lastOfEach = new Map(edits.map((edit) => [edit.record.id, edit]));
  const changes = [...lastOfEach.values()].map((edit) => stamped(store, schemas, edit));
  for (const change of changes) {
    await enqueue(store, change);
    const replaced = store.replaced.get(change.record.id);
    if (replaced && sameContent(replaced.record, readChange(change).record))
      await store.replaced.remove(change.record.id);
  }
}
