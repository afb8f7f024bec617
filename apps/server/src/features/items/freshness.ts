import { isLiveItem, type Item } from '@hand-me-down/contract';
import type { Caller, Context } from '../../context';
import { command } from '../../db/command';
import { confirmedAt, noLongerListed, ownItem } from '../access';
import { getItem } from './items.queries';
import { checkItemLimit } from './listing';

// An owner's answers to "Still available?". The asking is in ../upkeep.

/** Passes over ids that are not the caller's available items, since a checklist may be out of date. */
export function confirmItems(ctx: Context, caller: Caller, ids: string[]): Promise<void> {
  return command(ctx, caller, async (tx) => {
    await tx.db
      .updateTable('items')
      .set(confirmedAt(tx.now))
      .where('id', 'in', ids)
      .where('owner_id', '=', caller.id)
      .where('status', '=', 'available')
      .execute();
  });
}

export function relistItem(ctx: Context, caller: Caller, id: string): Promise<Item> {
  return command(ctx, caller, async (tx) => {
    const { status } = await ownItem(tx.db, caller.id, id, { lock: true });
    if (status === 'paused') {
      await checkItemLimit(tx, caller.id);
      await tx.db
        .updateTable('items')
        .set({ status: 'available', ...confirmedAt(tx.now) })
        .where('id', '=', id)
        .execute();
      await tx.enqueue('announce-listing', { itemId: id, at: tx.now.toISOString() });
    } else if (!isLiveItem(status)) {
      throw noLongerListed(status);
    }
    return getItem(tx.db, caller, id);
  });
}
