import { ageLabel, distanceLabel, type WantedPost } from '@hand-me-down/contract';
import { timeAgo } from '@/core';
import { dotted } from '@/features/items';
import type { Tone } from '@/ui';

export function factsOf({ age, distance_miles, created_at, is_mine }: WantedPost): string {
  return dotted(
    age && ageLabel(age),
    !is_mine && distance_miles !== null && distanceLabel(distance_miles),
    timeAgo(created_at),
  );
}

const closedLabels = { fulfilled: 'Found', expired: 'Expired', hidden: 'Hidden' } as const;

export function badgeOf(post: WantedPost): { label: string; tone: Tone } | null {
  const { status, is_mine, offer_count: offers } = post;
  if (status !== 'open') {
    return { label: closedLabels[status], tone: status === 'hidden' ? 'error' : 'neutral' };
  }
  if (offers === 0) return is_mine ? { label: 'Yours', tone: 'neutral' } : null;
  if (!is_mine) return { label: 'You offered', tone: 'good' };
  return { label: offers === 1 ? '1 offer' : `${offers} offers`, tone: 'good' };
}
