import { limits, Refusal, unsent, type Client, type Message } from '@hand-me-down/contract';

/** Each chat's messages in rising `seq`, by conversation id. */
export type ThreadMap = Partial<Record<string, Message[]>>;

interface ThreadsOptions {
  api: Pick<Client, 'listMessages' | 'listConversations'>;
  saved: ThreadMap;
  save: (threads: ThreadMap) => void;
  onChange: (threads: ThreadMap) => void;
  retryDelayMs: (failures: number) => number;
}

/** How many chats can be read offline. */
export const SAVED_CHATS = 15;

/** The last `seq` before the first hole. `seq` has no gaps, so a hole is a missed message. */
export function unbrokenThrough(messages: Message[]): number {
  const edge = messages.find((message, index) => messages[index + 1]?.seq !== message.seq + 1);
  return edge?.seq ?? 0;
}

function hasHole(messages: Message[]): boolean {
  return unbrokenThrough(messages) < (messages.at(-1)?.seq ?? 0);
}

/** Keeps the old object where nothing changed, so that its row is not drawn again. */
function latestOf(held: Message | undefined, arrived: Message): Message {
  if (!held) return arrived;
  // A copy that was already on its way must not bring a removed message back.
  if (held.kind === 'unsent') return held;
  const read_at = held.read_at ?? arrived.read_at;
  const same =
    held.read_at === read_at && held.sender_id === arrived.sender_id && held.kind === arrived.kind;
  return same ? held : { ...arrived, read_at };
}

const lastPage = (messages: Message[] = []): Message[] => messages.slice(-limits.messagePage);

function areSame(these: Message[], those: Message[]): boolean {
  return these.length === those.length && these.every((one, index) => one === those[index]);
}

function mostRecent(threads: ThreadMap): ThreadMap {
  const lastAt = (messages?: Message[]): string => messages?.at(-1)?.created_at ?? '';
  return Object.fromEntries(
    Object.entries(threads)
      .sort(([, a], [, b]) => (lastAt(a) < lastAt(b) ? 1 : -1))
      .slice(0, SAVED_CHATS)
      .map(([id, messages]) => [id, lastPage(messages)]),
  );
}

/** The messages that this device holds. They may arrive twice, late or in any order. */
export class Threads {
  private threads: ThreadMap;
  private readonly running = new Map<string, Promise<void>>();
  private readonly queued = new Map<string, Promise<void>>();
  private readonly retries = new Map<string, ReturnType<typeof setTimeout>>();
  private stopped = false;

  constructor(private readonly options: ThreadsOptions) {
    this.threads = options.saved;
    options.onChange(this.threads);
  }

  messages(conversationId: string): Message[] {
    return this.threads[conversationId] ?? [];
  }

  /** Takes one message, and fetches any that it shows to be missing. */
  receive(message: Message): void {
    const id = message.conversation_id;
    const lacksHistory = this.messages(id).length === 0 && message.seq > 1;
    this.merge(id, [message]);
    // A fetch that is under way goes on until no hole is left.
    if (this.running.has(id)) return;
    if (lacksHistory || hasHole(this.messages(id))) this.catchUpQuietly(id);
  }

  /** One parent has read what the other sent, as far as `seq`. */
  markRead(id: string, readerId: string, seq: number): void {
    const held = this.messages(id);
    const read_at = new Date().toISOString();
    const read = held.filter((one) => one.seq <= seq && one.sender_id !== readerId && !one.read_at);
    this.merge(
      id,
      read.map((message) => ({ ...message, read_at })),
    );
    // The mark has overtaken its message.
    if (seq > (held.at(-1)?.seq ?? seq)) this.catchUpQuietly(id);
  }

  /** Keeps only a chat's latest page. */
  dropOlder(id: string): void {
    const held = this.messages(id);
    if (held.length > limits.messagePage) this.hold(id, lastPage(held));
  }

  /** A fetch already under way may predate the caller's news, so one more follows it. */
  catchUp(conversationId: string): Promise<void> {
    const running = this.running.get(conversationId);
    if (!running) {
      const run = this.fetchMissing(conversationId).finally(() => {
        this.running.delete(conversationId);
      });
      this.running.set(conversationId, run);
      return run;
    }
    const next = (): Promise<void> => {
      this.queued.delete(conversationId);
      return this.catchUp(conversationId);
    };
    const queued = this.queued.get(conversationId) ?? running.then(next, next);
    this.queued.set(conversationId, queued);
    return queued;
  }

  /** Keeps trying while the server is away: with the socket up, nothing else would fetch again. */
  catchUpQuietly(conversationId: string, failures = 0): void {
    this.catchUp(conversationId).catch((failure: unknown) => {
      if (this.stopped || (failure instanceof Refusal && failure.status < 500)) return;
      const retry = (): void => this.catchUpQuietly(conversationId, failures + 1);
      clearTimeout(this.retries.get(conversationId));
      this.retries.set(conversationId, setTimeout(retry, this.options.retryDelayMs(failures)));
    });
  }

  /** Drops removed messages from the saved chats: in turn, so as not to hold up the screen. */
  async dropRemoved(): Promise<void> {
    const saved = Object.keys(mostRecent(this.threads));
    if (saved.length === 0) return;
    const { items, next_cursor } = await this.options.api.listConversations({
      query: { filter: 'with_unsent' },
    });
    // Beyond one page of such chats, any saved one may be among them.
    const affected = saved.filter((id) => next_cursor ?? items.some((chat) => chat.id === id));
    for (const id of affected) await this.catchUp(id).catch(() => undefined);
  }

  async loadOlder(conversationId: string): Promise<void> {
    const oldest = this.messages(conversationId)[0];
    // A chat opens with only its last message, while its latest page is already on its way.
    await this.running.get(conversationId);
    if (oldest?.seq !== this.messages(conversationId)[0]?.seq) return;
    if (oldest && oldest.seq > 1) await this.fetchPage(conversationId, { before_seq: oldest.seq });
  }

  stop(): void {
    this.stopped = true;
    this.retries.forEach((timer) => clearTimeout(timer));
  }

  /** The latest page brings read marks as well as news. Then any hole behind it is filled. */
  private async fetchMissing(id: string): Promise<void> {
    let count = await this.fetchPage(id, {});
    while (count > 0 && hasHole(this.messages(id))) {
      count = await this.fetchPage(id, { after_seq: unbrokenThrough(this.messages(id)) });
    }
  }

  private async fetchPage(
    id: string,
    query: { after_seq?: number; before_seq?: number },
  ): Promise<number> {
    if (this.stopped) return 0;
    const { items, unsent_seqs } = await this.options.api.listMessages({ params: { id }, query });
    const removed = this.messages(id).filter(({ seq }) => unsent_seqs.includes(seq));
    this.merge(id, [...items, ...removed.map((message) => ({ ...message, ...unsent }))]);
    return items.length;
  }

  private merge(conversationId: string, arrived: Message[]): void {
    const held = this.messages(conversationId);
    const bySeq = new Map(held.map((message) => [message.seq, message]));
    arrived.forEach((message) => bySeq.set(message.seq, latestOf(bySeq.get(message.seq), message)));
    const merged = [...bySeq.values()].sort((a, b) => a.seq - b.seq);
    if (!areSame(merged, held)) this.hold(conversationId, merged);
  }

  private hold(conversationId: string, messages: Message[]): void {
    if (this.stopped) return;
    const before = this.messages(conversationId);
    this.threads = { ...this.threads, [conversationId]: messages };
    this.options.onChange(this.threads);
    if (!areSame(lastPage(before), lastPage(messages))) this.options.save(mostRecent(this.threads));
  }
}
