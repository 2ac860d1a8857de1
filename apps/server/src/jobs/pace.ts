import { setImmediate, setTimeout } from 'node:timers/promises';

const LONG_STEP_MS = 25;

/**
 * Call it between the steps of long work, with the `performance.now()` at which the last began. A request needs many
 * turns, one for each query, so after a long step the thread is left to others for as long again.
 */
export function rest(since: number): Promise<void> {
  const took = performance.now() - since;
  return took >= LONG_STEP_MS ? setTimeout(took) : setImmediate();
}

/** The same after a query of bounded size, most of whose time may have gone in waiting for somebody else's step. */
export function restAfterQuery(since: number): Promise<void> {
  return rest(Math.max(since, performance.now() - LONG_STEP_MS));
}

/** Does one step of long work, and then rests. */
export async function step<Result>(work: () => Result): Promise<Result> {
  const began = performance.now();
  const result = work();
  await rest(began);
  return result;
}

const REST_PER_REQUEST_MS = 25;
const LONGEST_REST_MS = 500;
let requests = 0;

export const countRequest = (): void => void requests++;

/** One piece of a job that nobody is waiting for. The more requests came meanwhile, the longer it then rests. */
export async function unhurried(work: () => Promise<unknown>): Promise<void> {
  const before = requests;
  await work();
  if (requests > before)
    await setTimeout(Math.min(LONGEST_REST_MS, (requests - before) * REST_PER_REQUEST_MS));
}
