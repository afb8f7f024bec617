import type { HandOver, ItemRequest, Pickup } from '@hand-me-down/contract';
import type { Tx } from '../../db/command';
import { statement } from '../../db/statement';
import type { Db, Row } from '../../db/tables';
import {
  itemColumns,
  itemIsLive,
  myConversation,
  parentVisible,
  requestIsLive,
  requestJson,
  toItemBrief,
  viewable,
  type ItemRow,
} from '../access';
import { thanksFor } from '../parents';
import { livePickups, type Pair, type PickupRow } from '../requests';

export interface Linked {
  request: ItemRequest;
  item: ItemRow;
}

/** One chat, with everything that is under way between its two parents. */
export interface Arrangement {
  chat: Row<'conversations'>;
  /** Every live request between the two, earliest first. */
  linked: Linked[];
  /** This chat's own, if it is among them. */
  own: Linked | undefined;
  pickups: PickupRow[];
}

export function pairOf({ owner_id, requester_id }: Row<'conversations'>): Pair | undefined {
  return owner_id && requester_id ? { owner_id, requester_id } : undefined;
}

const linkedRequests = statement({ owner_id: 'uuid', requester_id: 'uuid' }, (db, pair) =>
  db
    .selectFrom('conversations')
    .innerJoin('requests', 'requests.id', 'conversations.request_id')
    .innerJoin('items', 'items.id', 'requests.item_id')
    .select(itemColumns)
    .select(requestJson.as('request'))
    .where('conversations.owner_id', '=', pair.owner_id)
    .where('conversations.requester_id', '=', pair.requester_id)
    .where(requestIsLive)
    .where(itemIsLive)
    .where(viewable(pair.requester_id))
    .where(parentVisible(null, 'requests.requester_id'))
    .orderBy('requests.created_at'),
);

async function arrangementOf(db: Db, chat: Row<'conversations'>): Promise<Arrangement> {
  const pair = pairOf(chat);
  if (!pair) return { chat, linked: [], own: undefined, pickups: [] };
  const linked = (await linkedRequests(db, pair)).map(({ request, ...item }) => ({
    request,
    item,
  }));
  const own = linked.find(({ request }) => request.id === chat.request_id);
  return { chat, linked, own, pickups: await livePickups(db, pair) };
}

/** Locks every item between the two, so that changes made in linked chats take turns. */
export async function lockArrangement(
  tx: Tx,
  userId: string,
  chatId: string,
): Promise<Arrangement> {
  const chat = await myConversation(tx.db, userId, chatId);
  await tx.db
    .selectFrom('conversations')
    .innerJoin('requests', 'requests.id', 'conversations.request_id')
    .innerJoin('items', 'items.id', 'requests.item_id')
    .select('items.id')
    .where('conversations.owner_id', '=', chat.owner_id)
    .where('conversations.requester_id', '=', chat.requester_id)
    .orderBy('items.id')
    .forNoKeyUpdate('items')
    .execute();
  const arrangement = await arrangementOf(tx.db, chat);
  for (const { request } of arrangement.linked) {
    tx.record({ type: 'conversation', conversationId: request.conversation_id });
  }
  return arrangement;
}

/** The item is reserved for this requester, or still could be. */
export function canMeetOver(own: Linked | undefined): own is Linked {
  return own?.request.status === 'chosen' || own?.item.status === 'available';
}

export function toPickup({ id, at, method, status, proposed_by }: PickupRow): Pickup {
  return { id, at, method, status, proposed_by };
}

export async function getHandOver(
  db: Db,
  userId: string,
  chatId: string,
  now: Date,
): Promise<HandOver> {
  const chat = await myConversation(db, userId, chatId);
  const [{ linked, own, pickups }, thanks] = await Promise.all([
    arrangementOf(db, chat),
    thanksFor(db, userId, chat.request_id),
  ]);
  const shown = canMeetOver(own) ? pickups.map(toPickup) : [];
  const isCovered = own?.request.status === 'chosen';
  return {
    linked: linked
      .filter((one) => one !== own)
      .map(({ request, item }) => ({ request, item: toItemBrief(item, item.photo_paths[0]) })),
    agreed: shown.find(({ status }) => status === 'agreed' && isCovered) ?? null,
    proposed: shown.find(({ status, at }) => status === 'proposed' && new Date(at) > now) ?? null,
    can_propose: canMeetOver(own),
    ...thanks,
  };
}
