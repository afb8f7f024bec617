import { liveItemStatuses, liveRequestStatuses, Refusal } from '@hand-me-down/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { SqlId } from '../../db/statement';
import { viewable } from './visibility';

export const requestNotFound = (): Refusal =>
  new Refusal('not_found', 'This request can’t be found');

/** Over `requests`. */
export const requestIsLive = sql<SqlBool>`requests.status IN (${sql.join(liveRequestStatuses)})`;

/** Over `items`. */
export const itemIsLive = sql<SqlBool>`items.status IN (${sql.join(liveItemStatuses)})`;

/**
 * Over `requests` joined to `items`. A chosen request counts until the hand-over, so that cancelling
 * a reservation can never take its parent over the limit.
 */
export function countsTowardsRequestLimit(userId: SqlId): RawBuilder<SqlBool> {
  return sql`(
    requests.requester_id = ${userId} AND ${requestIsLive} AND ${itemIsLive} AND ${viewable(userId)}
  )`;
}
