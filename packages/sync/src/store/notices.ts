import { groupBy } from '@farm/domain/costs/sums';
import { derivedId } from '@farm/domain/logbook/derivedId';
import type { Crop } from '@farm/domain/logbook/records';
import { RESOURCES } from '@farm/domain/logbook/resources';
import { markOf, seenBy } from '@farm/domain/logbook/seenWork';
import type { Edit, ReplacedChange, StoredChange, StrandedWork, SyncStatus } from '../logbook';
import type { UnseenWork } from './deletions';
import { keepingLastResult } from './lastResult';
import { isWrittenBy } from './lineage';
import { readChange } from './readRows';
import { isPurged, plotIdOf, WORK_RESOURCES, type Row } from './rows';
import { newestFirst } from './sortedRows';
import type { Store } from './store';

type Shown = Pick<SyncStatus, 'replaced' | 'stranded'>;

const parentsFirst = (a: StoredChange, b: StoredChange): number =>
  RESOURCES.indexOf(a.resource) - RESOURCES.indexOf(b.resource) || newestFirst(a.record, b.record);

/** What this device has to tell its grower: edits that lost, and work stranded by a deletion. */
export class Notices {
  private readonly describe = keepingLastResult(
    (unseen: readonly UnseenWork[], replaced: readonly ReplacedChange[], ..._others: unknown[]) =>
      this.sort(unseen, replaced.map(readChange)),
  );

  constructor(private readonly store: Store) {}

  shown(): Shown {
    const { view, replaced, dismissed } = this.store;
    const purgedPlots = replaced.list().filter((notice) => this.purgedPlotOf(notice)).length;
    return this.describe(view.unseenWork(), replaced.list(), dismissed.list(), purgedPlots);
  }

  strandedBy(id: string): StrandedWork | undefined {
    return this.shown().stranded.find((stranded) => stranded.id === id);
  }

  async dismiss({ id, kind, work }: StrandedWork): Promise<void> {
    const { dismissed, replaced } = this.store;
    if (kind === 'purged_plot') {
      for (const { record } of work) await replaced.remove(record.id);
      return;
    }
    const marks = work.map(({ record }) => markOf(kind === 'plot' ? 'plots' : 'crops', record));
    await dismissed.put(id, [...(dismissed.get(id) ?? []), ...marks]);
  }

  /** The edits that put stranded work on another plot. What was purged comes back under new ids. */
  moves({ kind, work }: StrandedWork, plotId: string): Edit[] {
    const moving = new Set(work.map(({ record }) => record.id));
    // A crop that had left the plot outlives its purge.
    const isRenamed = (id: string): boolean =>
      kind === 'purged_plot' && (moving.has(id) || !this.store.find('crops', id));
    const idOf = (id: string): string => (isRenamed(id) ? derivedId('purged-work', id) : id);
    const comesAlong = (cropId: string): boolean => {
      const crop = this.store.find('crops', idOf(cropId)) as Crop | undefined;
      const places = crop ? [crop, ...(crop.earlierPlaces ?? [])] : [];
      return moving.has(cropId) || places.some((place) => place.plotId === plotId);
    };
    return work.map(({ resource, record }) => {
      const moved = { ...record, id: idOf(record.id), plotId };
      if ('cropIds' in moved) moved.cropIds = moved.cropIds.filter(comesAlong).map(idOf);
      if ('cropId' in moved) {
        moved.cropId = moved.cropId && comesAlong(moved.cropId) ? idOf(moved.cropId) : null;
        if (moved.entryId && moving.has(moved.entryId)) moved.entryId = idOf(moved.entryId);
      }
      return { resource, record: moved } as Edit;
    });
  }

  /** The synced work that the purge of some plots is about to take, and that their deletions had not seen. */
  lostWith(tombstones: readonly Row[]): StoredChange[] {
    if (tombstones.length === 0) return [];
    const { copy, queue } = this.store;
    const synced = WORK_RESOURCES.flatMap((resource) =>
      copy
        .rows(resource)
        .filter((row) => !row.deleted && !queue.get(row.id))
        .map((record) => ({ resource, record }) as StoredChange),
    );
    const byPlot = groupBy(synced, ({ record }) => plotIdOf(record));
    return tombstones.flatMap((tombstone) => {
      const plot = copy.get('plots', tombstone.id);
      if (!plot || isPurged(plot)) return [];
      const deletion = plot.deleted && plot.updatedAt >= tombstone.updatedAt ? plot : tombstone;
      const saw = seenBy('plots', deletion);
      return this.toTell('plots', deletion, byPlot.get(plot.id)?.filter(({ record }) => !saw(record)) ?? []);
    });
  }

  /** Only the devices that deleted or did the work are told, and of each version once. */
  private toTell(resource: 'plots' | 'crops', deletion: Row, work: StoredChange[]): StoredChange[] {
    const { dismissed, device } = this.store;
    const marks = new Set(dismissed.get(deletion.id));
    const untold = work.filter(({ record }) => !marks.has(markOf(resource, record)));
    const versions = [deletion, ...untold.map(({ record }) => record)];
    return versions.some((version) => isWrittenBy(version, device)) ? untold : [];
  }

  private purgedPlotOf({ purged, record }: ReplacedChange): string | undefined {
    const plot = purged ? this.store.copy.get('plots', plotIdOf(record) ?? '') : undefined;
    return plot && isPurged(plot) ? plot.id : undefined;
  }

  private sort(unseen: readonly UnseenWork[], notices: readonly ReplacedChange[]): Shown {
    const onDeleted = [...groupBy(unseen, ({ parent }) => parent)].map(([parent, onIt]): StrandedWork => {
      const { resource, record } = parent;
      const work = onIt.map((found) => found.work);
      return {
        id: record.id,
        kind: resource === 'plots' ? 'plot' : 'crop',
        name: resource === 'plots' ? record.name : record.species,
        deletedHere: isWrittenBy(record, this.store.device),
        work: this.toTell(resource, record, work).sort(parentsFirst),
      };
    });
    const purgedPlots = new Set(notices.flatMap((notice) => this.purgedPlotOf(notice) ?? []));
    const onPurged = [...purgedPlots].map((id): StrandedWork => {
      const work = notices.filter((notice) => this.purgedPlotOf(notice) === id).sort(parentsFirst);
      const name = work.find(({ plotName }) => plotName)?.plotName ?? null;
      return { id, kind: 'purged_plot', name, deletedHere: false, work };
    });
    return {
      replaced: notices.filter((notice) => !this.purgedPlotOf(notice)),
      stranded: [...onDeleted.filter(({ work }) => work.length > 0), ...onPurged],
    };
  }
}
