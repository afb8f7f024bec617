import { HOUR } from '../../../adapters/clock';
import type { Db } from '../../../db/tables';
import type { ParsedSearch } from '../language/parse';
import { CENTIMETRES_PER_MILE, growRing, wholeCountry } from './geography';
import { groupsOf, type Group } from './groups';
import type { KnownWords } from './known-words';
import { choosePlan, shareOfTime, type Demand, type Plan, type Slice } from './plan';
import { readSlice, type Match, type SliceQuery } from './read-slice';
import { backInTime, outwards, type Ground } from './slices';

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

export type Want = Pick<SliceQuery, 'newestFirst' | 'after' | 'wanted'>;

/** A slice is sized for more matches than are wanted, since a second query costs more than they do. */
const withMargin = (wanted: number): number => 1.6 * wanted + 3;
/** Reading both groups at once is worth this much, in microseconds, to save a second query. */
const QUICK = 1500;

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

function planFor(hunt: Hunt, group: Group, slice: Slice, want: Want): Plan {
  const { known, choose = choosePlan } = hunt;
  const inTimeOrder = want.newestFirst && typeof group.inTitle === 'boolean';
  return choose({ ...group, slice, inTimeOrder, wanted: want.wanted, census: known.census });
}

async function read(hunt: Hunt, query: Group & Want, slice: Slice, plan: Plan): Promise<Match[]> {
  const { db, viewerId, now } = hunt;
  return slice.ring.places.length > 0
    ? readSlice(db, { ...query, slice, viewerId, now }, plan)
    : [];
}

/**
 * Reads slice after slice until it has enough, sizing each by what the others have held. `searched` is
 * the share of all listings that is already known to hold no match.
 */
async function sweep(
  hunt: Hunt,
  group: Group,
  start: Ground,
  want: Want,
  searched = 0,
): Promise<Match[]> {
  const { census } = hunt.known;
  const cut = want.newestFirst ? backInTime : outwards;
  const found: Match[] = [];
  let covered = searched;
  let ground: Ground | null = groundAfter(start, want);
  while (ground && found.length < want.wanted) {
    const share = Math.min(group.share, (found.length + 0.5) / (covered * census.listings));
    const clues = share < group.share / 4 ? group.allClues : group.clues;
    const query = { ...group, ...want, clues, share, wanted: want.wanted - found.length };
    const size = Math.max(withMargin(query.wanted) / share / census.listings, covered / 2);
    const needed = cut.next(ground, size, census);
    const plan = planFor(hunt, query, needed, query);
    const slice = cut.stretch(ground, needed, plan, census);
    found.push(...(await read(hunt, query, slice, plan)));
    ground = cut.rest(ground, slice);
    covered += size;
  }
  return found;
}

/** The next `wanted` results after a position. */
export async function findMatches(hunt: Hunt, want: Want): Promise<Match[]> {
  const groups = groupsOf(hunt.search, hunt.known);
  if (!groups) return [];
  const { rest } = groups;
  const title = groups.title();
  const ground = groundOf(hunt);
  const { after, wanted } = want;

  // Titles may not fill the page even if all the ground is read.
  const { census } = hunt.known;
  const slice = outwards.next(ground, withMargin(wanted) / title.share / census.listings, census);
  if (rest && !after && !outwards.rest(ground, slice)) {
    const all = groups.all();
    const plan = planFor(hunt, all, slice, want);
    if (plan.cost <= QUICK) return read(hunt, { ...all, ...want }, slice, plan);
  }

  const pastTitles = after?.in_title === false;
  const titles = pastTitles ? [] : await sweep(hunt, title, ground, want);
  if (!rest || titles.length === wanted) return titles;
  const more = { ...want, after: pastTitles ? after : undefined, wanted: wanted - titles.length };
  return [...titles, ...(await sweep(hunt, rest(title), ground, more))];
}

/** The closest matches outside the search's area, or anywhere if it has none, title or not. */
export async function findBeyond(hunt: Hunt, wanted: number): Promise<Match[]> {
  const groups = groupsOf(hunt.search, hunt.known);
  if (!groups) return [];
  const ground = groundOf(hunt);
  const outside = hunt.search.area ? { inner: ground.outer + 1, outer: Infinity } : {};
  const want = { newestFirst: false, after: undefined, wanted };
  const searched = hunt.search.area
    ? growRing(ground).share * shareOfTime(ground, hunt.known.census)
    : 0;
  return sweep(hunt, { ...groups.all(), inTitle: true }, { ...ground, ...outside }, want, searched);
}
