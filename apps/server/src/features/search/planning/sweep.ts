import { sql } from 'kysely';
import { DAY, HOUR } from '../../../adapters/clock';
import type { Db } from '../../../db/tables';
import { matchesSearch } from '../condition';
import type { ParsedSearch } from '../language/parse';
import { toTsquery } from '../language/terms';
import { estimate, type Estimate } from './estimate';
import { CENTIMETRES_PER_MILE, growRing, wholeCountry, type Ring } from './geography';
import type { Census, KnownWords } from './known-words';
import { choosePlan, shareOfTime, type Demand, type Plan, type Slice } from './plan';
import { readSlice, type Match, type SliceQuery } from './read-slice';

/** One search, ready to run. */
export interface Hunt {
  db: Db;
  now: Date;
  viewerId: string;
  from: string;
  search: ParsedSearch;
  known: KnownWords;
  /** Lets a test try each plan. */
  choose?: (demand: Demand) => Plan;
}

/** The listings that one sweep looks for. */
type Group = Pick<SliceQuery, 'matches' | 'inTitle'> & Pick<Estimate, 'clues' | 'share'>;

type Want = Pick<SliceQuery, 'newestFirst' | 'after' | 'wanted'>;

/** Where a sweep has still to look. */
type Ground = Pick<Ring, 'origin' | 'inner' | 'outer'> & Omit<Slice, 'ring'>;

/** A slice is sized for this many times the rows wanted, since a second query costs more. */
const MARGIN = 2;
/** With no more likely matches than this, one query reads and sorts them all. */
const FEW = 60;

function groundOf({ from, search, now }: Hunt): Ground {
  return {
    ...wholeCountry(from),
    ...(search.area && { outer: Math.floor(search.area.miles * CENTIMETRES_PER_MILE) }),
    since: search.within_hours ? now.getTime() - search.within_hours * HOUR : -Infinity,
    until: Infinity,
  };
}

function groundAfter(ground: Ground, { after, newestFirst }: Want): Ground {
  if (!after) return ground;
  return newestFirst
    ? { ...ground, until: Date.parse(after.created_at) + 1 }
    : { ...ground, inner: after.distance };
}

/** The next ring outwards, sized to hold this share of all listings, and the ground beyond it. */
function nextRing(ground: Ground, share: number, census: Census): [Slice, Ground | null] {
  const ring = growRing(ground, share / shareOfTime(ground, census));
  const rest = ring.outer < ground.outer ? { ...ground, inner: ring.outer + 1 } : null;
  return [{ ring, since: ground.since, until: ground.until }, rest];
}

/** The same, going back in time. */
function nextWindow(ground: Ground, share: number, census: Census): [Slice, Ground | null] {
  const ring = growRing(ground);
  const days = ((share / ring.share) * census.listings) / census.perDay;
  const since = Math.floor(Math.min(ground.until, census.newest) - days * DAY);
  const isLast = share >= ring.share / 2 || since <= Math.max(ground.since, 0);
  return isLast
    ? [{ ring, since: ground.since, until: ground.until }, null]
    : [
        { ring, since, until: ground.until },
        { ...ground, until: since },
      ];
}

async function read(hunt: Hunt, group: Group, slice: Slice, want: Want): Promise<Match[]> {
  if (slice.ring.places.length === 0) return [];
  const { db, viewerId, known, choose = choosePlan } = hunt;
  const plan = choose({ ...group, ...want, slice, census: known.census });
  return readSlice(db, { ...group, ...want, slice, viewerId }, plan);
}

/** Reads slice after slice until it has enough, sizing each by what the others have held. */
async function sweep(hunt: Hunt, group: Group, start: Ground, want: Want): Promise<Match[]> {
  const { census } = hunt.known;
  const next = want.newestFirst ? nextWindow : nextRing;
  const found: Match[] = [];
  let { share } = group;
  let covered = 0;
  let ground: Ground | null = groundAfter(start, want);
  while (ground && found.length < want.wanted) {
    const wanted = want.wanted - found.length;
    const size = Math.max((MARGIN * wanted + 4) / share / census.listings, covered);
    const [slice, rest] = next(ground, size, census);
    found.push(...(await read(hunt, { ...group, share }, slice, { ...want, wanted })));
    ground = rest;
    covered += size;
    share = Math.min(share, (found.length + 0.5) / (covered * census.listings));
  }
  return found;
}

/** Title matches, matches that need the description, and both at once. Null where none can be. */
function groupsOf({ search, known, now }: Hunt): Record<'title' | 'rest' | 'all', Group | null> {
  const anywhere = estimate(search, 'anywhere', known);
  if (!anywhere) return { title: null, rest: null, all: null };

  // The slices see to the area and the time.
  const filters = { ...search, area: undefined, within_hours: undefined };
  const saying = (words: string): Group['matches'] =>
    matchesSearch({ ...filters, words: words || undefined }, now);
  const matches = saying(toTsquery(anywhere.terms));
  if (search.terms.length === 0) {
    const all = { ...anywhere, matches, inTitle: sql<boolean>`true` };
    return { title: all, rest: null, all };
  }
  const title = estimate(search, 'title', known);
  if (!title) {
    const all = { ...anywhere, matches, inTitle: sql<boolean>`false` };
    return { title: null, rest: all, all };
  }
  const titleWords = toTsquery(title.terms, 'A');
  const inTitle = sql<boolean>`(items.words @@ ${titleWords}::tsquery)`;
  return {
    title: { ...title, matches: saying(titleWords), inTitle: sql`true` },
    rest: {
      clues: anywhere.clues,
      share: Math.max(anywhere.share - title.share, anywhere.share / 10),
      matches: sql`${matches} AND NOT ${inTitle}`,
      inTitle: sql`false`,
    },
    all: { ...anywhere, matches, inTitle },
  };
}

/** The next `wanted` results after a position. */
export async function findMatches(hunt: Hunt, want: Want): Promise<Match[]> {
  const { title, rest, all } = groupsOf(hunt);
  if (!all) return [];
  const ground = groundOf(hunt);
  const { after, wanted } = want;

  const { census } = hunt.known;
  const fewShare = FEW / all.share / census.listings;
  const [whole, beyond] = nextRing(ground, fewShare, census);
  if (!after && !beyond) return read(hunt, all, whole, want);

  const pastTitles = after?.in_title === false;
  const titles = title && !pastTitles ? await sweep(hunt, title, ground, want) : [];
  if (!rest || titles.length === wanted) return titles;
  const more = { ...want, after: pastTitles ? after : undefined, wanted: wanted - titles.length };
  return [...titles, ...(await sweep(hunt, rest, ground, more))];
}

/** The closest matches outside the search's area, or anywhere if it has none, title or not. */
export async function findBeyond(hunt: Hunt, wanted: number): Promise<Match[]> {
  const { all } = groupsOf(hunt);
  if (!all) return [];
  const ground = groundOf(hunt);
  const outside = hunt.search.area ? { inner: ground.outer + 1, outer: Infinity } : {};
  const want = { newestFirst: false, after: undefined, wanted };
  return sweep(hunt, { ...all, inTitle: sql`true` }, { ...ground, ...outside }, want);
}
