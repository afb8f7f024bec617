import {
  getDistrict,
  type Page,
  type PageQuery,
  type SearchFilters,
  type WantedPost,
} from '@hand-me-down/contract';
import type { Caller, Context } from '../../context';
import { pager } from '../../db/paging';
import { correctedQuery, parseSearch, placeFilters, possibleReadings } from '../search';
import { toPost } from './posts.queries';
import { postKey, readPage, worthTrying } from './searching.queries';

const MOST_ATTEMPTS = 8;

/** In the order of items: title matches first, then nearest, then newest. */
export async function searchWanted(
  ctx: Context,
  caller: Caller,
  query: SearchFilters & PageQuery,
): Promise<Page<WantedPost> & { corrected_query: string | null }> {
  const now = ctx.clock.now();
  const filters = placeFilters(caller, { ...query, condition: undefined, can_drop_off: undefined });
  const viewer = { id: caller.id, district_code: filters.from_district };
  const { after, rowsToFetch, toPage } = pager(postKey, query);
  const origin = getDistrict(filters.from_district);
  const asked = {
    viewerId: caller.id,
    now,
    origin,
    newestFirst: query.sort === 'newest',
    after,
    rowsToFetch,
  };

  const readings = possibleReadings(filters).slice(0, MOST_ATTEMPTS);
  const searches = readings.map((reading) => parseSearch(filters, reading));
  for (const n of after ? [after.reading] : await worthTrying(ctx.db, origin, searches)) {
    const [reading, search] = [readings[n], searches[n]];
    if (!reading || !search) continue;
    const rows = await readPage(ctx.db, { ...asked, search });
    if (rows.length === 0) continue;
    return {
      ...toPage(
        rows,
        ({ rank, distance, created_at: at, id }) => ({ reading: n, rank, distance, at, id }),
        (row) => toPost(row, viewer, now),
      ),
      corrected_query: reading.corrections.length
        ? correctedQuery(query.query ?? '', reading)
        : null,
    };
  }
  return { items: [], next_cursor: null, corrected_query: null };
}
