import type { Routes } from '../../http/handlers';
import { ownItem } from '../access';
import { listReceivedRequests } from './requests.queries';
import { actOnRequest, chooseWithLinked, requestItem } from './requests.service';

export { countMissedPickups } from './missed-pickups';
export {
  announcePickup,
  livePickups,
  reminderOccasion,
  setPickupStatus,
  type Pair,
  type PickupRow,
} from './pickup-rows';
export { findRequests } from './requests.queries';
export { readmitRequests } from './restoring';

export {
  chooseNextRequester,
  endRequestsBetween,
  moveRequest,
  releaseReservation,
  requestContent,
  settleRequests,
} from './transitions';

export const requestRoutes: Routes<'requests'> = {
  requestItem: ({ ctx, caller, params, body }) => requestItem(ctx, caller, params.id, body.message),
  listItemRequests: async ({ ctx, caller, params, query }) =>
    listReceivedRequests(
      ctx.db,
      await ownItem(ctx.db, caller.id, params.id),
      query,
      ctx.clock.now(),
    ),
  chooseRequest: ({ ctx, caller, params, body }) =>
    body.with_linked
      ? chooseWithLinked(ctx, caller, params.id)
      : actOnRequest(ctx, caller, params.id, 'choose'),
  unreserveRequest: ({ ctx, caller, params }) => actOnRequest(ctx, caller, params.id, 'unreserve'),
  declineRequest: ({ ctx, caller, params }) => actOnRequest(ctx, caller, params.id, 'decline'),
  withdrawRequest: ({ ctx, caller, params }) => actOnRequest(ctx, caller, params.id, 'withdraw'),
  reopenRequest: ({ ctx, caller, params }) => actOnRequest(ctx, caller, params.id, 'reopen'),
};
