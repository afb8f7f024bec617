import { command } from '../../db/command';
import { mapPage, pagedStatement } from '../../db/paging';
import type { Routes } from '../../http/handlers';
import { viewableItem } from '../access';
import { selectItems, toItem } from '../items';
import type { UserContent } from '../user-content';

const likedItems = pagedStatement(
  { viewer: 'uuid' },
  { latestFirst: ['likes.created_at', 'likes.item_id'] },
  (db, { viewer }) =>
    selectItems(db, viewer)
      .innerJoin('likes', 'likes.item_id', 'items.id')
      .where('likes.user_id', '=', viewer),
);

export const likeRoutes: Routes<'likes'> = {
  likeItem: ({ ctx, caller, params }) =>
    command(ctx, caller, async (tx) => {
      const item = await viewableItem(tx.db, caller.id, params.id);
      await tx.db
        .insertInto('likes')
        .values({ user_id: caller.id, item_id: item.id, created_at: tx.now })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }),

  async unlikeItem({ ctx, caller, params }) {
    await ctx.db
      .deleteFrom('likes')
      .where('user_id', '=', caller.id)
      .where('item_id', '=', params.id)
      .execute();
  },

  listLikedItems: async ({ ctx, caller, query }) =>
    mapPage(await likedItems(ctx.db, { viewer: caller.id }, query), (row) => toItem(row, caller)),
};

export const likeContent = {
  export: async (db, userId) => ({
    records: {
      likes: await db
        .selectFrom('likes')
        .select(['item_id', 'created_at'])
        .where('user_id', '=', userId)
        .execute(),
    },
  }),
} satisfies UserContent;
