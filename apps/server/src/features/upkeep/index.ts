import { limits } from '@hand-me-down/contract';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { DAY, shifted } from '../../adapters/clock';
import type { Context } from '../../context';
import { transact, type Tx } from '../../db/command';
import type { Db, Tables } from '../../db/tables';
import type { Workers } from '../../jobs/queue';
import { itemColumns, lockItem, type ItemRow } from '../access';
import { sendNotices } from '../notices';
import { findRequests, moveRequest, settleRequests } from '../requests';

// Keeps listings and requests from going stale. Each step finds its rows, then checks them again under
// a lock in a small transaction, so it is safe to run twice and never holds up parents for long.

const CHECKLIST = '/still-available';

const daysAgo = (ctx: Context, days: number): string =>
  shifted(ctx.clock.now(), -days * DAY).toISOString();

const named = (titles: string[]): string =>
  titles.length === 1 ? `“${titles.join()}”` : `${titles.length} of your listings`;

/** Runs `step` for each owner who has an available item that is `due`. */
async function forEachOwner(
  ctx: Context,
  due: RawBuilder<SqlBool>,
  step: (tx: Tx, ownerId: string, items: ItemRow[]) => Promise<void>,
): Promise<void> {
  const isDue = sql<SqlBool>`status = 'available' AND ${due}`;
  const owners = await ctx.db
    .selectFrom('items')
    .select('owner_id')
    .distinct()
    .where(isDue)
    .$narrowType<{ owner_id: string }>()
    .execute();
  for (const { owner_id } of owners) {
    await transact(ctx, async (tx) => {
      const items = await tx.db
        .selectFrom('items')
        .select(itemColumns)
        .where('owner_id', '=', owner_id)
        .where(isDue)
        .orderBy('id')
        .forNoKeyUpdate()
        .execute();
      if (items.length > 0) await step(tx, owner_id, items);
    });
  }
}

function askOwners(ctx: Context): Promise<void> {
  const due = sql<SqlBool>`confirmation_asked_at IS NULL
    AND coalesce(confirmed_at, created_at) <= ${daysAgo(ctx, limits.confirmAfterDays)}`;
  return forEachOwner(ctx, due, async (tx, user_id, items) => {
    await tx.db
      .updateTable('items')
      .set({ confirmation_asked_at: tx.now })
      .where(
        'id',
        'in',
        items.map(({ id }) => id),
      )
      .execute();
    const body = `Tell us if you still have ${named(items.map(({ title }) => title))}. Listings pause after ${limits.pauseAfterDays} days without an answer.`;
    await sendNotices(tx, [
      { user_id, kind: 'still_available', title: 'Still available?', body, link: CHECKLIST },
    ]);
  });
}

function pauseUnconfirmed(ctx: Context): Promise<void> {
  const due = sql<SqlBool>`confirmation_asked_at <= ${daysAgo(ctx, limits.pauseAfterDays)}`;
  return forEachOwner(ctx, due, async (tx, user_id, items) => {
    for (const item of items) await settleRequests(tx, item, 'paused');
    await tx.db
      .updateTable('items')
      .set({ status: 'paused', updated_at: tx.now })
      .where(
        'id',
        'in',
        items.map(({ id }) => id),
      )
      .execute();
    const body = `We paused ${named(items.map(({ title }) => title))}. Nothing is deleted, and one tap relists.`;
    await sendNotices(tx, [{ user_id, kind: 'paused', title: 'Paused', body, link: '/profile' }]);
  });
}

async function lapseUnanswered(ctx: Context): Promise<void> {
  const unanswered = (
    db: Db,
  ): SelectQueryBuilder<
    Tables,
    'requests' | 'items' | 'conversations',
    { id: string; item_id: string }
  > =>
    db
      .selectFrom('requests')
      .innerJoin('items', 'items.id', 'requests.item_id')
      .innerJoin('conversations', 'conversations.request_id', 'requests.id')
      .select(['requests.id', 'requests.item_id'])
      .where('requests.status', '=', 'open')
      .where('requests.waiting_since', '<=', daysAgo(ctx, limits.lapseAfterDays))
      .where('items.status', '=', 'available').where(sql<SqlBool>`NOT EXISTS (
        SELECT FROM messages WHERE conversation_id = conversations.id AND sender_id = items.owner_id
          AND messages.created_at > requests.waiting_since
      )`);

  for (const { id, item_id } of await unanswered(ctx.db).execute()) {
    await transact(ctx, async (tx) => {
      await lockItem(tx, item_id);
      if (!(await unanswered(tx.db).where('requests.id', '=', id).executeTakeFirst())) return;
      for (const request of await findRequests(tx.db, { id })) {
        await moveRequest(tx, request, { to: 'lapsed', says: 'lapsed', by: null });
      }
    });
  }
}

export async function tidyStale(ctx: Context): Promise<void> {
  await pauseUnconfirmed(ctx);
  await askOwners(ctx);
  await lapseUnanswered(ctx);
}

export function upkeepWorkers(ctx: Context): Pick<Workers, 'tidy-stale'> {
  return { 'tidy-stale': { run: () => tidyStale(ctx), schedule: '0 10 * * *' } };
}
