import type { Page, ReceivedRequest } from '@hand-me-down/contract';
import { api, queryClient, queryKeys, usePagedList, type PagedList } from '@/core';

export function useItemRequests(id: string): PagedList<Page<ReceivedRequest>> {
  return usePagedList(queryKeys.itemRequests(id), (cursor, signal) =>
    api.listItemRequests({ params: { id }, query: { cursor }, signal }),
  );
}

/** A step of the hand-over can change the item, its requests and each of their chats. */
export function refreshHandOver(): void {
  void queryClient.invalidateQueries({ queryKey: queryKeys.chats });
  void queryClient.invalidateQueries({ queryKey: queryKeys.items });
}
