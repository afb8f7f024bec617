import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ageBands, ageLabel, agesOverlap, oldestAge, spanOfAges } from './ages';
import { readAge, splitAge } from './read-age';

const seeded = { seed: 4, numRuns: 300 };
const read = (title: string) => readAge(title) ?? expect.unreachable(`No age in ${title}`);
const anyAge = fc
  .tuple(fc.nat(oldestAge - 1), fc.nat(oldestAge))
  .map(([a, b]) => ({ from: Math.min(a, b), to: Math.max(a, b) }));

describe('reading an age', () => {
  test.each([
    ['Coat 2-3y', '2–3 years'],
    ['COAT 2 – 3 YRS', '2–3 years'],
    ['Dress (2/3 years)', '2–3 years'],
    ['Coat size 2-3', '2–3 years'],
    ['Vests 3-6', '3–6 months'],
    ['12-18m', '12–18 months'],
    ['Tops age 12-18 mths', '12–18 months'],
    ['Jeans 1½-2 years', '18–24 months'],
    ['Bundle 18m-3y', '18 months–3 years'],
    ['Bundle 0-3m and 3-6m', '0–6 months'],
    ['Vests up to 3 months', '0–3 months'],
    ['Newborn vests', 'Newborn'],
    ['Bike age 5', '5 years'],
    ['Bike for a five-year-old', '5 years'],
    ['Hat 6m', '6 months'],
    ['Jumper 104cm', '3–4 years'],
    ['Sleepsuit 62 cm', '0–3 months'],
    ['Puzzle 3+', '3+ years'],
    ['Books 7+', '7+ years'],
    ['Duplo 18m+', '18+ months'],
    ['Game ages 8 and up', '8+ years'],
  ])('%s is %s', (title, label) => {
    expect(ageLabel(read(title))).toBe(label);
  });

  test.each([
    'Shoes size 9',
    'Wellies 9-10',
    'Car seat group 0+',
    'Car seat 9-18kg',
    'Nappies size 4+',
    'Harry Potter books 1-3',
    'Mattress 140cm x 70cm',
    'Stair gate 80cm',
    'Bunting 2m',
    '10+ puzzles',
    'Year 3 maths book',
    '3 in 1 trike',
    'Pram used for 6 months',
    'Teddy, 40 years old',
  ])('%s has none', (title) => {
    expect(readAge(title)).toBeNull();
  });

  test('reads back every label', () => {
    fc.assert(
      fc.property(anyAge, (age) => {
        expect(readAge(`Coat ${ageLabel(age)}`)).toEqual(age);
      }),
      seeded,
    );
  });

  test('reads a size alike however it is written, and leaves the other words', () => {
    const written = fc.tuple(
      fc.integer({ min: 2, max: 15 }),
      fc.constantFrom('', 'age ', 'Aged '),
      fc.constantFrom('-', ' - ', '–', '/', ' to '),
      fc.constantFrom('y', 'Y', 'yr', ' yrs', ' years', ' years old'),
    );
    fc.assert(
      fc.property(written, ([years, aged, dash, unit]) => {
        const { age, rest } = splitAge(`red ${aged}${years}${dash}${years + 1}${unit} coat`);
        expect(age).toEqual({ from: years * 12, to: years * 12 + 12 });
        expect(rest.split(/ +/)).toEqual(['red', 'coat']);
      }),
      seeded,
    );
  });

  test('gives a possible age or none, whatever the text', () => {
    const piece = fc.constantFrom(...'0 1 3 18 99 .5 - + m y cm age coat'.split(' '), ' ', ' to ');
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: piece }), fc.string({ unit: 'binary' })), (text) => {
        const { from, to } = readAge(text) ?? { from: 0, to: 0 };
        return Number.isInteger(from + to) && from >= 0 && from <= to && to <= oldestAge;
      }),
      { ...seeded, numRuns: 3000 },
    );
  });
});

describe('overlap', () => {
  test.each([
    ['age 3', '2-3y', true],
    ['age 3', '3-4y', true],
    ['age 3', '4-5y', false],
    ['age 1', '18-24m', true],
    ['newborn', '0-3m', true],
    ['3-6m', '0-3m', false],
    ['age 6', '3+', true],
  ])('%s with %s is %s', (a, b, expected) => {
    expect(agesOverlap(read(a), read(b))).toBe(expected);
    expect(agesOverlap(read(b), read(a))).toBe(expected);
  });

  test('a span of bands overlaps those bands and no others', () => {
    const index = fc.nat(ageBands.length - 1);
    fc.assert(
      fc.property(index, index, (a, b) => {
        const chosen = ageBands.slice(Math.min(a, b), Math.max(a, b) + 1);
        const span = spanOfAges(chosen)!;
        expect(ageBands.filter((band) => agesOverlap(band, span))).toEqual(chosen);
      }),
      seeded,
    );
  });
});
