import { Refusal } from '@hand-me-down/contract';
import { sql, type SqlBool } from 'kysely';
import { prepared, type Param } from '../../db/prepared';
import type { Db, Row } from '../../db/tables';
import { blockedBetween } from './visibility';

export const chatNotFound = (): Refusal => new Refusal('not_found', 'This chat can’t be found');

interface Party {
  userId: string;
  conversationId: string;
}

const conversationOf = (
  lock: boolean,
): ((db: Db, party: Party) => Promise<Row<'conversations'>[]>) =>
  prepared((param: Param<Party>, db) =>
    db
      .selectFrom('conversations')
      .select(['id', 'request_id', 'owner_id', 'requester_id', 'last_seq', 'last_message_at'])
      .where(
        'id',
        '=',
        param('uuid', (party) => party.conversationId),
      )
      .where(sql<SqlBool>`${param('uuid', (party) => party.userId)} IN (owner_id, requester_id)`)
      .$if(lock, (query) => query.forNoKeyUpdate()),
  );
const [readConversation, lockConversation] = [conversationOf(false), conversationOf(true)];

export async function myConversation(
  db: Db,
  userId: string,
  conversationId: string,
  { lock = false } = {},
): Promise<Row<'conversations'>> {
  const [chat] = await (lock ? lockConversation : readConversation)(db, { userId, conversationId });
  if (!chat) throw chatNotFound();
  return chat;
}

const blockedChat = prepared((param: Param<string>, db) =>
  db
    .selectFrom('conversations')
    .select('id')
    .where(
      'id',
      '=',
      param('uuid', (id) => id),
    )
    .where(blockedBetween(sql.ref('conversations.owner_id'), 'conversations.requester_id')),
);

/** False once a parent has gone, or either has blocked the other. Lock the chat first. */
export async function isChatOpen(db: Db, chat: Row<'conversations'>): Promise<boolean> {
  return !!chat.owner_id && !!chat.requester_id && (await blockedChat(db, chat.id)).length === 0;
}

/** The refusal is the same whatever the cause, so a blocked parent is not told why. */
export async function requireOpenChat(db: Db, chat: Row<'conversations'>): Promise<void> {
  if (!(await isChatOpen(db, chat))) {
    throw new Refusal('wrong_state', 'You can’t send messages in this chat any more');
  }
}
