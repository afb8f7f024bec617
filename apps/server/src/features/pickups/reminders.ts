import { ukTimeLabel } from '@hand-me-down/contract';
import { sql } from 'kysely';
import { HOUR, shifted } from '../../adapters/clock';
import type { Context } from '../../context';
import { transact, type Tx } from '../../db/command';
import { sendNotices, type NewNotice } from '../notices';
import { reminderOccasion } from '../requests';

const REMIND_BEFORE = 2 * HOUR;
const ASK_AFTER = HOUR;

interface Due {
  id: string;
  at: string;
  method: string;
  owner_id: string;
  requester_id: string;
  link: string;
  item_id: string;
  title: string;
}

/** Takes each pickup only once, and names an item that it still covers. */
async function takeDue(tx: Tx, step: 'reminded' | 'followed_up', until: Date): Promise<Due[]> {
  const { rows } = await sql<Due>`
    WITH due AS (
      UPDATE pickups SET ${sql.ref(step)} = true
      WHERE status = 'agreed' AND NOT followed_up AND NOT ${sql.ref(step)} AND at <= ${until}
      RETURNING *
    )
    SELECT DISTINCT ON (due.id)
      due.id, due.at, due.method, due.owner_id, due.requester_id, items.id AS item_id, items.title,
      '/chat/' || conversations.id AS link
    FROM due
    JOIN conversations USING (owner_id, requester_id)
    JOIN requests ON requests.id = conversations.request_id AND requests.status = 'chosen'
    JOIN items ON items.id = requests.item_id AND items.status = 'reserved'
    ORDER BY due.id, conversations.id = due.conversation_id DESC
  `.execute(tx.db);
  return rows;
}

function reminders({
  id,
  at,
  method,
  owner_id,
  requester_id,
  link,
  item_id,
  title,
}: Due): NewNotice[] {
  const body = `Reminder: ${method} on ${ukTimeLabel(at)}`;
  return [
    { user_id: owner_id, about_user_id: requester_id },
    { user_id: requester_id, about_user_id: owner_id },
  ].map((parents) => ({
    ...parents,
    kind: 'pickup_reminder',
    occasion: reminderOccasion(id),
    title,
    body,
    link,
    item_id,
  }));
}

function question({ owner_id, link, item_id, title }: Due): NewNotice {
  return {
    user_id: owner_id,
    kind: 'pickup_check',
    title,
    body: 'Was it collected?',
    link,
    item_id,
  };
}

/** Reminds both parents beforehand, and afterwards asks the owner how it went. */
export function sendPickupReminders(ctx: Context): Promise<void> {
  return transact(ctx, async (tx) => {
    const soon = await takeDue(tx, 'reminded', shifted(tx.now, REMIND_BEFORE));
    const over = await takeDue(tx, 'followed_up', shifted(tx.now, -ASK_AFTER));
    // After an outage, a reminder of a time that has passed would only confuse.
    const ahead = soon.filter(({ at }) => new Date(at) > tx.now);
    await sendNotices(tx, [...ahead.flatMap(reminders), ...over.map(question)]);
  });
}
