import { unsent, type Conversation, type Page, type PageQuery } from '@hand-me-down/contract';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Tx } from '../../db/command';
import { earlierThan, pager, timeKey } from '../../db/paging';
import type { Db } from '../../db/tables';
import {
  blockedBetween,
  chatNotFound,
  countsTowardsRequestLimit,
  maskUnviewable,
  parentJson,
  requestJson,
  toItemBrief,
  viewable,
} from '../access';
import type { UserContent } from '../user-content';
import { readMessages } from './messages';
import { needsAnswer } from './needs-answer';

/** How much of a reported chat is kept, counting back from its end. */
const REPORTED_MESSAGES = 200;
const REPORTED_PHOTOS = 20;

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

async function loadConversations(
  db: Db,
  now: Date,
  userId: string,
  conditions: Expression<SqlBool>[],
  limit: number,
): Promise<Conversation[]> {
  const rows = await db
    .selectFrom('inbox')
    .innerJoin('conversations', 'conversations.id', 'inbox.conversation_id')
    .innerJoin('requests', 'requests.id', 'conversations.request_id')
    .innerJoin('items', 'items.id', 'requests.item_id')
    .innerJoin('messages', (join) =>
      join
        .onRef('messages.conversation_id', '=', 'conversations.id')
        .onRef('messages.seq', '=', 'conversations.last_seq'),
    )
    .selectAll('messages')
    .select([
      'inbox.unread_count',
      'items.title',
      'items.status',
      'items.photo_paths',
      viewable(userId).as('viewable'),
      blockedBetween(sql.ref('conversations.owner_id'), 'conversations.requester_id').as('blocked'),
      sql<boolean>`EXISTS (
        SELECT FROM blocks WHERE blocker_id = ${userId}
          AND blocked_id IN (conversations.owner_id, conversations.requester_id)
      )`.as('blocked_by_me'),
      needsAnswer(userId, now).as('needs_answer'),
      requestJson.as('request'),
      parentJson('conversations.owner_id').as('owner'),
      parentJson('conversations.requester_id').as('requester'),
    ])
    .where('inbox.user_id', '=', userId)
    .where((eb) => eb.and(conditions))
    .orderBy('inbox.last_message_at', 'desc')
    .orderBy('inbox.conversation_id', 'desc')
    .limit(limit)
    .execute();

  return rows.map((row) => {
    const {
      unread_count,
      needs_answer,
      title,
      status,
      photo_paths,
      viewable,
      blocked,
      blocked_by_me,
      request,
      owner,
      requester,
      ...last
    } = row;
    const item = maskUnviewable({ id: request.item_id, title, status, photo_paths, viewable });
    const other = owner.id === userId ? requester : owner;
    return {
      id: request.conversation_id,
      role: owner.id === userId ? 'owner' : 'requester',
      item: toItemBrief(item),
      other,
      request,
      last_message: last,
      unread_count,
      needs_answer,
      read_only: other.id === null || !!blocked,
      blocked_by_me,
    };
  });
}

export async function getConversation(
  db: Db,
  now: Date,
  userId: string,
  id: string,
): Promise<Conversation> {
  const [conversation] = await loadConversations(
    db,
    now,
    userId,
    [sql`conversations.id = ${id}`],
    1,
  );
  if (!conversation) throw chatNotFound();
  return conversation;
}

export async function listConversations(
  db: Db,
  now: Date,
  userId: string,
  query: PageQuery & { filter?: 'my_requests' | 'needs_answer' },
): Promise<Page<Conversation>> {
  const { after, rowsToFetch, toPage } = pager(timeKey, query);
  const conditions = [earlierThan(after, 'inbox.last_message_at', 'inbox.conversation_id')];
  if (query.filter === 'my_requests') conditions.push(countsTowardsRequestLimit(userId));
  if (query.filter === 'needs_answer') conditions.push(needsAnswer(userId, now));
  return toPage(
    await loadConversations(db, now, userId, conditions, rowsToFetch),
    ({ id, last_message }) => ({ at: last_message.created_at, id }),
    (conversation) => conversation,
  );
}

export async function countUnreadMessages(db: Db, userId: string): Promise<number> {
  const { count } = await db
    .selectFrom('inbox')
    .select(sql<number>`coalesce(sum(unread_count), 0)`.as('count'))
    .where('user_id', '=', userId)
    .where('unread_count', '>', 0)
    .executeTakeFirstOrThrow();
  return count;
}

export const conversationContent = {
  async snapshot(tx, reporterId, id) {
    const { item, other } = await getConversation(tx.db, tx.now, reporterId, id);
    const { items: messages } = await readMessages(tx.db, id, {}, REPORTED_MESSAGES);
    return {
      userId: other.id,
      itemId: item.id,
      content: {
        reporter_id: reporterId,
        item_title: item.title,
        display_name: other.display_name,
        messages,
      },
      photoPaths: messages.flatMap(({ photo_path }) => photo_path ?? []).slice(-REPORTED_PHOTOS),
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
