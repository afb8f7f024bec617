import type { Page } from '@hand-me-down/contract';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { failureMessage } from './api';
import { isOnline, probeServer, useIsOnline } from './connectivity';
import { editCached, isOutdated } from './query-client';

export interface PagedList<P extends Page<{ id: string }>> {
  items: P['items'];
  pages: P[];
  /** Anything but `ready` means that there is nothing to show. */
  status: 'loading' | 'offline' | 'error' | 'ready';
  /** What is showing was saved earlier, and cannot be refreshed just now. */
  isOfflineCopy: boolean;
  error: string | null;
  hasMore: boolean;
  loadingMore: boolean;
  loadMore: () => void;
  /** For pull to refresh and for retry. It never rejects, and settles when offline too. */
  refresh: () => Promise<void>;
}

/** A refresh starts from the top, so later pages can wait until they are scrolled to again. */
function firstPageOf({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

/**
 * A list that the server gives a page at a time.
 * `keepPrevious` leaves the last key's rows up while a new key's load.
 */
export function usePagedList<P extends Page<{ id: string }>>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<P>,
  { keepPrevious = false } = {},
): PagedList<P> {
  const isShown = useIsFocused();
  const online = useIsOnline();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam ?? undefined, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next_cursor,
    // A refetch costs a call for every page, so a list behind another screen waits until it shows.
    enabled: ({ state }) => isShown || !isOutdated(state),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
  const pages = query.data?.pages;

  // A row that moves between two fetches can come in both pages.
  const items = useMemo(() => {
    const rows = pages?.flatMap((page) => page.items) ?? [];
    return [...new Map(rows.map((row) => [row.id, row])).values()];
  }, [pages]);

  const waiting = query.isPaused || !online ? 'offline' : query.isError ? 'error' : 'loading';
  return {
    items,
    pages: pages ?? [],
    status: pages ? 'ready' : waiting,
    isOfflineCopy: !online && pages !== undefined,
    error: query.error && failureMessage(query.error),
    hasMore: query.hasNextPage,
    loadingMore: query.isFetchingNextPage && !query.isPaused,
    loadMore: () => {
      if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
    },
    refresh: async () => {
      await probeServer();
      if (!isOnline()) return;
      editCached({ queryKey, exact: true }, firstPageOf);
      await query.refetch();
    },
  };
}
