import { group, max, min, sum } from 'd3-array';
import { DAY, HOUR } from '../../../adapters/clock';
import { together, type Clue } from './estimate';
import { isEverywhere, type Place, type Ring } from './geography';
import type { Census } from './known-words';

// Probes of the index of words by place: what each would ask for, and what that would cost.

/** One scan of the index: everywhere, or a postcode area, or only some of its districts. */
export interface Scan {
  area?: Place;
  districts?: Place[];
  /** The likely share of listings that it covers. */
  share: number;
}

export interface Probe {
  scans: Scan[];
  clues: Clue[];
  /** The days that a listing may be from. Empty leaves time to be checked on the rows. */
  days: number[];
  cost: number;
}

const MOST_DAYS = 32;
/** Another instance may date a listing a little ahead of this one's time. */
const CLOCKS_DIFFER_BY = HOUR;
const EVERYWHERE: Scan = { share: 1 };

/** Microseconds, fitted to timings of many plans on the benchmark’s data. */
export const COST = {
  row: 2.6,
  /** A row met while walking a btree, which is cheaper than one fetched by a bitmap. */
  walkedRow: 2,
  district: 7,
  scan: 1,
  key: 3.8,
  /** Reading past a listing in an exact key's list. */
  posting: 0.004,
  /** The same under a prefix, whose lists are first gathered into a bitmap. */
  prefixPosting: 0.43,
  /** Testing a listing against each key. */
  test: 0.008,
};

export const coversEverywhere = ({ scans }: Probe): boolean => scans[0] === EVERYWHERE;

/** The index tests the listings of its rarest keys, taking in more until a whole clue is among them. */
function testedShare(clues: number[][]): number {
  const commonest = min(clues, (shares) => max(shares)) ?? 0;
  return sum(clues.flat().filter((share) => share <= commonest));
}

/** What it costs to ask for these clues and days, in any one scan. */
function pricing(clues: Clue[], days: number[], census: Census): (scan: Scan) => number {
  const stems = clues.flatMap((clue) => clue.stems);
  const titled = sum(stems, ({ field, share }) => (field === 't' ? share : 0));
  const described = sum(stems, ({ share }) => share) - titled;
  const daily = days.map(() => census.perDay / census.listings);
  const dated = sum(daily);
  const tested = testedShare([...clues.map((clue) => clue.stems.map(({ share }) => share)), daily]);
  const matching = together(clues) * Math.min(1, dated || 1);

  return ({ area, districts = [], share }) => {
    const keys = stems.length + days.length + districts.length;
    const reading =
      (titled + dated) * COST.posting + described * (area ? COST.posting : COST.prefixPosting);
    const scanned = (area?.share ?? 1) * (reading + tested * keys * COST.test);
    const kept = share * ((districts.length > 0 ? COST.posting : 0) + matching * COST.row);
    return COST.scan + keys * COST.key + (scanned + kept) * census.listings;
  };
}

/** For each postcode area that a ring touches, a scan of all of it and one of only the ring's part. */
function localScans(ring: Ring): [whole: Scan, part: Scan][] {
  return Array.from(
    group(ring.places, ({ area }) => area),
    ([area, districts]) => [
      { area, share: area.share },
      { area, districts, share: sum(districts, ({ share }) => share) },
    ],
  );
}

function daysFrom(since: number, until: number): number[] {
  const first = Math.floor(since / DAY);
  const count = Math.floor(until / DAY) - first + 1;
  return count <= MOST_DAYS ? Array.from({ length: count }, (_, n) => first + n) : [];
}

/** The rarest clue, the rarest two and so on. Also those that need no prefix, which reads slowly. */
function choicesOf(clues: Clue[]): Clue[][] {
  const rarest = clues.map((_, last) => clues.slice(0, last + 1));
  const exact = clues.filter(({ stems }) => stems.every(({ field }) => field === 't'));
  return exact.length > 1 && exact.length < clues.length ? [...rarest, exact] : rarest;
}

/** Each choice of clues; with and without the days; everywhere and by area. */
export function probesFor(
  allClues: Clue[],
  { ring, since, until }: { ring: Ring; since: number; until: number },
  census: Census,
): Probe[] {
  if (allClues.length === 0) return [];
  const recent = daysFrom(since, Math.min(until, census.newest + CLOCKS_DIFFER_BY));
  const local = isEverywhere(ring) ? [] : localScans(ring);
  const probes: Probe[] = [];
  for (const clues of choicesOf(allClues)) {
    for (const days of recent.length > 0 ? [[], recent] : [[]]) {
      const price = pricing(clues, days, census);
      const scans = local.map(([whole, part]) => (price(whole) <= price(part) ? whole : part));
      if (scans.length > 0) probes.push({ scans, clues, days, cost: sum(scans, price) });
      probes.push({ scans: [EVERYWHERE], clues, days, cost: price(EVERYWHERE) });
    }
  }
  return probes;
}
