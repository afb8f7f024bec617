import type { Conversation, HandOverState } from '@hand-me-down/contract';

export function handOverState({ role, request, item }: Conversation): HandOverState {
  return { role, request: request.status, item: item.status };
}

export interface RequestState {
  label: string;
  /** The item is, or will be, this requester's. */
  successful: boolean;
}

/** Where a request stands, as one of its two parents should read it. */
export function describeRequest(conversation: Conversation): RequestState {
  const { role, request, item } = handOverState(conversation);
  const plain = (label: string): RequestState => ({ label, successful: false });

  if (item === 'deleted') return plain('Item removed');
  if (request === 'declined') return plain('Declined');
  if (request === 'withdrawn') return plain('Withdrawn');
  if (item === 'hidden') return plain('No longer available');
  if (item === 'paused') return plain('Listing paused');
  if (request === 'lapsed')
    return plain(item === 'given' ? 'No longer available' : 'Request lapsed');
  if (request === 'chosen') {
    const whom = role === 'owner' ? conversation.other.display_name : 'you';
    const label = item === 'given' ? `Given to ${whom}` : `Reserved for ${whom}`;
    return { label, successful: true };
  }
  return plain(item === 'reserved' ? 'Reserved for another parent' : 'Requested');
}
