import type { Pace } from '@farm/domain/import/pace';

const SLICE_MS = 40;

export const nextTurn = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

/** Lets the screen draw and answer between slices of long work. Work that is done within one shows no progress. */
export function paced(show: (fraction: number) => void, signal: AbortSignal): Pace {
  let sliceStart = performance.now();
  return async (fraction) => {
    if (performance.now() - sliceStart >= SLICE_MS && !signal.aborted) {
      show(fraction);
      await nextTurn();
      sliceStart = performance.now();
    }
    if (signal.aborted) throw new Error('Stopped');
  };
}
