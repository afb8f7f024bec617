import {
  isLiveItem,
  itemPhotoPath,
  Refusal,
  type ItemStatus,
  type Picture,
} from '@hand-me-down/contract';
import type { Caller, Context } from '../../context';
import { command, type Tx } from '../../db/command';
import { itemNotFound, noLongerListed } from '../access';
import { attachPhotos, receivePhoto, storePhoto } from '../photos';

// An item's photos go up before it is published, so its id is claimed first.

/** The first parent to use an id keeps it for good. Returns its item's status, if it is published. */
export async function claimItemId(
  tx: Tx,
  ownerId: string,
  itemId: string,
): Promise<ItemStatus | null> {
  await tx.db
    .insertInto('item_claims')
    .values({ item_id: itemId, owner_id: ownerId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { status } = await tx.db
    .selectFrom('item_claims')
    .leftJoin('items', 'items.id', 'item_claims.item_id')
    .select('items.status')
    .where('item_id', '=', itemId)
    .where('item_claims.owner_id', '=', ownerId)
    .executeTakeFirstOrThrow(itemNotFound);
  if (status === 'deleted') throw noLongerListed(status);
  return status;
}

export async function uploadItemPhoto(
  ctx: Context,
  caller: Caller,
  { id, n }: { id: string; n: number },
  picture: Picture,
): Promise<{ path: string }> {
  const path = itemPhotoPath(id, n);
  const upload = await receivePhoto(ctx, path, picture);
  await command(ctx, caller, async (tx) => {
    const status = await claimItemId(tx, caller.id, id);
    if (status && !isLiveItem(status)) throw noLongerListed(status);
    await storePhoto(tx, upload, caller.id, id);
  });
  return { path };
}

export async function attachOwnPhotos(
  tx: Tx,
  ownerId: string,
  itemId: string,
  paths: string[],
): Promise<void> {
  if (paths.some((path) => !path.startsWith(`items/${itemId}/`))) {
    throw Refusal.ofField('invalid_input', 'photo_paths', 'Use only photos uploaded for this item');
  }
  await attachPhotos(tx, ownerId, paths);
}
