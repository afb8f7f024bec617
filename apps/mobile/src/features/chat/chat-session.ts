import { create } from 'zustand';
import { api, backoffMs, onLiveEvent, onSignOut, whileSignedIn, type Session } from '@/core';
import { Outbox, type PendingMessage } from './outbox';
import { Threads, type ThreadMap } from './threads';

interface Chats {
  outbox: Outbox;
  threads: Threads;
}

interface ChatState {
  chats: Chats | null;
  pending: PendingMessage[];
  messages: ThreadMap;
}

const LONGEST_RETRY_WAIT_MS = 15_000;

export const useChatState = create<ChatState>(() => ({ chats: null, pending: [], messages: {} }));

/** For screens behind the sign-in guard. */
export function useChats(): Chats {
  const chats = useChatState((state) => state.chats);
  if (!chats) throw new Error('useChats needs a signed-in parent');
  return chats;
}

onSignOut({
  unsent: () => {
    const count = useChatState.getState().pending.length;
    return count === 0 ? null : `${count} unsent ${count === 1 ? 'message' : 'messages'}`;
  },
});

function openChats({ storage }: Session): () => void {
  const threads = new Threads({
    api,
    saved: JSON.parse(storage.read('threads') ?? '{}') as ThreadMap,
    // Only a copy: the server has these messages too.
    save: (saved) => void storage.write('threads', JSON.stringify(saved)).catch(() => undefined),
    onChange: (messages) => useChatState.setState({ messages }),
  });
  const outbox = new Outbox({
    api,
    saved: JSON.parse(storage.read('outbox') ?? '[]') as PendingMessage[],
    save: (pending) => storage.write('outbox', JSON.stringify(pending)),
    onChange: (pending) => useChatState.setState({ pending }),
    onSent: (message) => threads.receive(message),
    retryDelayMs: (failures) => backoffMs(failures, LONGEST_RETRY_WAIT_MS),
  });
  useChatState.setState({ chats: { outbox, threads } });

  outbox.flush();
  const unsubscribe = onLiveEvent((event) => {
    if (event.type === 'message') threads.receive(event.message);
    if (event.type === 'stale') outbox.flush();
  });
  return () => {
    unsubscribe();
    outbox.stop();
    threads.stop();
  };
}

/** Runs each session's outbox and threads, whichever screen is showing. */
export function startChats(): () => void {
  return whileSignedIn(openChats);
}
