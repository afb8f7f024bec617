import * as s from '../schema';
import { itemBrief } from './item';
import { itemRequest } from './request';

export const pickupMethod = s.oneOf(['collection', 'delivery']);

/** One meeting of two parents, for everything that one has reserved for the other. */
export const pickup = s.object({
  id: s.uuid(),
  at: s.timestamp(),
  method: pickupMethod,
  status: s.oneOf(['proposed', 'agreed', 'replaced', 'cancelled', 'collected', 'missed']),
  proposed_by: s.uuid(),
});
export type Pickup = s.Infer<typeof pickup>;

export const thanks = s.object({
  id: s.uuid(),
  text: s.string(),
  /** The caller wrote it or received it. */
  removable: s.boolean(),
  /** The caller wrote it. */
  is_mine: s.boolean(),
});
export type Thanks = s.Infer<typeof thanks>;

/** Where the arrangements of one chat stand. */
export const handOver = s.object({
  /** The same parent's other live requests to the same owner. */
  linked: s.array(s.object({ request: itemRequest, item: itemBrief })),
  agreed: s.nullable(pickup),
  /** Accepting it replaces the agreed one. */
  proposed: s.nullable(pickup),
  can_propose: s.boolean(),
  thanks: s.nullable(thanks),
  can_thank: s.boolean(),
});
export type HandOver = s.Infer<typeof handOver>;
