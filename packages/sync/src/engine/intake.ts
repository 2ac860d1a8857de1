import { RESOURCES } from '@farm/domain/logbook/resources';
import type { ReplacedChange } from '../logbook';
import type { PhotoFiles } from '../ports';
import { buildsOn, isWrittenBy } from '../store/lineage';
import type { Progress } from '../store/manifest';
import type { Queued } from '../store/queueParts';
import {
  isPurged,
  perResource,
  photoKeysOf,
  plotIdOf,
  sameContent,
  supersedes,
  type Row,
  type RowChange,
} from '../store/rows';
import type { Store } from '../store/store';
import type { RowsByResource } from '../store/syncedCopy';
import type { Acknowledgement } from './api';

export interface Acknowledged<Change extends RowChange = Queued> extends Acknowledgement {
  change: Change;
}

export interface Arrivals {
  pulled?: RowsByResource;
  /** Of the pulled entries. Another device's edit can bring back a photo that the server has dropped. */
  missingPhotos?: readonly string[];
  acknowledged?: readonly Acknowledged[];
  progress?: Partial<Progress>;
}

/** Stores what the server said. Each step can be repeated, and a change leaves the queue only in the last. */
export class Intake {
  constructor(
    private readonly store: Store,
    private readonly photos: PhotoFiles,
  ) {}

  async take(arrivals: Arrivals): Promise<void> {
    const { pulled = {}, missingPhotos = [], acknowledged = [], progress } = arrivals;
    const { copy, queue, uploads } = this.store;
    const rows = this.rowsOf(pulled, acknowledged);
    await this.queueUploads(acknowledged.flatMap((ack) => [...ack.change.newPhotos, ...ack.missingPhotos]));
    await this.queueUploads(missingPhotos.filter((key) => !uploads.get(key)));
    await this.noteReplaced(acknowledged, rows);
    await this.noteLostWithPlots(rows);
    await this.removePurgedPhotos(rows.interventions ?? []);
    await copy.commit(rows, progress);
    await this.store.inTurn(() => queue.remove(acknowledged.map(({ change }) => change)));
    for (const { id } of [...(rows.plots ?? []), ...(rows.crops ?? [])].filter(isPurged))
      await this.store.inTurn(() => this.store.dismissed.remove(id));
  }

  async queueUploads(keys: readonly string[]): Promise<void> {
    for (const key of new Set(keys)) {
      if (!(await this.photos.has(key))) continue;
      await this.store.inTurn(() => this.store.uploads.put(key, { key, refusal: null }));
    }
  }

  /** One row for each id. A pull is read after the same request's writes, so its row is the later. */
  private rowsOf(pulled: RowsByResource, acknowledged: readonly Acknowledged[]): RowsByResource {
    if (acknowledged.length === 0) return pulled;
    const byId = perResource(() => new Map<string, Row>());
    for (const { change, stored } of acknowledged) byId[change.resource].set(stored.id, stored);
    for (const resource of RESOURCES)
      for (const row of pulled[resource] ?? []) byId[resource].set(row.id, row);
    return perResource((resource) => [...byId[resource].values()]);
  }

  private async noteReplaced(acknowledged: readonly Acknowledged[], rows: RowsByResource): Promise<void> {
    const { copy, queue } = this.store;
    const lost = acknowledged
      .filter(({ change }) => queue.isCurrent(change))
      .map(({ change: { resource, record }, stored }) => {
        // A restored server accepts an edit that has lost to one which this device already holds.
        const held = copy.get(resource, record.id);
        return { mine: { resource, record }, theirs: held && !supersedes(stored, held) ? held : stored };
      });
    for (const { mine, theirs } of [...this.overtaken(rows), ...lost]) {
      if (sameContent(mine.record, theirs) || buildsOn(theirs, mine.record)) continue;
      await this.tell(mine, isPurged(theirs));
    }
  }

  /** Stranded work outlives its plot's purge as a notice. */
  private async noteLostWithPlots(rows: RowsByResource): Promise<void> {
    const lost = this.store.notices.lostWith((rows.plots ?? []).filter(isPurged));
    if (lost.length === 0) return;
    const movedInTime = new Set(
      Object.values(rows)
        .flat()
        .filter((row) => !isPurged(row))
        .map(({ id }) => id),
    );
    for (const change of lost) if (!movedInTime.has(change.record.id)) await this.tell(change, true);
  }

  private tell(change: RowChange, purged: boolean): Promise<void> {
    const plot = purged ? this.store.find('plots', plotIdOf(change.record) ?? '') : undefined;
    const plotName = plot && 'name' in plot ? plot.name : undefined;
    const notice = { ...change, purged, plotName } as ReplacedChange;
    return this.store.inTurn(() => this.store.replaced.put(change.record.id, notice));
  }

  /** This device's synced edits that give way to one made without having seen them. */
  private overtaken(rows: RowsByResource): { mine: RowChange; theirs: Row }[] {
    const { copy, queue, device } = this.store;
    const found: { mine: RowChange; theirs: Row }[] = [];
    for (const resource of RESOURCES)
      for (const theirs of rows[resource] ?? []) {
        const record = copy.get(resource, theirs.id);
        if (!record || !supersedes(theirs, record)) continue;
        // An edit still to be sent carries the synced one on, and its own answer tells whether it stands.
        const pending = queue.get(theirs.id);
        if (pending && pending.problem?.code !== 'refused') continue;
        if (isWrittenBy(record, device) && buildsOn(theirs, record) === false)
          found.push({ mine: { resource, record }, theirs });
      }
    return found;
  }

  private async removePurgedPhotos(entries: readonly Row[]): Promise<void> {
    const { copy, queue } = this.store;
    const purged = new Set(entries.filter(isPurged).map(({ id }) => id));
    const keys = new Set([...purged].flatMap((id) => photoKeysOf(copy.get('interventions', id))));
    if (keys.size === 0) return;
    // One form can put the same photo on several entries.
    const waiting = [...queue.inOrder(), ...this.store.replaced.list()].map(({ record }) => record);
    const others = copy
      .rows('interventions')
      .concat(entries)
      .filter(({ id }) => !purged.has(id));
    for (const row of others.concat(waiting)) for (const key of photoKeysOf(row)) keys.delete(key);
    for (const key of keys) await this.photos.remove?.(key).catch(() => undefined);
  }
}
