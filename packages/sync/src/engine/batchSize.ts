import { MAX_OPS_PER_SYNC } from '@farm/domain/logbook/syncMessages';

/** Shrinks after a request fails whole, so that a weak link, a size limit or one bad op cannot stop a backlog. */
export class BatchSize {
  limit = MAX_OPS_PER_SYNC;

  failed(size: number): void {
    this.limit = Math.max(1, Math.floor(size / 4));
  }

  passed(): void {
    this.limit = Math.min(2 * this.limit, MAX_OPS_PER_SYNC);
  }
}
