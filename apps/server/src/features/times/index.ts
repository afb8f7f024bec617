import { Refusal } from '@hand-me-down/contract';
import { DAY, shifted } from '../../adapters/clock';

/** Refuses, beside its field, a time for meeting that has passed or is too far off. */
export function requireTimeAhead(now: Date, field: string, time: string, mostDays: number): void {
  const at = new Date(time);
  if (at <= now || at > shifted(now, mostDays * DAY)) {
    throw Refusal.ofField('invalid_input', field, `Choose a time in the next ${mostDays} days`);
  }
}
