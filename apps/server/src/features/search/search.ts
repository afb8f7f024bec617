import {
  milesBetween,
  radiusChoices,
  Refusal,
  type PageQuery,
  type SearchFilters,
  type SearchResults,
} from '@hand-me-down/contract';
import type { Context } from '../../context';
import { pager } from '../../db/paging';
import { districtOf, type Viewer } from '../access';
import { toItemCard } from '../items';
import { searchKey, type SearchKey } from './cursor';
import {
  asTyped,
  correctedQuery,
  parseSearch,
  type ParsedSearch,
  type PlacedFilters,
} from './language/parse';
import type { Reading } from './language/read-terms';
import { findLimited } from './limited';
import { commonWords } from './planning/common-words';
import type { Match } from './planning/read-slice';
import { findBeyond, findMatches } from './planning/sweep';
import { prepare, readingsOf, type Seeker } from './readings';

type SearchContext = Pick<Context, 'db' | 'searchDb' | 'clock' | 'log'>;

interface Outcome {
  matches: Match[];
  /** Null for limited results. */
  reading: Reading | null;
  nearest?: Match;
}

interface Paging {
  after: SearchKey | undefined;
  wanted: number;
}

export function placeFilters(viewer: Viewer, asked: SearchFilters): PlacedFilters {
  return { ...asked, from_district: districtOf(viewer, asked.from_district, 'from_district') };
}

function begin(ctx: SearchContext, viewer: Viewer, asked: SearchFilters): [Seeker, PlacedFilters] {
  const filters = placeFilters(viewer, asked);
  const from = filters.from_district;
  const now = ctx.clock.now();
  return [
    { db: ctx.db, now, viewerId: viewer.id, from, common: commonWords(ctx.db, now) },
    filters,
  ];
}

async function findRanked(seeker: Seeker, filters: PlacedFilters, page: Paging): Promise<Outcome> {
  const want = { ...page, newestFirst: filters.sort === 'newest' };
  if (page.after?.reading) {
    const { reading } = page.after;
    return { reading, matches: await findMatches(await prepare(seeker, filters, reading), want) };
  }
  for await (const { reading, hunt } of readingsOf(seeker, filters)) {
    const matches = await findMatches(hunt, want);
    if (matches.length > 0) return { reading, matches };
    const [nearest] = hunt.search.area ? await findBeyond(hunt, 1) : [];
    if (nearest) return { reading, matches, nearest };
  }
  return { reading: asTyped, matches: [] };
}

function describeNearest(from: string, match: Match | undefined): SearchResults['nearest_match'] {
  if (!match?.district_code) return null;
  const miles = milesBetween(from, match.district_code);
  return {
    district_code: match.district_code,
    distance_miles: Math.round(miles),
    radius_miles: radiusChoices.find((radius) => miles <= radius) ?? null,
  };
}

export async function searchItems(
  ctx: SearchContext,
  viewer: Viewer,
  asked: SearchFilters & PageQuery,
): Promise<SearchResults> {
  const [seeker, filters] = begin(ctx, viewer, asked);
  const { after, rowsToFetch, toPage } = pager(searchKey, asked);
  const page = { after, wanted: rowsToFetch };

  // On one connection, so that a busy pool is queued for once and not before each query.
  const rank = (): Promise<Outcome> =>
    ctx.searchDb.connection().execute((db) => findRanked({ ...seeker, db }, filters, page));
  const fallBack = async (from: Paging['after']): Promise<Outcome> => ({
    reading: null,
    matches: await findLimited(seeker, filters, { ...page, after: from }),
  });
  // The two orders differ, so a limited list stays limited, and one that turns limited starts again.
  const { matches, reading, nearest } = await (after?.reading === null
    ? fallBack(after)
    : rank().catch((err: unknown) => {
        if (err instanceof Refusal) throw err;
        ctx.log.error({ err }, 'The ranked search failed, so results are limited');
        return fallBack(undefined);
      }));

  return {
    ...toPage(
      matches,
      ({ in_title, distance, created_at, id }) => ({ in_title, distance, created_at, id, reading }),
      (match) => toItemCard(match, { id: viewer.id, district_code: seeker.from }),
    ),
    limited: reading === null,
    corrected_query: reading?.corrections.length
      ? correctedQuery(asked.query ?? '', reading)
      : null,
    nearest_match: describeNearest(seeker.from, nearest),
  };
}

/** The search as `searchItems` would read it just now, corrections included, ready to be stored. */
export async function understandSearch(
  ctx: SearchContext,
  viewer: Viewer,
  asked: SearchFilters,
): Promise<ParsedSearch> {
  const [seeker, filters] = begin(ctx, viewer, asked);
  const { reading } = await findRanked(seeker, filters, { after: undefined, wanted: 1 });
  return parseSearch(filters, reading ?? asTyped);
}
