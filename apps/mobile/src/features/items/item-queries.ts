import { limits, type Item, type ItemCard, type Page } from '@hand-me-down/contract';
import {
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { api, queryClient, queryKeys, refetch, usePagedList, type PagedList } from '@/core';

function cachedRows<Row>(queryKey: QueryKey): Row[] {
  return queryClient
    .getQueriesData<InfiniteData<Page<Row>>>({ queryKey })
    .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? []);
}

/** It is fetched at each visit, since someone else may have had it. My items and Liked fill the wait. */
export function useItem(id: string): UseQueryResult<Item> {
  return useQuery({
    queryKey: queryKeys.item(id),
    queryFn: ({ signal }) => api.getItem({ params: { id }, signal }),
    initialData: () =>
      [queryKeys.myItems, queryKeys.likedItems]
        .flatMap(cachedRows<Item>)
        .find((item) => item.id === id),
    refetchOnMount: 'always',
  });
}

/** What a search knew of the item: enough to open its screen at once, and offline. */
export function searchedCard(id: string): ItemCard | undefined {
  return cachedRows<ItemCard>(queryKeys.searches).find((item) => item.id === id);
}

const toConfirm = [...queryKeys.myItems, 'to-confirm'];

/** Those that their owner has been asked "Still available?" about. One page holds them all. */
export function useItemsToConfirm(): PagedList<Page<Item>> {
  useRefreshOnFocus(toConfirm);
  return usePagedList(toConfirm, (cursor, signal) =>
    api.listMyItems({
      query: { filter: 'needs_confirming', limit: limits.liveItems, cursor },
      signal,
    }),
  );
}

export function cachedItem(id: string): Item | undefined {
  return queryClient.getQueryData(queryKeys.item(id));
}

export function refreshItemLists(): void {
  const { searches, myItems, parentsItems, conversations } = queryKeys;
  for (const queryKey of [searches, myItems, parentsItems, conversations]) void refetch(queryKey);
}

/** Takes the answer of a call that published or changed an item. */
export function rememberItem(item: Item): void {
  queryClient.setQueryData(queryKeys.item(item.id), item);
  refreshItemLists();
}

/** A tab stays mounted, so without this it would show what it held when it was left. */
export function useRefreshOnFocus(queryKey: QueryKey): void {
  useFocusEffect(
    useCallback(() => {
      void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
    }, [queryKey]),
  );
}
