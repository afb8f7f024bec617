import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { startWorld } from '../../../test/world';
import { commonWords, rememberCommonWords } from './planning/common-words';
import { findRanked } from './ranked';
import { hunchOf } from './readings';
import { insertListings } from './test/listings';

const world = await startWorld();
const { db } = world.context;
const [priya, sam] = [await world.parent(), await world.parent()];

const given = (titles: string, fields = {}) =>
  insertListings(
    world,
    priya.id,
    titles.split(', ').map((title) => ({ title, ...fields })),
  );

await given('Red scooter, Blue scooter, Pram, Zorblat game, Hedgehog toy, Hedghog book');
await given('Trampoline, Zorblat pram', { district_code: 'SW1A' });
await given('Tractor');
await rememberCommonWords(db);
// Each of these changes how some query is read, and the instance has not heard of them.
await given('Red scoter, Parm rings, Parm bands, Trampolinex net');
await given('Scootr bell', { status: 'hidden' });
await world.sql(`UPDATE items SET status = 'given' WHERE title = 'Tractor'`);

test('a search that starts on a hunch finds what it would have found without', async () => {
  const word = fc.constantFrom(
    ...'red scoter scootr sccooter parm prma zorblat hedghog trampolnie trampolinex tracter'.split(
      ' ',
    ),
  );
  const filters = fc.record({
    query: fc.array(word, { minLength: 1, maxLength: 2 }).map((words) => words.join(' ')),
    from_district: fc.constant('LS6'),
    radius_miles: fc.constantFrom(undefined, 5),
  });
  const now = new Date();
  const seeker = { db, now, viewerId: sam.id, from: 'LS6', common: commonWords(db, now) };
  const page = { after: undefined, wanted: 21 };
  const hunches = { right: 0, wrong: 0 };

  await fc.assert(
    fc.asyncProperty(filters, async (asked) => {
      const plain = await findRanked(seeker, asked, page);
      expect(await findRanked({ ...seeker, spare: db }, asked, page)).toEqual(plain);

      const hunch = hunchOf(seeker, asked)?.reading.corrections.map(({ meant }) => meant);
      const meant = plain.reading.corrections.map((correction) => correction.meant);
      if (hunch) hunches[hunch.join() === meant.join() ? 'right' : 'wrong']++;
    }),
    { seed: 1, numRuns: 200, plugins: [fc.unbiased()] },
  );
  expect(hunches.right).toBeGreaterThan(30);
  expect(hunches.wrong).toBeGreaterThan(30);
});
