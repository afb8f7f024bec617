import { expect, test } from 'vitest';
import { spellingsLike } from './spelling';
import { spellingsIn } from './terms';
import { buildVocabulary } from './vocabulary';

const { terms } = buildVocabulary(
  `shoe, footwear > trainer // a comment
   trainer, sneaker
   push chair, buggy > #baby_equipment`,
  '',
);
const finds = (name: string) => spellingsIn([terms.get(name) ?? []]);

test('names on a line find each other, joined or split, singular or plural', () => {
  expect(finds('pushchairs')).toEqual(expect.arrayContaining(['buggies', '#baby_equipment']));
  expect(finds('buggy')).toEqual(expect.arrayContaining(['push', 'chair', 'pushchair']));
});

test('narrower names are found with their synonyms, but not the other way round', () => {
  expect(finds('footwear')).toContain('sneakers');
  expect(finds('sneaker')).not.toContain('shoe');
});

test.each(['a > b > c', 'pram,, buggy', 'pram > #prams'])('the line "%s" is refused', (line) => {
  expect(() => buildVocabulary(line, '')).toThrow(line);
});

test('a swap is a likelier slip than a wrong letter, however common the other word', () => {
  expect(spellingsLike('parm', new Map([['farm', 1000]]))[0]).toBe('pram');
});
