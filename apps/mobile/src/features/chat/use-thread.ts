import type { Conversation, Message } from '@hand-me-down/contract';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { api, queryClient, queryKeys, useInForeground, useIsOnline, useProfile } from '@/core';
import { dismissSystemNotification } from '@/platform/notifications';
import { useChats, useChatState } from './chat-session';
import { chatRows, type ChatRow } from './rows';
import { unbrokenThrough } from './threads';

const NO_MESSAGES: Message[] = [];

/** Marks what is on screen as read, but nothing beyond a message that has yet to arrive. */
function useMarkRead(id: string, messages: Message[], myId: string): void {
  const watching = [useIsFocused(), useInForeground(), useIsOnline()].every(Boolean);
  const through = unbrokenThrough(messages);
  const seq = messages.findLast((one) => one.seq <= through && one.sender_id !== myId)?.seq;

  useEffect(() => {
    if (!watching || seq === undefined) return;
    void dismissSystemNotification(id);
    api.markRead({ params: { id }, body: { seq } }).then(
      () => {
        void queryClient.invalidateQueries({ queryKey: queryKeys.unreadCount });
        void queryClient.invalidateQueries({ queryKey: queryKeys.conversations });
      },
      // Coming back online runs this again.
      () => undefined,
    );
  }, [id, seq, watching]);
}

interface Thread {
  rows: ChatRow[];
  hasOlder: boolean;
  loadOlder: () => void;
}

/** An open chat's rows, kept up to date for as long as it is open. */
export function useThread({ id, other, last_message }: Conversation): Thread {
  const { threads, watch } = useChats();
  const myId = useProfile().id;
  const messages = useChatState((state) => state.messages[id] ?? NO_MESSAGES);
  const pending = useChatState((state) => state.pending);

  useEffect(() => watch(id), [id, watch]);
  useEffect(() => threads.receive(last_message), [last_message, threads]);
  useMarkRead(id, messages, myId);

  const rows = useMemo(() => {
    const waiting = pending.filter((message) => message.conversation_id === id);
    return chatRows(messages, waiting, { id: myId, otherName: other.display_name });
  }, [id, messages, myId, other.display_name, pending]);

  return {
    rows,
    hasOlder: (messages[0]?.seq ?? 1) > 1,
    // A failure shows as the Offline banner, and the button stays for another try.
    loadOlder: () => void threads.loadOlder(id).catch(() => undefined),
  };
}
