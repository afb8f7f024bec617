import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { HOUR } from '../../../adapters/clock';
import type { Db } from '../../../db/tables';
import { discoverable } from '../../access';
import { cardColumns, likedBy, type CardRow } from '../../items';
import { distanceFrom, isEverywhere } from './geography';
import { keysFor, type Plan, type Slice } from './plan';

/** Where a listing comes in the results. `distance` is 0 when the newest come first. */
export interface Position {
  in_title: boolean;
  distance: number;
  created_at: string;
  id: string;
}

export type Match = CardRow & Position;

export interface SliceQuery {
  viewerId: string;
  slice: Slice;
  matches: RawBuilder<SqlBool>;
  inTitle: RawBuilder<SqlBool>;
  newestFirst: boolean;
  after: Position | undefined;
  wanted: number;
}

/** The indexes' own condition, which says nothing about who may see what. */
const INDEXED = sql`items.status IN ('available', 'reserved')`;
const COLUMNS = sql.raw(cardColumns.join());
const NEWEST = sql`items.created_at DESC, items.id DESC`;

/** A value that Postgres's planner does not see, and so cannot be talked out of the index by. */
const unseen = (value: unknown, type: string): RawBuilder<unknown> =>
  sql`(SELECT ${value}::${sql.raw(type)})`;

function conditions(query: SliceQuery, plan: Plan): RawBuilder<SqlBool> {
  const { slice, after, newestFirst } = query;
  const { ring, since, until } = slice;
  const distance = distanceFrom(ring.origin);
  const older = after && sql`(items.created_at, items.id) < (${after.created_at}, ${after.id})`;
  const all = [
    query.matches,
    Number.isFinite(since) && sql`items.created_at >= ${new Date(since)}`,
    Number.isFinite(until) && sql`items.created_at < ${new Date(until)}`,
    plan.by !== 'district' &&
      !isEverywhere(ring) &&
      sql`${distance} BETWEEN ${ring.inner} AND ${ring.outer}`,
    older && (newestFirst ? older : sql`(${distance} > ${after.distance} OR ${older})`),
    discoverable(query.viewerId),
  ];
  return sql`${sql.join(all.filter(Boolean), sql` AND `)}`;
}

/** The matching rows, under the name `items`. OFFSET 0 keeps Postgres to the index named. */
function source(query: SliceQuery, plan: Plan): RawBuilder<unknown> {
  const where = conditions(query, plan);
  switch (plan.by) {
    case 'time':
      return sql`items WHERE ${where}`;
    case 'district': {
      const codes = query.slice.ring.places.map(({ district }) => district.code);
      return sql`unnest(${unseen(codes, 'text[]')}) AS ring (code), LATERAL (
        SELECT * FROM items WHERE items.district_code = ring.code AND ${where}
        ORDER BY ${NEWEST} LIMIT ${query.wanted}
      ) AS items`;
    }
    case 'words':
      return sql`(
        SELECT * FROM items WHERE ${INDEXED}
          AND search_keys(words, district_code) @@ ${unseen(keysFor(plan), 'tsquery')}
          AND ${plan.timed ? sql`search_hour(created_at) >= ${unseen(Math.floor(query.slice.since / HOUR), 'int')}` : sql`true`}
        OFFSET 0
      ) AS items WHERE ${where}`;
  }
}

/** The first matches in a slice, in order. */
export async function readSlice(db: Db, query: SliceQuery, plan: Plan): Promise<Match[]> {
  const distance = query.newestFirst ? sql`0` : distanceFrom(query.slice.ring.origin);
  const { rows } = await sql<Match>`
    SELECT ${COLUMNS}, ${likedBy(query.viewerId)} AS liked,
      ${query.inTitle} AS in_title, ${distance} AS distance
    FROM ${source(query, plan)}
    ORDER BY in_title DESC, distance, ${NEWEST} LIMIT ${query.wanted}
  `.execute(db);
  return rows;
}
