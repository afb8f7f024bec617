import { limits, Refusal } from '@hand-me-down/contract';
import type { Caller, Context } from '../../context';
import { command, type Tx } from '../../db/command';
import { ownItem, type ItemRow } from '../access';
import { sendNotices } from '../notices';
import { getPost } from './posts.queries';

// An offer only shows an item to a post's author. Whether to ask for it, and so to chat, is up to them.

/** Refuses before it changes anything. `occasion` lets an offer stand in for another notice. */
export async function makeOffer(
  tx: Tx,
  giverId: string,
  postId: string,
  item: Pick<ItemRow, 'id' | 'title' | 'status'>,
  occasion?: string,
): Promise<void> {
  await tx.db.selectFrom('wanted_posts').select('id').where('id', '=', postId).forShare().execute();
  const post = await getPost(tx.db, { id: giverId, district_code: null }, postId, tx.now);
  if (post.is_mine || !post.author.id) throw new Refusal('not_allowed', 'This is your own post');

  const earlier = await tx.db
    .selectFrom('wanted_offers')
    .innerJoin('items', 'items.id', 'item_id')
    .select('item_id')
    .where('wanted_id', '=', postId)
    .where('owner_id', '=', giverId)
    .execute();
  if (earlier.some(({ item_id }) => item_id === item.id)) return;
  if (item.status !== 'available') {
    throw new Refusal('wrong_state', 'Only an available item can be offered');
  }
  if (earlier.length >= limits.offersPerPost) {
    const message = `You can offer up to ${limits.offersPerPost} things for one post`;
    throw new Refusal('wanted_limit', message);
  }

  await tx.db
    .insertInto('wanted_offers')
    .values({ wanted_id: postId, item_id: item.id, created_at: tx.now })
    .execute();
  await sendNotices(tx, [
    {
      user_id: post.author.id,
      kind: 'wanted_offer',
      title: 'A parent has one for you',
      body: `“${item.title}” was offered for your wanted post. Request it if you’d like it.`,
      link: `/item/${item.id}`,
      item_id: item.id,
      about_user_id: giverId,
      occasion,
    },
  ]);
}

export function offerItem(
  ctx: Context,
  caller: Caller,
  postId: string,
  itemId: string,
): Promise<void> {
  return command(ctx, caller, async (tx) =>
    makeOffer(tx, caller.id, postId, await ownItem(tx.db, caller.id, itemId)),
  );
}
