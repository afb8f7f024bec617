import { Refusal } from '@hand-me-down/contract';
import type { Db, Row } from '../../db/tables';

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
