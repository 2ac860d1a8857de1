import { StaleCopyError } from '../store/syncedCopy';
import { OfferAll } from './offerAll';
import { mustOfferAll, pull, type SyncParts } from './pull';
import { Push } from './push';

/** One run for the records: push, pull, and again until there is nothing new to do. */
export class RecordSync {
  private readonly push: Push;
  private readonly offerAll: OfferAll;

  constructor(private readonly parts: SyncParts) {
    this.push = new Push(parts);
    this.offerAll = new OfferAll(parts);
  }

  hasWork(): boolean {
    const { progress } = this.parts.store.copy;
    return this.push.sendable().length > 0 || !progress.whole || progress.cursor === null;
  }

  async run(): Promise<'idle' | 'waiting'> {
    const { store } = this.parts;
    await store.refresh();
    this.push.startRun();
    try {
      while (!(await this.round()));
    } catch (error) {
      if (error instanceof StaleCopyError) return this.run();
      throw error;
    }
    await store.serverClock.noteSynced();
    return this.push.sendable().length > 0 ? 'waiting' : 'idle';
  }

  /** A new save goes ahead of the rest of a long pull or offer. Resolves with whether the run is done. */
  private async round(): Promise<boolean> {
    const hasDue = (): boolean => this.push.due().length > 0;
    const pulledWithPush = await this.push.sendDue();
    if (mustOfferAll(this.parts.store)) {
      await this.offerAll.step();
      return false;
    }
    if (!pulledWithPush && !(await pull(this.parts, hasDue))) return false;
    await this.push.restamp();
    return !hasDue();
  }
}
