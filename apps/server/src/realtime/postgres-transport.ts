import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';
import { createTurns } from '../db/turns';
import { gather } from '../jobs/gather';
import type { Event, OpenTransport } from './bus';
import { toPayloads } from './payloads';

const APPLICATION = 'hand-me-down events';
const EVENTS = 'hand_me_down_events';
const GOODBYES = 'hand_me_down_goodbyes';
const NOTIFY = {
  name: 'notify',
  text: `SELECT pg_notify('${EVENTS}', payload) FROM unnest($1::text[]) AS payload`,
};
const ROLL_CALL = {
  name: 'roll call',
  text: `SELECT pid FROM pg_stat_get_activity(NULL) WHERE pid = ANY($1)`,
};
const ROLL_CALL_EVERY_MS = 1000;
const ANSWER_WITHIN_MS = 10_000;
const RECONNECT_AFTER_MS = 500;

const GAP: Event[] = [{ type: 'gap' }];

/** One connection to the database, on which an instance both announces and listens. */
interface Line {
  announce: (payloads: string[]) => Promise<void>;
  /** Reports a gap for any instance that has gone without a goodbye. */
  callRoll: () => Promise<void>;
  ended: AbortSignal;
  close: (orderly: boolean) => Promise<void>;
}

async function openLine(
  connectionString: string,
  arrive: (events: Event[]) => void,
): Promise<Line> {
  const client = new pg.Client({
    connectionString,
    application_name: APPLICATION,
    connectionTimeoutMillis: ANSWER_WITHIN_MS,
    query_timeout: ANSWER_WITHIN_MS,
  });
  const ended = new AbortController();
  client.on('error', () => undefined).once('end', () => ended.abort());
  await client.connect();

  const { rows } = await client.query<{ pid: number; own: boolean }>(
    `SELECT pid, pid = pg_backend_pid() AS own FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = $1`,
    [APPLICATION],
  );
  const ownPid = rows.find(({ own }) => own)?.pid;
  const others = new Set(rows.filter(({ own }) => !own).map(({ pid }) => pid));
  client.on('notification', ({ processId, channel, payload = '' }) => {
    if (processId === ownPid) return;
    if (channel === GOODBYES) others.delete(processId);
    else {
      others.add(processId);
      arrive(JSON.parse(payload) as Event[]);
    }
  });
  await client.query(`LISTEN ${EVENTS}; LISTEN ${GOODBYES}; NOTIFY ${EVENTS}, '[]'`);

  return {
    async announce(payloads) {
      await client.query(NOTIFY, [payloads]);
    },
    async callRoll() {
      const expected = [...others];
      const present = await client.query<{ pid: number }>(ROLL_CALL, [expected]);
      const gone = expected.filter((pid) => !present.rows.some((row) => row.pid === pid));
      if (gone.filter((pid) => others.delete(pid)).length > 0) arrive(GAP);
    },
    ended: ended.signal,
    async close(orderly) {
      if (orderly) await client.query(`NOTIFY ${GOODBYES}`).catch(() => undefined);
      await client.end();
    },
  };
}

/**
 * LISTEN and NOTIFY. Events are announced after their commit, in batches: a NOTIFY inside the
 * transaction would make all commits wait for the disk one at a time. An instance can therefore die
 * with events unannounced, so the others notice its going and have their apps catch up.
 */
export function throughPostgres(connectionString: string, log: Logger): OpenTransport {
  return async (arrive) => {
    const stopping = new AbortController();
    const inTurn = createTurns();
    let line: Line | undefined;

    /** Any failure drops the line, and reconnecting then makes up for what was lost. */
    const onLine = (use: (open: Line) => Promise<void>): Promise<void> =>
      inTurn('line', async () => {
        const open = line;
        if (open) await use(open).catch(() => open.close(false));
      });

    const lineIsFree = (): Promise<void> => inTurn('line', () => Promise.resolve());
    const announce = gather<Event[]>(lineIsFree, (batch) =>
      onLine((open) => open.announce(toPayloads(batch.flat()))),
    );
    const callRoll = (): Promise<void> => onLine((open) => open.callRoll());

    /** Returns when the line has ended, or this instance is stopping. */
    async function hold(open: Line): Promise<void> {
      const signal = AbortSignal.any([open.ended, stopping.signal]);
      while (!signal.aborted)
        await sleep(ROLL_CALL_EVERY_MS, undefined, { signal }).then(callRoll, () => undefined);
      await inTurn('line', () => open.close(stopping.signal.aborted));
      line = undefined;
    }

    async function keepOpen(first: Line): Promise<void> {
      await hold(first);
      while (!stopping.signal.aborted) {
        await sleep(RECONNECT_AFTER_MS);
        line = await openLine(connectionString, arrive).catch(() => undefined);
        if (!line) continue;
        log.warn('Listening for events again, after losing the database connection');
        // Meanwhile this instance has neither heard the others nor been heard.
        arrive(GAP);
        void announce(GAP);
        await hold(line);
      }
    }

    line = await openLine(connectionString, arrive);
    const kept = keepOpen(line);
    return {
      publish(events) {
        arrive(events);
        return announce(events);
      },
      // Postgres sends a connection its waiting notifications before it answers a query.
      flush: callRoll,
      isConnected: () => line !== undefined,
      stop() {
        stopping.abort();
        return kept;
      },
    };
  };
}
