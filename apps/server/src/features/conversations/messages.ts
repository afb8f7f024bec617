import { chatPhotoPath, Refusal, unsent, type Body, type Message } from '@hand-me-down/contract';
import type { Caller, Context } from '../../context';
import { command, transact } from '../../db/command';
import { myConversation } from '../access';
import { discardPhotos } from '../photos';
import { appendIfWelcome, parentsIn, type Sending } from './append';

/** For a message that was not appended: the same one from an earlier call, or else why not. */
export function sentEarlier(ctx: Context, caller: Caller, draft: Sending): Promise<Message> {
  return command(ctx, caller, async ({ db }) => {
    const chat = await myConversation(db, caller.id, draft.conversationId);
    const earlier = await db
      .selectFrom('messages')
      .selectAll()
      .where('id', '=', draft.id)
      .executeTakeFirst();
    if (earlier?.sender_id === caller.id && earlier.conversation_id === chat.id) return earlier;
    if (earlier) throw new Refusal('id_taken', 'Another message already has that id');
    // The same words whatever the cause, so that a blocked parent is not told why.
    throw new Refusal('wrong_state', 'You can’t send messages in this chat any more');
  });
}

/** The busiest write, so it spares the lock on the profile: it counts towards no limit. */
export async function sendMessage(
  ctx: Context,
  caller: Caller,
  conversationId: string,
  { id, body }: Body<'sendMessage'>,
): Promise<Message> {
  const draft: Sending = { conversationId, senderId: caller.id, kind: 'text', id, body };
  const sent = await ctx.inTurn(caller.id, () => transact(ctx, (tx) => appendIfWelcome(tx, draft)));
  return sent ?? sentEarlier(ctx, caller, draft);
}

/** Works in a closed chat too: an address is most worth removing after a block. */
export function unsendMessage(
  ctx: Context,
  caller: Caller,
  { id, message_id }: { id: string; message_id: string },
): Promise<Message> {
  return command(ctx, caller, async (tx) => {
    const chat = await myConversation(tx.db, caller.id, id, { lock: true });
    const message = await tx.db
      .updateTable('messages')
      .set(unsent)
      .where('id', '=', message_id)
      .where('conversation_id', '=', id)
      .where('sender_id', '=', caller.id)
      .where('kind', 'in', ['text', 'photo', 'unsent'])
      .returningAll()
      .executeTakeFirstOrThrow(() => new Refusal('not_found', 'This message can’t be found'));
    await discardPhotos(tx, { paths: [chatPhotoPath(id, message_id)] });
    tx.record({ type: 'message', messageId: message_id, notify: false, parents: parentsIn(chat) });
    return message;
  });
}
