import { limits, ukTimeLabel, type Pickup } from '@hand-me-down/contract';
import { sql } from 'kysely';
import { tidyStale, type Server } from '../../apps/server/src';

export type Database = Server['context']['db'];

export async function backdateProfiles(db: Database): Promise<void> {
  await sql`UPDATE profiles SET created_at = now() - interval '5 months'`.execute(db);
}

export async function backdateItem(db: Database, id: string, hoursAgo: number): Promise<void> {
  await sql`
    UPDATE items SET created_at = created_at - ${hoursAgo} * interval '1 hour' WHERE id = ${id}
  `.execute(db);
}

/** Runs the daily job as if each question had been asked when due, which pauses the oldest. */
export async function askAboutOldItems(context: Server['context']): Promise<void> {
  await tidyStale(context);
  await sql`
    UPDATE items SET confirmation_asked_at = created_at + ${limits.confirmAfterDays} * interval '1 day'
    WHERE confirmation_asked_at IS NOT NULL
  `.execute(context.db);
  await tidyStale(context);
}

/** Starts the chat `hoursAgo`, with a few minutes between its messages. */
export async function backdateChat(db: Database, id: string, hoursAgo: number): Promise<void> {
  const start = sql`now() - ${hoursAgo} * interval '1 hour'`;
  const sent = sql`${start} + (seq - 1) * interval '7 minutes'`;
  await sql`
    WITH moved AS (
      UPDATE messages
      SET created_at = ${sent}, read_at = CASE WHEN read_at IS NOT NULL THEN ${sent} END
      WHERE conversation_id = ${id}
      RETURNING created_at
    ), chat AS (
      UPDATE conversations SET last_message_at = (SELECT max(created_at) FROM moved)
      WHERE id = ${id}
      RETURNING request_id
    )
    UPDATE requests SET created_at = ${start} WHERE id = (SELECT request_id FROM chat)
  `.execute(db);
}

/** The server takes only future times, so a past pickup is agreed first and moved afterwards. */
export async function backdatePickup(db: Database, pickup: Pickup, at: Date): Promise<void> {
  const [before, after] = [ukTimeLabel(pickup.at), ukTimeLabel(at)];
  await sql`
    WITH moved AS (UPDATE pickups SET at = ${at} WHERE id = ${pickup.id} RETURNING conversation_id)
    UPDATE messages
    SET body = replace(body, ${before}, ${after}), detail = replace(detail, ${before}, ${after})
    WHERE conversation_id = (SELECT conversation_id FROM moved)
  `.execute(db);
}
