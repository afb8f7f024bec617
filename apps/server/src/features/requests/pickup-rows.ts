import {
  ukTimeLabel,
  type ItemRequest,
  type Pickup,
  type SystemMessageKind,
} from '@hand-me-down/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { Tx } from '../../db/command';
import { statement, type Placeholders } from '../../db/statement';
import type { Db, Row, Tables } from '../../db/tables';
import { appendMessage } from '../conversations';

// The part of pickups that a request's changes must keep in step. Arranging one is in ../pickups.

export type PickupRow = Row<'pickups'>;

export interface Pair {
  owner_id: string;
  requester_id: string;
}

const pairInputs = { owner_id: 'uuid', requester_id: 'uuid' } as const;

function selectLive(
  db: Db,
  { owner_id, requester_id }: Placeholders<typeof pairInputs>,
): SelectQueryBuilder<Tables, 'pickups', PickupRow> {
  return db
    .selectFrom('pickups')
    .select(['id', 'owner_id', 'requester_id', 'conversation_id', 'proposed_by'])
    .select(['at', 'method', 'status', 'reminded', 'followed_up'])
    .where('owner_id', '=', owner_id)
    .where('requester_id', '=', requester_id)
    .where('status', 'in', ['proposed', 'agreed'])
    .orderBy('id');
}

export const livePickups = statement(pairInputs, selectLive);

/** So that two changes to linked requests cannot each leave the pickup to the other. */
const lockLivePickups = statement(pairInputs, (db, parents) => selectLive(db, parents).forUpdate());

export const reminderOccasion = (pickupId: string): string => `reminder ${pickupId}`;

export async function setPickupStatus(
  tx: Tx,
  pickup: PickupRow,
  status: Pickup['status'],
): Promise<PickupRow> {
  await tx.db.updateTable('pickups').set({ status }).where('id', '=', pickup.id).execute();
  if (pickup.reminded) {
    // Its reminder would now be untrue, and may not have been pushed or mailed yet.
    await tx.db
      .deleteFrom('notices')
      .where('user_id', 'in', [pickup.owner_id, pickup.requester_id])
      .where('occasion', '=', reminderOccasion(pickup.id))
      .execute();
  }
  return { ...pickup, status };
}

export async function announcePickup(
  tx: Tx,
  pickup: PickupRow,
  line: { conversationId: string; senderId: string | null; kind: SystemMessageKind },
): Promise<void> {
  await appendMessage(tx, { ...line, detail: `${pickup.method} on ${ukTimeLabel(pickup.at)}` });
}

async function reservesAnother(tx: Tx, pair: Pair, itemId: string): Promise<boolean> {
  const other = await tx.db
    .selectFrom('items')
    .select('id')
    .where('reserved_for', '=', pair.requester_id)
    .where('owner_id', '=', pair.owner_id)
    .where('status', '=', 'reserved')
    .where('id', '<>', itemId)
    .executeTakeFirst();
  return other !== undefined;
}

/**
 * Follows a request that no longer needs a meeting. The pickup lasts while anything else is reserved
 * between the two; otherwise it ends, and nobody is left waiting on a doorstep.
 */
export async function releasePickups(
  tx: Tx,
  request: ItemRequest,
  outcome: 'collected' | 'cancelled',
  by: string | null,
): Promise<void> {
  const { owner_id } = await tx.db
    .selectFrom('items')
    .select('owner_id')
    .where('id', '=', request.item_id)
    .executeTakeFirstOrThrow();
  if (!owner_id || !request.requester_id) return;
  const pair = { owner_id, requester_id: request.requester_id };
  const pickups = await lockLivePickups(tx.db, pair);
  if (pickups.length === 0 || (await reservesAnother(tx, pair, request.item_id))) return;

  const conversationId = request.conversation_id;
  const wasReserved = request.status === 'chosen';
  for (const pickup of pickups.filter(
    (one) => wasReserved || one.conversation_id === conversationId,
  )) {
    await setPickupStatus(tx, pickup, pickup.status === 'agreed' ? outcome : 'cancelled');
    if (outcome === 'cancelled' && pickup.status === 'agreed') {
      await announcePickup(tx, pickup, { conversationId, senderId: by, kind: 'pickup_cancelled' });
    }
  }
}
