import { Refusal } from '@hand-me-down/contract';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { statement, type Placeholders } from '../../db/statement';
import type { Db, Row, Tables } from '../../db/tables';
import { blockedBetween } from './visibility';

export const chatNotFound = (): Refusal => new Refusal('not_found', 'This chat can’t be found');

/** Whether a parent is one of the two in a row of `conversations`. */
export const isInChat = (userId: RawBuilder<unknown>): RawBuilder<SqlBool> =>
  sql`${userId} IN (conversations.owner_id, conversations.requester_id)`;

/** False once a parent has gone, or either has blocked the other. Lock the chat first. */
export const chatIsOpen = sql<SqlBool>`(
  num_nulls(conversations.owner_id, conversations.requester_id) = 0
  AND NOT ${blockedBetween(sql.ref('conversations.owner_id'), 'conversations.requester_id')}
)`;

const party = { userId: 'uuid', conversationId: 'uuid' } as const;

function selectChat(
  db: Db,
  { userId, conversationId }: Placeholders<typeof party>,
): SelectQueryBuilder<Tables, 'conversations', Row<'conversations'>> {
  return db
    .selectFrom('conversations')
    .select(['id', 'request_id', 'owner_id', 'requester_id', 'last_seq', 'last_message_at'])
    .where('id', '=', conversationId)
    .where(isInChat(userId));
}

const readConversation = statement(party, selectChat);
const lockConversation = statement(party, (db, who) => selectChat(db, who).forNoKeyUpdate());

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

/** Only takes the lock, with no round trip of its own, for a next statement that checks `isInChat`. */
export const lockChatAhead = statement(
  party,
  (db, who) => selectChat(db, who).clearSelect().forNoKeyUpdate(),
  { unanswered: true },
);
