import { Refusal, type Client, type Message } from '@hand-me-down/contract';
import type { PhotoFiles } from '@/platform/photo-files';

export interface PendingMessage {
  id: string;
  conversation_id: string;
  body: string;
  /** Its bytes wait in a file named by its id. */
  isPhoto?: boolean;
  created_at: string;
  /** Why the server will not take it. It then waits for the parent to retry or delete it. */
  refusal?: string;
}

export type OutboxFiles = Pick<PhotoFiles, 'read' | 'write' | 'remove'>;

interface OutboxOptions {
  api: Pick<Client, 'sendMessage' | 'sendPhoto'>;
  files: OutboxFiles;
  saved: PendingMessage[];
  save: (pending: PendingMessage[]) => Promise<void>;
  onChange: (pending: PendingMessage[]) => void;
  onSent: (message: Message) => void;
  retryDelayMs: (failures: number) => number;
}

/** A fault in the server may pass, but one message must not block its chat for ever. */
const SERVER_FAULT_RETRIES = 4;

function isFinal(failure: unknown, failures: number): failure is Refusal {
  if (!(failure instanceof Refusal)) return false;
  if (failure.code === 'internal') return failures >= SERVER_FAULT_RETRIES;
  return !['unauthenticated', 'too_fast', 'unavailable'].includes(failure.code);
}

/**
 * Messages on their way to the server. Each is on disk before it shows and until it is answered,
 * and the server takes an id only once, so neither a restart nor a retry loses or doubles one.
 * A chat sends one at a time, oldest first.
 */
export class Outbox {
  private pending: PendingMessage[];
  private writing: Promise<unknown> = Promise.resolve();
  private readonly draining = new Set<string>();
  private readonly sleepers = new Set<() => void>();
  private stopped = false;

  constructor(private readonly options: OutboxOptions) {
    this.pending = options.saved;
    options.onChange(this.pending);
  }

  /** Rejects if the message could not be saved, in which case it will not be sent. */
  async add(message: PendingMessage): Promise<void> {
    await this.change((pending) => [...pending.filter(({ id }) => id !== message.id), message]);
    void this.drain(message.conversation_id);
  }

  async addPhoto(message: Omit<PendingMessage, 'body'>, bytes: Uint8Array): Promise<void> {
    await this.options.files.write(message.id, bytes);
    await this.add({ ...message, body: 'Photo', isPhoto: true });
  }

  /** Joins the back of the queue, which is where it will appear in the chat. */
  retry({ refusal, ...message }: PendingMessage): Promise<void> {
    return this.add(message);
  }

  async remove({ id, isPhoto }: PendingMessage): Promise<void> {
    await this.change((pending) => pending.filter((one) => one.id !== id));
    if (isPhoto) await this.options.files.remove(id);
  }

  /** Takes the queue as another tab saved it. Both may then send a message, which is harmless. */
  adopt(pending: PendingMessage[]): void {
    this.pending = pending;
    this.options.onChange(pending);
    this.flush();
  }

  /** Sends whatever is waiting, without sitting out a delay. */
  flush(): void {
    this.sleepers.forEach((wake) => wake());
    this.pending.forEach((message) => void this.drain(message.conversation_id));
  }

  stop(): void {
    this.stopped = true;
    this.sleepers.forEach((wake) => wake());
  }

  private async drain(conversationId: string): Promise<void> {
    if (this.draining.has(conversationId)) return;
    this.draining.add(conversationId);
    let failures = 0;
    for (let next; (next = this.nextFor(conversationId));) {
      try {
        await this.send(next, failures);
        failures = 0;
      } catch {
        await this.sleep(this.options.retryDelayMs(failures++));
      }
    }
    this.draining.delete(conversationId);
  }

  private nextFor(conversationId: string): PendingMessage | undefined {
    if (this.stopped) return undefined;
    return this.pending.find((one) => one.conversation_id === conversationId && !one.refusal);
  }

  /** Rejects if the message should be tried again. */
  private async send(message: PendingMessage, failures: number): Promise<void> {
    const { id } = message;
    try {
      const sent = await this.post(message);
      if (!this.stopped) this.options.onSent(sent);
      await this.remove(message);
    } catch (failure) {
      if (!isFinal(failure, failures)) throw failure;
      const refused = { ...message, refusal: failure.message };
      await this.change((pending) => pending.map((one) => (one.id === id ? refused : one)));
    }
  }

  private async post({ id, body, isPhoto, conversation_id }: PendingMessage): Promise<Message> {
    const { api, files } = this.options;
    if (!isPhoto) return api.sendMessage({ params: { id: conversation_id }, body: { id, body } });
    const bytes = await files.read(id).catch(() => {
      throw new Refusal('not_found', 'This photo is no longer on this device');
    });
    const params = { id: conversation_id, message_id: id };
    return api.sendPhoto({ params, picture: { bytes, type: 'image/jpeg' } });
  }

  /** Changes are applied in turn, and each is saved before anything can see it. */
  private change(edit: (pending: PendingMessage[]) => PendingMessage[]): Promise<void> {
    const changed = this.writing.then(async () => {
      const pending = edit(this.pending);
      await this.options.save(pending);
      this.pending = pending;
      if (!this.stopped) this.options.onChange(pending);
    });
    this.writing = changed.catch(() => undefined);
    return changed;
  }

  private sleep(ms: number): Promise<void> {
    return new Promise((resolve) => {
      const wake = (): void => {
        clearTimeout(timer);
        this.sleepers.delete(wake);
        resolve();
      };
      const timer = setTimeout(wake, this.stopped ? 0 : ms);
      this.sleepers.add(wake);
    });
  }
}
