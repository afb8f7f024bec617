import { command } from '../../db/command';
import { earlierThan, pager, timeKey } from '../../db/paging';
import type { Routes } from '../../http/handlers';
import { viewableItem } from '../access';
import { selectItems, toItem } from '../items';
import type { UserContent } from '../user-content';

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

  async listLikedItems({ ctx, caller, query }) {
    const { after, rowsToFetch, toPage } = pager(timeKey, query);
    const rows = await selectItems(ctx.db, caller.id)
      .innerJoin('likes', 'likes.item_id', 'items.id')
      .select('likes.created_at as liked_at')
      .where('likes.user_id', '=', caller.id)
      .where(earlierThan(after, 'likes.created_at', 'likes.item_id'))
      .orderBy('likes.created_at', 'desc')
      .orderBy('likes.item_id', 'desc')
      .limit(rowsToFetch)
      .execute();
    return toPage(
      rows,
      ({ liked_at, id }) => ({ at: liked_at, id }),
      (row) => toItem(row, caller),
    );
  },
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
