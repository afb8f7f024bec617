import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { gunzipSync } from 'node:zlib';

export interface Push {
  to: string;
  title: string;
  body: string;
  data: { link: string };
  priority: string;
}

const dead = {
  status: 'error',
  message: 'Not registered',
  details: { error: 'DeviceNotRegistered' },
};

/** Expo's push service on loopback, with its documented limits. */
export async function startExpoStandIn() {
  const state = {
    /** The messages of each accepted call. */
    calls: [] as Push[][],
    /** Calls that broke a limit. */
    breaches: [] as string[],
    /** How the next calls fail, in turn: with a status, or by never answering. */
    failures: [] as (number | 'hang')[],
    deadAtOnce: new Set<string>(),
    deadInReceipt: new Set<string>(),
  };
  const tickets = new Map<string, string>();
  let sentAt: number[] = [];

  function send(messages: Push[]): [number, object] {
    sentAt = sentAt.filter((time) => time > Date.now() - 1000);
    const breach =
      (messages.length > 100 && 'PUSH_TOO_MANY_NOTIFICATIONS') ||
      (messages.some((message) => Buffer.byteLength(JSON.stringify(message)) > 4096) &&
        'MessageTooBig') ||
      (messages.some(({ to }) => !/^Expo(nent)?PushToken\[.+\]$/.test(to)) && 'VALIDATION_ERROR') ||
      (sentAt.length + messages.length > 600 && 'TOO_MANY_REQUESTS');
    if (breach) {
      state.breaches.push(breach);
      return [
        breach === 'TOO_MANY_REQUESTS' ? 429 : 400,
        { errors: [{ code: breach, message: breach }] },
      ];
    }
    sentAt.push(...messages.map(() => Date.now()));
    state.calls.push(messages);
    const data = messages.map(({ to }) => {
      if (state.deadAtOnce.has(to)) return dead;
      const id = randomUUID();
      tickets.set(id, to);
      return { status: 'ok', id };
    });
    return [200, { data }];
  }

  function receipts({ ids }: { ids: string[] }): [number, object] {
    if (ids.length > 1000)
      return [400, { errors: [{ code: 'PUSH_TOO_MANY_RECEIPTS', message: '' }] }];
    const outcome = (id: string) =>
      state.deadInReceipt.has(tickets.get(id) ?? '') ? dead : { status: 'ok' };
    return [200, { data: Object.fromEntries(ids.map((id) => [id, outcome(id)])) }];
  }

  const server = createServer(async (request, response) => {
    const raw = await request.toArray().then(Buffer.concat, () => undefined);
    const failure = state.failures.shift();
    if (!raw || failure === 'hang') return;
    const body = JSON.parse(
      String(request.headers['content-encoding'] === 'gzip' ? gunzipSync(raw) : raw),
    );
    const route = { '/--/api/v2/push/send': send, '/--/api/v2/push/getReceipts': receipts }[
      request.url ?? ''
    ];
    const [status, answer] = failure || !route ? [failure ?? 404, {}] : route(body);
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(answer));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    ...state,
    settings: {
      EXPO_PUSH: 'on',
      EXPO_PUSH_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    },
    pushesTo: (token: string) => state.calls.flat().filter(({ to }) => to === token),
    stop: () => server.close().closeAllConnections(),
  };
}
