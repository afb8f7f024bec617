import {
  ageLabel,
  categoryIds,
  categoryLabels,
  conditionLabels,
  distanceLabel,
  isLiveItem,
  shoeSizeLabel,
  type ItemCard,
} from '@hand-me-down/contract';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { format } from 'date-fns/format';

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

/** Who it fits. */
export function fitLabels({ age, shoe_size }: ItemCard): string[] {
  return [age && ageLabel(age), shoe_size !== null && shoeSizeLabel(shoe_size)].filter(
    (label) => typeof label === 'string',
  );
}

export function conditionLabel({ condition }: ItemCard): string | null {
  if (!condition) return null;
  return condition === 'good' ? 'Good condition' : conditionLabels[condition];
}

/** What to say on an item's photo, if anything. */
export function cardLabel(item: ItemCard): string | null {
  if (item.status === 'paused') return 'Paused';
  if (!isLiveItem(item.status)) return GONE;
  if (item.status === 'reserved') return item.reserved_for_me ? 'Reserved for you' : 'Reserved';
  return item.is_mine ? 'Yours' : null;
}

/** "joined March", or the year once the month alone could mean two. */
export function joinedLabel(time: string): string {
  return `joined ${format(time, differenceInCalendarMonths(new Date(), time) < 12 ? 'MMMM' : 'yyyy')}`;
}

export function askedLabel(count: number): string {
  if (count === 0) return 'Nobody has asked yet';
  return count === 1 ? '1 parent has asked' : `${count} parents have asked`;
}
