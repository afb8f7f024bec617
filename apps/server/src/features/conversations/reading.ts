import { limits, type Message } from '@hand-me-down/contract';
import { sql } from 'kysely';
import type { Caller, Context } from '../../context';
import { command, type Tx } from '../../db/command';
import { statement } from '../../db/statement';
import type { Db } from '../../db/tables';
import { chatIsOpen, myConversation } from '../access';
import { messageColumns } from './append';

interface MessageRange {
  after_seq?: number;
  before_seq?: number;
}

interface MessagePage {
  items: Message[];
  has_more: boolean;
}

const messagesBetween = statement(
  { chatId: 'uuid', from: 'int', to: 'int' },
  (db, { chatId, from, to }) =>
    db
      .selectFrom('messages')
      .select(messageColumns)
      .where('conversation_id', '=', chatId)
      .where('seq', '>=', from)
      .where('seq', '<=', to)
      .orderBy('seq'),
);

/** `has_more` looks onwards from `after_seq`, and otherwise backwards. `seq` has no gaps. */
export async function readMessages(
  db: Db,
  chat: { id: string; last_seq: number },
  { after_seq, before_seq = Infinity }: MessageRange,
  count: number = limits.messagePage,
): Promise<MessagePage> {
  const first = (after_seq ?? 0) + 1;
  const last = Math.min(before_seq - 1, chat.last_seq);
  const from = after_seq === undefined ? Math.max(first, last - count + 1) : first;
  const to = Math.min(last, from + count - 1);
  const items = from <= to ? await messagesBetween(db, { chatId: chat.id, from, to }) : [];
  return { items, has_more: last - first >= count };
}

const unsentIn = statement({ chatId: 'uuid' }, (db, { chatId }) =>
  db
    .selectFrom('messages')
    .select('seq')
    .where('conversation_id', '=', chatId)
    .where('kind', '=', 'unsent'),
);

export async function listMessages(
  db: Db,
  userId: string,
  conversationId: string,
  range: MessageRange,
): Promise<MessagePage & { unsent_seqs: number[] }> {
  const chat = await myConversation(db, userId, conversationId);
  const [page, unsent] = await Promise.all([
    readMessages(db, chat, range),
    unsentIn(db, { chatId: chat.id }),
  ]);
  return { ...page, unsent_seqs: unsent.map(({ seq }) => seq) };
}

/** Gives a row only if the mark moved. */
const moveReadMark = statement(
  { chat: 'uuid', reader: 'uuid', upTo: 'int', now: 'timestamptz' },
  (_, { chat, reader, upTo, now }) => sql<{ open: boolean }>`
    WITH newly_read AS (
      UPDATE messages SET read_at = coalesce(read_at, ${now})
      WHERE conversation_id = ${chat} AND sender_id IS DISTINCT FROM ${reader} AND seq <= ${upTo}
        AND seq > (SELECT read_seq FROM inbox WHERE conversation_id = ${chat} AND user_id = ${reader})
      RETURNING seq
    )
    UPDATE inbox
    SET read_seq = ${upTo}, unread_count = unread_count - (SELECT count(*) FROM newly_read)
    WHERE conversation_id = ${chat} AND user_id = ${reader} AND read_seq < ${upTo}
    RETURNING (SELECT ${chatIsOpen} FROM conversations WHERE id = ${chat}) AS open
  `,
);

async function readUpTo(
  tx: Tx,
  conversationId: string,
  reader_id: string,
  seq: number,
): Promise<void> {
  const [moved] = await moveReadMark(tx.db, {
    chat: conversationId,
    reader: reader_id,
    upTo: seq,
    now: tx.now,
  });
  if (moved?.open) tx.record({ type: 'conversation', conversationId, read: { reader_id, seq } });
}

export function markRead(
  ctx: Context,
  caller: Caller,
  conversationId: string,
  seq: number,
): Promise<void> {
  return command(ctx, caller, async (tx) => {
    const chat = await myConversation(tx.db, caller.id, conversationId, { lock: true });
    await readUpTo(tx, chat.id, caller.id, Math.min(seq, chat.last_seq));
  });
}

/**
 * For a locked chat whose steps both parents followed in another. The request's note counts as a
 * step. Later words or photos that a parent has not seen stay unread, with all that follows them.
 */
export async function markStepsRead(tx: Tx, conversationId: string): Promise<void> {
  const { rows } = await sql<{ user_id: string; seq: number }>`
    SELECT user_id, coalesce(min(messages.seq) - 1, last_seq) AS seq
    FROM inbox
    JOIN conversations ON conversations.id = inbox.conversation_id
    JOIN requests ON requests.id = conversations.request_id
    LEFT JOIN messages ON messages.conversation_id = conversations.id AND messages.seq > read_seq
      AND kind IN ('text', 'photo') AND sender_id IS DISTINCT FROM user_id
      AND messages.seq IS DISTINCT FROM note_seq
    WHERE inbox.conversation_id = ${conversationId}
    GROUP BY user_id, last_seq
  `.execute(tx.db);
  for (const { user_id, seq } of rows) await readUpTo(tx, conversationId, user_id, seq);
}
