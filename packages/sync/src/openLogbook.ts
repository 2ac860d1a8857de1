import { writeSchemas, type RecordOf, type Resource } from '@farm/domain/logbook/resources';
import { Api } from './engine/api';
import { Intake } from './engine/intake';
import { Lane } from './engine/lane';
import { PhotoSync } from './engine/photoSync';
import { RecordSync } from './engine/recordSync';
import type { Logbook } from './logbook';
import { systemClock, type LogbookOptions } from './ports';
import { Snapshots } from './snapshots';
import { isPurged } from './store/rows';
import { saveEdits } from './store/saveEdits';
import { Store } from './store/store';

/**
 * Resolves once plots, crops, tasks, baselines, the queue and the newest entries are read; older entries follow.
 * Nothing is sent until `sync` or `save` is called. Rejects with `NewerStoreError` for a later release's store.
 */
export async function openLogbook(options: LogbookOptions): Promise<Logbook> {
  const clock = options.clock ?? systemClock;
  const store = new Store(options, clock);
  await store.open();
  const { copy, queue, replaced, uploads, serverClock } = store;
  // The offset may date from before the grower put the clock right, so either clock allows a date.
  const schemas = writeSchemas(() => Math.max(clock.now(), serverClock.now()));

  const publish = (): void => snapshots.publish();
  const api = new Api(options, clock, serverClock);
  const photos = new PhotoSync(store, api, options.photos, publish);
  const records = new RecordSync({
    store,
    api,
    clock,
    intake: new Intake(store, options.photos),
    onProgress() {
      recordLane.noteProgress();
      if (photos.hasWork()) photoLane.runSoon();
    },
  });
  const recordLane = new Lane({
    clock,
    work: () => loading.then(() => records.run()),
    hasWork: () => records.hasWork(),
    onChange: publish,
  });
  const photoLane = new Lane({
    clock,
    work: () => photos.run(),
    hasWork: () => photos.hasWork(),
    onChange: publish,
  });

  const snapshots: Snapshots = new Snapshots(() => ({
    view: store.view.snapshot(copy.isLoaded && copy.progress.whole),
    status: {
      activity: recordLane.activity,
      lastSyncedAt: serverClock.lastSyncedAt,
      pending: queue.inOrder(),
      replaced: replaced.list(),
      photos: photos.pending(),
      unreadable: queue.unreadable,
    },
  }));
  const loading: Promise<void> = store.loadRest().then(publish);
  const change = (task: () => Promise<void>): Promise<void> => store.inTurn(task).finally(publish);

  return {
    view: () => snapshots.current.view,
    status: () => snapshots.current.status,
    subscribe: (listener) => snapshots.subscribe(listener),

    find<R extends Resource>(resource: R, id: string) {
      const row = store.current(resource, id);
      return row && !isPurged(row) ? (row as RecordOf[R]) : undefined;
    },

    save: (...edits) => change(() => saveEdits(store, schemas, edits)).finally(() => recordLane.runSoon()),

    sync() {
      for (const queued of queue.inOrder().values())
        if (queued.state === 'failed' && queued.problem?.code === 'server_error')
          queue.mark(queued, { state: 'local', problem: queued.problem });
      photos.retryServerErrors();
      return recordLane.run();
    },

    async retry(id) {
      await change(async () => {
        const queued = queue.get(id);
        if (queued) await queue.rewrite({ ...queued, state: 'local', problem: null });
        if (uploads.get(id)) await uploads.put(id, { key: id, refusal: null });
      });
      await (uploads.get(id) ? photoLane : recordLane).run();
    },

    discard: (id) =>
      change(async () => {
        const queued = queue.get(id);
        if (queued?.problem) await queue.remove([queued]);
        await uploads.remove(id);
      }),

    dismissReplaced: (id) => change(() => replaced.remove(id)),

    close() {
      for (const part of [recordLane, photoLane, api]) part.close();
      return store.close();
    },
  };
}
