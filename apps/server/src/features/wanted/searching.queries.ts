import { s, type District, type Infer } from '@hand-me-down/contract';
import { sql, type RawBuilder } from 'kysely';
import { timeKey } from '../../db/paging';
import { prepared, type Param, type Prepared } from '../../db/prepared';
import { statement } from '../../db/statement';
import type { Db } from '../../db/tables';
import {
  areasWithin,
  boxAround,
  distanceFrom,
  filterTerms,
  growingRadiuses,
  matchesSearchParam,
  toTsquery,
  type ParsedSearch,
} from '../search';
import { isOpenTo, selectPosts, type ShownPost } from './posts.queries';

/** `reading` keeps later pages reading the words as the first did. */
export const postKey = s.object({
  reading: s.integer(),
  rank: s.integer(0, 1),
  distance: s.integer(-1),
  ...timeKey.shape,
});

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
        coalesce(NOT words @@ ${param('tsquery', ({ search }) => toTsquery(search.terms, 'A') || null)}, false)::int AS rank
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

/** The words, and the facets that the filters imply. Empty when every post has them. */
const keysOf = (search: ParsedSearch): string =>
  toTsquery([...search.terms, ...filterTerms(search)]);

const indexedUnder = (keys: RawBuilder<unknown>, areas: RawBuilder<unknown>): RawBuilder<unknown> =>
  sql`words @@ ${keys} AND ARRAY[postcode_area(district_code)] && ${areas}`;

const byKeys = pageOfPosts((param) =>
  indexedUnder(
    param('tsquery', ({ search }) => keysOf(search)),
    param('text[]', ({ origin, search }) => areasWithin(origin.code, search.area?.miles)),
  ),
);
const byPlace = pageOfPosts(inBox);

/** Enough to fill a page for a search that covers a tenth of the country. */
const LATEST = 300;
const WIDE_MILES = 50;

const amongLatest = pageOfPosts(
  (param) => sql`id = ANY (ARRAY(
    SELECT id FROM wanted_posts
    WHERE status = 'open' AND created_at <= ${param('timestamptz', ({ after }) => after?.at ?? 'infinity')}
    ORDER BY created_at DESC, id DESC LIMIT ${sql.lit(LATEST)}
  ))`,
);

const readAll = (db: Db, asked: Asked): Promise<Found[]> =>
  (keysOf(asked.search) ? byKeys : byPlace)(db, asked);

const radiusOf = ({ search }: Asked): number => search.area?.miles ?? Infinity;

/** Undefined unless the latest posts alone fill the page. */
async function readLatest(db: Db, asked: Asked): Promise<Found[] | undefined> {
  if (radiusOf(asked) < WIDE_MILES) return undefined;
  const rows = await amongLatest(db, asked);
  return rows.length === asked.rowsToFetch ? rows : undefined;
}

/** Undefined unless some smaller radius fills the page. */
async function readNearest(db: Db, asked: Asked): Promise<Found[] | undefined> {
  const { code, lat, lng } = asked.origin;
  for (const miles of growingRadiuses(code, asked.after?.distance)) {
    if (miles >= radiusOf(asked)) break;
    const search = { ...asked.search, area: { lat, lng, miles } };
    const rows = await readAll(db, { ...asked, search });
    if (rows.length === asked.rowsToFetch) return rows;
  }
  return undefined;
}

export async function readPage(db: Db, { search, ...rest }: Asked): Promise<Found[]> {
  // The keys see to the words.
  const asked = { ...rest, search: { ...search, words: undefined } };
  const mostPostsMatch = search.terms.length === 0 && !search.age;
  const readSome = asked.newestFirst ? readLatest : readNearest;
  return (mostPostsMatch ? await readSome(db, asked) : undefined) ?? readAll(db, asked);
}

const indexedReadings = statement(
  { keys: 'text[]', areas: 'text[]' },
  (_, { keys, areas }) => sql<{ n: number }>`
    SELECT n - 1 AS n FROM unnest(${keys}::tsquery[]) WITH ORDINALITY AS reading (keys, n)
    WHERE coalesce(numnode(keys), 0) = 0 OR (
      SELECT count(*) FROM wanted_posts WHERE status = 'open' AND ${indexedUnder(sql`keys`, areas)}
    ) > 0`,
);

/** Which of a query's readings to try. One call rules out most guesses at a typo. */
export async function worthTrying(
  db: Db,
  origin: District,
  searches: ParsedSearch[],
): Promise<number[]> {
  if (searches.length <= 2) return [...searches.keys()];
  const areas = areasWithin(origin.code, searches[0]?.area?.miles);
  return (await indexedReadings(db, { keys: searches.map(keysOf), areas })).map(({ n }) => n);
}
