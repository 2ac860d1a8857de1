import type { LogbookRecord, RecordSchemas } from '@farm/domain/logbook/resources';
import type { Edit, StoredChange } from '../logbook';
import { lineageAfter } from './lineage';
import { isPurged, photoKeysOf, sameContent } from './rows';
import type { Store } from './store';

function stamped(store: Store, schemas: RecordSchemas, { resource, record, basedOn }: Edit): StoredChange {
  const { copy, serverClock } = store;
  const held = store.current(resource, record.id);
  const updatedAt = serverClock.stampAfter(
    held?.updatedAt,
    copy.get(resource, record.id)?.updatedAt,
    // The record may be in a page that is still to be read.
    held || copy.isLoaded ? null : copy.progress.latestStamp,
  );
  const createdAt = (held && !isPurged(held) ? held.createdAt : undefined) ?? record.createdAt ?? updatedAt;
  const lineage = lineageAfter(basedOn ?? held, store.device);
  const valid: LogbookRecord = schemas[resource].parse({ ...record, createdAt, updatedAt, lineage });
  return { resource, record: valid } as StoredChange;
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
    if (replaced && sameContent(replaced.record, change.record))
      await store.replaced.remove(change.record.id);
  }
}
