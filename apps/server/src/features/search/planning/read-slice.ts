import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { prepared, type Param } from '../../../db/prepared';
import type { Db } from '../../../db/tables';
import { discoverable } from '../../access';
import { cardColumns, likedBy, type CardRow } from '../../items';
import { matchesSearchParam } from '../condition';
import type { ParsedSearch } from '../language/parse';
import { distanceFrom, isEverywhere } from './geography';
import type { Plan, Slice } from './plan';
import { keysFor, type Probe } from './probe';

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
  now: Date;
  slice: Slice;
  search: ParsedSearch;
  /** Whether the matches are in the title. Where only some are, the tsquery that tells which. */
  inTitle: boolean | string;
  newestFirst: boolean;
  after: Position | undefined;
  wanted: number;
}

/** The indexes' own condition, which says nothing about who may see what. */
const INDEXED = sql`items.status IN ('available', 'reserved')`;
const NEWEST = sql`items.created_at DESC, items.id DESC`;
const FULL_ORDER = sql`in_title DESC, distance, ${NEWEST}`;

function timestamp(time: number): string {
  return Number.isFinite(time) ? new Date(time).toISOString() : String(time);
}

interface Parts {
  columns: RawBuilder<unknown>;
  where: RawBuilder<SqlBool>;
  wanted: RawBuilder<unknown>;
}

/** What every plan shares. They differ only in how they come by the rows. */
function partsOf<Query extends SliceQuery>(param: Param<Query>): Parts {
  const viewer = param('uuid', (q) => q.viewerId);
  const fromOrigin = distanceFrom(
    param('text', (q) => q.slice.ring.origin.code),
    param('float8', (q) => q.slice.ring.origin.lat),
    param('float8', (q) => q.slice.ring.origin.lng),
  );
  const distance = sql`CASE WHEN ${param('bool', (q) => q.newestFirst)} THEN 0 ELSE ${fromOrigin} END`;
  const inTitle = sql`coalesce(
    items.words @@ ${param('tsquery', (q) => (typeof q.inTitle === 'string' ? q.inTitle : null))},
    ${param('bool', (q) => q.inTitle === true)}
  )`;
  const inRing = sql`(${param('bool', (q) => isEverywhere(q.slice.ring))} OR ${fromOrigin}
    BETWEEN ${param('float8', (q) => q.slice.ring.inner)} AND ${param('float8', (q) => q.slice.ring.outer)})`;
  const afterId = param('uuid', (q) => q.after?.id);
  const notYetSent = sql`(${afterId} IS NULL
    OR (items.created_at, items.id) < (${param('timestamptz', (q) => q.after?.created_at)}, ${afterId})
    OR ${distance} > ${param('float8', (q) => q.after?.distance)})`;

  return {
    columns: sql`${sql.raw(cardColumns.join())}, ${likedBy(viewer)} AS liked,
      ${inTitle} AS in_title, ${distance} AS distance`,
    // Inside CASE the cheap tests run first, and the planner has no other index to be tempted by.
    where: sql`${INDEXED}
      AND items.created_at >= ${param('timestamptz', (q) => timestamp(q.slice.since))}
      AND items.created_at < ${param('timestamptz', (q) => timestamp(q.slice.until))}
      AND CASE WHEN ${matchesSearchParam(param)} AND ${inRing} AND ${notYetSent}
        THEN ${discoverable(viewer, { rowByRow: true })} END`,
    wanted: param('int', (q) => q.wanted),
  };
}

const byTime = (order: RawBuilder<unknown>): ReturnType<typeof prepared<SliceQuery, Match>> =>
  prepared((param) => {
    const { columns, where, wanted } = partsOf(param);
    return sql`SELECT ${columns} FROM items WHERE ${where} ORDER BY ${order} LIMIT ${wanted}`;
  });

const walkBackInTime = byTime(NEWEST);
const sortAllInTime = byTime(FULL_ORDER);

const byDistrict = prepared<SliceQuery, Match>((param) => {
  const { columns, where, wanted } = partsOf(param);
  const codes = param('text[]', (q) => q.slice.ring.places.map(({ district }) => district.code));
  // A district's newest are its best, unless title matches have to be picked out from the rest.
  const each = param('int', (q) => (typeof q.inTitle === 'string' ? null : q.wanted));
  return sql`
    SELECT ${columns} FROM unnest(${codes}) AS ring (code), LATERAL (
      SELECT * FROM items WHERE items.district_code = ring.code AND ${where}
      ORDER BY ${NEWEST} LIMIT ${each}
    ) AS items
    ORDER BY ${FULL_ORDER} LIMIT ${wanted}`;
});

const byWords = prepared<SliceQuery & { probe: Probe }, Match>((param) => {
  const { columns, where, wanted } = partsOf(param);
  // OFFSET 0 stops Postgres from folding the outer conditions into this scan.
  return sql`
    SELECT ${columns} FROM unnest(${param('tsquery[]', (q) => keysFor(q.probe))}) AS scan (keys), LATERAL (
      SELECT * FROM items
      WHERE ${INDEXED} AND search_keys(words, district_code, created_at) @@ scan.keys OFFSET 0
    ) AS items
    WHERE ${where} ORDER BY ${FULL_ORDER} LIMIT ${wanted}`;
});

/** The first matches in a slice, in order. */
export function readSlice(db: Db, query: SliceQuery, plan: Plan): Promise<Match[]> {
  switch (plan.by) {
    case 'time':
      return (plan.stopsEarly ? walkBackInTime : sortAllInTime)(db, query);
    case 'district':
      return byDistrict(db, query);
    case 'words':
      return byWords(db, { ...query, probe: plan.probe });
  }
}
