import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createClient, realtime, type Body, type ServerFrame } from '@hand-me-down/contract';
import sharp from 'sharp';
import { vi } from 'vitest';
import WebSocket from 'ws';

export const PASSWORD = 'purple wellies puddle';

export async function picture(colour = 'red', width = 64, height = 48) {
  const image = sharp({ create: { width, height, channels: 3, background: colour } });
  return { bytes: await image.jpeg().toBuffer(), type: 'image/jpeg' };
}

export const clientFor = (baseUrl: string, token?: string) =>
  createClient({ baseUrl, getToken: () => token, backoffMs: 1, timeoutMs: 30_000 });

export async function openSocket(baseUrl: string) {
  const socket = new WebSocket(baseUrl.replace('http', 'ws') + realtime.path);
  const frames: ServerFrame[] = [];
  socket.on('message', (data) => frames.push(JSON.parse(String(data))));
  const closed = once(socket, 'close').then(([code]) => code as number);
  await once(socket, 'open');

  const ofType = <T extends ServerFrame['type']>(type: T) =>
    frames.filter((frame): frame is Extract<ServerFrame, { type: T }> => frame.type === type);
  return {
    socket,
    frames,
    closed,
    ofType,
    /** Resolves once every frame that the server sent before now has arrived. */
    async flush() {
      const before = ofType('pong').length;
      socket.send(JSON.stringify({ type: 'ping' }));
      await vi.waitUntil(() => ofType('pong').length > before, { timeout: 10_000, interval: 5 });
    },
  };
}

/** Signs up a parent, and gives the things that tests have them do. */
export async function signUpParent(baseUrl: string, name = 'Sam', district: string | null = 'LS6') {
  const email = `${randomUUID()}@example.com`;
  const { token, profile } = await clientFor(baseUrl).signUp({
    body: { display_name: name, email, password: PASSWORD },
  });
  const api = clientFor(baseUrl, token);
  if (district) await api.updateMe({ body: { district_code: district } });

  return parentAt(baseUrl, { id: profile.id, email, token });
}

/** A signed-in parent, calling the server at `baseUrl`. */
export function parentAt(
  baseUrl: string,
  { id, email, token }: Record<'id' | 'email' | 'token', string>,
) {
  const api = clientFor(baseUrl, token);
  const upload = async (id: string, n = 1, colour?: string) =>
    (await api.uploadItemPhoto({ params: { id, n }, picture: await picture(colour) })).path;

  return {
    id,
    email,
    token,
    api,
    upload,
    async list(title = 'Red scooter', details: Partial<Body<'publishItem'>> = {}) {
      const id = randomUUID();
      return api.publishItem({ body: { id, title, photo_paths: [await upload(id)], ...details } });
    },
    request: (item: { id: string }, message?: string) =>
      api.requestItem({ params: { id: item.id }, body: { message } }),
    say: (chat: { conversation_id: string }, body: string, id: string = randomUUID()) =>
      api.sendMessage({ params: { id: chat.conversation_id }, body: { id, body } }),
    chat: (chat: { conversation_id: string }) =>
      api.getConversation({ params: { id: chat.conversation_id } }),
    messages: async (chat: { conversation_id: string }) =>
      (await api.listMessages({ params: { id: chat.conversation_id } })).items,
    async connect() {
      const connection = await openSocket(baseUrl);
      connection.socket.send(JSON.stringify({ type: 'auth', token }));
      await vi.waitUntil(() => connection.frames.length > 0, { timeout: 10_000, interval: 5 });
      return connection;
    },
  };
}

export type TestParent = Awaited<ReturnType<typeof signUpParent>>;

/** The input of a call that takes only an id. */
export const byId = ({ id }: { id: string }) => ({ params: { id } });

/** Follows a list's cursor to its end. */
export async function allPages<T>(
  page: (cursor?: string) => Promise<{ items: T[]; next_cursor: string | null }>,
) {
  const all: T[] = [];
  for (let cursor: string | null | undefined; cursor !== null;) {
    const { items, next_cursor } = await page(cursor);
    all.push(...items);
    cursor = next_cursor;
  }
  return all;
}
