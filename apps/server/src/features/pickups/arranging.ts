import { limits, Refusal, type Body, type Pickup } from '@hand-me-down/contract';
import type { Caller, Context } from '../../context';
import { command, type Tx } from '../../db/command';
import { announcePickup, moveRequest, setPickupStatus, type PickupRow } from '../requests';
import { requireTimeAhead } from '../times';
import { canMeetOver, lockArrangement, pairOf, toPickup, type Arrangement } from './arrangement';

const cannotArrange = (): Refusal =>
  new Refusal('wrong_state', 'A pickup can’t be arranged for this item now');

const changedSince = (): Refusal =>
  new Refusal('wrong_state', 'That pickup has changed. Check the chat for the latest.');

function findPickup(tx: Tx, id: string): Promise<PickupRow | undefined> {
  return tx.db.selectFrom('pickups').selectAll().where('id', '=', id).executeTakeFirst();
}

function isBetween(pickup: PickupRow, { chat }: Arrangement): boolean {
  return pickup.owner_id === chat.owner_id && pickup.requester_id === chat.requester_id;
}

/** Changes one of a chat's pickups to `status`. A repeat succeeds, and tells nobody again. */
export function changePickup(
  ctx: Context,
  caller: Caller,
  {
    chatId,
    id,
    from,
    to,
  }: { chatId: string; id: string; from: Pickup['status'][]; to: Pickup['status'] },
  change: (tx: Tx, pickup: PickupRow, arrangement: Arrangement) => Promise<void>,
): Promise<Pickup> {
  return command(ctx, caller, async (tx) => {
    const arrangement = await lockArrangement(tx, caller.id, chatId);
    const pickup = await findPickup(tx, id);
    if (!pickup || !isBetween(pickup, arrangement)) {
      throw new Refusal('not_found', 'This pickup can’t be found');
    }
    if (pickup.status === to) return toPickup(pickup);
    if (!from.includes(pickup.status)) throw changedSince();
    await change(tx, pickup, arrangement);
    return toPickup({ ...pickup, status: to });
  });
}

async function replace(
  tx: Tx,
  { pickups }: Arrangement,
  status: 'proposed' | 'agreed',
): Promise<void> {
  const earlier = pickups.find((pickup) => pickup.status === status);
  if (earlier) await setPickupStatus(tx, earlier, 'replaced');
}

export function proposePickup(
  ctx: Context,
  caller: Caller,
  chatId: string,
  form: Body<'proposePickup'>,
): Promise<Pickup> {
  return command(ctx, caller, async (tx) => {
    const arrangement = await lockArrangement(tx, caller.id, chatId);
    const earlier = await findPickup(tx, form.id);
    if (earlier && isBetween(earlier, arrangement)) return toPickup(earlier);
    if (earlier) throw new Refusal('id_taken', 'Another pickup already has that id');

    requireTimeAhead(tx.now, 'at', form.at, limits.pickupDaysAhead);
    const pair = pairOf(arrangement.chat);
    if (!pair || !canMeetOver(arrangement.own)) throw cannotArrange();

    await replace(tx, arrangement, 'proposed');
    const pickup = await tx.db
      .insertInto('pickups')
      .values({ ...form, ...pair, conversation_id: chatId, proposed_by: caller.id })
      .returningAll()
      .executeTakeFirstOrThrow();
    await announcePickup(tx, pickup, {
      conversationId: chatId,
      senderId: caller.id,
      kind: 'pickup_proposed',
    });
    return toPickup(pickup);
  });
}

export function acceptPickup(
  ctx: Context,
  caller: Caller,
  chatId: string,
  id: string,
): Promise<Pickup> {
  return changePickup(
    ctx,
    caller,
    { chatId, id, from: ['proposed'], to: 'agreed' },
    async (tx, pickup, arrangement) => {
      if (pickup.proposed_by === caller.id) {
        throw new Refusal('not_allowed', 'Only the other parent can accept your proposal');
      }
      if (new Date(pickup.at) <= tx.now)
        throw new Refusal('wrong_state', 'That time has passed. Suggest another.');
      const { own, linked } = arrangement;
      // The owner has consented only for the chat in which they proposed, or are now accepting.
      const isOwner = caller.id === pickup.owner_id;
      const subject = isOwner
        ? own
        : linked.find(({ request }) => request.conversation_id === pickup.conversation_id);
      const isCovered = own?.request.status === 'chosen';
      if (!canMeetOver(subject) && !isCovered) throw cannotArrange();

      // Nobody should set out for something that may go to another parent meanwhile.
      if (subject?.item.status === 'available') {
        await moveRequest(tx, subject.request, {
          to: 'chosen',
          says: 'chosen',
          by: pickup.owner_id,
          notify: false,
        });
      }
      await replace(tx, arrangement, 'agreed');
      await setPickupStatus(tx, pickup, 'agreed');
      await announcePickup(tx, pickup, {
        conversationId: chatId,
        senderId: caller.id,
        kind: 'pickup_agreed',
      });
    },
  );
}

export function cancelPickup(
  ctx: Context,
  caller: Caller,
  chatId: string,
  id: string,
): Promise<Pickup> {
  return changePickup(
    ctx,
    caller,
    { chatId, id, from: ['proposed', 'agreed'], to: 'cancelled' },
    async (tx, pickup) => {
      const isOver = pickup.status === 'agreed' && new Date(pickup.at) <= tx.now;
      if (isOver && caller.id !== pickup.owner_id) {
        throw new Refusal(
          'wrong_state',
          'That time has passed. Suggest another, or send a message.',
        );
      }
      await setPickupStatus(tx, pickup, 'cancelled');
      await announcePickup(tx, pickup, {
        conversationId: chatId,
        senderId: caller.id,
        kind: 'pickup_cancelled',
      });
    },
  );
}
