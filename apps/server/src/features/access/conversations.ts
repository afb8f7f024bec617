import { Refusal } from '@hand-me-down/contract';
import type { Db, Row } from '../../db/tables';
import { blockedBetween } from './visibility';

export const chatNotFound = (): Refusal => new Refusal('not_found', 'This chat can’t be found');

export async function myConversation(
  db: Db,
  userId: string,
  conversationId: string,
  { lock = false } = {},
): Promise<Row<'conversations'>> {
  return db
    .selectFrom('conversations')
    .selectAll()
    .where('id', '=', conversationId)
    .where((eb) => eb.or([eb('owner_id', '=', userId), eb('requester_id', '=', userId)]))
    .$if(lock, (query) => query.forNoKeyUpdate())
    .executeTakeFirstOrThrow(chatNotFound);
}

/** False once a parent has gone, or either has blocked the other. Lock the chat first. */
export async function isChatOpen(db: Db, chat: Row<'conversations'>): Promise<boolean> {
  if (!chat.owner_id || !chat.requester_id) return false;
  const blocked = await db
    .selectFrom('conversations')
    .select('id')
    .where('id', '=', chat.id)
    .where(blockedBetween(chat.owner_id, 'conversations.requester_id'))
    .executeTakeFirst();
  return !blocked;
}

/** The refusal is the same whatever the cause, so a blocked parent is not told why. */
export async function requireOpenChat(db: Db, chat: Row<'conversations'>): Promise<void> {
  if (!(await isChatOpen(db, chat))) {
    throw new Refusal('wrong_state', 'You can’t send messages in this chat any more');
  }
}
