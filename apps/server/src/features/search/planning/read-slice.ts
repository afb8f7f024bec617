import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { preparedSelect, type Param, type Prepared } from '../../../db/prepared';
import type { Db } from '../../../db/tables';
import { discoverable } from '../../access';
import { cardColumns, coverPhoto, likedBy, type CardRow } from '../../items';
import { isUsual, matchesSearchParam } from '../condition';
import type { ParsedSearch } from '../language/parse';
import { distanceFrom, isEverywhere } from './geography';
import { keysFor } from './keys';
import type { Plan, Slice } from './plan';
import type { Probe } from './probe';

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

const ROW = sql`${sql.raw(cardColumns.join())}, ${coverPhoto} AS cover`;

/** SQL about the row named `items`, which every plan shares. They differ in how they come by the rows. */
interface Parts {
  /** The rows that pass an index's condition, each with its distance, which the other parts need. */
  indexed: (condition: RawBuilder<unknown>) => RawBuilder<unknown>;
  liked: RawBuilder<unknown>;
  position: RawBuilder<unknown>;
  inTime: RawBuilder<SqlBool>;
  matches: RawBuilder<SqlBool>;
  visible: RawBuilder<SqlBool>;
  wanted: RawBuilder<unknown>;
}

function partsOf<Query extends SliceQuery>(param: Param<Query>, usual: boolean): Parts {
  const viewer = param('uuid', (q) => q.viewerId);
  const fromOrigin = distanceFrom(
    param('text', (q) => q.slice.ring.origin.code),
    param('float8', (q) => q.slice.ring.origin.lat),
    param('float8', (q) => q.slice.ring.origin.lng),
  );
  const distance = sql`CASE WHEN ${param('bool', (q) => q.newestFirst)} THEN 0 ELSE items.from_origin END`;
  const inTitle = sql`coalesce(
    items.words @@ ${param('tsquery', (q) => (typeof q.inTitle === 'string' ? q.inTitle : null))},
    ${param('bool', (q) => q.inTitle === true)}
  )`;
  // BETWEEN would work out the distance twice.
  const inRing = sql`(${param('bool', (q) => isEverywhere(q.slice.ring))} OR 1 = width_bucket(
    items.from_origin, ${param('float8[]', ({ slice: { ring } }) => [ring.inner, ring.outer + 1])}
  ))`;
  function notYetSent(): RawBuilder<SqlBool> {
    const afterId = param('uuid', (q) => q.after?.id);
    return sql`(${afterId} IS NULL
      OR (items.created_at, items.id) < (${param('timestamptz', (q) => q.after?.created_at)}, ${afterId})
      OR ${distance} > ${param('float8', (q) => q.after?.distance)})`;
  }

  return {
    indexed: (condition) =>
      sql`SELECT *, ${fromOrigin} AS from_origin FROM items WHERE ${INDEXED} AND ${condition}`,
    liked: sql`${likedBy(viewer)} AS liked`,
    position: sql`${inTitle} AS in_title, ${distance} AS distance`,
    inTime: sql`
      items.created_at >= ${param('timestamptz', (q) => timestamp(q.slice.since))}
      AND items.created_at < ${param('timestamptz', (q) => timestamp(q.slice.until))}`,
    matches: sql`${inRing} AND ${matchesSearchParam(param, usual)} AND ${notYetSent()}`,
    visible: discoverable(viewer, { rowByRow: true }),
    wanted: param('int', (q) => q.wanted),
  };
}

/** Inside CASE the cheap tests run first, and the planner has no other index to be tempted by. */
const allTests = ({ inTime, matches, visible }: Parts): RawBuilder<SqlBool> =>
  sql`${inTime} AND CASE WHEN ${matches} THEN ${visible} END`;

/** Two prepared statements: a short one for a usual search, and one for any. */
function statement<Query extends SliceQuery>(
  build: (parts: Parts, param: Param<Query>) => RawBuilder<Match>,
): Prepared<Query, Match> {
  const short = preparedSelect<Query, Match>((param) => build(partsOf(param, true), param));
  const full = preparedSelect<Query, Match>((param) => build(partsOf(param, false), param));
  return (db, query) => (isUsual(query.search) ? short : full)(db, query);
}

const byTime = (order: RawBuilder<unknown>): Prepared<SliceQuery, Match> =>
  preparedSelect((param) => {
    const parts = partsOf(param, false);
    return sql`
      SELECT ${ROW}, ${parts.liked}, ${parts.position}
      FROM (${parts.indexed(sql`true`)}) AS items WHERE ${allTests(parts)}
      ORDER BY ${order} LIMIT ${parts.wanted}`;
  });

const walkBackInTime = byTime(NEWEST);
const sortAllInTime = byTime(FULL_ORDER);

const byDistrict = statement<SliceQuery>((parts, param) => {
  const codes = param('text[]', (q) => q.slice.ring.places.map(({ code }) => code));
  // A district's newest are its best, unless title matches have to be picked out from the rest.
  const each = param('int', (q) => (typeof q.inTitle === 'string' ? null : q.wanted));
  return sql`
    SELECT items.*, ${parts.liked} FROM (
      SELECT ${ROW}, ${parts.position} FROM unnest(${codes}) AS ring (code), LATERAL (
        SELECT * FROM (${parts.indexed(sql`items.district_code = ring.code`)}) AS items
        WHERE ${allTests(parts)}
        ORDER BY ${NEWEST} LIMIT ${each}
      ) AS items
      ORDER BY ${FULL_ORDER} LIMIT ${parts.wanted}
    ) AS items
    ORDER BY ${FULL_ORDER}`;
});

// Each OFFSET 0 stops Postgres from folding the outer conditions in. So only the keys choose the
// index, and only rows that come early enough for the page are checked for who may see them.
// A stray's scan can find a listing a second time.
const byWords = statement<SliceQuery & { probe: Probe }>(
  ({ indexed, liked, position, inTime, matches, visible, wanted }, param) => sql`
    SELECT items.*, ${liked} FROM (
      SELECT DISTINCT ON (in_title, distance, items.created_at, items.id) ${ROW}, ${position}
      FROM unnest(${keysFor(param)}) AS scan (keys), LATERAL (
        ${indexed(sql`search_keys(words, district_code, created_at) @@ scan.keys`)} OFFSET 0
      ) AS items
      WHERE ${inTime} AND ${matches} ORDER BY ${FULL_ORDER} OFFSET 0
    ) AS items
    WHERE ${visible} ORDER BY ${FULL_ORDER} LIMIT ${wanted}`,
);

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
