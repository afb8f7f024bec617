import {
  describeMessage,
  isSystemKind,
  type Message,
  type MessageKind,
} from '@hand-me-down/contract';
import { dayLabel } from './dates';
import type { PendingMessage } from './outbox';

export type Delivery = 'waiting' | 'refused' | 'sent' | 'read';

export interface BubbleRow {
  type: 'bubble';
  id: string;
  conversationId: string;
  kind: MessageKind;
  text: string;
  createdAt: string;
  /** Null for the other parent's messages. */
  delivery: Delivery | null;
  pending?: PendingMessage;
}

/** A day's heading, or a step of the hand-over. */
interface NoteRow {
  type: 'day' | 'event';
  id: string;
  kind?: MessageKind;
  text: string;
}

export type ChatRow = BubbleRow | NoteRow;

interface Reader {
  id: string;
  otherName: string;
}

/** The chat as it is drawn: what the server has, in its order, then what has yet to reach it. */
export function chatRows(
  messages: Message[],
  pending: PendingMessage[],
  reader: Reader,
): ChatRow[] {
  const rows: ChatRow[] = [];
  const days = new Set<string>();
  const add = (row: ChatRow, createdAt: string): void => {
    // This runs for every message held, so only a new day is put into words.
    const day = new Date(createdAt).toDateString();
    if (!days.has(day)) rows.push({ type: 'day', id: day, text: dayLabel(createdAt) });
    days.add(day);
    rows.push(row);
  };

  // Reading one message reads all before it, which this device may not have fetched again.
  const readThrough = messages.findLast((m) => m.sender_id === reader.id && m.read_at)?.seq ?? 0;
  for (const message of messages) {
    const {
      id,
      conversation_id: conversationId,
      kind,
      seq,
      sender_id,
      created_at: createdAt,
    } = message;
    const text = describeMessage(message, reader);
    const mine = seq <= readThrough ? 'read' : 'sent';
    const delivery = sender_id === reader.id ? mine : null;
    add(
      isSystemKind(kind)
        ? { type: 'event', id, kind, text }
        : { type: 'bubble', id, conversationId, kind, text, createdAt, delivery },
      createdAt,
    );
  }

  // The socket can deliver a message while its own answer is still awaited.
  const delivered = new Set(messages.map(({ id }) => id));
  for (const message of pending.filter(({ id }) => !delivered.has(id))) {
    const {
      id,
      conversation_id: conversationId,
      body: text,
      created_at: createdAt,
      refusal,
    } = message;
    const kind = message.isPhoto ? 'photo' : 'text';
    const delivery = refusal ? 'refused' : 'waiting';
    add(
      { type: 'bubble', id, conversationId, kind, text, createdAt, delivery, pending: message },
      createdAt,
    );
  }
  return rows;
}
