import { agesOverlap, categoryIds, conditions, districts } from '@hand-me-down/contract';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { allPages } from '../../../test/parents';
import { startWorld } from '../../../test/world';
import { HOUR } from '../../adapters/clock';
import { discoverable, stubFields } from '../access';
import {
  filterTerms,
  matchesSearch,
  matchesStoredSearch,
  refreshSearchWords,
  understandSearch,
} from '.';
import { spellingsIn } from './language/terms';
import { LITTLE_WORDS, splitWords } from './language/words';
import { commonWords, rememberCommonWords } from './planning/common-words';
import { plansFor, type Demand } from './planning/plan';
import type { Match } from './planning/read-slice';
import { findMatches } from './planning/sweep';
import { prepare } from './readings';
import { insertListings } from './test/listings';
import { bruteForce } from './test/reference';

const now = new Date();
const world = await startWorld({}, { clock: { now: () => now } });
const { db } = world.context;
const [sam, priya, chloe, suspended, blocked] = await Promise.all(
  ['Sam', 'Priya', 'Chloe', 'Sue', 'Bo'].map((name) => world.parent(name)),
);

const maybe = <T>(value: fc.Arbitrary<T>, odds = 5) =>
  fc.oneof(
    { arbitrary: fc.constant(undefined), weight: odds - 1 },
    { arbitrary: value, weight: 1 },
  );
const phrase = (list: string, minLength: number, maxLength: number) =>
  fc
    .array(fc.constantFrom(...list.split(', ')), { minLength, maxLength })
    .map((words) => words.join(' '));

const LISTED = `red, blue, scooter, scooters, coat, jacket, pushchair, high chair, highchair, chair,
  cot, cotton, shoes, size 9, 2-3y, newborn, age 3, 3-4y, 24 months, zorblat`.replace(/\s+/g, ' ');
const TYPED = `${LISTED}, buggy, clothes, toys, sco, cott, zor, scoter, baby, free`;

// Crowded towns, districts that share a centroid, and a scattering over the whole country.
const district = fc.oneof(
  fc.constantFrom('LS6', 'LS2', 'LS7', 'BD1', 'BT1', 'BT2', 'BT3', 'EC1A', 'E1', 'SW1A'),
  fc.constantFrom(...districts.map(({ code }) => code)),
);

const listing = fc.record({
  id: fc.uuid(),
  title: phrase(LISTED, 1, 3),
  description: phrase(LISTED, 0, 3),
  district_code: district,
  category_id: fc.constantFrom(...categoryIds.slice(0, 3)),
  shoe_size: maybe(fc.constantFrom(5, 9)),
  condition: maybe(fc.constantFrom(...conditions), 2),
  can_drop_off: fc.boolean(),
  owner_id: fc.constantFrom(sam.id, priya.id, priya.id, priya.id, suspended.id, blocked.id),
  // Few different times, so that many listings tie.
  created_at: fc.nat(200).map((steps) => new Date(now.getTime() - steps * 6 * HOUR)),
  fate: maybe(
    fc.constantFrom(
      { status: 'reserved', owner_id: priya.id, reserved_for: sam.id },
      { status: 'reserved', reserved_for: chloe.id },
      { status: 'hidden' },
      { status: 'given' },
    ),
    3,
  ),
});

const filters = fc.record({
  from_district: district,
  query: phrase(TYPED, 0, 2),
  radius_miles: maybe(fc.constantFrom(0, 1, 10, 50, 200), 2),
  sort: maybe(fc.constant('newest' as const), 3),
  category_id: maybe(fc.constantFrom(...categoryIds.slice(0, 3))),
  listed_within: maybe(fc.constantFrom('24h', '7d', '30d')),
  age_from: maybe(fc.constantFrom(0, 24), 6),
  age_to: maybe(fc.constantFrom(24, 36), 4),
  shoe_size: maybe(fc.constant(9), 15),
  condition: maybe(fc.constantFrom(...conditions), 10),
  can_drop_off: maybe(fc.boolean(), 10),
});

const drawn = await fc.sample(listing, { seed: 4, numRuns: 900, plugins: [fc.unbiased()] });
const rows = await insertListings(
  world,
  priya.id,
  drawn.map(({ fate, ...fields }) => ({ ...fields, ...fate })),
);
await world.sql('ANALYZE items');
const deleted = rows.slice(0, 40).map(({ id }) => id);
await db.updateTable('items').set(stubFields).where('id', 'in', deleted).execute();
await world.sql('UPDATE profiles SET suspended = true WHERE id = $1', suspended.id);
await world.sql('INSERT INTO blocks (blocker_id, blocked_id) VALUES ($1, $2)', blocked.id, sam.id);
// Following up a suspension releases reservations, so that must happen before the listings are read.
await sam.api.getMe();

const visible = (await db.selectFrom('items').selectAll().execute()).filter(
  ({ status, reserved_for, owner_id }) =>
    (status === 'available' || (status === 'reserved' && reserved_for === sam.id)) &&
    ![suspended.id, blocked.id].includes(owner_id!),
);
const viewer = { id: sam.id, district_code: null };
const seeded = (seed: number, numRuns: number) => ({ seed, numRuns, plugins: [fc.unbiased()] });

describe.each([
  ['before the words are counted', () => undefined],
  ['once they are', () => refreshSearchWords(db)],
  // So that it takes many small slices, as it would in a crowded country.
  [
    'when the counts are wildly wrong',
    () =>
      Promise.all([
        world.sql('UPDATE search_census SET listings = 1000000, aged = 300, per_day = 20000'),
        world.sql('UPDATE search_words SET titled = abs(hashtext(word)) % 300000, described = 0'),
      ]),
  ],
  [
    'when words have been listed since the counts were remembered',
    async () => {
      const late = `word IN ('scooters', 'jacket', 'highchair', '#age?')`;
      await world.sql(`DELETE FROM search_words WHERE ${late}`);
      await rememberCommonWords(db);
      await refreshSearchWords(db);
    },
  ],
])('%s', (name, setUp) => {
  test('every page of the endpoint equals brute force', async () => {
    await setUp();
    let nonEmpty = 0;
    await fc.assert(
      fc.asyncProperty(filters, fc.constantFrom(9, 20, 100), async (asked, limit) => {
        const search = await understandSearch(world.context, viewer, asked);
        const found = await allPages(async (cursor) => {
          const page = await sam.api.searchItems({ query: { ...asked, limit, cursor } });
          expect(page.limited).toBe(false);
          return page;
        });
        expect(found.map(({ id }) => id)).toEqual(bruteForce(visible, asked, search, now));
        nonEmpty += Number(found.length > 0);
      }),
      seeded(name.length, 30),
    );
    expect(nonEmpty).toBeGreaterThan(12);
  });

  test.each(['time', 'district', 'words'])('so does every page read by %s', async (by) => {
    let used = 0;
    const choose = (demand: Demand) => {
      const plans = plansFor(demand).filter((plan) => plan.by === by);
      used += plans.length;
      return plans[used % plans.length] ?? ({ by: 'district', cost: 0 } as const);
    };
    await fc.assert(
      fc.asyncProperty(filters, fc.boolean(), async (asked, unfinished) => {
        const seeker = {
          db,
          now,
          viewerId: sam.id,
          from: asked.from_district,
          common: commonWords(db, now),
        };
        const open = unfinished && /[a-z]{3}$/.test(asked.query) && !/\d/.test(asked.query);
        const hunt = await prepare(seeker, asked, { corrections: [], unfinished: open });
        const want = { newestFirst: asked.sort === 'newest', wanted: 25 };
        const found: Match[] = [];
        for (let more = true; more;) {
          const page = await findMatches({ ...hunt, choose }, { ...want, after: found.at(-1) });
          more = found.push(...page) > 0 && page.length === want.wanted;
        }
        expect(found.map(({ id }) => id)).toEqual(bruteForce(visible, asked, hunt.search, now));
      }),
      seeded(name.length + by.length, 30),
    );
    expect(used).toBeGreaterThan(10);
  });
});

test('a parsed search matches the same listings, as a value or from a jsonb column', async () => {
  await fc.assert(
    fc.asyncProperty(filters, async (asked) => {
      const search = await understandSearch(world.context, viewer, asked);
      const stored = sql`(${JSON.stringify(search)}::jsonb)`;
      for (const condition of [matchesSearch(search, now), matchesStoredSearch(stored, now)]) {
        const query = db.selectFrom('items').select('id').where(discoverable(sam.id));
        const found = await query.where(condition).execute();
        expect(found.map(({ id }) => id).sort()).toEqual(
          bruteForce(visible, asked, search, now).sort(),
        );
      }
    }),
    seeded(7, 60),
  );
});

test('Postgres and the server split any text into the same words', async () => {
  const piece = fc.constantFrom(...`A b É ß Ж ½ 9 1.5 . ' ’ - & : \\ 🙂 the ﬁ ×`.split(' '), ' ');
  // Not all of Unicode: its newest characters are unknown to older versions of Postgres.
  const character = fc.integer({ min: 1, max: 0x4fff }).map((code) => String.fromCharCode(code));
  const text = fc.oneof(fc.string({ unit: piece }), fc.string({ unit: character }));
  await fc.assert(
    fc.asyncProperty(text, async (title) => {
      const found = await world.sql<{ lexeme: string }>(
        `SELECT lexeme FROM unnest(listing_words($1, '', NULL, NULL, NULL, NULL)), unnest(positions) AS at
         ORDER BY at`,
        title,
      );
      expect(found.map(({ lexeme }) => lexeme)).toEqual(splitWords(title));
    }),
    { ...seeded(8, 400), examples: [[[...LITTLE_WORDS, 'pram'].join(' ')]] },
  );
});

test('no text makes the ranked search fail', async () => {
  const piece = fc.constantFrom(
    ...`pram ( ) & | ! :* <-> ' " \\ % _ # / 3y - size 9`.split(' '),
    ' ',
  );
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.string({ unit: piece }), fc.string()), async (query) => {
      expect((await sam.api.searchItems({ query: { query } })).limited).toBe(false);
    }),
    seeded(9, 150),
  );
});

test('a listing has the facet of every age that it overlaps', async () => {
  const months = [0, 1, 2, 3, 6, 11, 12, 18, 23, 24, 30, 35, 36, 47, 48, 143, 144, 150, 216];
  const ages = months.flatMap((from) =>
    months.filter((to) => to >= from).map((to) => ({ from, to })),
  );
  const listed = await world.sql<{ from: number; to: number; facets: string[] }>(
    `SELECT *, tsvector_to_array(listing_words('', '', NULL, "from", "to", NULL)) AS facets
     FROM json_to_recordset($1) AS ages ("from" int, "to" int)`,
    JSON.stringify(ages),
  );
  const missed = ages.flatMap((age) => {
    const asked = spellingsIn(filterTerms({ terms: [], age }));
    return listed.filter(
      (own) => agesOverlap(own, age) && !own.facets.some((f) => asked.includes(f)),
    );
  });
  expect([listed.length, missed]).toEqual([ages.length, []]);
});
