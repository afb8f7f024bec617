import { beforeAll, describe, expect, test } from 'vitest';
import { allPages } from '../../../test/parents';
import { startWorld } from '../../../test/world';
import blind from './test/labelled-blind.json';
import labelled from './test/labelled.json';
import { insertListings, removeListings, titlesOf } from './test/listings';

// Model-labelled queries. The blind ones were written without sight of the vocabulary.
const cases = [...labelled, ...blind];

const world = await startWorld();
const sam = await world.parent();

describe('on a database of only its own listings', () => {
  test.each(cases)('$kind: $query', async ({ query, finds, misses }) => {
    await removeListings(world);
    await insertListings(world, sam.id, [...finds, ...misses]);
    const results = await sam.api.searchItems({ query: { query } });
    expect(titlesOf(results).sort()).toEqual(titlesOf({ items: finds }).sort());
    expect(results.limited).toBe(false);
  });
});

describe('among the listings of every case', () => {
  const listings = [...new Set(cases.flatMap(({ finds, misses }) => [...finds, ...misses]))];
  const ids = new Map<object, string>();

  beforeAll(async () => {
    await removeListings(world);
    const rows = await insertListings(world, sam.id, listings);
    listings.forEach((listing, index) => ids.set(listing, rows[index].id));
  });

  test.each(cases)('$kind: $query', async ({ query, finds, misses }) => {
    const found = await allPages((cursor) =>
      sam.api.searchItems({ query: { query, cursor, limit: 100 } }),
    );
    const isFound = (listing: object) => found.some(({ id }) => id === ids.get(listing));
    expect([...finds, ...misses].filter(isFound)).toEqual(finds);
  });
});
