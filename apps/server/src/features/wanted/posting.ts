import { randomUUID } from 'node:crypto';
import {
  limits,
  readAge,
  Refusal,
  refuseUnsafeGoods,
  startingRadius,
  suggestCategory,
  suggestShoeSize,
  wantedSearch,
  type Body,
  type WantedPost,
} from '@hand-me-down/contract';
import { sql } from 'kysely';
import { DAY, shifted } from '../../adapters/clock';
import type { Caller, Context } from '../../context';
import { command, type Tx } from '../../db/command';
import { districtOf } from '../access';
import { insertAlerts } from '../alerts';
import { ageColumns } from '../items';
import { refuseObjectionable } from '../public-text';
import { parseSearch } from '../search';
import { closePosts } from './closing';
import { findPost, getPost, postNotFound } from './posts.queries';

/** A hidden post counts too, so that restoring it can never break the limit. */
async function checkLimit(tx: Tx, authorId: string): Promise<void> {
  const { count } = await tx.db
    .selectFrom('wanted_posts')
    .select(sql<number>`count(*)`.as('count'))
    .where('author_id', '=', authorId)
    .where('status', '=', 'open')
    .where('expires_at', '>', tx.now.toISOString())
    .executeTakeFirstOrThrow();
  if (count >= limits.wantedPosts) {
    const message = `You can ask for up to ${limits.wantedPosts} things at a time. Close one first.`;
    throw new Refusal('wanted_limit', message);
  }
}

const openedAt = (now: Date): { status: 'open'; created_at: Date; expires_at: Date } => ({
  status: 'open',
  created_at: now,
  expires_at: shifted(now, limits.wantedDays * DAY),
});

async function startAlert(tx: Tx, author: Caller, id: string): Promise<WantedPost> {
  const post = await getPost(tx.db, author, id, tx.now);
  await insertAlerts(tx.db, [
    {
      id: randomUUID(),
      user_id: author.id,
      wanted_id: id,
      filters: wantedSearch(post),
      grows: false,
      created_at: post.created_at,
    },
  ]);
  return post;
}

/** Its title is also its search, so one that named nothing would match every listing. */
function checkTitle(post: Parameters<typeof wantedSearch>[0]): void {
  const refusal = Refusal.ofField('invalid_input', 'title', 'Name the thing in a few words');
  try {
    if (parseSearch(wantedSearch(post)).terms.length > 0) return;
  } catch (failure) {
    if (!(failure instanceof Refusal)) throw failure;
  }
  throw refusal;
}

export function postWanted(
  ctx: Context,
  caller: Caller,
  form: Body<'postWanted'>,
): Promise<WantedPost> {
  const { id, title, description = '', age = readAge(title) } = form;
  const district_code = districtOf(caller, form.district_code);
  const reach = { district_code, radius_miles: form.radius_miles ?? startingRadius(district_code) };
  return command(ctx, caller, async (tx) => {
    const repeat = await findPost(tx.db, caller, id, tx.now);
    if (repeat?.is_mine) return repeat;

    refuseObjectionable({ title, description });
    // What may not be given may not be asked for. A seat's history is for its giver to confirm.
    refuseUnsafeGoods({ title, description, history_confirmed: true });
    checkTitle({ title, ...reach });
    await checkLimit(tx, caller.id);
    await tx.db
      .insertInto('wanted_posts')
      .values({
        id,
        author_id: caller.id,
        title,
        description,
        category_id: form.category_id ?? suggestCategory(title) ?? 'other',
        shoe_size: suggestShoeSize(title),
        ...ageColumns(age),
        ...reach,
        ...openedAt(tx.now),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => new Refusal('id_taken', 'That id is already in use'));
    return startAlert(tx, caller, id);
  });
}

async function changeablePost(tx: Tx, author: Caller, id: string): Promise<WantedPost> {
  const post = await getPost(tx.db, author, id, tx.now);
  if (!post.is_mine) throw postNotFound();
  if (post.status === 'hidden') {
    throw new Refusal('wrong_state', 'This post has been hidden, so it can’t be changed');
  }
  return post;
}

export function fulfilWanted(ctx: Context, caller: Caller, id: string): Promise<WantedPost> {
  return command(ctx, caller, async (tx) => {
    await changeablePost(tx, caller, id);
    await closePosts(tx, sql`id = ${id}`, 'fulfilled');
    return getPost(tx.db, caller, id, tx.now);
  });
}

export function renewWanted(ctx: Context, caller: Caller, id: string): Promise<WantedPost> {
  return command(ctx, caller, async (tx) => {
    const post = await changeablePost(tx, caller, id);
    if (post.status === 'open') return post;
    await checkLimit(tx, caller.id);
    await closePosts(tx, sql`id = ${id}`, 'expired');
    await tx.db.updateTable('wanted_posts').set(openedAt(tx.now)).where('id', '=', id).execute();
    return startAlert(tx, caller, id);
  });
}

export function deleteWanted(ctx: Context, caller: Caller, id: string): Promise<void> {
  return command(ctx, caller, async (tx) => {
    await tx.db
      .deleteFrom('wanted_posts')
      .where('id', '=', id)
      .where('author_id', '=', caller.id)
      .execute();
  });
}
