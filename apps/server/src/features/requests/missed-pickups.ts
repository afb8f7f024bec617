import { limits } from '@hand-me-down/contract';
import { sql, type RawBuilder } from 'kysely';
import type { SqlId, SqlTime } from '../../db/statement';
import type { Db } from '../../db/tables';
import { parentVisible } from '../access';

/** Zero until two different givers have recorded one, so that no one person can mark another. */
export function missedPickups(requester: SqlId, now: SqlTime): RawBuilder<number> {
  return sql`(
    SELECT CASE WHEN count(DISTINCT pickups.owner_id) >= 2 THEN count(*) ELSE 0 END FROM pickups
    WHERE pickups.requester_id = ${requester} AND pickups.status = 'missed'
      AND pickups.at > ${now}::timestamptz - make_interval(hours => ${limits.missedPickupDays * 24})
      AND ${parentVisible(null, 'pickups.owner_id')}
  )`;
}

export async function countMissedPickups(db: Db, requesterId: string, now: Date): Promise<number> {
  const { count } = await db
    .selectNoFrom(missedPickups(requesterId, now).as('count'))
    .executeTakeFirstOrThrow();
  return count;
}
