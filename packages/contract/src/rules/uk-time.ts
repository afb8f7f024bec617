// Parents meet in the UK, whatever zone their phone or the server is set to. The rule is written out
// because time zones in Intl cannot be relied on in every phone's JavaScript engine.

const HOUR_MS = 3_600_000;

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

/** The clocks change at 01:00 UTC on the last Sundays of March and October. */
function clockChange(year: number, month: number): number {
  const lastDay = new Date(Date.UTC(year, month + 1, 0, 1));
  return lastDay.getTime() - lastDay.getUTCDay() * 24 * HOUR_MS;
}

function offsetAt(instant: number): number {
  const year = new Date(instant).getUTCFullYear();
  return instant >= clockChange(year, 2) && instant < clockChange(year, 9) ? HOUR_MS : 0;
}

/** A date whose UTC fields read as a UK clock does. */
function onUkClock(at: Date | string): Date {
  const instant = new Date(at).getTime();
  return new Date(instant + offsetAt(instant));
}

export interface WallClock {
  /** `2027-03-28` */
  date: string;
  /** `10:30` */
  time: string;
}

export function toUkClock(at: Date | string): WallClock {
  const iso = onUkClock(at).toISOString();
  return { date: iso.slice(0, 10), time: iso.slice(11, 16) };
}

/** A time that the clocks skip falls an hour later, and one that they repeat is the second. */
export function fromUkClock({ date, time }: WallClock): Date {
  const asIfUtc = Date.parse(`${date}T${time}:00Z`);
  const inSummer = offsetAt(asIfUtc) > 0 && offsetAt(asIfUtc - HOUR_MS) > 0;
  return new Date(inSummer ? asIfUtc - HOUR_MS : asIfUtc);
}

/** "Saturday 9 Jan" */
export function ukDayLabel(at: Date | string): string {
  const clock = onUkClock(at);
  return [WEEKDAYS[clock.getUTCDay()], clock.getUTCDate(), MONTHS[clock.getUTCMonth()]].join(' ');
}

/** "Saturday 9 Jan, 10:30" */
export function ukTimeLabel(at: Date | string): string {
  return `${ukDayLabel(at)}, ${toUkClock(at).time}`;
}
