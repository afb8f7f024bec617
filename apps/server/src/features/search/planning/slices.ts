import { DAY } from '../../../adapters/clock';
import { growRing, type Ring } from './geography';
import type { Census } from './known-words';
import { shareOfTime, type Plan, type Slice } from './plan';
import { coversEverywhere } from './probe';

/** Where a sweep has still to look. */
export type Ground = Pick<Ring, 'origin' | 'inner' | 'outer'> & Omit<Slice, 'ring'>;

/** How a sweep cuts up its ground, so that the slices come in the order of the results. */
interface Cutter {
  /** The first slice, sized to hold this share of all listings. */
  next: (ground: Ground, share: number, census: Census) => Slice;
  /** Takes in whatever else the plan will read anyway. */
  stretch: (ground: Ground, slice: Slice, plan: Plan, census: Census) => Slice;
  /** Null once the slice has reached the end. */
  rest: (ground: Ground, slice: Slice) => Ground | null;
}

export const outwards: Cutter = {
  next: (ground, share, census) => ({
    ring: growRing(ground, share / shareOfTime(ground, census)),
    since: ground.since,
    until: ground.until,
  }),
  stretch(ground, slice, plan) {
    const ignoresPlace =
      plan.by === 'time' || (plan.by === 'words' && coversEverywhere(plan.probe));
    // These plans go by the ring's distances, and never look at its districts.
    return ignoresPlace ? { ...slice, ring: { ...slice.ring, outer: ground.outer } } : slice;
  },
  rest: (ground, { ring }) =>
    ring.outer < ground.outer ? { ...ground, inner: ring.outer + 1 } : null,
};

/** A walk that stops once the page is full may overrun by this many slices. Then it is planned afresh. */
const PATIENCE = 8;

export const backInTime: Cutter = {
  next(ground, share, census) {
    const ring = growRing(ground);
    const days = ((share / ring.share) * census.listings) / census.perDay;
    const since = Math.floor(Math.min(ground.until, census.newest) - days * DAY);
    const isLast = share >= ring.share / 2 || since <= Math.max(ground.since, 0);
    return { ring, since: isLast ? ground.since : since, until: ground.until };
  },
  stretch(ground, slice, plan, census) {
    if (plan.by === 'district' || (plan.by === 'time' && !plan.stopsEarly)) return slice;
    if (plan.by === 'time') {
      const span = Math.max(0, Math.min(slice.until, census.newest) - slice.since);
      return { ...slice, since: Math.max(ground.since, slice.since - PATIENCE * span) };
    }
    const [firstDay = -Infinity] = plan.probe.days;
    return { ...slice, since: Math.max(ground.since, firstDay * DAY) };
  },
  rest: (ground, { since }) => (since > ground.since ? { ...ground, until: since } : null),
};
