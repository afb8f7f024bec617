import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

/** "3 days ago". A phone whose clock is slow sees the newest things in the future: "just now". */
export function timeAgo(time: string, now = new Date()): string {
  if (differenceInMinutes(now, time) < 1) return 'just now';
  return formatDistanceStrict(time, now, { addSuffix: true, roundingMethod: 'floor' });
}
