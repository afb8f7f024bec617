import { ukTimeLabel, type ItemBrief, type Pickup } from '@hand-me-down/contract';
import type { Arrangement } from './use-arrangement';

export const methods = {
  collection: { noun: 'Collection', done: 'collected' },
  delivery: { noun: 'Delivery', done: 'delivered' },
} satisfies Record<Pickup['method'], { noun: string; done: string }>;

export const MEET_IN_PUBLIC = 'Meet somewhere public, like a library or a playground.';

export const titlesOf = (items: ItemBrief[]): string => items.map(({ title }) => title).join(', ');

/** "Collection agreed · 2 items" */
export function agreedLabel({ method }: Pickup, itemCount: number): string {
  return `${methods[method].noun} agreed${itemCount > 1 ? ` · ${itemCount} items` : ''}`;
}

/** What saying yes to a new time would change, and where to meet. */
export function adviceOnAgreeing({ agreed, conversation }: Arrangement): string {
  const { role, request, other } = conversation;
  if (agreed) return `${ukTimeLabel(agreed.at)} stands until you both agree a new time.`;
  if (request.status === 'chosen') return MEET_IN_PUBLIC;
  const whom = role === 'owner' ? other.display_name : 'you';
  return `Agreeing a time reserves the item for ${whom}. ${MEET_IN_PUBLIC}`;
}
