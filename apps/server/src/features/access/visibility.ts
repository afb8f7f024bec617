import { sql, type RawBuilder, type SqlBool } from 'kysely';

// The two visibility rules, each over a table named `items`. They read the moderators' columns
// afresh, so a bare UPDATE takes effect on the next call.

const ownerInGoodStanding = sql`NOT EXISTS (
  SELECT FROM profiles AS suspended_owner
  WHERE suspended_owner.id = items.owner_id AND suspended_owner.suspended
)`;

/** Whether search may offer an item to this parent. */
export function discoverable(viewerId: string): RawBuilder<SqlBool> {
  return sql`(
    (items.status = 'available' OR (items.status = 'reserved' AND items.reserved_for = ${viewerId}))
    AND ${ownerInGoodStanding}
  )`;
}

/** Whether someone who already has an item's id may see it. Null is someone signed out. */
export function viewable(viewerId: string | null): RawBuilder<SqlBool> {
  const toAnyone = sql<SqlBool>`(items.status <> 'hidden' AND ${ownerInGoodStanding})`;
  return viewerId ? sql`(${toAnyone} OR items.owner_id = ${viewerId})` : toAnyone;
}
