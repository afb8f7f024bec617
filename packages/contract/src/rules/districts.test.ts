import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { distanceLabel, milesBetween, startingRadius } from './distance';
import { districts, explainUnknownDistrict, findDistrict, suggestDistricts } from './districts';

const anyDistrict = fc.constantFrom(...districts);
const seeded = { seed: 2027, numRuns: 500 };
const codes = (typed: string) => suggestDistricts(typed).map(({ code }) => code);

test('a district is found however its postcode is typed', () => {
  const inward = fc.option(fc.stringMatching(/^\d[A-Z]{2}$/), { nil: '' });
  const gap = fc.constantFrom('', ' ', '  ', '\u00a0');
  fc.assert(
    fc.property(
      anyDistrict,
      inward,
      gap,
      gap,
      fc.boolean(),
      (district, rest, edge, middle, lower) => {
        const typed = edge + district.code + middle + rest + edge;
        expect(findDistrict(lower ? typed.toLowerCase() : typed)).toBe(district);
      },
    ),
    seeded,
  );
});

test('a half-typed postcode keeps to its own district', () => {
  expect(['LS1 6', 'LS16', 'ls 6', 'n1 c'].map((typed) => findDistrict(typed)?.code)).toEqual([
    'LS1',
    'LS16',
    'LS6',
    'N1C',
  ]);
});

describe('suggestions', () => {
  test.each([
    ['SW1', 'SW1A'],
    ['ec1', 'EC1A'],
    ['W1', 'W1B'],
    ['LS1', 'LS1'],
    ['ls6 1aa', 'LS6'],
    [' leeds', 'LS1'],
    ['st. albans', 'AL1'],
    ['kings lynn', 'PE30'],
  ])('for "%s" start with %s', (typed, first) => expect(codes(typed)[0]).toBe(first));

  test('are empty for nothing and for nonsense', () => {
    expect(['', '  ', '%', 'zzzz'].flatMap(codes)).toEqual([]);
  });
});

test.each([
  ['sw1', 'such as SW1A'],
  ['JE2 3AB', 'covers only the UK'],
  ['AB1', 'no longer in use'],
  ['W1A 1AA', 'isn’t tied to a place'],
  ['hello', 'such as LS6'],
])('"%s" is explained: %s', (typed, reason) => {
  expect(findDistrict(typed)).toBeUndefined();
  expect(explainUnknownDistrict(typed)).toContain(reason);
});

describe('distance', () => {
  test('is the same both ways, and never longer than a detour', () => {
    fc.assert(
      fc.property(
        anyDistrict,
        anyDistrict,
        anyDistrict,
        ({ code: a }, { code: b }, { code: c }) => {
          expect(milesBetween(a, b)).toBeCloseTo(milesBetween(b, a), 9);
          expect(milesBetween(a, b)).toBeLessThanOrEqual(
            milesBetween(a, c) + milesBetween(c, b) + 1e-9,
          );
        },
      ),
      seeded,
    );
  });

  test('is shown to the nearest mile', () => {
    const miles = [milesBetween('LS6', 'LS6'), 0.49, 0.5, milesBetween('LS6', 'SW1A')];
    expect(miles.map(distanceLabel)).toEqual(['<1 mi', '<1 mi', '1 mi', '171 mi']);
  });

  test('starts wider in the Highlands than in Leeds', () => {
    expect(['LS6', 'IV27'].map(startingRadius)).toEqual([10, 25]);
  });
});
