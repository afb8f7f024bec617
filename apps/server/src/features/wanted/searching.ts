import {
  getDistrict,
  s,
  type District,
  type Infer,
  type Page,
  type PageQuery,
  type SearchFilters,
  type WantedPost,
} from '@hand-me-down/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Caller, Context } from '../../context';
import { pager, timeKey } from '../../db/paging';
import { prepared, type Param, type Prepared } from '../../db/prepared';
import {
  boxAround,
  correctedQuery,
  distanceFrom,
  matchesSearchParam,
  parseSearch,
  placeFilters,
  possibleReadings,
  type ParsedSearch,
} from '../search';
import { isOpenTo, selectPosts, toPost, type ShownPost } from './posts.queries';

/** `reading` keeps later pages reading the words as the first did. */
const postKey = s.object({
  reading: s.integer(),
  rank: s.integer(0, 1),
  distance: s.integer(-1),
  ...timeKey.shape,
});

const MOST_ATTEMPTS = 8;
const EVERYWHERE = { south: -90, north: 90, west: -180, east: 180 };

interface Asked {
  viewerId: string;
  now: Date;
  search: ParsedSearch;
  origin: District;
  newestFirst: boolean;
  after: Infer<typeof postKey> | undefined;
  rowsToFetch: number;
}

type Found = ShownPost & { rank: number; distance: number };

/** Every match in order. `narrow` is the condition that an index answers. */
function rankedPosts(
  param: Param<Asked>,
  narrow: RawBuilder<unknown>,
): RawBuilder<{ post_id: string; rank: number; distance: number; posted: string }> {
  const origin = (type: string, field: keyof District): RawBuilder<unknown> =>
    param(type, (asked) => asked.origin[field]);
  const after = (type: string, field: keyof Infer<typeof postKey>): RawBuilder<unknown> =>
    param(type, (asked) => asked.after?.[field]);
  const distance = distanceFrom(
    origin('text', 'code'),
    origin('float8', 'lat'),
    origin('float8', 'lng'),
  );

  // Shaped and named as `items`, so that the search's own condition applies to it.
  return sql`(
    SELECT * FROM (
      SELECT id AS post_id, created_at AS posted,
        CASE WHEN ${param('bool', (asked) => asked.newestFirst)} THEN 0 ELSE ${distance} END AS distance,
        coalesce(NOT ts_filter(words, '{a}') @@ ${wordsOf(param)}, false)::int AS rank
      FROM (
        SELECT *, NULL::item_condition AS condition, false AS can_drop_off FROM wanted_posts
        WHERE status = 'open' AND ${narrow} OFFSET 0
      ) AS items
      WHERE ${inBox(param)} AND ${matchesSearchParam(param, false)}
      OFFSET 0
    ) AS matches
    WHERE (
      (rank, distance, ${after('timestamptz', 'at')}, ${after('uuid', 'id')})
        > (${after('int', 'rank')}, ${after('float8', 'distance')}, posted, post_id)
    ) IS NOT FALSE
    ORDER BY rank, distance, posted DESC, post_id DESC
  )`;
}

const wordsOf = (param: Param<Asked>): RawBuilder<unknown> =>
  param('tsquery', ({ search }) => search.words);

function inBox(param: Param<Asked>): RawBuilder<unknown> {
  const edge = (side: keyof typeof EVERYWHERE): RawBuilder<unknown> =>
    param('float8', ({ search: { area } }) => (area ? boxAround(area) : EVERYWHERE)[side]);
  return sql`lat BETWEEN ${edge('south')} AND ${edge('north')} AND lng BETWEEN ${edge('west')} AND ${edge('east')}`;
}

/** Only as many matches as fill the page are checked for who may see them. */
function pageOfPosts(narrow: (param: Param<Asked>) => RawBuilder<unknown>): Prepared<Asked, Found> {
  return prepared((param: Param<Asked>, db) => {
    const viewer = param('uuid', (asked) => asked.viewerId);
    return selectPosts(db, viewer)
      .innerJoin(rankedPosts(param, narrow(param)).as('ranked'), 'post_id', 'wanted_posts.id')
      .select(['rank', 'distance'])
      .where(
        isOpenTo(
          viewer,
          param('timestamptz', (asked) => asked.now),
        ),
      )
      .orderBy(sql`rank, distance, posted DESC, post_id DESC`)
      .limit(param('int', (asked) => asked.rowsToFetch));
  });
}

const byWords = pageOfPosts((param) => sql`words @@ ${wordsOf(param)}`);
const byPlace = pageOfPosts(inBox);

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

  for (const [n, reading] of possibleReadings(filters).slice(0, MOST_ATTEMPTS).entries()) {
    if (after && after.reading !== n) continue;
    const search = parseSearch(filters, reading);
    const rows = await (search.words ? byWords : byPlace)(ctx.db, { ...asked, search });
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
