import { listingDetails } from '../models/details';
import { byId, districtCode, pageOf, pageQuery } from '../models/fields';
import { item } from '../models/item';
import { categoryIds } from '../rules/categories';
import { limits } from '../rules/limits';
import * as s from '../schema';
import type { Endpoint } from './endpoint';

const essentials = {
  photo_paths: s.set(
    s.matching(/^items\/[0-9a-f-]{36}\/\d{1,9}\.jpg$/, 'Use the path that the upload returned'),
    {
      max: limits.photosPerItem,
      tooFew: 'Add at least one photo',
      tooMany: `Add at most ${limits.photosPerItem} photos`,
    },
  ),
  title: s.text({ name: 'a title', min: limits.titleMin, max: limits.titleMax }),
};

const details = s.partial({
  description: s.text({ name: 'a description', min: 0, max: limits.description, multiline: true }),
  category_id: s.oneOf(categoryIds),
  district_code: districtCode,
  history_confirmed: s.boolean(),
  ...listingDetails,
});

export const itemEndpoints = {
  uploadItemPhoto: {
    method: 'PUT',
    path: '/items/:id/photos/:n',
    summary: 'Upload a JPEG, PNG or WebP. The first upload claims the id; each `n` is write-once',
    access: 'good-standing',
    params: s.object({ id: s.uuid(), n: s.integer(1, 999_999_999) }),
    upload: true,
    response: s.object({ path: s.string() }),
  },
  publishItem: {
    method: 'POST',
    path: '/items',
    summary: 'Publish an item whose photos have been uploaded. A repeat returns the first',
    access: 'good-standing',
    body: s.object({
      id: s.uuid(),
      ...essentials,
      ...details,
      /** A wanted post to offer it for. */
      wanted_id: s.optional(s.uuid()),
    }),
    response: item,
  },
  getItem: {
    method: 'GET',
    path: '/items/:id',
    summary: 'One item',
    access: 'signed-in',
    params: byId,
    response: item,
  },
  editItem: {
    method: 'PATCH',
    path: '/items/:id',
    summary: 'Edit an available or reserved item',
    access: 'good-standing',
    params: byId,
    body: s.object({ ...s.partial(essentials), ...details }),
    response: item,
  },
  markGiven: {
    method: 'POST',
    path: '/items/:id/given',
    summary:
      'Mark an item given and decline the other requests. ' +
      '`request_id` defaults to the chosen request; null means someone who did not ask',
    access: 'good-standing',
    params: byId,
    body: s.object({ request_id: s.optional(s.nullable(s.uuid())) }),
    response: item,
  },
  deleteItem: {
    method: 'DELETE',
    path: '/items/:id',
    summary: 'Delete an item and its photos, declining its live requests. The answer is its stub',
    access: 'good-standing',
    params: byId,
    response: item,
  },
  confirmItems: {
    method: 'POST',
    path: '/me/items/confirm',
    summary: 'Answer “Still available?” with yes',
    access: 'good-standing',
    body: s.object({
      ids: s.set(s.uuid(), {
        max: 100,
        tooFew: 'Choose at least one item',
        tooMany: 'Confirm at most 100 items at a time',
      }),
    }),
  },
  relistItem: {
    method: 'POST',
    path: '/items/:id/relist',
    summary: 'Make a paused item available again',
    access: 'good-standing',
    params: byId,
    response: item,
  },
  listMyItems: {
    method: 'GET',
    path: '/me/items',
    summary: 'The caller’s items: reserved, available, paused, hidden, then given; newest first',
    access: 'signed-in',
    query: s.object({ filter: s.optional(s.oneOf(['needs_confirming'])), ...pageQuery }),
    response: pageOf(item),
  },
} satisfies Record<string, Endpoint>;
