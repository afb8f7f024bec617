import { DAY, HOUR } from '../../../adapters/clock';
import type { Clue } from './estimate';
import { isEverywhere, type Place, type Ring } from './geography';
import type { Census } from './known-words';

/** The part of the country, and of the past, that one query covers. Times are in milliseconds. */
export interface Slice {
  ring: Ring;
  since: number;
  until: number;
}

/** Which index reads a slice. Every plan gives the same rows. */
export type Plan = { by: 'time' } | { by: 'district' } | ({ by: 'words' } & Probe);

export interface Demand {
  slice: Slice;
  /** Whether the rows are wanted in time order, so that a walk back in time can stop early. */
  newestFirst: boolean;
  wanted: number;
  /** The likely share of listings that match. */
  share: number;
  clues: Clue[];
  census: Census;
}

interface Offer {
  plan: Plan;
  cost: number;
}

/** Microseconds, roughly, as measured on a warm database. Only their ratios matter. */
const COST = { row: 2, district: 12, key: 6, posting: 0.08, widePosting: 0.25, keyPerRow: 0.02 };

/** The likely share of listings between two times. */
export function shareOfTime({ since, until }: Omit<Slice, 'ring'>, census: Census): number {
  const perMillisecond = census.perDay / DAY / census.listings;
  const span = Math.min(until, census.newest) - since;
  return Math.min(1, Math.max(span, HOUR) * perMillisecond);
}

function byTime({ slice, newestFirst, wanted, share, census }: Demand): Offer {
  const all = census.listings * shareOfTime(slice, census);
  const untilFull = newestFirst ? wanted / (share * slice.ring.share) : Infinity;
  return { plan: { by: 'time' }, cost: Math.min(all, untilFull) * COST.row };
}

function byDistrict({ slice, wanted, share, census }: Demand): Offer {
  const { length } = slice.ring.places;
  const all = census.listings * slice.ring.share * shareOfTime(slice, census);
  const rows = Math.min(all, (length * wanted) / share);
  return { plan: { by: 'district' }, cost: length * COST.district + rows * COST.row };
}

/** Places that between them cover a ring. `wide` ones are asked for by prefix. */
interface Cover {
  places: Place[];
  wide: boolean;
}

interface Probe {
  clues: Clue[];
  cover: Cover;
  /** Whether the index also rules out listings older than the slice. */
  timed: boolean;
}

function coversOf(ring: Ring): Cover[] {
  const everywhere = { places: [{ key: '', share: 1 }], wide: true };
  if (isEverywhere(ring)) return [everywhere];
  const areas = [...new Set(ring.places.map(({ area }) => area))];
  return [{ places: ring.places, wide: false }, { places: areas, wide: true }, everywhere];
}

/** A tsquery over the index's keys. It finds every match in the slice, and some other listings. */
export function keysFor({ clues, cover: { places, wide } }: Probe): string {
  const keysOf = (stem: string): string[] =>
    places.map(({ key }) => `'${stem}${key}'${wide ? ':*' : ''}`);
  return clues.map(({ stems }) => `(${stems.flatMap(keysOf).join('|')})`).join('&');
}

function costOfProbe({ clues, cover, timed }: Probe, { slice, census }: Demand): number {
  const covered = census.listings * cover.places.reduce((all, { share }) => all + share, 0);
  const recent = timed ? shareOfTime({ since: slice.since, until: Infinity }, census) : 1;
  let cost = timed ? census.listings * recent * COST.posting : 0;
  let rows = covered * recent;
  for (const [index, { stems, share }] of clues.entries()) {
    const keys = stems.length * cover.places.length;
    const perPosting = (cover.wide ? COST.widePosting : COST.posting) + keys * COST.keyPerRow;
    cost += keys * COST.key + covered * share * perPosting;
    rows *= share ** (0.8 ** index);
  }
  return cost + rows * COST.row;
}

/** The rarest clue, the rarest two and so on, over each cover, with and without the time. */
function byWords(demand: Demand): Offer[] {
  const { slice, clues } = demand;
  if (clues.length === 0) return [];
  const timings = Number.isFinite(slice.since) ? [false, true] : [false];
  const probes = coversOf(slice.ring).flatMap((cover) =>
    clues.flatMap((_, last) =>
      timings.map((timed) => ({ clues: clues.slice(0, last + 1), cover, timed })),
    ),
  );
  return probes.map((probe) => ({
    plan: { by: 'words', ...probe },
    cost: costOfProbe(probe, demand),
  }));
}

export function offersFor(demand: Demand): Offer[] {
  return [byTime(demand), byDistrict(demand), ...byWords(demand)];
}

export function choosePlan(demand: Demand): Plan {
  return offersFor(demand).reduce((best, offer) => (offer.cost < best.cost ? offer : best)).plan;
}
