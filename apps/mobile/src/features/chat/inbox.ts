import type { Conversation, Message, Page } from '@hand-me-down/contract';
import type { InfiniteData } from '@tanstack/react-query';
import { editCached, queryClient, queryKeys, refetchSoon } from '@/core';

// Messages follows what the device already knows, since fetching it again costs a call a page.

type Inbox = InfiniteData<Page<Conversation>>;

const inbox = { queryKey: queryKeys.allChats };

const lastAt = ({ last_message }: Conversation): string => last_message.created_at;

export function listedChat(id: string): Conversation | undefined {
  return queryClient
    .getQueryData<Inbox>(inbox.queryKey)
    ?.pages.flatMap((page) => page.items)
    .find((row) => row.id === id);
}

/** Leaves out a row that belongs beyond the pages that have been fetched. */
function withRow({ pages, pageParams }: Inbox, row: Conversation): Inbox {
  const isEarlier = (other: Conversation): boolean => lastAt(other) <= lastAt(row);
  const home = pages.find(({ items, next_cursor }) => items.some(isEarlier) || !next_cursor);
  const placed = pages.map((page) => {
    const items = page.items.filter(({ id }) => id !== row.id);
    if (page === home) items.splice(items.filter((other) => !isEarlier(other)).length, 0, row);
    return { ...page, items };
  });
  return { pages: placed, pageParams };
}

function place(row: Conversation): void {
  editCached<Inbox>(inbox, (held) => withRow(held, row));
}

/** An answer that is on its way may predate the news, and would overwrite it. */
function restartFetch(): void {
  if (queryClient.isFetching(inbox) > 0) void refetchSoon(inbox.queryKey);
}

/** Takes the open chat as it was just fetched. Its count is left to the read marks, which race it. */
export function listChat(chat: Conversation): void {
  const row = listedChat(chat.id);
  if (row && row.last_message.seq > chat.last_message.seq) return;
  place({ ...chat, unread_count: row?.unread_count ?? 0 });
}

/** `seq` has no gaps, so a row that is one behind lacks exactly this message. */
export function listMessage(message: Message, myId: string): void {
  const row = listedChat(message.conversation_id);
  const ahead = message.seq - (row?.last_message.seq ?? 0);
  if (!row || ahead > 1) void refetchSoon(inbox.queryKey);
  else if (ahead === 1) {
    const unread_count = row.unread_count + Number(message.sender_id !== myId);
    place({ ...row, last_message: message, unread_count });
  }
  restartFetch();
  void refetchSoon(queryKeys.needsAnswer);
}

/** This parent has read a chat as far as `seq`. */
export function listAsRead(id: string, seq: number): void {
  const row = listedChat(id);
  if (row && row.last_message.seq > seq) void refetchSoon(inbox.queryKey);
  else if (row) place({ ...row, unread_count: 0 });
  restartFetch();
  void refetchSoon(queryKeys.needsAnswer);
}
