import * as s from '../schema';
import { parent } from './profile';

/** Hosting and going both end with an account, so neither is ever a "Deleted user". */
export const participant = s.object({ ...parent.shape, id: s.uuid() });
export type Participant = s.Infer<typeof participant>;

export const meetup = s.object({
  id: s.uuid(),
  title: s.string(),
  venue: s.string(),
  details: s.string(),
  district_code: s.string(),
  distance_miles: s.nullable(s.integer()),
  starts_at: s.timestamp(),
  /** Only its host ever sees a hidden one. */
  status: s.oneOf(['scheduled', 'cancelled', 'hidden']),
  host: participant,
  /** Without the host. */
  going_count: s.integer(),
  /** The caller's own part in it. */
  role: s.nullable(s.oneOf(['host', 'going'])),
});
export type Meetup = s.Infer<typeof meetup>;
