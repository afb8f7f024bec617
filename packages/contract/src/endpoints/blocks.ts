import { byId, pageOf, pageQuery } from '../models/fields';
import { parent } from '../models/profile';
import * as s from '../schema';
import type { Endpoint } from './endpoint';

export const blockEndpoints = {
  blockUser: {
    method: 'PUT',
    path: '/users/:id/block',
    summary: 'Block a parent, both ways. Live requests between the two end',
    access: 'signed-in',
    params: byId,
  },
  unblockUser: {
    method: 'DELETE',
    path: '/users/:id/block',
    summary: 'Undo the caller’s own block',
    access: 'signed-in',
    params: byId,
  },
  listBlockedUsers: {
    method: 'GET',
    path: '/me/blocks',
    summary: 'Parents whom the caller has blocked, latest first',
    access: 'signed-in',
    query: s.object(pageQuery),
    response: pageOf(s.object({ ...parent.shape, id: s.uuid() })),
  },
} satisfies Record<string, Endpoint>;
