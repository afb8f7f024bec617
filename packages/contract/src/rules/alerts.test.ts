import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { ageBands, ageLabel, oldestAge } from './ages';
import { grownAge, monthsBetween, searchedAge, withoutAge } from './alerts';

test('months are counted from the day of saving', () => {
  const since = (date: string) => monthsBetween(new Date('2027-01-15'), new Date(date));
  expect(['2026-12-01', '2027-02-14', '2027-02-15', '2028-01-15'].map(since)).toEqual([
    0, 0, 1, 12,
  ]);
});

test.each([
  [{ from: 0, to: 3 }, 0, '0–3 months'],
  [{ from: 0, to: 3 }, 1, '0–6 months'],
  [{ from: 0, to: 3 }, 3, '3–6 months'],
  [{ from: 24, to: 36 }, 11, '2–4 years'],
  [{ from: 24, to: 36 }, 12, '3–4 years'],
  [{ from: 24, to: 36 }, 400, '12+ years'],
])('%j after %i months is %s', (age, months, label) => {
  expect(ageLabel(grownAge(age, months))).toBe(label);
});

test('a grown age always holds the child’s own', () => {
  fc.assert(
    fc.property(fc.constantFrom(...ageBands), fc.nat(240), (age, months) => {
      const { from, to } = grownAge(age, months);
      expect(from).toBeLessThanOrEqual(age.from + months);
      expect(to).toBeGreaterThanOrEqual(Math.min(age.to + months, oldestAge));
    }),
    { seed: 1 },
  );
});

test('an age in the words can be lifted out', () => {
  expect(searchedAge({ query: 'coat 2-3y' })).toEqual({ from: 24, to: 36 });
  expect(['Warm coat 2-3y red', '2-3y'].map(withoutAge)).toEqual(['warm coat red', undefined]);
});
