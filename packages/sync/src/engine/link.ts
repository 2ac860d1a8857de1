import { SECOND_MS } from '@farm/domain/durations';
import type { Clock, HttpOutcome, HttpRequest, LogbookOptions } from '../ports';

const FIRST_TIMEOUT_MS = 20 * SECOND_MS;
const LONGEST_TIMEOUT_MS = 160 * SECOND_MS;
const PROBE_EVERY_MS = 8 * SECOND_MS;

export type Message = Omit<HttpRequest, 'timeoutMs' | 'signal'>;

/** Sends requests by a timer of its own, since Android reports a timeout as it does a missing network. */
export class Link {
  private timeoutMs = FIRST_TIMEOUT_MS;
  private probes = 0;
  private readonly waiting = new Set<(outcome: HttpOutcome) => void>();

  constructor(
    private readonly options: Pick<LogbookOptions, 'http'>,
    private readonly clock: Clock,
  ) {}

  async send(message: Message): Promise<HttpOutcome> {
    const { timeoutMs } = this;
    const startedAt = this.clock.now();
    const outcome = await this.wait(message, timeoutMs);
    if (outcome === 'unreachable') return outcome;
    if (outcome === 'swallowed') {
      this.timeoutMs = FIRST_TIMEOUT_MS;
      return this.send(message);
    }
    // After a timeout this doubles the wait; after a quick answer it returns to the first.
    const tookMs = outcome === 'timed_out' ? timeoutMs : this.clock.now() - startedAt;
    this.timeoutMs = Math.min(Math.max(2 * tookMs, FIRST_TIMEOUT_MS), LONGEST_TIMEOUT_MS);
    return outcome;
  }

  close(): void {
    for (const end of this.waiting) end('unreachable');
  }

  private wait(message: Message, timeoutMs: number): Promise<HttpOutcome | 'swallowed'> {
    return new Promise((resolve) => {
      const end = (outcome: HttpOutcome | 'swallowed'): void => {
        if (!this.waiting.delete(end)) return;
        for (const stop of stops) stop?.();
        resolve(outcome);
      };
      this.waiting.add(end);
      const stops = [
        this.clock.after(timeoutMs, () => end('timed_out')),
        timeoutMs > FIRST_TIMEOUT_MS ? this.watchForReturn(() => end('swallowed')) : undefined,
        this.start(message, timeoutMs, end),
      ];
    });
  }

  /**
   * A long wait is right on a slow link, and wasted on one that swallowed the request and has since come back. A slow
   * link answers probes in their order. So a probe that overtakes an earlier one shows that requests were lost.
   */
  private watchForReturn(onReturn: () => void): () => void {
    // Two at most are open, since platforms allow few connections to one host.
    let stopEarlier: (() => void) | undefined;
    let stopLater: (() => void) | undefined;
    let stopTimer: () => void;
    const tick = (): void => {
      stopTimer = this.clock.after(PROBE_EVERY_MS, tick);
      stopLater?.();
      if (stopEarlier) stopLater = this.probe(onReturn);
      else
        stopEarlier = this.probe(() => {
          stopLater?.();
          stopEarlier = undefined;
        });
    };
    tick();
    return () => [stopTimer, stopEarlier, stopLater].forEach((stop) => stop?.());
  }

  private probe(onReply: () => void): () => void {
    // A browser would hold a request back behind an open one to the same address.
    const path = `/health?probe=${++this.probes}`;
    return this.start({ method: 'GET', path, headers: {} }, LONGEST_TIMEOUT_MS, (outcome) => {
      if (typeof outcome === 'object') onReply();
    });
  }

  /** The returned function gives the request up. */
  private start(message: Message, timeoutMs: number, onEnd: (outcome: HttpOutcome) => void): () => void {
    const controller = new AbortController();
    const { signal } = controller;
    void this.options
      .http({ ...message, timeoutMs, signal })
      .catch(() => 'unreachable' as const)
      .then((outcome) => signal.aborted || onEnd(outcome));
    return () => controller.abort();
  }
}
