import type { LogbookRecord, Resource } from '@farm/domain/logbook/resources';
import { hasKnownChoices } from '@farm/domain/logbook/storedRecords';
import pLimit from 'p-limit';
import type { Clock, LogbookOptions } from '../ports';
import { AccountStorage } from './accountStorage';
import { LiveView } from './liveView';
import { Notices } from './notices';
import { readRow } from './readRows';
import { isPurged, type Row } from './rows';
import { ServerClock } from './serverClock';
import { SyncedCopy, type OnRows } from './syncedCopy';
import { Unsent } from './unsent';

/** Everything that one account keeps on this device. */
export class Store {
  readonly view: LiveView = new LiveView(this);
  readonly notices: Notices = new Notices(this);
  readonly copy: SyncedCopy;
  readonly queue: Unsent['queue'];
  readonly replaced: Unsent['replaced'];
  readonly uploads: Unsent['uploads'];
  readonly dismissed: Unsent['dismissed'];
  readonly serverClock: ServerClock;
  /** Changes to the queue and the folders take turns. Page writes do not, so a save never waits for a pull. */
  readonly inTurn = pLimit(1);
  /** This device's name in the lineages of its edits. */
  device = '';
  private readonly storage: AccountStorage;
  private readonly unsent: Unsent;
  private keysAtOpen: readonly string[] = [];
  private closed = false;

  constructor(
    options: LogbookOptions,
    private readonly clock: Clock,
  ) {
    const onRows: OnRows = (resource, rows) => this.view.touch(resource, rows);
    this.storage = new AccountStorage(options);
    this.copy = new SyncedCopy(this.storage, onRows);
    this.unsent = new Unsent(this.storage, clock, onRows);
    this.queue = this.unsent.queue;
    this.replaced = this.unsent.replaced;
    this.uploads = this.unsent.uploads;
    this.dismissed = this.unsent.dismissed;
    this.serverClock = new ServerClock(this.storage, clock);
  }

  /** A pending change hides the synced version, so no pull can overwrite it. */
  current(resource: Resource, id: string): Row | undefined {
    const queued = this.queue.get(id);
    return queued?.resource === resource ? queued.record : this.copy.get(resource, id);
  }

  /** The current version as screens read it. */
  find(resource: Resource, id: string): LogbookRecord | undefined {
    const row = this.current(resource, id);
    return row && !isPurged(row) && hasKnownChoices(resource, row) ? readRow(resource, row) : undefined;
  }

  /** All of a kind, in no order, with those that are deleted or lie on a deleted plot. */
  records(resource: Resource): LogbookRecord[] {
    const synced = this.copy.rows(resource).filter(({ id }) => !this.queue.get(id));
    const queued = this.queue
      .inOrder()
      .flatMap((change) => (change.resource === resource ? change.record : []));
    return synced.concat(queued).flatMap(({ id }) => this.find(resource, id) ?? []);
  }

  async open(): Promise<void> {
    await this.storage.checkFormat();
    this.keysAtOpen = await this.unsent.refresh();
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
    await this.inTurn(() => this.unsent.refresh());
    await this.unsent.parts.sweep();
    await this.copy.refresh();
    await this.copy.sweep(this.keysAtOpen);
    this.keysAtOpen = [];
  }

  close(): Promise<void> {
    this.closed = true;
    return this.inTurn(() => this.storage.close());
  }
}
