import { writeSchemas, type RecordOf, type Resource } from '@farm/domain/logbook/resources';
import { Api } from './engine/api';
import { Intake } from './engine/intake';
import { Lane } from './engine/lane';
import { PhotoSync } from './engine/photoSync';
import { RecordSync } from './engine/recordSync';
import type { Edit, Logbook, OnProgress } from './logbook';
import { systemClock, type LogbookOptions } from './ports';
import { Snapshots } from './snapshots';
import { isPurged, photoKeysOf } from './store/rows';
import { deletesParent, saveEdits } from './store/saveEdits';
import { Store } from './store/store';

/**
 * Resolves once plots, crops, tasks, baselines, the queue and the newest entries are read; older entries follow.
 * Nothing is sent until `sync` or `save` is called. Rejects with `NewerStoreError` for a later release's store.
 */
export async function openLogbook(options: LogbookOptions): Promise<Logbook> {
  const clock = options.clock ?? systemClock;
  const store = new Store(options, clock);
  await store.open();
  const { copy, queue, replaced, uploads, notices, serverClock } = store;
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
    work: () => load().then(() => records.run()),
    hasWork: () => records.hasWork(),
    onChange: publish,
  });
  const photoLane = new Lane({
    clock,
    work: () => photos.run(),
    hasWork: () => photos.hasWork(),
    onChange: publish,
  });

  // What holds up the records is the more pressing news.
  const shownLane = (): Lane => (recordLane.activity === 'idle' && photoLane.fault ? photoLane : recordLane);
  const snapshots: Snapshots = new Snapshots(() => ({
    view: store.view.snapshot(copy.isLoaded && copy.progress.whole),
    status: {
      activity: shownLane().activity,
      fault: shownLane().fault,
      lastSyncedAt: serverClock.lastSyncedAt,
      pending: queue.pending(),
      failed: queue.failed.size,
      ...notices.shown(),
      photos: photos.pending(),
      needsUpdate: store.view.needsUpdate,
      unreadable: queue.unreadable,
    },
  }));

  let loading: Promise<void> | undefined;
  const load = (): Promise<void> =>
    (loading ??= store.loadRest().then(publish, (error: unknown) => {
      loading = undefined;
      throw error;
    }));
  // The first run loads again, and shows the fault.
  load().catch(() => undefined);

  const change = (task: () => Promise<void>): Promise<void> => store.inTurn(task).finally(publish);
  const changeRecords = (task: () => Promise<void>): Promise<void> =>
    change(task).finally(() => recordLane.runSoon());
  const save = (edits: readonly Edit[], onProgress?: OnProgress): Promise<void> =>
    saveEdits(store, schemas, edits, onProgress);

  async function saveAll(edits: readonly Edit[], onProgress?: OnProgress): Promise<void> {
    // A deletion notes the work that it has seen, so the older entries must have been read.
    if (!copy.isLoaded && edits.some(deletesParent)) await load();
    await changeRecords(() => save(edits, onProgress));
  }

  async function discardPhoto(key: string): Promise<void> {
    await load();
    await changeRecords(async () => {
      const edits = store
        .records('interventions')
        .filter((entry) => photoKeysOf(entry).includes(key))
        .map((entry) => ({ ...entry, photoKeys: photoKeysOf(entry).filter((other) => other !== key) }))
        .map((record) => ({ resource: 'interventions', record }) as Edit);
      await save(edits);
      await uploads.remove(key);
    });
    await options.photos.remove?.(key).catch(() => undefined);
  }

  return {
    view: () => snapshots.current.view,
    status: () => snapshots.current.status,
    subscribe: (listener) => snapshots.subscribe(listener),

    find: <R extends Resource>(resource: R, id: string) =>
      store.find(resource, id) as RecordOf[R] | undefined,

    isPurged(resource, id) {
      const row = copy.get(resource, id);
      return !!row && isPurged(row);
    },

    now: () => serverClock.now(),

    save: (...edits) => saveAll(edits),
    saveAll,

    async setDeleted(targets, deleted, onProgress) {
      if (!copy.isLoaded) await load();
      await changeRecords(() => {
        const edits = targets.flatMap(({ resource, record }) => {
          const held = store.find(resource, record.id);
          return held ? ({ resource, record: { ...held, deleted } } as Edit) : [];
        });
        return save(edits, onProgress);
      });
    },

    sync() {
      for (const queued of queue.inOrder())
        if (queued.state === 'failed' && queued.problem?.code === 'server_error')
          queue.mark(queued, { state: 'local', problem: queued.problem });
      photos.retryServerErrors();
      if (photoLane.fault) photoLane.runSoon();
      return recordLane.run();
    },

    async retry(id) {
      await change(async () => {
        const queued = queue.get(id);
        if (queued) await queue.rewrite([{ ...queued, state: 'local', problem: null }]);
        if (uploads.get(id)) await uploads.put(id, { key: id, refusal: null });
      });
      await (uploads.get(id) ? photoLane : recordLane).run();
    },

    async discard(id) {
      if (uploads.get(id)) return discardPhoto(id);
      await change(async () => {
        const queued = queue.get(id);
        if (queued?.problem) await queue.remove([queued]);
      });
    },

    dismissReplaced: (id) => change(() => replaced.remove(id)),

    moveStranded: (id, toPlotId) =>
      changeRecords(async () => {
        const stranded = notices.strandedBy(id);
        if (!stranded) return;
        await save(notices.moves(stranded, toPlotId));
        if (stranded.kind === 'purged_plot') await notices.dismiss(stranded);
      }),

    dismissStranded: (id) =>
      change(async () => {
        const stranded = notices.strandedBy(id);
        if (stranded) await notices.dismiss(stranded);
      }),

    close() {
      for (const part of [recordLane, photoLane, api]) part.close();
      return store.close();
    },
  };
}
