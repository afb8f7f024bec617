import { byId } from '../models/fields';
import { handOver, pickup, pickupMethod } from '../models/pickup';
import * as s from '../schema';
import type { Endpoint } from './endpoint';

const inChat = { method: 'POST', access: 'good-standing', params: byId } as const;
const onPickup = { ...inChat, body: byId, response: pickup } as const;

export const pickupEndpoints = {
  getHandOver: {
    method: 'GET',
    path: '/conversations/:id/hand-over',
    summary: 'A chat’s linked requests, pickup and thanks',
    access: 'signed-in',
    params: byId,
    response: handOver,
  },
  proposePickup: {
    ...inChat,
    path: '/conversations/:id/pickup',
    summary: 'Propose a time, replacing any pending proposal',
    body: s.object({ id: s.uuid(), at: s.timestamp(), method: pickupMethod }),
    response: pickup,
  },
  acceptPickup: {
    ...onPickup,
    path: '/conversations/:id/pickup/accept',
    summary: 'Accept the other parent’s proposal. This reserves the chat’s item, if it was not',
  },
  cancelPickup: {
    ...onPickup,
    path: '/conversations/:id/pickup/cancel',
    summary: 'Cancel a proposed or agreed pickup. The reservation stays',
  },
  recordMissedPickup: {
    ...onPickup,
    path: '/conversations/:id/pickup/missed',
    summary:
      'The requester didn’t turn up: record it, and reserve each item for its next requester',
  },
  markAllCollected: {
    ...inChat,
    path: '/conversations/:id/collected',
    summary: 'Mark given everything that the caller has reserved for this chat’s requester',
  },
} satisfies Record<string, Endpoint>;
