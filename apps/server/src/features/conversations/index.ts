import type { Routes } from '../../http/handlers';
import { myConversation } from '../access';
import { countUnreadNotices } from '../notices';
import { countUnreadMessages, getConversation, listConversations } from './conversations';
import { markRead, readMessages, sendMessage } from './messages';

export { conversationContent, openConversation } from './conversations';
export { appendMessage } from './messages';
export { relayToSockets } from './relay';

export const conversationRoutes: Routes<'conversations'> = {
  listConversations: ({ ctx, caller, query }) => listConversations(ctx.db, caller.id, query),
  countUnread: async ({ ctx, caller }) => ({
    unread_count: await countUnreadMessages(ctx.db, caller.id),
    unread_notices: await countUnreadNotices(ctx.db, caller.id),
  }),
  getConversation: ({ ctx, caller, params }) => getConversation(ctx.db, caller.id, params.id),
  async listMessages({ ctx, caller, params, query }) {
    const chat = await myConversation(ctx.db, caller.id, params.id);
    return readMessages(ctx.db, chat.id, query);
  },
  sendMessage: ({ ctx, caller, params, body }) => sendMessage(ctx, caller, params.id, body),
  markRead: ({ ctx, caller, params, body }) => markRead(ctx, caller, params.id, body.seq),
};
