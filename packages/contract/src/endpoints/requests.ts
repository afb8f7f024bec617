import { byId, pageOf, pageQuery } from '../models/fields';
import { itemRequest, receivedRequest } from '../models/request';
import { limits } from '../rules/limits';
import * as s from '../schema';
import type { Endpoint } from './endpoint';

const transition = {
  method: 'POST',
  access: 'good-standing',
  params: byId,
  response: itemRequest,
} as const;

export const requestEndpoints = {
  requestItem: {
    method: 'POST',
    path: '/items/:id/requests',
    summary: 'Request an item and open its chat. Asking again returns the existing request',
    access: 'good-standing',
    params: byId,
    body: s.object({
      message: s.optional(
        s.text({ name: 'a message', min: 0, max: limits.requestNote, multiline: true }),
      ),
    }),
    response: itemRequest,
  },
  listItemRequests: {
    method: 'GET',
    path: '/items/:id/requests',
    summary: 'Everyone who asked for one of the caller’s items, earliest first',
    access: 'signed-in',
    params: byId,
    query: s.object(pageQuery),
    response: pageOf(receivedRequest),
  },
  chooseRequest: {
    ...transition,
    path: '/requests/:id/choose',
    summary: 'Reserve the item for this requester and, `with_linked`, all else that they asked for',
    body: s.object({ with_linked: s.optional(s.boolean()) }),
  },
  unreserveRequest: {
    ...transition,
    path: '/requests/:id/unreserve',
    summary: 'Cancel the reservation, leaving the request open',
  },
  declineRequest: {
    ...transition,
    path: '/requests/:id/decline',
    summary: 'Decline a request for good',
  },
  withdrawRequest: {
    ...transition,
    path: '/requests/:id/withdraw',
    summary: 'Withdraw the caller’s request',
  },
  reopenRequest: {
    ...transition,
    path: '/requests/:id/reopen',
    summary: 'Ask again after withdrawing or lapsing',
  },
} satisfies Record<string, Endpoint>;
