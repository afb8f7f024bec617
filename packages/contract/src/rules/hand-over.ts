export const itemStatuses = [
  'available',
  'reserved',
  'paused',
  'given',
  'hidden',
  'deleted',
] as const;
export type ItemStatus = (typeof itemStatuses)[number];

export const requestStatuses = ['open', 'chosen', 'declined', 'withdrawn', 'lapsed'] as const;
export type RequestStatus = (typeof requestStatuses)[number];

export const roles = ['owner', 'requester'] as const;
export type Role = (typeof roles)[number];

/** Items that can still be edited and handed over, and that count towards their owner's limit. */
export const liveItemStatuses: readonly ItemStatus[] = ['available', 'reserved'];

/** Requests that have not been declined or withdrawn, or lapsed. */
export const liveRequestStatuses: readonly RequestStatus[] = ['open', 'chosen'];

export function isLiveItem(status: ItemStatus): boolean {
  return liveItemStatuses.includes(status);
}

export type RequestAction = 'choose' | 'unreserve' | 'decline' | 'withdraw' | 'reopen';

export interface RequestTransition {
  by: Role;
  from: readonly RequestStatus[];
  to: RequestStatus;
  whileItem: readonly ItemStatus[];
}

/** The server enforces this table, and the app offers only the actions that it allows. */
export const requestTransitions: Record<RequestAction, RequestTransition> = {
  choose: { by: 'owner', from: ['open'], to: 'chosen', whileItem: ['available'] },
  unreserve: { by: 'owner', from: ['chosen'], to: 'open', whileItem: ['reserved'] },
  decline: { by: 'owner', from: liveRequestStatuses, to: 'declined', whileItem: liveItemStatuses },
  withdraw: {
    by: 'requester',
    from: liveRequestStatuses,
    to: 'withdrawn',
    whileItem: liveItemStatuses,
  },
  reopen: { by: 'requester', from: ['withdrawn', 'lapsed'], to: 'open', whileItem: ['available'] },
};

export interface HandOverState {
  role: Role;
  request: RequestStatus;
  item: ItemStatus;
}

export function canAct(action: RequestAction, { role, request, item }: HandOverState): boolean {
  const { by, from, whileItem } = requestTransitions[action];
  return role === by && from.includes(request) && whileItem.includes(item);
}
