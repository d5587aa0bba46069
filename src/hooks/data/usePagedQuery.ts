import {
  keepPreviousData,
  type QueryClient,
  type QueryKey,
  useInfiniteQuery,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { getNextCursor } from '../../services/pagination';
import type { ListQuery, Page } from '../../types/list';

type PageFetcher<Item> = (cursor: string | undefined) => Promise<Page<Item>>;

function buildOptions<Item>(queryKey: QueryKey, fetchPage: PageFetcher<Item>) {
  return {
    queryKey,
    queryFn: ({ pageParam }: { pageParam: string }) => fetchPage(pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: (page: Page<Item>) => getNextCursor(page),
  };
}

export function usePagedQuery<Item extends { id: string }>(
  queryKey: QueryKey,
  fetchPage: PageFetcher<Item>,
): ListQuery<Item> {
  const { data, error, refetch, hasNextPage, isFetching, isFetchingNextPage, fetchNextPage } =
    useInfiniteQuery({
      ...buildOptions(queryKey, fetchPage),
      placeholderData: keepPreviousData,
    });
  const items = useMemo(() => data && mergePages(data.pages), [data]);
  const loadMore = (): void => {
    if (hasNextPage && !isFetching) void fetchNextPage();
  };
  return { items, error, refetch, loadMore, isLoadingMore: isFetchingNextPage };
}

export function prefetchFirstPage<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  fetchPage: PageFetcher<Item>,
): Promise<void> {
  return queryClient.prefetchInfiniteQuery(buildOptions(queryKey, fetchPage));
}

/** A row whose sort key changed between two requests can be on two pages; it is listed once. */
function mergePages<Item extends { id: string }>(pages: Page<Item>[]): Item[] {
  const items = pages.flatMap((page) => page.results);
  return [...new Map(items.map((item) => [item.id, item])).values()];
}
