import { sql } from 'kysely';
import type { Server } from '../../apps/server/src';

type Database = Server['context']['db'];

export async function backdateProfiles(db: Database): Promise<void> {
  await sql`UPDATE profiles SET created_at = now() - interval '5 months'`.execute(db);
}

export async function backdateItem(db: Database, id: string, hoursAgo: number): Promise<void> {
  await sql`
    UPDATE items SET created_at = created_at - ${hoursAgo} * interval '1 hour' WHERE id = ${id}
  `.execute(db);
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
