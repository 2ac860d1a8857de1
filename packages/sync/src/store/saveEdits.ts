import { groupBy } from '@farm/domain/costs/sums';
import type { LogbookRecord, RecordSchemas } from '@farm/domain/logbook/resources';
import { noteSeenWork } from '@farm/domain/logbook/seenWork';
import { asEditOf, fieldsLeftOut, withHeldFields } from '@farm/domain/logbook/storedRecords';
import type { Edit, OnProgress, StoredChange } from '../logbook';
import { lineageAfter, nameEdit } from './lineage';
import type { NewChange } from './queue';
import { MAX_ROWS_PER_VALUE } from './packedRows';
import { readChange } from './readRows';
import { cropIdsOf, isParent, isPurged, photoKeysOf, plotIdOf, sameContent, WORK_RESOURCES } from './rows';
import type { Store } from './store';

export const deletesParent = ({ resource, record }: Edit): boolean => isParent(resource) && !!record.deleted;

interface Save {
  store: Store;
  schemas: RecordSchemas;
  /** In the lineages of its edits. */
  name: string;
  /** The live work on each plot or crop that it deletes. */
  workOn: ReadonlyMap<string | null, LogbookRecord[]>;
}

function workOnDeleted(store: Store, edits: readonly Edit[]): Save['workOn'] {
  const workOn = new Map<string | null, LogbookRecord[]>(
    edits.filter(deletesParent).map(({ record }) => [record.id, []]),
  );
  for (const resource of workOn.size > 0 ? WORK_RESOURCES : [])
    for (const record of store.records(resource).filter(({ deleted }) => !deleted))
      for (const id of [plotIdOf(record), ...cropIdsOf(record)]) workOn.get(id)?.push(record);
  return workOn;
}

function stamped({ store, schemas, name, workOn }: Save, edit: Edit): StoredChange {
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
  const lineage = lineageAfter(basedOn ?? held, name);
  const fields = withHeldFields<object>(record, fieldsLeftOut(resource, record), before ?? {});
  const seenWork =
    record.deleted && isParent(resource) ? noteSeenWork(resource, workOn.get(record.id)!) : null;
  const valid: LogbookRecord = schemas[resource].parse({
    ...fields,
    createdAt,
    updatedAt,
    lineage,
    seenWork,
  });
  return { resource, record: before ? asEditOf(resource, before, valid) : valid } as StoredChange;
}

/** Nothing, if the grower would see no difference. */
function toQueue(store: Store, change: StoredChange): NewChange | undefined {
  const { resource, record } = change;
  const held = store.current(resource, record.id);
  const queued = store.queue.get(record.id);
  if (held && sameContent(record, held) && queued?.state !== 'failed') return undefined;
  const isNew = (key: string): boolean =>
    !photoKeysOf(held).includes(key) || !!queued?.newPhotos.includes(key);
  return { ...change, newPhotos: photoKeysOf(record).filter(isNew) };
}

const dateOf = ({ record }: Edit): string => ('at' in record ? record.at : '');

/** The last edit of each record. Entries go oldest first, so that each batch of them changes few pages on any device. */
function inSendingOrder(edits: readonly Edit[]): Edit[] {
  const byDate = groupBy(new Map(edits.map((edit) => [edit.record.id, edit])).values(), dateOf);
  return [...byDate.keys()].sort().flatMap((date) => byDate.get(date)!);
}

/** Queues the edits that change something: all of them, or none if one is invalid or the app is killed. */
export async function saveEdits(
  store: Store,
  schemas: RecordSchemas,
  edits: readonly Edit[],
  onProgress?: OnProgress,
): Promise<void> {
  const save: Save = { store, schemas, name: nameEdit(store.device), workOn: workOnDeleted(store, edits) };
  const putBack: string[] = [];
  function* changes(): Generator<NewChange> {
    for (const [done, edit] of inSendingOrder(edits).entries()) {
      if (done % MAX_ROWS_PER_VALUE === 0) onProgress?.(done);
      const change = stamped(save, edit);
      const replaced = store.replaced.get(change.record.id);
      if (replaced && sameContent(replaced.record, readChange(change).record)) putBack.push(change.record.id);
      const queued = toQueue(store, change);
      if (queued) yield queued;
    }
  }
  await store.queue.put(changes());
  for (const id of putBack) await store.replaced.remove(id);
}
