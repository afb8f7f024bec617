import {
  isLiveItem,
  limits,
  liveRequestStatuses,
  Refusal,
  type Item,
  type ItemRequest,
} from '@hand-me-down/contract';
import type { Caller, Context } from '../../context';
import { command, type Tx } from '../../db/command';
import {
  itemColumns,
  lockItemsInvolving,
  noLongerListed,
  ownItem,
  requestNotFound,
  stubFields,
  viewableItem,
  type ItemRow,
} from '../access';
import { discardPhotos } from '../photos';
import { forgetRecalls } from '../recalls';
import { findRequests, settleRequests } from '../requests';
import type { UserContent } from '../user-content';
import { getItem } from './items.queries';

// The two ways that a listing ends: given, or deleted.

/** Undefined asks for the chosen request, and null for someone who never asked. */
async function findRecipient(
  tx: Tx,
  item: ItemRow,
  requestId: string | null | undefined,
): Promise<ItemRequest | undefined> {
  if (requestId === null) return undefined;
  const requests = await findRequests(tx.db, { item_id: item.id });
  if (requestId === undefined) return requests.find(({ status }) => status === 'chosen');

  const named = requests.find(({ id }) => id === requestId);
  if (!named) throw requestNotFound();
  if (!liveRequestStatuses.includes(named.status)) {
    throw new Refusal('wrong_state', `That request is ${named.status}`);
  }
  return named;
}

export async function giveItem(tx: Tx, item: ItemRow, recipient?: ItemRequest): Promise<void> {
  await settleRequests(tx, item, 'given_elsewhere', recipient);
  await tx.db
    .updateTable('items')
    .set({
      status: 'given',
      reserved_for: recipient?.requester_id ?? null,
      given_at: tx.now,
      updated_at: tx.now,
    })
    .where('id', '=', item.id)
    .execute();
  const recipientId = recipient?.requester_id;
  if (recipientId) await tx.enqueue('fulfil-wanted-posts', { itemId: item.id, recipientId });
}

export function markGiven(
  ctx: Context,
  caller: Caller,
  id: string,
  requestId?: string | null,
): Promise<Item> {
  return command(ctx, caller, async (tx) => {
    const item = await ownItem(tx.db, caller.id, id, { lock: true });
    const recipient = await findRecipient(tx, item, requestId);

    const isRepeat =
      item.status === 'given' && item.reserved_for === (recipient?.requester_id ?? null);
    if (!isRepeat) {
      if (!isLiveItem(item.status) && item.status !== 'paused') throw noLongerListed(item.status);
      await giveItem(tx, item, recipient);
    }
    return getItem(tx.db, caller, id);
  });
}

/** Leaves a stub, so that likes and chats can still say what has gone. */
async function removeItem(tx: Tx, item: ItemRow): Promise<void> {
  if (item.status === 'deleted') return;
  await settleRequests(tx, item, 'removed');
  // Anyone may see a stub, so it must not bring back a title that a moderator hid.
  const title = item.status === 'hidden' ? '' : item.title;
  await tx.db
    .updateTable('items')
    .set({ ...stubFields, title, updated_at: tx.now })
    .where('id', '=', item.id)
    .execute();
  await discardPhotos(tx, { itemId: item.id });
  // Whoever took a given item still has it.
  if (!item.given_at) await forgetRecalls(tx, item.id);
}

export function deleteItem(ctx: Context, caller: Caller, id: string): Promise<Item> {
  return command(ctx, caller, async (tx) => {
    await removeItem(tx, await ownItem(tx.db, caller.id, id, { lock: true }));
    return getItem(tx.db, caller, id);
  });
}

export const itemContent = {
  snapshotPhotos: limits.photosPerItem,
  async snapshot(tx, reporterId, id) {
    const item = await viewableItem(tx.db, reporterId, id, { lock: true });
    const { title, description, category_id, district_code, status } = item;
    return {
      userId: item.owner_id,
      itemId: id,
      content: { title, description, category_id, district_code, status },
      photoPaths: item.photo_paths,
    };
  },

  export: async (db, userId) => ({
    records: {
      items: await db
        .selectFrom('items')
        .select(itemColumns)
        .where('owner_id', '=', userId)
        .execute(),
    },
  }),

  async erase(tx, userId) {
    for (const item of await lockItemsInvolving(tx, userId)) {
      if (item.owner_id === userId && !item.given_at) await removeItem(tx, item);
    }
    // Given items have nothing left to settle, and their photos go with all the others.
    await tx.db
      .updateTable('items')
      .set({ ...stubFields, title: '', updated_at: tx.now })
      .where('owner_id', '=', userId)
      .execute();
  },
} satisfies UserContent;
