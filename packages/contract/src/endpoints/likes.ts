import { byId, pageOf, pageQuery } from '../models/fields';
import { item } from '../models/item';
import * as s from '../schema';
import type { Endpoint } from './endpoint';

export const likeEndpoints = {
  likeItem: {
    method: 'PUT',
    path: '/items/:id/like',
    summary: 'Like an item',
    access: 'good-standing',
    params: byId,
  },
  unlikeItem: {
    method: 'DELETE',
    path: '/items/:id/like',
    summary: 'Remove a like',
    access: 'good-standing',
    params: byId,
  },
  listLikedItems: {
    method: 'GET',
    path: '/me/likes',
    summary: 'Liked items, latest like first, with those that have gone',
    access: 'signed-in',
    query: s.object(pageQuery),
    response: pageOf(item),
  },
} satisfies Record<string, Endpoint>;
