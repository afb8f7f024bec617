import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';
import { runPrepared } from '../db/prepared';
import type { Event, OpenTransport } from './bus';

const CHANNEL = 'hand_me_down_events';
const NOTIFY = `SELECT pg_notify('${CHANNEL}', payload) FROM unnest((SELECT $1::text[])) AS payload`;
/** Postgres refuses a payload of 8,000 bytes. */
const MAX_PAYLOAD_BYTES = 7500;
const SESSIONS_PER_EVENT = 100;
const CHECK_EVERY_MS = 10_000;
const ANSWER_WITHIN_MS = 10_000;
const RECONNECT_AFTER_MS = 500;

function inPieces(event: Event): Event[] {
  if (event.type !== 'sessions-ended' || event.sessionIds.length <= SESSIONS_PER_EVENT)
    return [event];
  const { type, sessionIds } = event;
  return [
    { type, sessionIds: sessionIds.slice(0, SESSIONS_PER_EVENT) },
    ...inPieces({ type, sessionIds: sessionIds.slice(SESSIONS_PER_EVENT) }),
  ];
}

/** Events hold only ASCII, so characters are bytes. */
function toPayloads(events: Event[]): string[] {
  const payloads: string[] = [];
  for (const json of events.flatMap(inPieces).map((event) => JSON.stringify(event))) {
    const last = payloads.at(-1);
    if (last && last.length + json.length < MAX_PAYLOAD_BYTES)
      payloads[payloads.length - 1] = `${last},${json}`;
    else payloads.push(json);
  }
  return payloads.map((payload) => `[${payload}]`);
}

/**
 * LISTEN and NOTIFY. Notifying inside the transaction means that an event goes out exactly when its
 * write commits, even if this process dies a moment later.
 */
export function throughPostgres(connectionString: string, log: Logger): OpenTransport {
  return async (arrive) => {
    const ownChannel = `hand_me_down_${randomUUID().replaceAll('-', '')}`;
    const echoes = new EventEmitter();
    const stopping = new AbortController();
    let listening: pg.Client | undefined;

    async function listen(): Promise<pg.Client> {
      const client = new pg.Client({
        connectionString,
        application_name: 'hand-me-down events',
        connectionTimeoutMillis: ANSWER_WITHIN_MS,
        query_timeout: ANSWER_WITHIN_MS,
      });
      client.on('error', () => undefined);
      client.on('notification', ({ channel, payload = '' }) => {
        if (channel === ownChannel) echoes.emit(payload);
        else arrive(JSON.parse(payload) as Event[]);
      });
      await client.connect();
      await client.query(`LISTEN ${CHANNEL}; LISTEN ${ownChannel}`);
      return client;
    }

    /** Notifications arrive in commit order, so hearing our own means that all before it have come. */
    async function flush(): Promise<void> {
      if (!listening) throw new Error('Not listening for events');
      const token = randomUUID();
      await Promise.all([
        once(echoes, token, { signal: AbortSignal.timeout(ANSWER_WITHIN_MS) }),
        listening.query('SELECT pg_notify($1, $2)', [ownChannel, token]),
      ]);
    }

    /** Returns when the connection ends or stops answering. */
    async function watch(client: pg.Client): Promise<void> {
      listening = client;
      const ended = new AbortController();
      client.once('end', () => ended.abort());
      const signal = AbortSignal.any([ended.signal, stopping.signal]);
      try {
        for (;;) await sleep(CHECK_EVERY_MS, undefined, { signal }).then(flush);
      } catch {
        listening = undefined;
        await client.end();
      }
    }

    async function keepListening(first: pg.Client): Promise<void> {
      await watch(first);
      while (!stopping.signal.aborted) {
        const client = await sleep(RECONNECT_AFTER_MS)
          .then(listen)
          .catch(() => undefined);
        if (!client) continue;
        log.warn('Listening for events again, after losing the database connection');
        // Postgres keeps nothing for an absent listener.
        arrive([{ type: 'gap' }]);
        await watch(client);
      }
    }

    const kept = keepListening(await listen());
    return {
      async send(db, events) {
        if (events.length > 0) await runPrepared(db, NOTIFY, [toPayloads(events)]);
        return () => undefined;
      },
      flush,
      isConnected: () => listening !== undefined,
      stop() {
        stopping.abort();
        return kept;
      },
    };
  };
}
