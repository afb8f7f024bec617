import { limits, suitsAge, wantedSearch } from '@hand-me-down/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { DAY, shifted } from '../../adapters/clock';
import type { Context } from '../../context';
import { transact, type Tx } from '../../db/command';
import { ageOf } from '../items';
import { sendNotices, type NewNotice } from '../notices';
import { matchesSearch, parseSearch } from '../search';
import { isOpenTo, postColumns, type PostRow } from './posts.queries';

/** Ends those of these posts that are open, and their alerts. */
export async function closePosts(
  tx: Tx,
  which: RawBuilder<SqlBool>,
  status: 'fulfilled' | 'expired',
): Promise<PostRow[]> {
  const closed = await tx.db
    .updateTable('wanted_posts')
    .set({ status })
    .where('status', '=', 'open')
    .where(which)
    .returning(postColumns)
    .execute();
  const ids = closed.map(({ id }) => id);
  await tx.db
    .deleteFrom('alerts')
    .where(sql<SqlBool>`wanted_id = ANY(${ids})`)
    .execute();
  return closed;
}

function closedNotice(post: PostRow, title: string, body: string): NewNotice {
  return { user_id: post.author_id, kind: 'wanted_closed', title, body, link: `/want/${post.id}` };
}

const BATCH = 500;
const KEPT_AFTER_EXPIRY = 90 * DAY;

export function expirePosts(ctx: Context): Promise<void> {
  return transact(ctx, async (tx) => {
    const due = sql<SqlBool>`id IN (
      SELECT id FROM wanted_posts WHERE status = 'open' AND expires_at <= ${tx.now} LIMIT ${BATCH}
    ) AND expires_at <= ${tx.now}`;
    const expired = await closePosts(tx, due, 'expired');
    const told = expired
      .filter(({ hidden }) => !hidden)
      .map((post) =>
        closedNotice(
          post,
          'Still looking?',
          `“${post.title}” has come down after ${limits.wantedDays} days. You can post it again.`,
        ),
      );
    await sendNotices(tx, told);
    if (expired.length === BATCH) return tx.enqueue('expire-wanted-posts', {});
    await tx.db
      .deleteFrom('wanted_posts')
      .where('expires_at', '<', shifted(tx.now, -KEPT_AFTER_EXPIRY).toISOString())
      .execute();
  });
}

async function isAnsweredBy(tx: Tx, post: PostRow, itemId: string): Promise<boolean> {
  const search = parseSearch({ ...wantedSearch(post), radius_miles: undefined });
  const item = await tx.db
    .selectFrom('items')
    .select([
      'age_from',
      'age_to',
      // In the title, since "fits any buggy" does not make a rain cover a buggy.
      sql<boolean>`ts_filter(words, '{a}') @@ ${search.words}::tsquery AND ${matchesSearch(search, tx.now)}`.as(
        'matches',
      ),
      sql<boolean>`EXISTS (
        SELECT FROM wanted_offers WHERE wanted_id = ${post.id} AND item_id = items.id
      )`.as('offered'),
    ])
    .where('id', '=', itemId)
    .executeTakeFirstOrThrow();
  return item.offered || (item.matches && suitsAge(ageOf(post), ageOf(item)));
}

/** Closes the posts that an item's new owner had made for it. */
export function fulfilPosts(ctx: Context, itemId: string, recipientId: string): Promise<void> {
  return transact(ctx, async (tx) => {
    const open = await tx.db
      .selectFrom('wanted_posts')
      .select(postColumns)
      .where('author_id', '=', recipientId)
      .where(isOpenTo(null, tx.now))
      .execute();
    const ids: string[] = [];
    for (const post of open) if (await isAnsweredBy(tx, post, itemId)) ids.push(post.id);

    const closed = await closePosts(tx, sql`id = ANY(${ids})`, 'fulfilled');
    const told = closed.map((post) =>
      closedNotice(
        post,
        'Glad you found one',
        `We’ve closed your wanted post “${post.title}”. Still looking? You can post it again.`,
      ),
    );
    await sendNotices(tx, told);
  });
}
