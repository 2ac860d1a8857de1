import { RESOURCES } from '@farm/domain/logbook/resources';
import type { Queued } from '../store/queue';
import { cropIdsOf, plotIdOf } from '../store/rows';
import { Interruption, MAX_TRIES, type Failure } from './answers';
import type { OpAnswer } from './api';
import { BatchSize } from './batchSize';
import type { Acknowledged, Arrivals } from './intake';
import { arrivalsOf, positionOf, type SyncParts } from './pull';

const MAX_SINGLE_PUTS = 10;

/** Plots, then crops, then everything else in the order it was saved. */
const rank = ({ resource }: Queued): number => Math.min(RESOURCES.indexOf(resource), 2);

/** Replays the queue, and deals with each answer. */
export class Push {
  private readonly batchSize = new BatchSize();
  /** These go by a version's key, so an edit starts afresh. */
  private readonly tries = new Map<string, number>();
  private readonly sentThisRun = new Set<string>();
  private readonly restampedThisRun = new Set<string>();
  private aheadOfClock: Queued[] = [];

  constructor(private readonly parts: SyncParts) {}

  startRun(): void {
    this.sentThisRun.clear();
    this.restampedThisRun.clear();
    this.aheadOfClock = [];
  }

  /** What is neither failed nor waiting for a plot or crop. */
  sendable(): Queued[] {
    return [...this.parts.store.queue.inOrder().values()].filter(
      (change) =>
        change.state === 'local' && (change.problem?.code !== 'parent_missing' || this.hasParents(change)),
    );
  }

  due(): Queued[] {
    return this.sendable().filter(({ key }) => !this.sentThisRun.has(key));
  }

  /** Sends what is due. Resolves with whether the last request also brought the copy up to date. */
  async sendDue(): Promise<boolean> {
    const due = this.due().sort((a, b) => rank(a) - rank(b) || a.place - b.place);
    let upToDate = false;
    while (due.length > 0) {
      const size = Math.min(due.length, this.batchSize.limit);
      const taken = due.splice(0, size > MAX_SINGLE_PUTS ? size : 1);
      const changes = taken.filter((change) => this.parts.store.queue.isCurrent(change));
      if (changes.length > 0)
        upToDate = await (taken.length > 1 ? this.sendBatch(changes) : this.sendOne(changes[0]!));
    }
    return upToDate;
  }

  /** Comes after a pull, which has told the server's time and the last stamp that it acknowledged. */
  async restamp(): Promise<void> {
    const { store } = this.parts;
    for (const change of this.aheadOfClock.splice(0)) {
      const acknowledged = store.copy.get(change.resource, change.record.id);
      const updatedAt = store.serverClock.stampAfter(acknowledged?.updatedAt);
      await store.inTurn(() =>
        store.queue.rewrite({ ...change, record: { ...change.record, updatedAt } } as Queued),
      );
      this.restampedThisRun.add(change.key);
      this.sentThisRun.delete(change.key);
    }
  }

  private hasParents({ record }: Queued): boolean {
    const { copy } = this.parts.store;
    const plotId = plotIdOf(record);
    return (!plotId || !!copy.get('plots', plotId)) && cropIdsOf(record).every((id) => copy.get('crops', id));
  }

  private async sendOne(change: Queued): Promise<false> {
    const { store, api } = this.parts;
    // A PUT names no epoch, and only the epoch tells that this copy belongs to an account since deleted.
    const { epoch } = store.copy.progress;
    const greeting =
      epoch !== null && !api.hasExchanged ? await api.exchange({ epoch, pull: false }) : undefined;
    const sentAt = store.serverClock.stampAfter();
    const answer =
      greeting && greeting.kind !== 'ok'
        ? { ...greeting, kind: 'server_error' as const }
        : await api.put(change);
    await this.settle([change], [answer], { sentAt });
    return false;
  }

  private async sendBatch(changes: Queued[]): Promise<boolean> {
    const { store, api } = this.parts;
    const sentAt = store.serverClock.stampAfter();
    // Pulling in the same request spares the echo of these writes, but a long first pull would delay the answer.
    const { epoch, whole, serverReset } = store.copy.progress;
    const pull = epoch !== null && whole && !serverReset;
    const answer = await api.exchange({ ...positionOf(store), pull }, changes);
    if (answer.kind !== 'ok') {
      this.batchSize.failed(changes.length);
      // A refusal of the whole request is no verdict on any one change: they go again in smaller ones.
      if (answer.kind !== 'refused')
        await this.settle(
          changes,
          changes.map(() => answer),
          {},
        );
      return false;
    }
    const reply = answer.value;
    const firstEpoch = epoch === null && store.copy.isEmpty ? { progress: { epoch: reply.epoch } } : {};
    await this.settle(changes, reply.answers, {
      sentAt,
      ...(pull || reply.reset ? arrivalsOf(store, reply) : firstEpoch),
    });
    return pull && !reply.more && !reply.reset;
  }

  private async settle(changes: Queued[], answers: OpAnswer[], arrivals: Arrivals): Promise<void> {
    const acknowledged: Acknowledged[] = [];
    for (const [at, change] of changes.entries()) {
      const answer = answers[at]!;
      this.sentThisRun.add(change.key);
      if (answer.kind === 'ok') acknowledged.push({ change, ...answer.value });
      else await this.noteFailure(change, answer);
    }
    // Sending more now would only time out again.
    if (answers[0]?.kind === 'timed_out') throw new Interruption('waiting');
    if (acknowledged.length > 0) this.batchSize.passed();
    await this.parts.intake.take({ ...arrivals, acknowledged });
    for (const { change } of acknowledged) this.tries.delete(change.key);
    this.parts.onProgress();
  }

  private async noteFailure(change: Queued, { kind, code, message }: Failure): Promise<void> {
    const { store } = this.parts;
    if (code === 'parent_missing') {
      store.queue.mark(change, { state: 'local', problem: { code, message } });
    } else if (code === 'clock_ahead' && !this.restampedThisRun.has(change.key)) {
      this.aheadOfClock.push(change);
    } else if (kind === 'refused' && code !== 'clock_ahead') {
      await store.inTurn(() =>
        store.queue.rewrite({ ...change, state: 'failed', problem: { code: kind, message } }),
      );
    } else {
      const tries = (this.tries.get(change.key) ?? 0) + 1;
      this.tries.set(change.key, tries);
      const state = tries < MAX_TRIES ? 'local' : 'failed';
      store.queue.mark(change, { state, problem: { code: 'server_error', message } });
    }
  }
}
