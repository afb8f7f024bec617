import type { SearchFilters } from '@hand-me-down/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { allPages, byId } from '../../../test/parents';
import { onPostgres } from '../../../test/storage';
import { refusal, startWorld } from '../../../test/world';
import { DAY, HOUR } from '../../adapters/clock';
import { refreshSearchWords } from '.';
import { insertListings, removeListings, titlesOf, type Listing } from './test/listings';

const world = await startWorld({ LOG_LEVEL: 'silent' });
const priya = await world.parent('Priya');
const sam = await world.parent('Sam');

const given = (...listings: (string | Listing)[]) =>
  insertListings(
    world,
    priya.id,
    listings.map((listing) => (typeof listing === 'string' ? { title: listing } : listing)),
  );
const search = (query: SearchFilters & { cursor?: string; limit?: number }) =>
  sam.api.searchItems({ query });
const titles = async (query: SearchFilters) => titlesOf(await search(query));
const ago = (milliseconds: number) => new Date(Date.now() - milliseconds);

beforeEach(() => removeListings(world));

describe('filters', () => {
  test('a keyword finds a published listing, with its distance', async () => {
    await priya.list('Red scooter', { condition: 'good' });
    await priya.list('Winter coat');
    expect(await search({ query: 'scooter' })).toMatchObject({
      items: [{ title: 'Red scooter', distance_miles: 0, condition: 'good', is_mine: false }],
      limited: false,
      corrected_query: null,
      nearest_match: null,
    });
  });

  test('category, date and details each narrow the results', async () => {
    await given(
      { title: 'Old book', category_id: 'books', created_at: ago(10 * DAY) },
      { title: 'Wellies', shoe_size: 9, condition: 'worn', created_at: ago(2 * DAY) },
      { title: 'Coat 2-3y', condition: 'like_new', can_drop_off: true, created_at: ago(HOUR) },
    );
    expect(await titles({ category_id: 'books' })).toEqual(['Old book']);
    expect(await titles({ listed_within: '24h' })).toEqual(['Coat 2-3y']);
    expect(await titles({ listed_within: '7d' })).toEqual(['Coat 2-3y', 'Wellies']);
    expect(await titles({ listed_within: '30d' })).toHaveLength(3);
    expect(await titles({ shoe_size: 9 })).toEqual(['Wellies']);
    expect(await titles({ condition: 'good' })).toEqual(['Coat 2-3y']);
    expect(await titles({ can_drop_off: true })).toEqual(['Coat 2-3y']);
    expect(await titles({ can_drop_off: false })).toHaveLength(3);
    expect(await titles({ age_from: 24, age_to: 48 })).toEqual(['Coat 2-3y']);
    expect(await titles({ age_from: 36, age_to: 48 })).toEqual([]);
  });

  test('a date filter finds nothing when every listing is older', async () => {
    await given({ title: 'Old book', created_at: ago(10 * DAY) });
    expect(await titles({ listed_within: '24h', sort: 'newest' })).toEqual([]);
  });

  test('an empty radius says where the nearest match is', async () => {
    await given(
      { title: 'Pram', district_code: 'YO1' },
      { title: 'Pram', district_code: 'SW1A' },
      { title: 'Cot', district_code: 'SW1A' },
    );
    expect(await search({ query: 'pram', radius_miles: 10 })).toMatchObject({
      items: [],
      nearest_match: { district_code: 'YO1', distance_miles: 22, radius_miles: 25 },
    });
    expect(await titles({ query: 'pram', radius_miles: 25 })).toEqual(['Pram']);
    const far = await search({ query: 'cot', radius_miles: 50 });
    expect(far.nearest_match).toMatchObject({ district_code: 'SW1A', radius_miles: null });
    expect(await titles({ query: 'cot', radius_miles: 1, from_district: 'sw1a' })).toEqual(['Cot']);
    expect((await search({ query: 'sledge', radius_miles: 1 })).nearest_match).toBeNull();
  });
});

describe('order', () => {
  test('titles come before descriptions, then nearest or newest', async () => {
    await given(
      { title: 'Helmet', description: 'For a scooter', created_at: ago(0) },
      { title: 'Far scooter', district_code: 'YO1', created_at: ago(HOUR) },
      { title: 'New scooter', created_at: ago(2 * HOUR) },
      { title: 'Old scooter', created_at: ago(DAY) },
    );
    const [helmet, far, ...near] = ['Helmet', 'Far scooter', 'New scooter', 'Old scooter'];
    expect(await titles({ query: 'scooter' })).toEqual([...near, far, helmet]);
    expect(await titles({ query: 'scooter', sort: 'newest' })).toEqual([far, ...near, helmet]);
    expect(await titles({})).toEqual([helmet, ...near, far]);
  });

  test('a parent’s own district comes before one with the same centroid', async () => {
    await given(
      { title: 'Own', district_code: 'BT2', created_at: ago(DAY) },
      { title: 'Next door', district_code: 'BT1' },
    );
    expect(await titles({ from_district: 'BT2' })).toEqual(['Own', 'Next door']);
  });
});

describe('visibility', () => {
  test('a reserved listing shows only to the chosen parent', async () => {
    const request = await sam.request(await priya.list('Rocking horse'));
    await priya.api.chooseRequest(byId(request));
    const chloe = await world.parent('Chloe');
    expect((await search({ query: 'horse' })).items).toMatchObject([{ reserved_for_me: true }]);
    expect((await chloe.api.searchItems({ query: { query: 'horse' } })).items).toEqual([]);
  });

  test('an edit in bare SQL takes effect at once', async () => {
    const [{ id }] = await given('Teddy');
    await world.sql(`UPDATE items SET title = 'Zoetrope', district_code = 'YO1' WHERE id = $1`, id);
    expect(await titles({ query: 'teddy' })).toEqual([]);
    expect(await titles({ query: 'zoet', from_district: 'YO1', radius_miles: 0 })).toHaveLength(1);

    await world.sql(`UPDATE items SET status = 'hidden' WHERE id = $1`, id);
    expect(await titles({ query: 'zoetrope' })).toEqual([]);
    await refreshSearchWords(world.context.db);
    await world.sql(`UPDATE search_words SET retired_at = retired_at - interval '1 day'`);
    await refreshSearchWords(world.context.db);
    expect(await world.sql(`SELECT FROM search_words WHERE word = 'zoetrope'`)).toEqual([]);

    await world.sql(`UPDATE items SET status = 'available' WHERE id = $1`, id);
    expect(await titles({ query: 'zoetrope' })).toEqual(['Zoetrope']);
  });

  test.runIf(onPostgres)(
    'publishers with the same new words never wait for each other',
    async () => {
      await world.context.db.transaction().execute(async (db) => {
        await insertListings({ ...world, context: { ...world.context, db } }, priya.id, [
          { title: 'Quokka wombat' },
        ]);
        await given('Wombat quokka');
        await refreshSearchWords(world.context.db);
      });
      expect(await titles({ query: 'quokka' })).toHaveLength(2);
    },
  );
});

describe('corrections', () => {
  test('say so, and can be turned off', async () => {
    await given('Red scooter');
    expect(await search({ query: 'Red scoter' })).toMatchObject({
      items: [{ title: 'Red scooter' }],
      corrected_query: 'Red scooter',
    });
    expect(await search({ query: 'red scoter', exact: true })).toMatchObject({
      items: [],
      corrected_query: null,
    });
  });

  test('reach words that only a listing has, unless it is hidden', async () => {
    const [{ id }] = await given('Zanzibloo figures');
    expect((await search({ query: 'zanziblou' })).corrected_query).toBe('zanzibloo');
    await world.sql(`UPDATE items SET status = 'hidden' WHERE id = $1`, id);
    expect(await search({ query: 'zanziblou', radius_miles: 5 })).toMatchObject({
      items: [],
      corrected_query: null,
      nearest_match: null,
    });
  });

  test('survive one listing’s misspelling, which is still found', async () => {
    await given('Blue scoter');
    expect(await search({ query: 'scoter' })).toMatchObject({ corrected_query: null });
    await given('Red scooter');
    const results = await search({ query: 'scoter' });
    expect(results.corrected_query).toBe('scooter');
    expect(titlesOf(results).sort()).toEqual(['Blue scoter', 'Red scooter']);
  });

  test('leave alone a name that several listings use', async () => {
    await given('Scoota bag', 'Scoota hat', 'Scoot along');
    expect(await search({ query: 'scoota' })).toMatchObject({ corrected_query: null });
  });

  test('a word is finished only if a visible listing holds it', async () => {
    const [{ id }] = await given('Toy tram', 'Trampoline');
    expect(await titles({ query: 'tram' })).toEqual(['Toy tram']);
    await world.sql(`UPDATE items SET status = 'hidden' WHERE id = $1`, id);
    expect(await titles({ query: 'tram' })).toEqual(['Trampoline']);
  });
});

describe('paging', () => {
  const scooters = Array.from({ length: 30 }, (_, n) => ({
    title: n % 3 ? 'Scooter' : 'Helmet',
    description: 'scooter',
    district_code: ['LS6', 'BD1', 'YO1', 'M1'][n % 4],
    created_at: new Date(Date.UTC(2026, 0, 1 + (n % 5))),
  }));

  test.each<SearchFilters>([{}, { query: 'scoter' }, { query: 'scoo', sort: 'newest' }])(
    'pages of %j, joined, are the unpaged answer while listings arrive',
    async (filters) => {
      const before = new Set((await given(...scooters)).map(({ id }) => id));
      const { items: unpaged } = await search({ ...filters, limit: 100 });
      const paged = await allPages(async (cursor) => {
        const page = await search({ ...filters, cursor, limit: 7 });
        await given('Scooter', 'Scoo scoter', { title: 'Scooter', district_code: 'BD1' });
        return page;
      });
      expect(unpaged).toHaveLength(30);
      expect(paged.filter(({ id }) => before.has(id))).toEqual(unpaged);
      expect(new Set(paged.map(({ id }) => id)).size).toBe(paged.length);
    },
  );

  test.each(['nonsense', btoa('{}'), btoa('[1]'), btoa('{"distance":"x"}')])(
    'the cursor %s is refused',
    async (cursor) => {
      expect(await refusal(search({ cursor }))).toMatchObject({ code: 'invalid_cursor' });
    },
  );
});

describe('awkward input', () => {
  test.each([
    ['very long', { query: 'pram '.repeat(500) }],
    ['of 50 words', { query: 'ab '.repeat(50) }],
    ['with its ages the wrong way round', { age_from: 24, age_to: 12 }],
  ])('a search %s is refused', async (_, filters) => {
    expect(await refusal(search(filters))).toMatchObject({ status: 400, code: 'invalid_input' });
  });

  test('a parent with no district is asked for one', async () => {
    const { api } = await world.parent('New', null);
    expect((await refusal(api.searchItems({ query: {} }))).fields).toHaveProperty('from_district');
  });
});

test('when the ranked search fails, titles are matched literally under the same rules', async () => {
  await given(
    { title: '100% wool', created_at: ago(DAY) },
    { title: '100% silk', district_code: 'BD1' },
    { title: '100% far', district_code: 'SW1A' },
    { title: '100% hidden', status: 'hidden' },
    { title: '100% book', category_id: 'books' },
    '1000 bricks',
  );
  const filters = { query: '100%', radius_miles: 25, category_id: 'other', limit: 1 } as const;

  await world.sql('ALTER TABLE search_words RENAME TO lost_words');
  const first = await search(filters);
  const underscore = await search({ query: '1_0' });
  await world.sql('ALTER TABLE lost_words RENAME TO search_words');

  expect(first).toMatchObject({ limited: true, items: [{ title: '100% silk' }] });
  expect(underscore).toMatchObject({ limited: true, items: [] });
  expect(await search({ ...filters, cursor: first.next_cursor! })).toMatchObject({
    limited: true,
    items: [{ title: '100% wool' }],
    next_cursor: null,
  });
  expect((await search(filters)).limited).toBe(false);
});
