import {
  limits,
  Refusal,
  s,
  validate,
  type Page,
  type PageQuery,
  type Schema,
  type Infer,
} from '@hand-me-down/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export interface Pager<Key> {
  /** The sort key of the last row already sent. */
  after: Key | undefined;
  /** One more than a page, which shows whether another follows. */
  rowsToFetch: number;
  toPage: <R, T>(rows: R[], keyOf: (row: R) => Key, view: (row: R) => T) => Page<T>;
}

/** Pages by sort key, so that rows arriving meanwhile cause no skips or repeats. */
export function pager<Key>(
  key: Schema<Key>,
  { cursor, limit = limits.page }: PageQuery,
): Pager<Key> {
  const decoded = cursor
    ? validate(key, parseJson(Buffer.from(cursor, 'base64url').toString()))
    : undefined;
  if (decoded && !decoded.ok) {
    throw Refusal.ofField('invalid_cursor', 'cursor', 'That cursor is not from this list');
  }
  return {
    after: decoded?.value,
    rowsToFetch: limit + 1,
    toPage(rows, keyOf, view) {
      const last = rows.length > limit ? rows[limit - 1] : undefined;
      return {
        items: rows.slice(0, limit).map(view),
        next_cursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null,
      };
    },
  };
}

/** The key of a list in time order. */
export const timeKey = s.object({ at: s.timestamp(), id: s.uuid() });

type TimeKey = Infer<typeof timeKey>;

function beyond(
  direction: '<' | '>',
): (after: TimeKey | undefined, at: string, id: string) => RawBuilder<SqlBool> {
  return (after, at, id) =>
    after
      ? sql`(${sql.ref(at)}, ${sql.ref(id)}) ${sql.raw(direction)} (${after.at}, ${after.id})`
      : sql`true`;
}

/** The rest of a list that runs latest first, given its time and id columns. */
export const earlierThan = beyond('<');
/** The rest of a list that runs earliest first. */
export const laterThan = beyond('>');
