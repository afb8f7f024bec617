import { createClient, realtime } from '@hand-me-down/contract';
import { RealtimeSocket } from '@/core/socket';
import { openChats, type ChatContents } from '@/features/chat/chats';
import { chatRows } from '@/features/chat/rows';
import { photoFiles } from '@/platform/photo-files';
import { serverAddress } from '@/platform/server-address';
import type { Parent } from './parents';

/** The app's real outbox, threads and socket, with one chat open, on a network that misbehaves. */
export function flakyPhone(parent: Parent, conversationId: string) {
  const disk = new Map<string, string>();
  const typed: string[] = [];
  const faults = { lostRequests: 0, lostAnswers: 0, lostFrames: 0, diskFull: false };

  const api = createClient({
    baseUrl: serverAddress,
    getToken: () => parent.token,
    backoffMs: 1,
    async fetch(request) {
      if (faults.lostRequests > 0 && faults.lostRequests--) throw new Error('lost request');
      const answer = await fetch(request);
      if (faults.lostAnswers > 0 && faults.lostAnswers--) throw new Error('lost answer');
      return answer;
    },
  });

  function launch() {
    let alive = true;
    let connection: WebSocket | undefined;
    const contents: ChatContents = { pending: [], messages: {} };
    const chats = openChats({
      api,
      myId: parent.id,
      storage: {
        read: (name) => disk.get(name) ?? null,
        async write(name, value) {
          if (faults.diskFull) throw new Error('disk full');
          if (alive) disk.set(name, value);
        },
        watch: () => undefined,
        close: () => undefined,
      },
      files: photoFiles(parent.id),
      onChange: (change) => Object.assign(contents, change),
      retryDelayMs: () => 5,
    });
    const socket = new RealtimeSocket({
      token: parent.token,
      open: () => (connection = new WebSocket(serverAddress.replace('http', 'ws') + realtime.path)),
      onFrame: (frame) => (faults.lostFrames > 0 ? faults.lostFrames-- : chats.handle(frame)),
      onStale: () => chats.handle({ type: 'stale' }),
      onDropped: () => undefined,
      onSessionEnded: () => undefined,
    });
    chats.watch(conversationId);
    socket.wake();
    return {
      chats,
      contents,
      socket,
      dropSocket: () => connection?.close(),
      kill() {
        alive = false;
        socket.stop();
        chats.stop();
      },
    };
  }

  let app = launch();
  return {
    faults,
    typed,
    app: () => app,
    restart() {
      app.kill();
      app = launch();
    },
    async type(body = `${parent.profile.display_name} ${typed.length + 1}`) {
      const created_at = new Date().toISOString();
      const id = crypto.randomUUID();
      await app.chats.outbox.add({ id, conversation_id: conversationId, body, created_at });
      typed.push(body);
    },
    /** The bubbles that the screen would draw. */
    bubbles() {
      const { messages, pending } = app.contents;
      const reader = { id: parent.id, otherName: 'The other parent' };
      const rows = chatRows(messages[conversationId] ?? [], pending, reader);
      return rows.filter((row) => row.type === 'bubble');
    },
  };
}
