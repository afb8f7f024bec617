import { group } from 'd3-array';
import { DAY } from '../../../adapters/clock';
import { together, type Clue, type Stem } from './estimate';
import { isEverywhere, type Ring } from './geography';
import type { Census } from './known-words';

// Probes of the index of words by place: which keys to ask for, and what that would cost.

/** One scan of the index: some districts, one postcode area, or everywhere. */
interface Scan {
  /** The ends of its keys: "LS/LS6" is exact, and "LS/" and "" are prefixes. */
  places: string[];
  share: number;
}

export interface Probe {
  scale: 'district' | 'area' | 'everywhere';
  scans: Scan[];
  clues: Clue[];
  /** The days that a listing may be from. Empty leaves time to be checked on the rows. */
  days: number[];
}

const MOST_DAYS = 32;

/** Microseconds, fitted to timings of many plans on the benchmark’s data. Only their ratios matter. */
export const COST = {
  row: 3,
  /** A row met while walking a btree, which is cheaper than one fetched by a bitmap. */
  walkedRow: 1.5,
  district: 7,
  scan: 5,
  key: 3.5,
  /** Reading past a listing in an exact key's list. */
  posting: 0.008,
  /** The same under a prefix, whose lists are first gathered into a bitmap. */
  prefixPosting: 0.24,
  /** Testing a listing of the rarest clue against each key. */
  test: 0.018,
};

function scansOf(ring: Ring): Pick<Probe, 'scale' | 'scans'>[] {
  const everywhere = { scale: 'everywhere' as const, scans: [{ places: [''], share: 1 }] };
  if (isEverywhere(ring)) return [everywhere];
  const byArea = [...group(ring.places, ({ area }) => area)];
  const districts = byArea.map(([, places]) => ({
    places: places.map(({ key }) => key),
    share: places.reduce((all, { share }) => all + share, 0),
  }));
  const areas = byArea.map(([{ key, share }]) => ({ places: [key], share }));
  return [{ scale: 'district', scans: districts }, { scale: 'area', scans: areas }, everywhere];
}

function daysFrom(since: number, until: number): number[] {
  const first = Math.floor(since / DAY);
  const count = Math.floor(until / DAY) - first + 1;
  return count <= MOST_DAYS ? Array.from({ length: count }, (_, n) => first + n) : [];
}

/** The rarest clue, the rarest two and so on, at each scale, with and without the days. */
export function probesFor(clues: Clue[], ring: Ring, since: number, until: number): Probe[] {
  if (clues.length === 0) return [];
  const days = daysFrom(since, until);
  return scansOf(ring).flatMap((cover) =>
    clues.flatMap((_, last) => {
      const probe = { ...cover, clues: clues.slice(0, last + 1), days: [] };
      return cover.scale === 'everywhere' && days.length > 0 ? [probe, { ...probe, days }] : probe;
    }),
  );
}

function isExact({ scale }: Probe, { field }: Stem): boolean {
  return scale === 'district' || (scale === 'everywhere' && field === 't');
}

export function costOfProbe(probe: Probe, { listings, perDay }: Census): number {
  const { scans, clues, days } = probe;
  const stems = clues.flatMap((clue) => clue.stems);
  const covered = listings * scans.reduce((all, { share }) => all + share, 0);
  const keys =
    stems.length * scans.reduce((all, { places }) => all + places.length, 0) + days.length;
  const timeShare = days.length > 0 ? Math.min(1, (days.length * perDay) / listings) : 1;

  const reading = stems.reduce(
    (all, stem) =>
      all + covered * stem.share * (isExact(probe, stem) ? COST.posting : COST.prefixPosting),
    days.length * perDay * COST.posting,
  );
  const testing = covered * (clues[0]?.share ?? 0) * (keys / scans.length) * COST.test;
  const rows = covered * together(clues) * timeShare;
  return scans.length * COST.scan + keys * COST.key + reading + testing + rows * COST.row;
}

function keyOf(probe: Probe, stem: Stem, place: string): string {
  const key = `'${stem.word}/${stem.field}/${place}'`;
  if (!isExact(probe, stem)) return `${key}:*`;
  return place ? key : `'${stem.word}'`;
}

/** A tsquery for each scan. Between them they find every match once, and some other listings. */
export function keysFor(probe: Probe): string[] {
  const days = probe.days.length > 0 ? [probe.days.map((day) => `'@${day}'`)] : [];
  return probe.scans.map(({ places }) => {
    const clues = probe.clues.map(({ stems }) =>
      stems.flatMap((stem) => places.map((place) => keyOf(probe, stem, place))),
    );
    return [...clues, ...days].map((keys) => `(${keys.join('|')})`).join('&');
  });
}
