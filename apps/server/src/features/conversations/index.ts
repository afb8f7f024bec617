import type { Routes } from '../../http/handlers';
import { sendPhoto, serveChatPhoto } from './chat-photos';
import { countUnread, getConversation, listConversations } from './inbox';
import { sendMessage, unsendMessage } from './messages';
import { listMessages, markRead } from './reading';

export { conversationContent, openConversation } from './conversations';
export { appendMessage } from './append';
export { markStepsRead } from './reading';
export { relayToSockets } from './relay';

export const conversationRoutes: Routes<'conversations'> = {
  listConversations: ({ ctx, caller, query }) =>
    listConversations(ctx.db, ctx.clock.now(), caller.id, query),
  countUnread: ({ ctx, caller }) => countUnread(ctx.db, caller.id),
  getConversation: ({ ctx, caller, params }) =>
    getConversation(ctx.db, ctx.clock.now(), caller.id, params.id),
  listMessages: ({ ctx, caller, params, query }) =>
    listMessages(ctx.db, caller.id, params.id, query),
  sendMessage: ({ ctx, caller, params, body }) => sendMessage(ctx, caller, params.id, body),
  sendPhoto: ({ ctx, caller, params, picture }) => sendPhoto(ctx, caller, params, picture),
  getChatPhoto: ({ ctx, caller, params }) => serveChatPhoto(ctx, caller.id, params),
  unsendMessage: ({ ctx, caller, params }) => unsendMessage(ctx, caller, params),
  markRead: ({ ctx, caller, params, body }) => markRead(ctx, caller, params.id, body.seq),
};
