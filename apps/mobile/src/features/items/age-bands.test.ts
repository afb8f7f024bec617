import { ageBands, ageLabel, readAge } from '@hand-me-down/contract';
import * as fc from 'fast-check';
import { bandsOf, toggleBand } from './age-bands';

test.each([
  ['2-3y', ['2–3 years']],
  ['age 3', ['3–4 years']],
  ['newborn', ['0–3 months']],
  ['3-5 years', ['3–4 years', '4–5 years']],
])('%s lights the bands that it lies in', (title, labels) => {
  expect(bandsOf(readAge(title)).map(ageLabel)).toEqual(labels);
});

test('after any taps, the lit bands are exactly the range, and a tapped band has answered', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...ageBands)), (taps) => {
      let age = null;
      for (const band of taps) {
        const before = bandsOf(age);
        age = toggleBand(age, band);
        const after = bandsOf(age);
        expect(after).not.toEqual(before);
        if (!before.includes(band))
          expect(after).toEqual(expect.arrayContaining([...before, band]));
        expect([after[0]?.from, after.at(-1)?.to]).toEqual([age?.from, age?.to]);
      }
    }),
    { seed: 4 },
  );
});
