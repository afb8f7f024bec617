import { liveItemStatuses, liveRequestStatuses } from '@hand-me-down/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { viewable } from './visibility';

/**
 * Over `requests` joined to `items`. A chosen request counts until the hand-over, so that cancelling
 * a reservation can never take its parent over the limit.
 */
export function countsTowardsRequestLimit(userId: string): RawBuilder<SqlBool> {
  return sql`(
    requests.requester_id = ${userId}
    AND requests.status = ANY(${liveRequestStatuses})
    AND items.status = ANY(${liveItemStatuses})
    AND ${viewable(userId)}
  )`;
}
