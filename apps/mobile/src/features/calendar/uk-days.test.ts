import { fromUkClock, toUkClock } from '@hand-me-down/contract';
import * as fc from 'fast-check';
import { ukDayAfter } from './uk-days';

test('the days start with today in the UK, and none is skipped or repeated', () => {
  const instants = fc.date({ min: new Date('2027'), max: new Date('2030'), noInvalidDate: true });
  fc.assert(
    fc.property(instants, fc.nat(90), (now, days) => {
      expect(ukDayAfter(0, now)).toBe(toUkClock(now).date);
      const noon = fromUkClock({ date: ukDayAfter(days, now), time: '12:00' });
      const nextDay = toUkClock(new Date(noon.getTime() + 24 * 3_600_000)).date;
      expect(ukDayAfter(days + 1, now)).toBe(nextDay);
    }),
    { seed: 1 },
  );
});

test('just after a summer midnight, today is already tomorrow in UTC’s terms', () => {
  expect(ukDayAfter(0, new Date('2027-06-01T23:30:00Z'))).toBe('2027-06-02');
});
