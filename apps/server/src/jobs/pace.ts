import type { IncomingMessage, ServerResponse } from 'node:http';
import { setImmediate, setTimeout } from 'node:timers/promises';

const LONG_STEP_MS = 25;

/**
 * Call it between the steps of long work, with the `performance.now()` at which the last began. A request needs many
 * turns, one for each query, so the longer the step, the longer the thread is then left to others.
 */
export function rest(since: number): Promise<void> {
  const overrunMs = performance.now() - since - LONG_STEP_MS;
  return overrunMs > 0 ? setTimeout(2 * overrunMs) : setImmediate();
}

/** The same after a query of bounded size, most of whose time may have gone in waiting for somebody else's step. */
export function restAfterQuery(since: number): Promise<void> {
  return performance.now() - since > LONG_STEP_MS ? setTimeout(LONG_STEP_MS) : setImmediate();
}

/** About as many of a ledger's items as take `LONG_STEP_MS`. */
export const ITEMS_PER_STEP = 25_000;

/** One step of the work on so many items. Little work never rests, since each rest would put it behind a large one. */
export async function step<Result>(items: number, work: () => Result): Promise<Result> {
  const began = performance.now();
  const result = work();
  if (items >= ITEMS_PER_STEP) await rest(began);
  return result;
}

const RESTS_PER_WORK = 8;
const LONGEST_REST_MS = 1000;
const requests = { underWay: 0, lastEndedAt: 0 };

export function noteRequest(_request: IncomingMessage, response: ServerResponse): void {
  requests.underWay++;
  response.once('close', () => {
    requests.underWay--;
    requests.lastEndedAt = performance.now();
  });
}

/** One piece of a job that nobody is waiting for. If it shared the thread with a request, a long rest follows. */
export async function unhurried(work: () => Promise<unknown>): Promise<void> {
  const began = performance.now();
  await work();
  // Lets in the requests that came meanwhile.
  await setImmediate();
  if (requests.underWay > 0 || requests.lastEndedAt > began)
    await setTimeout(Math.min(LONGEST_REST_MS, RESTS_PER_WORK * (performance.now() - began)));
}
