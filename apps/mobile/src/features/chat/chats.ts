import type { Client } from '@hand-me-down/contract';
import type { LiveEvent, Session } from '@/core';
import { Outbox, type OutboxFiles, type PendingMessage } from './outbox';
import { Threads, type ThreadMap } from './threads';

export interface ChatContents {
  pending: PendingMessage[];
  messages: ThreadMap;
}

interface ChatsOptions {
  api: Client;
  storage: Session['storage'];
  files: OutboxFiles;
  onChange: (contents: Partial<ChatContents>) => void;
  retryDelayMs: (failures: number) => number;
}

export interface Chats {
  outbox: Outbox;
  threads: Threads;
  /** Keeps a chat's read marks and missed messages coming, for as long as it is on screen. */
  watch: (conversationId: string) => () => void;
  handle: (event: LiveEvent) => void;
  stop: () => void;
}

/** News can go stale at every poll, and a sweep costs one call for each saved chat. */
const SWEEP_EVERY_MS = 5 * 60_000;

/** One parent's outbox and threads, joined to each other, to the disk and to the server's events. */
export function openChats({ api, storage, files, onChange, retryDelayMs }: ChatsOptions): Chats {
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
    onSent: (message) => threads.receive(message),
    retryDelayMs,
  });
  storage.watch('outbox', (saved) => outbox.adopt(JSON.parse(saved) as PendingMessage[]));
  outbox.flush();

  let sweep: ReturnType<typeof setTimeout> | undefined;
  let nextSweepAt = 0;
  function sweepSoon(): void {
    sweep ??= setTimeout(
      () => {
        sweep = undefined;
        nextSweepAt = Date.now() + SWEEP_EVERY_MS;
        void threads.catchUpSaved();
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
      return () => void watched.splice(watched.indexOf(id), 1);
    },
    handle(event) {
      if (event.type === 'message') threads.receive(event.message);
      if (event.type === 'conversation' && watched.includes(event.conversation_id)) {
        threads.catchUpQuietly(event.conversation_id);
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
