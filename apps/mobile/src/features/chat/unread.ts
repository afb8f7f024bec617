import type { Message } from '@hand-me-down/contract';
import { useEffect } from 'react';
import { queryClient, queryKeys, refetchSoon, useUnread } from '@/core';
import { setAppBadge } from '@/platform/notifications';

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

let beingRead: string | undefined;

/** Until the returned function is called, this chat's messages are read as they come. */
export function startReading(id: string): () => void {
  beingRead = id;
  return () => {
    if (beingRead === id) beingRead = undefined;
  };
}

export function countArrival(message: Message, myId: string): void {
  const staysUnread = message.sender_id !== myId && message.conversation_id !== beingRead;
  if (staysUnread) void refetchSoon(queryKeys.unreadCount);
}

/** Reading cannot change a count that is known to be nought. */
export function countReading(): void {
  const count = queryClient.getQueryState<{ unread_count: number }>(queryKeys.unreadCount);
  const isNought = count?.data?.unread_count === 0 && count.fetchStatus === 'idle';
  if (!isNought) void refetchSoon(queryKeys.unreadCount);
}
