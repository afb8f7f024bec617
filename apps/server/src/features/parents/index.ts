import type { Routes } from '../../http/handlers';
import { getParent, listParentItems } from './card';
import { leaveThanks, removeThanks } from './thanks';

export { thanksContent, thanksFor } from './thanks';

export const parentRoutes: Routes<'parents'> = {
  getParent: ({ ctx, caller, params }) => getParent(ctx.db, caller, params.id),
  listParentItems: ({ ctx, caller, params, query }) =>
    listParentItems(ctx.db, caller, params.id, query),
  leaveThanks: ({ ctx, caller, params, body }) => leaveThanks(ctx, caller, params.id, body.text),
  removeThanks: ({ ctx, caller, params }) => removeThanks(ctx.db, caller.id, params.id),
};
