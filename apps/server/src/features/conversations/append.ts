import { systemMessageBody, type Message, type SystemMessageKind } from '@hand-me-down/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Tx } from '../../db/command';
import { statement, type Inputs, type Placeholders } from '../../db/statement';
import type { Db, Row } from '../../db/tables';
import type { MessageAndItem } from '../../realtime/bus';
import { chatIsOpen, isInChat, lockChatAhead } from '../access';

type Content =
  | { kind: 'text'; id?: string; body: string }
  | { kind: 'photo'; id: string; photoPath: string }
  | { kind: SystemMessageKind; detail?: string };

type NewMessage = Content & { conversationId: string; senderId: string | null; notify?: boolean };

function columnsOf(
  content: Content,
): Record<'id' | 'body' | 'detail' | 'photoPath', string | null> {
  const blank = { id: null, detail: null, photoPath: null };
  if (content.kind === 'text') return { ...blank, id: content.id ?? null, body: content.body };
  if (content.kind === 'photo') return { ...blank, ...content, body: 'Photo' };
  const { kind, detail } = content;
  return { ...blank, body: systemMessageBody(kind, detail), detail: detail ?? null };
}

type Parents = Pick<Row<'conversations'>, 'owner_id' | 'requester_id'>;

export function parentsIn(chat: Parents): string[] {
  return [chat.owner_id, chat.requester_id].filter((id) => id !== null);
}

export const messageColumns = [
  'messages.id',
  'messages.conversation_id',
  'messages.seq',
  'messages.kind',
  'messages.sender_id',
  'messages.body',
  'messages.detail',
  'messages.photo_path',
  'messages.created_at',
  'messages.read_at',
] as const;

const inputs = {
  id: 'uuid',
  chat: 'uuid',
  sender: 'uuid',
  kind: 'text',
  body: 'text',
  detail: 'text',
  photoPath: 'text',
  now: 'timestamptz',
} as const;

type Given = Placeholders<typeof inputs>;
type Append = (db: Db, row: Inputs<typeof inputs>) => Promise<(MessageAndItem & Parents)[]>;

/**
 * The conversation's row hands out `seq` and stays locked until commit, so a reader who has seen one
 * message can never be missing an earlier one.
 */
const appendWhere = (condition: (given: Given) => RawBuilder<SqlBool>): Append =>
  statement(inputs, (_, given) => {
    const { id, chat, sender, kind, body, detail, photoPath, now } = given;
    return sql<MessageAndItem & Parents>`
      WITH chat AS (
        UPDATE conversations SET last_seq = last_seq + 1, last_message_at = ${now}
        WHERE id = ${chat} AND ${condition(given)}
        RETURNING id, request_id, last_seq, owner_id, requester_id
      ), counted AS (
        UPDATE inbox
        SET last_message_at = ${now}, unread_count = unread_count + (user_id IS DISTINCT FROM ${sender})::int
        FROM chat WHERE conversation_id = chat.id
      )
      INSERT INTO messages (id, conversation_id, seq, kind, sender_id, body, detail, photo_path, created_at)
      SELECT coalesce(${id}, gen_random_uuid()), chat.id, last_seq, ${kind},
        ${sender}, ${body}, ${detail}, ${photoPath}, ${now}
      FROM chat
      RETURNING ${sql.join(messageColumns.map((column) => sql.ref(column)))},
        (SELECT owner_id FROM chat), (SELECT requester_id FROM chat),
        (SELECT item_id FROM requests WHERE id = (SELECT request_id FROM chat))
    `;
  });

const always = appendWhere(() => sql`true`);

const ifWelcome = appendWhere(
  ({ id, sender }) => sql`${isInChat(sender)} AND ${chatIsOpen}
    AND EXISTS (SELECT FROM profiles WHERE id = ${sender} AND NOT suspended)
    AND NOT EXISTS (SELECT FROM messages WHERE id = ${id})`,
);

async function append(tx: Tx, run: Append, draft: NewMessage): Promise<Message | undefined> {
  const { conversationId: chat, senderId: sender, kind, notify = true } = draft;
  const [row] = await run(tx.db, { ...columnsOf(draft), chat, sender, kind, now: tx.now });
  if (!row) return undefined;
  const { owner_id, requester_id, ...written } = row;
  tx.record({ type: 'message', messageId: written.id, notify, parents: parentsIn(row), written });
  const { item_id, ...message } = written;
  return message;
}

/** For a command that has already decided that this belongs in the chat. */
export async function appendMessage(tx: Tx, draft: NewMessage): Promise<Message> {
  const message = await append(tx, always, draft);
  if (!message) throw new Error(`There is no conversation ${draft.conversationId}`);
  return message;
}

export type Sending = NewMessage & { id: string; senderId: string };

/** Does nothing if this id has been sent already, or its sender may not write in the chat. */
export async function appendIfWelcome(tx: Tx, draft: Sending): Promise<Message | undefined> {
  // A statement of its own, so that the next one sees any block that this had to wait for.
  await lockChatAhead(tx.db, { userId: draft.senderId, conversationId: draft.conversationId });
  return append(tx, ifWelcome, draft);
}
