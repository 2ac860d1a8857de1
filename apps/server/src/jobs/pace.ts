import { setImmediate, setTimeout } from 'node:timers/promises';

const LONG_STEP_MS = 25;

/**
 * Call it between the steps of long work, with the `performance.now()` at which the last began. A request needs many
 * turns, one for each query, so after a long step the thread is left to others for as long again.
 */
export function rest(since: number): Promise<void> {
  const took = performance.now() - since;
  return took > LONG_STEP_MS ? setTimeout(took) : setImmediate();
}

/** Does one step of long work, and then rests. */
export async function step<Result>(work: () => Result): Promise<Result> {
  const began = performance.now();
  const result = work();
  await rest(began);
  return result;
}

const RESTS_PER_WORK = 5;
const LONGEST_REST_MS = 500;

/** One piece of a job that nobody is waiting for. Jobs that never paused would take the thread from a busy server. */
export async function unhurried(work: () => Promise<unknown>): Promise<void> {
  const began = performance.now();
  await work();
  await setTimeout(Math.min(LONGEST_REST_MS, RESTS_PER_WORK * (performance.now() - began)));
}
