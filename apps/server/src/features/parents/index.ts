import type { ParentCard } from '@hand-me-down/contract';
import { earlierThan, pager, timeKey } from '../../db/paging';
import type { Db } from '../../db/tables';
import type { Routes } from '../../http/handlers';
import { discoverable, givenCount, itemColumns, parentNotFound, parentVisible } from '../access';
import { likedBy, toItemCard } from '../items';
import { leaveThanks, listThanks, removeThanks } from './thanks';

export { thanksContent, thanksFor } from './thanks';

function visibleParent(db: Db, viewerId: string, id: string): Promise<Omit<ParentCard, 'thanks'>> {
  return db
    .selectFrom('profiles')
    .select([
      'id',
      'display_name',
      'avatar_path',
      'created_at as joined_at',
      givenCount('profiles.id').as('given_count'),
    ])
    .where('id', '=', id)
    .$if(id !== viewerId, (query) => query.where(parentVisible(viewerId, 'profiles.id')))
    .executeTakeFirstOrThrow(parentNotFound);
}

export const parentRoutes: Routes<'parents'> = {
  getParent: async ({ ctx, caller, params }) => ({
    ...(await visibleParent(ctx.db, caller.id, params.id)),
    thanks: await listThanks(ctx.db, caller.id, { giver_id: params.id }),
  }),

  async listParentItems({ ctx, caller, params, query }) {
    const { after, rowsToFetch, toPage } = pager(timeKey, query);
    const owner = await visibleParent(ctx.db, caller.id, params.id);
    const rows = await ctx.db
      .selectFrom('items')
      .select(itemColumns)
      .select(likedBy(caller.id).as('liked'))
      .where('owner_id', '=', owner.id)
      .where(discoverable(caller.id))
      .where(earlierThan(after, 'created_at', 'id'))
      .orderBy('created_at', 'desc')
      .orderBy('id', 'desc')
      .limit(rowsToFetch)
      .execute();
    return toPage(
      rows,
      ({ created_at, id }) => ({ at: created_at, id }),
      (row) => toItemCard(row, caller),
    );
  },

  leaveThanks: ({ ctx, caller, params, body }) => leaveThanks(ctx, caller, params.id, body.text),
  removeThanks: ({ ctx, caller, params }) => removeThanks(ctx.db, caller.id, params.id),
};
