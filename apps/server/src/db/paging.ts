import {
  limits,
  Refusal,
  s,
  validate,
  type Page,
  type PageQuery,
  type Schema,
} from '@hand-me-down/contract';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { statement, type Declared, type Inputs, type Placeholders } from './statement';
import type { Db } from './tables';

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

/** A list's time and id columns. */
export type TimeOrder = { latestFirst: [string, string] } | { earliestFirst: [string, string] };

export type PagedStatement<D extends Declared, Row> = (
  db: Db,
  inputs: Inputs<D>,
  query: PageQuery,
) => Promise<Page<Row>>;

const NIL = '00000000-0000-0000-0000-000000000000';

/** A `statement` for a list in time order. `build` says which rows, and this pages them. */
export function pagedStatement<D extends Declared, Joined, From extends keyof Joined, Row>(
  declared: D,
  order: TimeOrder,
  build: (db: Db, inputs: Placeholders<D>) => SelectQueryBuilder<Joined, From, Row>,
): PagedStatement<D, Row> {
  const [[at, id], direction, beyond, start] =
    'latestFirst' in order
      ? ([order.latestFirst, 'desc', '<', 'infinity'] as const)
      : ([order.earliestFirst, 'asc', '>', '-infinity'] as const);
  const paging = { afterAt: 'timestamptz', afterId: 'uuid', rowsToFetch: 'int' } as const;

  const readPage = statement({ ...declared, ...paging }, (db, inputs) =>
    build(db, inputs)
      .select([sql.ref(at).as('page_at'), sql.ref(id).as('page_id')])
      .where(
        sql<SqlBool>`(${sql.ref(at)}, ${sql.ref(id)}) ${sql.raw(beyond)} (${inputs.afterAt}, ${inputs.afterId})`,
      )
      .orderBy(sql.ref(at), direction)
      .orderBy(sql.ref(id), direction)
      .limit(sql<number>`${inputs.rowsToFetch}`)
      .$castTo<{ page_at: string; page_id: string }>(),
  );

  return async (db, inputs, query) => {
    const { after = { at: start, id: NIL }, rowsToFetch, toPage } = pager(timeKey, query);
    const position = { afterAt: after.at, afterId: after.id, rowsToFetch };
    return toPage(
      await readPage(db, { ...inputs, ...position } as Parameters<typeof readPage>[1]),
      ({ page_at, page_id }) => ({ at: page_at, id: page_id }),
      ({ page_at, page_id, ...row }) => row as Row,
    );
  };
}

export function mapPage<Row, Shown>(
  { items, next_cursor }: Page<Row>,
  view: (row: Row) => Shown,
): Page<Shown> {
  return { items: items.map((row) => view(row)), next_cursor };
}
