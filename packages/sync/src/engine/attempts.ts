import { groupBy } from '@farm/domain/costs/sums';
import { RESOURCES } from '@farm/domain/logbook/resources';
import type { Queued } from '../store/queueParts';
import { cropIdsOf, plotIdOf } from '../store/rows';
import type { Store } from '../store/store';
import { MAX_TRIES, type Failure } from './answers';
import { batchSizeAfter } from './batchSize';

const MAX_SINGLE_PUTS = 10;

/** Decides which queued changes go next, and what becomes of those that fail. */
export class Attempts {
  /** These go by a version's key, so an edit starts afresh. */
  private readonly tries = new Map<string, number>();
  private readonly failedBatches = new Map<string, number>();
  private readonly sentThisRun = new Set<string>();
  private readonly restampedThisRun = new Set<string>();
  private aheadOfClock: Queued[] = [];

  constructor(private readonly store: Store) {}

  startRun(): void {
    this.sentThisRun.clear();
    this.restampedThisRun.clear();
    this.aheadOfClock = [];
  }

  /** What is neither failed nor waiting for a plot or crop. */
  sendable(): Queued[] {
    return this.store.queue
      .inOrder()
      .filter(
        (change) =>
          change.state === 'local' && (change.problem?.code !== 'parent_missing' || this.hasParents(change)),
      );
  }

  /** Plots, crops, the rest in the order it was saved, and last whatever has already used up its tries. */
  due(): Queued[] {
    const rank = ({ key, resource }: Queued): number =>
      (this.tries.get(key) ?? 0) >= MAX_TRIES ? 3 : Math.min(RESOURCES.indexOf(resource), 2);
    const byRank = groupBy(
      this.sendable().filter(({ key }) => !this.sentThisRun.has(key)),
      rank,
    );
    return [0, 1, 2, 3].flatMap((at) => byRank.get(at) ?? []);
  }

  /** How many of these, from the first, travel in the next request. */
  requestSize(due: readonly Queued[]): number {
    const failures = (at: number): number => this.failedBatches.get(due[at]!.key) ?? 0;
    const limit = Math.min(due.length, batchSizeAfter(failures(0)));
    let size = 1;
    while (size < limit && failures(size) <= failures(0)) size++;
    return size > MAX_SINGLE_PUTS ? size : 1;
  }

  noteFailedBatch(changes: readonly Queued[]): void {
    for (const { key } of changes) this.failedBatches.set(key, (this.failedBatches.get(key) ?? 0) + 1);
  }

  noteAcknowledged({ key }: Queued): void {
    this.tries.delete(key);
    this.failedBatches.delete(key);
  }

  async noteFailures(failures: readonly [Queued, Failure][]): Promise<void> {
    const { store } = this;
    const refused: Queued[] = [];
    for (const [change, { kind, code, message }] of failures) {
      this.sentThisRun.add(change.key);
      if (code === 'parent_missing') {
        store.queue.mark(change, { state: 'local', problem: { code, message } });
      } else if (code === 'clock_ahead' && !this.restampedThisRun.has(change.key)) {
        this.aheadOfClock.push(change);
      } else if (kind === 'refused' && code !== 'clock_ahead') {
        refused.push({ ...change, state: 'failed', problem: { code: kind, message } });
      } else {
        const tries = (this.tries.get(change.key) ?? 0) + 1;
        this.tries.set(change.key, tries);
        const state = tries < MAX_TRIES ? 'local' : 'failed';
        store.queue.mark(change, { state, problem: { code: 'server_error', message } });
      }
    }
    await store.inTurn(() => store.queue.rewrite(refused));
  }

  /** Comes after a pull, which has told the server's time and the last stamp that it acknowledged. */
  async restamp(): Promise<void> {
    const { store } = this;
    const restamped = this.aheadOfClock.splice(0).map((change) => {
      const acknowledged = store.copy.get(change.resource, change.record.id);
      // An earlier version that the server could take may yet come back: late, or from another phone after a restore.
      const acceptable = change.earlierStamps?.filter((stamp) => !store.serverClock.isTooFarAhead(stamp));
      const updatedAt = store.serverClock.stampAfter(acknowledged?.updatedAt, ...(acceptable ?? []));
      return { ...change, record: { ...change.record, updatedAt } } as Queued;
    });
    await store.inTurn(() => store.queue.rewrite(restamped));
    for (const { key } of restamped) {
      this.restampedThisRun.add(key);
      this.sentThisRun.delete(key);
    }
  }

  private hasParents({ record }: Queued): boolean {
    const { copy } = this.store;
    const plotId = plotIdOf(record);
    return (!plotId || !!copy.get('plots', plotId)) && cropIdsOf(record).every((id) => copy.get('crops', id));
  }
}
