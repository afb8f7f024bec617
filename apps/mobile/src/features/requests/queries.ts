import type { Page, ReceivedRequest } from '@hand-me-down/contract';
import { api, queryKeys, refetchSoon, usePagedList, type PagedList } from '@/core';

export function useItemRequests(id: string): PagedList<Page<ReceivedRequest>> {
  return usePagedList(queryKeys.itemRequests(id), (cursor, signal) =>
    api.listItemRequests({ params: { id }, query: { cursor }, signal }),
  );
}

/** A step of the hand-over can change the item, its requests and each of their chats. */
export function refreshHandOver(): Promise<void> {
  return refetchSoon(queryKeys.chats, queryKeys.items);
}
