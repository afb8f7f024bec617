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
import { searchKey } from './cursor';
import {
  correctedQuery,
  parseSearch,
  type ParsedSearch,
  type PlacedFilters,
} from './language/parse';
import type { Reading } from './language/read-terms';
import { findLimited } from './limited';
import { commonWords } from './planning/common-words';
import type { Match } from './planning/read-slice';
import { findRanked, type Paging, type Ranked } from './ranked';
import type { Seeker } from './readings';

type SearchContext = Pick<Context, 'db' | 'clock'>;

/** `reading` is null for limited results. */
type Outcome = Omit<Ranked, 'reading'> & { reading: Reading | null };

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

function describeNearest(from: string, match: Match | undefined): SearchResults['nearest_match'] {
  if (!match?.district_code) return null;
  const miles = milesBetween(from, match.district_code);
  return {
    district_code: match.district_code,
    distance_miles: Math.round(miles),
    radius_miles: radiusChoices.find((radius) => miles <= radius) ?? null,
  };
}

/** The two orders differ, so a limited list stays limited, and one that turns limited starts again. */
async function findOrFallBack(
  log: Context['log'],
  seeker: Seeker,
  filters: PlacedFilters,
  page: Paging,
): Promise<Outcome> {
  const fallBack = async (after: Paging['after']): Promise<Outcome> => ({
    reading: null,
    matches: await findLimited({ ...seeker, db: seeker.spare ?? seeker.db }, filters, {
      ...page,
      after,
    }),
  });
  if (page.after?.reading === null) return fallBack(page.after);
  return findRanked(seeker, filters, page).catch((err: unknown) => {
    if (err instanceof Refusal) throw err;
    log.error({ err }, 'The ranked search failed, so results are limited');
    return fallBack(undefined);
  });
}

export async function searchItems(
  ctx: SearchContext & Pick<Context, 'searchDb' | 'log'>,
  viewer: Viewer,
  asked: SearchFilters & PageQuery,
): Promise<SearchResults> {
  const [seeker, filters] = begin(ctx, viewer, asked);
  const { after, rowsToFetch, toPage } = pager(searchKey, asked);
  const page = { after, wanted: rowsToFetch };

  // The embedded database has only the one connection.
  const spare = ctx.db === ctx.searchDb ? undefined : ctx.db;
  // Held throughout, so that a busy pool is queued for once, and few searches can be using the spare.
  const { matches, reading, nearest } = await ctx.searchDb
    .connection()
    .execute((db) => findOrFallBack(ctx.log, { ...seeker, db, spare }, filters, page));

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
  return parseSearch(filters, reading);
}
