import { sql, type RawBuilder } from 'kysely';
import type { SqlId, SqlTime } from '../../db/statement';
import { itemIsLive, parentVisible, requestIsLive, viewable } from '../access';

/**
 * Whether a hand-over is waiting on this parent. Over `conversations`, `requests`, `items`, and the
 * last of its `messages`. Once a time is agreed, "See you then" needs no reply.
 */
export function needsAnswer(userId: SqlId, now: SqlTime): RawBuilder<boolean> {
  const pickups = sql`
    SELECT FROM pickups
    WHERE (pickups.owner_id, pickups.requester_id) = (conversations.owner_id, conversations.requester_id)`;
  const agreed = sql`${pickups} AND pickups.status = 'agreed' AND requests.status = 'chosen'`;
  return sql`(
    ${requestIsLive} AND ${itemIsLive}
    AND ${viewable(userId)} AND ${parentVisible(null, 'requests.requester_id')}
    AND (
      EXISTS (
        ${pickups} AND pickups.status = 'proposed' AND pickups.conversation_id = conversations.id
          AND proposed_by <> ${userId} AND at > ${now}
          AND (requests.status = 'chosen' OR items.status = 'available')
      )
      OR (conversations.owner_id = ${userId} AND EXISTS (${agreed} AND at <= ${now}))
      OR (
        messages.sender_id IS DISTINCT FROM ${userId} AND messages.kind IN ('text', 'photo', 'requested', 'chosen')
        AND NOT EXISTS (${agreed})
      )
    )
  )`;
}
