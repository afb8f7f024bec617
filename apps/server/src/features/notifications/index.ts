import {
  describeMessage,
  type MessageKind,
  type NotificationSettings,
} from '@hand-me-down/contract';
import type { Context } from '../../context';
import type { Event } from '../../realtime/bus';
import { parentJson, viewable } from '../access';

interface Wording {
  setting: keyof NotificationSettings;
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
  pickup_proposed: { setting: 'messages' },
  pickup_agreed: { setting: 'messages' },
  pickup_cancelled: { setting: 'outcomes' },
  pickup_missed: { setting: 'outcomes' },
  thanked: { setting: 'messages' },
};

/** Notifies whoever did not send a new message, unless they have turned its kind off. */
export async function notifyOfMessage(ctx: Context, event: Event): Promise<void> {
  if (event.type !== 'message' || !event.notify) return;
  const recipients = await ctx.db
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
    .where('messages.id', '=', event.messageId)
    .whereRef('inbox.user_id', 'is distinct from', 'messages.sender_id')
    .execute();

  for (const recipient of recipients) {
    const { user_id, kind, conversation_id, item_id, sender } = recipient;
    const { setting, body } = wordings[kind];
    if (!recipient[setting]) continue;
    await ctx.notifier.send(user_id, {
      id: event.messageId,
      kind,
      link: `/chat/${conversation_id}`,
      conversation_id,
      item_id,
      title: recipient.viewable && recipient.title ? recipient.title : 'Item removed',
      body:
        body?.(sender.display_name) ??
        describeMessage(recipient, { id: user_id, otherName: sender.display_name }),
    });
  }
}
