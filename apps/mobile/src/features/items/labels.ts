import {
  categoryIds,
  categoryLabels,
  distanceLabel,
  isLiveItem,
  type ItemCard,
} from '@hand-me-down/contract';

export const categoryOptions = categoryIds.map((value) => ({
  value,
  label: categoryLabels[value],
}));

export const GONE = 'No longer available';

export function milesLabel({ distance_miles }: ItemCard): string | null {
  return distance_miles === null ? null : distanceLabel(distance_miles);
}

export function dotted(...parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** What to say on an item's photo, if anything. */
export function cardLabel(item: ItemCard): string | null {
  if (!isLiveItem(item.status)) return GONE;
  if (item.status === 'reserved') return item.reserved_for_me ? 'Reserved for you' : 'Reserved';
  return item.is_mine ? 'Yours' : null;
}

export function askedLabel(count: number): string {
  if (count === 0) return 'Nobody has asked yet';
  return count === 1 ? '1 parent has asked' : `${count} parents have asked`;
}
