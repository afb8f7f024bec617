import { sql, type RawBuilder } from 'kysely';

// Plain counts of hand-overs, for the parent whose id is in a column. Deleting a given item keeps them.

export function givenCount(column: string): RawBuilder<number> {
  return sql`(
    SELECT count(*) FROM items AS given
    WHERE given.owner_id = ${sql.ref(column)} AND given.given_at IS NOT NULL
  )`;
}

export function receivedCount(column: string): RawBuilder<number> {
  return sql`(
    SELECT count(*) FROM requests AS won JOIN items AS received ON received.id = won.item_id
    WHERE won.requester_id = ${sql.ref(column)} AND won.status = 'chosen' AND received.given_at IS NOT NULL
  )`;
}
