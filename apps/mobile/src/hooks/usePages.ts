import type { Page } from '@farm/domain/api';
import { useMemo } from 'react';
import type { ApiFailure } from '@/store/http';
import { useCachedRead } from './useCachedRead';

interface PagedQuery<Item> {
  currentData?: { pages: Page<Item>[] };
  error?: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  fetchNextPage(): unknown;
  refetch(): unknown;
}

export interface Pages<Item> {
  /** `undefined` until the first page has come. */
  items: Item[] | undefined;
  failure: ApiFailure | undefined;
  isFetching: boolean;
  refetch(): unknown;
  /** Absent on the last page. */
  more?(): void;
}

/** An RTK infinite query as one list. */
export function usePages<Item>(query: PagedQuery<Item>): Pages<Item> {
  const { currentData, isFetching, hasNextPage, fetchNextPage, refetch } = query;
  const items = useMemo(() => currentData?.pages.flatMap((page) => page.items), [currentData]);
  const more = hasNextPage ? (): void => void (isFetching || fetchNextPage()) : undefined;
  return { items, failure: query.error as ApiFailure | undefined, isFetching, refetch, more };
}

/** The same, with the first page kept on this device for when there is no network. */
export function useCachedPages<Item>(name: string, query: PagedQuery<Item>): Pages<Item> {
  const pages = usePages(query);
  const { data } = useCachedRead(name, { ...query, currentData: query.currentData?.pages[0] });
  return { ...pages, items: pages.items ?? data?.items };
}
