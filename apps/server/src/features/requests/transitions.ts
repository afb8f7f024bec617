import type { ItemRequest, RequestStatus, SystemMessageKind } from '@hand-me-down/contract';
import type { Tx } from '../../db/command';
import { confirmedAt, lockItemsInvolving, parentVisible, type ItemRow } from '../access';
import { appendMessage } from '../conversations';
import type { UserContent } from '../user-content';
import { releasePickups } from './pickup-rows';
import { findLiveRequests, findRequests } from './requests.queries';

// Every function here expects its item to be locked, and the rules to have been checked.

interface Change {
  to: RequestStatus;
  says: SystemMessageKind;
  /** Null for a moderator. */
  by: string | null;
  notify?: boolean;
}

/** Keeps an item's reservation in step with its chosen request. A hidden item stays hidden. */
async function setReservation(tx: Tx, itemId: string, forId: string | null): Promise<void> {
  await tx.db
    .updateTable('items')
    .set((eb) => ({
      reserved_for: forId,
      ...confirmedAt(tx.now),
      status: eb
        .case()
        .when('status', 'in', ['available', 'reserved'])
        .then(eb.val(forId ? ('reserved' as const) : ('available' as const)))
        .else(eb.ref('status'))
        .end(),
    }))
    .where('id', '=', itemId)
    .execute();
  // Time spent behind another parent's reservation does not count towards lapsing.
  await tx.db
    .updateTable('requests')
    .set({ waiting_since: tx.now })
    .where('item_id', '=', itemId)
    .where('status', '=', 'open')
    .execute();
  // Everyone who is waiting has the item's state in their chat's header.
  for (const { conversation_id } of await findLiveRequests(tx.db, { item_id: itemId })) {
    tx.record({ type: 'conversation', conversationId: conversation_id });
  }
}

/** The one way a request changes state: with its reservation, its pickup and a line in its chat. */
export async function moveRequest(
  tx: Tx,
  request: ItemRequest,
  { to, says, by, notify }: Change,
): Promise<ItemRequest> {
  await tx.db
    .updateTable('requests')
    .set({ status: to, waiting_since: tx.now })
    .where('id', '=', request.id)
    .execute();
  if (to === 'chosen' || request.status === 'chosen') {
    await setReservation(tx, request.item_id, to === 'chosen' ? request.requester_id : null);
  }
  await appendMessage(tx, {
    conversationId: request.conversation_id,
    senderId: by,
    kind: says,
    notify,
  });
  if (says === 'given') await releasePickups(tx, request, 'collected', by);
  else if (to !== 'chosen') await releasePickups(tx, request, 'cancelled', by);
  return { ...request, status: to };
}

/** The recipient's request stays `chosen` for good, so a given item has none left to end. */
async function unsettledRequests(
  tx: Tx,
  item: ItemRow,
  requesterId?: string,
): Promise<ItemRequest[]> {
  if (item.given_at) return [];
  return findLiveRequests(tx.db, {
    item_id: item.id,
    ...(requesterId && { requester_id: requesterId }),
  });
}

/** Ends every request but that of the recipient, if there is one. */
export async function settleRequests(
  tx: Tx,
  item: ItemRow,
  outcome: 'given_elsewhere' | 'removed' | 'paused',
  recipient?: ItemRequest,
): Promise<void> {
  for (const request of await unsettledRequests(tx, item)) {
    if (request.id === recipient?.id) continue;
    await moveRequest(
      tx,
      request,
      outcome === 'paused'
        ? { to: 'lapsed', says: outcome, by: null }
        : { to: 'declined', says: outcome, by: item.owner_id },
    );
  }
  if (recipient)
    await moveRequest(tx, recipient, { to: 'chosen', says: 'given', by: item.owner_id });
}

/** For moderation: nobody, or else just `requesterId`, is left expecting to meet over this item. */
export async function releaseReservation(
  tx: Tx,
  item: ItemRow,
  requesterId?: string,
): Promise<void> {
  for (const request of await unsettledRequests(tx, item, requesterId)) {
    if (request.status === 'chosen')
      await moveRequest(tx, request, { to: 'open', says: 'unreserved', by: null });
    else await releasePickups(tx, request, 'cancelled', null);
  }
}

/** Reserves an available item for whoever has waited longest, if anyone has. */
export async function chooseNextRequester(tx: Tx, item: ItemRow): Promise<void> {
  const next = await tx.db
    .selectFrom('requests')
    .select('id')
    .where('item_id', '=', item.id)
    .where('status', '=', 'open')
    .where(parentVisible(null, 'requests.requester_id'))
    .orderBy('created_at')
    .executeTakeFirst();
  for (const request of next ? await findRequests(tx.db, next) : []) {
    await moveRequest(tx, request, { to: 'chosen', says: 'chosen', by: item.owner_id });
  }
}

/** A parent's live requests for any of these items. */
async function unsettledAmong(
  tx: Tx,
  items: ItemRow[],
  requester_id: string,
): Promise<ItemRequest[]> {
  const ids = new Set(items.filter(({ given_at }) => !given_at).map(({ id }) => id));
  return (await findLiveRequests(tx.db, { requester_id })).filter(({ item_id }) =>
    ids.has(item_id),
  );
}

/** For a block. Each request ends as the blocker could have ended it, so nothing shows why. */
export async function endRequestsBetween(
  tx: Tx,
  items: ItemRow[],
  blockerId: string,
  blockedId: string,
): Promise<void> {
  const endings = [
    { ownerId: blockerId, requesterId: blockedId, to: 'declined' },
    { ownerId: blockedId, requesterId: blockerId, to: 'withdrawn' },
  ] as const;
  for (const { ownerId, requesterId, to } of endings) {
    const owned = items.filter(({ owner_id }) => owner_id === ownerId);
    for (const request of await unsettledAmong(tx, owned, requesterId)) {
      await moveRequest(tx, request, { to, says: to, by: blockerId, notify: false });
    }
  }
}

export const requestContent = {
  export: async (db, requester_id) => ({
    records: { requests: await findRequests(db, { requester_id }) },
  }),

  async erase(tx, userId) {
    const items = await lockItemsInvolving(tx, userId);
    for (const request of await unsettledAmong(tx, items, userId)) {
      await moveRequest(tx, request, { to: 'withdrawn', says: 'withdrawn', by: userId });
    }
  },
} satisfies UserContent;
