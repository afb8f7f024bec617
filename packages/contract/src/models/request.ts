import { requestStatuses } from '../rules/hand-over';
import * as s from '../schema';
import { parent } from './profile';

export const itemRequest = s.object({
  id: s.uuid(),
  item_id: s.uuid(),
  requester_id: s.nullable(s.uuid()),
  status: s.oneOf(requestStatuses),
  conversation_id: s.uuid(),
  created_at: s.timestamp(),
});
export type ItemRequest = s.Infer<typeof itemRequest>;

/** A request as the item's owner weighs it. */
export const receivedRequest = s.object({
  ...itemRequest.shape,
  requester: parent,
  note: s.nullable(s.string()),
  distance_miles: s.nullable(s.integer()),
  joined_at: s.nullable(s.timestamp()),
  given_count: s.integer(),
  received_count: s.integer(),
  /** In the last 90 days, and zero unless two different givers recorded one. */
  missed_pickups: s.integer(),
});
export type ReceivedRequest = s.Infer<typeof receivedRequest>;
