import { s, type Item, type ItemStatus, type Page, type PageQuery } from '@hand-me-down/contract';
import { sql, type SqlBool } from 'kysely';
import { pager, timeKey } from '../../db/paging';
import { statement } from '../../db/statement';
import type { Db } from '../../db/tables';
import type { Viewer } from '../access';
import { awaitsConfirmation, selectItems, toItem } from './items.queries';

/** What needs attention comes first, so a long history never pushes it off the first page. */
const groups: ItemStatus[] = ['reserved', 'available', 'paused', 'hidden', 'given'];
const key = s.object({ group: s.integer(), ...timeKey.shape });

const readPage = statement(
  {
    owner: 'uuid',
    onlyDue: 'bool',
    afterGroup: 'int',
    afterAt: 'timestamptz',
    afterId: 'uuid',
    rowsToFetch: 'int',
  },
  (db, { owner, onlyDue, afterGroup, afterAt, afterId, rowsToFetch }) => {
    // A page from each group's end of the index, so that no group is read whole.
    const page = sql`
      SELECT latest.id
      FROM unnest(ARRAY[${sql.join(groups)}]::item_status[]) WITH ORDINALITY AS groups (status, n), LATERAL (
        SELECT id, created_at FROM items
        WHERE owner_id = ${owner} AND items.status = groups.status AND n >= ${afterGroup}
          AND (created_at, id) < (CASE n WHEN ${afterGroup} THEN ${afterAt} ELSE 'infinity' END, ${afterId})
          AND (NOT ${onlyDue} OR groups.status = 'available') AND (NOT ${onlyDue} OR ${awaitsConfirmation})
        ORDER BY created_at DESC, id DESC LIMIT ${rowsToFetch}
      ) AS latest
      ORDER BY n, latest.created_at DESC, latest.id DESC LIMIT ${rowsToFetch}`;
    return selectItems(db, owner)
      .where(sql<SqlBool>`items.id = ANY(ARRAY(${page}))`)
      .orderBy(sql`array_position(ARRAY[${sql.join(groups)}]::item_status[], items.status)`)
      .orderBy('items.created_at', 'desc')
      .orderBy('items.id', 'desc');
  },
);

export async function listMyItems(
  db: Db,
  owner: Viewer,
  query: PageQuery & { filter?: 'needs_confirming' },
): Promise<Page<Item>> {
  const {
    after = { group: 0, at: 'infinity', id: owner.id },
    rowsToFetch,
    toPage,
  } = pager(key, query);
  const position = { afterGroup: after.group, afterAt: after.at, afterId: after.id, rowsToFetch };
  return toPage(
    await readPage(db, { owner: owner.id, onlyDue: !!query.filter, ...position }),
    ({ status, created_at, id }) => ({ group: groups.indexOf(status) + 1, at: created_at, id }),
    (row) => toItem(row, owner),
  );
}
