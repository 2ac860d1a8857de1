import { RESOURCES } from '@farm/domain/logbook/resources';
import { z } from 'zod';
import type { PendingChange, StoredChange } from '../logbook';
import { freshName, parseJson, type AccountStorage } from './accountStorage';
import { MapView } from './mapView';
import { readChange } from './readRows';
import type { OnRows } from './syncedCopy';

const QUEUE_PREFIX = 'queue/';
const MAX_EARLIER_STAMPS = 50;

/** One version of one record. It never changes: an edit or an answer makes another. */
export type Queued = PendingChange & {
  key: string;
  place: number;
  /** The photos that this device added and has yet to upload. */
  newPhotos: readonly string[];
  /** Of the pending versions that this one replaced. The server may have stored one whose reply was lost. */
  earlierStamps?: readonly string[];
};

// Records were validated when they were saved, so only what the queue relies on is checked.
const recordShape = z.object({ id: z.string(), updatedAt: z.string() });
const changeShape = z.object({ resource: z.enum(RESOURCES), record: recordShape });
const queuedShape = changeShape.extend({ place: z.number(), newPhotos: z.array(z.string()) });
export const storedChangeSchema = z.custom<StoredChange>((value) => changeShape.safeParse(value).success);

/**
 * The changes that the server has not acknowledged. Each version has a key of its own, so acknowledging one
 * can never remove a later edit, not even another browser tab's. Callers take turns (see `Store.inTurn`).
 */
export class Queue {
  unreadable = 0;
  readonly failed = new Set<string>();
  private readonly byId = new Map<string, Queued>();
  /** As screens see them, in queue order. */
  private readonly shown = new Map<string, Queued>();
  private readonly withNewPhotos = new Map<string, Queued>();
  /** Superseded versions that are still in storage. */
  private staleKeys: string[] = [];
  private nextPlace = 0;
  private listed: ReadonlyMap<string, PendingChange> | undefined;
  private listedPhotos: readonly string[] | undefined;

  constructor(
    private readonly storage: AccountStorage,
    private readonly onRows: OnRows,
  ) {}

  get(id: string): Queued | undefined {
    return this.byId.get(id);
  }

  inOrder(): Queued[] {
    return [...this.byId.values()].sort((a, b) => a.place - b.place);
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
    const stored = new Set(keys.filter((key) => key.startsWith(QUEUE_PREFIX)));
    const known = new Set([...this.byId.values()].map(({ key }) => key).concat(this.staleKeys));
    const unknown = [...stored].filter((key) => !known.has(key));
    const texts = await this.storage.readMany(unknown);
    for (const change of [...this.byId.values()]) if (!stored.has(change.key)) this.forget(change);
    this.unreadable = 0;
    unknown.forEach((key, at) => {
      const value = parseJson(texts[at]);
      if (queuedShape.safeParse(value).success) this.adopt({ ...(value as Queued), key });
      else if (texts[at] !== null) this.unreadable += 1;
    });
    if (unknown.length === this.unreadable) return;
    // Storage lists its keys in no order.
    this.shown.clear();
    for (const change of this.inOrder()) this.shown.set(change.record.id, readChange(change));
  }

  /** One write. A record that is already queued keeps its place. */
  async put(change: StoredChange, newPhotos: readonly string[]): Promise<void> {
    const previous = this.get(change.record.id);
    const key = QUEUE_PREFIX + freshName();
    const place = previous?.place ?? this.nextPlace;
    const earlierStamps =
      previous && [...(previous.earlierStamps ?? []), previous.record.updatedAt].slice(-MAX_EARLIER_STAMPS);
    await this.write({ ...change, key, place, newPhotos, earlierStamps, state: 'local', problem: null });
    if (!previous) return;
    this.staleKeys.push(previous.key);
    // The edit is saved either way.
    await this.dropStale().catch(() => undefined);
  }

  /** Rewrites a version under its own key, unless it was edited meanwhile. */
  async rewrite(change: Queued): Promise<void> {
    await this.dropStale();
    if (this.isCurrent(change)) await this.write(change);
  }

  /** Changes what is shown of a version. A restart forgets it and simply tries again. */
  mark(change: Queued, mark: Pick<PendingChange, 'state' | 'problem'>): void {
    if (this.isCurrent(change)) this.remember({ ...change, ...mark });
  }

  async remove(changes: readonly Queued[]): Promise<void> {
    await this.dropStale();
    await this.storage.remove(changes.map(({ key }) => key));
    for (const change of changes) if (this.isCurrent(change)) this.forget(change);
  }

  /** Must come before a version is removed or stamped earlier, or a restart would revive an older one. */
  private async dropStale(): Promise<void> {
    await this.storage.remove(this.staleKeys);
    this.staleKeys = [];
  }

  private adopt(found: Queued): void {
    const held = this.get(found.record.id);
    if (!held) return this.remember(found);
    const order = ({ record, key }: Queued): string => record.updatedAt + key;
    const [older, newer] = order(found) > order(held) ? [held, found] : [found, held];
    this.staleKeys.push(older.key);
    this.remember(newer);
  }

  private async write(change: Queued): Promise<void> {
    const { key, ...value } = change;
    await this.storage.write(key, JSON.stringify(value));
    this.remember(change);
  }

  private remember(change: Queued): void {
    this.byId.set(change.record.id, change);
    this.shown.set(change.record.id, readChange(change));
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
