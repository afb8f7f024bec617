import { sql, type RawBuilder } from 'kysely';
import type { SqlId } from '../../db/statement';

// Plain counts of hand-overs. Deleting a given item keeps them.

export function givenCount(parentId: SqlId): RawBuilder<number> {
  return sql`(
    SELECT count(*) FROM items AS given
    WHERE given.owner_id = ${parentId} AND given.given_at IS NOT NULL
  )`;
}

export function receivedCount(parentId: SqlId): RawBuilder<number> {
  return sql`(
    SELECT count(*) FROM requests AS won JOIN items AS received ON received.id = won.item_id
    WHERE won.requester_id = ${parentId} AND won.status = 'chosen' AND received.given_at IS NOT NULL
  )`;
}
