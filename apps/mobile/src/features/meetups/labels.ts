import { distanceLabel, districtLabel, meetupEnd, type Meetup } from '@hand-me-down/contract';
import type { Tone } from '@/ui';

export function isOn({ status, starts_at }: Meetup): boolean {
  return status === 'scheduled' && meetupEnd(starts_at) > new Date();
}

/** "LS6 Leeds · 2 mi" */
export function placeLabel({ district_code, distance_miles }: Meetup): string {
  const place = districtLabel(district_code);
  return distance_miles === null ? place : `${place} · ${distanceLabel(distance_miles)}`;
}

export function goingLabel(count: number): string {
  if (count === 0) return 'Nobody going yet';
  return count === 1 ? '1 parent going' : `${count} parents going`;
}

export function badgeOf(meetup: Meetup): { label: string; tone: Tone } | null {
  if (meetup.status === 'hidden') return { label: 'Hidden by a moderator', tone: 'error' };
  if (meetup.status === 'cancelled') return { label: 'Cancelled', tone: 'error' };
  if (!isOn(meetup)) return { label: 'Over', tone: 'neutral' };
  if (meetup.role === 'host') return { label: 'You’re hosting', tone: 'good' };
  return meetup.role === 'going' ? { label: 'You’re going', tone: 'good' } : null;
}
