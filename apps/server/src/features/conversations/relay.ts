import type { Message } from '@hand-me-down/contract';
import type { Context } from '../../context';
import type { Event } from '../../realtime/bus';

async function tellBothParents(
  ctx: Context,
  conversationId: string,
  message?: Message,
): Promise<void> {
  const parents = await ctx.db
    .selectFrom('inbox')
    .innerJoin('conversations', 'conversations.id', 'inbox.conversation_id')
    .innerJoin('requests', 'requests.id', 'conversations.request_id')
    .select(['inbox.user_id', 'requests.item_id'])
    .where('inbox.conversation_id', '=', conversationId)
    .execute();
  for (const { user_id, item_id } of parents) {
    if (message) ctx.sockets.send(user_id, { type: 'message', message });
    ctx.sockets.send(user_id, { type: 'conversation', conversation_id: conversationId, item_id });
  }
}

/** Turns events into frames for both parents' open apps. */
export async function relayToSockets(ctx: Context, event: Event): Promise<void> {
  if (event.type === 'conversation') await tellBothParents(ctx, event.conversationId);
  if (event.type !== 'message') return;
  const message = await ctx.db
    .selectFrom('messages')
    .selectAll()
    .where('id', '=', event.messageId)
    .executeTakeFirst();
  if (message) await tellBothParents(ctx, message.conversation_id, message);
}
