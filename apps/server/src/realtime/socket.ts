import type { Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import websocket, { type WebSocket } from '@fastify/websocket';
import { realtime, type ClientFrame } from '@hand-me-down/contract';
import type { FastifyInstance } from 'fastify';
import type { RawData } from 'ws';
import type { Context } from '../context';
import { endedAmong, findSession } from '../features/sessions';
import { networkOf } from '../http/rate-limits';
import { closeAsSignedOut, sendFrame } from './hub';

const MAX_FRAME_BYTES = 1024;
const AUTH_DEADLINE_MS = 10_000;
/** Sockets that have not signed in yet. */
const MAX_WAITING = 2000;
const MAX_WAITING_PER_NETWORK = 100;
/** Pinging every socket in one go would hold up messages. */
const PINGS_AT_ONCE = 10;
const BETWEEN_PINGS_MS = 5;
const SERVER_ERROR = 1011;
const RECONNECT = 1012;
const TRY_AGAIN_LATER = 1013;

function readFrame(data: RawData): ClientFrame | undefined {
  try {
    const frame = JSON.parse((data as Buffer).toString()) as { type?: unknown; token?: unknown };
    if (frame.type === 'ping') return { type: 'ping' };
    if (frame.type !== 'auth' || typeof frame.token !== 'string') return undefined;
    return { type: 'auth', token: frame.token };
  } catch {
    return undefined;
  }
}

async function admit(
  ctx: Context,
  socket: WebSocket,
  wire: Socket,
  firstFrame: RawData,
): Promise<boolean> {
  const frame = readFrame(firstFrame);
  const session = frame?.type === 'auth' ? await findSession(ctx, frame.token) : undefined;
  if (!session) closeAsSignedOut(socket);
  if (!session || socket.readyState !== socket.OPEN) return false;

  ctx.sockets.add(socket, wire, session.caller.id, session.caller.sessionId);
  socket.on('message', (data) => {
    if (readFrame(data)?.type === 'ping') sendFrame(socket, { type: 'pong' });
  });
  sendFrame(socket, { type: 'ready' });
  return true;
}

/** Drops sockets whose phone has vanished, and those whose session expired or was deleted in SQL. */
function startHeartbeat(app: FastifyInstance, ctx: Context): void {
  const silent = new WeakSet<WebSocket>();
  app.websocketServer.on('connection', (socket) => socket.on('pong', () => silent.delete(socket)));

  async function pingAll(): Promise<void> {
    let pinged = 0;
    for (const socket of app.websocketServer.clients) {
      if (silent.has(socket)) socket.terminate();
      else socket.ping();
      silent.add(socket);
      if (++pinged % PINGS_AT_ONCE === 0) await sleep(BETWEEN_PINGS_MS, undefined, { ref: false });
    }
  }

  const timer = setInterval(() => {
    void pingAll();
    endedAmong(ctx, ctx.sockets.sessionIds()).then(ctx.sockets.closeSessions, (err: unknown) =>
      ctx.log.error({ err }, 'Open sockets could not be checked against their sessions'),
    );
  }, realtime.heartbeatMs).unref();
  app.addHook('onClose', () => clearInterval(timer));
}

export async function serveSockets(app: FastifyInstance, ctx: Context): Promise<void> {
  await app.register(websocket, {
    options: { maxPayload: MAX_FRAME_BYTES },
    // A bad frame is the sender's fault, so it must not fill the log.
    errorHandler: (_, socket) => socket.close(),
  });
  startHeartbeat(app, ctx);

  const waiting = new Map<WebSocket, string>();
  app.get(realtime.path, { websocket: true }, (socket, request) => {
    const network = networkOf(request.ip);
    const neighbours = [...waiting.values()].filter((other) => other === network);
    if (waiting.size >= MAX_WAITING || neighbours.length >= MAX_WAITING_PER_NETWORK) {
      socket.close(TRY_AGAIN_LATER);
      return;
    }
    waiting.set(socket, network);
    const deadline = setTimeout(() => socket.terminate(), AUTH_DEADLINE_MS);
    const stopWaiting = (): void => {
      clearTimeout(deadline);
      waiting.delete(socket);
    };
    socket.once('close', stopWaiting);
    socket.once('message', (data) => {
      admit(ctx, socket, request.socket, data).then(
        (admitted) => {
          if (admitted) stopWaiting();
        },
        (err: unknown) => {
          ctx.log.error({ err }, 'A socket could not be signed in');
          socket.close(SERVER_ERROR);
        },
      );
    });
  });

  ctx.bus.subscribe((event) => {
    if (event.type === 'sessions-ended') ctx.sockets.closeSessions(event.sessionIds);
    // An app fetches whatever it has missed each time that it connects.
    if (event.type === 'gap')
      app.websocketServer.clients.forEach((socket) => socket.close(RECONNECT));
    return Promise.resolve();
  });
}
