import type { Socket } from 'node:net';
import { realtime, type ServerFrame } from '@hand-me-down/contract';
import type { WebSocket } from '@fastify/websocket';

/** This process's signed-in sockets. */
export interface SocketHub {
  add: (socket: WebSocket, wire: Socket, userId: string, sessionId: string) => void;
  has: (userId: string) => boolean;
  send: (userId: string, frame: ServerFrame) => void;
  sessionIds: () => string[];
  closeSessions: (sessionIds: string[]) => void;
}

/** An app this far behind has stopped reading. It catches up over HTTP when it reconnects. */
const MAX_BACKLOG_BYTES = 1024 * 1024;

const MAX_SOCKETS_PER_PARENT = 50;

export function sendFrame(socket: WebSocket, frame: ServerFrame): void {
  if (socket.bufferedAmount > MAX_BACKLOG_BYTES) socket.terminate();
  else socket.send(JSON.stringify(frame));
}

export function closeAsSignedOut(socket: WebSocket): void {
  socket.close(realtime.sessionEndedCode, 'Please sign in again');
}

function keepWhileOpen(index: Map<string, Set<WebSocket>>, key: string, socket: WebSocket): void {
  const sockets = index.get(key) ?? new Set();
  index.set(key, sockets.add(socket));
  socket.once('close', () => {
    sockets.delete(socket);
    if (sockets.size === 0) index.delete(key);
  });
}

export function createSocketHub(): SocketHub {
  const byUser = new Map<string, Set<WebSocket>>();
  const bySession = new Map<string, Set<WebSocket>>();
  const wires = new WeakMap<WebSocket, Socket>();

  /** Frames sent in the same tick leave in one write. */
  function sendTogether(socket: WebSocket, frame: ServerFrame): void {
    const wire = wires.get(socket);
    wire?.cork();
    sendFrame(socket, frame);
    process.nextTick(() => wire?.uncork());
  }

  return {
    add(socket, wire, userId, sessionId) {
      wires.set(socket, wire);
      const [oldest, ...rest] = byUser.get(userId) ?? [];
      if (rest.length + 1 >= MAX_SOCKETS_PER_PARENT) oldest?.terminate();
      keepWhileOpen(byUser, userId, socket);
      keepWhileOpen(bySession, sessionId, socket);
    },
    send: (userId, frame) => byUser.get(userId)?.forEach((socket) => sendTogether(socket, frame)),
    has: (userId) => byUser.has(userId),
    sessionIds: () => [...bySession.keys()],
    closeSessions(sessionIds) {
      for (const id of sessionIds) bySession.get(id)?.forEach(closeAsSignedOut);
    },
  };
}
