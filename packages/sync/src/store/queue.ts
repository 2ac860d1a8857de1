import type { PendingChange, StoredChange } from '../logbook';
import { MapView } from './mapView';
import type { Queued, QueueParts, Version } from './queueParts';
import { readChange } from './readRows';
import type { OnRows } from './syncedCopy';

const MAX_EARLIER_STAMPS = 50;

export type NewChange = StoredChange & Pick<Version, 'newPhotos'>;

/**
 * The changes that the server has not acknowledged. A later version is stored apart, so acknowledging one
 * can never remove a later edit, not even another browser tab's. Callers take turns (see `Store.inTurn`).
 */
export class Queue {
  unreadable = 0;
  readonly failed = new Set<string>();
  /** In queue order. */
  private readonly byId = new Map<string, Queued>();
  /** The same, as screens see them. */
  private readonly shown = new Map<string, Queued>();
  private readonly withNewPhotos = new Map<string, Queued>();
  /** Superseded versions that are still in storage. */
  private stale: Queued[] = [];
  private nextPlace = 0;
  private listed: ReadonlyMap<string, PendingChange> | undefined;
  private listedPhotos: readonly string[] | undefined;

  constructor(
    private readonly parts: QueueParts,
    private readonly onRows: OnRows,
  ) {}

  get(id: string): Queued | undefined {
    return this.byId.get(id);
  }

  inOrder(): Queued[] {
    return [...this.byId.values()];
  }

  /** The same map until the queue changes. A save costs the same however long the queue is. */
  pending(): ReadonlyMap<string, PendingChange> {
    return (this.listed ??= new MapView(this.shown));
  }

  /** The same list until it changes. */
  newPhotos(): readonly string[] {
    return (this.listedPhotos ??= [...this.withNewPhotos.values()].flatMap(({ newPhotos }) => newPhotos));
  }

  isCurrent(change: Queued): boolean {
    return this.get(change.record.id)?.key === change.key;
  }

  /** Matches memory to the account's keys, which another browser tab may have changed. */
  async refresh(keys: readonly string[]): Promise<void> {
    const stored = this.parts.among(keys);
    const known = new Set(
      this.inOrder()
        .concat(this.stale)
        .map(({ part }) => part),
    );
    const found = await this.parts.read([...stored].filter((part) => !known.has(part)));
    for (const change of this.inOrder()) if (!stored.has(change.part)) this.forget(change);
    const readable = found.filter((changes) => changes !== 'damaged');
    this.unreadable = found.length - readable.length;
    if (readable.length === 0) return;
    for (const change of readable.flat()) this.adopt(change);
    // Storage lists its keys in no order.
    const sorted = this.inOrder().sort((a, b) => a.place - b.place);
    this.byId.clear();
    this.shown.clear();
    for (const change of sorted) this.index(change);
  }

  /** All of them or none. A record that is already queued keeps its place. */
  async put(changes: Iterable<NewChange>): Promise<void> {
    for (const change of await this.parts.add(this.versionsOf(changes))) {
      const previous = this.get(change.record.id);
      if (previous) this.stale.push(previous);
      this.remember(change);
    }
    // The edits are saved either way.
    await this.dropStale().catch(() => undefined);
  }

  /** Rewrites versions where they are stored, unless they were edited meanwhile. */
  async rewrite(changes: readonly Queued[]): Promise<void> {
    const current = changes.filter((change) => this.isCurrent(change));
    if (current.length === 0) return;
    await this.dropStale();
    await this.parts.amend(current, 'rewrite');
    for (const change of current) this.remember(change);
  }

  /** Changes what is shown of a version. A restart forgets it and simply tries again. */
  mark(change: Queued, mark: Pick<PendingChange, 'state' | 'problem'>): void {
    if (this.isCurrent(change)) this.remember({ ...change, ...mark });
  }

  async remove(changes: readonly Queued[]): Promise<void> {
    await this.dropStale();
    await this.parts.amend(changes, 'remove');
    for (const change of changes) if (this.isCurrent(change)) this.forget(change);
  }

  /** Must come before a version is removed or stamped earlier, or a restart would revive an older one. */
  private async dropStale(): Promise<void> {
    await this.parts.amend(this.stale, 'remove');
    this.stale = [];
  }

  private adopt(found: Queued): void {
    const held = this.get(found.record.id);
    if (!held) return this.remember(found);
    const order = ({ record, key }: Queued): string => record.updatedAt + key;
    const [older, newer] = order(found) > order(held) ? [held, found] : [found, held];
    this.stale.push(older);
    this.remember(newer);
  }

  private *versionsOf(changes: Iterable<NewChange>): Generator<Version> {
    for (const change of changes) {
      const previous = this.get(change.record.id);
      const place = previous?.place ?? this.nextPlace++;
      const earlierStamps =
        previous && [...(previous.earlierStamps ?? []), previous.record.updatedAt].slice(-MAX_EARLIER_STAMPS);
      yield { ...change, place, earlierStamps, state: 'local', problem: null };
    }
  }

  private index(change: Queued): void {
    this.byId.set(change.record.id, change);
    this.shown.set(change.record.id, readChange(change));
  }

  private remember(change: Queued): void {
    this.index(change);
    this.nextPlace = Math.max(this.nextPlace, change.place + 1);
    this.changed(change);
  }

  private forget(change: Queued): void {
    this.byId.delete(change.record.id);
    this.shown.delete(change.record.id);
    this.changed(change);
  }

  private changed({ resource, record }: Queued): void {
    const current = this.get(record.id);
    if (this.withNewPhotos.delete(record.id) || current?.newPhotos.length) this.listedPhotos = undefined;
    if (current?.newPhotos.length) this.withNewPhotos.set(record.id, current);
    if (current?.state === 'failed') this.failed.add(record.id);
    else this.failed.delete(record.id);
    this.listed = undefined;
    this.onRows(resource, [record]);
  }
}
