import {
  districts,
  listedWithinHours,
  milesBetween,
  Refusal,
  s,
  type PageQuery,
  type SearchFilters,
  type SearchResults,
} from '@hand-me-down/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { HOUR, shifted } from '../../adapters/clock';
import type { Caller, Context } from '../../context';
import { pager, timeKey } from '../../db/paging';
import type { Routes } from '../../http/handlers';
import { discoverable, itemColumns } from '../access';
import { likedBy, toItemCard } from '../items';

type Search = SearchFilters & PageQuery & { from_district: string };

type SearchContext = Pick<Context, 'db' | 'clock' | 'log'>;
type Viewer = Pick<Caller, 'id' | 'district_code'>;

interface Matching {
  matches: RawBuilder<SqlBool>;
  /** Lower comes first. Equal ranks are newest first. */
  rank: RawBuilder<number>;
}

const searchKey = s.object({ limited: s.boolean(), rank: s.number(-1, 1e6), ...timeKey.shape });

/** Title matches, then description matches; nearest first in each. */
function ranked({ query, sort, from_district }: Search): Matching {
  const words = sql`plainto_tsquery('english', ${query})`;
  const nearness =
    sort === 'newest'
      ? sql<number>`0`
      : sql<number>`CASE WHEN nearby.code = ${from_district} THEN -1 ELSE nearby.miles END`;
  if (!query) return { matches: sql`true`, rank: sql`(${nearness})::float8` };
  return {
    matches: sql`to_tsvector('english', title || ' ' || description) @@ ${words}`,
    rank: sql`(${nearness} + 10000 * (NOT to_tsvector('english', title) @@ ${words})::int)::float8`,
  };
}

/** What is left when the ranked search fails: titles that hold the text, newest first. */
function plain({ query = '' }: Search): Matching {
  const literal = query.replace(/[\\%_]/g, '\\$&');
  return { matches: sql`title ILIKE ${`%${literal}%`}`, rank: sql`0::float8` };
}

async function find(
  ctx: SearchContext,
  caller: Viewer,
  search: Search,
  limited: boolean,
): Promise<SearchResults> {
  const { from_district, radius_miles = Infinity, category_id, listed_within } = search;
  const { after, rowsToFetch, toPage } = pager(searchKey, search);
  const { matches, rank } = limited ? plain(search) : ranked(search);
  const nearby = districts
    .map(({ code }) => ({ code, miles: milesBetween(from_district, code) }))
    .filter(({ miles }) => miles <= radius_miles);

  let query = ctx.db
    .selectFrom('items')
    .innerJoin(
      sql<{ code: string }>`unnest(
        ${nearby.map(({ code }) => code)}::text[], ${nearby.map(({ miles }) => miles)}::float8[]
      )`.as<'nearby'>(sql`nearby (code, miles)`),
      'nearby.code',
      'items.district_code',
    )
    .select(itemColumns)
    .select([likedBy(caller.id).as('liked'), rank.as('rank')])
    .where(discoverable(caller.id))
    .where(matches);
  if (category_id) query = query.where('category_id', '=', category_id);
  if (listed_within) {
    const since = shifted(ctx.clock.now(), -listedWithinHours[listed_within] * HOUR);
    query = query.where('created_at', '>=', since.toISOString());
  }
  if (after?.limited === limited) {
    query = query.where(
      sql<SqlBool>`(-${rank}, created_at, items.id) < (${-after.rank}, ${after.at}, ${after.id})`,
    );
  }
  const rows = await query
    .orderBy('rank')
    .orderBy('created_at', 'desc')
    .orderBy('items.id', 'desc')
    .limit(rowsToFetch)
    .execute();

  const viewer = { id: caller.id, district_code: from_district };
  const page = toPage(
    rows,
    (row) => ({ limited, rank: row.rank, at: row.created_at, id: row.id }),
    (row) => toItemCard(row, viewer),
  );
  return { ...page, limited, corrected_query: null, nearest_match: null };
}

export async function searchItems(
  ctx: SearchContext,
  caller: Viewer,
  query: SearchFilters & PageQuery,
): Promise<SearchResults> {
  const from_district = query.from_district ?? caller.district_code;
  if (!from_district) {
    throw Refusal.ofField('invalid_input', 'from_district', 'Set your postcode district first');
  }
  const search = { ...query, from_district };
  // A list that began as limited goes on that way, since the two orders differ.
  if (pager(searchKey, query).after?.limited) return find(ctx, caller, search, true);
  return find(ctx, caller, search, false).catch((err: unknown) => {
    ctx.log.error({ err }, 'The ranked search failed, so results are limited');
    return find(ctx, caller, search, true);
  });
}

export const searchRoutes: Routes<'search'> = {
  searchItems: ({ ctx, caller, query }) => searchItems(ctx, caller, query),
};
