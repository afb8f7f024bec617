import { conversation, message } from '../models/conversation';
import { byId, pageOf, pageQuery } from '../models/fields';
import { limits } from '../rules/limits';
import * as s from '../schema';
import type { Endpoint } from './endpoint';

export const conversationEndpoints = {
  listConversations: {
    method: 'GET',
    path: '/conversations',
    summary: 'The caller’s chats, latest first. `my_requests` keeps those that count to the limit',
    access: 'signed-in',
    query: s.object({ filter: s.optional(s.oneOf(['my_requests'])), ...pageQuery }),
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
    response: s.object({ items: s.array(message), has_more: s.boolean() }),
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
  markRead: {
    method: 'POST',
    path: '/conversations/:id/read',
    summary: 'Mark messages read, up to and including `seq`',
    access: 'signed-in',
    params: byId,
    body: s.object({ seq: s.integer() }),
  },
} satisfies Record<string, Endpoint>;
