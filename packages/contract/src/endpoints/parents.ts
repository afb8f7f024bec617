import { byId, pageOf, pageQuery } from '../models/fields';
import { itemCard } from '../models/item';
import { thanks } from '../models/pickup';
import { parent } from '../models/profile';
import { limits } from '../rules/limits';
import * as s from '../schema';
import type { Endpoint } from './endpoint';

const parentCard = s.object({
  ...parent.shape,
  id: s.uuid(),
  joined_at: s.timestamp(),
  given_count: s.integer(),
  /** The latest, without their authors, items or dates. */
  thanks: s.array(thanks),
});
export type ParentCard = s.Infer<typeof parentCard>;

export const parentEndpoints = {
  getParent: {
    method: 'GET',
    path: '/users/:id',
    summary: 'A parent’s card. It has no district, and there is no list of parents',
    access: 'signed-in',
    params: byId,
    response: parentCard,
  },
  listParentItems: {
    method: 'GET',
    path: '/users/:id/items',
    summary: 'A parent’s live listings, newest first',
    access: 'signed-in',
    params: byId,
    query: s.object(pageQuery),
    response: pageOf(itemCard),
  },
  leaveThanks: {
    method: 'POST',
    path: '/requests/:id/thanks',
    summary: 'Thank the giver, once, after a hand-over. It shows on their card',
    access: 'good-standing',
    params: byId,
    body: s.object({ text: s.text({ name: 'a thank-you', max: limits.thanks }) }),
  },
  removeThanks: {
    method: 'DELETE',
    path: '/thanks/:id',
    summary: 'Remove a thank-you that the caller wrote or received',
    access: 'good-standing',
    params: byId,
  },
} satisfies Record<string, Endpoint>;
