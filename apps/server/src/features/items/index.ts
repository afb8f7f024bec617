import type { Routes } from '../../http/handlers';
import { deleteItem, markGiven } from './closing';
import { confirmItems, relistItem } from './freshness';
import { getItem } from './items.queries';
import { editItem, publishItem } from './listing';
import { listMyItems } from './my-items';
import { uploadItemPhoto } from './uploading';

export { ageColumns, ageOf } from './age';
export { giveItem, itemContent } from './closing';
export {
  cardColumns,
  cardFields,
  coverPhoto,
  likedBy,
  selectItems,
  toItem,
  toItemCard,
  type CardRow,
} from './items.queries';
export { moveLiveItems } from './listing';

export const itemRoutes: Routes<'items'> = {
  uploadItemPhoto: ({ ctx, caller, params, picture }) =>
    uploadItemPhoto(ctx, caller, params, picture),
  publishItem: ({ ctx, caller, body }) => publishItem(ctx, caller, body),
  getItem: ({ ctx, caller, params }) => getItem(ctx.db, caller, params.id),
  editItem: ({ ctx, caller, params, body }) => editItem(ctx, caller, params.id, body),
  markGiven: ({ ctx, caller, params, body }) => markGiven(ctx, caller, params.id, body.request_id),
  deleteItem: ({ ctx, caller, params }) => deleteItem(ctx, caller, params.id),
  confirmItems: ({ ctx, caller, body }) => confirmItems(ctx, caller, body.ids),
  relistItem: ({ ctx, caller, params }) => relistItem(ctx, caller, params.id),
  listMyItems: ({ ctx, caller, query }) => listMyItems(ctx.db, caller, query),
};
