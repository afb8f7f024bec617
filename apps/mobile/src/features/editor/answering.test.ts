import type { WantedPost } from '@hand-me-down/contract';
import { blankDraft, draftFields } from '@/features/drafts';
import { answering } from './answering';

const filledFrom = (title: string, age: WantedPost['age'] = null) =>
  answering(
    { id: 'post', title, age, author: { display_name: 'Sam' } } as WantedPost,
    blankDraft('draft'),
  );

test.each([
  ['Looking for a travel cot, please', 'Travel cot'],
  ['WANTED: wellies', 'Wellies'],
  ['Does anyone have some Duplo?', 'Duplo'],
  ['Needlework kit', 'Needlework kit'],
])('“%s” is listed as “%s”', (asked, listed) => {
  expect(filledFrom(asked).title).toBe(listed);
});

test('the listing takes the post’s age', () => {
  const age = { from: 24, to: 48 };
  expect(draftFields(filledFrom('Balance bike', age)).age).toEqual(age);
});
