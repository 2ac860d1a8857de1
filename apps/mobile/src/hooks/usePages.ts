import type { Page } from '@farm/domain/api';
import { useMemo } from 'react';
import { readOf, type Query, type Read } from '@/store/api';

interface PagedQuery<Item> extends Query<{ pages: Page<Item>[] }> {
  hasNextPage: boolean;
  fetchNextPage(): unknown;
}

export interface Pages<Item> extends Omit<Read<unknown>, 'data'> {
  /** `undefined` until the first page has come. */
  items: Item[] | undefined;
  /** Absent on the last page. */
  more?(): void;
}

/** An RTK infinite query as one list. */
export function usePages<Item>(query: PagedQuery<Item>): Pages<Item> {
  const { data, ...read } = readOf(query);
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);
  const more = query.hasNextPage ? (): void => void (read.isFetching || query.fetchNextPage()) : undefined;
  return { ...read, items, more };
}
