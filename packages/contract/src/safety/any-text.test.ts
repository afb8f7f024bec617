import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import goods from './cases/goods.json';
import scams from './cases/scams.json';
import { contactDetailIn, goodsRulesFor, scamSignIn } from '.';

const verdicts = (text: string) => [
  goodsRulesFor({ title: text, description: text }),
  scamSignIn(text),
  contactDetailIn(text),
];

const sentences = [...goods.map(({ title }) => title), ...scams.map(({ message }) => message)];
const word = fc.constantFrom(...sentences.flatMap((sentence) => sentence.split(' ')));

test('any text gets a verdict, which spaces around it do not change', () => {
  const text = fc.array(fc.oneof(word, fc.string({ unit: 'binary' }))).map((all) => all.join(' '));
  fc.assert(
    fc.property(text, (typed) => {
      expect(verdicts(`  ${typed} \n`)).toEqual(verdicts(typed));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('case changes no verdict', () => {
  fc.assert(
    fc.property(fc.array(word), (words) => {
      expect(verdicts(words.join(' ').toUpperCase())).toEqual(verdicts(words.join(' ')));
    }),
    { seed: 1, numRuns: 500 },
  );
});

// At this length a quadratic pattern takes minutes, where a linear one takes milliseconds.
test('repeating a fragment for 200,000 characters does not stall the rules', () => {
  const awkward = ['a', 'a ', 'a.', '1', '0 ', ' ', '£', 'no ', 'pay ', 'baby ', 'no car seat '];
  const fragment = fc.array(word, { minLength: 1, maxLength: 3 }).map((all) => `${all.join(' ')} `);
  fc.assert(
    fc.property(fragment, (piece) => {
      expect(verdicts(piece.repeat(200_000 / piece.length))).toHaveLength(3);
    }),
    { seed: 1, numRuns: awkward.length + 10, examples: awkward.map((piece) => [piece]) },
  );
}, 60_000);
