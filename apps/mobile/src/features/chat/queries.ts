import type { Conversation, Page } from '@hand-me-down/contract';
import { useQuery, type InfiniteData, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api, queryClient, queryKeys, usePagedList, useUnread, type PagedList } from '@/core';
import { setAppBadge } from '@/platform/notifications';
import { useChats } from './chat-session';
import { SAVED_CHATS } from './threads';

/** Also brings the latest chats up to date, so that they can be read offline. */
export function useConversations(): PagedList<Page<Conversation>> {
  const { threads } = useChats();
  const list = usePagedList(queryKeys.conversations, (cursor, signal) =>
    api.listConversations({ query: { cursor }, signal }),
  );
  useEffect(() => {
    list.items.slice(0, SAVED_CHATS).forEach(({ last_message }) => threads.receive(last_message));
  }, [list.items, threads]);
  return list;
}

export function useNeedingAnswer(): PagedList<Page<Conversation>> {
  return usePagedList(queryKeys.needsAnswer, (cursor, signal) =>
    api.listConversations({ query: { filter: 'needs_answer', cursor }, signal }),
  );
}

export function useConversation(id: string): UseQueryResult<Conversation> {
  return useQuery({
    queryKey: queryKeys.conversation(id),
    queryFn: ({ signal }) => api.getConversation({ params: { id }, signal }),
    // The row in Messages opens the chat at once, and offline.
    initialData: () =>
      queryClient
        .getQueryData<InfiniteData<Page<Conversation>>>(queryKeys.conversations)
        ?.pages.flatMap((page) => page.items)
        .find((conversation) => conversation.id === id),
    staleTime: 0,
  });
}

/** For the tab's badge. The app icon's badge follows it. */
export function useUnreadCount(): number {
  const { messages, notices } = useUnread();
  const count = messages + notices;
  useEffect(() => {
    void setAppBadge(count);
    return () => void setAppBadge(0);
  }, [count]);
  return count;
}
