import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { fromUkClock, toUkClock, ukTimeLabel } from './uk-time';

const london = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Europe/London',
  dateStyle: 'short',
  timeStyle: 'short',
});

test('the clock agrees with the time zone database around every change, and reads back', async () => {
  const nearAChange = fc
    .tuple(
      fc.integer({ min: 2020, max: 2060 }),
      fc.constantFrom(2, 9),
      fc.integer({ min: 24, max: 32 }),
      fc.nat(8),
    )
    .map(
      ([year, month, day, halfHours]) => new Date(Date.UTC(year, month, day, -1, halfHours * 30)),
    );
  await fc.assert(
    fc.property(nearAChange, (at) => {
      const clock = toUkClock(at);
      expect(`${clock.date} ${clock.time}`).toBe(london.format(at));
      expect(toUkClock(fromUkClock(clock))).toEqual(clock);
    }),
    { seed: 2027, numRuns: 3000 },
  );
});

test.each([
  ['2027-03-27', '10:30', '2027-03-27T10:30:00.000Z', 'Saturday 27 Mar, 10:30'],
  ['2027-03-28', '01:30', '2027-03-28T01:30:00.000Z', 'Sunday 28 Mar, 02:30'],
  ['2027-03-28', '10:30', '2027-03-28T09:30:00.000Z', 'Sunday 28 Mar, 10:30'],
  ['2027-07-01', '00:15', '2027-06-30T23:15:00.000Z', 'Thursday 1 Jul, 00:15'],
  ['2027-10-31', '01:30', '2027-10-31T01:30:00.000Z', 'Sunday 31 Oct, 01:30'],
])('%s at %s is %s', (date, time, instant, label) => {
  expect(fromUkClock({ date, time }).toISOString()).toBe(instant);
  expect(ukTimeLabel(instant)).toBe(label);
});
