import { unsent } from '@hand-me-down/contract';
import type { Tx } from '../../db/command';
import { myConversation } from '../access';
import type { UserContent } from '../user-content';
import { getConversation } from './inbox';
import { readMessages } from './reading';

/** How much of a reported chat is kept, counting back from its end. */
const REPORTED_MESSAGES = 200;

export async function openConversation(
  tx: Tx,
  parties: { request_id: string; owner_id: string; requester_id: string },
): Promise<string> {
  const { id } = await tx.db
    .insertInto('conversations')
    .values({ ...parties, last_message_at: tx.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  const lines = [parties.owner_id, parties.requester_id].map((user_id) => ({
    conversation_id: id,
    user_id,
    last_message_at: tx.now,
  }));
  await tx.db.insertInto('inbox').values(lines).execute();
  return id;
}

const MOST_SNAPSHOT_PHOTOS = 20;

export const conversationContent = {
  snapshotPhotos: MOST_SNAPSHOT_PHOTOS,
  async snapshot(tx, reporterId, id) {
    const { item, other } = await getConversation(tx.db, tx.now, reporterId, id);
    const chat = await myConversation(tx.db, reporterId, id);
    const { items: messages } = await readMessages(tx.db, chat, {}, REPORTED_MESSAGES);
    return {
      userId: other.id,
      itemId: item.id,
      content: {
        reporter_id: reporterId,
        item_title: item.title,
        display_name: other.display_name,
        messages,
      },
      photoPaths: messages
        .flatMap(({ photo_path }) => photo_path ?? [])
        .slice(-MOST_SNAPSHOT_PHOTOS),
    };
  },

  /** The parent's chats, with both sides, as they can read them in the app. */
  export: async (db, userId) => ({
    records: {
      messages: await db
        .selectFrom('inbox')
        .innerJoin('messages', 'messages.conversation_id', 'inbox.conversation_id')
        .selectAll('messages')
        .where('inbox.user_id', '=', userId)
        .orderBy('messages.conversation_id')
        .orderBy('messages.seq')
        .execute(),
    },
  }),

  /** Sent messages, but not photos, remain for the other parent. A chat with nobody left in it goes. */
  async erase(tx, userId) {
    const chats = await tx.db
      .selectFrom('conversations')
      .selectAll()
      .where((eb) => eb.or([eb('owner_id', '=', userId), eb('requester_id', '=', userId)]))
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();
    await tx.db
      .updateTable('messages')
      .set(unsent)
      .where('sender_id', '=', userId)
      .where('kind', '=', 'photo')
      .execute();
    for (const chat of chats) {
      if (chat.owner_id && chat.requester_id) {
        tx.record({ type: 'conversation', conversationId: chat.id });
      } else {
        await tx.db.deleteFrom('requests').where('id', '=', chat.request_id).execute();
      }
    }
  },
} satisfies UserContent;
