import {
  describeMessage,
  type MessageKind,
  type NotificationSettings,
} from '@hand-me-down/contract';
import { sql, type SqlBool } from 'kysely';
import { statement } from '../../db/statement';
import type { Db } from '../../db/tables';
import { blockedBetween, parentJson, viewable } from '../access';
import type { Addressed } from '../notices';

interface Wording {
  setting: Exclude<keyof NotificationSettings, 'email'>;
  /** Without this, it is the line that the chat shows. */
  body?: (sender: string) => string;
}

/** The title is the item's, so that a parent with several chats can tell them apart. */
const wordings: Record<MessageKind, Wording> = {
  text: { setting: 'messages', body: (sender) => `New message from ${sender}` },
  photo: { setting: 'messages', body: (sender) => `${sender} sent a photo` },
  unsent: { setting: 'messages' },
  requested: { setting: 'requests', body: (sender) => `${sender} requested this` },
  withdrawn: { setting: 'requests', body: (sender) => `${sender} withdrew their request` },
  chosen: { setting: 'outcomes', body: (sender) => `${sender} chose you. Arrange the hand-over!` },
  unreserved: { setting: 'outcomes', body: () => 'The reservation was cancelled' },
  declined: { setting: 'outcomes', body: () => 'Your request was declined' },
  given: { setting: 'outcomes', body: (sender) => `${sender} marked this as given to you` },
  given_elsewhere: { setting: 'outcomes', body: () => 'This has gone to another parent' },
  removed: { setting: 'outcomes', body: () => 'This item was removed' },
  paused: { setting: 'outcomes' },
  lapsed: { setting: 'outcomes' },
  displaced: { setting: 'outcomes' },
  pickup_proposed: { setting: 'messages' },
  pickup_agreed: { setting: 'messages' },
  pickup_cancelled: { setting: 'outcomes' },
  pickup_missed: { setting: 'outcomes' },
  thanked: { setting: 'messages' },
};

const blocked = blockedBetween(sql.ref('conversations.owner_id'), 'conversations.requester_id');

const recipientsOf = statement({ ids: 'uuid[]' }, (db, { ids }) =>
  db
    .selectFrom('messages')
    .innerJoin('conversations', 'conversations.id', 'messages.conversation_id')
    .innerJoin('requests', 'requests.id', 'conversations.request_id')
    .innerJoin('items', 'items.id', 'requests.item_id')
    .innerJoin('inbox', 'inbox.conversation_id', 'conversations.id')
    .innerJoin('profiles', 'profiles.id', 'inbox.user_id')
    .select([
      'inbox.user_id',
      'notify_requests as requests',
      'notify_messages as messages',
      'notify_outcomes as outcomes',
      'messages.id',
      'messages.kind',
      'messages.sender_id',
      'messages.body',
      'messages.detail',
      'messages.conversation_id',
      'requests.item_id',
      'items.title',
      viewable(null).as('viewable'),
      parentJson('messages.sender_id').as('sender'),
    ])
    .where(sql<SqlBool>`messages.id = ANY(${ids}::uuid[])`)
    .whereRef('inbox.user_id', 'is distinct from', 'messages.sender_id')
    // After a block, only news that saves a wasted journey still gets through.
    .where(sql<SqlBool>`(messages.kind = 'pickup_cancelled' OR NOT ${blocked})`)
    .orderBy('messages.created_at')
    .orderBy('messages.seq'),
);

/** For whoever did not send each message, unless they have turned its kind off. */
export async function messageNotifications(db: Db, ids: string[]): Promise<Addressed[]> {
  const recipients = await recipientsOf(db, { ids });
  return recipients
    .filter((recipient) => recipient[wordings[recipient.kind].setting])
    .map((recipient) => {
      const { user_id, id, kind, conversation_id, item_id, sender } = recipient;
      const title = recipient.viewable && recipient.title ? recipient.title : 'Item removed';
      const body =
        wordings[kind].body?.(sender.display_name) ??
        describeMessage(recipient, { id: user_id, otherName: sender.display_name });
      const link = `/chat/${conversation_id}`;
      return {
        userId: user_id,
        notification: { id, kind, link, conversation_id, item_id, title, body },
      };
    });
}
