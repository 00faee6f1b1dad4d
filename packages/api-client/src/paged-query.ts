import type { CountedPage, Page } from '@foyer/contracts/common';
import {
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  useInfiniteQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { unwrapResponse } from './client';

/** `data` holds the items of every loaded page. */
export type PagedQueryResult<Item> = UseInfiniteQueryResult<Item[]>;

/** `totalCount` is 0 until the first page has loaded. */
export type CountedPagedQueryResult<Item> = PagedQueryResult<Item> & { totalCount: number };

interface PagedQueryOptions<Item, ItemPage = Page<Item>> {
  queryKey: QueryKey;
  /** `cursor` is undefined for the first page. */
  fetchPage: (cursor: string | undefined) => Promise<{ data?: ItemPage }>;
  enabled?: boolean;
  staleTime?: number | 'static';
  refetchInterval?: number | false;
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

export function usePagedQuery<Item>({
  fetchPage,
  refetchInterval = false,
  ...options
}: PagedQueryOptions<Item>): PagedQueryResult<Item> {
  return useInfiniteQuery<Page<Item>, Error, Item[], QueryKey, string | undefined>({
    ...options,
    queryFn: ({ pageParam }) => unwrapResponse(fetchPage(pageParam)),
    // A refetch requests every loaded page, so this keeps the request rate constant.
    refetchInterval: ({ state }) =>
      refetchInterval && refetchInterval * (state.data?.pages.length ?? 1),
    initialPageParam: undefined,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: flattenPages,
  });
}

export function useCountedPagedQuery<Item>(
  options: PagedQueryOptions<Item, CountedPage<Item>>,
): CountedPagedQueryResult<Item> {
  const query = usePagedQuery(options);
  const data = useQueryClient().getQueryData<InfiniteData<CountedPage<Item>>>(options.queryKey);
  // Spreading subscribes to every field of `query`, so a new totalCount alone causes a render.
  return { ...query, totalCount: data?.pages[0]?.totalCount ?? 0 };
}
