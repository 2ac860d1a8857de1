import { StaleCopyError } from '../store/syncedCopy';
import { Attempts } from './attempts';
import { OfferAll } from './offerAll';
import { mustOfferAll, pull, type SyncParts } from './pull';
import { push } from './push';

/** One run for the records: push, pull, and again until there is nothing new to do. */
export class RecordSync {
  private readonly attempts: Attempts;
  private readonly offerAll: OfferAll;
  private hasRun = false;

  constructor(private readonly parts: SyncParts) {
    this.attempts = new Attempts(parts.store);
    this.offerAll = new OfferAll(parts);
  }

  hasWork(): boolean {
    const { whole, cursor, serverReset } = this.parts.store.copy.progress;
    return this.attempts.sendable().length > 0 || !whole || cursor === null || serverReset;
  }

  async run(): Promise<'idle' | 'waiting'> {
    const { store } = this.parts;
    // A new device asks at once: storage would only answer after the first screens have been drawn.
    if (this.hasRun || store.copy.progress.epoch !== null) await store.refresh();
    this.hasRun = true;
    this.attempts.startRun();
    try {
      while (!(await this.round()));
    } catch (error) {
      if (error instanceof StaleCopyError) return this.run();
      throw error;
    }
    await store.serverClock.noteSynced();
    return this.attempts.sendable().length > 0 ? 'waiting' : 'idle';
  }

  /** A new save goes ahead of the rest of a long pull or offer. Resolves with whether the run is done. */
  private async round(): Promise<boolean> {
    const { parts, attempts } = this;
    const hasDue = (): boolean => attempts.due().length > 0;
    const pulledWithPush = await push(parts, attempts);
    if (mustOfferAll(parts.store)) {
      await this.offerAll.step();
      // What waited for a plot or crop that the server had lost can now follow it.
      if (!mustOfferAll(parts.store)) attempts.startRun();
      return false;
    }
    if (!pulledWithPush && !(await pull(parts, hasDue))) return false;
    await attempts.restamp();
    return !hasDue();
  }
}
