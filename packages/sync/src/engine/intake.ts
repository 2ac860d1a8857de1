import { RESOURCES } from '@farm/domain/logbook/resources';
import type { ReplacedChange } from '../logbook';
import type { PhotoFiles } from '../ports';
import type { Progress } from '../store/manifest';
import type { Queued } from '../store/queue';
import { isPurged, perResource, photoKeysOf, sameContent, type Row, type RowChange } from '../store/rows';
import type { Store } from '../store/store';
import type { RowsByResource } from '../store/syncedCopy';
import type { Acknowledgement } from './api';

const REMEMBERED_DELIVERIES = 200;

export interface Acknowledged<Change extends RowChange = Queued> extends Acknowledgement {
  change: Change;
}

export interface Arrivals {
  pulled?: RowsByResource;
  /** Of the pulled entries. Another device's edit can bring back a photo that the server has dropped. */
  missingPhotos?: readonly string[];
  acknowledged?: readonly Acknowledged[];
  /** The server's time when the acknowledged changes were sent. */
  sentAt?: string;
  progress?: Partial<Progress>;
}

/** Stores what the server said. Each step can be repeated, and a change leaves the queue only in the last. */
export class Intake {
  constructor(
    private readonly store: Store,
    private readonly photos: PhotoFiles,
  ) {}

  async take(arrivals: Arrivals): Promise<void> {
    const { pulled = {}, missingPhotos = [], acknowledged = [], sentAt = '', progress } = arrivals;
    const { copy, queue, uploads } = this.store;
    const rows = this.rowsOf(pulled, acknowledged);
    await this.queueUploads(acknowledged.flatMap((ack) => [...ack.change.newPhotos, ...ack.missingPhotos]));
    await this.queueUploads(missingPhotos.filter((key) => !uploads.get(key)));
    await this.noteReplaced(acknowledged, rows);
    await this.removePurgedPhotos(rows.interventions ?? []);
    await copy.commit(rows, { ...progress, delivered: this.deliveries(acknowledged, sentAt) });
    await this.store.inTurn(() => queue.remove(acknowledged.map(({ change }) => change)));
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

  private deliveries(acknowledged: readonly Acknowledged[], sentAt: string): Progress['delivered'] {
    const { copy } = this.store;
    // Nobody else can have edited a record that the server sees for the first time.
    const edits = acknowledged
      .filter(
        ({ change, stored }) => copy.get(change.resource, stored.id) && sameContent(change.record, stored),
      )
      .map(({ stored }) => ({ id: stored.id, stamp: stored.updatedAt, sentAt }));
    const ids = new Set(edits.map(({ id }) => id));
    return [...copy.progress.delivered.filter(({ id }) => !ids.has(id)), ...edits].slice(
      -REMEMBERED_DELIVERIES,
    );
  }

  private async noteReplaced(acknowledged: readonly Acknowledged[], rows: RowsByResource): Promise<void> {
    const { queue, replaced } = this.store;
    const lost = acknowledged
      .filter(({ change }) => queue.isCurrent(change))
      .map(({ change: { resource, record }, stored }) => ({ mine: { resource, record }, theirs: stored }));
    for (const { mine, theirs } of [...this.overtaken(rows), ...lost]) {
      if (sameContent(mine.record, theirs)) continue;
      const notice = { ...mine, purged: isPurged(theirs) } as ReplacedChange;
      await this.store.inTurn(() => replaced.put(theirs.id, notice));
    }
  }

  /** Synced edits beaten by one that was made before they were sent, and so without having seen them. */
  private overtaken(rows: RowsByResource): { mine: RowChange; theirs: Row }[] {
    const { copy, queue } = this.store;
    const delivered = new Map(copy.progress.delivered.map((delivery) => [delivery.id, delivery]));
    if (delivered.size === 0) return [];
    return RESOURCES.flatMap((resource) =>
      (rows[resource] ?? []).flatMap((theirs) => {
        const delivery = delivered.get(theirs.id);
        const record = delivery && copy.get(resource, theirs.id);
        if (!record || record.updatedAt !== delivery.stamp || queue.get(theirs.id)) return [];
        const unseen = theirs.updatedAt > delivery.stamp && theirs.updatedAt < delivery.sentAt;
        return unseen ? [{ mine: { resource, record }, theirs }] : [];
      }),
    );
  }

  private async removePurgedPhotos(entries: readonly Row[]): Promise<void> {
    const { copy, queue } = this.store;
    const purged = new Set(entries.filter(isPurged).map(({ id }) => id));
    const keys = new Set([...purged].flatMap((id) => photoKeysOf(copy.get('interventions', id))));
    if (keys.size === 0) return;
    // One form can put the same photo on several entries.
    const waiting = [...queue.inOrder().values(), ...this.store.replaced.list()].map(({ record }) => record);
    const others = copy
      .rows('interventions')
      .concat(entries)
      .filter(({ id }) => !purged.has(id));
    for (const row of others.concat(waiting)) for (const key of photoKeysOf(row)) keys.delete(key);
    for (const key of keys) await this.photos.remove?.(key).catch(() => undefined);
  }
}
