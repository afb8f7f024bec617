import type { Message } from './models/conversation';
import type { NoticeKind } from './models/notice';
import type { MessageKind } from './rules/messages';

export const realtime = {
  path: '/realtime',
  /** React Native's WebSocket cannot see ping frames, so the app sends its own this often. */
  heartbeatMs: 25_000,
  /** How often the app fetches while the socket is down. */
  pollMs: 15_000,
  /** The close code for a token that is wrong or whose session has ended. */
  sessionEndedCode: 4401,
} as const;

export interface AppNotification {
  /** The id of the message or notice that caused it. */
  id: string;
  kind: MessageKind | NoticeKind;
  /** The app's route that a tap opens. */
  link: string;
  /** Null for a notice. */
  conversation_id: string | null;
  item_id: string | null;
  title: string;
  /** Never a message's own text, which a locked screen would show. */
  body: string;
}

export type ClientFrame = { type: 'auth'; token: string } | { type: 'ping' };

/** What changed about a chat. Only `state` (its request, item, pickup or parents) needs a fetch. */
export type ChatChange =
  | { change: 'state' }
  /** A parent wrote, and the `message` frame before this one holds it all. */
  | { change: 'message' }
  | { change: 'read'; reader_id: string; seq: number };

/** Frames are hints and HTTP is the truth: fetch after every `ready`. */
export type ServerFrame =
  | { type: 'ready' }
  | { type: 'pong' }
  | { type: 'message'; message: Message }
  | ({ type: 'conversation'; conversation_id: string; item_id: string } & ChatChange)
  | ({ type: 'notification' } & AppNotification);
