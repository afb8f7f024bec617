import type { Message } from '@hand-me-down/contract';
import type { Logger } from 'pino';
import { isOutage } from '../db/outage';

export type MessageAndItem = Message & { item_id: string };

/** What a committed command tells the rest of the service. Between instances, only ids travel. */
export type Event =
  | {
      type: 'message';
      messageId: string;
      notify: boolean;
      parents: string[];
      /** Saves the instance that wrote it from reading it back. */
      written?: MessageAndItem;
    }
  | { type: 'conversation'; conversationId: string; read?: { reader_id: string; seq: number } }
  | { type: 'notice'; noticeId: string; parents: string[] }
  | { type: 'sessions-ended'; sessionIds: string[] }
  /** Events may have been missed. */
  | { type: 'gap' };

export const idsOnly = (event: Event): Event =>
  event.type === 'message' ? { ...event, written: undefined } : event;

type Listener = (event: Event) => Promise<void>;

/** How events get from a transaction to every instance. */
export interface Transport {
  /** Called after the commit. It never fails. */
  publish: (events: Event[]) => Promise<void>;
  /** Resolves once everything committed so far has arrived here. */
  flush: () => Promise<void>;
  isConnected: () => boolean;
  stop: () => Promise<void>;
}

export type OpenTransport = (arrive: (events: Event[]) => void) => Promise<Transport>;

export interface EventBus extends Omit<Transport, 'flush'> {
  /** No listener can delay or fail the write behind an event. */
  subscribe: (listener: Listener) => void;
  /** Resolves once listeners have finished with everything committed so far. */
  settled: () => Promise<void>;
}

/** For the embedded database, which has only ever one instance. */
export const inProcess: OpenTransport = (arrive) =>
  Promise.resolve({
    publish(events) {
      arrive(events);
      return Promise.resolve();
    },
    flush: () => Promise.resolve(),
    isConnected: () => true,
    stop: () => Promise.resolve(),
  });

export async function createEventBus(open: OpenTransport, log: Logger): Promise<EventBus> {
  const listeners: Listener[] = [];
  const running = new Set<Promise<void>>();

  // One command's events reach a listener in order, so its messages arrive in order too.
  async function deliver(listener: Listener, events: Event[]): Promise<void> {
    for (const event of events) {
      try {
        await listener(event);
      } catch (err) {
        log.error({ err, event: event.type }, 'An event could not be delivered');
        // Apps that missed a hint must fetch.
        if (event.type !== 'gap' && isOutage(err)) arrive([{ type: 'gap' }]);
      }
    }
  }

  function arrive(events: Event[]): void {
    for (const listener of listeners) {
      const delivery = deliver(listener, events).finally(() => running.delete(delivery));
      running.add(delivery);
    }
  }

  const transport = await open(arrive);
  return {
    publish: transport.publish,
    isConnected: transport.isConnected,
    subscribe: (listener) => listeners.push(listener),
    async settled() {
      await transport.flush();
      await Promise.all(running);
    },
    async stop() {
      await transport.stop();
      await Promise.all(running);
    },
  };
}
