import type { Client, Message } from '@hand-me-down/contract';
import type { LiveEvent, Session } from '@/core';
import { Outbox, type OutboxFiles, type PendingMessage } from './outbox';
import { Threads, type ThreadMap } from './threads';

export interface ChatContents {
  pending: PendingMessage[];
  messages: ThreadMap;
}

interface ChatsOptions {
  api: Client;
  myId: string;
  storage: Session['storage'];
  files: OutboxFiles;
  onChange: (contents: Partial<ChatContents>) => void;
  /** A message has just been sent, by either parent. It may be reported twice. */
  onMessage?: (message: Message) => void;
  /** This parent has read a chat as far as `seq`, here or on another device. */
  onRead?: (conversationId: string, seq: number) => void;
  retryDelayMs: (failures: number) => number;
}

export interface Chats {
  outbox: Outbox;
  threads: Threads;
  /** Keeps a chat's missed messages coming while it is open, and then lets its history go. */
  watch: (conversationId: string) => () => void;
  markRead: (conversationId: string, seq: number) => Promise<void>;
  handle: (event: LiveEvent) => void;
  stop: () => void;
}

/** News can go stale at every poll, and a sweep fetches each saved chat that has had a removal. */
const SWEEP_EVERY_MS = 5 * 60_000;

/** One parent's outbox and threads, joined to each other, to the disk and to the server's events. */
export function openChats(options: ChatsOptions): Chats {
  const { api, myId, storage, files, onChange, onMessage, onRead, retryDelayMs } = options;
  const watched: string[] = [];
  const threads = new Threads({
    api,
    saved: JSON.parse(storage.read('threads') ?? '{}') as ThreadMap,
    // Only a copy: the server has these messages too.
    save: (saved) => void storage.write('threads', JSON.stringify(saved)).catch(() => undefined),
    onChange: (messages) => onChange({ messages }),
    retryDelayMs,
  });
  const outbox = new Outbox({
    api,
    files,
    saved: JSON.parse(storage.read('outbox') ?? '[]') as PendingMessage[],
    save: (pending) => storage.write('outbox', JSON.stringify(pending)),
    onChange: (pending) => onChange({ pending }),
    onSent: receive,
    retryDelayMs,
  });
  storage.watch('outbox', (saved) => outbox.adopt(JSON.parse(saved) as PendingMessage[]));
  outbox.flush();

  function receive(message: Message): void {
    threads.receive(message);
    onMessage?.(message);
  }

  /** How far this device has reported reading each chat, so that the echo of it is ignored. */
  const reported = new Map<string, number>();
  function noteRead(id: string, readerId: string, seq: number): void {
    threads.markRead(id, readerId, seq);
    if (readerId === myId) onRead?.(id, seq);
  }

  let sweep: ReturnType<typeof setTimeout> | undefined;
  let nextSweepAt = 0;
  function sweepSoon(): void {
    sweep ??= setTimeout(
      () => {
        sweep = undefined;
        nextSweepAt = Date.now() + SWEEP_EVERY_MS;
        // After a failure, the next reconnection sweeps at once.
        threads.dropRemoved().catch(() => (nextSweepAt = 0));
      },
      Math.max(0, nextSweepAt - Date.now()),
    );
  }

  return {
    outbox,
    threads,
    watch(id) {
      watched.push(id);
      threads.catchUpQuietly(id);
      return () => {
        watched.splice(watched.indexOf(id), 1);
        if (!watched.includes(id)) threads.dropOlder(id);
      };
    },
    async markRead(id, seq) {
      reported.set(id, seq);
      await api.markRead({ params: { id }, body: { seq } }).catch((failure: unknown) => {
        reported.delete(id);
        throw failure;
      });
      noteRead(id, myId, seq);
    },
    handle(event) {
      if (event.type === 'message') receive(event.message);
      if (event.type === 'conversation' && event.change === 'read') {
        const { conversation_id: id, reader_id, seq } = event;
        const isEcho = reader_id === myId && seq === reported.get(id);
        if (!isEcho) noteRead(id, reader_id, seq);
      }
      if (event.type === 'stale') {
        outbox.flush();
        watched.forEach((id) => threads.catchUpQuietly(id));
        sweepSoon();
      }
    },
    stop() {
      clearTimeout(sweep);
      outbox.stop();
      threads.stop();
    },
  };
}
