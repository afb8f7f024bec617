import { randomUUID } from 'node:crypto';
import type { Body, Picture, Profile } from '@hand-me-down/contract';
import type { Caller, Context } from '../../context';
import { command, type Tx } from '../../db/command';
import { existingParent } from '../access';
import { moveLiveItems } from '../items';
import { attachPhotos, discardPhotos, receivePhoto, storePhoto } from '../photos';
import { refuseObjectionable } from '../public-text';
import { loadProfile } from '../sessions';
import type { UserContent } from '../user-content';

export function updateProfile(
  ctx: Context,
  caller: Caller,
  form: Body<'updateMe'>,
): Promise<Profile> {
  return command(ctx, caller, async (tx) => {
    const current = await loadProfile(tx.db, caller.id);
    const { display_name, district_code } = { ...current, ...form };
    refuseObjectionable({ display_name: form.display_name });
    const notifications = { ...current.notifications, ...form.notifications };
    await tx.db
      .updateTable('profiles')
      .set({
        display_name,
        district_code,
        notify_requests: notifications.requests,
        notify_messages: notifications.messages,
        notify_outcomes: notifications.outcomes,
        notify_email: notifications.email,
      })
      .where('id', '=', caller.id)
      .execute();
    if (form.move_listings && district_code) await moveLiveItems(tx, caller.id, district_code);
    return { ...current, display_name, district_code, notifications };
  });
}

async function replaceAvatar(tx: Tx, userId: string, avatar_path: string | null): Promise<Profile> {
  const current = await loadProfile(tx.db, userId);
  if (current.avatar_path) await discardPhotos(tx, { paths: [current.avatar_path] });
  await tx.db.updateTable('profiles').set({ avatar_path }).where('id', '=', userId).execute();
  return { ...current, avatar_path };
}

export async function setAvatar(ctx: Context, caller: Caller, picture: Picture): Promise<Profile> {
  const path = `avatars/${randomUUID()}.jpg`;
  const upload = await receivePhoto(ctx, path, picture);
  return command(ctx, caller, async (tx) => {
    await storePhoto(tx, upload, caller.id);
    await attachPhotos(tx, caller.id, [path]);
    return replaceAvatar(tx, caller.id, path);
  });
}

export function removeAvatar(ctx: Context, caller: Caller): Promise<Profile> {
  return command(ctx, caller, (tx) => replaceAvatar(tx, caller.id, null));
}

export const profileContent = {
  export: async (db, userId) => ({
    records: {
      profile: await loadProfile(db, userId),
      devices: await db
        .selectFrom('push_tokens')
        .select(['token', 'platform'])
        .where('user_id', '=', userId)
        .execute(),
    },
  }),

  snapshotPhotos: 1,
  async snapshot(tx, _reporterId, id) {
    const { display_name, avatar_path } = await existingParent(tx.db, id, { keep: true });
    return { userId: id, content: { display_name }, photoPaths: avatar_path ? [avatar_path] : [] };
  },
} satisfies UserContent;
