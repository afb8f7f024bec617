import type { ChatChange } from '@hand-me-down/contract';
import type { Context } from '../../context';
import { statement } from '../../db/statement';
import type { Event } from '../../realtime/bus';
import { messageColumns } from './append';

const messageWithItem = statement({ id: 'uuid' }, (db, { id }) =>
  db
    .selectFrom('messages')
    .innerJoin('conversations', 'conversations.id', 'messages.conversation_id')
    .innerJoin('requests', 'requests.id', 'conversations.request_id')
    .select([...messageColumns, 'requests.item_id'])
    .where('messages.id', '=', id),
);

async function relayMessage(ctx: Context, event: Event & { type: 'message' }): Promise<void> {
  const row = event.written ?? (await messageWithItem(ctx.db, { id: event.messageId }))[0];
  if (!row) return;
  const { item_id, ...message } = row;
  for (const parent of event.parents) {
    ctx.sockets.send(parent, { type: 'message', message });
    ctx.sockets.send(parent, {
      type: 'conversation',
      conversation_id: message.conversation_id,
      item_id,
      change: message.kind === 'text' || message.kind === 'photo' ? 'message' : 'state',
    });
  }
}

const parentsWithItem = statement({ id: 'uuid' }, (db, { id }) =>
  db
    .selectFrom('inbox')
    .innerJoin('conversations', 'conversations.id', 'inbox.conversation_id')
    .innerJoin('requests', 'requests.id', 'conversations.request_id')
    .select(['inbox.user_id', 'inbox.conversation_id', 'requests.item_id'])
    .where('inbox.conversation_id', '=', id),
);

async function relayChange(
  ctx: Context,
  conversationId: string,
  change: ChatChange,
): Promise<void> {
  const parents = await parentsWithItem(ctx.db, { id: conversationId });
  for (const { user_id, ...hint } of parents)
    ctx.sockets.send(user_id, { type: 'conversation', ...hint, ...change });
}

/** Turns events into frames for both parents' open apps. */
export async function relayToSockets(ctx: Context, event: Event): Promise<void> {
  if (event.type === 'conversation') {
    const { conversationId, read } = event;
    await relayChange(
      ctx,
      conversationId,
      read ? { change: 'read', ...read } : { change: 'state' },
    );
  }
  if (event.type === 'message' && event.parents.some(ctx.sockets.has)) {
    await relayMessage(ctx, event);
  }
}
