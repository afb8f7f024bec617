import { create } from 'zustand';
import { api, backoffMs, onLiveEvent, onSignOut, whileSignedIn } from '@/core';
import { photoFiles } from '@/platform/photo-files';
import { openChats, type ChatContents, type Chats } from './chats';
import { listAsRead, listMessage } from './inbox';
import { countArrival, countReading } from './unread';

interface ChatState extends ChatContents {
  chats: Chats | null;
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

/** Runs each session's chats, whichever screen is showing. */
export function startChats(): () => void {
  return whileSignedIn(({ storage, userId }) => {
    const chats = openChats({
      api,
      myId: userId,
      storage,
      files: photoFiles(userId),
      onChange: (contents) => useChatState.setState(contents),
      onMessage(message) {
        listMessage(message, userId);
        countArrival(message, userId);
      },
      onRead(id, seq) {
        listAsRead(id, seq);
        countReading();
      },
      retryDelayMs: (failures) => backoffMs(failures, LONGEST_RETRY_WAIT_MS),
    });
    useChatState.setState({ chats });
    const unsubscribe = onLiveEvent(chats.handle);
    return () => {
      unsubscribe();
      chats.stop();
    };
  });
}
