import { listingDetails } from '../models/details';
import { byId, districtCode, pageOf, pageQuery } from '../models/fields';
import { itemCard } from '../models/item';
import { wantedPost } from '../models/wanted';
import { categoryIds } from '../rules/categories';
import { limits } from '../rules/limits';
import * as s from '../schema';
import type { Endpoint } from './endpoint';
import { searchFilters } from './search';

const wording = {
  title: s.text({ name: 'a title', min: limits.titleMin, max: limits.titleMax }),
  ...s.partial({
    description: s.text({ name: 'details', min: 0, max: limits.description, multiline: true }),
    category_id: s.oneOf(categoryIds),
    age: listingDetails.age,
    district_code: districtCode,
  }),
};

export const wantedEndpoints = {
  postWanted: {
    method: 'POST',
    path: '/wanted',
    summary:
      'Ask parents nearby for something, and be notified of listings that match its title. ' +
      'An age or category that is left out is read from the title. A repeat returns the first',
    access: 'good-standing',
    body: s.object({
      id: s.uuid(),
      ...wording,
      radius_miles: s.optional(wantedPost.shape.radius_miles),
    }),
    response: wantedPost,
  },
  searchWanted: {
    method: 'GET',
    path: '/wanted/search',
    summary: 'Search open wanted posts as items are searched. They have no condition or drop-off',
    access: 'signed-in',
    query: s.object({ ...searchFilters.shape, ...pageQuery }),
    response: s.object({ ...pageOf(wantedPost).shape, corrected_query: s.nullable(s.string()) }),
  },
  findWanting: {
    method: 'POST',
    path: '/wanted/matching',
    summary: 'The nearest wanted posts that a listing would answer, if it were published',
    access: 'signed-in',
    body: s.object(wording),
    response: s.object({ items: s.array(wantedPost) }),
  },
  listMyWanted: {
    method: 'GET',
    path: '/me/wanted',
    summary: 'The caller’s wanted posts, closed ones included, newest first',
    access: 'signed-in',
    query: s.object(pageQuery),
    response: pageOf(wantedPost),
  },
  getWanted: {
    method: 'GET',
    path: '/wanted/:id',
    summary: 'A wanted post, with its `offers` and, for its author, what is listed `nearby`',
    access: 'signed-in',
    params: byId,
    response: s.object({
      ...wantedPost.shape,
      offers: s.array(itemCard),
      nearby: s.array(itemCard),
    }),
  },
  offerItem: {
    method: 'PUT',
    path: '/wanted/:id/offers/:item_id',
    summary: 'Show one of the caller’s available items to a post’s author, who may then request it',
    access: 'good-standing',
    params: s.object({ id: s.uuid(), item_id: s.uuid() }),
  },
  fulfilWanted: {
    method: 'POST',
    path: '/wanted/:id/fulfilled',
    summary: 'Close the caller’s post, because they have the thing',
    access: 'good-standing',
    params: byId,
    response: wantedPost,
  },
  renewWanted: {
    method: 'POST',
    path: '/wanted/:id/renew',
    summary: 'Open the caller’s expired or fulfilled post again',
    access: 'good-standing',
    params: byId,
    response: wantedPost,
  },
  deleteWanted: {
    method: 'DELETE',
    path: '/wanted/:id',
    summary: 'Delete one of the caller’s posts, if it is still there',
    access: 'good-standing',
    params: byId,
  },
  getSharedWanted: {
    method: 'GET',
    path: '/share/wanted/:id',
    summary: 'A link to a wanted post, with a preview and nothing about its author',
    access: 'public',
    produces: 'text/html',
    params: byId,
  },
} satisfies Record<string, Endpoint>;
