import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

const daysAgo = (time: string): number => differenceInCalendarDays(new Date(), time);

export function clockTime(time: string): string {
  return format(time, 'HH:mm');
}

export function dayLabel(time: string): string {
  const days = daysAgo(time);
  if (days <= 0) return 'Today';
  if (days === 1) return 'Yesterday';
  if (days < 7) return format(time, 'EEEE');
  return format(time, days < 300 ? 'd MMM' : 'd MMM yyyy');
}

export function timeOrDay(time: string): string {
  return daysAgo(time) <= 0 ? clockTime(time) : dayLabel(time);
}
