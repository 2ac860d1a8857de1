import { showToast } from './toast';
import type { ApiFailure } from '@/store/http';

/** Waits for a change on the server, and tells the grower if it failed, or `done` if it worked. */
export async function attempt(request: Promise<{ error?: unknown }>, done?: string): Promise<void> {
  const { error } = await request;
  if (error) showToast((error as ApiFailure).message, { failed: true });
  else if (done) showToast(done);
}
