import { expect, test } from 'vitest';
import { startWorld } from '../../../test/world';
import labelled from './test/labelled.json';
import { insertListings, removeListings, titlesOf } from './test/listings';

// Model-labelled queries. Each runs on a database that holds only its own listings.

const world = await startWorld();
const sam = await world.parent();

test.each(labelled)('$kind: $query', async ({ query, finds, misses }) => {
  await removeListings(world);
  await insertListings(world, sam.id, [...finds, ...misses]);
  const results = await sam.api.searchItems({ query: { query } });
  expect(titlesOf(results).sort()).toEqual(titlesOf({ items: finds }).sort());
  expect(results.limited).toBe(false);
});
