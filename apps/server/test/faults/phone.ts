import { randomUUID } from 'node:crypto';
import { createClient, realtime, type Message } from '@hand-me-down/contract';
import { onTestFinished } from 'vitest';
import { backoffMs } from '../../../mobile/src/core/backoff';
import { RealtimeSocket } from '../../../mobile/src/core/socket';
import { Outbox, type PendingMessage } from '../../../mobile/src/features/chat/outbox';
import { Threads } from '../../../mobile/src/features/chat/threads';
import type { TestParent } from '../parents';

const retryDelayMs = (failures: number) => backoffMs(failures, 2000);

/**
 * The app's own socket, outbox and threads, following some chats. It fetches only on `ready`, on a
 * gap in `seq`, and on the poll while its socket is down, so a lost frame is not papered over.
 */
export function openPhone(baseUrl: string, { id, token }: TestParent, chats: string[]) {
  const api = createClient({ baseUrl, getToken: () => token });
  const typed: PendingMessage[] = [];
  const acknowledged: Message[] = [];
  const state = { pending: [] as PendingMessage[], connections: 0, signedOut: false };

  const threads = new Threads({ api, saved: {}, save() {}, onChange() {}, retryDelayMs });
  const outbox = new Outbox({
    api,
    saved: [],
    save: async () => undefined,
    onChange: (pending) => (state.pending = pending),
    onSent(message) {
      acknowledged.push(message);
      threads.receive(message);
    },
    retryDelayMs,
  });
  const socket = new RealtimeSocket({
    token,
    open: () => new WebSocket(baseUrl.replace('http', 'ws') + realtime.path),
    onFrame(frame) {
      if (frame.type === 'ready') state.connections++;
      if (frame.type === 'message' && chats.includes(frame.message.conversation_id))
        threads.receive(frame.message);
    },
    onStale() {
      outbox.flush();
      chats.forEach((chat) => threads.catchUpQuietly(chat));
    },
    onDropped() {},
    onSessionEnded: () => (state.signedOut = true),
  });
  socket.wake();
  onTestFinished(() => [socket, outbox, threads].forEach((part) => part.stop()));

  return {
    id,
    api,
    chats,
    typed,
    acknowledged,
    state,
    shows: (chat: string) => threads.messages(chat),
    type(chat: string) {
      const message = {
        id: randomUUID(),
        conversation_id: chat,
        body: `Message ${typed.length + 1}`,
        created_at: new Date().toISOString(),
      };
      typed.push(message);
      return outbox.add(message);
    },
  };
}

export type Phone = ReturnType<typeof openPhone>;
