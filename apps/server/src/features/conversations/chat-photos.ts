import {
  chatPhotoPath,
  photoPathOfThumbnail,
  Refusal,
  type Message,
  type Picture,
} from '@hand-me-down/contract';
import type { Caller, Context } from '../../context';
import type { RawAnswer } from '../../http/handlers';
import { myConversation } from '../access';
import { attachPhotos, processPicture, storePhoto } from '../photos';
import { appendMessage } from './append';
import { sendOnce } from './messages';

export async function sendPhoto(
  ctx: Context,
  caller: Caller,
  { id: conversationId, message_id: id }: { id: string; message_id: string },
  { bytes }: Picture,
): Promise<Message> {
  const photoPath = chatPhotoPath(conversationId, id);
  const picture = await processPicture(bytes);
  return sendOnce(ctx, caller, conversationId, id, async (tx) => {
    await storePhoto(tx, { path: photoPath, ownerId: caller.id, picture });
    await attachPhotos(tx, caller.id, [photoPath]);
    return appendMessage(tx, { conversationId, senderId: caller.id, kind: 'photo', id, photoPath });
  });
}

/** Only for the chat's two parents, and so never cached where another could find it. */
export async function serveChatPhoto(
  ctx: Context,
  userId: string,
  { id, file }: { id: string; file: string },
): Promise<RawAnswer> {
  const path = `chats/${id}/${file}`;
  await myConversation(ctx.db, userId, id);
  await ctx.db
    .selectFrom('photos')
    .innerJoin('profiles', 'profiles.id', 'photos.owner_id')
    .select('path')
    .where('path', '=', photoPathOfThumbnail(path))
    .where('state', '=', 'attached')
    .where((eb) => eb('suspended', '=', false).or('profiles.id', '=', userId))
    .executeTakeFirstOrThrow(() => new Refusal('not_found', 'This picture can’t be found'));
  return { headers: { 'x-robots-tag': 'noindex' }, body: await ctx.media.get(path) };
}
