import type { Context } from '../../context';
import type { Routes } from '../../http/handlers';
import type { Workers } from '../../jobs/queue';
import type { UserContent } from '../user-content';
import { expirePosts, fulfilPosts } from './closing';
import { findWanting } from './finding';
import { offerItem } from './offers';
import { deleteWanted, fulfilWanted, postWanted, renewWanted } from './posting';
import { getPost, listMyPosts, postColumns } from './posts.queries';
import { searchWanted } from './searching';
import { getPostWithItems, sharedPostPage } from './viewing';

export { postsSuiting } from './finding';
export { makeOffer } from './offers';

export const wantedRoutes: Routes<'wanted'> = {
  postWanted: ({ ctx, caller, body }) => postWanted(ctx, caller, body),
  searchWanted: ({ ctx, caller, query }) => searchWanted(ctx, caller, query),
  findWanting: async ({ ctx, caller, body }) => ({ items: await findWanting(ctx, caller, body) }),
  listMyWanted: ({ ctx, caller, query }) => listMyPosts(ctx.db, caller, query, ctx.clock.now()),
  getWanted: ({ ctx, caller, params }) => getPostWithItems(ctx, caller, params.id),
  offerItem: ({ ctx, caller, params }) => offerItem(ctx, caller, params.id, params.item_id),
  fulfilWanted: ({ ctx, caller, params }) => fulfilWanted(ctx, caller, params.id),
  renewWanted: ({ ctx, caller, params }) => renewWanted(ctx, caller, params.id),
  deleteWanted: ({ ctx, caller, params }) => deleteWanted(ctx, caller, params.id),
  getSharedWanted: ({ ctx, params }) => sharedPostPage(ctx, params.id),
};

export function wantedWorkers(
  ctx: Context,
): Pick<Workers, 'expire-wanted-posts' | 'fulfil-wanted-posts'> {
  return {
    'expire-wanted-posts': { run: () => expirePosts(ctx), schedule: '20 8-20 * * *' },
    'fulfil-wanted-posts': { run: (given) => fulfilPosts(ctx, given.itemId, given.recipientId) },
  };
}

export const wantedContent = {
  async snapshot(tx, reporterId, id) {
    const post = await getPost(tx.db, { id: reporterId, district_code: null }, id, tx.now);
    const { title, description, district_code, status } = post;
    return {
      userId: post.author.id,
      content: { title, description, district_code, status },
      photoPaths: [],
    };
  },

  export: async (db, userId) => ({
    records: {
      wanted_posts: await db
        .selectFrom('wanted_posts')
        .select(postColumns)
        .where('author_id', '=', userId)
        .execute(),
      wanted_offers: await db
        .selectFrom('wanted_offers')
        .innerJoin('items', 'items.id', 'item_id')
        .selectAll('wanted_offers')
        .where('owner_id', '=', userId)
        .execute(),
    },
  }),

  async erase(tx, userId) {
    const own = tx.db.selectFrom('items').select('id').where('owner_id', '=', userId);
    await tx.db.deleteFrom('wanted_offers').where('item_id', 'in', own).execute();
  },
} satisfies UserContent;
