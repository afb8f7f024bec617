import { conversation, message } from '../models/conversation';
import { byId, pageOf, pageQuery } from '../models/fields';
import { limits } from '../rules/limits';
import * as s from '../schema';
import type { Endpoint } from './endpoint';

const oneMessage = s.object({ id: s.uuid(), message_id: s.uuid() });

export const conversationEndpoints = {
  listConversations: {
    method: 'GET',
    path: '/conversations',
    summary:
      'The caller’s chats, latest first. `my_requests` keeps those that count to the limit, and `with_unsent` those with a removed message',
    access: 'signed-in',
    query: s.object({
      filter: s.optional(s.oneOf(['my_requests', 'needs_answer', 'with_unsent'])),
      ...pageQuery,
    }),
    response: pageOf(conversation),
  },
  countUnread: {
    method: 'GET',
    path: '/conversations/unread',
    summary: 'Unread messages across all chats, and unread notices',
    access: 'signed-in',
    response: s.object({ unread_count: s.integer(), unread_notices: s.integer() }),
  },
  getConversation: {
    method: 'GET',
    path: '/conversations/:id',
    summary: 'One chat',
    access: 'signed-in',
    params: byId,
    response: conversation,
  },
  listMessages: {
    method: 'GET',
    path: '/conversations/:id/messages',
    summary: 'The page after `after_seq`, before `before_seq`, or else the latest; in rising `seq`',
    access: 'signed-in',
    params: byId,
    query: s.object(s.partial({ after_seq: s.integer(), before_seq: s.integer() })),
    response: s.object({
      items: s.array(message),
      has_more: s.boolean(),
      /** Every removed message of the chat, so that a device can drop its older copies. */
      unsent_seqs: s.array(s.integer(1)),
    }),
  },
  sendMessage: {
    method: 'POST',
    path: '/conversations/:id/messages',
    summary: 'Send a message. A repeat of its id returns the first',
    access: 'good-standing',
    params: byId,
    body: s.object({
      id: s.uuid(),
      body: s.text({ name: 'a message', max: limits.message, multiline: true }),
    }),
    response: message,
  },
  sendPhoto: {
    method: 'PUT',
    path: '/conversations/:id/photos/:message_id',
    summary: 'Send a photo as a message. A repeat of its id returns the first',
    access: 'good-standing',
    params: oneMessage,
    upload: true,
    response: message,
  },
  getChatPhoto: {
    method: 'GET',
    path: '/media/chats/:id/:file',
    summary: 'A chat’s photo or its thumbnail, for its two parents only',
    access: 'signed-in',
    params: s.object({ id: s.uuid(), file: s.text({ name: 'a file name', max: 100 }) }),
    produces: 'image/jpeg',
  },
  unsendMessage: {
    method: 'DELETE',
    path: '/conversations/:id/messages/:message_id',
    summary: 'Remove one of the caller’s own messages, for both parents',
    access: 'good-standing',
    params: oneMessage,
    response: message,
  },
  markRead: {
    method: 'POST',
    path: '/conversations/:id/read',
    summary: 'Mark messages read, up to and including `seq`',
    access: 'signed-in',
    params: byId,
    body: s.object({ seq: s.integer() }),
  },
} satisfies Record<string, Endpoint>;
