import type { Page } from '@foyer/contracts/common';
import {
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  useInfiniteQuery,
} from '@tanstack/react-query';
import { unwrapResponse } from './client';

/** `data` holds the items of every loaded page. */
export type PagedQueryResult<Item> = UseInfiniteQueryResult<Item[]>;

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  /** `cursor` is undefined for the first page. */
  fetchPage: (cursor: string | undefined) => Promise<{ data?: Page<Item> }>;
  enabled?: boolean;
  staleTime?: number;
  refetchInterval?: number | false;
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

export function usePagedQuery<Item>({
  fetchPage,
  ...options
}: PagedQueryOptions<Item>): PagedQueryResult<Item> {
  return useInfiniteQuery<Page<Item>, Error, Item[], QueryKey, string | undefined>({
    ...options,
    queryFn: ({ pageParam }) => unwrapResponse(fetchPage(pageParam)),
    initialPageParam: undefined,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: flattenPages,
  });
}
