import { toUkClock, ukTimeLabel, type WallClock } from '@hand-me-down/contract';
import { format } from 'date-fns/format';

/** Counts on the calendar, not in hours, since a day on which the clocks change has 23 or 25. */
export function ukDayAfter(days: number, now: Date): string {
  const day = new Date(`${toUkClock(now).date}T00:00:00Z`);
  day.setUTCDate(day.getUTCDate() + days);
  return day.toISOString().slice(0, 10);
}

export function tomorrowMorning(): WallClock {
  return { date: ukDayAfter(1, new Date()), time: '10:00' };
}

/** "Saturday 9 Jan, 10:30", followed by "UK time" where this device's clock would read otherwise. */
export function timeLabel(at: Date | string): string {
  const sameHere = format(at, 'HH:mm') === toUkClock(at).time;
  return sameHere ? ukTimeLabel(at) : `${ukTimeLabel(at)} UK time`;
}
