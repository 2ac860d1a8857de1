import { SECOND_MS } from '@farm/domain/durations';
import { LogbookClosedError, StorageFullError } from '../errors';
import type { SyncStatus } from '../logbook';
import type { Clock } from '../ports';
import { Interruption } from './answers';

const FIRST_DELAY_MS = SECOND_MS;
// Short enough that a change syncs within 30 s of the network's return even if the phone reports no reconnect.
const LONGEST_DELAY_MS = 20 * SECOND_MS;

type Activity = SyncStatus['activity'];

interface LaneOptions {
  clock: Clock;
  /** Resolves with `waiting` if something is left to try again. */
  work(): Promise<'idle' | 'waiting'>;
  /** Whether it is worth looking for the network again unasked. */
  hasWork(): boolean;
  onChange(): void;
}

/** Runs one kind of work, one run at a time, and tries again with a growing delay. */
export class Lane {
  activity: Activity = 'idle';
  /** What the last run threw, if that was nothing that the engine expects. */
  fault: string | null = null;
  private running: Promise<void> | undefined;
  private next: Promise<void> | undefined;
  private cancelTimer: (() => void) | undefined;
  private delayMs = FIRST_DELAY_MS;
  /** The server asked for a pause, which only the timer ends. */
  private paused = false;
  private closed = false;

  constructor(private readonly options: LaneOptions) {}

  /** Resolves after a run that started no earlier than this call. Never rejects. */
  run(): Promise<void> {
    if (this.closed || this.paused) return Promise.resolve();
    if (!this.running) return (this.running = this.runOnce().finally(() => (this.running = undefined)));
    return (this.next ??= this.running.then(() => {
      this.next = undefined;
      return this.run();
    }));
  }

  runSoon(): void {
    if (!this.paused) this.runAfter(0);
  }

  /** Tells that the server has answered, while the run goes on. */
  noteProgress(): void {
    this.show('syncing');
  }

  close(): void {
    this.closed = true;
    this.cancelTimer?.();
  }

  private runAfter(ms: number): void {
    this.cancelTimer?.();
    if (this.closed) return;
    this.cancelTimer = this.options.clock.after(ms, () => {
      this.paused = false;
      void this.run();
    });
  }

  private async runOnce(): Promise<void> {
    this.cancelTimer?.();
    // A banner that says what is wrong should not flicker with every try.
    if (this.activity === 'idle' || this.activity === 'waiting') this.show('syncing');
    const startedAt = this.options.clock.now();
    const outcome = await this.options.work().catch((error: unknown) => this.outcomeOf(error));
    if (outcome !== 'broken') this.fault = null;
    if (outcome === 'idle') this.delayMs = FIRST_DELAY_MS;
    if (outcome === 'account_deleted') this.close();
    const isStuck = outcome === 'offline' || outcome === 'storage_full' || outcome === 'broken';
    if (!this.paused && (outcome === 'waiting' || (isStuck && this.options.hasWork()))) {
      // A run that waited for a timeout has had its pause.
      const hasWaited = this.options.clock.now() - startedAt >= LONGEST_DELAY_MS / 2;
      this.runAfter(hasWaited ? FIRST_DELAY_MS : this.delayMs);
      this.delayMs = Math.min(2 * this.delayMs, LONGEST_DELAY_MS);
    }
    this.show(outcome);
  }

  private outcomeOf(error: unknown): Activity {
    if (error instanceof StorageFullError) return 'storage_full';
    if (error instanceof LogbookClosedError) return 'idle';
    if (!(error instanceof Interruption)) {
      this.fault = String(error);
      return 'broken';
    }
    if (error.waitMs > 0) {
      this.paused = true;
      this.runAfter(error.waitMs);
    }
    return error.reason;
  }

  private show(activity: Activity): void {
    this.activity = activity;
    this.options.onChange();
  }
}
