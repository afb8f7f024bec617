import {
  chatPhotoPath,
  limits,
  Refusal,
  unsent,
  type Body,
  type Message,
} from '@hand-me-down/contract';
import { sql } from 'kysely';
import type { Caller, Context } from '../../context';
import { command, type Tx } from '../../db/command';
import { prepared, type Param } from '../../db/prepared';
import type { Db } from '../../db/tables';
import { isChatOpen, myConversation, requireOpenChat } from '../access';
import { discardPhotos } from '../photos';
import { appendMessage, messageColumns, parentsIn } from './append';

const messageById = prepared((param: Param<string>, db) =>
  db
    .selectFrom('messages')
    .select(messageColumns)
    .where(
      'id',
      '=',
      param('uuid', (id) => id),
    ),
);

/** Runs `append` unless this id has been sent already, or the chat has closed. */
export function sendOnce(
  ctx: Context,
  caller: Caller,
  conversationId: string,
  id: string,
  append: (tx: Tx) => Promise<Message>,
): Promise<Message> {
  return command(ctx, caller, async (tx) => {
    const chat = await myConversation(tx.db, caller.id, conversationId, { lock: true });
    const [earlier] = await messageById(tx.db, id);
    if (earlier?.sender_id === caller.id && earlier.conversation_id === chat.id) return earlier;
    if (earlier) throw new Refusal('id_taken', 'Another message already has that id');
    await requireOpenChat(tx.db, chat);
    return append(tx);
  });
}

export function sendMessage(
  ctx: Context,
  caller: Caller,
  conversationId: string,
  { id, body }: Body<'sendMessage'>,
): Promise<Message> {
  return sendOnce(ctx, caller, conversationId, id, (tx) =>
    appendMessage(tx, { conversationId, senderId: caller.id, kind: 'text', id, body }),
  );
}

/** Works in a closed chat too: an address is most worth removing after a block. */
export function unsendMessage(
  ctx: Context,
  caller: Caller,
  { id, message_id }: { id: string; message_id: string },
): Promise<Message> {
  return command(ctx, caller, async (tx) => {
    const chat = await myConversation(tx.db, caller.id, id, { lock: true });
    const message = await tx.db
      .updateTable('messages')
      .set(unsent)
      .where('id', '=', message_id)
      .where('conversation_id', '=', id)
      .where('sender_id', '=', caller.id)
      .where('kind', 'in', ['text', 'photo', 'unsent'])
      .returningAll()
      .executeTakeFirstOrThrow(() => new Refusal('not_found', 'This message can’t be found'));
    await discardPhotos(tx, { paths: [chatPhotoPath(id, message_id)] });
    tx.record({ type: 'message', messageId: message_id, notify: false, parents: parentsIn(chat) });
    return message;
  });
}

export async function unsentSeqs(db: Db, conversationId: string): Promise<number[]> {
  const rows = await db
    .selectFrom('messages')
    .select('seq')
    .where('conversation_id', '=', conversationId)
    .where('kind', '=', 'unsent')
    .execute();
  return rows.map(({ seq }) => seq);
}

export interface MessageRange {
  after_seq?: number;
  before_seq?: number;
}

/** `has_more` looks onwards from `after_seq`, and otherwise backwards. */
export async function readMessages(
  db: Db,
  conversationId: string,
  { after_seq, before_seq }: MessageRange,
  count: number = limits.messagePage,
): Promise<{ items: Message[]; has_more: boolean }> {
  let query = db.selectFrom('messages').selectAll().where('conversation_id', '=', conversationId);
  if (after_seq !== undefined) query = query.where('seq', '>', after_seq);
  if (before_seq !== undefined) query = query.where('seq', '<', before_seq);
  const rows = await query
    .orderBy('seq', after_seq === undefined ? 'desc' : 'asc')
    .limit(count + 1)
    .execute();
  return {
    items: rows.slice(0, count).sort((a, b) => a.seq - b.seq),
    has_more: rows.length > count,
  };
}

export function markRead(
  ctx: Context,
  caller: Caller,
  conversationId: string,
  seq: number,
): Promise<void> {
  return command(ctx, caller, async (tx) => {
    const chat = await myConversation(tx.db, caller.id, conversationId, { lock: true });
    const upTo = Math.min(seq, chat.last_seq);
    const { rows } = await sql`
      WITH newly_read AS (
        UPDATE messages SET read_at = coalesce(read_at, ${tx.now})
        WHERE conversation_id = ${chat.id} AND sender_id IS DISTINCT FROM ${caller.id}
          AND seq <= ${upTo}
          AND seq > (
            SELECT read_seq FROM inbox WHERE conversation_id = ${chat.id} AND user_id = ${caller.id}
          )
        RETURNING seq
      )
      UPDATE inbox
      SET read_seq = ${upTo}, unread_count = unread_count - (SELECT count(*) FROM newly_read)
      WHERE conversation_id = ${chat.id} AND user_id = ${caller.id} AND read_seq < ${upTo}
      RETURNING read_seq
    `.execute(tx.db);
    if (rows.length > 0 && (await isChatOpen(tx.db, chat)))
      tx.record({
        type: 'conversation',
        conversationId,
        read: { reader_id: caller.id, seq: upTo },
      });
  });
}
