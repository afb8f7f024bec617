import {
  getDistrict,
  limits,
  readAge,
  s,
  suggestShoeSize,
  suitsAge,
  type AgeRange,
  type Body,
  type Page,
  type PageQuery,
  type SearchFilters,
  type WantedPost,
} from '@hand-me-down/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Caller, Context } from '../../context';
import { pager, timeKey } from '../../db/paging';
import type { Db } from '../../db/tables';
import { districtOf, type Viewer } from '../access';
import { postsAwaiting } from '../alerts';
import {
  boxAround,
  correctedQuery,
  distanceFrom,
  matchesSearch,
  parseSearch,
  placeFilters,
  possibleReadings,
  type ParsedSearch,
} from '../search';
import { isOpenTo, selectPosts, toPost } from './posts.queries';

/** `reading` keeps later pages reading the words as the first did. */
const postKey = s.object({
  reading: s.integer(),
  rank: s.integer(0, 1),
  distance: s.integer(-1),
  ...timeKey.shape,
});

const MOST_ATTEMPTS = 8;

/** Lets the index of places narrow a search that has a radius. */
function withinBox({ area }: ParsedSearch): RawBuilder<SqlBool> {
  if (!area) return sql`true`;
  const { south, north, west, east } = boxAround(area);
  return sql`items.lat BETWEEN ${south} AND ${north} AND items.lng BETWEEN ${west} AND ${east}`;
}

/** In the order of items: title matches first, then nearest, then newest. */
export async function searchWanted(
  ctx: Context,
  caller: Caller,
  asked: SearchFilters & PageQuery,
): Promise<Page<WantedPost> & { corrected_query: string | null }> {
  const now = ctx.clock.now();
  const filters = placeFilters(caller, { ...asked, condition: undefined, can_drop_off: undefined });
  const viewer = { id: caller.id, district_code: filters.from_district };
  const { after, rowsToFetch, toPage } = pager(postKey, asked);
  const { code, lat, lng } = getDistrict(viewer.district_code);
  const fromOrigin = distanceFrom(sql`${code}`, sql`${lat}::float8`, sql`${lng}::float8`);
  const distance = asked.sort === 'newest' ? sql`0` : fromOrigin;

  for (const [n, reading] of possibleReadings(filters).slice(0, MOST_ATTEMPTS).entries()) {
    if (after && after.reading !== n) continue;
    const search = parseSearch(filters, reading);
    // Named `items`, so that the search's own condition applies to it.
    const ranked = sql<{ post_id: string; rank: number; distance: number }>`(
      SELECT id AS post_id, ${distance} AS distance,
        coalesce(NOT ts_filter(words, '{a}') @@ ${search.words ?? null}::tsquery, false)::int AS rank
      FROM wanted_posts AS items
      WHERE status = 'open' AND ${withinBox(search)} AND ${matchesSearch(search, now)}
    )`;
    const rows = await selectPosts(ctx.db, caller.id)
      .innerJoin(ranked.as('ranked'), 'post_id', 'wanted_posts.id')
      .select(['rank', 'distance'])
      .where(isOpenTo(caller.id, now))
      .$if(!!after, (rest) =>
        rest.where(
          sql<SqlBool>`(rank, distance, ${after?.at}::timestamptz, ${after?.id}::uuid)
            > (${after?.rank}, ${after?.distance}, created_at, id)`,
        ),
      )
      .orderBy('rank')
      .orderBy('distance')
      .orderBy('created_at', 'desc')
      .orderBy('id', 'desc')
      .limit(rowsToFetch)
      .execute();
    if (rows.length === 0) continue;
    return {
      ...toPage(
        rows,
        ({ rank, distance, created_at, id }) => ({
          reading: n,
          rank,
          distance,
          at: created_at,
          id,
        }),
        (row) => toPost(row, viewer, now),
      ),
      corrected_query: reading.corrections.length
        ? correctedQuery(asked.query ?? '', reading)
        : null,
    };
  }
  return { items: [], next_cursor: null, corrected_query: null };
}

/** Those of these posts that a giver may see and that suit a listing's age, nearest first. */
export async function postsSuiting(
  db: Db,
  giver: Viewer,
  { ids, age }: { ids: string[]; age: AgeRange | null },
  now: Date,
): Promise<WantedPost[]> {
  if (ids.length === 0) return [];
  const rows = await selectPosts(db, giver.id)
    .where(sql<SqlBool>`id = ANY(${ids})`)
    .where(isOpenTo(giver.id, now))
    .orderBy('created_at')
    .execute();
  return rows
    .map((row) => toPost(row, giver, now))
    .filter((post) => suitsAge(post.age, age))
    .sort((a, b) => (a.distance_miles ?? 0) - (b.distance_miles ?? 0));
}

export async function findWanting(
  ctx: Context,
  caller: Caller,
  draft: Body<'findWanting'>,
): Promise<WantedPost[]> {
  const { title, description = '', category_id = 'other', age = readAge(title) } = draft;
  const { code, lat, lng } = getDistrict(districtOf(caller, draft.district_code));
  const now = ctx.clock.now();
  const columns = {
    owner_id: caller.id,
    status: 'available',
    title,
    description,
    category_id,
    age_from: age?.from,
    age_to: age?.to,
    shoe_size: suggestShoeSize(title),
    lat,
    lng,
  };
  const unpublished = sql`
    SELECT owner_id, status, reserved_for, category_id, age_from, age_to, shoe_size, condition,
      can_drop_off, lat, lng, created_at,
      listing_words(title, description, category_id, age_from, age_to, shoe_size) AS words
    FROM jsonb_populate_record(NULL::items, ${JSON.stringify(columns)}) OFFSET 0`;
  const ids = await postsAwaiting(ctx.db, unpublished, now);
  const posts = await postsSuiting(ctx.db, { ...caller, district_code: code }, { ids, age }, now);
  return posts.slice(0, limits.page);
}
