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
