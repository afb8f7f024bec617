import {
  canAct,
  limits,
  Refusal,
  requestTransitions,
  type ItemRequest,
  type ItemStatus,
  type RequestAction,
  type SystemMessageKind,
} from '@hand-me-down/contract';
import type { Caller, Context } from '../../context';
import { command, type Tx } from '../../db/command';
import { lockUnsettledItems, requestNotFound, viewableItem, type ItemRow } from '../access';
import { appendMessage, openConversation } from '../conversations';
import { countLiveRequests, findLiveRequests, findRequests } from './requests.queries';
import { moveRequest } from './transitions';

const announcements: Record<RequestAction, SystemMessageKind> = {
  choose: 'chosen',
  unreserve: 'unreserved',
  decline: 'declined',
  withdraw: 'withdrawn',
  reopen: 'requested',
};

function notAvailable(status: ItemStatus): Refusal {
  return new Refusal(
    'wrong_state',
    status === 'reserved'
      ? 'This item is reserved for another parent'
      : 'This item is no longer available',
  );
}

async function checkRequestLimit(tx: Tx, userId: string): Promise<void> {
  if ((await countLiveRequests(tx.db, userId)) >= limits.liveRequests) {
    throw new Refusal(
      'request_limit',
      `You can have up to ${limits.liveRequests} open requests. Withdraw one to ask for this.`,
    );
  }
}

export function requestItem(
  ctx: Context,
  caller: Caller,
  itemId: string,
  note?: string,
): Promise<ItemRequest> {
  return command(ctx, caller, async (tx) => {
    const item = await viewableItem(tx.db, caller.id, itemId, { lock: true });
    if (item.owner_id === caller.id) {
      throw new Refusal('not_allowed', 'You can’t request your own item');
    }
    const pair = { item_id: item.id, requester_id: caller.id };
    const [existing] = await findRequests(tx.db, pair);
    if (existing) return existing;
    if (item.status !== 'available' || !item.owner_id) throw notAvailable(item.status);
    await checkRequestLimit(tx, caller.id);

    const request = await tx.db
      .insertInto('requests')
      .values({ ...pair, note_seq: note ? 2 : null, waiting_since: tx.now, created_at: tx.now })
      .returning(['id', 'item_id', 'requester_id', 'status', 'created_at'])
      .executeTakeFirstOrThrow();
    const conversationId = await openConversation(tx, {
      request_id: request.id,
      owner_id: item.owner_id,
      requester_id: caller.id,
    });
    const fromMe = { conversationId, senderId: caller.id };
    await appendMessage(tx, { ...fromMe, kind: 'requested' });
    if (note) await appendMessage(tx, { ...fromMe, kind: 'text', body: note, notify: false });
    return { ...request, conversation_id: conversationId };
  });
}

/** A request that the caller made or received, with its item locked. */
async function myRequest(tx: Tx, userId: string, id: string): Promise<[ItemRequest, ItemRow]> {
  const { item_id } = await tx.db
    .selectFrom('requests')
    .innerJoin('conversations', 'conversations.request_id', 'requests.id')
    .innerJoin('inbox', 'inbox.conversation_id', 'conversations.id')
    .select('requests.item_id')
    .where('requests.id', '=', id)
    .where('inbox.user_id', '=', userId)
    .executeTakeFirstOrThrow(requestNotFound);
  const item = await viewableItem(tx.db, userId, item_id, { lock: true });
  const [request] = await findRequests(tx.db, { id });
  if (!request) throw requestNotFound();
  return [request, item];
}

/** Nobody is sent to meet a suspended stranger. */
async function checkCanBeChosen(tx: Tx, request: ItemRequest): Promise<void> {
  await tx.db
    .selectFrom('profiles')
    .select('id')
    .where('id', '=', request.requester_id)
    .where('suspended', '=', false)
    .executeTakeFirstOrThrow(
      () => new Refusal('wrong_state', 'This parent can’t be chosen at the moment'),
    );
}

/** Repeating an action succeeds, and tells nobody a second time. */
async function act(
  tx: Tx,
  userId: string,
  requestId: string,
  action: RequestAction,
): Promise<ItemRequest> {
  const [request, item] = await myRequest(tx, userId, requestId);
  const role = item.owner_id === userId ? 'owner' : 'requester';
  const { by, from, to } = requestTransitions[action];

  if (role !== by) {
    const who = by === 'owner' ? 'the item’s owner' : 'the parent who asked';
    throw new Refusal('not_allowed', `Only ${who} can do that`);
  }
  if (request.status === to) return request;
  if (!canAct(action, { role, request: request.status, item: item.status })) {
    if (from.includes(request.status)) throw notAvailable(item.status);
    throw new Refusal('wrong_state', `This request is already ${request.status}`);
  }
  if (action === 'choose') await checkCanBeChosen(tx, request);
  if (action === 'reopen') await checkRequestLimit(tx, userId);
  return moveRequest(tx, request, { to, says: announcements[action], by: userId });
}

export function actOnRequest(
  ctx: Context,
  caller: Caller,
  requestId: string,
  action: RequestAction,
): Promise<ItemRequest> {
  return command(ctx, caller, (tx) => act(tx, caller.id, requestId, action));
}

/** Also reserves the caller's other available items that the same parent is waiting for. */
export function chooseWithLinked(
  ctx: Context,
  caller: Caller,
  requestId: string,
): Promise<ItemRequest> {
  return command(ctx, caller, async (tx) => {
    const items = await lockUnsettledItems(tx, caller.id);
    const chosen = await act(tx, caller.id, requestId, 'choose');
    const isFree = ({ item_id }: ItemRequest): boolean =>
      items.some(
        ({ id, owner_id, status }) =>
          id === item_id && owner_id === caller.id && status === 'available',
      );
    const theirs = chosen.requester_id
      ? await findLiveRequests(tx.db, { requester_id: chosen.requester_id })
      : [];
    for (const request of theirs.filter(isFree)) await act(tx, caller.id, request.id, 'choose');
    return chosen;
  });
}
