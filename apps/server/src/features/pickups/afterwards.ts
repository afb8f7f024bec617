import { limits, Refusal, type Pickup } from '@hand-me-down/contract';
import type { Caller, Context } from '../../context';
import { command, type Tx } from '../../db/command';
import { markStepsRead } from '../conversations';
import { giveItem } from '../items';
import { sendNotices } from '../notices';
import {
  chooseNextRequester,
  countMissedPickups,
  moveRequest,
  setPickupStatus,
  type PickupRow,
} from '../requests';
import { lockArrangement, type Arrangement, type Linked } from './arrangement';
import { changePickup } from './arranging';

function reservedByCaller({ chat, linked }: Arrangement, caller: Caller): Linked[] {
  if (chat.owner_id !== caller.id)
    throw new Refusal('not_allowed', 'Only the item’s owner can do that');
  return linked.filter(({ request }) => request.status === 'chosen');
}

/** A repeat finds nothing left reserved, and so changes nothing. */
export function markAllCollected(ctx: Context, caller: Caller, chatId: string): Promise<void> {
  return command(ctx, caller, async (tx) => {
    const arrangement = await lockArrangement(tx, caller.id, chatId);
    for (const { item, request } of reservedByCaller(arrangement, caller)) {
      await giveItem(tx, item, request);
      if (request.conversation_id !== chatId) await markStepsRead(tx, request.conversation_id);
    }
  });
}

async function tellIfShown(tx: Tx, { id, requester_id }: PickupRow): Promise<void> {
  if ((await countMissedPickups(tx.db, requester_id, tx.now)) === 0) return;
  await sendNotices(tx, [
    {
      user_id: requester_id,
      kind: 'missed_pickups',
      title: 'Missed pickups now show on your requests',
      body:
        'More than one giver has said that you didn’t turn up. Each shows for ' +
        `${limits.missedPickupDays} days. If that is wrong, tell us in Feedback and help.`,
      link: '/settings/help',
      occasion: `missed ${id}`,
    },
  ]);
}

export function recordMissedPickup(
  ctx: Context,
  caller: Caller,
  chatId: string,
  id: string,
): Promise<Pickup> {
  return changePickup(
    ctx,
    caller,
    { chatId, id, from: ['agreed'], to: 'missed' },
    async (tx, pickup, arrangement) => {
      const reserved = reservedByCaller(arrangement, caller);
      if (new Date(pickup.at) > tx.now)
        throw new Refusal('wrong_state', 'The agreed time hasn’t come yet');

      await setPickupStatus(tx, pickup, 'missed');
      for (const { item, request } of reserved) {
        await moveRequest(tx, request, { to: 'declined', says: 'pickup_missed', by: caller.id });
        await chooseNextRequester(tx, item);
      }
      await tellIfShown(tx, pickup);
    },
  );
}
