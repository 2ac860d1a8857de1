import type { Page } from '@farm/domain/api';

/** How an infinite query follows the contract's `next`. */
export const byCursor = {
  initialPageParam: '',
  getNextPageParam: (last: Page<unknown>): string | null => last.next,
};
