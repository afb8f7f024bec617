import {
  chatPhotoPath,
  photoPathOfThumbnail,
  type Message,
  type Picture,
} from '@hand-me-down/contract';
import type { Caller, Context } from '../../context';
import { command } from '../../db/command';
import type { RawAnswer } from '../../http/handlers';
import { myConversation } from '../access';
import { attachPhotos, pictureNotFound, receivePhoto, storePhoto } from '../photos';
import { appendIfWelcome, type Sending } from './append';
import { sentEarlier } from './messages';

export async function sendPhoto(
  ctx: Context,
  caller: Caller,
  { id: conversationId, message_id: id }: { id: string; message_id: string },
  picture: Picture,
): Promise<Message> {
  const photoPath = chatPhotoPath(conversationId, id);
  const upload = await receivePhoto(ctx, photoPath, picture);
  const draft: Sending = { conversationId, senderId: caller.id, kind: 'photo', id, photoPath };
  const sent = await command(ctx, caller, async (tx) => {
    const message = await appendIfWelcome(tx, draft);
    if (!message) return undefined;
    await storePhoto(tx, upload, caller.id);
    await attachPhotos(tx, caller.id, [photoPath]);
    return message;
  });
  return sent ?? sentEarlier(ctx, caller, draft);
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
    .executeTakeFirstOrThrow(pictureNotFound);
  return { headers: { 'x-robots-tag': 'noindex' }, body: await ctx.media.get(path) };
}
