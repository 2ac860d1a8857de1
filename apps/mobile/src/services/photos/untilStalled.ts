import { SECOND_MS } from '@farm/domain/durations';

// Under the 60 s after which a phone gives up by itself, with an error that reads like having no network.
const STALLED_AFTER_MS = 45 * SECOND_MS;

/** Lets an upload take as long as it needs while it moves, and ends it once it stands still. */
export async function untilStalled<Reply>(
  send: (signal: AbortSignal, onProgress: () => void) => Promise<Reply>,
): Promise<Reply | 'timed_out'> {
  const patience = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const wait = (): void => {
    clearTimeout(timer);
    timer = setTimeout(() => patience.abort(), STALLED_AFTER_MS);
  };
  wait();
  try {
    return await send(patience.signal, wait);
  } catch (error) {
    if (patience.signal.aborted) return 'timed_out';
    throw error;
  } finally {
    clearTimeout(timer);
  }
}
