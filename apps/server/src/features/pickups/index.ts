import type { Context } from '../../context';
import type { Routes } from '../../http/handlers';
import type { Workers } from '../../jobs/queue';
import type { UserContent } from '../user-content';
import { markAllCollected, recordMissedPickup } from './afterwards';
import { getHandOver } from './arrangement';
import { acceptPickup, cancelPickup, proposePickup } from './arranging';
import { sendPickupReminders } from './reminders';

export const pickupRoutes: Routes<'pickups'> = {
  getHandOver: ({ ctx, caller, params }) =>
    getHandOver(ctx.db, caller.id, params.id, ctx.clock.now()),
  proposePickup: ({ ctx, caller, params, body }) => proposePickup(ctx, caller, params.id, body),
  acceptPickup: ({ ctx, caller, params, body }) => acceptPickup(ctx, caller, params.id, body.id),
  cancelPickup: ({ ctx, caller, params, body }) => cancelPickup(ctx, caller, params.id, body.id),
  recordMissedPickup: ({ ctx, caller, params, body }) =>
    recordMissedPickup(ctx, caller, params.id, body.id),
  markAllCollected: ({ ctx, caller, params }) => markAllCollected(ctx, caller, params.id),
};

export function pickupWorkers(ctx: Context): Pick<Workers, 'send-pickup-reminders'> {
  return {
    'send-pickup-reminders': { run: () => sendPickupReminders(ctx), schedule: '* * * * *' },
  };
}

/** A reported chat's snapshot holds its pickups, as lines of the chat. */
export const pickupContent = {
  export: async (db, userId) => ({
    records: {
      pickups: await db
        .selectFrom('pickups')
        .select(['id', 'conversation_id', 'at', 'method', 'status', 'proposed_by'])
        .where((eb) => eb.or([eb('owner_id', '=', userId), eb('requester_id', '=', userId)]))
        .execute(),
    },
  }),
} satisfies UserContent;
