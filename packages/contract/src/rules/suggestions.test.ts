import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { suggestCategory, suggestShoeSize } from './suggestions';

const titles = [
  ['Dinosaur pyjamas 2-3y', 'clothing'],
  ['Party dresses', 'clothing'],
  ['Toy Story T-shirt', 'clothing'],
  ['Red scooter', 'toys'],
  ['Doll’s pram', 'toys'],
  ['Train books', 'books'],
  ['High chair', 'baby_equipment'],
  ['Car seat with toys', 'baby_equipment'],
  ['Travel cot', 'baby_equipment'],
  ['Cot and mattress', 'nursery_furniture'],
  ['Toy box', 'nursery_furniture'],
  ['School shoes', 'school_and_sport'],
  ['Football boots', 'school_and_sport'],
  ['Odds and ends', null],
  ['Constructor', null],
] as const;

test.each(titles)('%s is in %s', (title, category) => {
  expect(suggestCategory(title)).toBe(category);
});

test('case, spacing and describing words do not change the category', () => {
  const extra = fc.constantFrom('', 'Lovely ', '  blue, ', '2 x ');
  fc.assert(
    fc.property(fc.constantFrom(...titles), extra, ([title, category], before) => {
      expect(suggestCategory(`${before}${title.toUpperCase()} !`)).toBe(category);
    }),
    { seed: 4 },
  );
});

test.each([
  ['Wellies size 9', 9],
  ['Trainers UK 10.5', 10.5],
  ['Shoes size 6½', 6.5],
  ['Shoes size 28', null],
  ['Socks size 9-12', null],
  ['Nappies size 4', null],
])('the shoe size of %s is %s', (title, size) => {
  expect(suggestShoeSize(title)).toBe(size);
});
