import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { SqlId } from '../../db/statement';

// Who may see what. These rules read the moderators' columns afresh, so a bare UPDATE takes effect on
// the next call.

/** Whether either has blocked the other. One viewer's blocks are read once, however many the rows. */
export function blockedBetween(viewer: SqlId, parentColumn: string): RawBuilder<SqlBool> {
  return sql`((${sql.ref(parentColumn)} = ANY(ARRAY(
    SELECT blocks.blocked_id FROM blocks WHERE blocks.blocker_id = ${viewer}
    UNION ALL SELECT blocks.blocker_id FROM blocks WHERE blocks.blocked_id = ${viewer}
  ))) IS TRUE)`;
}

interface Checking {
  /** For a query that meets few rows. Otherwise Postgres may first list every suspended parent. */
  rowByRow?: boolean;
}

/** Whether what another parent has posted may be shown. A null viewer is someone signed out. */
export function parentVisible(
  viewer: SqlId | null,
  parentColumn: string,
  { rowByRow }: Checking = { rowByRow: true },
): RawBuilder<SqlBool> {
  const inGoodStanding = sql<SqlBool>`NOT EXISTS (
    SELECT FROM profiles AS suspended_parent
    WHERE suspended_parent.id = ${sql.ref(parentColumn)} AND suspended_parent.suspended
    ${sql.raw(rowByRow ? 'OFFSET 0' : '')}
  )`;
  return viewer
    ? sql`(${inGoodStanding} AND NOT ${blockedBetween(viewer, parentColumn)})`
    : inGoodStanding;
}

/** Whether search may offer a row of `items` to this parent. */
export function discoverable(viewer: SqlId, checking: Checking = {}): RawBuilder<SqlBool> {
  return sql`(
    (items.status = 'available' OR (items.status = 'reserved' AND items.reserved_for = ${viewer}))
    AND ${parentVisible(viewer, 'items.owner_id', checking)}
  )`;
}

/** Whether someone who already has the id of a row of `items` may see it. */
export function viewable(viewer: SqlId | null): RawBuilder<SqlBool> {
  const toOthers = sql<SqlBool>`(
    items.status <> 'hidden' AND ${parentVisible(viewer, 'items.owner_id')}
  )`;
  return viewer ? sql`(${toOthers} OR items.owner_id = ${viewer})` : toOthers;
}
