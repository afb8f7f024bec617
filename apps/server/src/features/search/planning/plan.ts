import { DAY, HOUR } from '../../../adapters/clock';
import type { Clue } from './estimate';
import type { Ring } from './geography';
import type { Census } from './known-words';
import { COST, probesFor, type Probe } from './probe';

/** The part of the country, and of the past, that one query covers. Times are in milliseconds. */
export interface Slice {
  ring: Ring;
  since: number;
  until: number;
}

/** Which index reads a slice, and the likely cost. Every plan gives the same rows. */
export type Plan = { cost: number } & (
  { by: 'time'; stopsEarly: boolean } | { by: 'district' } | { by: 'words'; probe: Probe }
);

export interface Demand {
  slice: Slice;
  /** Whether the rows are wanted in order of time alone. */
  inTimeOrder: boolean;
  wanted: number;
  /** The likely share of listings that match. */
  share: number;
  clues: Clue[];
  census: Census;
}

/** The likely share of listings between two times. */
export function shareOfTime({ since, until }: Omit<Slice, 'ring'>, census: Census): number {
  const span = Math.max(Math.min(until, census.newest) - since, HOUR);
  return Math.min(1, ((span / DAY) * census.perDay) / census.listings);
}

function byTime({ slice, inTimeOrder, wanted, share, census }: Demand): Plan {
  const all = census.listings * shareOfTime(slice, census);
  const untilFull = inTimeOrder ? wanted / (share * slice.ring.share) : Infinity;
  const cost = Math.min(all, untilFull) * COST.walkedRow;
  return { by: 'time', stopsEarly: inTimeOrder, cost };
}

function byDistrict({ slice, wanted, share, census }: Demand): Plan {
  const { length } = slice.ring.places;
  const all = census.listings * slice.ring.share * shareOfTime(slice, census);
  const rows = Math.min(all, (length * wanted) / share);
  return { by: 'district', cost: length * COST.district + rows * COST.walkedRow };
}

function byWords({ slice, clues, census }: Demand): Plan[] {
  return probesFor(clues, slice, census).map((probe) => ({ by: 'words', probe, cost: probe.cost }));
}

export function plansFor(demand: Demand): Plan[] {
  return [byTime(demand), byDistrict(demand), ...byWords(demand)];
}

export function choosePlan(demand: Demand): Plan {
  return plansFor(demand).reduce((best, plan) => (plan.cost < best.cost ? plan : best));
}
