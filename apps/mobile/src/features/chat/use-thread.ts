import type { Conversation, Message } from '@hand-me-down/contract';
import { useMutation } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { useInForeground, useIsOnline, useProfile } from '@/core';
import { dismissSystemNotification } from '@/platform/notifications';
import { useChats, useChatState } from './chat-session';
import { chatRows, type ChatRow } from './rows';
import { unbrokenThrough } from './threads';
import { startReading } from './unread';

const NO_MESSAGES: Message[] = [];

/** Marks what is on screen as read, but nothing beyond a message that has yet to arrive. */
function useMarkRead(id: string, messages: Message[], myId: string): void {
  const { markRead } = useChats();
  const reading = [useIsFocused(), useInForeground(), useIsOnline()].every(Boolean);
  const seq = unbrokenThrough(messages);
  const theirs = messages.findLast((one) => one.seq <= seq && one.sender_id !== myId);
  // A line that no parent sent has one mark between the two, which may be the other's.
  const unreadSeq = theirs?.read_at && theirs.sender_id ? undefined : theirs?.seq;

  useEffect(() => (reading ? startReading(id) : undefined), [id, reading]);
  useEffect(() => {
    if (!reading) return;
    void dismissSystemNotification(id);
    // After a failure, coming back online runs this again.
    if (unreadSeq) markRead(id, unreadSeq).catch(() => undefined);
  }, [id, markRead, unreadSeq, reading]);
}

interface Thread {
  rows: ChatRow[];
  hasOlder: boolean;
  loadingOlder: boolean;
  loadOlder: () => void;
}

/** An open chat's rows, kept up to date for as long as it is open. */
export function useThread({ id, other, last_message }: Conversation): Thread {
  const { threads, watch } = useChats();
  const myId = useProfile().id;
  const messages = useChatState((state) => state.messages[id] ?? NO_MESSAGES);
  const pending = useChatState((state) => state.pending);

  // A parent who deletes their account takes their photos along, so the chat is fetched afresh.
  useEffect(() => watch(id), [id, other.id, watch]);
  useEffect(() => threads.receive(last_message), [last_message, threads]);
  useMarkRead(id, messages, myId);

  const rows = useMemo(() => {
    const waiting = pending.filter((message) => message.conversation_id === id);
    return chatRows(messages, waiting, { id: myId, otherName: other.display_name });
  }, [id, messages, myId, other.display_name, pending]);

  const older = useMutation({ mutationFn: () => threads.loadOlder(id) });
  return {
    rows,
    hasOlder: (messages[0]?.seq ?? 1) > 1,
    loadingOlder: older.isPending,
    // A failure shows as the Offline banner, and the button returns for another try.
    loadOlder: () => older.mutate(),
  };
}
