import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import * as s from '../schema';
import { validate } from '../validate';
import { mentionsPrice } from './text';

test.each([
  ['Pram £20', true],
  ['PRICE negotiable', true],
  ['Fisher-Price farm, half price', true],
  ['Priceless teddy', false],
  ['Fisher-Price farm', false],
  ['fisher price farm', false],
])('"%s" mentions a price: %s', (title, expected) => expect(mentionsPrice(title)).toBe(expected));

test('accepted text is trimmed, storable, within its length and accepted again unchanged', () => {
  const schema = s.text({ name: 'a title', min: 3, max: 10 });
  const unit = fc.constantFrom('a', ' ', '\n', '🧸', '\0', '\ud83d', '{', 'é');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 14 }), (typed) => {
      const result = validate(schema, typed);
      if (!result.ok) return void expect(result.message).toMatch(/^Enter a title/);
      expect(result.value).toMatch(/^\S[^\0\n]{1,8}\S$/u);
      expect(result.value.isWellFormed()).toBe(true);
      expect(validate(schema, result.value)).toEqual(result);
    }),
    { seed: 2027, numRuns: 2000 },
  );
});
