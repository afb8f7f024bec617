import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import blind from './cases/recalls-blind.json';
import cases from './cases/recalls.json';
import { namesRecalled, possibleBrands, readRecall } from './matching';

function matches(recall: string, listing: { title: string; description: string }) {
  const recalled = readRecall(recall);
  return (
    !!recalled &&
    possibleBrands(listing).includes(recalled.brand) &&
    namesRecalled(listing, recalled)
  );
}

test.each(cases)('$title / $description and $recall: $match', ({ recall, match, ...listing }) => {
  expect(matches(recall, listing)).toBe(match);
});

test.each(blind.cases)('$title / $description names notice $notice', ({ notice, ...listing }) => {
  const named = blind.notices.flatMap((recall, index) => (matches(recall, listing) ? index : []));
  expect(named).toEqual(notice === null ? [] : [notice]);
});

test('no title, however odd, breaks matching or matches an empty listing', () => {
  const word = fc.constantFrom(...cases.flatMap(({ recall }) => recall.split(' ')));
  const text = fc.array(fc.oneof(word, fc.string(), fc.string({ unit: 'binary' })));
  fc.assert(
    fc.property(text, (words) => {
      const title = words.join(' ');
      expect(matches(title, { title, description: title })).toBeTypeOf('boolean');
      expect(matches(title, { title: '', description: '' })).toBe(false);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each(['a ', 'tuckaby ', 'no tuckaby pram ', 'tuckaby, '])(
  'repeating "%s" for 200,000 characters does not stall matching',
  (piece) => {
    const description = piece.repeat(200_000 / piece.length);
    expect(matches('Product Recall: Tuckaby Pram', { title: 'Coat', description })).toBe(false);
  },
);
