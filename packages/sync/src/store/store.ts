import type { Resource } from '@farm/domain/logbook/resources';
import { z } from 'zod';
import type { ReplacedChange } from '../logbook';
import type { Clock, LogbookOptions } from '../ports';
import { AccountStorage } from './accountStorage';
import { Folder } from './folder';
import { LiveView } from './liveView';
import { Queue, storedChangeSchema } from './queue';
import type { Row } from './rows';
import { ServerClock } from './serverClock';
import { SyncedCopy, type OnRows } from './syncedCopy';

const uploadSchema = z.object({ key: z.string(), refusal: z.string().nullable() });
export type Upload = z.infer<typeof uploadSchema>;

/** Everything that one account keeps on this device. */
export class Store {
  readonly view = new LiveView((resource, id) => this.current(resource, id));
  readonly copy: SyncedCopy;
  readonly queue: Queue;
  readonly replaced: Folder<ReplacedChange>;
  readonly uploads: Folder<Upload>;
  readonly serverClock: ServerClock;
  /** This device's name in the lineages of its edits. */
  device = '';
  private readonly storage: AccountStorage;
  private lastTurn: Promise<unknown> = Promise.resolve();
  private keysAtOpen: readonly string[] = [];
  private closed = false;

  constructor(
    options: LogbookOptions,
    private readonly clock: Clock,
  ) {
    const onRows: OnRows = (resource, rows) => this.view.touch(resource, rows);
    this.storage = new AccountStorage(options);
    this.copy = new SyncedCopy(this.storage, onRows);
    this.queue = new Queue(this.storage, onRows);
    this.replaced = new Folder(this.storage, 'replaced/', storedChangeSchema);
    this.uploads = new Folder(this.storage, 'upload/', uploadSchema);
    this.serverClock = new ServerClock(this.storage, clock);
  }

  /** A pending change hides the synced version, so no pull can overwrite it. */
  current(resource: Resource, id: string): Row | undefined {
    const queued = this.queue.get(id);
    return queued?.resource === resource ? queued.record : this.copy.get(resource, id);
  }

  async open(): Promise<void> {
    await this.storage.checkFormat();
    this.keysAtOpen = await this.readSmallValues();
    [this.device] = await Promise.all([this.storage.deviceName(), this.copy.open(), this.serverClock.open()]);
  }

  /** Reads the older entries a few pages at a time, letting the screen draw in between. */
  async loadRest(): Promise<void> {
    while (!this.copy.isLoaded) {
      await new Promise<void>((resolve) => this.clock.after(0, resolve));
      if (this.closed) return;
      await this.copy.loadMore();
      this.view.catchUp();
    }
  }

  /** Takes in the work of another browser tab. The queue comes first: what has left it is then in the copy. */
  async refresh(): Promise<void> {
    await this.inTurn(() => this.readSmallValues());
    await this.copy.refresh();
    await this.copy.sweep(this.keysAtOpen);
    this.keysAtOpen = [];
  }

  /** Changes to the queue and the folders take turns. Page writes do not, so a save never waits for a pull. */
  inTurn<T>(task: () => Promise<T>): Promise<T> {
    const turn = this.lastTurn.then(task);
    this.lastTurn = turn.catch(() => undefined);
    return turn;
  }

  close(): Promise<void> {
    this.closed = true;
    return this.inTurn(() => this.storage.close());
  }

  private async readSmallValues(): Promise<string[]> {
    const keys = await this.storage.keys();
    await Promise.all([this.queue, this.replaced, this.uploads].map((part) => part.refresh(keys)));
    return keys;
  }
}
