import type { Conversation, Page } from '@hand-me-down/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api, queryKeys, usePagedList, type PagedList } from '@/core';
import { useChats } from './chat-session';
import { listChat, listedChat } from './inbox';
import { SAVED_CHATS } from './threads';

/** Also brings the latest chats up to date, so that they can be read offline. */
export function useConversations(): PagedList<Page<Conversation>> {
  const { threads } = useChats();
  const list = usePagedList(queryKeys.allChats, (cursor, signal) =>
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
    queryFn: async ({ signal }) => {
      const chat = await api.getConversation({ params: { id }, signal });
      listChat(chat);
      return chat;
    },
    // The row in Messages opens the chat at once, and offline.
    initialData: () => listedChat(id),
    staleTime: 0,
  });
}
