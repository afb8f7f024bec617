import { fromUkClock, toUkClock } from '@hand-me-down/contract';
import type { Day } from './stories';

const SATURDAY = 6;

/** A story's day and time, counted from today in the UK. */
export function pickupTime(day: Day, time: string): Date {
  const date = new Date(toUkClock(new Date()).date);
  const untilSaturday = SATURDAY - date.getUTCDay() || 7;
  date.setUTCDate(date.getUTCDate() + { yesterday: -1, tomorrow: 1, Saturday: untilSaturday }[day]);
  return fromUkClock({ date: date.toISOString().slice(0, 10), time });
}
