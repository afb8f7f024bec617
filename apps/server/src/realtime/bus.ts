import type { Logger } from 'pino';

/** What a committed command tells the rest of the server. Events carry only ids. */
export type Event =
  | { type: 'message'; messageId: string; notify: boolean }
  | { type: 'conversation'; conversationId: string }
  | { type: 'notice'; noticeId: string }
  | { type: 'sessions-ended'; sessionIds: string[] };

type Listener = (event: Event) => Promise<void>;

export interface EventBus {
  /** Returns at once: no listener can delay or fail the write behind an event. */
  publish: (events: Event[]) => void;
  subscribe: (listener: Listener) => void;
  /** Resolves once listeners have finished with everything published so far. */
  settled: () => Promise<void>;
}

export function createEventBus(log: Logger): EventBus {
  const listeners: Listener[] = [];
  const running = new Set<Promise<void>>();

  // One command's events reach a listener in order, so its messages arrive in order too.
  async function deliver(listener: Listener, events: Event[]): Promise<void> {
    for (const event of events) {
      try {
        await listener(event);
      } catch (err) {
        log.error({ err, event: event.type }, 'An event could not be delivered');
      }
    }
  }

  return {
    publish(events) {
      for (const listener of listeners) {
        const delivery = deliver(listener, events).finally(() => running.delete(delivery));
        running.add(delivery);
      }
    },
    subscribe: (listener) => listeners.push(listener),
    async settled() {
      await Promise.all(running);
    },
  };
}
