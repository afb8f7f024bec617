import {
  isLiveItem,
  limits,
  liveItemStatuses,
  readAge,
  Refusal,
  refuseUnsafeGoods,
  type Body,
  type Item,
  type ListingText,
} from '@hand-me-down/contract';
import { sql } from 'kysely';
import type { Caller, Context } from '../../context';
import { command, type Tx } from '../../db/command';
import { confirmedAt, districtOf, noLongerListed, ownItem } from '../access';
import { discardPhotos } from '../photos';
import { refuseObjectionable } from '../public-text';
import { matchRecalls } from '../recalls';
import { ageAfterEdit, ageColumns } from './age';
import { getItem } from './items.queries';
import { attachOwnPhotos, claimItemId } from './uploading';

export async function checkItemLimit(tx: Tx, ownerId: string): Promise<void> {
  const { count } = await tx.db
    .selectFrom('items')
    .select(sql<number>`count(*)`.as('count'))
    .where('owner_id', '=', ownerId)
    .where('status', 'in', liveItemStatuses)
    .executeTakeFirstOrThrow();
  if (count >= limits.liveItems) {
    throw new Refusal(
      'item_limit',
      `You can list up to ${limits.liveItems} items at a time. Mark one given or delete one first.`,
    );
  }
}

function checkWording(listing: ListingText & { history_confirmed?: boolean }): void {
  refuseObjectionable({ title: listing.title, description: listing.description });
  refuseUnsafeGoods(listing);
}

export function publishItem(
  ctx: Context,
  caller: Caller,
  form: Body<'publishItem'>,
): Promise<Item> {
  const { age = readAge(form.title), wanted_id: wantedId, ...fields } = form;
  const district = districtOf(caller, form.district_code);
  return command(ctx, caller, async (tx) => {
    const isRepeat = (await claimItemId(tx, caller.id, form.id)) !== null;
    if (!isRepeat) {
      const listing = { ...form, description: form.description ?? '' };
      checkWording(listing);
      await checkItemLimit(tx, caller.id);
      await attachOwnPhotos(tx, caller.id, form.id, form.photo_paths);
      await tx.db
        .insertInto('items')
        .values({
          ...fields,
          ...ageColumns(age),
          district_code: district,
          owner_id: caller.id,
          created_at: tx.now,
          updated_at: tx.now,
        })
        .execute();
      await matchRecalls(tx, listing, caller.id);
      await tx.enqueue('announce-listing', { itemId: form.id, at: tx.now.toISOString(), wantedId });
    }
    return getItem(tx.db, caller, form.id);
  });
}

export function editItem(
  ctx: Context,
  caller: Caller,
  id: string,
  changes: Body<'editItem'>,
): Promise<Item> {
  return command(ctx, caller, async (tx) => {
    const item = await ownItem(tx.db, caller.id, id, { lock: true });
    if (!isLiveItem(item.status)) throw noLongerListed(item.status);

    const { age = ageAfterEdit(item, changes.title), ...fields } = changes;
    const listing = { ...item, ...fields };
    checkWording(listing);
    const kept = fields.photo_paths;
    if (kept) {
      await attachOwnPhotos(tx, caller.id, id, kept);
      await discardPhotos(tx, { paths: item.photo_paths.filter((path) => !kept.includes(path)) });
    }
    await tx.db
      .updateTable('items')
      .set({
        ...fields,
        ...ageColumns(age),

        ...confirmedAt(tx.now),
      })
      .where('id', '=', id)
      .execute();
    await matchRecalls(tx, listing, caller.id);
    return getItem(tx.db, caller, id);
  });
}

/** Paused ones too, or relisting would offer them in the place that their owner has left. */
export async function moveLiveItems(tx: Tx, ownerId: string, districtCode: string): Promise<void> {
  await tx.db
    .updateTable('items')
    .set({ district_code: districtCode, updated_at: tx.now })
    .where('owner_id', '=', ownerId)
    .where('status', 'in', [...liveItemStatuses, 'paused'])
    .execute();
}
